package router_test

import (
	"cmp"
	"fmt"
	"maps"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"pinion/internal/api"
	"pinion/internal/apitest"
	"pinion/internal/app"
	"pinion/internal/model"
	"pinion/internal/testdb"
)

const samplePIN = "739184"

// operation is one operation of openapi.yaml.
type operation struct {
	*openapi3.Operation
	method string
	path   string
	access string
}

// input is a parameter or a body property of an operation.
type input struct {
	name       string
	location   string
	schema     *openapi3.Schema
	isRequired bool
}

// values holds the inputs of one request, by name.
type values map[string]any

func listOperations(t *testing.T) []operation {
	spec, err := api.GetSpec()
	require.NoError(t, err)
	var operations []operation
	for path, pathItem := range spec.Paths.Map() {
		for method, declaration := range pathItem.Operations() {
			operations = append(operations, operation{declaration, method, path, declaration.Extensions["x-access"].(string)})
		}
	}
	slices.SortFunc(operations, func(a, b operation) int { return cmp.Compare(a.OperationID, b.OperationID) })
	return operations
}

func (o operation) hasJSONBody() bool {
	return o.RequestBody != nil && o.RequestBody.Value.Content["application/json"] != nil
}

func (o operation) listInputs() []input {
	var inputs []input
	for _, reference := range o.Parameters {
		parameter := reference.Value
		inputs = append(inputs, input{parameter.Name, parameter.In, parameter.Schema.Value, parameter.Required})
	}
	if o.hasJSONBody() {
		schema := o.RequestBody.Value.Content["application/json"].Schema.Value
		for name, property := range schema.Properties {
			inputs = append(inputs, input{name, "body", property.Value, slices.Contains(schema.Required, name)})
		}
	}
	return inputs
}

func (o operation) buildPath(inputValues values) string {
	path, query := o.path, url.Values{}
	for _, current := range o.listInputs() {
		value, isSet := inputValues[current.name]
		if current.location == "path" {
			path = strings.Replace(path, "{"+current.name+"}", url.PathEscape(fmt.Sprint(value)), 1)
		}
		if current.location == "query" && isSet {
			query.Set(current.name, fmt.Sprint(value))
		}
	}
	return path + "?" + query.Encode()
}

func (o operation) sendRequest(client apitest.Client, inputValues values) apitest.Response {
	body := values{}
	for _, current := range o.listInputs() {
		value, isSet := inputValues[current.name]
		if current.location == "header" && isSet {
			client = client.WithHeader(current.name, fmt.Sprint(value))
		}
		if current.location == "body" && isSet {
			body[current.name] = value
		}
	}
	switch path := o.buildPath(inputValues); {
	case o.hasJSONBody():
		return client.SendJSON(o.method, path, body)
	case o.RequestBody != nil:
		return client.SendBytes(o.method, path, "text/csv", []byte("name,sku\nOil filter,OF-1\n"))
	default:
		return client.SendJSON(o.method, path, nil)
	}
}

// sampleServer builds a request that succeeds for any operation, so that a test can vary one input of it.
type sampleServer struct {
	*apitest.Server
	t           *testing.T
	adminClient apitest.Client
	pinHash     string
}

// sample is a valid request, with the rows that it refers to newly inserted.
type sample struct {
	client apitest.Client
	values values
}

func newSampleServer(t *testing.T, overrides ...func(*app.Options)) sampleServer {
	server := apitest.NewServer(t, overrides...)
	pinHash, err := bcrypt.GenerateFromPassword([]byte(samplePIN), bcrypt.MinCost)
	require.NoError(t, err)
	return sampleServer{Server: server, t: t, adminClient: server.SignInNewAdmin(), pinHash: string(pinHash)}
}

func (s sample) replaceValue(name string, value any) values {
	changedValues := maps.Clone(s.values)
	changedValues[name] = value
	// These exclude a token.
	if slices.Contains([]string{"shortCode", "payload", "barcode"}, name) {
		delete(changedValues, "token")
	}
	return changedValues
}

func (s sampleServer) buildSample(target operation) sample {
	mechanic := testdb.CreateMechanic(s.t, s.DB, func(user *model.User) { user.PINHash = s.pinHash })
	built := sample{client: s.SignIn(mechanic), values: values{}}
	switch target.access {
	case "public":
		built.client = s.NewClient()
	case "admin":
		built.client = s.adminClient
	}
	for _, current := range target.listInputs() {
		if current.isRequired || current.name == "token" {
			built.values[current.name] = s.buildValue(target, current, mechanic)
		}
	}
	if target.path == "/auth/login" {
		built.values["mobile"] = mechanic.Mobile
	}
	return built
}

func (s sampleServer) buildValue(target operation, current input, mechanic model.User) any {
	today := testdb.StartTime.Format(time.DateOnly)
	switch current.name {
	case "id":
		return s.createResource(target.path, mechanic)
	case "partId":
		return testdb.CreatePart(s.t, s.DB).ID
	case "throughId":
		s.creditPoints(mechanic)
		return apitest.Decode[api.NotificationPage](s.SignIn(mechanic).Get("/notifications"), http.StatusOK).Items[0].ID
	case "exportToken":
		response := s.adminClient.Post("/admin/exports", values{"from": today, "to": today})
		return strings.TrimPrefix(apitest.Decode[api.ExportLink](response, http.StatusCreated).Path, "/exports/")
	case "token":
		return testdb.CreateCode(s.t, s.DB, 10).Token
	case "mobile":
		return "7" + mechanic.Mobile[1:]
	case "pin", "currentPin", "newPin":
		return samplePIN
	case "from", "to":
		return today
	case "points":
		return s.creditPoints(mechanic)
	}
	if current.schema.Type.Is("integer") {
		return 1
	}
	return mechanic.Name
}

// createResource returns the id of a row on which the operation at path succeeds.
func (s sampleServer) createResource(path string, mechanic model.User) uuid.UUID {
	collection, action, _ := strings.Cut(path, "/{id}")
	switch collection {
	case "/parts":
		return testdb.CreatePart(s.t, s.DB).ID
	case "/batches":
		return testdb.CreateCode(s.t, s.DB, 10).BatchID
	case "/codes":
		return testdb.CreateCode(s.t, s.DB, 10).ID
	case "/admin/claims":
		response := s.SignIn(mechanic).Post("/claims", values{"points": s.creditPoints(mechanic)})
		return apitest.Decode[api.Claim](response, http.StatusCreated).ID
	case "/admin/fraud-alerts":
		s.SignIn(mechanic).Post("/scan", values{"payload": "foreign"}).RequireStatus(http.StatusNotFound)
		response := s.adminClient.Get("/admin/fraud-alerts?mechanicId=" + mechanic.ID.String())
		return apitest.Decode[api.FraudAlertPage](response, http.StatusOK).Items[0].ID
	}
	switch action {
	case "/approve", "/reject":
		return testdb.CreateMechanic(s.t, s.DB, testdb.WithStatus(model.UserPending)).ID
	case "/reactivate":
		return testdb.CreateMechanic(s.t, s.DB, testdb.WithStatus(model.UserSuspended)).ID
	}
	return mechanic.ID
}

// creditPoints gives mechanic the minimum redemption, and returns it.
func (s sampleServer) creditPoints(mechanic model.User) int {
	request := api.CreateAdjustmentRequest{Points: 500, Reason: "Opening balance"}
	s.adminClient.Post("/admin/mechanics/"+mechanic.ID.String()+"/adjustments", request).RequireStatus(http.StatusCreated)
	return request.Points
}
