package model

import (
	"time"

	"github.com/google/uuid"
)

// AlertType is the kind of scan that raised a fraud alert.
type AlertType string

// Fraud alert types.
const (
	AlertRepeatClaim AlertType = "repeat_claim"
	AlertUnknownCode AlertType = "unknown_code"
	AlertVoidedCode  AlertType = "voided_code"
	AlertRapidScans  AlertType = "rapid_scans"
)

// AlertStatus is the state of a fraud alert.
type AlertStatus string

// Fraud alert states. Dismissed and actioned are final.
const (
	AlertOpen      AlertStatus = "open"
	AlertDismissed AlertStatus = "dismissed"
	AlertActioned  AlertStatus = "actioned"
)

// FraudAlert counts the suspicious scans of one type, mechanic and code.
type FraudAlert struct {
	ID     uuid.UUID
	UserID uuid.UUID
	CodeID *uuid.UUID
	// FirstClaimantID is set on a repeat_claim: the mechanic who received the code's points.
	FirstClaimantID *uuid.UUID
	Type            AlertType
	Status          AlertStatus
	// Payload is the latest unrecognised content of an unknown_code alert, truncated.
	Payload         *string
	OccurrenceCount int
	CreatedAt       time.Time
	LastOccurredAt  time.Time
	ResolvedAt      *time.Time
}
