// Package push sends notifications to phones, in the recipient's language, through a replaceable Sender.
package push

import (
	"context"

	"github.com/google/uuid"
)

// Sender delivers one message to the device whose token is in users.push_token of userID, if there is one.
// Send is called concurrently, outside any request, and must return when ctx ends. An error is logged, not retried.
type Sender interface {
	Send(ctx context.Context, userID uuid.UUID, title, body string) error
}

// DiscardSender is the Sender of an installation without a push provider.
type DiscardSender struct{}

// Send does nothing.
func (DiscardSender) Send(context.Context, uuid.UUID, string, string) error {
	return nil
}
