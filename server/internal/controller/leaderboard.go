package controller

import (
	"cmp"
	"context"

	"pinion/internal/api"
	"pinion/internal/middleware"
	"pinion/internal/service/ledger"
)

// GetLeaderboard handles GET /leaderboard.
func (c *Controller) GetLeaderboard(
	ctx context.Context, request api.GetLeaderboardRequestObject,
) (api.GetLeaderboardResponseObject, error) {
	period := cmp.Or(ledger.Period(dereference(request.Params.Period)), ledger.PeriodMonth)
	leaderboard, err := c.Ledger.GetLeaderboard(ctx, middleware.GetUser(ctx).ID, period)
	if err != nil {
		return nil, err
	}
	items := make([]api.LeaderboardEntry, len(leaderboard.Entries))
	for index, entry := range leaderboard.Entries {
		items[index] = convertLeaderboardEntry(entry)
	}
	return api.GetLeaderboard200JSONResponse{
		Items:            items,
		CurrentUserEntry: convertOptional(leaderboard.CurrentUserEntry, convertCurrentUserEntry),
	}, nil
}

func convertLeaderboardEntry(entry ledger.LeaderboardEntry) api.LeaderboardEntry {
	return api.LeaderboardEntry{
		Rank:   entry.Rank,
		UserID: entry.UserID,
		Name:   entry.Name,
		City:   entry.City,
		Points: entry.Points,
	}
}

func convertCurrentUserEntry(entry ledger.LeaderboardEntry) api.LeaderboardEntry {
	converted := convertLeaderboardEntry(entry)
	converted.PointsToNextRank = entry.PointsToNextRank
	return converted
}
