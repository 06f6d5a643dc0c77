// Package realtimetest provides a client of GET /events for tests.
package realtimetest

import (
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pinion/internal/api"
)

const readTimeout = 30 * time.Second

// Client is one WebSocket connection, closed when the test ends.
type Client struct {
	*websocket.Conn
}

// Dial opens an unauthenticated connection to the server at baseURL.
func Dial(t testing.TB, baseURL string) Client {
	t.Helper()
	socketURL := "ws" + strings.TrimPrefix(baseURL, "http") + "/events"
	socket, response, err := websocket.DefaultDialer.DialContext(t.Context(), socketURL, nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { assert.NoError(t, socket.Close()) })
	require.NoError(t, socket.SetReadDeadline(time.Now().Add(readTimeout)))
	return Client{Conn: socket}
}

// Connect dials, authenticates with sessionToken and waits for the ready event.
func Connect(t testing.TB, baseURL, sessionToken string) Client {
	t.Helper()
	client := Dial(t, baseURL)
	client.SendToken(t, sessionToken)
	client.readEvent(t, api.LiveEventTypeReady)
	return client
}

// SendToken sends the authentication message.
func (c Client) SendToken(t testing.TB, sessionToken string) {
	t.Helper()
	require.NoError(t, c.WriteJSON(api.LiveAuthentication{SessionToken: sessionToken}))
}

// ReadTopics fails the test unless the next message is a changed event, and returns its topics.
func (c Client) ReadTopics(t testing.TB) []api.Topic {
	t.Helper()
	return c.readEvent(t, api.LiveEventTypeChanged).Topics
}

// ReadCloseCode fails the test unless the next frame closes the connection, and returns its code.
func (c Client) ReadCloseCode(t testing.TB) int {
	t.Helper()
	_, message, err := c.ReadMessage()
	var closeError *websocket.CloseError
	require.ErrorAs(t, err, &closeError, "message: %s", message)
	return closeError.Code
}

func (c Client) readEvent(t testing.TB, expectedType api.LiveEventType) api.LiveEvent {
	t.Helper()
	var event api.LiveEvent
	require.NoError(t, c.ReadJSON(&event))
	require.Equal(t, expectedType, event.Type)
	return event
}
