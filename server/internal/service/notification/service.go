// Package notification stores each notification in the transaction of its cause, sends push messages and live events
// after the commit, and reads the inbox.
package notification

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"pinion/internal/model"
	"pinion/internal/push"
	"pinion/internal/realtime"
)

// Service owns the notifications table and the delivery queues.
type Service struct {
	db             *gorm.DB
	now            func() time.Time
	pushDispatcher *push.Dispatcher
	eventPublisher *realtime.Publisher
}

// NewService starts the delivery queues. The caller must call Close.
func NewService(db *gorm.DB, now func() time.Time, pushSender push.Sender, logger *slog.Logger) *Service {
	return &Service{
		db:             db,
		now:            now,
		pushDispatcher: push.NewDispatcher(db, pushSender, logger),
		eventPublisher: realtime.NewPublisher(db, logger),
	}
}

// Close drains the delivery queues. Call it before closing the database.
func (s *Service) Close() {
	s.eventPublisher.Close()
	s.pushDispatcher.Close()
}

// RunTransaction calls run in a transaction and stores the outbox's notifications in that transaction. Push messages
// and live events are enqueued only after a successful commit. An empty outbox costs no query.
func (s *Service) RunTransaction(ctx context.Context, run func(tx *gorm.DB, outbox *Outbox) error) error {
	var outbox Outbox
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := run(tx, &outbox); err != nil {
			return err
		}
		for _, notification := range outbox.notifications {
			if err := s.storeNotification(tx, notification); err != nil {
				return err
			}
		}
		return nil
	})
	if err != nil {
		return err
	}

	for _, event := range outbox.events {
		s.eventPublisher.Enqueue(event)
	}
	for _, notification := range outbox.notifications {
		s.pushDispatcher.Enqueue(*notification)
	}
	return nil
}

// storeNotification sets the ID and creation time of notification, addresses it to the admin if UserID is unset, and
// inserts it.
func (s *Service) storeNotification(tx *gorm.DB, notification *model.Notification) error {
	// A rejected mechanic cannot sign in to read an inbox.
	if notification.Type == model.NotificationRegistrationRejected {
		return nil
	}
	if notification.UserID == uuid.Nil {
		var admin model.User
		// The literal lets a prepared statement use the partial index on the admin role.
		if err := tx.Select("id").Take(&admin, "role = 'admin'").Error; err != nil {
			return fmt.Errorf("find admin for %s notification: %w", notification.Type, err)
		}
		notification.UserID = admin.ID
	}
	notification.ID = model.NewID()
	notification.CreatedAt = s.now()
	if err := tx.Create(notification).Error; err != nil {
		return fmt.Errorf("insert %s notification: %w", notification.Type, err)
	}
	return nil
}
