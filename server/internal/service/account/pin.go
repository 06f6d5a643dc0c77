package account

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"pinion/internal/api"
	"pinion/internal/apperror"
	"pinion/internal/model"
	"pinion/internal/service/notification"
)

// ChangePIN replaces the caller's PIN, revokes their tokens and returns a new session.
func (s *Service) ChangePIN(
	ctx context.Context, caller model.User, attempt PINAttempt, newPIN string,
) (Session, error) {
	if err := s.confirmPIN(ctx, caller.ID, "currentPin", attempt); err != nil {
		return Session{}, err
	}
	pinHash, err := s.hashPIN(ctx, newPIN)
	if err != nil {
		return Session{}, err
	}
	user, err := s.changeCaller(ctx, caller, func(tx *gorm.DB, outbox *notification.Outbox) error {
		return s.replacePIN(tx, outbox, caller.ID, pinHash)
	})
	if err != nil {
		return Session{}, err
	}
	return s.IssueSession(user)
}

// ResetMechanicPIN sets a mechanic's PIN, clears their sign-in lock and revokes their tokens.
func (s *Service) ResetMechanicPIN(ctx context.Context, mechanicID uuid.UUID, newPIN string) (Mechanic, error) {
	pinHash, err := s.hashPIN(ctx, newPIN)
	if err != nil {
		return Mechanic{}, err
	}
	return s.changeMechanic(ctx, mechanicID, func(tx *gorm.DB, outbox *notification.Outbox) error {
		mechanic, err := lockMechanic(tx, mechanicID, undeletedStatuses...)
		if err != nil {
			return err
		}
		return s.resetPIN(tx, outbox, mechanic, pinHash)
	})
}

// ResetAdminPIN sets the admin's PIN, clears their sign-in lock and revokes their tokens.
func (s *Service) ResetAdminPIN(ctx context.Context, newPIN string) error {
	pinHash, err := s.hashPIN(ctx, newPIN)
	if err != nil {
		return err
	}
	return s.notifications.RunTransaction(ctx, func(tx *gorm.DB, outbox *notification.Outbox) error {
		var admin model.User
		err := tx.Take(&admin, "role = 'admin'").Error
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return errors.New("the database has no admin: register the first account in the app")
		}
		if err != nil {
			return fmt.Errorf("load admin: %w", err)
		}
		return s.resetPIN(tx, outbox, admin, pinHash)
	})
}

// confirmPIN checks the PIN of a signed-in user. A wrong PIN is an error of field, because a 401 signs the app out.
func (s *Service) confirmPIN(ctx context.Context, userID uuid.UUID, field string, attempt PINAttempt) error {
	user, err := s.GetUser(ctx, userID)
	if err != nil {
		return err
	}
	_, err = s.verifyPIN(ctx, user.Mobile, attempt)
	if errors.Is(err, errWrongPIN) {
		return apperror.NewInvalidField(field, api.FieldErrorCodeWrongPIN, "%s is wrong", field)
	}
	return err
}

func (s *Service) resetPIN(tx *gorm.DB, outbox *notification.Outbox, user model.User, pinHash string) error {
	if err := s.replacePIN(tx, outbox, user.ID, pinHash); err != nil {
		return err
	}
	outbox.NotifyPINReset(user.ID)
	return unlockMobile(tx, user.Mobile)
}

func (s *Service) replacePIN(tx *gorm.DB, outbox *notification.Outbox, userID uuid.UUID, pinHash string) error {
	outbox.PublishTokenRevocation(userID)
	outbox.PublishToAdmin(api.TopicClaims)
	return updateUser(tx, userID, map[string]any{
		"pin_hash":       pinHash,
		"pin_changed_at": s.now(),
		"token_version":  gorm.Expr("token_version + 1"),
	})
}
