package seed_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pinion/dev/seed"
	"pinion/internal/apitest"
	"pinion/internal/app"
	"pinion/internal/service/ledger"
)

// The subtests share one seed, which takes seconds. It ends just after local midnight on the first day of a year, when
// the current month and day have the least room for activity.
func TestRun(t *testing.T) {
	var options app.Options
	server := apitest.NewServer(t, func(serverOptions *app.Options) { options = *serverOptions })
	endTime := time.Date(2026, time.December, 31, 18, 35, 0, 0, time.UTC)
	server.Clock.Set(endTime)
	logins, err := seed.LoadLogins("../../../dev/accounts.json")
	require.NoError(t, err)

	require.NoError(t, seed.Run(t.Context(), options, logins))

	t.Run("creates every state", func(t *testing.T) {
		for query, expected := range map[string][]string{
			"SELECT DISTINCT status FROM users":        {"pending", "active", "rejected", "suspended"},
			"SELECT DISTINCT status FROM batches":      {"active", "voided"},
			"SELECT DISTINCT status FROM claims":       {"open", "paid", "rejected"},
			"SELECT DISTINCT status FROM fraud_alerts": {"open", "dismissed", "actioned"},
			"SELECT DISTINCT type FROM fraud_alerts":   {"repeat_claim", "unknown_code", "voided_code", "rapid_scans"},
		} {
			var actual []string
			require.NoError(t, server.DB.Raw(query).Scan(&actual).Error)
			assert.ElementsMatch(t, expected, actual, query)
		}
	})

	t.Run("ranks more than 50 mechanics this month", func(t *testing.T) {
		var rankedCount int64
		require.NoError(t, server.DB.Table("month_totals").Where("month = '2027-01-01'").Count(&rankedCount).Error)
		assert.Greater(t, rankedCount, int64(50))
	})

	t.Run("writes nothing after the end time", func(t *testing.T) {
		var futureCount int64
		require.NoError(t, server.DB.Table("ledger_entries").Where("created_at > ?", endTime).Count(&futureCount).Error)
		assert.Zero(t, futureCount)
	})

	t.Run("leaves a consistent ledger", func(t *testing.T) {
		mismatches, err := ledger.Verify(t.Context(), server.DB)
		require.NoError(t, err)
		assert.Empty(t, mismatches)
	})
}
