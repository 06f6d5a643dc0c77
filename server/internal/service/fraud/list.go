package fraud

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"pinion/internal/database"
	"pinion/internal/model"
	"pinion/internal/pagination"
	"pinion/internal/randomcode"
	"pinion/internal/search"
	"pinion/internal/textinput"
)

// AlertFilter narrows the list of alerts. Its zero value matches every alert.
type AlertFilter struct {
	Status model.AlertStatus
	Type   model.AlertType
	// MechanicID matches the mechanic who scanned, and the first claimant of a repeat_claim.
	MechanicID *uuid.UUID
	// SearchQuery matches a whole short code, or the name, mobile, shop or city of the mechanic who scanned.
	SearchQuery string
}

// AlertDetail is an alert with its mechanics and code.
type AlertDetail struct {
	model.FraudAlert
	Mechanic      model.User  `gorm:"foreignKey:UserID"`
	FirstClaimant *model.User `gorm:"foreignKey:FirstClaimantID"`

	// These are zero unless CodeID is set.
	ShortCode  string
	LabelIndex int
	BatchID    uuid.UUID
	PartName   string
	ClaimedAt  *time.Time
}

// ListAlerts returns the alerts that match filter, newest first.
func (s *Service) ListAlerts(
	ctx context.Context, filter AlertFilter, request pagination.Request,
) (pagination.Page[AlertDetail], error) {
	db := s.db.WithContext(ctx)
	query := selectAlertDetails(db)
	if filter.Status != "" {
		query = query.Where("fraud_alerts.status = ?", filter.Status)
	}
	if filter.Type != "" {
		query = query.Where("fraud_alerts.type = ?", filter.Type)
	}
	if filter.MechanicID != nil {
		query = query.Where("? IN (user_id, first_claimant_id)", filter.MechanicID)
	}
	if searchQuery := textinput.Normalize(filter.SearchQuery); searchQuery != "" {
		condition, err := buildSearchCondition(db, searchQuery)
		if err != nil {
			return pagination.Page[AlertDetail]{}, err
		}
		query = query.Where(condition)
	}
	return pagination.FindPage(query, request, pagination.Order[AlertDetail, time.Time]{
		KeyColumn: "fraud_alerts.created_at", IDColumn: "fraud_alerts.id", IsDescending: true,
		GetPosition: func(alert AlertDetail) (time.Time, uuid.UUID) { return alert.CreatedAt, alert.ID },
	})
}

// buildSearchCondition chooses between the code and the mechanic, because an OR of the two could use no index.
func buildSearchCondition(db *gorm.DB, searchQuery string) (*gorm.DB, error) {
	code, err := database.FindOptional[model.Code](db.Where("short_code = ?", randomcode.Normalize(searchQuery)))
	if err != nil {
		return nil, err
	}
	if code != nil {
		return db.Where("code_id = ?", code.ID), nil
	}
	return db.Where("user_id IN (SELECT id FROM users WHERE ?)", search.MatchWords(searchQuery)), nil
}

func selectAlertDetails(db *gorm.DB) *gorm.DB {
	return db.Table("fraud_alerts").
		Select("fraud_alerts.*, short_code, label_index, batch_id, claimed_at, parts.name AS part_name").
		Joins("LEFT JOIN codes ON codes.id = code_id").
		Joins("LEFT JOIN batches ON batches.id = batch_id").
		Joins("LEFT JOIN parts ON parts.id = part_id").
		Preload("Mechanic").Preload("FirstClaimant")
}

func findAlertDetail(db *gorm.DB, alertID uuid.UUID) (AlertDetail, error) {
	query := selectAlertDetails(db).Where("fraud_alerts.id = ?", alertID)
	return database.FindRequired[AlertDetail](query, "fraud alert", alertID)
}
