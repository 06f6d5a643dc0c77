package realtime

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
)

const (
	databaseTimeout = 5 * time.Second
	reconnectDelay  = 500 * time.Millisecond
	// listenerIdleTimeout is the silence after which the listener pings PostgreSQL to detect a half-open connection.
	listenerIdleTimeout = 15 * time.Second
)

// listener passes events from a dedicated PostgreSQL connection to the subscription registry.
type listener struct {
	databaseURL   string
	subscriptions *registry
	logger        *slog.Logger
	connection    *pgx.Conn
}

func (l *listener) connect(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, databaseTimeout)
	defer cancel()
	connection, err := pgx.Connect(ctx, l.databaseURL)
	if err != nil {
		return fmt.Errorf("connect event listener: %w", err)
	}
	if _, err := connection.Exec(ctx, "LISTEN "+notifyChannel); err != nil {
		return errors.Join(fmt.Errorf("listen on channel %s: %w", notifyChannel, err), connection.Close(ctx))
	}
	l.connection = connection
	return nil
}

// run receives events until ctx is cancelled, and reconnects after any failure. It requires a prior connect.
func (l *listener) run(ctx context.Context) {
	for {
		err := l.receiveEvent(ctx)
		if err == nil {
			continue
		}
		_ = l.connection.Close(ctx) // Close releases the socket even when it returns an error.
		if ctx.Err() != nil {
			return
		}
		l.logger.Warn("event listener disconnected", "error", err)
		if err := l.reconnect(ctx); err != nil {
			return
		}
		l.logger.Info("event listener reconnected")
		// PostgreSQL does not replay missed events. A client that reconnects is authenticated again and refetches.
		l.subscriptions.cancelAll(errEventsMissed)
	}
}

// reconnect fails only when ctx is cancelled.
func (l *listener) reconnect(ctx context.Context) error {
	for {
		select {
		case <-ctx.Done():
			return ctx.Err()
		case <-time.After(reconnectDelay):
			if l.connect(ctx) == nil {
				return nil
			}
		}
	}
}

func (l *listener) receiveEvent(ctx context.Context) error {
	idleCtx, cancel := context.WithTimeout(ctx, listenerIdleTimeout)
	defer cancel()
	notification, err := l.connection.WaitForNotification(idleCtx)
	if errors.Is(err, context.DeadlineExceeded) {
		return l.pingDatabase(ctx)
	}
	if err != nil {
		return fmt.Errorf("wait for event: %w", err)
	}

	var event Event
	if err := json.Unmarshal([]byte(notification.Payload), &event); err != nil {
		return fmt.Errorf("decode event: %w", err)
	}
	l.subscriptions.dispatchEvent(event)
	return nil
}

func (l *listener) pingDatabase(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, databaseTimeout)
	defer cancel()
	return l.connection.Ping(ctx)
}
