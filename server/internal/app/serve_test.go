package app_test

import (
	"context"
	"net"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pinion/internal/app"
)

// observedListener reports when the server stops accepting connections.
type observedListener struct {
	net.Listener
	closeSignal chan struct{}
}

func (l observedListener) Close() error {
	close(l.closeSignal)
	return l.Listener.Close()
}

func TestServe_FinishesRequestInProgressOnShutdown(t *testing.T) {
	tcpListener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	listener := observedListener{Listener: tcpListener, closeSignal: make(chan struct{})}
	ctx, startShutdown := context.WithCancel(t.Context())
	defer startShutdown()
	handler := http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		startShutdown()
		<-listener.closeSignal
		assert.NoError(t, request.Context().Err())
		writer.WriteHeader(http.StatusNoContent)
	})
	serveResult := make(chan error)
	go func() { serveResult <- app.Serve(ctx, listener, handler) }()

	response, err := http.Get("http://" + listener.Addr().String())

	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, http.StatusNoContent, response.StatusCode)
	assert.NoError(t, <-serveResult)
}
