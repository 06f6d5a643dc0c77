package ledger

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"pinion/internal/database"
	"pinion/internal/model"
	"pinion/internal/pagination"
)

// HistoryEntry is a scan, referral bonus or adjustment, with the names that it refers to.
type HistoryEntry struct {
	model.LedgerEntry
	PartName     *string
	ShortCode    *string
	ReferredName *string
}

// ListEntryHistory returns a mechanic's scans, referral bonuses and adjustments, newest first.
// With the mechanic's claims, they explain the whole balance.
func (s *Service) ListEntryHistory(
	ctx context.Context, mechanicID uuid.UUID, request pagination.Request,
) (pagination.Page[HistoryEntry], error) {
	db := s.db.WithContext(ctx)
	if err := requireMechanic(db, mechanicID); err != nil {
		return pagination.Page[HistoryEntry]{}, err
	}
	query := db.Table("ledger_entries AS entry").
		Select(`entry.*,
			(SELECT name FROM parts WHERE id = entry.part_id) AS part_name,
			(SELECT short_code FROM codes WHERE id = entry.code_id) AS short_code,
			(SELECT name FROM users WHERE id = entry.referred_user_id) AS referred_name`).
		Where("user_id = ? AND claim_id IS NULL", mechanicID)
	return pagination.FindPage(query, request, pagination.Order[HistoryEntry, time.Time]{
		KeyColumn: "created_at", IDColumn: "id", IsDescending: true,
		GetPosition: func(entry HistoryEntry) (time.Time, uuid.UUID) { return entry.CreatedAt, entry.ID },
	})
}

// ListClaimHistory returns a mechanic's claims, newest first.
func (s *Service) ListClaimHistory(
	ctx context.Context, mechanicID uuid.UUID, request pagination.Request,
) (pagination.Page[model.Claim], error) {
	db := s.db.WithContext(ctx)
	if err := requireMechanic(db, mechanicID); err != nil {
		return pagination.Page[model.Claim]{}, err
	}
	return pagination.FindPage(db.Where("user_id = ?", mechanicID), request, pagination.Order[model.Claim, time.Time]{
		KeyColumn: "created_at", IDColumn: "id", IsDescending: true,
		GetPosition: func(claim model.Claim) (time.Time, uuid.UUID) { return claim.CreatedAt, claim.ID },
	})
}

func requireMechanic(db *gorm.DB, mechanicID uuid.UUID) error {
	query := db.Select("id").Where("id = ? AND role = 'mechanic'", mechanicID)
	_, err := database.FindRequired[model.User](query, "mechanic", mechanicID)
	return err
}
