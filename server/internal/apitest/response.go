package apitest

import (
	"encoding/json"
	"fmt"
	"net/http"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pinion/internal/api"
)

var loadContractRouter = sync.OnceValues(func() (routers.Router, error) {
	spec, err := api.GetSpec()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(spec)
})

// Response is a complete response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t           testing.TB
	requestLine string
}

// Decode fails the test unless response has expectedStatus, and returns its JSON body.
func Decode[T any](response Response, expectedStatus int) T {
	response.t.Helper()
	response.RequireStatus(expectedStatus)
	var body T
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}

// String describes the exchange in a failure message.
func (r Response) String() string {
	return fmt.Sprintf("%.200s: %d %.1000s", r.requestLine, r.Status, r.Body)
}

// RequireStatus fails the test unless the response has expectedStatus.
func (r Response) RequireStatus(expectedStatus int) {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, r)
}

// RequireError fails the test unless the response is that refusal, and returns its body.
func (r Response) RequireError(expectedStatus int, expectedCode api.ErrorCode) api.ErrorResponse {
	r.t.Helper()
	body := Decode[api.ErrorResponse](r, expectedStatus)
	require.Equal(r.t, expectedCode, body.Code, r)
	return body
}

// RequireFieldError fails the test unless the response is a validation_failed with expectedCode on field alone.
func (r Response) RequireFieldError(field string, expectedCode api.FieldErrorCode) {
	r.t.Helper()
	body := r.RequireError(http.StatusBadRequest, api.ErrorCodeValidationFailed)
	require.Equal(r.t, &map[string]api.FieldErrorCode{field: expectedCode}, body.FieldErrors, r)
}

func (r Response) assertMatchesContract(request *http.Request) {
	r.t.Helper()
	contractRouter, err := loadContractRouter()
	require.NoError(r.t, err)
	route, _, err := contractRouter.FindRoute(request)
	if err != nil {
		assert.GreaterOrEqual(r.t, r.Status, http.StatusBadRequest, "route is not in openapi.yaml: %s", r)
		return
	}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 r.Status,
		Header:                 r.Header,
		Options:                &openapi3filter.Options{ExcludeResponseBody: r.Header.Get("Content-Disposition") != ""},
	}
	assert.NoError(r.t, openapi3filter.ValidateResponse(r.t.Context(), input.SetBodyBytes(r.Body)), r)
}
