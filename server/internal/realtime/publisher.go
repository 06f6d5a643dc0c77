package realtime

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"time"

	"gorm.io/gorm"

	"pinion/internal/workqueue"
)

// One worker keeps events in order and occupies at most one pooled connection.
var publisherLimits = workqueue.Limits{Capacity: 4096, WorkerCount: 1, Timeout: 2 * time.Second}

// Publisher sends enqueued events to the hubs of all instances. Each NOTIFY is its own statement: NOTIFY takes a
// global lock at commit, which would serialise the transactions that contained it.
type Publisher = workqueue.Queue[Event]

// NewPublisher starts a Publisher. The caller must call Close.
func NewPublisher(db *gorm.DB, logger *slog.Logger) *Publisher {
	publishEvent := func(ctx context.Context, event Event) error {
		payload, err := json.Marshal(event)
		if err != nil {
			return fmt.Errorf("encode event: %w", err)
		}
		if err := db.WithContext(ctx).Exec("SELECT pg_notify(?, ?)", notifyChannel, string(payload)).Error; err != nil {
			return fmt.Errorf("notify audience %s: %w", event.Audience, err)
		}
		return nil
	}
	return workqueue.New(publisherLimits, publishEvent, logger.With("queue", "live_events"))
}
