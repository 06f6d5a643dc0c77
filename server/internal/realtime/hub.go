package realtime

import (
	"context"
	"errors"
	"log/slog"
	"net/http"
	"sync"
	"sync/atomic"
	"time"

	"github.com/gorilla/websocket"

	"pinion/internal/apperror"
	"pinion/internal/model"
)

const (
	maxConnectionCount = 5000
	// tokenCheckInterval bounds how long a connection outlives an expired token or a lost revocation event.
	tokenCheckInterval = 5 * time.Minute
)

var upgrader = websocket.Upgrader{
	HandshakeTimeout: writeTimeout,
	// Any origin is safe: the credential is in the first message, never in a cookie that a browser would attach.
	CheckOrigin: func(*http.Request) bool { return true },
}

// AuthenticateFunc returns the owner of sessionToken, or an *apperror.Error with status 401 if the token is refused.
type AuthenticateFunc func(ctx context.Context, sessionToken string) (model.User, error)

// Hub serves GET /events and forwards published events to this instance's clients.
type Hub struct {
	authenticate    AuthenticateFunc
	subscriptions   *registry
	connectionCount atomic.Int64
	// ctx is the parent of every connection: a WebSocket outlives its request, and http.Server.Shutdown ignores it.
	ctx           context.Context
	cancel        context.CancelFunc
	listenerGroup sync.WaitGroup
}

// NewHub opens one connection to databaseURL, outside the pool, and listens for events. The caller must call Close.
func NewHub(databaseURL string, authenticate AuthenticateFunc, logger *slog.Logger) (*Hub, error) {
	hub := &Hub{authenticate: authenticate, subscriptions: newRegistry()}
	hub.ctx, hub.cancel = context.WithCancel(context.Background())
	eventListener := &listener{databaseURL: databaseURL, subscriptions: hub.subscriptions, logger: logger}
	if err := eventListener.connect(hub.ctx); err != nil {
		hub.cancel()
		return nil, err
	}
	hub.listenerGroup.Go(func() { eventListener.run(hub.ctx) })
	return hub, nil
}

// Close disconnects the clients and the database connection.
func (h *Hub) Close() {
	h.cancel()
	h.listenerGroup.Wait()
}

// ServeHTTP upgrades the request to a WebSocket and returns when that connection ends.
func (h *Hub) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	socket, err := upgrader.Upgrade(writer, request, nil)
	if err != nil {
		return
	}
	client := connection{socket: socket}
	client.close(h.serveClient(client))
}

// serveClient returns the reason for closing the connection.
func (h *Hub) serveClient(client connection) error {
	defer h.connectionCount.Add(-1)
	if h.connectionCount.Add(1) > maxConnectionCount {
		return errTooManyConnections
	}
	ctx, cancel := context.WithCancelCause(h.ctx)
	defer cancel(nil)

	sessionToken, err := client.readSessionToken()
	if err != nil {
		return err
	}
	user, err := h.verifyToken(ctx, sessionToken)
	if err != nil {
		return err
	}
	userSubscription, err := h.subscriptions.subscribe(user, cancel)
	if err != nil {
		return err
	}
	defer h.subscriptions.unsubscribe(userSubscription)
	// A revocation between the first check and the subscription has no event to announce it.
	if _, err := h.verifyToken(ctx, sessionToken); err != nil {
		return err
	}

	go func() {
		client.waitForDisconnect()
		cancel(nil)
	}()
	return h.forwardEvents(ctx, client, sessionToken, userSubscription.events)
}

func (h *Hub) forwardEvents(ctx context.Context, client connection, sessionToken string, events <-chan Event) error {
	pingTicks := time.Tick(pingInterval)
	tokenCheckTicks := time.Tick(tokenCheckInterval)

	err := client.writeReady()
	for err == nil {
		select {
		case <-ctx.Done():
			err = context.Cause(ctx)
		case <-pingTicks:
			err = client.writePing()
		case <-tokenCheckTicks:
			_, err = h.verifyToken(ctx, sessionToken)
		case event := <-events:
			if event.IsTokenRevocation {
				_, err = h.verifyToken(ctx, sessionToken)
			} else {
				err = client.writeChanged(event.Topics)
			}
		}
	}
	return err
}

// verifyToken returns errUnauthorized only for a refused token, so that a database failure signs nobody out.
func (h *Hub) verifyToken(ctx context.Context, sessionToken string) (model.User, error) {
	ctx, cancel := context.WithTimeout(ctx, databaseTimeout)
	defer cancel()
	user, err := h.authenticate(ctx, sessionToken)
	if refusal, isRefusal := errors.AsType[*apperror.Error](err); isRefusal && refusal.Status == http.StatusUnauthorized {
		return model.User{}, errUnauthorized
	}
	return user, err
}
