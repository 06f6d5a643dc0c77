// Package ledger owns points: scans, referral bonuses, claims, adjustments, and the totals derived from them.
//
// Every write locks rows in one order: the mechanic, the mechanic's referrer, then a code, claim or fraud alert.
package ledger

import (
	"time"

	"gorm.io/gorm"

	"pinion/internal/service/notification"
)

// Service reads and changes points.
type Service struct {
	db            *gorm.DB
	now           func() time.Time
	notifications *notification.Service
}

// NewService returns a Service that takes every timestamp from now.
func NewService(db *gorm.DB, now func() time.Time, notifications *notification.Service) *Service {
	return &Service{db: db, now: now, notifications: notifications}
}
