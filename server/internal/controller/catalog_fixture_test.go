package controller_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"pinion/internal/api"
	"pinion/internal/apitest"
	"pinion/internal/model"
	"pinion/internal/testdb"
)

// catalogFixture is a server with a signed-in admin.
type catalogFixture struct {
	*apitest.Server
	t     *testing.T
	admin apitest.Client
}

func newCatalogFixture(t *testing.T) catalogFixture {
	t.Parallel()
	server := apitest.NewServer(t)
	return catalogFixture{Server: server, t: t, admin: server.SignInNewAdmin()}
}

func (f catalogFixture) createPart(name, sku, barcode string) api.Part {
	response := f.admin.Post("/parts", api.CreatePartRequest{Name: name, SKU: sku, Barcode: &barcode})
	return apitest.Decode[api.Part](response, http.StatusCreated)
}

func (f catalogFixture) listParts(query string) api.PartPage {
	return apitest.Decode[api.PartPage](f.admin.Get("/parts?"+query), http.StatusOK)
}

// buildBatchRequest describes a batch of a new part, at 50 points a code.
func (f catalogFixture) buildBatchRequest(quantity int) api.CreateBatchRequest {
	return api.CreateBatchRequest{PartID: testdb.CreatePart(f.t, f.DB).ID, PointsEach: 50, Quantity: quantity}
}

func (f catalogFixture) postBatch(request api.CreateBatchRequest) api.Batch {
	return apitest.Decode[api.Batch](f.admin.Post("/batches", request), http.StatusCreated)
}

// createBatch returns a new batch and the first page of its codes.
func (f catalogFixture) createBatch(quantity int) (api.Batch, []api.Code) {
	batch := f.postBatch(f.buildBatchRequest(quantity))
	return batch, f.listCodes(batch, "").Items
}

func (f catalogFixture) listCodes(batch api.Batch, query string) api.CodePage {
	return apitest.Decode[api.CodePage](f.admin.Get(buildBatchPath(batch)+"/codes?"+query), http.StatusOK)
}

func (f catalogFixture) scanCode(mechanic model.User, code api.Code) apitest.Response {
	return f.SignIn(mechanic).Post("/scan", api.ScanRequest{Token: &code.Token})
}

// claimCode scans code as a new mechanic, and returns that mechanic.
func (f catalogFixture) claimCode(code api.Code, overrides ...func(*model.User)) model.User {
	mechanic := testdb.CreateMechanic(f.t, f.DB, overrides...)
	f.scanCode(mechanic, code).RequireStatus(http.StatusOK)
	return mechanic
}

func (f catalogFixture) voidCode(code api.Code) apitest.Response {
	return f.admin.Post("/codes/"+code.ID.String()+"/void", nil)
}

func (f catalogFixture) countRows(table string) int {
	var rowCount int64
	require.NoError(f.t, f.DB.Table(table).Count(&rowCount).Error)
	return int(rowCount)
}

func buildBatchPath(batch api.Batch) string {
	return "/batches/" + batch.ID.String()
}
