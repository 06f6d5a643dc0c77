package router_test

import (
	"encoding/base64"
	"encoding/json"
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pinion/internal/api"
	"pinion/internal/apitest"
	"pinion/internal/model"
	"pinion/internal/testdb"
)

// listInvalidValues returns values that the schema of current, or PostgreSQL, does not accept.
func listInvalidValues(current input) []any {
	schema := current.schema
	invalidValues := []any{strings.Repeat("a", 9000)}
	if schema.Extensions["x-allow-nul"] != true && current.name != "exportToken" {
		invalidValues = append(invalidValues, "a\x00b")
	}
	switch current.location {
	case "body":
		invalidValues = append(invalidValues, nil, []int{1}, values{"a": 1}, 1.5)
	case "query":
		invalidValues = append(invalidValues, "a\xffb")
	}
	switch {
	case schema.Type.Is("integer"):
		invalidValues = append(invalidValues, int(*schema.Min)-1, int(*schema.Max)+1, "ten",
			json.Number("99999999999999999999"), json.Number("1e999"))
	case schema.Format == "date":
		invalidValues = append(invalidValues, "2026-02-30", "10/03/2026", "0000-01-01", "9999-12-31")
	case schema.MaxLength != nil:
		invalidValues = append(invalidValues, strings.Repeat("1", int(*schema.MaxLength)+1))
	default:
		invalidValues = append(invalidValues, "other")
	}
	if current.name == "cursor" {
		invalidValues = append(invalidValues, "other", base64.RawURLEncoding.EncodeToString([]byte(`{"key":[]}`)))
	}
	return invalidValues
}

// listExtremeValues returns values at the edge of what the schema of current accepts.
func listExtremeValues(current input) []any {
	switch schema := current.schema; {
	case schema.Type.Is("integer"):
		return []any{int(*schema.Min), int(*schema.Max), 0}
	case schema.Format == "date":
		return []any{"2000-01-01", "2999-12-31"}
	case schema.Format == "uuid":
		return []any{uuid.Nil, uuid.Max}
	case schema.MaxLength != nil:
		return []any{"", " \u200b\t", `'"\%_?@a`, "99999999999999999999", strings.Repeat("𝕏", int(*schema.MaxLength))}
	default:
		return schema.Enum
	}
}

func TestBadInput_NamesInvalidField(t *testing.T) {
	server := newSampleServer(t)
	for _, target := range listOperations(t) {
		request := server.buildSample(target)
		for _, current := range target.listInputs() {
			for _, value := range listInvalidValues(current) {
				response := target.sendRequest(request.client, request.replaceValue(current.name, value))

				body := response.RequireError(http.StatusBadRequest, api.ErrorCodeValidationFailed)
				require.NotNil(t, body.FieldErrors, "%s = %.40v; %s", current.name, value, response)
				assert.Contains(t, *body.FieldErrors, current.name, response)
			}
		}
	}
}

func TestBadInput_NamesMissingField(t *testing.T) {
	server := newSampleServer(t)
	for _, target := range listOperations(t) {
		request := server.buildSample(target)
		for _, current := range target.listInputs() {
			if current.isRequired && current.location != "path" {
				remainingValues := maps.Clone(request.values)
				delete(remainingValues, current.name)

				target.sendRequest(request.client, remainingValues).RequireFieldError(current.name, api.FieldErrorCodeRequired)
			}
		}
	}
}

func TestBadInput_ExtremeValueCausesNoServerError(t *testing.T) {
	server := newSampleServer(t)
	for _, target := range listOperations(t) {
		for _, current := range target.listInputs() {
			for _, value := range listExtremeValues(current) {
				request := server.buildSample(target)

				response := target.sendRequest(request.client, request.replaceValue(current.name, value))

				assert.Less(t, response.Status, http.StatusInternalServerError, "%s = %.40v; %s", current.name, value, response)
			}
		}
	}
}

func TestBadInput_RefusesMalformedBody(t *testing.T) {
	server := newSampleServer(t)
	for _, target := range listOperations(t) {
		if !target.hasJSONBody() {
			continue
		}
		request := server.buildSample(target)
		for _, content := range []string{
			"{", "[]", "null", `"text"`, `{"other":1}`, "{\"name\":\"\xff\"}", strings.Repeat("[", 20000),
		} {
			path := target.buildPath(request.values)
			response := request.client.SendBytes(target.method, path, "application/json", []byte(content))

			response.RequireError(http.StatusBadRequest, api.ErrorCodeValidationFailed)
		}
	}
}

func TestBadInput_RefusesOversizedBody(t *testing.T) {
	server := newSampleServer(t)
	content := make([]byte, 10<<20+1)
	for _, target := range listOperations(t) {
		request := server.buildSample(target)

		response := request.client.SendBytes(target.method, target.buildPath(request.values), "application/json", content)

		response.RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge)
	}
}

func TestBadInput_ReportsUnknownID(t *testing.T) {
	server := newSampleServer(t)
	for _, target := range listOperations(t) {
		if strings.Contains(target.path, "{id}") {
			request := server.buildSample(target)

			for _, id := range []uuid.UUID{uuid.Nil, model.NewID()} {
				response := target.sendRequest(request.client, request.replaceValue("id", id))

				response.RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
			}
		}
	}
}

func TestBadInput_RefusesReversedDates(t *testing.T) {
	server := newSampleServer(t)
	for _, target := range listOperations(t) {
		if slices.ContainsFunc(target.listInputs(), func(current input) bool { return current.name == "to" }) {
			response := target.sendRequest(server.adminClient, values{"from": "2026-03-02", "to": "2026-03-01"})

			response.RequireFieldError("to", api.FieldErrorCodeReversedRange)
		}
	}
}

func TestBadInput_ListsEveryFieldError(t *testing.T) {
	request := values{"name": " ", "pin": "12345", "shopName": strings.Repeat("a", 101), "city": "Pune", "role": "admin"}

	response := apitest.NewServer(t).NewClient().Post("/auth/register", request)

	assert.Equal(t, &map[string]api.FieldErrorCode{
		"name":     api.FieldErrorCodeRequired,
		"mobile":   api.FieldErrorCodeRequired,
		"pin":      api.FieldErrorCodeInvalid,
		"shopName": api.FieldErrorCodeTooLong,
		"role":     api.FieldErrorCodeUnknownField,
	}, response.RequireError(http.StatusBadRequest, api.ErrorCodeValidationFailed).FieldErrors)
}

func TestBadInput_TreatsBinaryQRContentAsUnknownCode(t *testing.T) {
	server := newSampleServer(t)

	response := server.SignIn(testdb.CreateMechanic(t, server.DB)).Post("/scan", values{"payload": "a\x00b"})

	response.RequireError(http.StatusNotFound, api.ErrorCodeUnknown)
}
