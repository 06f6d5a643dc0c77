package main

import (
	"context"
	"fmt"
	"sync"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"pinion/internal/model"
)

// recordedPush is one item of GET /dev/pushes. PushToken is the recipient's token at the time of sending, or empty.
type recordedPush struct {
	ID        int       `json:"id"`
	UserID    uuid.UUID `json:"userId"`
	PushToken string    `json:"pushToken"`
	Title     string    `json:"title"`
	Body      string    `json:"body"`
}

// pushFilter is the query of GET /dev/pushes. Its zero value selects all.
type pushFilter struct {
	PushToken string `form:"pushToken"`
	AfterID   int    `form:"afterId"`
}

// pushRecorder is a push.Sender that keeps messages in memory.
type pushRecorder struct {
	db     *gorm.DB
	mutex  sync.Mutex
	pushes []recordedPush
}

func (r *pushRecorder) Send(ctx context.Context, userID uuid.UUID, title, body string) error {
	message := recordedPush{UserID: userID, Title: title, Body: body}
	err := r.db.WithContext(ctx).Model(&model.User{}).Select("coalesce(push_token, '')").
		Where("id = ?", userID).Scan(&message.PushToken).Error
	if err != nil {
		return fmt.Errorf("load push token: %w", err)
	}

	r.mutex.Lock()
	defer r.mutex.Unlock()
	message.ID = len(r.pushes) + 1
	r.pushes = append(r.pushes, message)
	return nil
}

func (r *pushRecorder) listPushes(filter pushFilter) []recordedPush {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	matches := []recordedPush{}
	for _, message := range r.pushes {
		if message.ID > filter.AfterID && (filter.PushToken == "" || filter.PushToken == message.PushToken) {
			matches = append(matches, message)
		}
	}
	return matches
}
