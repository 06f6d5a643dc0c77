package workqueue_test

import (
	"context"
	"errors"
	"log/slog"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"

	"pinion/internal/workqueue"
)

// newRecordingQueue returns a single-worker queue that records each item before it calls handleItem.
func newRecordingQueue(handleItem func(context.Context) error) (*workqueue.Queue[int], *[]int) {
	var handledItems []int
	limits := workqueue.Limits{Capacity: 2, WorkerCount: 1, Timeout: time.Second}
	queue := workqueue.New(limits, func(ctx context.Context, item int) error {
		handledItems = append(handledItems, item)
		return handleItem(ctx)
	}, slog.New(slog.DiscardHandler))
	return queue, &handledItems
}

func blockUntilCancelled(ctx context.Context) error {
	<-ctx.Done()
	return ctx.Err()
}

func TestQueue_HandlesNextItemAfterAnyOutcome(t *testing.T) {
	handlers := map[string]func(context.Context) error{
		"success": func(context.Context) error { return nil },
		"error":   func(context.Context) error { return errors.New("connection refused") },
		"panic":   func(context.Context) error { panic("nil pointer") },
		"timeout": blockUntilCancelled,
	}
	for name, handleItem := range handlers {
		t.Run(name, func(t *testing.T) {
			synctest.Test(t, func(t *testing.T) {
				queue, handledItems := newRecordingQueue(handleItem)

				queue.Enqueue(1)
				queue.Enqueue(2)
				time.Sleep(time.Minute)
				queue.Close()

				assert.Equal(t, []int{1, 2}, *handledItems)
			})
		})
	}
}

func TestEnqueue_DropsItemsBeyondCapacity(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		queue, handledItems := newRecordingQueue(blockUntilCancelled)
		queue.Enqueue(1)
		synctest.Wait()

		queue.Enqueue(2)
		queue.Enqueue(3)
		queue.Enqueue(4)
		time.Sleep(time.Minute)
		queue.Close()

		assert.Equal(t, []int{1, 2, 3}, *handledItems)
	})
}

func TestEnqueue_DropsItemAfterClose(t *testing.T) {
	queue, handledItems := newRecordingQueue(blockUntilCancelled)
	queue.Close()

	queue.Enqueue(1)

	assert.Empty(t, *handledItems)
}

func TestClose_WaitsForEnqueuedItems(t *testing.T) {
	queue, handledItems := newRecordingQueue(func(context.Context) error { return nil })
	queue.Enqueue(1)
	queue.Enqueue(2)

	queue.Close()

	assert.Equal(t, []int{1, 2}, *handledItems)
}

func TestClose_DropsItemsThatRemainAfterTimeout(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		queue, handledItems := newRecordingQueue(blockUntilCancelled)
		queue.Enqueue(1)
		time.Sleep(time.Millisecond)
		queue.Enqueue(2)
		queue.Enqueue(3)

		queue.Close()

		assert.NotContains(t, *handledItems, 3)
	})
}
