package controller_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"pinion/internal/api"
	"pinion/internal/apitest"
	"pinion/internal/testdb"
)

func (f catalogFixture) listBatchNames(query string) []string {
	names := []string{}
	for _, batch := range apitest.Decode[api.BatchPage](f.admin.Get("/batches?"+query), http.StatusOK).Items {
		names = append(names, batch.Name)
	}
	return names
}

// savePrintProgress returns the printed count that the server keeps.
func (f catalogFixture) savePrintProgress(batch api.Batch, request api.PrintProgressRequest) int {
	return apitest.Decode[api.Batch](f.admin.Patch(buildBatchPath(batch), request), http.StatusOK).PrintedCount
}

func TestCreateBatch_ReturnsBatchWithUnclaimedCodes(t *testing.T) {
	f := newCatalogFixture(t)
	part := f.createPart("Brake pad", "BP-1", "")

	actual := f.postBatch(api.CreateBatchRequest{PartID: part.ID, PointsEach: 50, Quantity: 5000, Name: new("Diwali")})

	assert.Equal(t, api.Batch{
		ID: actual.ID, Name: "Diwali", Status: api.BatchStatusActive, CreatedAt: testdb.StartTime,
		PartID: part.ID, PartName: "Brake pad", PartSKU: "BP-1", PointsEach: 50, Quantity: 5000, UnclaimedCount: 5000,
	}, actual)
}

func TestCreateBatch_DefaultsNameToPartAndLocalDate(t *testing.T) {
	f := newCatalogFixture(t)
	part := f.createPart("Brake pad", "BP-1", "")
	f.Clock.Set(time.Date(2026, time.March, 10, 18, 40, 0, 0, time.UTC))

	batch := f.postBatch(api.CreateBatchRequest{PartID: part.ID, PointsEach: 50, Quantity: 1, Name: new(" ")})

	assert.Equal(t, "Brake pad, 11 Mar 2026", batch.Name)
}

func TestCreateBatch_RejectsUnknownPart(t *testing.T) {
	f := newCatalogFixture(t)

	response := f.admin.Post("/batches", api.CreateBatchRequest{PartID: uuid.New(), PointsEach: 50, Quantity: 1})

	response.RequireFieldError("partId", api.FieldErrorCodeNotFound)
}

func TestCreateBatch_RejectsQuantityOutOfRange(t *testing.T) {
	f := newCatalogFixture(t)

	f.admin.Post("/batches", f.buildBatchRequest(0)).RequireFieldError("quantity", api.FieldErrorCodeTooSmall)
	f.admin.Post("/batches", f.buildBatchRequest(5001)).RequireFieldError("quantity", api.FieldErrorCodeTooLarge)
}

func TestCreateBatch_ReplaysIdempotencyKeyOnLaterDay(t *testing.T) {
	f := newCatalogFixture(t)
	f.admin = f.admin.WithHeader("Idempotency-Key", uuid.NewString())
	request := f.buildBatchRequest(3)
	expected := f.postBatch(request)
	f.Clock.Advance(24 * time.Hour)

	assert.Equal(t, expected, f.postBatch(request))
	assert.Equal(t, 3, f.countRows("codes"))
}

func TestCreateBatch_RejectsIdempotencyKeyWithOtherInput(t *testing.T) {
	f := newCatalogFixture(t)
	f.admin = f.admin.WithHeader("Idempotency-Key", uuid.NewString())
	request := f.buildBatchRequest(3)
	f.postBatch(request)
	request.PointsEach++

	f.admin.Post("/batches", request).RequireError(http.StatusConflict, api.ErrorCodeIdempotencyConflict)
}

func TestListBatches_SearchesNameAndPartNewestFirst(t *testing.T) {
	f := newCatalogFixture(t)
	brakePad, oilFilter := f.createPart("Brake pad", "BP-1", ""), f.createPart("Oil filter", "OF-1", "")
	f.postBatch(api.CreateBatchRequest{PartID: brakePad.ID, PointsEach: 50, Quantity: 1, Name: new("Diwali")})
	f.postBatch(api.CreateBatchRequest{PartID: oilFilter.ID, PointsEach: 50, Quantity: 1, Name: new("Holi")})

	for searchQuery, expected := range map[string][]string{
		"": {"Holi", "Diwali"}, "diw": {"Diwali"}, "filter": {"Holi"}, "bp-1": {"Diwali"}, "%25": {},
	} {
		assert.Equal(t, expected, f.listBatchNames("searchQuery="+searchQuery), searchQuery)
	}
}

func TestUpdatePrintProgress_KeepsGreaterCount(t *testing.T) {
	f := newCatalogFixture(t)
	batch, _ := f.createBatch(10)
	f.savePrintProgress(batch, api.PrintProgressRequest{PrintedCount: 10})

	assert.Equal(t, 10, f.savePrintProgress(batch, api.PrintProgressRequest{PrintedCount: 4}))
}

func TestUpdatePrintProgress_AcceptsLowerCountAsCorrection(t *testing.T) {
	f := newCatalogFixture(t)
	batch, _ := f.createBatch(10)
	f.savePrintProgress(batch, api.PrintProgressRequest{PrintedCount: 7})

	assert.Zero(t, f.savePrintProgress(batch, api.PrintProgressRequest{PrintedCount: 0, IsCorrection: new(true)}))
}

func TestUpdatePrintProgress_RejectsCountAboveQuantity(t *testing.T) {
	f := newCatalogFixture(t)
	batch, _ := f.createBatch(10)

	response := f.admin.Patch(buildBatchPath(batch), api.PrintProgressRequest{PrintedCount: 11})

	response.RequireFieldError("printedCount", api.FieldErrorCodeTooLarge)
}

func TestVoidBatch_VoidsUnclaimedCodesOnly(t *testing.T) {
	f := newCatalogFixture(t)
	expected, codes := f.createBatch(3)
	f.claimCode(codes[0])

	response := f.admin.Post(buildBatchPath(expected)+"/void", nil)

	expected.Status, expected.ClaimedCount, expected.UnclaimedCount, expected.VoidedCount = api.BatchStatusVoided, 1, 0, 2
	assert.Equal(t, expected, apitest.Decode[api.Batch](response, http.StatusOK))
}

func TestVoidBatch_KeepsPointsOfClaimedCodes(t *testing.T) {
	f := newCatalogFixture(t)
	batch, codes := f.createBatch(3)
	mechanic := f.claimCode(codes[0])

	f.admin.Post(buildBatchPath(batch)+"/void", nil).RequireStatus(http.StatusOK)

	assert.Equal(t, 50, apitest.Decode[api.Wallet](f.SignIn(mechanic).Get("/wallet"), http.StatusOK).Balance)
}

func TestVoidBatch_KeepsOtherBatches(t *testing.T) {
	f := newCatalogFixture(t)
	voidedBatch, _ := f.createBatch(1)
	expected, _ := f.createBatch(1)

	f.admin.Post(buildBatchPath(voidedBatch)+"/void", nil).RequireStatus(http.StatusOK)

	assert.Equal(t, expected, apitest.Decode[api.Batch](f.admin.Get(buildBatchPath(expected)), http.StatusOK))
}

func TestBatchRoutes_RejectUnknownBatch(t *testing.T) {
	f := newCatalogFixture(t)
	path := "/batches/" + uuid.NewString()

	for _, response := range []apitest.Response{
		f.admin.Get(path),
		f.admin.Get(path + "/codes"),
		f.admin.Patch(path, api.PrintProgressRequest{}),
		f.admin.Post(path+"/void", nil),
	} {
		response.RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	}
}
