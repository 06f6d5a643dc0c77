package ledger

import (
	"context"
	"net/http"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"pinion/internal/api"
	"pinion/internal/apperror"
	"pinion/internal/database"
	"pinion/internal/model"
	"pinion/internal/service/notification"
	"pinion/internal/service/settings"
)

// lockedMechanic is a users row that the current transaction has locked, so its values stay current.
type lockedMechanic struct {
	ID                uuid.UUID
	Status            model.UserStatus
	Balance           int
	ScanCount         int
	ReferredBy        *uuid.UUID
	PreviousAccountID *uuid.UUID
	UPIID             *string `gorm:"column:upi_id"`
}

// transaction is one change to a mechanic's points. All of its rows carry one timestamp.
type transaction struct {
	db        *gorm.DB
	outbox    *notification.Outbox
	mechanic  lockedMechanic
	settings  settings.Values
	timestamp time.Time
}

// runTransaction locks the mechanic and calls run. The lock serialises all changes to one mechanic's points.
func (s *Service) runTransaction(ctx context.Context, mechanicID uuid.UUID, run func(tx *transaction) error) error {
	return s.notifications.RunTransaction(ctx, func(db *gorm.DB, outbox *notification.Outbox) error {
		mechanic, err := lockMechanic(db, mechanicID)
		if err != nil {
			return err
		}
		// A time zone change waits for user locks, so the settings are read after the lock.
		currentSettings, err := settings.Load(db)
		if err != nil {
			return err
		}
		// PostgreSQL stores microseconds. Truncating here makes a response equal to its replay.
		timestamp := s.now().UTC().Truncate(time.Microsecond)
		return run(&transaction{db: db, outbox: outbox, mechanic: mechanic, settings: currentSettings, timestamp: timestamp})
	})
}

// FOR NO KEY UPDATE, unlike FOR UPDATE, lets other transactions insert rows that reference the user.
const lockMechanicQuery = `
	SELECT id, status, balance, scan_count, referred_by, previous_account_id, upi_id
	FROM users WHERE id = ? AND role = 'mechanic' FOR NO KEY UPDATE`

func lockMechanic(db *gorm.DB, mechanicID uuid.UUID) (lockedMechanic, error) {
	return database.FindRequired[lockedMechanic](db.Raw(lockMechanicQuery, mechanicID), "mechanic", mechanicID)
}

func (m lockedMechanic) requireActive() error {
	if m.Status == model.UserActive {
		return nil
	}
	code := api.ErrorCodeForbidden
	if m.Status == model.UserSuspended {
		code = api.ErrorCodeSuspended
	}
	return apperror.New(http.StatusForbidden, code, "mechanic status is %s, expected active", m.Status)
}
