package catalog

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"pinion/internal/api"
	"pinion/internal/apperror"
	"pinion/internal/database"
	"pinion/internal/gtin"
	"pinion/internal/model"
	"pinion/internal/pagination"
	"pinion/internal/search"
	"pinion/internal/textinput"
)

// PartInput holds a part's values as typed. An empty Barcode means that the part has none.
type PartInput struct {
	Name    string
	SKU     string
	Barcode string
}

// PartChanges holds the values to replace. A nil field is kept, and an empty Barcode removes the barcode.
type PartChanges struct {
	Name    *string
	SKU     *string
	Barcode *string
}

// ListedPart is a part with its sort key.
type ListedPart struct {
	model.Part
	// LowerName comes from PostgreSQL, whose case mapping depends on the database's locale.
	LowerName string
}

var partsByName = pagination.Order[ListedPart, string]{
	KeyColumn:   "lower(name)",
	IDColumn:    "id",
	GetPosition: func(part ListedPart) (string, uuid.UUID) { return part.LowerName, part.ID },
}

// ListParts returns parts by name. A part matches when its name, SKU and barcode together contain every word
// of searchQuery, or when searchQuery is another form of its barcode.
func (s *Service) ListParts(
	ctx context.Context, searchQuery string, request pagination.Request,
) (pagination.Page[ListedPart], error) {
	query := s.db.WithContext(ctx).Table("parts").Select("*, lower(name) AS lower_name")
	if searchQuery != "" {
		query = query.Where("? OR barcode_key = ?", search.MatchWords(searchQuery), gtin.BuildKey(searchQuery))
	}
	return pagination.FindPage(query, request, partsByName)
}

// GetPart returns one part.
func (s *Service) GetPart(ctx context.Context, partID uuid.UUID) (model.Part, error) {
	return database.FindRequired[model.Part](s.db.WithContext(ctx).Where("id = ?", partID), "part", partID)
}

// CreatePart adds a part whose SKU and barcode no other part has.
func (s *Service) CreatePart(ctx context.Context, input PartInput) (model.Part, error) {
	part := model.Part{ID: model.NewID(), CreatedAt: s.now()}
	applyChanges(&part, PartChanges{Name: &input.Name, SKU: &input.SKU, Barcode: &input.Barcode})
	if err := s.db.WithContext(ctx).Create(&part).Error; err != nil {
		return model.Part{}, translateWriteError(err, part)
	}
	return part, nil
}

// UpdatePart applies changes to a part.
func (s *Service) UpdatePart(ctx context.Context, partID uuid.UUID, changes PartChanges) (model.Part, error) {
	part := model.Part{ID: partID}
	if columns := applyChanges(&part, changes); len(columns) > 0 {
		if err := s.db.WithContext(ctx).Select(columns).Where("id = ?", partID).Updates(&part).Error; err != nil {
			return model.Part{}, translateWriteError(err, part)
		}
	}
	return s.GetPart(ctx, partID)
}

// applyChanges sets the normalised changes on part, and returns the columns that they affect.
func applyChanges(part *model.Part, changes PartChanges) (columns []string) {
	if changes.Name != nil {
		part.Name = textinput.Normalize(*changes.Name)
		columns = append(columns, "name")
	}
	if changes.SKU != nil {
		part.SKU = textinput.Normalize(*changes.SKU)
		columns = append(columns, "sku")
	}
	if changes.Barcode != nil {
		setBarcode(part, gtin.Normalize(textinput.Normalize(*changes.Barcode)))
		columns = append(columns, "barcode", "barcode_key")
	}
	return columns
}

func setBarcode(part *model.Part, barcode string) {
	part.Barcode, part.BarcodeKey = nil, nil
	if barcode != "" {
		part.Barcode, part.BarcodeKey = &barcode, new(gtin.BuildKey(barcode))
	}
}

func translateWriteError(err error, part model.Part) error {
	switch {
	case database.IsUniqueViolation(err, "parts_sku_key"):
		return apperror.NewConflict(api.ErrorCodeSKUTaken, "another part has SKU %q", part.SKU)
	case database.IsUniqueViolation(err, "parts_barcode_key"):
		return apperror.NewConflict(api.ErrorCodeBarcodeTaken, "another part has barcode %q", *part.Barcode)
	default:
		return fmt.Errorf("write part %s: %w", part.ID, err)
	}
}
