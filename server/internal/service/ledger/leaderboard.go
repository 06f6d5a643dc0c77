package ledger

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"pinion/internal/database"
	"pinion/internal/service/settings"
)

const leaderboardSize = 50

// Period is the span over which a leaderboard counts earned points.
type Period string

// Leaderboard periods.
const (
	PeriodMonth   Period = "month"
	PeriodAllTime Period = "all"
)

// LeaderboardEntry is the rank of one active mechanic who has earned points in the period.
type LeaderboardEntry struct {
	Rank   int
	UserID uuid.UUID
	Name   string
	City   *string
	Points int
	// PointsToNextRank is one more than the gap, because a tie goes to the earlier total. It is nil at rank 1.
	PointsToNextRank *int
}

// Leaderboard holds the top entries and the caller's own, which is nil when the caller is unranked.
type Leaderboard struct {
	Entries          []LeaderboardEntry
	CurrentUserEntry *LeaderboardEntry
}

// Both queries read standings, and rank them by points, then by who reached the total first, then by id.
const (
	topEntriesQuery = `
		SELECT row_number() OVER ranking AS rank, user_id, name, city, points,
			lag(points) OVER ranking - points + 1 AS points_to_next_rank
		FROM (SELECT * FROM (?) AS standings ORDER BY points DESC, reached_at, user_id LIMIT ?) AS top
		JOIN users ON users.id = user_id
		WINDOW ranking AS (ORDER BY points DESC, reached_at, user_id)
		ORDER BY rank`

	ownEntryQuery = `
		WITH standings AS NOT MATERIALIZED (?)
		SELECT ahead.count + 1 AS rank, own.user_id, name, city, own.points,
			ahead.min_points - own.points + 1 AS points_to_next_rank
		FROM standings AS own
		JOIN users ON users.id = own.user_id,
		LATERAL (
			SELECT count(*), min(points) AS min_points FROM standings
			WHERE points > own.points OR (points = own.points AND (reached_at, user_id) < (own.reached_at, own.user_id))
		) AS ahead
		WHERE own.user_id = ?`
)

// GetLeaderboard ranks active mechanics by the points that they earned in period.
func (s *Service) GetLeaderboard(ctx context.Context, userID uuid.UUID, period Period) (Leaderboard, error) {
	db := s.db.WithContext(ctx)
	standings := selectAllTimeStandings(db)
	if period == PeriodMonth {
		month, err := s.getCurrentMonth(db)
		if err != nil {
			return Leaderboard{}, err
		}
		standings = selectMonthStandings(db, month)
	}

	var entries []LeaderboardEntry
	if err := db.Raw(topEntriesQuery, standings, leaderboardSize).Find(&entries).Error; err != nil {
		return Leaderboard{}, fmt.Errorf("rank mechanics for period %s: %w", period, err)
	}
	index := slices.IndexFunc(entries, func(entry LeaderboardEntry) bool { return entry.UserID == userID })
	if index >= 0 {
		return Leaderboard{Entries: entries, CurrentUserEntry: &entries[index]}, nil
	}
	ownEntry, err := findOwnEntry(db, standings, userID)
	return Leaderboard{Entries: entries, CurrentUserEntry: ownEntry}, err
}

func findOwnEntry(db, standings *gorm.DB, userID uuid.UUID) (*LeaderboardEntry, error) {
	return database.FindOptional[LeaderboardEntry](db.Raw(ownEntryQuery, standings, userID))
}

func selectAllTimeStandings(db *gorm.DB) *gorm.DB {
	return db.Table("users").Select("id AS user_id, earned_points AS points, last_earned_at AS reached_at").
		Where("status = 'active' AND earned_points > 0")
}

// selectMonthStandings excludes the few mechanics who are no longer active, which costs less than joining the rest.
func selectMonthStandings(db *gorm.DB, month time.Time) *gorm.DB {
	return db.Table("month_totals").Select("user_id, earned_points AS points, last_earned_at AS reached_at").
		Where("month = ? AND user_id NOT IN (SELECT id FROM users WHERE status IN ('suspended', 'deleted'))", month)
}

func (s *Service) getCurrentMonth(db *gorm.DB) (time.Time, error) {
	currentSettings, err := settings.Load(db)
	if err != nil {
		return time.Time{}, err
	}
	return getLocalMonth(s.now(), currentSettings.Location), nil
}
