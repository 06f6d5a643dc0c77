// Package fraud records suspicious scans as alerts, and lets the admin review and resolve them.
package fraud

import (
	"time"

	"gorm.io/gorm"

	"pinion/internal/service/notification"
)

// Service lists and resolves fraud alerts.
type Service struct {
	db            *gorm.DB
	now           func() time.Time
	notifications *notification.Service
}

// NewService returns a Service that takes every timestamp from now.
func NewService(db *gorm.DB, now func() time.Time, notifications *notification.Service) *Service {
	return &Service{db: db, now: now, notifications: notifications}
}
