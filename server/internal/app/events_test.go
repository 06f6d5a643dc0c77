package app_test

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pinion/internal/api"
	"pinion/internal/apitest"
	"pinion/internal/app"
	"pinion/internal/model"
	"pinion/internal/realtime/realtimetest"
	"pinion/internal/testdb"
)

// instancePair is two instances on one database. Requests go to the first, and WebSockets to the second.
type instancePair struct {
	*apitest.Server
	admin     model.User
	eventsURL string
}

func newInstancePair(t *testing.T) instancePair {
	t.Helper()
	var sharedOptions app.Options
	first := apitest.NewServer(t, func(options *app.Options) { sharedOptions = *options })
	second, err := app.New(sharedOptions)
	require.NoError(t, err)
	t.Cleanup(second.Close)
	eventsServer := httptest.NewServer(second.Handler)
	t.Cleanup(eventsServer.Close)
	return instancePair{Server: first, admin: testdb.CreateAdmin(t, first.DB), eventsURL: eventsServer.URL}
}

func (p instancePair) connectUser(t *testing.T, user model.User) realtimetest.Client {
	t.Helper()
	session, err := p.App.Accounts.IssueSession(user)
	require.NoError(t, err)
	return realtimetest.Connect(t, p.eventsURL, session.Token)
}

func (p instancePair) postMechanicAction(mechanic model.User, action string, body any) {
	p.SignIn(p.admin).Post("/admin/mechanics/"+mechanic.ID.String()+"/"+action, body).RequireStatus(http.StatusOK)
}

func (p instancePair) scanCode(t *testing.T, mechanic model.User) {
	t.Helper()
	code := testdb.CreateCode(t, p.DB, 500)
	p.SignIn(mechanic).Post("/scan", api.ScanRequest{Token: &code.Token}).RequireStatus(http.StatusOK)
}

// assertNoEvent relies on the order of events: a broadcast that follows must be the first one that socket receives.
func (p instancePair) assertNoEvent(t *testing.T, socket realtimetest.Client) {
	t.Helper()
	p.SignIn(p.admin).Patch("/admin/settings", map[string]int{"referralBonus": 150}).RequireStatus(http.StatusOK)
	assert.Equal(t, []api.Topic{api.TopicSettings}, socket.ReadTopics(t))
}

func TestEvents_DeliversSuspensionToOtherInstance(t *testing.T) {
	instances := newInstancePair(t)
	mechanic := testdb.CreateMechanic(t, instances.DB)
	socket := instances.connectUser(t, mechanic)

	instances.postMechanicAction(mechanic, "suspend", nil)

	assert.Equal(t, []api.Topic{api.TopicAccount, api.TopicNotifications}, socket.ReadTopics(t))
}

func TestEvents_OmitsSuspensionOfOtherUser(t *testing.T) {
	instances := newInstancePair(t)
	socket := instances.connectUser(t, testdb.CreateMechanic(t, instances.DB))

	instances.postMechanicAction(testdb.CreateMechanic(t, instances.DB), "suspend", nil)

	instances.assertNoEvent(t, socket)
}

func TestEvents_OmitsSuccessfulScan(t *testing.T) {
	instances := newInstancePair(t)
	socket := instances.connectUser(t, instances.admin)

	instances.scanCode(t, testdb.CreateMechanic(t, instances.DB))

	instances.assertNoEvent(t, socket)
}

func TestEvents_DeliversNewClaimToAdmin(t *testing.T) {
	instances := newInstancePair(t)
	mechanic := testdb.CreateMechanic(t, instances.DB)
	instances.scanCode(t, mechanic)
	socket := instances.connectUser(t, instances.admin)

	instances.SignIn(mechanic).Post("/claims", map[string]int{"points": 500}).RequireStatus(http.StatusCreated)

	assert.Subset(t, socket.ReadTopics(t), []api.Topic{api.TopicClaims, api.TopicNotifications})
}

func TestEvents_DeliversReferralBonusToReferrer(t *testing.T) {
	instances := newInstancePair(t)
	referrer := testdb.CreateMechanic(t, instances.DB)
	socket := instances.connectUser(t, referrer)

	instances.scanCode(t, testdb.CreateMechanic(t, instances.DB, testdb.WithReferrer(referrer)))

	assert.Equal(t, []api.Topic{api.TopicWallet, api.TopicReferrals, api.TopicNotifications}, socket.ReadTopics(t))
}

func TestEvents_ClosesConnectionAfterPINReset(t *testing.T) {
	instances := newInstancePair(t)
	mechanic := testdb.CreateMechanic(t, instances.DB)
	socket := instances.connectUser(t, mechanic)

	instances.postMechanicAction(mechanic, "reset-pin", map[string]string{"pin": "905172"})

	assert.Equal(t, 4401, socket.ReadCloseCode(t))
}
