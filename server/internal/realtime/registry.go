package realtime

import (
	"context"
	"sync"

	"pinion/internal/model"
)

const (
	// maxPendingEventCount is the backlog beyond which a client counts as slow and is disconnected.
	maxPendingEventCount    = 64
	maxSubscriptionsPerUser = 10
)

// subscription is the event backlog of one authenticated connection.
type subscription struct {
	audiences []Audience
	events    chan Event
	cancel    context.CancelCauseFunc
}

// registry indexes this instance's subscriptions by audience.
type registry struct {
	mutex      sync.Mutex
	byAudience map[Audience]map[*subscription]struct{}
}

func newRegistry() *registry {
	return &registry{byAudience: map[Audience]map[*subscription]struct{}{}}
}

// subscribe registers a connection of user. The registry calls cancel to close that connection.
func (r *registry) subscribe(user model.User, cancel context.CancelCauseFunc) (*subscription, error) {
	userAudience := NewUserAudience(user.ID)
	audiences := []Audience{AudienceAll, userAudience}
	if user.Role == model.RoleAdmin {
		audiences = append(audiences, AudienceAdmin)
	}

	r.mutex.Lock()
	defer r.mutex.Unlock()
	if len(r.byAudience[userAudience]) >= maxSubscriptionsPerUser {
		return nil, errTooManyConnections
	}
	added := &subscription{audiences: audiences, events: make(chan Event, maxPendingEventCount), cancel: cancel}
	for _, audience := range audiences {
		if r.byAudience[audience] == nil {
			r.byAudience[audience] = map[*subscription]struct{}{}
		}
		r.byAudience[audience][added] = struct{}{}
	}
	return added, nil
}

func (r *registry) unsubscribe(removed *subscription) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	for _, audience := range removed.audiences {
		delete(r.byAudience[audience], removed)
		if len(r.byAudience[audience]) == 0 {
			delete(r.byAudience, audience)
		}
	}
}

// dispatchEvent never blocks, so that a slow client cannot delay the others.
func (r *registry) dispatchEvent(event Event) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	for recipient := range r.byAudience[event.Audience] {
		select {
		case recipient.events <- event:
		default:
			recipient.cancel(errSlowClient)
		}
	}
}

func (r *registry) cancelAll(cause error) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	for recipient := range r.byAudience[AudienceAll] {
		recipient.cancel(cause)
	}
}
