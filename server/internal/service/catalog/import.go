package catalog

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"pinion/internal/api"
	"pinion/internal/database"
	"pinion/internal/gtin"
	"pinion/internal/model"
	"pinion/internal/partfile"
)

// ImportedRow is one row of a file, with the part as it is after the import.
type ImportedRow struct {
	RowNumber int
	Action    api.ImportAction
	Part      model.Part
}

// ImportParts creates or updates, by SKU, every part in a CSV or .xlsx file, or none if a row is invalid.
// A dry run returns the same result and writes nothing.
func (s *Service) ImportParts(ctx context.Context, content []byte, isDryRun bool) ([]ImportedRow, error) {
	table, err := partfile.Parse(content)
	if err != nil {
		return nil, translateFileError(err)
	}

	var importedRows []ImportedRow
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// Other writers of parts wait, so the comparison holds until the commit. Readers continue.
		if err := tx.Exec("LOCK TABLE parts IN SHARE ROW EXCLUSIVE MODE").Error; err != nil {
			return fmt.Errorf("lock parts: %w", err)
		}
		if importedRows, err = mergeRows(tx, table.Rows); err != nil {
			return err
		}
		barcodeErrors, err := findTakenBarcodes(tx, importedRows)
		if err != nil {
			return err
		}
		if rowErrors := slices.Concat(table.RowErrors, barcodeErrors); len(rowErrors) > 0 {
			return newInvalidRowsError(rowErrors)
		}
		if isDryRun {
			return nil
		}
		return s.upsertParts(tx, importedRows)
	})
	if err != nil {
		return nil, err
	}
	return importedRows, nil
}

// mergeRows applies each row to the stored part with its SKU, or to a new part.
func mergeRows(tx *gorm.DB, rows []partfile.Row) ([]ImportedRow, error) {
	skus := make([]string, len(rows))
	importedRows := make([]ImportedRow, len(rows))
	for index, row := range rows {
		skus[index] = row.SKU
		part := model.Part{ID: model.NewID(), Name: row.Name, SKU: row.SKU}
		setBarcode(&part, row.Barcode)
		importedRows[index] = ImportedRow{RowNumber: row.Number, Action: api.ImportActionCreate, Part: part}
	}

	var matches []struct {
		model.Part
		RowIndex int
	}
	err := tx.Raw(`
		SELECT parts.*, file_rows.ordinality - 1 AS row_index
		FROM unnest(?::text[]) WITH ORDINALITY AS file_rows (sku)
		JOIN parts ON lower(parts.sku) = lower(file_rows.sku)`, database.NewArray(skus)).Find(&matches).Error
	if err != nil {
		return nil, fmt.Errorf("match %d SKUs to parts: %w", len(skus), err)
	}
	for _, match := range matches {
		importedRows[match.RowIndex] = mergeRow(match.Part, rows[match.RowIndex])
	}
	return importedRows, nil
}

// mergeRow keeps part's barcode when row has none, so a file without barcodes erases nothing.
func mergeRow(part model.Part, row partfile.Row) ImportedRow {
	action := api.ImportActionUnchanged
	if part.Name != row.Name {
		part.Name = row.Name
		action = api.ImportActionUpdate
	}
	if row.Barcode != "" && (part.BarcodeKey == nil || *part.BarcodeKey != gtin.BuildKey(row.Barcode)) {
		setBarcode(&part, row.Barcode)
		action = api.ImportActionUpdate
	}
	return ImportedRow{RowNumber: row.Number, Action: action, Part: part}
}

// findTakenBarcodes returns an error for each row whose barcode stays with another part. A file may
// move a barcode by giving its present part a different one.
func findTakenBarcodes(tx *gorm.DB, importedRows []ImportedRow) ([]partfile.RowError, error) {
	var rowIndexes []int
	var partIDs []uuid.UUID
	var barcodeKeys []string
	for index, row := range importedRows {
		if row.Part.BarcodeKey != nil {
			rowIndexes = append(rowIndexes, index)
			partIDs = append(partIDs, row.Part.ID)
			barcodeKeys = append(barcodeKeys, *row.Part.BarcodeKey)
		}
	}

	var takenRowIndexes []int
	err := tx.Raw(`
		WITH imported (row_index, id, barcode_key) AS (SELECT * FROM unnest(?::integer[], ?::uuid[], ?::text[]))
		SELECT imported.row_index
		FROM imported
		JOIN parts AS holder ON holder.barcode_key = imported.barcode_key AND holder.id <> imported.id
		LEFT JOIN imported AS imported_holder ON imported_holder.id = holder.id
		WHERE imported_holder.id IS NULL OR imported_holder.barcode_key = holder.barcode_key`,
		database.NewArray(rowIndexes), database.NewArray(partIDs), database.NewArray(barcodeKeys),
	).Find(&takenRowIndexes).Error
	if err != nil {
		return nil, fmt.Errorf("check %d barcodes: %w", len(barcodeKeys), err)
	}

	rowErrors := make([]partfile.RowError, len(takenRowIndexes))
	for index, rowIndex := range takenRowIndexes {
		rowErrors[index] = partfile.RowError{
			RowNumber: importedRows[rowIndex].RowNumber,
			Field:     api.RowErrorFieldBarcode,
			Cause:     api.RowErrorCodeTaken,
			Value:     *importedRows[rowIndex].Part.Barcode,
		}
	}
	return rowErrors, nil
}

// upsertParts writes all rows in one statement, at whose end PostgreSQL checks that barcodes are unique.
func (s *Service) upsertParts(tx *gorm.DB, importedRows []ImportedRow) error {
	var ids []uuid.UUID
	var names, skus []string
	var barcodes, barcodeKeys []*string
	for _, row := range importedRows {
		if row.Action != api.ImportActionUnchanged {
			ids = append(ids, row.Part.ID)
			names = append(names, row.Part.Name)
			skus = append(skus, row.Part.SKU)
			barcodes = append(barcodes, row.Part.Barcode)
			barcodeKeys = append(barcodeKeys, row.Part.BarcodeKey)
		}
	}

	err := tx.Exec(`
		INSERT INTO parts (created_at, id, name, sku, barcode, barcode_key)
		SELECT ?, * FROM unnest(?::uuid[], ?::text[], ?::text[], ?::text[], ?::text[])
		ON CONFLICT (id) DO UPDATE
		SET name = excluded.name, barcode = excluded.barcode, barcode_key = excluded.barcode_key`,
		s.now(), database.NewArray(ids), database.NewArray(names), database.NewArray(skus),
		database.NewArray(barcodes), database.NewArray(barcodeKeys),
	).Error
	if err != nil {
		return fmt.Errorf("upsert %d parts: %w", len(ids), err)
	}
	return nil
}
