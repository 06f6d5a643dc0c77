package account

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"pinion/internal/api"
	"pinion/internal/pagination"
)

// Referral is a referred mechanic as the referrer sees them.
type Referral struct {
	ID          uuid.UUID
	Name        string
	Progress    api.ReferralProgress
	BonusPoints *int
	CreatedAt   time.Time
}

// ReferralTotals sums all referrals of one referrer.
type ReferralTotals struct {
	ReferredCount    int
	BonusPaidCount   int
	TotalBonusPoints int
}

var newestReferralFirst = pagination.Order[Referral, time.Time]{
	KeyColumn: "users.created_at", IDColumn: "users.id", IsDescending: true,
	GetPosition: func(referral Referral) (time.Time, uuid.UUID) { return referral.CreatedAt, referral.ID },
}

// ListReferrals returns the mechanics whom referrerID referred, newest first. It does not reveal a suspension.
func (s *Service) ListReferrals(
	ctx context.Context, referrerID uuid.UUID, request pagination.Request,
) (pagination.Page[Referral], error) {
	const columns = `users.id, users.name, users.created_at, bonus.points AS bonus_points,
		CASE
			WHEN bonus.id IS NOT NULL THEN 'bonus_paid'
			WHEN users.scan_count > 0 OR users.previous_account_id IS NOT NULL
				OR users.status IN ('rejected', 'deleted') THEN 'not_eligible'
			WHEN users.status = 'pending' THEN 'awaiting_approval'
			ELSE 'awaiting_first_scan'
		END AS progress`
	return pagination.FindPage(s.queryReferrals(ctx, referrerID).Select(columns), request, newestReferralFirst)
}

// GetReferralTotals returns the totals over every page of ListReferrals.
func (s *Service) GetReferralTotals(ctx context.Context, referrerID uuid.UUID) (ReferralTotals, error) {
	const columns = `count(*) AS referred_count, count(bonus.id) AS bonus_paid_count,
		coalesce(sum(bonus.points), 0) AS total_bonus_points`
	var totals ReferralTotals
	if err := s.queryReferrals(ctx, referrerID).Select(columns).Find(&totals).Error; err != nil {
		return ReferralTotals{}, fmt.Errorf("sum referrals of user %s: %w", referrerID, err)
	}
	return totals, nil
}

func (s *Service) queryReferrals(ctx context.Context, referrerID uuid.UUID) *gorm.DB {
	return s.db.WithContext(ctx).Table("users").
		Joins("LEFT JOIN ledger_entries bonus ON bonus.referred_user_id = users.id").
		Where("users.referred_by = ?", referrerID)
}
