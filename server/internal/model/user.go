package model

import (
	"time"

	"github.com/google/uuid"
)

// Role decides which operations a user may call.
type Role string

// Roles.
const (
	RoleAdmin    Role = "admin"
	RoleMechanic Role = "mechanic"
)

// UserStatus is the state of an account.
type UserStatus string

// Account states.
const (
	UserPending   UserStatus = "pending"
	UserActive    UserStatus = "active"
	UserRejected  UserStatus = "rejected"
	UserSuspended UserStatus = "suspended"
	UserDeleted   UserStatus = "deleted"
)

// User is the admin or a mechanic.
type User struct {
	ID      uuid.UUID
	AuthUID string
	Role    Role
	Status  UserStatus
	Name    string
	// Mobile is NULL in the row of a deleted account, and empty here.
	Mobile        string
	ShopName      *string
	City          *string
	Language      string `gorm:"default:en"`
	RejectReason  *string
	SuspendReason *string
	ReferralCode  string
	ReferredBy    *uuid.UUID
	PushToken     *string
	PINHash       string `gorm:"column:pin_hash"`
	TokenVersion  int
	UPIID         *string `gorm:"column:upi_id"`
	// DeletedMobileHash is a keyed hash of the mobile, set at deletion.
	DeletedMobileHash []byte
	// PreviousAccountID is the deleted account that had this mobile.
	PreviousAccountID *uuid.UUID
	CreatedAt         time.Time
	SuspendedAt       *time.Time
	PINChangedAt      *time.Time `gorm:"column:pin_changed_at"`
	UPIChangedAt      *time.Time `gorm:"column:upi_changed_at"`
	DeletedAt         *time.Time

	// Totals derived from the ledger. EarnedPoints counts scans and referral bonuses.
	Balance      int        `gorm:"->"`
	EarnedPoints int        `gorm:"->"`
	ScanCount    int        `gorm:"->"`
	LastEarnedAt *time.Time `gorm:"->"`
}
