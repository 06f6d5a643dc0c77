package ledger

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"pinion/internal/database"
	"pinion/internal/service/settings"
)

const maxMismatchCountPerQuery = 100

// Each query is one statement, and so reads one snapshot: it is exact while the server runs.
const (
	userTotalMismatchQuery = `
		WITH expected AS (
			SELECT user_id, sum(points) AS balance, count(code_id) AS scan_count,
				sum(points) FILTER (WHERE type IN ('scan', 'referral')) AS earned_points,
				max(created_at) FILTER (WHERE type IN ('scan', 'referral')) AS last_earned_at
			FROM ledger_entries GROUP BY user_id
		)
		SELECT format('user %s: (balance, scan_count, earned_points, last_earned_at) is %s, expected %s',
			users.id, actual_row, expected_row)
		FROM users LEFT JOIN expected ON expected.user_id = users.id,
		LATERAL (SELECT
			ROW(users.balance, users.scan_count, users.earned_points, users.last_earned_at)::text AS actual_row,
			ROW(coalesce(expected.balance, 0), coalesce(expected.scan_count, 0), coalesce(expected.earned_points, 0),
				expected.last_earned_at)::text AS expected_row
		) AS comparison
		WHERE actual_row <> expected_row`

	// The parameter is the result of listMonthStarts, so bucket 1 is January 1970.
	monthTotalMismatchQuery = `
		WITH expected AS (
			SELECT user_id, (date '1969-12-01' + width_bucket(created_at, ?) * interval '1 month')::date AS month,
				count(code_id) AS scan_count, sum(points) AS earned_points, max(created_at) AS last_earned_at
			FROM ledger_entries WHERE type IN ('scan', 'referral') GROUP BY user_id, month
		)
		SELECT format('user %s, month %s: (scan_count, earned_points, last_earned_at) is %s, expected %s',
			user_id, month, actual_row, expected_row)
		FROM month_totals AS actual FULL JOIN expected USING (user_id, month),
		LATERAL (SELECT
			ROW(actual.scan_count, actual.earned_points, actual.last_earned_at)::text AS actual_row,
			ROW(expected.scan_count, expected.earned_points, expected.last_earned_at)::text AS expected_row
		) AS comparison
		WHERE actual_row <> expected_row`

	codeMismatchQuery = `
		SELECT format('code %s: claimed_by is %L, but its scan entry belongs to %L', codes.id, claimed_by, user_id)
		FROM codes LEFT JOIN ledger_entries ON code_id = codes.id
		WHERE claimed_by IS DISTINCT FROM user_id`

	claimMismatchQuery = `
		SELECT format('claim %s: %s with %s points, but its entries sum to %s', id, status, points, entry_points)
		FROM claims,
		LATERAL (SELECT coalesce(sum(points), 0) AS entry_points FROM ledger_entries WHERE claim_id = claims.id) AS entries
		WHERE entry_points <> CASE status WHEN 'rejected' THEN 0 ELSE -points END`
)

// Verify compares user totals, month totals, codes and claims with the ledger, and describes each difference,
// up to 100 of each kind. It changes nothing.
func Verify(ctx context.Context, db *gorm.DB) ([]string, error) {
	db = db.WithContext(ctx)
	currentSettings, err := settings.Load(db)
	if err != nil {
		return nil, err
	}
	var mismatches []string
	for _, query := range []clause.Expr{
		gorm.Expr(userTotalMismatchQuery),
		gorm.Expr(monthTotalMismatchQuery, database.NewArray(listMonthStarts(currentSettings.Location))),
		gorm.Expr(codeMismatchQuery),
		gorm.Expr(claimMismatchQuery),
	} {
		var descriptions []string
		if err := db.Raw("? LIMIT ?", query, maxMismatchCountPerQuery).Find(&descriptions).Error; err != nil {
			return nil, fmt.Errorf("verify ledger: %w", err)
		}
		mismatches = append(mismatches, descriptions...)
	}
	return mismatches, nil
}

// listMonthStarts returns the first instant of each month from 1970 to 2169. PostgreSQL is not asked for them because
// it may lack a time zone name that Go has, such as Asia/Calcutta.
func listMonthStarts(location *time.Location) []time.Time {
	monthStarts := make([]time.Time, 200*12)
	for index := range monthStarts {
		monthStarts[index] = time.Date(1970, time.January+time.Month(index), 1, 0, 0, 0, 0, location)
	}
	return monthStarts
}
