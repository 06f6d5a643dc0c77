package account

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"pinion/internal/api"
	"pinion/internal/apperror"
	"pinion/internal/model"
	"pinion/internal/service/notification"
	"pinion/internal/textinput"
)

var undeletedStatuses = []model.UserStatus{model.UserPending, model.UserActive, model.UserRejected, model.UserSuspended}

// ApproveMechanic activates a pending or rejected mechanic.
func (s *Service) ApproveMechanic(ctx context.Context, mechanicID uuid.UUID) (Mechanic, error) {
	return s.changeMechanic(ctx, mechanicID, func(tx *gorm.DB, outbox *notification.Outbox) error {
		mechanic, err := lockMechanic(tx, mechanicID, model.UserPending, model.UserRejected)
		if err != nil {
			return err
		}
		outbox.NotifyRegistrationApproved(mechanic)
		return updateUser(tx, mechanicID, map[string]any{"status": model.UserActive, "reject_reason": nil})
	})
}

// RejectMechanic rejects a pending mechanic, who sees reason at sign-in.
func (s *Service) RejectMechanic(ctx context.Context, mechanicID uuid.UUID, reason string) (Mechanic, error) {
	return s.changeMechanic(ctx, mechanicID, func(tx *gorm.DB, outbox *notification.Outbox) error {
		mechanic, err := lockMechanic(tx, mechanicID, model.UserPending)
		if err != nil {
			return err
		}
		mechanic.RejectReason = new(textinput.Normalize(reason))
		outbox.NotifyRegistrationRejected(mechanic)
		return updateUser(tx, mechanicID, map[string]any{
			"status": model.UserRejected, "reject_reason": mechanic.RejectReason,
		})
	})
}

// SuspendMechanic stops an active mechanic from scanning and redeeming. reason may be nil.
func (s *Service) SuspendMechanic(ctx context.Context, mechanicID uuid.UUID, reason *string) (Mechanic, error) {
	return s.changeMechanic(ctx, mechanicID, func(tx *gorm.DB, outbox *notification.Outbox) error {
		return Suspend(tx, outbox, mechanicID, reason, s.now())
	})
}

// Suspend is SuspendMechanic inside the transaction of another service.
func Suspend(tx *gorm.DB, outbox *notification.Outbox, mechanicID uuid.UUID, reason *string, now time.Time) error {
	if _, err := lockMechanic(tx, mechanicID, model.UserActive); err != nil {
		return err
	}
	outbox.NotifyAccountSuspended(mechanicID)
	return updateUser(tx, mechanicID, map[string]any{
		"status": model.UserSuspended, "suspend_reason": textinput.NormalizeOptional(reason), "suspended_at": now,
	})
}

// ReactivateMechanic ends a suspension.
func (s *Service) ReactivateMechanic(ctx context.Context, mechanicID uuid.UUID) (Mechanic, error) {
	return s.changeMechanic(ctx, mechanicID, func(tx *gorm.DB, outbox *notification.Outbox) error {
		if _, err := lockMechanic(tx, mechanicID, model.UserSuspended); err != nil {
			return err
		}
		outbox.NotifyAccountReactivated(mechanicID)
		return updateUser(tx, mechanicID, map[string]any{
			"status": model.UserActive, "suspend_reason": nil, "suspended_at": nil,
		})
	})
}

// changeMechanic runs change in a transaction, and returns the changed mechanic.
func (s *Service) changeMechanic(ctx context.Context, mechanicID uuid.UUID, change changeFunc) (Mechanic, error) {
	var mechanic Mechanic
	err := s.notifications.RunTransaction(ctx, func(tx *gorm.DB, outbox *notification.Outbox) (err error) {
		if err := change(tx, outbox); err != nil {
			return err
		}
		mechanic, err = loadMechanic(tx, mechanicID)
		return err
	})
	return mechanic, err
}

// lockMechanic locks and returns a mechanic whose status is one of expectedStatuses.
func lockMechanic(tx *gorm.DB, mechanicID uuid.UUID, expectedStatuses ...model.UserStatus) (model.User, error) {
	mechanic, err := lockUser(tx.Where("role = 'mechanic'"), mechanicID)
	if err != nil {
		return model.User{}, err
	}
	if !slices.Contains(expectedStatuses, mechanic.Status) {
		return model.User{}, apperror.NewConflict(api.ErrorCodeStateConflict,
			"mechanic %s is %s, expected one of %v", mechanicID, mechanic.Status, expectedStatuses)
	}
	return mechanic, nil
}
