package account

import (
	"context"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"

	"pinion/internal/api"
	"pinion/internal/testdb"
)

// startBlockedTasks submits taskCount tasks that block until the test ends, and returns how many are running.
func startBlockedTasks(t *testing.T, limiter concurrencyLimiter, taskCount int) int {
	var runningCount atomic.Int64
	for range taskCount {
		go func() {
			_ = limiter.runTask(t.Context(), func() error {
				runningCount.Add(1)
				<-t.Context().Done()
				return nil
			})
		}()
	}
	synctest.Wait()
	return int(runningCount.Load())
}

func TestRunTask_BoundsRunningTasks(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		assert.Equal(t, 2, startBlockedTasks(t, newConcurrencyLimiter(2, 10), 10))
	})
}

func TestRunTask_RefusesWhenQueueIsFull(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		limiter := newConcurrencyLimiter(1, 3)
		startBlockedTasks(t, limiter, 3)

		err := limiter.runTask(t.Context(), func() error { return nil })

		testdb.RequireRefusal(t, err, api.ErrorCodeUnavailable)
	})
}

func TestRunTask_StopsWaitingAtDeadline(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		limiter := newConcurrencyLimiter(1, 3)
		startBlockedTasks(t, limiter, 1)
		ctx, cancel := context.WithTimeout(t.Context(), time.Second)
		defer cancel()

		assert.ErrorIs(t, limiter.runTask(ctx, func() error { return nil }), context.DeadlineExceeded)
	})
}
