package settings

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"pinion/internal/api"
	"pinion/internal/apperror"
	"pinion/internal/model"
	"pinion/internal/service/notification"
	"pinion/internal/textinput"
)

// Service serves the settings to the app. Other services call Load.
type Service struct {
	db            *gorm.DB
	notifications *notification.Service
}

// NewService returns a Service.
func NewService(db *gorm.DB, notifications *notification.Service) *Service {
	return &Service{db: db, notifications: notifications}
}

// Details is the settings row with the state of the installation.
type Details struct {
	model.Settings
	// IsSetUp is true once the admin has registered.
	IsSetUp          bool
	IsTimeZoneLocked bool
}

// Changes holds the settings to change. A nil field keeps its value.
type Changes struct {
	DistributorName *string
	// SupportPhone is cleared by blank text.
	SupportPhone  *string
	TimeZone      *string
	ReferralBonus *int
	MinRedeem     *int
	// PaisePerPoint is cleared by 0.
	PaisePerPoint *int
}

// GetDetails returns the current settings.
func (s *Service) GetDetails(ctx context.Context) (Details, error) {
	return loadDetails(s.db.WithContext(ctx))
}

// ApplyChanges stores all of changes or none, and returns the resulting settings.
func (s *Service) ApplyChanges(ctx context.Context, changes Changes) (Details, error) {
	var details Details
	err := s.notifications.RunTransaction(ctx, func(tx *gorm.DB, outbox *notification.Outbox) error {
		if changes.TimeZone != nil {
			if err := changeTimeZone(tx, *changes.TimeZone); err != nil {
				return err
			}
		}
		columns, err := buildColumns(tx, changes)
		if err != nil {
			return err
		}
		if err := updateColumns(tx, columns); err != nil {
			return err
		}
		outbox.PublishToAll(api.TopicSettings)
		details, err = loadDetails(tx)
		return err
	})
	return details, err
}

func loadDetails(db *gorm.DB) (Details, error) {
	const query = `
		SELECT settings.*,
			EXISTS (SELECT FROM users WHERE role = 'admin') AS is_set_up,
			EXISTS (SELECT FROM ledger_entries) AS is_time_zone_locked
		FROM settings`
	var details Details
	if err := db.Raw(query).Find(&details).Error; err != nil {
		return Details{}, fmt.Errorf("load settings details: %w", err)
	}
	return details, nil
}

func buildColumns(tx *gorm.DB, changes Changes) (map[string]any, error) {
	columns := map[string]any{}
	if changes.DistributorName != nil {
		columns["distributor_name"] = textinput.Normalize(*changes.DistributorName)
	}
	if changes.SupportPhone != nil {
		supportPhone, err := parseSupportPhone(tx, *changes.SupportPhone)
		if err != nil {
			return nil, err
		}
		columns["support_phone"] = gorm.Expr("NULLIF(?, '')", supportPhone)
	}
	if changes.ReferralBonus != nil {
		columns["referral_bonus"] = *changes.ReferralBonus
	}
	if changes.MinRedeem != nil {
		columns["min_redeem"] = *changes.MinRedeem
	}
	if changes.PaisePerPoint != nil {
		columns["paise_per_point"] = gorm.Expr("NULLIF(?, 0)", *changes.PaisePerPoint)
	}
	return columns, nil
}

// parseSupportPhone returns "" for blank text. It refuses the admin's mobile under any prefix: the support phone is
// public, and whoever knows the admin's mobile can lock its sign-in.
func parseSupportPhone(tx *gorm.DB, text string) (string, error) {
	if textinput.Normalize(text) == "" {
		return "", nil
	}
	phone, isValid := textinput.ParsePhone(text)
	if !isValid {
		return "", apperror.NewInvalidField("supportPhone", api.FieldErrorCodeInvalid,
			"supportPhone must have 8 to 15 digits")
	}
	var matchCount int64
	err := tx.Model(&model.User{}).Where("role = 'admin' AND mobile = right(?, 10)", phone).Count(&matchCount).Error
	if err != nil {
		return "", fmt.Errorf("compare supportPhone with the admin's mobile: %w", err)
	}
	if matchCount > 0 {
		return "", apperror.NewInvalidField("supportPhone", api.FieldErrorCodeSameAsAdminMobile,
			"supportPhone must differ from the admin's sign-in mobile")
	}
	return phone, nil
}
