package fraud

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"pinion/internal/model"
	"pinion/internal/service/notification"
)

const (
	maxPayloadLength = 200
	// More than maxScanCountPerWindow successful scans within rapidScanWindow raise rapid_scans.
	maxScanCountPerWindow = 20
	rapidScanWindow       = 10 * time.Minute
)

const raiseAlertStatement = `
	INSERT INTO fraud_alerts AS alert (
		id, user_id, code_id, first_claimant_id, type, payload, status, occurrence_count, created_at, last_occurred_at
	) VALUES (?, ?, ?, ?, ?, left(?, ?), 'open', 1, ?, ?)
	ON CONFLICT (user_id, type, code_id) WHERE status = 'open' DO UPDATE SET
		occurrence_count = alert.occurrence_count + 1,
		payload = excluded.payload,
		last_occurred_at = excluded.last_occurred_at
	RETURNING id, occurrence_count`

// RaiseAlert counts one occurrence on the open alert with the mechanic, type and code of alert, opening one if needed.
// The admin is notified of a new alert only.
func RaiseAlert(tx *gorm.DB, outbox *notification.Outbox, alert model.FraudAlert, occurredAt time.Time) error {
	var stored model.FraudAlert
	err := tx.Raw(raiseAlertStatement,
		model.NewID(), alert.UserID, alert.CodeID, alert.FirstClaimantID, alert.Type,
		alert.Payload, maxPayloadLength, occurredAt, occurredAt,
	).Find(&stored).Error
	if err != nil {
		return fmt.Errorf("raise %s alert for mechanic %s: %w", alert.Type, alert.UserID, err)
	}
	if stored.OccurrenceCount == 1 {
		outbox.NotifyFraudAlertRaised(stored.ID, alert.UserID)
	}
	return nil
}

// DetectRapidScans raises rapid_scans if the window that ends at scannedAt holds too many of the mechanic's scans.
func DetectRapidScans(tx *gorm.DB, outbox *notification.Outbox, mechanicID uuid.UUID, scannedAt time.Time) error {
	const query = `
		SELECT count(*) FROM (
			SELECT FROM ledger_entries WHERE user_id = ? AND type = 'scan' AND created_at > ? LIMIT ?
		) AS recent_scans`
	var scanCount int
	err := tx.Raw(query, mechanicID, scannedAt.Add(-rapidScanWindow), maxScanCountPerWindow+1).Find(&scanCount).Error
	if err != nil {
		return fmt.Errorf("count recent scans of mechanic %s: %w", mechanicID, err)
	}
	if scanCount <= maxScanCountPerWindow {
		return nil
	}
	return RaiseAlert(tx, outbox, model.FraudAlert{UserID: mechanicID, Type: model.AlertRapidScans}, scannedAt)
}
