package controller_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"pinion/internal/api"
	"pinion/internal/apitest"
)

func TestGetLeaderboard_ReturnsEntriesAndOwnEntry(t *testing.T) {
	f := newPointsFixture(t)
	entry := api.LeaderboardEntry{
		Rank: 1, UserID: f.mechanic.ID, Name: f.mechanic.Name, City: f.mechanic.City, Points: 600,
	}

	actual := apitest.Decode[api.Leaderboard](f.mechanicClient.Get("/leaderboard?period=all"), http.StatusOK)

	assert.Equal(t, api.Leaderboard{Items: []api.LeaderboardEntry{entry}, CurrentUserEntry: &entry}, actual)
}

func TestGetLeaderboard_DefaultsToCurrentMonth(t *testing.T) {
	f := newPointsFixture(t)
	f.Clock.Advance(25 * 24 * time.Hour)

	response := f.mechanicClient.Get("/leaderboard")

	assert.JSONEq(t, `{"items": [], "currentUserEntry": null}`, string(response.Body))
}
