package ledger

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"pinion/internal/database"
)

// Wallet holds a mechanic's totals. Months are calendar months in the distributor's time zone.
type Wallet struct {
	Balance      int
	MonthPoints  int
	StreakMonths int
	// Rank is this month's rank, or nil for a mechanic who is not on the leaderboard.
	Rank            *int
	EarnedPoints    int
	ScanCount       int
	OpenClaimCount  int
	OpenClaimPoints int
}

const walletQuery = `
	SELECT balance, users.earned_points, users.scan_count, coalesce(month_totals.earned_points, 0) AS month_points,
		open_claims.count AS open_claim_count, coalesce(open_claims.sum, 0) AS open_claim_points
	FROM users
	LEFT JOIN month_totals ON month_totals.user_id = users.id AND month = ?,
	LATERAL (SELECT count(*), sum(points) FROM claims WHERE user_id = users.id AND status = 'open') AS open_claims
	WHERE users.id = ? AND role = 'mechanic'`

// GetWallet returns the totals of a mechanic.
func (s *Service) GetWallet(ctx context.Context, mechanicID uuid.UUID) (Wallet, error) {
	db := s.db.WithContext(ctx)
	month, err := s.getCurrentMonth(db)
	if err != nil {
		return Wallet{}, err
	}
	wallet, err := database.FindRequired[Wallet](db.Raw(walletQuery, month, mechanicID), "mechanic", mechanicID)
	if err != nil {
		return Wallet{}, err
	}
	if wallet.StreakMonths, err = countStreakMonths(db, mechanicID, month); err != nil {
		return Wallet{}, err
	}
	ownEntry, err := findOwnEntry(db, selectMonthStandings(db, month), mechanicID)
	if err != nil {
		return Wallet{}, err
	}
	if ownEntry != nil {
		wallet.Rank = &ownEntry.Rank
	}
	return wallet, nil
}

// countStreakMonths counts the consecutive months with a scan that end with currentMonth or the month before it.
func countStreakMonths(db *gorm.DB, mechanicID uuid.UUID, currentMonth time.Time) (int, error) {
	var scanMonths []time.Time
	err := db.Table("month_totals").Where("user_id = ? AND month <= ? AND scan_count > 0", mechanicID, currentMonth).
		Order("month DESC").Pluck("month", &scanMonths).Error
	if err != nil {
		return 0, fmt.Errorf("find scan months of mechanic %s: %w", mechanicID, err)
	}
	laterMonth := currentMonth
	for index, month := range scanMonths {
		if month.Before(laterMonth.AddDate(0, -1, 0)) {
			return index, nil
		}
		laterMonth = month
	}
	return len(scanMonths), nil
}
