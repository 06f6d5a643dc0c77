package account

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"pinion/internal/api"
	"pinion/internal/model"
	"pinion/internal/ratelimit"
	"pinion/internal/service/notification/notificationtest"
	"pinion/internal/testdb"
)

const (
	correctPIN     = "012345"
	wrongPIN       = "999999"
	replacementPIN = "654321"
	adminMobile    = "9000000001"
	mechanicMobile = "9000000002"
	otherMobile    = "9000000003"
	clientAddress  = "192.0.2.1"
	otherAddress   = "192.0.2.2"
)

var (
	correctAttempt = PINAttempt{PIN: correctPIN, ClientAddress: clientAddress}
	wrongAttempt   = PINAttempt{PIN: wrongPIN, ClientAddress: clientAddress}
)

// fixture is a Service on an empty database.
type fixture struct {
	*Service
	t     *testing.T
	clock *testdb.Clock
}

func newFixture(t *testing.T) fixture {
	db, clock := testdb.New(t), testdb.NewClock()
	notifications := notificationtest.NewService(t, db, clock.Now)
	secret := []byte("a secret that only the tests use")
	return fixture{Service: NewService(db, clock.Now, notifications, secret, bcrypt.MinCost), t: t, clock: clock}
}

// newFixtureWithMechanic adds the admin and an active mechanic who has mechanicMobile and correctPIN.
func newFixtureWithMechanic(t *testing.T) (fixture, model.User) {
	f := newFixture(t)
	testdb.CreateAdmin(t, f.db)
	return f, f.addMechanic(mechanicMobile).User
}

func buildRegistration(mobile string) RegistrationInput {
	return RegistrationInput{
		UserInput:     UserInput{Name: "Ravi Kumar", Mobile: mobile, PIN: correctPIN, ShopName: "Ravi Auto", City: "Pune"},
		ClientAddress: clientAddress,
	}
}

func (f fixture) registerUser(input RegistrationInput) model.User {
	f.t.Helper()
	user, err := f.Register(f.t.Context(), input)
	require.NoError(f.t, err)
	return user
}

func (f fixture) addMechanic(mobile string) Mechanic {
	f.t.Helper()
	mechanic, err := f.AddMechanic(f.t.Context(), buildRegistration(mobile).UserInput)
	require.NoError(f.t, err)
	return mechanic
}

func (f fixture) reloadUser(user model.User) model.User {
	f.t.Helper()
	storedUser, err := f.GetUser(f.t.Context(), user.ID)
	require.NoError(f.t, err)
	return storedUser
}

func (f fixture) attemptLogin(mobile string, attempt PINAttempt) error {
	_, err := f.Login(f.t.Context(), LoginInput{Mobile: mobile, Attempt: attempt})
	return err
}

// sendWrongPINs returns the result of the last attempt.
func (f fixture) sendWrongPINs(mobile string, attemptCount int) error {
	var err error
	for range attemptCount {
		err = f.attemptLogin(mobile, wrongAttempt)
	}
	return err
}

// exhaustDailyAttempts sends 20 wrong PINs from clientAddress, waiting for each lock to expire.
func (f fixture) exhaustDailyAttempts(mobile string) {
	f.t.Helper()
	for range 4 {
		testdb.RequireRefusal(f.t, f.sendWrongPINs(mobile, 5), api.ErrorCodeSignInLocked)
		f.clock.Advance(15 * time.Minute)
	}
}

// exhaustLimit leaves clientAddress remainingCount events of limit.
func (f fixture) exhaustLimit(limit ratelimit.Limit, remainingCount int) {
	f.t.Helper()
	require.NoError(f.t, f.db.Transaction(func(tx *gorm.DB) error {
		for range limit.MaxCount - remainingCount {
			require.NoError(f.t, limit.Consume(tx, clientAddress, f.now()))
		}
		return nil
	}))
}

func (f fixture) issueToken(user model.User) string {
	f.t.Helper()
	session, err := f.IssueSession(user)
	require.NoError(f.t, err)
	return session.Token
}

func (f fixture) checkToken(sessionToken string) error {
	_, err := f.Authenticate(f.t.Context(), sessionToken)
	return err
}

func (f fixture) listNotificationTypes(user model.User) []string {
	f.t.Helper()
	var types []string
	require.NoError(f.t, f.db.Table("notifications").Where("user_id = ?", user.ID).Order("id").Pluck("type", &types).Error)
	return types
}
