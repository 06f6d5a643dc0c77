package ledger

import (
	"fmt"
	"net/http"
	"time"

	"pinion/internal/api"
	"pinion/internal/apperror"
	"pinion/internal/model"
)

// A short code has 40 bits. With a million unclaimed codes, this limit holds the chance of guessing one to 0.33% per
// account per year.
const (
	maxShortCodeFailureCount = 10
	shortCodeFailureWindow   = 24 * time.Hour
)

// checkShortCodeLimit refuses every typed code, a valid one too, while the sliding window is full.
func (tx *transaction) checkShortCodeLimit() error {
	var failureTimes []time.Time
	err := tx.db.Table("short_code_failures").
		Where("user_id = ? AND created_at > ?", tx.mechanic.ID, tx.timestamp.Add(-shortCodeFailureWindow)).
		Order("created_at").Pluck("created_at", &failureTimes).Error
	if err != nil {
		return fmt.Errorf("find short code failures of mechanic %s: %w", tx.mechanic.ID, err)
	}
	if len(failureTimes) < maxShortCodeFailureCount {
		return nil
	}
	refusal := apperror.New(http.StatusTooManyRequests, api.ErrorCodeShortCodeBlocked,
		"%d unknown short codes within %s block shortCode, but not token", len(failureTimes), shortCodeFailureWindow)
	return refusal.WithRetryAt(failureTimes[0].Add(shortCodeFailureWindow))
}

func (tx *transaction) recordShortCodeFailure() error {
	const statement = `
		WITH expired AS (DELETE FROM short_code_failures WHERE user_id = ? AND created_at <= ?)
		INSERT INTO short_code_failures (id, user_id, created_at) VALUES (?, ?, ?)`
	windowStart := tx.timestamp.Add(-shortCodeFailureWindow)
	err := tx.db.Exec(statement, tx.mechanic.ID, windowStart, model.NewID(), tx.mechanic.ID, tx.timestamp).Error
	if err != nil {
		return fmt.Errorf("record short code failure of mechanic %s: %w", tx.mechanic.ID, err)
	}
	return nil
}
