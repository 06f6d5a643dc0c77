package ledger

import (
	"net/http"
	"time"

	"pinion/internal/api"
	"pinion/internal/apperror"
	"pinion/internal/model"
	"pinion/internal/ratelimit"
	"pinion/internal/service/fraud"
)

// refusedScanLimit allows one refusal every five seconds, more than a mechanic who scans a box of used labels.
var refusedScanLimit = ratelimit.Limit{Name: "refused_scan", MaxCount: 120, Window: 10 * time.Minute}

// refuseScan explains why input could not be claimed, and raises the matching alert. No refusal names another mechanic.
func (tx *transaction) refuseScan(input codeInput) (scanOutcome, error) {
	if err := refusedScanLimit.Consume(tx.db, tx.mechanic.ID.String(), tx.timestamp); err != nil {
		return scanOutcome{}, err
	}
	code, err := tx.findCode(input)
	switch {
	case err != nil:
		return scanOutcome{}, err
	case code == nil:
		refusal := apperror.New(http.StatusNotFound, api.ErrorCodeUnknown, "no code matches the input")
		return scanOutcome{refusal: refusal}, tx.recordUnknownCode(input)
	case code.ClaimedBy == nil:
		refusal := apperror.NewConflict(api.ErrorCodeVoided, "code or its batch is voided")
		alert := model.FraudAlert{Type: model.AlertVoidedCode, CodeID: &code.ID}
		return scanOutcome{refusal: refusal}, tx.raiseAlert(alert)
	case *code.ClaimedBy == tx.mechanic.ID:
		refusal := apperror.NewConflict(api.ErrorCodeAlreadyYours, "code is already claimed by this mechanic")
		refusal.Body.ClaimedAt = code.ClaimedAt
		return scanOutcome{refusal: refusal}, nil
	default:
		refusal := apperror.NewConflict(api.ErrorCodeAlreadyClaimed, "code is already claimed by another mechanic")
		refusal.Body.ClaimedAt = code.ClaimedAt
		alert := model.FraudAlert{Type: model.AlertRepeatClaim, CodeID: &code.ID, FirstClaimantID: code.ClaimedBy}
		return scanOutcome{refusal: refusal}, tx.raiseAlert(alert)
	}
}

func (tx *transaction) recordUnknownCode(input codeInput) error {
	if input.isTyped {
		if err := tx.recordShortCodeFailure(); err != nil {
			return err
		}
	}
	return tx.raiseAlert(model.FraudAlert{Type: model.AlertUnknownCode, Payload: &input.text})
}

func (tx *transaction) raiseAlert(alert model.FraudAlert) error {
	alert.UserID = tx.mechanic.ID
	return fraud.RaiseAlert(tx.db, tx.outbox, alert, tx.timestamp)
}
