package model

import (
	"time"

	"github.com/google/uuid"
)

// Part is a spare part that the distributor sells.
type Part struct {
	ID      uuid.UUID
	Name    string
	SKU     string `gorm:"column:sku"`
	Barcode *string
	// BarcodeKey is the form in which barcodes are compared.
	BarcodeKey *string
	CreatedAt  time.Time
}

// BatchStatus is the state of a batch.
type BatchStatus string

// Batch states.
const (
	BatchActive BatchStatus = "active"
	BatchVoided BatchStatus = "voided"
)

// Batch is a set of codes for one part, all worth the same points.
type Batch struct {
	ID         uuid.UUID
	Name       string
	PartID     uuid.UUID
	PointsEach int
	Quantity   int
	// PrintedCount is the last completed label index.
	PrintedCount   int
	Status         BatchStatus
	IdempotencyKey *uuid.UUID
	RequestHash    []byte
	CreatedAt      time.Time
}

// CodeStatus is the state of a code.
type CodeStatus string

// Code states. Claimed and voided are final.
const (
	CodeUnclaimed CodeStatus = "unclaimed"
	CodeClaimed   CodeStatus = "claimed"
	CodeVoided    CodeStatus = "voided"
)

// Code is the content of one label.
type Code struct {
	ID      uuid.UUID
	BatchID uuid.UUID
	// LabelIndex is the 1-based position in the batch.
	LabelIndex int
	Token      string
	ShortCode  string
	Status     CodeStatus
	ClaimedBy  *uuid.UUID
	ClaimedAt  *time.Time
}
