package realtime

import (
	"errors"
	"time"

	"github.com/gorilla/websocket"

	"pinion/internal/api"
)

const (
	maxClientMessageBytes = 4096
	authenticationTimeout = 10 * time.Second
	writeTimeout          = 5 * time.Second
	// pingInterval is below the 60 s idle timeout that reverse proxies commonly default to.
	pingInterval = 25 * time.Second
	pongTimeout  = 60 * time.Second

	// closeUnauthorized is the application-defined close code for a refused or revoked session token.
	closeUnauthorized = 4401
)

// Reasons for which the server closes a connection.
var (
	errUnauthorized       = &websocket.CloseError{Code: closeUnauthorized, Text: "sessionToken is invalid or revoked"}
	errNoAuthentication   = &websocket.CloseError{Code: websocket.ClosePolicyViolation, Text: "expected {sessionToken}"}
	errSlowClient         = &websocket.CloseError{Code: websocket.CloseTryAgainLater, Text: "event backlog is full"}
	errTooManyConnections = &websocket.CloseError{Code: websocket.CloseTryAgainLater, Text: "too many connections"}
	errEventsMissed       = &websocket.CloseError{Code: websocket.CloseTryAgainLater, Text: "events were missed"}
	errUnavailable        = &websocket.CloseError{Code: websocket.CloseTryAgainLater, Text: "server is unavailable"}
)

// connection implements the wire protocol of GET /events.
type connection struct {
	socket *websocket.Conn
}

func (c connection) readSessionToken() (string, error) {
	c.socket.SetReadLimit(maxClientMessageBytes)
	if err := c.socket.SetReadDeadline(time.Now().Add(authenticationTimeout)); err != nil {
		return "", err
	}
	var message api.LiveAuthentication
	if err := c.socket.ReadJSON(&message); err != nil {
		return "", errNoAuthentication
	}
	return message.SessionToken, nil
}

// waitForDisconnect processes control frames until the client closes, stops answering pings, or sends another data
// message, which the protocol does not allow.
func (c connection) waitForDisconnect() {
	extendDeadline := func(string) error { return c.socket.SetReadDeadline(time.Now().Add(pongTimeout)) }
	c.socket.SetPongHandler(extendDeadline)
	if extendDeadline("") == nil {
		_, _, _ = c.socket.NextReader()
	}
}

func (c connection) writeReady() error {
	return c.writeMessage(api.LiveEvent{Type: api.LiveEventTypeReady, Topics: []api.Topic{}})
}

func (c connection) writeChanged(topics []api.Topic) error {
	return c.writeMessage(api.LiveEvent{Type: api.LiveEventTypeChanged, Topics: topics})
}

func (c connection) writeMessage(message api.LiveEvent) error {
	if err := c.socket.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return c.socket.WriteJSON(message)
}

func (c connection) writePing() error {
	return c.socket.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout))
}

// close sends the close code of cause and releases the socket. Errors are ignored: the client may be gone already.
func (c connection) close(cause error) {
	reason, isCloseError := errors.AsType[*websocket.CloseError](cause)
	if !isCloseError {
		reason = errUnavailable
	}
	frame := websocket.FormatCloseMessage(reason.Code, reason.Text)
	_ = c.socket.WriteControl(websocket.CloseMessage, frame, time.Now().Add(writeTimeout))
	_ = c.socket.Close()
}
