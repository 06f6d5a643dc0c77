// Package account owns users: registration, sign-in, session tokens, profiles, approval and deletion.
package account

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"pinion/internal/database"
	"pinion/internal/model"
	"pinion/internal/randomcode"
	"pinion/internal/service/notification"
)

// Service implements the account rules.
type Service struct {
	db            *gorm.DB
	now           func() time.Time
	notifications *notification.Service
	secret        []byte
	bcryptCost    int
	bcryptLimiter concurrencyLimiter
	// generateReferralCode is a field so that a test can force a collision.
	generateReferralCode func() string
}

// NewService returns a Service. secret signs session tokens and keys the hash of deleted mobiles.
func NewService(
	db *gorm.DB, now func() time.Time, notifications *notification.Service, secret []byte, bcryptCost int,
) *Service {
	return &Service{
		db:            db,
		now:           now,
		notifications: notifications,
		secret:        secret,
		bcryptCost:    bcryptCost,
		bcryptLimiter: newBcryptLimiter(),

		generateReferralCode: randomcode.NewReferralCode,
	}
}

// changeFunc is the body of a transaction.
type changeFunc func(tx *gorm.DB, outbox *notification.Outbox) error

func loadUser(db *gorm.DB, userID uuid.UUID) (model.User, error) {
	return database.FindRequired[model.User](db.Where("id = ?", userID), "user", userID)
}

// lockUser takes the row lock under which scans and claims read the user's status.
func lockUser(tx *gorm.DB, userID uuid.UUID) (model.User, error) {
	return loadUser(tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}), userID)
}

func updateUser(db *gorm.DB, userID uuid.UUID, columns map[string]any) error {
	if err := db.Model(&model.User{}).Where("id = ?", userID).Updates(columns).Error; err != nil {
		return fmt.Errorf("update user %s: %w", userID, err)
	}
	return nil
}
