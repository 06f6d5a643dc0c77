package account

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pinion/internal/api"
	"pinion/internal/model"
	"pinion/internal/testdb"
)

func (f fixture) saveUPIID(mechanic model.User, upiID string) model.User {
	f.t.Helper()
	user, err := f.SetUPIID(f.t.Context(), mechanic, correctAttempt, upiID)
	require.NoError(f.t, err)
	return user
}

func TestUpdateProfile_AcceptsNoChanges(t *testing.T) {
	f, expected := newFixtureWithMechanic(t)

	actual, err := f.UpdateProfile(t.Context(), expected, ProfileChanges{})

	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}

func TestSetUPIID_RemovesIDForBlankText(t *testing.T) {
	f, mechanic := newFixtureWithMechanic(t)
	f.saveUPIID(mechanic, "ravi@examplebank")

	assert.Nil(t, f.saveUPIID(mechanic, " ").UPIID)
}

func TestSetUPIID_KeepsChangeTimeForSameID(t *testing.T) {
	f, mechanic := newFixtureWithMechanic(t)
	f.saveUPIID(mechanic, "ravi@examplebank")
	f.clock.Advance(time.Hour)

	assert.Equal(t, new(testdb.StartTime), f.saveUPIID(mechanic, "Ravi@examplebank").UPIChangedAt)
}

func TestSetUPIID_RejectsMalformedID(t *testing.T) {
	f, mechanic := newFixtureWithMechanic(t)

	for _, upiID := range []string{"ravi", "@bank", "ravi@", "ravi kumar@bank", "ravi@bank&am=9999", "a@b@bank"} {
		_, err := f.SetUPIID(t.Context(), mechanic, correctAttempt, upiID)

		testdb.RequireFieldError(t, err, "upiId", api.FieldErrorCodeInvalid)
	}
}
