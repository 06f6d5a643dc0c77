package testdb

import (
	"fmt"
	"sync/atomic"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"pinion/internal/model"
	"pinion/internal/randomcode"
)

// fixtureSequence keeps the names, mobiles and SKUs of fixtures unique.
var fixtureSequence atomic.Int64

// CreateMechanic inserts an active mechanic without a usable PIN, after applying overrides.
func CreateMechanic(t TestingT, db *gorm.DB, overrides ...func(*model.User)) model.User {
	t.Helper()
	sequenceNumber := fixtureSequence.Add(1)
	return insertFixture(t, db, model.User{
		ID:           model.NewID(),
		AuthUID:      uuid.NewString(),
		Role:         model.RoleMechanic,
		Status:       model.UserActive,
		Name:         fmt.Sprintf("Mechanic %d", sequenceNumber),
		Mobile:       fmt.Sprintf("6%09d", sequenceNumber),
		ShopName:     new("City Garage"),
		City:         new("Pune"),
		ReferralCode: randomcode.NewReferralCode(),
		CreatedAt:    StartTime,
	}, overrides)
}

// CreateAdmin inserts the admin, without a usable PIN.
func CreateAdmin(t TestingT, db *gorm.DB) model.User {
	t.Helper()
	return CreateMechanic(t, db, func(user *model.User) {
		user.Role = model.RoleAdmin
		user.Name = "Admin"
	})
}

// WithName overrides the name of a mechanic fixture.
func WithName(name string) func(*model.User) {
	return func(user *model.User) { user.Name = name }
}

// WithStatus overrides the status of a mechanic fixture.
func WithStatus(status model.UserStatus) func(*model.User) {
	return func(user *model.User) { user.Status = status }
}

// WithReferrer overrides the referrer of a mechanic fixture.
func WithReferrer(referrer model.User) func(*model.User) {
	return func(user *model.User) { user.ReferredBy = &referrer.ID }
}

// CreatePart inserts a part without a barcode, after applying overrides.
func CreatePart(t TestingT, db *gorm.DB, overrides ...func(*model.Part)) model.Part {
	t.Helper()
	sequenceNumber := fixtureSequence.Add(1)
	return insertFixture(t, db, model.Part{
		ID:        model.NewID(),
		Name:      fmt.Sprintf("Part %d", sequenceNumber),
		SKU:       fmt.Sprintf("SKU-%d", sequenceNumber),
		CreatedAt: StartTime,
	}, overrides)
}

// CreateBatch inserts an active batch of part, and returns it with its unclaimed codes in label order.
func CreateBatch(t TestingT, db *gorm.DB, part model.Part, pointsEach, quantity int) (model.Batch, []model.Code) {
	t.Helper()
	batch := insertFixture(t, db, model.Batch{
		ID:         model.NewID(),
		Name:       fmt.Sprintf("Batch %d", fixtureSequence.Add(1)),
		PartID:     part.ID,
		PointsEach: pointsEach,
		Quantity:   quantity,
		Status:     model.BatchActive,
		CreatedAt:  StartTime,
	}, nil)
	codes := make([]model.Code, quantity)
	for index := range codes {
		codes[index] = model.Code{
			ID:         model.NewID(),
			BatchID:    batch.ID,
			LabelIndex: index + 1,
			Token:      randomcode.NewToken(),
			ShortCode:  randomcode.NewShortCode(),
			Status:     model.CodeUnclaimed,
		}
	}
	return batch, insertFixture(t, db, codes, nil)
}

// CreateCode inserts one unclaimed code worth points, in a new batch of a new part.
func CreateCode(t TestingT, db *gorm.DB, points int) model.Code {
	t.Helper()
	_, codes := CreateBatch(t, db, CreatePart(t, db), points, 1)
	return codes[0]
}

func insertFixture[T any](t TestingT, db *gorm.DB, fixture T, overrides []func(*T)) T {
	t.Helper()
	for _, override := range overrides {
		override(&fixture)
	}
	require.NoError(t, db.Create(&fixture).Error)
	return fixture
}
