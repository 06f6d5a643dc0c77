package push

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"gorm.io/gorm"

	"pinion/internal/model"
	"pinion/internal/workqueue"
)

var dispatcherLimits = workqueue.Limits{Capacity: 1024, WorkerCount: 4, Timeout: 10 * time.Second}

// Dispatcher renders enqueued notifications and passes them to a Sender.
type Dispatcher = workqueue.Queue[model.Notification]

// NewDispatcher starts a Dispatcher. The caller must call Close.
func NewDispatcher(db *gorm.DB, sender Sender, logger *slog.Logger) *Dispatcher {
	sendNotification := func(ctx context.Context, notification model.Notification) error {
		var row struct{ Language, MechanicName string }
		err := db.WithContext(ctx).Model(&model.User{}).
			Select("language, (SELECT name FROM users WHERE id = ?) AS mechanic_name", notification.MechanicID).
			Take(&row, "id = ?", notification.UserID).Error
		if err != nil {
			return fmt.Errorf("load recipient %s: %w", notification.UserID, err)
		}
		title, body := renderMessage(notification, row.Language, row.MechanicName)
		if err := sender.Send(ctx, notification.UserID, title, body); err != nil {
			return fmt.Errorf("send %s to user %s: %w", notification.Type, notification.UserID, err)
		}
		return nil
	}
	return workqueue.New(dispatcherLimits, sendNotification, logger.With("queue", "push"))
}
