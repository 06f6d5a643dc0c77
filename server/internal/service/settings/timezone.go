package settings

import (
	"fmt"
	"regexp"
	"sync"
	"time"
	_ "time/tzdata" // The binary must not depend on the host's zone files.

	"gorm.io/gorm"

	"pinion/internal/api"
	"pinion/internal/apperror"
)

var (
	// locationsByName caches time.LoadLocation, which parses a file on every call.
	locationsByName sync.Map
	// timeZonePattern excludes names that Go loads but a phone cannot, such as "Local" and "posix/Asia/Kolkata".
	timeZonePattern = regexp.MustCompile(`^(UTC|GMT|[A-Z][A-Za-z]+(/[A-Z][\w+-]*)+)$`)
)

// LoadLocation returns the location with the IANA name timeZone.
func LoadLocation(timeZone string) (*time.Location, error) {
	if location, isCached := locationsByName.Load(timeZone); isCached {
		return location.(*time.Location), nil
	}
	location, err := time.LoadLocation(timeZone)
	if err != nil {
		return nil, fmt.Errorf("load time zone %q: %w", timeZone, err)
	}
	locationsByName.Store(timeZone, location)
	return location, nil
}

func isSupportedTimeZone(timeZone string) bool {
	if !timeZonePattern.MatchString(timeZone) {
		return false
	}
	_, err := LoadLocation(timeZone)
	return err == nil
}

// changeTimeZone refuses once the ledger has an entry, because month totals are stored by local month.
func changeTimeZone(tx *gorm.DB, timeZone string) error {
	if !isSupportedTimeZone(timeZone) {
		return apperror.NewInvalidField("timeZone", api.FieldErrorCodeInvalid, "timeZone %q is not an IANA name", timeZone)
	}
	current, err := Load(tx)
	if err != nil || current.TimeZone == timeZone {
		return err
	}

	// Every ledger write locks a user row before it reads the time zone. This lock waits for those transactions
	// and blocks new ones.
	if err := tx.Exec("LOCK TABLE users IN EXCLUSIVE MODE").Error; err != nil {
		return fmt.Errorf("lock users: %w", err)
	}
	details, err := loadDetails(tx)
	if err != nil {
		return err
	}
	if details.IsTimeZoneLocked {
		return apperror.NewConflict(api.ErrorCodeTimeZoneLocked, "timeZone cannot change after the first ledger entry")
	}
	// A day that has ended in the old time zone may still be open in the new one.
	if err := tx.Exec("DELETE FROM report_day_totals").Error; err != nil {
		return fmt.Errorf("delete report totals: %w", err)
	}
	return updateColumns(tx, map[string]any{"time_zone": timeZone})
}
