package catalog

import (
	"bytes"
	"context"
	"crypto/sha256"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"pinion/internal/api"
	"pinion/internal/apperror"
	"pinion/internal/database"
	"pinion/internal/model"
	"pinion/internal/service/settings"
	"pinion/internal/textinput"
)

// maxDrawCount bounds the draws for one label. Among 5 million short codes, one draw in 200,000 collides.
const maxDrawCount = 10

// BatchInput describes a new batch. An empty Name defaults to the part's name and the date.
type BatchInput struct {
	PartID         uuid.UUID
	PointsEach     int
	Quantity       int
	Name           string
	IdempotencyKey *uuid.UUID
}

// CreateBatch creates a batch with all its codes, or returns the batch that input.IdempotencyKey already created.
func (s *Service) CreateBatch(ctx context.Context, input BatchInput) (BatchDetail, error) {
	db := s.db.WithContext(ctx)
	batch, err := s.buildBatch(db, input)
	if err != nil {
		return BatchDetail{}, err
	}

	err = db.Transaction(func(tx *gorm.DB) error {
		// A concurrent request with the same key waits here until the first one ends.
		skipUsedKey := clause.OnConflict{Columns: []clause.Column{{Name: "idempotency_key"}}, DoNothing: true}
		result := tx.Clauses(skipUsedKey).Create(&batch)
		if result.Error != nil {
			return fmt.Errorf("insert batch of part %s: %w", input.PartID, result.Error)
		}
		if result.RowsAffected == 0 {
			batch, err = findReplayedBatch(tx, *input.IdempotencyKey, batch.RequestHash)
			return err
		}
		return s.createCodes(tx, batch)
	})
	if err != nil {
		return BatchDetail{}, err
	}
	return s.GetBatch(ctx, batch.ID)
}

func (s *Service) buildBatch(db *gorm.DB, input BatchInput) (model.Batch, error) {
	part, err := database.FindOptional[model.Part](db.Where("id = ?", input.PartID))
	if err != nil {
		return model.Batch{}, err
	}
	if part == nil {
		return model.Batch{}, apperror.NewInvalidField("partId", api.FieldErrorCodeNotFound,
			"part %s does not exist", input.PartID)
	}

	batch := model.Batch{
		ID:             model.NewID(),
		Name:           textinput.Normalize(input.Name),
		PartID:         input.PartID,
		PointsEach:     input.PointsEach,
		Quantity:       input.Quantity,
		Status:         model.BatchActive,
		IdempotencyKey: input.IdempotencyKey,
		RequestHash:    hashBatchInput(input),
		CreatedAt:      s.now(),
	}
	if batch.Name == "" {
		values, err := settings.Load(db)
		if err != nil {
			return model.Batch{}, err
		}
		batch.Name = part.Name + ", " + batch.CreatedAt.In(values.Location).Format("2 Jan 2006")
	}
	return batch, nil
}

// hashBatchInput identifies a request. The stored batch cannot: its default name depends on the day of the request.
func hashBatchInput(input BatchInput) []byte {
	hash := sha256.Sum256(fmt.Appendf(nil, "%s %d %d %s", input.PartID, input.PointsEach, input.Quantity, input.Name))
	return hash[:]
}

func findReplayedBatch(tx *gorm.DB, idempotencyKey uuid.UUID, requestHash []byte) (model.Batch, error) {
	var batch model.Batch
	if err := tx.Take(&batch, "idempotency_key = ?", idempotencyKey).Error; err != nil {
		return model.Batch{}, fmt.Errorf("find batch of idempotency key %s: %w", idempotencyKey, err)
	}
	if !bytes.Equal(batch.RequestHash, requestHash) {
		return model.Batch{}, apperror.NewIdempotencyConflict(idempotencyKey)
	}
	return batch, nil
}

// createCodes inserts one code per label, and draws again for the labels whose token or short code exists.
func (s *Service) createCodes(tx *gorm.DB, batch model.Batch) error {
	labelIndexes := make([]int, batch.Quantity)
	for index := range labelIndexes {
		labelIndexes[index] = index + 1
	}
	for range maxDrawCount {
		collidedLabelIndexes, err := s.insertRandomCodes(tx, batch.ID, labelIndexes)
		if err != nil {
			return fmt.Errorf("insert %d codes of batch %s: %w", len(labelIndexes), batch.ID, err)
		}
		if len(collidedLabelIndexes) == 0 {
			return nil
		}
		labelIndexes = collidedLabelIndexes
	}
	return fmt.Errorf("create batch %s: %d codes collide after %d draws", batch.ID, len(labelIndexes), maxDrawCount)
}

func (s *Service) insertRandomCodes(
	tx *gorm.DB, batchID uuid.UUID, labelIndexes []int,
) (collidedLabelIndexes []int, err error) {
	ids := make([]uuid.UUID, len(labelIndexes))
	tokens := make([]string, len(labelIndexes))
	shortCodes := make([]string, len(labelIndexes))
	for index := range labelIndexes {
		ids[index], tokens[index], shortCodes[index] = model.NewID(), s.newToken(), s.newShortCode()
	}

	err = tx.Raw(`
		WITH drawn (id, label_index, token, short_code) AS (
			SELECT * FROM unnest(?::uuid[], ?::integer[], ?::text[], ?::text[])
		), inserted AS (
			INSERT INTO codes (id, label_index, token, short_code, batch_id) SELECT *, ? FROM drawn
			ON CONFLICT DO NOTHING
			RETURNING label_index
		)
		SELECT label_index FROM drawn EXCEPT SELECT label_index FROM inserted`,
		database.NewArray(ids), database.NewArray(labelIndexes), database.NewArray(tokens),
		database.NewArray(shortCodes), batchID,
	).Find(&collidedLabelIndexes).Error
	return collidedLabelIndexes, err
}
