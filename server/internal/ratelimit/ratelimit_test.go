package ratelimit_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"pinion/internal/api"
	"pinion/internal/ratelimit"
	"pinion/internal/testdb"
)

var (
	limit     = ratelimit.Limit{Name: "test", MaxCount: 3, Window: time.Hour}
	startTime = testdb.StartTime
)

func exhaustLimit(t *testing.T, db *gorm.DB, subject string, now time.Time) {
	t.Helper()
	for range limit.MaxCount {
		require.NoError(t, limit.Consume(db, subject, now))
	}
}

func TestConsume_RefusesUntilWindowEnds(t *testing.T) {
	db := testdb.New(t)
	exhaustLimit(t, db, "a", startTime)

	err := limit.Consume(db, "a", startTime.Add(59*time.Minute))

	body := testdb.RequireRefusal(t, err, api.ErrorCodeRateLimited)
	assert.Equal(t, new(startTime.Add(time.Hour)), body.RetryAt)
}

func TestConsume_StartsNewWindowAfterExpiry(t *testing.T) {
	db := testdb.New(t)
	exhaustLimit(t, db, "a", startTime)

	exhaustLimit(t, db, "a", startTime.Add(time.Hour))

	testdb.RequireRefusal(t, limit.Consume(db, "a", startTime.Add(time.Hour)), api.ErrorCodeRateLimited)
}

func TestConsume_CountsSubjectsSeparately(t *testing.T) {
	db := testdb.New(t)
	exhaustLimit(t, db, "a", startTime)

	assert.NoError(t, limit.Consume(db, "b", startTime))
}

func TestConsume_HoldsAcrossConcurrentInstances(t *testing.T) {
	databaseURL := testdb.CreateDatabase(t)
	pools := []*gorm.DB{testdb.Open(t, databaseURL), testdb.Open(t, databaseURL)}

	errs := testdb.RunConcurrently(10, func(index int) error { return limit.Consume(pools[index%2], "a", startTime) })

	assert.Equal(t, limit.MaxCount, testdb.CountSuccesses(errs))
}

func TestRefund_DoesNotStartWindow(t *testing.T) {
	db := testdb.New(t)
	require.NoError(t, limit.Consume(db, "a", startTime))

	require.NoError(t, limit.Refund(db, "a"))

	laterTime := startTime.Add(30 * time.Minute)
	exhaustLimit(t, db, "a", laterTime)
	body := testdb.RequireRefusal(t, limit.Consume(db, "a", laterTime), api.ErrorCodeRateLimited)
	assert.Equal(t, new(laterTime.Add(time.Hour)), body.RetryAt)
}

func TestResetByPrefix_KeepsOtherSubjects(t *testing.T) {
	db := testdb.New(t)
	exhaustLimit(t, db, "a:1", startTime)
	exhaustLimit(t, db, "b:1", startTime)

	require.NoError(t, limit.ResetByPrefix(db, "a:"))

	assert.NoError(t, limit.Consume(db, "a:1", startTime))
	testdb.RequireRefusal(t, limit.Consume(db, "b:1", startTime), api.ErrorCodeRateLimited)
}

func TestDeleteExpired_KeepsCurrentWindows(t *testing.T) {
	db := testdb.New(t)
	require.NoError(t, limit.Consume(db, "expired", startTime))
	require.NoError(t, limit.Consume(db, "current", startTime.Add(time.Minute)))

	require.NoError(t, ratelimit.DeleteExpired(db, startTime.Add(time.Hour)))

	var keys []string
	require.NoError(t, db.Table("rate_limit_counters").Pluck("key", &keys).Error)
	assert.Equal(t, []string{"test:current"}, keys)
}
