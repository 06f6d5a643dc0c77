package model

import (
	"time"

	"github.com/google/uuid"
)

// NotificationType is the event that a notification reports.
type NotificationType string

// Notification types.
const (
	NotificationRegistrationSubmitted NotificationType = "registration_submitted"
	NotificationRegistrationApproved  NotificationType = "registration_approved"
	NotificationRegistrationRejected  NotificationType = "registration_rejected"
	NotificationAccountSuspended      NotificationType = "account_suspended"
	NotificationAccountReactivated    NotificationType = "account_reactivated"
	NotificationPINReset              NotificationType = "pin_reset"
	NotificationSignInLocked          NotificationType = "sign_in_locked"
	NotificationClaimCreated          NotificationType = "claim_created"
	NotificationClaimPaid             NotificationType = "claim_paid"
	NotificationClaimRejected         NotificationType = "claim_rejected"
	NotificationReferralBonus         NotificationType = "referral_bonus"
	NotificationPointsAdjusted        NotificationType = "points_adjusted"
	NotificationFraudAlertRaised      NotificationType = "fraud_alert_raised"
)

// Notification is one inbox row. It holds parameters rather than text, so that it displays in the reader's language.
type Notification struct {
	ID           uuid.UUID
	UserID       uuid.UUID
	Type         NotificationType
	MechanicID   *uuid.UUID
	ClaimID      *uuid.UUID
	FraudAlertID *uuid.UUID
	Points       *int
	Note         *string
	CreatedAt    time.Time
	ReadAt       *time.Time
}
