package account

import (
	"context"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"pinion/internal/api"
	"pinion/internal/model"
	"pinion/internal/testdb"
)

type statusChange func(service *Service, ctx context.Context, mechanicID uuid.UUID) (Mechanic, error)

var statusTransitions = map[string]struct {
	change                statusChange
	sourceStatuses        []model.UserStatus
	expectedStatus        model.UserStatus
	expectedNotifications []string
}{
	"approve": {
		(*Service).ApproveMechanic,
		[]model.UserStatus{model.UserPending, model.UserRejected}, model.UserActive, []string{"registration_approved"},
	},
	"reject": {
		func(service *Service, ctx context.Context, mechanicID uuid.UUID) (Mechanic, error) {
			return service.RejectMechanic(ctx, mechanicID, "Unknown shop")
		},
		[]model.UserStatus{model.UserPending}, model.UserRejected, nil,
	},
	"suspend": {
		func(service *Service, ctx context.Context, mechanicID uuid.UUID) (Mechanic, error) {
			return service.SuspendMechanic(ctx, mechanicID, nil)
		},
		[]model.UserStatus{model.UserActive}, model.UserSuspended, []string{"account_suspended"},
	},
	"reactivate": {
		(*Service).ReactivateMechanic,
		[]model.UserStatus{model.UserSuspended}, model.UserActive, []string{"account_reactivated"},
	},
}

func TestStatusChange_AppliesToSourceStatuses(t *testing.T) {
	f := newFixture(t)
	for name, transition := range statusTransitions {
		for _, status := range transition.sourceStatuses {
			t.Run(name+" "+string(status), func(t *testing.T) {
				mechanic := testdb.CreateMechanic(t, f.db, testdb.WithStatus(status))

				actual, err := transition.change(f.Service, t.Context(), mechanic.ID)

				require.NoError(t, err)
				assert.Equal(t, transition.expectedStatus, actual.Status)
				assert.ElementsMatch(t, transition.expectedNotifications, f.listNotificationTypes(mechanic))
			})
		}
	}
}

func TestStatusChange_RefusesOtherStatuses(t *testing.T) {
	f := newFixture(t)
	for name, transition := range statusTransitions {
		for _, status := range undeletedStatuses {
			if slices.Contains(transition.sourceStatuses, status) {
				continue
			}
			t.Run(name+" "+string(status), func(t *testing.T) {
				mechanic := testdb.CreateMechanic(t, f.db, testdb.WithStatus(status))

				_, err := transition.change(f.Service, t.Context(), mechanic.ID)

				testdb.RequireRefusal(t, err, api.ErrorCodeStateConflict)
			})
		}
	}
}

func TestSuspendMechanic_DoesNotFindAdmin(t *testing.T) {
	f := newFixture(t)

	_, err := f.SuspendMechanic(t.Context(), testdb.CreateAdmin(t, f.db).ID, nil)

	testdb.RequireRefusal(t, err, api.ErrorCodeNotFound)
}

func TestResetMechanicPIN_RefusesDeletedAccount(t *testing.T) {
	f, mechanic := newFixtureWithMechanic(t)
	f.deleteMechanic(mechanic)

	_, err := f.ResetMechanicPIN(t.Context(), mechanic.ID, replacementPIN)

	testdb.RequireRefusal(t, err, api.ErrorCodeStateConflict)
}

func TestApproveMechanic_SucceedsOnceWhenConcurrent(t *testing.T) {
	f := newFixture(t)
	mechanic := testdb.CreateMechanic(t, f.db, testdb.WithStatus(model.UserPending))
	lockRow := func(tx *gorm.DB) error {
		_, err := lockUser(tx, mechanic.ID)
		return err
	}

	errs := testdb.RunBehindLock(t, f.db, lockRow, 2, func(int) error {
		_, err := f.ApproveMechanic(t.Context(), mechanic.ID)
		return err
	})

	assert.Equal(t, 1, testdb.CountSuccesses(errs))
}
