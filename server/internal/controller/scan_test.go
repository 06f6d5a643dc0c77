package controller_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"pinion/internal/api"
	"pinion/internal/apitest"
	"pinion/internal/model"
	"pinion/internal/testdb"
)

// pointsFixture is a server with an admin, and a mechanic who has scanned one code of 600 points.
type pointsFixture struct {
	*apitest.Server
	adminClient    apitest.Client
	mechanicClient apitest.Client
	mechanic       model.User
	part           model.Part
	scannedCode    model.Code
	unclaimedCode  model.Code
}

func newPointsFixture(t *testing.T) pointsFixture {
	t.Parallel()
	server := apitest.NewServer(t)
	mechanic, part := testdb.CreateMechanic(t, server.DB), testdb.CreatePart(t, server.DB)
	_, codes := testdb.CreateBatch(t, server.DB, part, 600, 2)
	mechanicClient := server.SignIn(mechanic)
	mechanicClient.Post("/scan", api.ScanRequest{Token: &codes[0].Token}).RequireStatus(http.StatusOK)
	return pointsFixture{
		Server: server, adminClient: server.SignInNewAdmin(), mechanicClient: mechanicClient,
		mechanic: mechanic, part: part, scannedCode: codes[0], unclaimedCode: codes[1],
	}
}

func TestScanCode_ReturnsSameResultOnRetry(t *testing.T) {
	f := newPointsFixture(t)
	client := f.mechanicClient.WithHeader("Idempotency-Key", uuid.NewString())
	expected := api.ScanResult{Points: 600, PartName: f.part.Name, Balance: 1200}

	for range 2 {
		response := client.Post("/scan", api.ScanRequest{ShortCode: &f.unclaimedCode.ShortCode})

		assert.Equal(t, expected, apitest.Decode[api.ScanResult](response, http.StatusOK))
	}
}

func TestScanCode_RejectsOwnCodeAsConflict(t *testing.T) {
	f := newPointsFixture(t)

	response := f.mechanicClient.Post("/scan", api.ScanRequest{Token: &f.scannedCode.Token})

	response.RequireError(http.StatusConflict, api.ErrorCodeAlreadyYours)
}

func TestScanCode_RejectsForeignPayloadAsUnknown(t *testing.T) {
	f := newPointsFixture(t)
	for _, payload := range []string{"", "binary\x00content", "MLQ1:", "MLQ1:' OR ''='"} {
		response := f.mechanicClient.Post("/scan", api.ScanRequest{Payload: &payload})

		response.RequireError(http.StatusNotFound, api.ErrorCodeUnknown)
	}
}

func TestScanCode_SetsRetryAfterWhileTypingIsBlocked(t *testing.T) {
	f := newPointsFixture(t)
	request := api.ScanRequest{ShortCode: new("ZZZZZZZZ")}
	for range 10 {
		f.mechanicClient.Post("/scan", request).RequireStatus(http.StatusNotFound)
	}

	response := f.mechanicClient.Post("/scan", request)

	response.RequireError(http.StatusTooManyRequests, api.ErrorCodeShortCodeBlocked)
	assert.Equal(t, "86400", response.Header.Get("Retry-After"))
}
