package controller_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pinion/internal/api"
	"pinion/internal/apitest"
)

func TestCreatePart_NormalizesTypedValues(t *testing.T) {
	f := newCatalogFixture(t)

	actual := f.createPart("  Brake   pad ", " BP-1 ", "8 901234 567890")

	assert.Equal(t, api.Part{ID: actual.ID, Name: "Brake pad", SKU: "BP-1", Barcode: new("8901234567890")}, actual)
}

func TestCreatePart_RejectsSKUInAnotherCase(t *testing.T) {
	f := newCatalogFixture(t)
	f.createPart("Brake pad", "BP-1", "")

	response := f.admin.Post("/parts", api.CreatePartRequest{Name: "Other", SKU: "bp-1"})

	response.RequireError(http.StatusConflict, api.ErrorCodeSKUTaken)
}

func TestCreatePart_RejectsAnotherFormOfBarcode(t *testing.T) {
	f := newCatalogFixture(t)
	f.createPart("Brake pad", "BP-1", "036000291452")

	response := f.admin.Post("/parts", api.CreatePartRequest{Name: "Other", SKU: "O-1", Barcode: new("0036000291452")})

	response.RequireError(http.StatusConflict, api.ErrorCodeBarcodeTaken)
}

func TestUpdatePart_KeepsOmittedFields(t *testing.T) {
	f := newCatalogFixture(t)
	expected := f.createPart("Brake pad", "BP-1", "036000291452")
	expected.Name = "Front brake pad"

	f.admin.Patch("/parts/"+expected.ID.String(), api.UpdatePartRequest{Name: &expected.Name})

	assert.Equal(t, expected, apitest.Decode[api.Part](f.admin.Get("/parts/"+expected.ID.String()), http.StatusOK))
}

func TestUpdatePart_RemovesBarcode(t *testing.T) {
	f := newCatalogFixture(t)
	part := f.createPart("Brake pad", "BP-1", "036000291452")

	response := f.admin.Patch("/parts/"+part.ID.String(), api.UpdatePartRequest{Barcode: new("")})

	assert.Nil(t, apitest.Decode[api.Part](response, http.StatusOK).Barcode)
}

func TestUpdatePart_RejectsSKUOfAnotherPart(t *testing.T) {
	f := newCatalogFixture(t)
	f.createPart("Brake pad", "BP-1", "")
	part := f.createPart("Oil filter", "OF-1", "")

	response := f.admin.Patch("/parts/"+part.ID.String(), api.UpdatePartRequest{SKU: new("BP-1")})

	response.RequireError(http.StatusConflict, api.ErrorCodeSKUTaken)
}

func TestUpdatePart_RejectsUnknownPart(t *testing.T) {
	f := newCatalogFixture(t)

	response := f.admin.Patch("/parts/"+uuid.NewString(), api.UpdatePartRequest{Name: new("Brake pad")})

	response.RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestListParts_PagesByNameIgnoringCase(t *testing.T) {
	f := newCatalogFixture(t)
	clutch, brake, axle := f.createPart("clutch", "1", ""), f.createPart("Brake", "2", ""), f.createPart("axle", "3", "")

	firstPage := f.listParts("limit=2")

	assert.Equal(t, []api.Part{axle, brake}, firstPage.Items)
	require.NotNil(t, firstPage.NextCursor)
	assert.Equal(t, api.PartPage{Items: []api.Part{clutch}}, f.listParts("cursor="+*firstPage.NextCursor))
}

func TestListParts_Searches(t *testing.T) {
	f := newCatalogFixture(t)
	brakePad := f.createPart("Front brake pad", "BP-2041", "036000291452")
	oil := f.createPart("इंजन तेल 100%", "EO_1", "")

	for searchQuery, expected := range map[string][]api.Part{
		"":              {brakePad, oil},
		"PAD front":     {brakePad},
		"bp-20":         {brakePad},
		"0036000291452": {brakePad},
		"तेल":           {oil},
		"%":             {oil},
		"_":             {oil},
		"rear pad":      {},
	} {
		assert.Equal(t, expected, f.listParts("searchQuery="+url.QueryEscape(searchQuery)).Items, searchQuery)
	}
}

func TestListParts_PagesSearchResults(t *testing.T) {
	f := newCatalogFixture(t)
	f.createPart("Front pad", "1", "")
	rearPad := f.createPart("Rear pad", "2", "")
	cursor := f.listParts("searchQuery=pad&limit=1").NextCursor

	assert.Equal(t, []api.Part{rearPad}, f.listParts("searchQuery=pad&cursor="+*cursor).Items)
}
