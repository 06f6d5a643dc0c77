// Package workqueue runs best-effort work in the background, so that it never delays or fails a request.
package workqueue

import (
	"context"
	"log/slog"
	"sync"
	"time"
)

// Limits bounds the resources of a Queue.
type Limits struct {
	// Capacity is the number of items that can wait for a worker.
	Capacity    int
	WorkerCount int
	// Timeout bounds the handling of one item, and the draining of the queue in Close.
	Timeout time.Duration
}

// Queue is a bounded in-memory queue with a fixed number of workers. Failed items are logged and not retried.
type Queue[Item any] struct {
	handleItem func(context.Context, Item) error
	timeout    time.Duration
	logger     *slog.Logger
	workers    sync.WaitGroup
	cancel     context.CancelFunc

	mutex    sync.Mutex
	items    chan Item
	isClosed bool
}

// New starts workers that call handleItem for each enqueued item. The caller must call Close.
func New[Item any](limits Limits, handleItem func(context.Context, Item) error, logger *slog.Logger) *Queue[Item] {
	ctx, cancel := context.WithCancel(context.Background())
	queue := &Queue[Item]{
		handleItem: handleItem,
		timeout:    limits.Timeout,
		logger:     logger,
		cancel:     cancel,
		items:      make(chan Item, limits.Capacity),
	}
	for range limits.WorkerCount {
		queue.workers.Go(func() { queue.runWorker(ctx) })
	}
	return queue
}

// Enqueue never blocks: it drops item when the queue is full or closed.
func (q *Queue[Item]) Enqueue(item Item) {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	if q.isClosed {
		q.logger.Warn("item dropped: queue is closed")
		return
	}
	select {
	case q.items <- item:
	default:
		q.logger.Warn("item dropped: queue is full", "capacity", cap(q.items))
	}
}

// Close waits for the enqueued items, and cancels those that remain after the timeout.
func (q *Queue[Item]) Close() {
	q.mutex.Lock()
	if !q.isClosed {
		q.isClosed = true
		close(q.items)
	}
	q.mutex.Unlock()

	drainTimer := time.AfterFunc(q.timeout, q.cancel)
	q.workers.Wait()
	drainTimer.Stop()
	q.cancel()
}

func (q *Queue[Item]) runWorker(ctx context.Context) {
	for item := range q.items {
		if ctx.Err() != nil {
			return
		}
		q.processItem(ctx, item)
	}
}

func (q *Queue[Item]) processItem(ctx context.Context, item Item) {
	defer func() {
		if recovered := recover(); recovered != nil {
			q.logger.Error("item handler panicked", "panic", recovered)
		}
	}()
	ctx, cancel := context.WithTimeout(ctx, q.timeout)
	defer cancel()
	if err := q.handleItem(ctx, item); err != nil {
		q.logger.Warn("item handler failed", "error", err)
	}
}
