package router_test

import (
	"bytes"
	"fmt"
	"log/slog"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pinion/internal/app"
	"pinion/internal/testdb"
)

// logRecorder is a log destination that a test can read while the server writes.
type logRecorder struct {
	mutex  sync.Mutex
	buffer bytes.Buffer
}

func (r *logRecorder) Write(content []byte) (int, error) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return r.buffer.Write(content)
}

func (r *logRecorder) String() string {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return r.buffer.String()
}

// listStoredSecrets returns the PIN hash, the admin's mobile and the unclaimed codes.
func (s sampleServer) listStoredSecrets() []string {
	const query = `
		SELECT unnest(ARRAY[token, short_code]) FROM codes WHERE status = 'unclaimed'
		UNION ALL SELECT mobile FROM users WHERE role = 'admin'`
	var secrets []string
	require.NoError(s.t, s.DB.Raw(query).Scan(&secrets).Error)
	return append(secrets, s.pinHash)
}

func TestSecrets_ReachNoLog(t *testing.T) {
	var recorder logRecorder
	server := newSampleServer(t, func(options *app.Options) {
		options.Logger = slog.New(slog.NewTextHandler(&recorder, &slog.HandlerOptions{Level: slog.LevelDebug}))
	})

	for _, target := range listOperations(t) {
		request := server.buildSample(target)
		for name, value := range request.values {
			target.sendRequest(request.client, request.replaceValue(name, fmt.Sprint(value, "!")))
		}
		target.sendRequest(request.client, request.values)
	}

	log := recorder.String()
	require.Contains(t, log, "route=/verify status=200")
	const jwtPrefix = "eyJ"
	for _, secret := range append(server.listStoredSecrets(), jwtPrefix) {
		assert.NotContains(t, log, secret)
	}
	assert.NotRegexp(t, `[^.\w]`+samplePIN+`\b`, log)
}

func TestSecrets_ReachNoResponseToNonAdmin(t *testing.T) {
	server := newSampleServer(t)
	testdb.CreateCode(t, server.DB, 10)

	for _, target := range listOperations(t) {
		if target.access == "admin" {
			continue
		}
		request := server.buildSample(target)

		response := target.sendRequest(request.client, request.values)

		for _, secret := range server.listStoredSecrets() {
			assert.NotContains(t, string(response.Body), secret, target.OperationID)
		}
	}
}
