// Package catalog manages parts, their batches and the codes in those batches.
package catalog

import (
	"time"

	"gorm.io/gorm"

	"pinion/internal/randomcode"
)

// Service holds the admin's operations on parts, batches and codes.
type Service struct {
	db           *gorm.DB
	now          func() time.Time
	newToken     func() string
	newShortCode func() string
}

// NewService returns a Service that takes its timestamps from now.
func NewService(db *gorm.DB, now func() time.Time) *Service {
	return &Service{db: db, now: now, newToken: randomcode.NewToken, newShortCode: randomcode.NewShortCode}
}
