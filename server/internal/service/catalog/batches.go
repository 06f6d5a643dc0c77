package catalog

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"pinion/internal/api"
	"pinion/internal/apperror"
	"pinion/internal/database"
	"pinion/internal/model"
	"pinion/internal/pagination"
	"pinion/internal/search"
)

// Batch is a batch with its part.
type Batch struct {
	model.Batch
	Part model.Part
}

// CodeCounts holds the number of a batch's codes in each state. They sum to its quantity.
type CodeCounts struct {
	ClaimedCount   int
	UnclaimedCount int
	VoidedCount    int
}

// BatchDetail is a batch with its part and its code counts.
type BatchDetail struct {
	Batch
	CodeCounts
}

var newestBatchesFirst = pagination.Order[Batch, time.Time]{
	KeyColumn:    "created_at",
	IDColumn:     "id",
	IsDescending: true,
	GetPosition:  func(batch Batch) (time.Time, uuid.UUID) { return batch.CreatedAt, batch.ID },
}

// ListBatches returns batches, newest first. searchQuery matches the batch's name or its part.
func (s *Service) ListBatches(
	ctx context.Context, searchQuery string, request pagination.Request,
) (pagination.Page[Batch], error) {
	db := s.db.WithContext(ctx)
	query := db.Preload("Part")
	if searchQuery != "" {
		matchesPart, err := search.MatchReference(db, "part_id", "parts", searchQuery)
		if err != nil {
			return pagination.Page[Batch]{}, err
		}
		query = query.Where("? OR ?", search.MatchWords(searchQuery), matchesPart)
	}
	return pagination.FindPage(query, request, newestBatchesFirst)
}

// GetBatch returns one batch. Its codes are counted on each read: a stored counter would make the scans
// of one batch wait for each other.
func (s *Service) GetBatch(ctx context.Context, batchID uuid.UUID) (BatchDetail, error) {
	db := s.db.WithContext(ctx)
	batch, err := findBatch(db, batchID)
	if err != nil {
		return BatchDetail{}, err
	}

	detail := BatchDetail{Batch: batch}
	err = db.Raw(`
		SELECT count(*) FILTER (WHERE status = 'claimed') AS claimed_count,
			count(*) FILTER (WHERE status = 'unclaimed') AS unclaimed_count,
			count(*) FILTER (WHERE status = 'voided') AS voided_count
		FROM codes WHERE batch_id = ?`, batchID).Find(&detail.CodeCounts).Error
	if err != nil {
		return BatchDetail{}, fmt.Errorf("count codes of batch %s: %w", batchID, err)
	}
	return detail, nil
}

// SavePrintProgress stores the last completed label index. Progress can arrive late or out of order,
// so the greater value is kept unless isCorrection is set.
func (s *Service) SavePrintProgress(
	ctx context.Context, batchID uuid.UUID, printedCount int, isCorrection bool,
) (BatchDetail, error) {
	db := s.db.WithContext(ctx)
	batch, err := database.FindRequired[model.Batch](db.Where("id = ?", batchID), "batch", batchID)
	if err != nil {
		return BatchDetail{}, err
	}
	if printedCount > batch.Quantity {
		return BatchDetail{}, apperror.NewInvalidField("printedCount", api.FieldErrorCodeTooLarge,
			"printedCount %d exceeds batch quantity %d", printedCount, batch.Quantity)
	}

	query := db.Model(&batch)
	if !isCorrection {
		query = query.Where("printed_count < ?", printedCount)
	}
	if err := query.Update("printed_count", printedCount).Error; err != nil {
		return BatchDetail{}, fmt.Errorf("update printed count of batch %s: %w", batchID, err)
	}
	return s.GetBatch(ctx, batchID)
}

// VoidBatch voids a batch and its unclaimed codes. Claimed codes keep their points. Repeating it changes nothing.
func (s *Service) VoidBatch(ctx context.Context, batchID uuid.UUID) (BatchDetail, error) {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Model(&model.Batch{}).Where("id = ?", batchID).Update("status", model.BatchVoided).Error; err != nil {
			return err
		}
		return voidUnclaimedCodes(tx.Where("batch_id = ?", batchID))
	})
	if err != nil {
		return BatchDetail{}, fmt.Errorf("void batch %s: %w", batchID, err)
	}
	return s.GetBatch(ctx, batchID)
}

func findBatch(db *gorm.DB, batchID uuid.UUID) (Batch, error) {
	return database.FindRequired[Batch](db.Preload("Part").Where("id = ?", batchID), "batch", batchID)
}
