package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pinion/internal/model"
	"pinion/internal/testdb"
)

func TestListDemoCodes_ReturnsFirstCodeOfEachStatusAndBarcode(t *testing.T) {
	db := testdb.New(t)
	part := testdb.CreatePart(t, db, func(part *model.Part) { part.Barcode, part.BarcodeKey = new("AB12"), new("AB12") })
	_, codes := testdb.CreateBatch(t, db, part, 50, 3)
	require.NoError(t, db.Model(&codes[0]).Update("status", model.CodeVoided).Error)

	actual, err := listDemoCodes(db)

	require.NoError(t, err)
	assert.Equal(t, []demoCode{
		{Kind: "unclaimed", Payload: "MLQ1:" + codes[1].Token, PartName: part.Name, ShortCode: codes[1].ShortCode},
		{Kind: "voided", Payload: "MLQ1:" + codes[0].Token, PartName: part.Name, ShortCode: codes[0].ShortCode},
		{Kind: "barcode", Payload: "AB12", PartName: part.Name},
	}, actual)
}
