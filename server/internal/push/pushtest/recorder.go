// Package pushtest provides a push.Sender for tests.
package pushtest

import (
	"context"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
)

const (
	messageTimeout = 30 * time.Second
	pollInterval   = 2 * time.Millisecond
)

// Message holds the arguments of one Send call.
type Message struct {
	UserID uuid.UUID
	Title  string
	Body   string
}

// Recorder records messages instead of delivering them. Its zero value is ready to use.
type Recorder struct {
	mutex    sync.Mutex
	messages []Message
}

// Send implements push.Sender.
func (r *Recorder) Send(_ context.Context, userID uuid.UUID, title, body string) error {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.messages = append(r.messages, Message{UserID: userID, Title: title, Body: body})
	return nil
}

// WaitForMessage removes and returns the oldest message for userID. It fails the test if none arrives.
func (r *Recorder) WaitForMessage(t testing.TB, userID uuid.UUID) Message {
	t.Helper()
	var oldestMessage Message
	require.Eventually(t, func() bool {
		r.mutex.Lock()
		defer r.mutex.Unlock()
		index := slices.IndexFunc(r.messages, func(message Message) bool { return message.UserID == userID })
		if index < 0 {
			return false
		}
		oldestMessage = r.messages[index]
		r.messages = slices.Delete(r.messages, index, index+1)
		return true
	}, messageTimeout, pollInterval, "no push message for user %s", userID)
	return oldestMessage
}
