// Package notificationtest builds the notification service for the tests of other services.
package notificationtest

import (
	"log/slog"
	"testing"
	"time"

	"gorm.io/gorm"

	"pinion/internal/push"
	"pinion/internal/service/notification"
)

// NewService returns a service that stores notifications in db and discards push messages.
func NewService(t testing.TB, db *gorm.DB, now func() time.Time) *notification.Service {
	t.Helper()
	service := notification.NewService(db, now, push.DiscardSender{}, slog.New(slog.DiscardHandler))
	t.Cleanup(service.Close)
	return service
}
