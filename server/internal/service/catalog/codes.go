package catalog

import (
	"context"
	"fmt"
	"strconv"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"pinion/internal/api"
	"pinion/internal/apperror"
	"pinion/internal/database"
	"pinion/internal/model"
	"pinion/internal/pagination"
	"pinion/internal/randomcode"
)

// Code is a code with the mechanic who claimed it, if any.
type Code struct {
	model.Code
	Claimant *model.User `gorm:"foreignKey:ClaimedBy"`
}

// CodeFilter selects codes of a batch. Its zero value selects all.
type CodeFilter struct {
	// SearchQuery is a label number of the batch, or else a part of a short code.
	SearchQuery    string
	Status         model.CodeStatus
	FromLabelIndex int
}

var codesByLabelIndex = pagination.Order[Code, int]{
	KeyColumn:   "label_index",
	IDColumn:    "id",
	GetPosition: func(code Code) (int, uuid.UUID) { return code.LabelIndex, code.ID },
}

// ListCodes returns the codes of a batch by label index.
func (s *Service) ListCodes(
	ctx context.Context, batchID uuid.UUID, filter CodeFilter, request pagination.Request,
) (pagination.Page[Code], error) {
	db := s.db.WithContext(ctx)
	batch, err := database.FindRequired[model.Batch](db.Where("id = ?", batchID), "batch", batchID)
	if err != nil {
		return pagination.Page[Code]{}, err
	}

	query := db.Preload("Claimant").Where("batch_id = ? AND label_index >= ?", batchID, filter.FromLabelIndex)
	if filter.Status != "" {
		query = query.Where("status = ?", filter.Status)
	}
	if labelIndex, ok := parseLabelIndex(filter.SearchQuery, batch.Quantity); ok {
		query = query.Where("label_index = ?", labelIndex)
	} else if shortCode := randomcode.Normalize(filter.SearchQuery); shortCode != "" {
		query = query.Where("short_code LIKE ?", database.BuildContainsPattern(shortCode))
	}
	return pagination.FindPage(query, request, codesByLabelIndex)
}

func parseLabelIndex(searchQuery string, quantity int) (labelIndex int, ok bool) {
	labelIndex, err := strconv.Atoi(strings.Trim(searchQuery, "# "))
	return labelIndex, err == nil && labelIndex >= 1 && labelIndex <= quantity
}

// VoidCode voids one code, and refuses a claimed one. Repeating it changes nothing.
func (s *Service) VoidCode(ctx context.Context, codeID uuid.UUID) (Code, error) {
	db := s.db.WithContext(ctx)
	if err := voidUnclaimedCodes(db.Where("id = ?", codeID)); err != nil {
		return Code{}, fmt.Errorf("void code %s: %w", codeID, err)
	}
	code, err := database.FindRequired[Code](db.Where("id = ?", codeID), "code", codeID)
	if err != nil {
		return Code{}, err
	}
	if code.Status == model.CodeClaimed {
		return Code{}, apperror.NewConflict(api.ErrorCodeStateConflict, "code %s is claimed", codeID)
	}
	return code, nil
}

// voidUnclaimedCodes has the same status condition as a scan, so only one of the two can change a code.
func voidUnclaimedCodes(query *gorm.DB) error {
	return query.Model(&model.Code{}).Where("status = ?", model.CodeUnclaimed).Update("status", model.CodeVoided).Error
}
