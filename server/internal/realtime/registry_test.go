package realtime

import (
	"context"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func subscribeMechanic(t *testing.T, subscriptions *registry) (context.Context, *subscription) {
	t.Helper()
	ctx, cancel := context.WithCancelCause(t.Context())
	added, err := subscriptions.subscribe(newMechanic(), cancel)
	require.NoError(t, err)
	return ctx, added
}

func TestDispatchEvent_CancelsOnlySlowSubscription(t *testing.T) {
	subscriptions := newRegistry()
	slowCtx, _ := subscribeMechanic(t, subscriptions)
	fastCtx, fastSubscription := subscribeMechanic(t, subscriptions)

	for range maxPendingEventCount + 1 {
		subscriptions.dispatchEvent(Event{Audience: AudienceAll})
		<-fastSubscription.events
	}

	assert.Equal(t, errSlowClient, context.Cause(slowCtx))
	assert.NoError(t, fastCtx.Err())
}

func TestUnsubscribe_RemovesEmptyAudiences(t *testing.T) {
	subscriptions := newRegistry()
	_, added := subscribeMechanic(t, subscriptions)

	subscriptions.unsubscribe(added)

	assert.Empty(t, subscriptions.byAudience)
}
