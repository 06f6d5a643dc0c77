package account

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"runtime"

	"golang.org/x/crypto/bcrypt"
	"golang.org/x/sync/semaphore"

	"pinion/internal/api"
	"pinion/internal/apperror"
)

// admittedCallsPerWorker is about four seconds of bcrypt at the default cost.
const admittedCallsPerWorker = 64

// concurrencyLimiter bounds the calls that run, and the calls that are admitted to run or wait.
type concurrencyLimiter struct {
	running  *semaphore.Weighted
	admitted *semaphore.Weighted
}

// newBcryptLimiter leaves at least half of the processors to other requests during a burst of sign-ins. It runs fewer
// checks than lock a mobile, so parallel sign-ins with the correct PIN do not lock each other out.
func newBcryptLimiter() concurrencyLimiter {
	workerCount := int64(min(max(runtime.GOMAXPROCS(0)/2, 1), maxFailedAttemptCount-1))
	return newConcurrencyLimiter(workerCount, workerCount*admittedCallsPerWorker)
}

func newConcurrencyLimiter(maxRunningCount, maxAdmittedCount int64) concurrencyLimiter {
	return concurrencyLimiter{
		running:  semaphore.NewWeighted(maxRunningCount),
		admitted: semaphore.NewWeighted(maxAdmittedCount),
	}
}

// runTask waits for a free worker and calls task. It refuses at once when the queue is full.
func (l concurrencyLimiter) runTask(ctx context.Context, task func() error) error {
	if !l.admitted.TryAcquire(1) {
		return apperror.New(http.StatusServiceUnavailable, api.ErrorCodeUnavailable, "the queue of PIN checks is full")
	}
	defer l.admitted.Release(1)
	if err := l.running.Acquire(ctx, 1); err != nil {
		return fmt.Errorf("wait for a bcrypt worker: %w", err)
	}
	defer l.running.Release(1)
	return task()
}

func (s *Service) hashPIN(ctx context.Context, pin string) (string, error) {
	var pinHash []byte
	err := s.bcryptLimiter.runTask(ctx, func() (err error) {
		pinHash, err = bcrypt.GenerateFromPassword([]byte(pin), s.bcryptCost)
		return err
	})
	return string(pinHash), err
}

// comparePIN takes equally long for an empty pinHash, so that its duration does not reveal an unknown mobile.
func (s *Service) comparePIN(pinHash, pin string) (isCorrect bool, err error) {
	if pinHash == "" {
		_, err = bcrypt.GenerateFromPassword([]byte(pin), s.bcryptCost)
		return false, err
	}
	err = bcrypt.CompareHashAndPassword([]byte(pinHash), []byte(pin))
	if errors.Is(err, bcrypt.ErrMismatchedHashAndPassword) {
		return false, nil
	}
	return err == nil, err
}
