package account

import (
	"context"
	"fmt"
	"regexp"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"pinion/internal/api"
	"pinion/internal/apperror"
	"pinion/internal/model"
	"pinion/internal/service/notification"
	"pinion/internal/textinput"
)

// upiIDPattern admits no character that has a meaning in the query of a upi://pay link.
var upiIDPattern = regexp.MustCompile(`^[a-z0-9][a-z0-9._-]+@[a-z][a-z0-9.]*[a-z0-9]$`)

// ProfileChanges holds the fields to change. A nil field keeps its value, and a blank ShopName or City clears it.
type ProfileChanges struct {
	Name     *string
	ShopName *string
	City     *string
	Language *string
}

// GetUser returns the user with userID.
func (s *Service) GetUser(ctx context.Context, userID uuid.UUID) (model.User, error) {
	return loadUser(s.db.WithContext(ctx), userID)
}

// UpdateProfile applies changes to the caller and returns the result.
func (s *Service) UpdateProfile(ctx context.Context, caller model.User, changes ProfileChanges) (model.User, error) {
	columns := map[string]any{}
	if changes.Name != nil {
		columns["name"] = textinput.Normalize(*changes.Name)
	}
	if changes.ShopName != nil {
		columns["shop_name"] = textinput.NormalizeOptional(changes.ShopName)
	}
	if changes.City != nil {
		columns["city"] = textinput.NormalizeOptional(changes.City)
	}
	if changes.Language != nil {
		columns["language"] = *changes.Language
	}
	return s.changeCaller(ctx, caller, func(tx *gorm.DB, outbox *notification.Outbox) error {
		outbox.PublishToUser(caller.ID, api.TopicAccount)
		return updateUser(tx, caller.ID, columns)
	})
}

// SetUPIID saves the destination of the caller's future claims. A blank typedUPIID removes it.
func (s *Service) SetUPIID(
	ctx context.Context, caller model.User, attempt PINAttempt, typedUPIID string,
) (model.User, error) {
	upiID := textinput.NormalizeOptional(new(strings.ToLower(typedUPIID)))
	if upiID != nil && !upiIDPattern.MatchString(*upiID) {
		return model.User{}, apperror.NewInvalidField("upiId", api.FieldErrorCodeInvalid, "upiId must be name@bank")
	}
	if err := s.confirmPIN(ctx, caller.ID, "pin", attempt); err != nil {
		return model.User{}, err
	}
	return s.changeCaller(ctx, caller, func(tx *gorm.DB, outbox *notification.Outbox) error {
		const statement = "UPDATE users SET upi_id = ?, upi_changed_at = ? WHERE id = ? AND upi_id IS DISTINCT FROM ?"
		if err := tx.Exec(statement, upiID, s.now(), caller.ID, upiID).Error; err != nil {
			return fmt.Errorf("update UPI id of user %s: %w", caller.ID, err)
		}
		outbox.PublishToUser(caller.ID, api.TopicAccount)
		outbox.PublishToAdmin(api.TopicClaims)
		return nil
	})
}

// changeCaller runs change under the caller's row lock, and returns the changed user. caller is a result of
// Authenticate; a token that was revoked since then is refused.
func (s *Service) changeCaller(ctx context.Context, caller model.User, change changeFunc) (model.User, error) {
	var user model.User
	err := s.notifications.RunTransaction(ctx, func(tx *gorm.DB, outbox *notification.Outbox) (err error) {
		if user, err = lockUser(tx, caller.ID); err != nil {
			return err
		}
		if user.TokenVersion != caller.TokenVersion {
			return newUnauthorized()
		}
		if err := change(tx, outbox); err != nil {
			return err
		}
		user, err = loadUser(tx, caller.ID)
		return err
	})
	return user, err
}
