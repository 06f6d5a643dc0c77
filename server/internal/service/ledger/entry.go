package ledger

import (
	"fmt"
	"time"

	"github.com/google/uuid"

	"pinion/internal/api"
	"pinion/internal/apperror"
	"pinion/internal/database"
	"pinion/internal/model"
)

// One statement appends the entry and derives both totals from it, which saves two round trips per scan.
// Only scans and referral bonuses are earnings; every entry changes the balance.
const appendEntryStatement = `
	WITH entry AS (
		INSERT INTO ledger_entries (
			id, user_id, type, points, balance_after, created_at,
			code_id, part_id, claim_id, referred_user_id, reason, idempotency_key
		) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
		RETURNING user_id, points, created_at,
			type IN ('scan', 'referral') AS is_earning, (type = 'scan')::integer AS scan_count
	), month_total AS (
		INSERT INTO month_totals AS total (user_id, month, scan_count, earned_points, last_earned_at)
		SELECT user_id, ?, scan_count, points, created_at FROM entry WHERE is_earning
		ON CONFLICT (user_id, month) DO UPDATE SET
			scan_count = total.scan_count + excluded.scan_count,
			earned_points = total.earned_points + excluded.earned_points,
			last_earned_at = greatest(total.last_earned_at, excluded.last_earned_at)
	)
	UPDATE users SET
		balance = balance + points,
		scan_count = users.scan_count + entry.scan_count,
		earned_points = earned_points + CASE WHEN is_earning THEN points ELSE 0 END,
		last_earned_at = greatest(last_earned_at, CASE WHEN is_earning THEN entry.created_at END)
	FROM entry WHERE users.id = entry.user_id`

// appendLedgerEntry is the only code that changes points. It completes entry for owner, stores it, updates the totals
// and returns it. It refuses a debit that exceeds the balance.
func (tx *transaction) appendLedgerEntry(owner *lockedMechanic, entry model.LedgerEntry) (model.LedgerEntry, error) {
	entry.ID = model.NewID()
	entry.UserID = owner.ID
	entry.BalanceAfter = owner.Balance + entry.Points
	entry.CreatedAt = tx.timestamp
	if entry.BalanceAfter < 0 {
		return entry, apperror.NewConflict(api.ErrorCodeInsufficientBalance,
			"debit of %d points exceeds balance %d", -entry.Points, owner.Balance)
	}

	err := tx.db.Exec(appendEntryStatement,
		entry.ID, entry.UserID, entry.Type, entry.Points, entry.BalanceAfter, entry.CreatedAt,
		entry.CodeID, entry.PartID, entry.ClaimID, entry.ReferredUserID, entry.Reason, entry.IdempotencyKey,
		getLocalMonth(entry.CreatedAt, tx.settings.Location),
	).Error
	if err != nil {
		return entry, fmt.Errorf("append %s entry for mechanic %s: %w", entry.Type, owner.ID, err)
	}
	owner.Balance = entry.BalanceAfter
	return entry, nil
}

// findEarlierEntry returns the entry that the mechanic's earlier request with idempotencyKey appended, or nil.
func (tx *transaction) findEarlierEntry(idempotencyKey *uuid.UUID) (*model.LedgerEntry, error) {
	if idempotencyKey == nil {
		return nil, nil
	}
	const query = "SELECT * FROM ledger_entries WHERE idempotency_key = ? AND user_id = ? AND type <> 'adjustment'"
	return database.FindOptional[model.LedgerEntry](tx.db.Raw(query, idempotencyKey, tx.mechanic.ID))
}

// getLocalMonth returns the first day of the calendar month that contains instant in location, as a UTC date.
func getLocalMonth(instant time.Time, location *time.Location) time.Time {
	year, month, _ := instant.In(location).Date()
	return time.Date(year, month, 1, 0, 0, 0, 0, time.UTC)
}
