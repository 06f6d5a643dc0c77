package apitest

import (
	"bytes"
	"encoding/json"
	"net"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/require"
)

// Client calls the handler in process. Its With methods return a copy.
type Client struct {
	t       testing.TB
	handler http.Handler
	header  http.Header
	address string
}

// WithHeader sets a header on every request.
func (c Client) WithHeader(name, value string) Client {
	c.header = c.header.Clone()
	c.header.Set(name, value)
	return c
}

// WithToken sets the session token.
func (c Client) WithToken(sessionToken string) Client {
	return c.WithHeader("Authorization", "Bearer "+sessionToken)
}

// WithAddress sets the peer IP address that the handler sees.
func (c Client) WithAddress(address string) Client {
	c.address = address
	return c
}

// Get sends a GET request.
func (c Client) Get(path string) Response {
	c.t.Helper()
	return c.SendJSON(http.MethodGet, path, nil)
}

// Post sends a POST request. body may be nil.
func (c Client) Post(path string, body any) Response {
	c.t.Helper()
	return c.SendJSON(http.MethodPost, path, body)
}

// Put sends a PUT request.
func (c Client) Put(path string, body any) Response {
	c.t.Helper()
	return c.SendJSON(http.MethodPut, path, body)
}

// Patch sends a PATCH request.
func (c Client) Patch(path string, body any) Response {
	c.t.Helper()
	return c.SendJSON(http.MethodPatch, path, body)
}

// SendJSON sends body as JSON, or no content if body is nil.
func (c Client) SendJSON(method, path string, body any) Response {
	c.t.Helper()
	if body == nil {
		return c.SendBytes(method, path, "", nil)
	}
	content, err := json.Marshal(body)
	require.NoError(c.t, err)
	return c.SendBytes(method, path, "application/json", content)
}

// SendBytes sends content unchanged. It fails the test if the response differs from openapi.yaml.
func (c Client) SendBytes(method, path, contentType string, content []byte) Response {
	c.t.Helper()
	request := httptest.NewRequestWithContext(c.t.Context(), method, path, bytes.NewReader(content))
	request.RemoteAddr = net.JoinHostPort(c.address, "50000")
	request.Header = c.header.Clone()
	if contentType != "" {
		request.Header.Set("Content-Type", contentType)
	}
	recorder := httptest.NewRecorder()
	c.handler.ServeHTTP(recorder, request)

	response := Response{
		Status:      recorder.Code,
		Header:      recorder.Header(),
		Body:        recorder.Body.Bytes(),
		t:           c.t,
		requestLine: method + " " + path,
	}
	response.assertMatchesContract(request)
	return response
}
