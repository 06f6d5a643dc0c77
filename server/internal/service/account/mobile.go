package account

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"pinion/internal/api"
	"pinion/internal/apperror"
	"pinion/internal/database"
	"pinion/internal/model"
	"pinion/internal/service/notification"
	"pinion/internal/textinput"
)

// CorrectMobile changes the mobile with which a mechanic signs in.
func (s *Service) CorrectMobile(ctx context.Context, mechanicID uuid.UUID, typedMobile string) (Mechanic, error) {
	mobile, err := parseMobile(typedMobile)
	if err != nil {
		return Mechanic{}, err
	}
	return s.changeMechanic(ctx, mechanicID, func(tx *gorm.DB, outbox *notification.Outbox) error {
		if _, err := lockMechanic(tx, mechanicID, undeletedStatuses...); err != nil {
			return err
		}
		if err := updateUser(tx, mechanicID, map[string]any{"mobile": mobile}); err != nil {
			return translateMobileConflict(err)
		}
		if err := s.linkPreviousAccount(tx, mechanicID, mobile); err != nil {
			return err
		}
		outbox.PublishToUser(mechanicID, api.TopicAccount)
		outbox.PublishToAdmin(api.TopicMechanics)
		// The mechanic may have locked the correct mobile by trying it while it was unknown.
		return unlockMobile(tx, mobile)
	})
}

func parseMobile(typedMobile string) (string, error) {
	mobile, isValid := textinput.ParseMobile(typedMobile)
	if !isValid {
		return "", apperror.NewInvalidField("mobile", api.FieldErrorCodeInvalid, "mobile must have ten digits")
	}
	return mobile, nil
}

func translateMobileConflict(err error) error {
	if database.IsUniqueViolation(err, "users_mobile_key") {
		return apperror.NewConflict(api.ErrorCodeMobileTaken, "mobile belongs to another account")
	}
	return err
}

// hashMobile is keyed because an unkeyed hash of ten digits is reversible by enumeration.
func (s *Service) hashMobile(mobile string) []byte {
	hash := hmac.New(sha256.New, s.secret)
	hash.Write([]byte("deleted-mobile:" + mobile))
	return hash.Sum(nil)
}

// linkPreviousAccount records the deleted account that had mobile, preferring one that was suspended. Call it after
// writing mobile: that write waits for a concurrent deletion, whose hash is then visible.
func (s *Service) linkPreviousAccount(tx *gorm.DB, userID uuid.UUID, mobile string) error {
	var previousIDs []uuid.UUID
	err := tx.Model(&model.User{}).Where("deleted_mobile_hash = ?", s.hashMobile(mobile)).
		Order("suspended_at DESC NULLS LAST").Limit(1).Pluck("id", &previousIDs).Error
	if err != nil {
		return fmt.Errorf("find previous account of user %s: %w", userID, err)
	}
	if len(previousIDs) == 0 {
		return nil
	}
	return updateUser(tx, userID, map[string]any{"previous_account_id": previousIDs[0]})
}
