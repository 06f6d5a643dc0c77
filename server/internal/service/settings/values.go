// Package settings reads and changes the distributor's configuration.
package settings

import (
	"fmt"
	"time"

	"gorm.io/gorm"

	"pinion/internal/model"
)

// Values is the settings row with its time zone parsed.
type Values struct {
	model.Settings
	Location *time.Location
}

// Load reads the current settings. db may be a transaction.
func Load(db *gorm.DB) (Values, error) {
	var row model.Settings
	if err := db.Take(&row).Error; err != nil {
		return Values{}, fmt.Errorf("load settings: %w", err)
	}
	location, err := LoadLocation(row.TimeZone)
	if err != nil {
		return Values{}, err
	}
	return Values{Settings: row, Location: location}, nil
}

// Initialize stores what the admin's registration says about the distributor. timeZone comes from the phone, not from
// a form field, so an unsupported one keeps the default and does not block the registration.
func Initialize(tx *gorm.DB, distributorName, timeZone string) error {
	columns := map[string]any{"distributor_name": distributorName}
	if isSupportedTimeZone(timeZone) {
		columns["time_zone"] = timeZone
	}
	return updateColumns(tx, columns)
}

func updateColumns(tx *gorm.DB, columns map[string]any) error {
	if err := tx.Model(&model.Settings{}).Where("id = 1").Updates(columns).Error; err != nil {
		return fmt.Errorf("update settings: %w", err)
	}
	return nil
}
