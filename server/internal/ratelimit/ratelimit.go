// Package ratelimit counts events in PostgreSQL, so that a limit holds across server instances.
package ratelimit

import (
	"fmt"
	"net/http"
	"time"

	"gorm.io/gorm"

	"pinion/internal/api"
	"pinion/internal/apperror"
)

// Limit allows each subject MaxCount events in a fixed Window, which starts at the subject's first event.
type Limit struct {
	Name     string
	MaxCount int
	Window   time.Duration
}

const consumeStatement = `
	INSERT INTO rate_limit_counters AS counter (key, event_count, expires_at) VALUES (@key, 1, @expiresAt)
	ON CONFLICT (key) DO UPDATE SET
		event_count = CASE WHEN counter.expires_at <= @now THEN 1 ELSE counter.event_count + 1 END,
		expires_at = CASE WHEN counter.expires_at <= @now OR counter.event_count = 0
			THEN excluded.expires_at ELSE counter.expires_at END
	WHERE counter.expires_at <= @now OR counter.event_count < @maxCount`

// Consume counts one event. When the window is full it counts nothing and returns a 429 refusal.
func (l Limit) Consume(db *gorm.DB, subject string, now time.Time) error {
	key := l.buildKey(subject)
	result := db.Exec(consumeStatement, map[string]any{
		"key": key, "now": now, "expiresAt": now.Add(l.Window), "maxCount": l.MaxCount,
	})
	if result.Error != nil {
		return fmt.Errorf("consume rate limit %s: %w", l.Name, result.Error)
	}
	if result.RowsAffected == 1 {
		return nil
	}

	var expiresAt time.Time
	if err := db.Raw("SELECT expires_at FROM rate_limit_counters WHERE key = ?", key).Scan(&expiresAt).Error; err != nil {
		return fmt.Errorf("read expiry of rate limit %s: %w", l.Name, err)
	}
	return apperror.New(http.StatusTooManyRequests, api.ErrorCodeRateLimited,
		"rate limit %s allows %d events in %s", l.Name, l.MaxCount, l.Window).WithRetryAt(expiresAt)
}

// Refund reverses one Consume.
func (l Limit) Refund(db *gorm.DB, subject string) error {
	const statement = "UPDATE rate_limit_counters SET event_count = event_count - 1 WHERE key = ? AND event_count > 0"
	if err := db.Exec(statement, l.buildKey(subject)).Error; err != nil {
		return fmt.Errorf("refund rate limit %s: %w", l.Name, err)
	}
	return nil
}

// ResetByPrefix deletes the counter of every subject that starts with subjectPrefix.
func (l Limit) ResetByPrefix(db *gorm.DB, subjectPrefix string) error {
	const statement = "DELETE FROM rate_limit_counters WHERE starts_with(key, ?)"
	if err := db.Exec(statement, l.buildKey(subjectPrefix)).Error; err != nil {
		return fmt.Errorf("reset rate limit %s: %w", l.Name, err)
	}
	return nil
}

func (l Limit) buildKey(subject string) string {
	return l.Name + ":" + subject
}

// DeleteExpired deletes the counters whose window has ended.
func DeleteExpired(db *gorm.DB, now time.Time) error {
	if err := db.Exec("DELETE FROM rate_limit_counters WHERE expires_at <= ?", now).Error; err != nil {
		return fmt.Errorf("delete expired rate limit counters: %w", err)
	}
	return nil
}
