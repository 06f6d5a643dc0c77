package ledger

import (
	"context"
	"time"

	"github.com/google/uuid"

	"pinion/internal/model"
	"pinion/internal/pagination"
	"pinion/internal/search"
)

// recentChangeWindow is how long the admin is warned about a new PIN or UPI id, the signs of a stolen account.
const recentChangeWindow = 7 * 24 * time.Hour

// ClaimFilter narrows the admin's list of claims. Its zero value matches every claim.
type ClaimFilter struct {
	Status     model.ClaimStatus
	MechanicID *uuid.UUID
	// SearchQuery matches the claimant's name, mobile, shop or city.
	SearchQuery string
}

// ClaimDetail is a claim with what the admin should know about the claimant before paying.
type ClaimDetail struct {
	model.Claim
	Mechanic           model.User `gorm:"foreignKey:UserID"`
	OpenAlertCount     int
	HasRecentPINChange bool `gorm:"column:has_recent_pin_change"`
	HasRecentUPIChange bool `gorm:"column:has_recent_upi_change"`
}

// ListClaims returns open claims oldest first, settled claims by latest settlement, and a mixed list newest first.
func (s *Service) ListClaims(
	ctx context.Context, filter ClaimFilter, request pagination.Request,
) (pagination.Page[ClaimDetail], error) {
	windowStart := s.now().Add(-recentChangeWindow)
	query := s.db.WithContext(ctx).Table("claims").Joins("JOIN users ON users.id = claims.user_id").Preload("Mechanic").
		Select(`claims.*, count_open_alerts(claims.user_id) AS open_alert_count,
			pin_changed_at > ? AS has_recent_pin_change, upi_changed_at > ? AS has_recent_upi_change`,
			windowStart, windowStart)
	if filter.Status != "" {
		query = query.Where("claims.status = ?", filter.Status)
	}
	if filter.MechanicID != nil {
		query = query.Where("claims.user_id = ?", filter.MechanicID)
	}
	query = query.Where(search.MatchWords(filter.SearchQuery))
	return pagination.FindPage(query, request, getClaimOrder(filter.Status))
}

func getClaimOrder(status model.ClaimStatus) pagination.Order[ClaimDetail, time.Time] {
	if status == model.ClaimPaid || status == model.ClaimRejected {
		return pagination.Order[ClaimDetail, time.Time]{
			KeyColumn: "claims.settled_at", IDColumn: "claims.id", IsDescending: true,
			GetPosition: func(claim ClaimDetail) (time.Time, uuid.UUID) { return *claim.SettledAt, claim.ID },
		}
	}
	return pagination.Order[ClaimDetail, time.Time]{
		KeyColumn: "claims.created_at", IDColumn: "claims.id", IsDescending: status != model.ClaimOpen,
		GetPosition: func(claim ClaimDetail) (time.Time, uuid.UUID) { return claim.CreatedAt, claim.ID },
	}
}
