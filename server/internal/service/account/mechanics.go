package account

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"pinion/internal/database"
	"pinion/internal/model"
	"pinion/internal/pagination"
	"pinion/internal/search"
	"pinion/internal/textinput"
)

// Mechanic is a mechanic as the admin sees them.
type Mechanic struct {
	model.User
	Referrer *model.User `gorm:"foreignKey:ReferredBy;belongsTo"`
	// EarlierSuspendedAt is when the deleted account that had this mobile was suspended.
	EarlierSuspendedAt *time.Time
	OpenAlertCount     int
	// SortName is the name as PostgreSQL orders it.
	SortName string
}

// MechanicFilter narrows ListMechanics. Its zero value selects every mechanic who is not deleted.
type MechanicFilter struct {
	Status model.UserStatus
	// SearchQuery selects mechanics whose name, mobile, shop or city contains each of its words.
	SearchQuery string
}

var (
	oldestMechanicFirst = pagination.Order[Mechanic, time.Time]{
		KeyColumn: "created_at", IDColumn: "id",
		GetPosition: func(mechanic Mechanic) (time.Time, uuid.UUID) { return mechanic.CreatedAt, mechanic.ID },
	}
	byMechanicName = pagination.Order[Mechanic, string]{
		KeyColumn: "lower(name)", IDColumn: "id",
		GetPosition: func(mechanic Mechanic) (string, uuid.UUID) { return mechanic.SortName, mechanic.ID },
	}
)

// GetMechanic returns one mechanic, who may be deleted.
func (s *Service) GetMechanic(ctx context.Context, mechanicID uuid.UUID) (Mechanic, error) {
	return loadMechanic(s.db.WithContext(ctx), mechanicID)
}

// ListMechanics returns pending mechanics oldest first, and any other selection by name.
func (s *Service) ListMechanics(
	ctx context.Context, filter MechanicFilter, request pagination.Request,
) (pagination.Page[Mechanic], error) {
	query := selectMechanics(s.db.WithContext(ctx))
	if filter.Status == "" {
		query = query.Where("status <> 'deleted'")
	} else {
		query = query.Where("status = ?", filter.Status)
	}
	if mobile, isMobile := textinput.ParseMobile(filter.SearchQuery); isMobile {
		filter.SearchQuery = mobile
	}
	query = query.Where(search.MatchWords(filter.SearchQuery))
	if filter.Status == model.UserPending {
		return pagination.FindPage(query, request, oldestMechanicFirst)
	}
	return pagination.FindPage(query, request, byMechanicName)
}

func loadMechanic(db *gorm.DB, mechanicID uuid.UUID) (Mechanic, error) {
	return database.FindRequired[Mechanic](selectMechanics(db).Where("id = ?", mechanicID), "mechanic", mechanicID)
}

func selectMechanics(db *gorm.DB) *gorm.DB {
	const columns = `users.*, lower(name) AS sort_name,
		(SELECT suspended_at FROM users previous WHERE previous.id = users.previous_account_id) AS earlier_suspended_at,
		count_open_alerts(users.id) AS open_alert_count`
	return db.Table("users").Select(columns).Preload("Referrer").Where("role = 'mechanic'")
}
