package catalog

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"pinion/internal/database"
	"pinion/internal/gtin"
	"pinion/internal/model"
	"pinion/internal/randomcode"
	"pinion/internal/textinput"
)

const maxLaterAttemptCount = 50

// GenuineCode is a code that the distributor issued, in any state.
type GenuineCode struct {
	Code  Code
	Batch Batch
	// LaterAttempts is ordered by the latest attempt first.
	LaterAttempts []LaterAttempt
}

// LaterAttempt sums one mechanic's refused scans of a claimed or voided code.
type LaterAttempt struct {
	Mechanic        model.User `gorm:"embedded"`
	OccurrenceCount int
	LastOccurredAt  time.Time
}

// VerifyToken returns the code that has token, or nil. It claims nothing and raises no alert.
func (s *Service) VerifyToken(ctx context.Context, token string) (*GenuineCode, error) {
	return findGenuineCode(s.db.WithContext(ctx), clause.Eq{Column: "token", Value: token})
}

// VerifyShortCode is VerifyToken for a typed short code.
func (s *Service) VerifyShortCode(ctx context.Context, shortCode string) (*GenuineCode, error) {
	return findGenuineCode(s.db.WithContext(ctx), clause.Eq{Column: "short_code", Value: randomcode.Normalize(shortCode)})
}

// FindPartByBarcode returns the part that has any form of barcode, or nil.
func (s *Service) FindPartByBarcode(ctx context.Context, barcode string) (*model.Part, error) {
	barcodeKey := gtin.BuildKey(textinput.Normalize(barcode))
	return database.FindOptional[model.Part](s.db.WithContext(ctx).Where("barcode_key = ?", barcodeKey))
}

func findGenuineCode(db *gorm.DB, condition clause.Eq) (*GenuineCode, error) {
	code, err := database.FindOptional[Code](db.Preload("Claimant").Where(condition))
	if err != nil || code == nil {
		return nil, err
	}
	batch, err := findBatch(db, code.BatchID)
	if err != nil {
		return nil, err
	}
	laterAttempts, err := listLaterAttempts(db, code.ID)
	if err != nil {
		return nil, err
	}
	return &GenuineCode{Code: *code, Batch: batch, LaterAttempts: laterAttempts}, nil
}

// listLaterAttempts includes resolved alerts: a label that was copied stays suspect after its alert is dismissed.
func listLaterAttempts(db *gorm.DB, codeID uuid.UUID) ([]LaterAttempt, error) {
	var attempts []LaterAttempt
	err := db.Raw(`
		SELECT users.*, sum(occurrence_count) AS occurrence_count, max(last_occurred_at) AS last_occurred_at
		FROM fraud_alerts JOIN users ON users.id = fraud_alerts.user_id
		WHERE code_id = ?
		GROUP BY users.id
		ORDER BY last_occurred_at DESC, users.id
		LIMIT ?`, codeID, maxLaterAttemptCount).Find(&attempts).Error
	if err != nil {
		return nil, fmt.Errorf("list later attempts of code %s: %w", codeID, err)
	}
	return attempts, nil
}
