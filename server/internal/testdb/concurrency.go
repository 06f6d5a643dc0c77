package testdb

import (
	"sync"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
)

const (
	lockWaitTimeout  = 30 * time.Second
	lockPollInterval = 5 * time.Millisecond
)

// RunConcurrently starts callCount calls of run together, and returns their errors by index.
func RunConcurrently(callCount int, run func(index int) error) []error {
	errs := make([]error, callCount)
	startSignal := make(chan struct{})
	var group sync.WaitGroup
	for index := range callCount {
		group.Go(func() {
			<-startSignal
			errs[index] = run(index)
		})
	}
	close(startSignal)
	group.Wait()
	return errs
}

// CountSuccesses returns the number of nil errors.
func CountSuccesses(errs []error) int {
	successCount := 0
	for _, err := range errs {
		if err == nil {
			successCount++
		}
	}
	return successCount
}

// RunBehindLock forces a race. It runs acquireLock in a transaction, starts callCount calls of run, commits once
// all of them are blocked on a lock, and returns their errors by index. callCount is at most 4.
func RunBehindLock(
	t TestingT, db *gorm.DB, acquireLock func(tx *gorm.DB) error, callCount int, run func(index int) error,
) []error {
	t.Helper()
	results := make(chan []error, 1)
	require.NoError(t, db.Transaction(func(tx *gorm.DB) error {
		if err := acquireLock(tx); err != nil {
			return err
		}
		go func() { results <- RunConcurrently(callCount, run) }()
		waitForBlockedSessions(t, db, callCount)
		return nil
	}))
	return <-results
}

func waitForBlockedSessions(t TestingT, db *gorm.DB, expectedCount int) {
	t.Helper()
	const query = "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
	require.EventuallyWithT(t, func(collect *assert.CollectT) {
		var actualCount int
		assert.NoError(collect, db.Raw(query).Scan(&actualCount).Error)
		assert.Equal(collect, expectedCount, actualCount, "sessions blocked on a lock")
	}, lockWaitTimeout, lockPollInterval)
}
