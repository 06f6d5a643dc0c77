package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"pinion/internal/api"
	"pinion/internal/apperror"
	"pinion/internal/model"
	"pinion/internal/service/notification"
)

// DeleteAccount erases the caller's personal fields and revokes their tokens. The row stays, anonymous, because the
// ledger refers to it. It keeps a keyed hash of the mobile and the time of a current suspension.
func (s *Service) DeleteAccount(ctx context.Context, caller model.User, attempt PINAttempt) error {
	if err := s.confirmPIN(ctx, caller.ID, "pin", attempt); err != nil {
		return err
	}
	_, err := s.changeCaller(ctx, caller, func(tx *gorm.DB, outbox *notification.Outbox) error {
		if err := requireNoOpenClaims(tx, caller.ID); err != nil {
			return err
		}
		outbox.PublishTokenRevocation(caller.ID)
		outbox.PublishToAdmin(api.TopicMechanics, api.TopicClaims, api.TopicFraudAlerts)
		return s.erasePersonalData(tx, caller.ID)
	})
	return err
}

func requireNoOpenClaims(tx *gorm.DB, userID uuid.UUID) error {
	var openClaimCount int64
	err := tx.Model(&model.Claim{}).Where("user_id = ? AND status = 'open'", userID).Count(&openClaimCount).Error
	if err != nil {
		return fmt.Errorf("count open claims of user %s: %w", userID, err)
	}
	if openClaimCount > 0 {
		return apperror.NewConflict(api.ErrorCodeOpenClaims, "%d open claims must be settled first", openClaimCount)
	}
	return nil
}

func (s *Service) erasePersonalData(tx *gorm.DB, userID uuid.UUID) error {
	user, err := loadUser(tx, userID)
	if err != nil {
		return err
	}
	if err := tx.Exec("UPDATE claims SET upi_id = NULL, note = NULL WHERE user_id = ?", userID).Error; err != nil {
		return fmt.Errorf("erase claim destinations and notes of user %s: %w", userID, err)
	}
	// A foreign QR code is often the payment code of the mechanic's own shop.
	if err := tx.Exec("UPDATE fraud_alerts SET payload = NULL WHERE user_id = ?", userID).Error; err != nil {
		return fmt.Errorf("erase fraud alert payloads of user %s: %w", userID, err)
	}
	if err := tx.Delete(&model.Notification{}, "user_id = ?", userID).Error; err != nil {
		return fmt.Errorf("delete notifications of user %s: %w", userID, err)
	}
	// The wrong-PIN counters are keyed by the mobile.
	if err := unlockMobile(tx, user.Mobile); err != nil {
		return err
	}
	return updateUser(tx, userID, map[string]any{
		"status":              model.UserDeleted,
		"deleted_at":          s.now(),
		"deleted_mobile_hash": s.hashMobile(user.Mobile),
		"token_version":       user.TokenVersion + 1,
		"name":                "",
		"pin_hash":            "",
		"mobile":              nil,
		"shop_name":           nil,
		"city":                nil,
		"upi_id":              nil,
		"push_token":          nil,
		"referral_code":       nil,
		"suspend_reason":      nil,
	})
}
