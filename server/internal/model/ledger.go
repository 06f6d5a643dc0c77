package model

import (
	"time"

	"github.com/google/uuid"
)

// EntryType is the cause of a ledger entry.
type EntryType string

// Ledger entry types.
const (
	EntryScan         EntryType = "scan"
	EntryReferral     EntryType = "referral"
	EntryClaimReserve EntryType = "claim_reserve"
	EntryClaimRelease EntryType = "claim_release"
	EntryAdjustment   EntryType = "adjustment"
)

// LedgerEntry is one immutable change to a mechanic's balance.
type LedgerEntry struct {
	ID     uuid.UUID
	UserID uuid.UUID
	Type   EntryType
	// Points is negative for a debit.
	Points         int
	BalanceAfter   int
	CodeID         *uuid.UUID
	PartID         *uuid.UUID
	ClaimID        *uuid.UUID
	ReferredUserID *uuid.UUID
	Reason         *string
	IdempotencyKey *uuid.UUID
	CreatedAt      time.Time
}

// ClaimStatus is the state of a claim.
type ClaimStatus string

// Claim states. Paid and rejected are final.
const (
	ClaimOpen     ClaimStatus = "open"
	ClaimPaid     ClaimStatus = "paid"
	ClaimRejected ClaimStatus = "rejected"
)

// Claim is a mechanic's request to redeem points.
type Claim struct {
	ID     uuid.UUID
	UserID uuid.UUID
	Points int
	// AmountPaise and UPIID are fixed at creation. Without UPIID, the mechanic collects from the distributor.
	AmountPaise *int
	UPIID       *string `gorm:"column:upi_id"`
	Status      ClaimStatus
	// Note is the payment note, or the reason for the rejection.
	Note      *string
	CreatedAt time.Time
	SettledAt *time.Time
}
