// Package realtime tells connected apps which data to refetch.
//
// A Publisher sends each event through PostgreSQL NOTIFY. The Hub of every server instance receives it and forwards it
// to its own WebSocket clients. Events carry no data and delivery is best-effort.
package realtime

import (
	"github.com/google/uuid"

	"pinion/internal/api"
)

// notifyChannel is the PostgreSQL LISTEN/NOTIFY channel that carries events between instances.
const notifyChannel = "pinion_events"

// Audience selects the clients that receive an event. The zero value selects none.
type Audience string

// Audiences that do not depend on a user ID.
const (
	AudienceAll   Audience = "all"
	AudienceAdmin Audience = "admin"
)

// NewUserAudience selects every client that is signed in as userID.
func NewUserAudience(userID uuid.UUID) Audience {
	return Audience(userID.String())
}

// Event is the payload of one NOTIFY.
type Event struct {
	Audience Audience    `json:"audience"`
	Topics   []api.Topic `json:"topics,omitempty"`
	// IsTokenRevocation makes the hub verify the audience's session tokens again, instead of forwarding the event.
	IsTokenRevocation bool `json:"isTokenRevocation,omitempty"`
}
