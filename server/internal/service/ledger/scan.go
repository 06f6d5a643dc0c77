package ledger

import (
	"context"

	"github.com/google/uuid"

	"pinion/internal/apperror"
	"pinion/internal/model"
	"pinion/internal/service/fraud"
)

// ScanRequest is a mechanic's attempt to claim a code. Exactly one of Token, ShortCode and Payload is set.
type ScanRequest struct {
	MechanicID uuid.UUID
	Token      *string
	// ShortCode is the code as typed.
	ShortCode *string
	// Payload is the text of a QR code that the app did not recognise.
	Payload        *string
	IdempotencyKey *uuid.UUID
}

// ScanResult is what a successful scan earned.
type ScanResult struct {
	Points   int
	PartName string
	Balance  int
}

// scanOutcome carries a refusal as a value: as the transaction's error, it would roll back its own fraud alert.
type scanOutcome struct {
	result  ScanResult
	refusal error
}

// ClaimCode claims a code for a mechanic and credits its points, or refuses and raises the matching fraud alert.
func (s *Service) ClaimCode(ctx context.Context, request ScanRequest) (ScanResult, error) {
	input, err := parseCodeInput(request)
	if err != nil {
		return ScanResult{}, err
	}
	var outcome scanOutcome
	err = s.runTransaction(ctx, request.MechanicID, func(tx *transaction) (err error) {
		outcome, err = tx.scanCode(input, request.IdempotencyKey)
		return err
	})
	if err != nil {
		return ScanResult{}, err
	}
	return outcome.result, outcome.refusal
}

func (tx *transaction) scanCode(input codeInput, idempotencyKey *uuid.UUID) (scanOutcome, error) {
	earlierEntry, err := tx.findEarlierEntry(idempotencyKey)
	if err != nil {
		return scanOutcome{}, err
	}
	if earlierEntry != nil {
		return tx.replayScan(input, *earlierEntry)
	}
	if err := tx.mechanic.requireActive(); err != nil {
		return scanOutcome{}, err
	}
	if input.isTyped {
		if err := tx.checkShortCodeLimit(); err != nil {
			return scanOutcome{}, err
		}
	}

	// Lock the referrer before the code: the reverse order deadlocks when both mechanics scan the same code.
	referrer, err := tx.lockEligibleReferrer()
	if err != nil {
		return scanOutcome{}, err
	}
	code, err := tx.markCodeClaimed(input)
	if err != nil {
		return scanOutcome{}, err
	}
	if code == nil {
		return tx.refuseScan(input)
	}
	result, err := tx.creditScan(*code, referrer, idempotencyKey)
	return scanOutcome{result: result}, err
}

func (tx *transaction) creditScan(
	code scannedCode, referrer *lockedMechanic, idempotencyKey *uuid.UUID,
) (ScanResult, error) {
	entry, err := tx.appendLedgerEntry(&tx.mechanic, model.LedgerEntry{
		Type:           model.EntryScan,
		Points:         code.PointsEach,
		CodeID:         &code.ID,
		PartID:         &code.PartID,
		IdempotencyKey: idempotencyKey,
	})
	if err != nil {
		return ScanResult{}, err
	}
	if referrer != nil {
		if err := tx.payReferralBonus(referrer); err != nil {
			return ScanResult{}, err
		}
	}
	if err := fraud.DetectRapidScans(tx.db, tx.outbox, tx.mechanic.ID, tx.timestamp); err != nil {
		return ScanResult{}, err
	}
	return newScanResult(entry, code), nil
}

func (tx *transaction) replayScan(input codeInput, entry model.LedgerEntry) (scanOutcome, error) {
	code, err := tx.findCode(input)
	if err != nil {
		return scanOutcome{}, err
	}
	if entry.Type != model.EntryScan || code == nil || code.ID != *entry.CodeID {
		return scanOutcome{}, apperror.NewIdempotencyConflict(*entry.IdempotencyKey)
	}
	return scanOutcome{result: newScanResult(entry, *code)}, nil
}

func newScanResult(entry model.LedgerEntry, code scannedCode) ScanResult {
	return ScanResult{Points: entry.Points, PartName: code.PartName, Balance: entry.BalanceAfter}
}
