package account

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"pinion/internal/api"
	"pinion/internal/apperror"
	"pinion/internal/database"
	"pinion/internal/model"
	"pinion/internal/randomcode"
	"pinion/internal/ratelimit"
	"pinion/internal/service/notification"
	"pinion/internal/service/settings"
	"pinion/internal/textinput"
)

const maxInsertAttemptCount = 5

// registrationLimit allows for a trade meeting at which every mechanic registers over one Wi-Fi network.
var registrationLimit = ratelimit.Limit{Name: "registration", MaxCount: 300, Window: time.Hour}

// UserInput holds the fields of a new account, as typed. ShopName and City may be blank.
type UserInput struct {
	Name     string
	Mobile   string
	PIN      string
	ShopName string
	City     string
}

// RegistrationInput is a self-registration. ReferralCode, PushToken, Language and TimeZone may be empty.
type RegistrationInput struct {
	UserInput
	ReferralCode  string
	PushToken     string
	Language      string
	TimeZone      string
	ClientAddress string
}

// insertFunc completes and inserts user, in the transaction tx.
type insertFunc func(tx *gorm.DB, outbox *notification.Outbox, user *model.User) error

// Register creates the admin in an empty system, and otherwise a pending mechanic.
func (s *Service) Register(ctx context.Context, input RegistrationInput) (model.User, error) {
	if err := registrationLimit.Consume(s.db.WithContext(ctx), input.ClientAddress, s.now()); err != nil {
		return model.User{}, err
	}
	return s.createUser(ctx, input.UserInput, func(tx *gorm.DB, outbox *notification.Outbox, user *model.User) error {
		var adminCount int64
		if err := tx.Model(&model.User{}).Where("role = 'admin'").Count(&adminCount).Error; err != nil {
			return fmt.Errorf("count admins: %w", err)
		}
		referrerID, err := findReferrerID(tx, input.ReferralCode)
		if err != nil {
			return err
		}
		user.ReferredBy, user.Language = referrerID, input.Language
		user.Role, user.Status = model.RoleMechanic, model.UserPending
		if adminCount == 0 {
			user.Role, user.Status = model.RoleAdmin, model.UserActive
		}
		if err := s.insertUser(tx, user); err != nil {
			return err
		}
		if err := assignPushToken(tx, user.ID, input.PushToken); err != nil {
			return err
		}
		if user.Role == model.RoleAdmin {
			return settings.Initialize(tx, textinput.Normalize(input.ShopName), input.TimeZone)
		}
		outbox.NotifyRegistrationSubmitted(*user)
		return nil
	})
}

// AddMechanic creates a mechanic who needs no approval.
func (s *Service) AddMechanic(ctx context.Context, input UserInput) (Mechanic, error) {
	user, err := s.createUser(ctx, input, func(tx *gorm.DB, outbox *notification.Outbox, user *model.User) error {
		user.Role, user.Status = model.RoleMechanic, model.UserActive
		outbox.PublishToAdmin(api.TopicMechanics)
		return s.insertUser(tx, user)
	})
	if err != nil {
		return Mechanic{}, err
	}
	return s.GetMechanic(ctx, user.ID)
}

// createUser builds a user from input and calls insert. It retries when the referral code collides, or when a
// concurrent registration became the admin first.
func (s *Service) createUser(ctx context.Context, input UserInput, insert insertFunc) (model.User, error) {
	mobile, err := parseMobile(input.Mobile)
	if err != nil {
		return model.User{}, err
	}
	pinHash, err := s.hashPIN(ctx, input.PIN)
	if err != nil {
		return model.User{}, err
	}
	for range maxInsertAttemptCount {
		user := model.User{
			ID:           model.NewID(),
			AuthUID:      uuid.NewString(),
			Name:         textinput.Normalize(input.Name),
			Mobile:       mobile,
			ShopName:     textinput.NormalizeOptional(&input.ShopName),
			City:         textinput.NormalizeOptional(&input.City),
			ReferralCode: s.generateReferralCode(),
			PINHash:      pinHash,
			CreatedAt:    s.now(),
		}
		err = s.notifications.RunTransaction(ctx, func(tx *gorm.DB, outbox *notification.Outbox) error {
			return insert(tx, outbox, &user)
		})
		if !database.IsUniqueViolation(err, "users_referral_code_key") &&
			!database.IsUniqueViolation(err, "users_single_admin_key") {
			return user, err
		}
	}
	return model.User{}, fmt.Errorf("create user in %d attempts: %w", maxInsertAttemptCount, err)
}

func (s *Service) insertUser(tx *gorm.DB, user *model.User) error {
	if err := tx.Create(user).Error; err != nil {
		return translateMobileConflict(fmt.Errorf("insert user: %w", err))
	}
	return s.linkPreviousAccount(tx, user.ID, user.Mobile)
}

// findReferrerID returns nil for a blank typedCode.
func findReferrerID(tx *gorm.DB, typedCode string) (*uuid.UUID, error) {
	referralCode := randomcode.Normalize(typedCode)
	if referralCode == "" {
		return nil, nil
	}
	var referrerIDs []uuid.UUID
	err := tx.Model(&model.User{}).Where("referral_code = ? AND role = 'mechanic' AND status = 'active'", referralCode).
		Pluck("id", &referrerIDs).Error
	if err != nil {
		return nil, fmt.Errorf("find referrer: %w", err)
	}
	if len(referrerIDs) == 0 {
		return nil, apperror.NewInvalidField("referralCode", api.FieldErrorCodeUnknownReferralCode,
			"referralCode does not belong to an active mechanic")
	}
	return &referrerIDs[0], nil
}
