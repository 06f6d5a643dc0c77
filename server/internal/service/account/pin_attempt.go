package account

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"time"

	"gorm.io/gorm"

	"pinion/internal/api"
	"pinion/internal/apperror"
	"pinion/internal/model"
	"pinion/internal/ratelimit"
	"pinion/internal/service/notification"
)

const (
	maxFailedAttemptCount  = 5
	signInLockDuration     = 15 * time.Minute
	failedAttemptRetention = 30 * 24 * time.Hour
	attemptTimeout         = 5 * time.Second
)

var (
	// Many phones share one carrier address, so this limit is far above one person's use.
	addressWrongPINLimit = ratelimit.Limit{Name: "wrong_pin_by_address", MaxCount: 300, Window: time.Hour}
	// This limit lets one address lock a mobile for at most one hour of the window.
	mobileWrongPINLimit = ratelimit.Limit{Name: "wrong_pin_by_mobile_and_address", MaxCount: 20, Window: 24 * time.Hour}

	errWrongPIN = errors.New("wrong PIN or unknown mobile")
)

// PINAttempt is a PIN and the network address that sent it.
type PINAttempt struct {
	PIN           string
	ClientAddress string
}

// attemptCounter is a row of pin_attempts.
type attemptCounter struct {
	FailedAttemptCount int
	LockedUntil        *time.Time
}

// verifyPIN returns the user who has mobile and the attempted PIN. Otherwise it returns errWrongPIN or a refusal.
func (s *Service) verifyPIN(ctx context.Context, mobile string, attempt PINAttempt) (model.User, error) {
	var user model.User
	// The limiter covers the queries too: a burst holds few connections, and a timeout in the queue costs no attempt.
	err := s.bcryptLimiter.runTask(ctx, func() error {
		if err := s.db.WithContext(ctx).Where("mobile = ?", mobile).Find(&user).Error; err != nil {
			return fmt.Errorf("find user by mobile: %w", err)
		}
		return s.runAttempt(ctx, user, mobile, attempt)
	})
	if err != nil {
		return model.User{}, err
	}
	return user, nil
}

// runAttempt commits the attempt as a failure before it compares the PIN, so that parallel guesses cannot exceed a
// limit. user is the zero value for an unknown mobile.
func (s *Service) runAttempt(ctx context.Context, user model.User, mobile string, attempt PINAttempt) error {
	// A disconnect between the reservation and its release would count a correct PIN as wrong.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), attemptTimeout)
	defer cancel()

	counter, err := s.reserveAttempt(ctx, mobile, attempt.ClientAddress)
	if err != nil {
		return err
	}
	isCorrect, err := s.comparePIN(user.PINHash, attempt.PIN)
	if err != nil {
		return fmt.Errorf("compare PIN: %w", err)
	}
	if isCorrect {
		return s.releaseAttempt(ctx, mobile, attempt.ClientAddress)
	}
	if counter.LockedUntil == nil {
		return errWrongPIN
	}
	if user.Mobile == mobile {
		err := s.notifications.RunTransaction(ctx, func(_ *gorm.DB, outbox *notification.Outbox) error {
			outbox.NotifySignInLocked(user.ID)
			return nil
		})
		if err != nil {
			return err
		}
	}
	return newSignInLocked(*counter.LockedUntil)
}

const incrementAttemptsStatement = `
	INSERT INTO pin_attempts AS counter (mobile, failed_attempt_count, last_attempt_at) VALUES (@mobile, 1, @now)
	ON CONFLICT (mobile) DO UPDATE SET
		failed_attempt_count = CASE WHEN counter.locked_until <= @now THEN 1 ELSE counter.failed_attempt_count + 1 END,
		locked_until = CASE
			WHEN counter.locked_until > @now THEN counter.locked_until
			WHEN counter.failed_attempt_count + 1 = @maxCount THEN @lockedUntil
		END,
		last_attempt_at = @now
	RETURNING failed_attempt_count, locked_until`

// reserveAttempt counts one failure against each limit. A refusal rolls back, so a refused attempt counts nowhere.
func (s *Service) reserveAttempt(ctx context.Context, mobile, clientAddress string) (attemptCounter, error) {
	now := s.now()
	var counter attemptCounter
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := addressWrongPINLimit.Consume(tx, clientAddress, now); err != nil {
			return err
		}
		if err := mobileWrongPINLimit.Consume(tx, buildMobileSubject(mobile, clientAddress), now); err != nil {
			return err
		}
		err := tx.Raw(incrementAttemptsStatement, map[string]any{
			"mobile": mobile, "now": now, "maxCount": maxFailedAttemptCount, "lockedUntil": now.Add(signInLockDuration),
		}).Find(&counter).Error
		if err != nil {
			return fmt.Errorf("count PIN attempt: %w", err)
		}
		if counter.FailedAttemptCount > maxFailedAttemptCount {
			return newSignInLocked(*counter.LockedUntil)
		}
		return nil
	})
	return counter, err
}

func (s *Service) releaseAttempt(ctx context.Context, mobile, clientAddress string) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := addressWrongPINLimit.Refund(tx, clientAddress); err != nil {
			return err
		}
		if err := mobileWrongPINLimit.Refund(tx, buildMobileSubject(mobile, clientAddress)); err != nil {
			return err
		}
		return deleteAttemptCounter(tx, mobile)
	})
}

// unlockMobile lets every address try mobile again.
func unlockMobile(tx *gorm.DB, mobile string) error {
	if err := mobileWrongPINLimit.ResetByPrefix(tx, mobile); err != nil {
		return err
	}
	return deleteAttemptCounter(tx, mobile)
}

func deleteAttemptCounter(tx *gorm.DB, mobile string) error {
	if err := tx.Exec("DELETE FROM pin_attempts WHERE mobile = ?", mobile).Error; err != nil {
		return fmt.Errorf("delete PIN attempts: %w", err)
	}
	return nil
}

// DeleteExpiredCounters bounds the two tables that unauthenticated requests can grow.
func (s *Service) DeleteExpiredCounters(ctx context.Context) error {
	db, now := s.db.WithContext(ctx), s.now()
	err := db.Exec("DELETE FROM pin_attempts WHERE last_attempt_at <= ?", now.Add(-failedAttemptRetention)).Error
	if err != nil {
		return fmt.Errorf("delete expired PIN attempts: %w", err)
	}
	return ratelimit.DeleteExpired(db, now)
}

func buildMobileSubject(mobile, clientAddress string) string {
	return mobile + ":" + clientAddress
}

func newSignInLocked(lockedUntil time.Time) *apperror.Error {
	return apperror.New(http.StatusLocked, api.ErrorCodeSignInLocked,
		"the mobile is locked after %d wrong PINs", maxFailedAttemptCount).WithRetryAt(lockedUntil)
}
