package ledger

import (
	"context"

	"github.com/google/uuid"

	"pinion/internal/api"
	"pinion/internal/apperror"
	"pinion/internal/database"
	"pinion/internal/model"
	"pinion/internal/textinput"
)

// AdjustmentRequest is the admin's correction of a mechanic's balance.
type AdjustmentRequest struct {
	MechanicID uuid.UUID
	// Points is negative for a debit.
	Points         int
	Reason         string
	IdempotencyKey *uuid.UUID
}

// AdjustPoints credits or debits a balance. It changes neither month points, streak nor rank.
func (s *Service) AdjustPoints(ctx context.Context, request AdjustmentRequest) (model.LedgerEntry, error) {
	if request.Points == 0 {
		return model.LedgerEntry{}, apperror.NewInvalidField("points", api.FieldErrorCodeInvalid, "points must not be 0")
	}
	request.Reason = textinput.Normalize(request.Reason)

	var entry model.LedgerEntry
	err := s.runTransaction(ctx, request.MechanicID, func(tx *transaction) (err error) {
		entry, err = tx.adjustPoints(request)
		return err
	})
	// Parallel requests with one key for two mechanics hold different locks, so only the index detects them.
	if database.IsUniqueViolation(err, "ledger_entries_adjustment_idempotency_key") {
		return model.LedgerEntry{}, apperror.NewIdempotencyConflict(*request.IdempotencyKey)
	}
	return entry, err
}

func (tx *transaction) adjustPoints(request AdjustmentRequest) (model.LedgerEntry, error) {
	query := tx.db.Where("type = 'adjustment' AND idempotency_key = ?", request.IdempotencyKey)
	earlierEntry, err := database.FindOptional[model.LedgerEntry](query)
	if err != nil {
		return model.LedgerEntry{}, err
	}
	if earlierEntry != nil {
		return replayAdjustment(request, *earlierEntry)
	}
	if status := tx.mechanic.Status; status != model.UserActive && status != model.UserSuspended {
		return model.LedgerEntry{}, apperror.NewConflict(api.ErrorCodeStateConflict,
			"mechanic status is %s, expected active or suspended", status)
	}

	entry, err := tx.appendLedgerEntry(&tx.mechanic, model.LedgerEntry{
		Type:           model.EntryAdjustment,
		Points:         request.Points,
		Reason:         &request.Reason,
		IdempotencyKey: request.IdempotencyKey,
	})
	if err != nil {
		return model.LedgerEntry{}, err
	}
	tx.outbox.NotifyPointsAdjusted(request.MechanicID, request.Points, request.Reason)
	return entry, nil
}

func replayAdjustment(request AdjustmentRequest, entry model.LedgerEntry) (model.LedgerEntry, error) {
	if entry.UserID != request.MechanicID || entry.Points != request.Points || *entry.Reason != request.Reason {
		return model.LedgerEntry{}, apperror.NewIdempotencyConflict(*entry.IdempotencyKey)
	}
	return entry, nil
}
