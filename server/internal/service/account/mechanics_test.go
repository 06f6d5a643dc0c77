package account

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pinion/internal/api"
	"pinion/internal/model"
	"pinion/internal/pagination"
	"pinion/internal/testdb"
)

// listMechanicNames reads every page, two rows at a time.
func (f fixture) listMechanicNames(filter MechanicFilter) []string {
	f.t.Helper()
	var names []string
	request := pagination.Request{Limit: new(2)}
	for {
		page, err := f.ListMechanics(f.t.Context(), filter, request)
		require.NoError(f.t, err)
		names = append(names, pagination.ConvertItems(page, func(mechanic Mechanic) string { return mechanic.Name })...)
		if request.Cursor = page.NextCursor; request.Cursor == nil {
			return names
		}
	}
}

func TestListMechanics_OrdersByNameIgnoringCase(t *testing.T) {
	f := newFixture(t)
	for _, name := range []string{"Suresh", "anil", "Farhan", "deepak", "Farhan"} {
		testdb.CreateMechanic(t, f.db, testdb.WithName(name))
	}

	actual := f.listMechanicNames(MechanicFilter{Status: model.UserActive})

	assert.Equal(t, []string{"anil", "deepak", "Farhan", "Farhan", "Suresh"}, actual)
}

func TestListMechanics_OrdersPendingOldestFirst(t *testing.T) {
	f, _ := newFixtureWithMechanic(t)
	for index, name := range []string{"Anil", "Suresh", "Farhan"} {
		testdb.CreateMechanic(t, f.db, testdb.WithName(name), testdb.WithStatus(model.UserPending),
			func(user *model.User) { user.CreatedAt = testdb.StartTime.AddDate(0, 0, -index) })
	}

	assert.Equal(t, []string{"Farhan", "Suresh", "Anil"}, f.listMechanicNames(MechanicFilter{Status: model.UserPending}))
}

func TestListMechanics_OmitsAdminAndDeletedAccounts(t *testing.T) {
	f, mechanic := newFixtureWithMechanic(t)
	f.deleteMechanic(mechanic)

	assert.Empty(t, f.listMechanicNames(MechanicFilter{}))
}

func TestListMechanics_SearchesNameMobileShopAndCity(t *testing.T) {
	f, _ := newFixtureWithMechanic(t)
	testdb.CreateMechanic(t, f.db, func(user *model.User) { user.City = new("Nashik") })

	for _, searchQuery := range []string{" KUMAR ", "auto", "pune", "pune ravi", "90000 00", "+91 90000-00002"} {
		actual := f.listMechanicNames(MechanicFilter{SearchQuery: searchQuery})

		assert.Equal(t, []string{"Ravi Kumar"}, actual, "searchQuery %q", searchQuery)
	}
}

func TestListMechanics_SearchesWildcardsLiterally(t *testing.T) {
	f, _ := newFixtureWithMechanic(t)
	testdb.CreateMechanic(t, f.db, testdb.WithName(`100% A_1 \ Motors`))

	for _, searchQuery := range []string{"%", "_", `\`} {
		assert.Equal(t, []string{`100% A_1 \ Motors`}, f.listMechanicNames(MechanicFilter{SearchQuery: searchQuery}))
	}
}

func TestCorrectMobile_AllowsSignInWithMobileThatWasLocked(t *testing.T) {
	f, mechanic := newFixtureWithMechanic(t)
	require.Error(t, f.sendWrongPINs(otherMobile, 5))

	_, err := f.CorrectMobile(t.Context(), mechanic.ID, otherMobile)

	require.NoError(t, err)
	assert.NoError(t, f.attemptLogin(otherMobile, correctAttempt))
}

func TestCorrectMobile_RejectsTakenMobile(t *testing.T) {
	f, _ := newFixtureWithMechanic(t)

	_, err := f.CorrectMobile(t.Context(), f.addMechanic(otherMobile).ID, mechanicMobile)

	testdb.RequireRefusal(t, err, api.ErrorCodeMobileTaken)
}
