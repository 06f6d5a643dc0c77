package main

import (
	"fmt"

	"gorm.io/gorm"

	"pinion/internal/randomcode"
)

// demoCode is one item of GET /dev/codes: something that the fake camera can scan.
type demoCode struct {
	// Kind is a code status, or "barcode".
	Kind      string `json:"kind"`
	Payload   string `json:"payload"`
	PartName  string `json:"partName"`
	ShortCode string `json:"shortCode,omitempty"`
}

// demoCodeQuery selects the first code of each status from the newest batches that have one: three batches for
// unclaimed codes, and one for each other status.
const demoCodeQuery = `
	SELECT sample.*
	FROM (VALUES ('unclaimed', 3), ('claimed', 1), ('voided', 1)) AS requested (status, batch_count),
	LATERAL (
		SELECT code.status AS kind, code.token AS payload, code.short_code, parts.name AS part_name
		FROM batches
		JOIN parts ON parts.id = batches.part_id,
		LATERAL (
			SELECT * FROM codes WHERE batch_id = batches.id AND status = requested.status ORDER BY label_index LIMIT 1
		) AS code
		ORDER BY batches.created_at DESC
		LIMIT requested.batch_count
	) AS sample`

const demoBarcodeQuery = `
	SELECT 'barcode' AS kind, barcode AS payload, name AS part_name
	FROM parts WHERE barcode IS NOT NULL ORDER BY created_at, id LIMIT 1`

func listDemoCodes(db *gorm.DB) ([]demoCode, error) {
	codes := []demoCode{}
	if err := db.Raw(demoCodeQuery).Find(&codes).Error; err != nil {
		return nil, fmt.Errorf("list demo codes: %w", err)
	}
	for index, code := range codes {
		codes[index].Payload = randomcode.FormatQRPayload(code.Payload)
	}
	var barcodes []demoCode
	if err := db.Raw(demoBarcodeQuery).Find(&barcodes).Error; err != nil {
		return nil, fmt.Errorf("list demo barcodes: %w", err)
	}
	return append(codes, barcodes...), nil
}
