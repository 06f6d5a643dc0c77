package realtime

import (
	"context"
	"errors"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"pinion/internal/api"
	"pinion/internal/apperror"
	"pinion/internal/model"
	"pinion/internal/realtime/realtimetest"
	"pinion/internal/testdb"
)

var (
	walletTopics   = []api.Topic{api.TopicWallet}
	settingsTopics = []api.Topic{api.TopicSettings}
)

type hubFixture struct {
	db           *gorm.DB
	hub          *Hub
	publisher    *Publisher
	baseURL      string
	usersByToken sync.Map
}

func newHubFixture(t *testing.T) *hubFixture {
	t.Helper()
	databaseURL := testdb.CreateDatabase(t)
	logger := slog.New(slog.DiscardHandler)
	fixture := &hubFixture{db: testdb.Open(t, databaseURL)}

	var err error
	fixture.hub, err = NewHub(databaseURL, fixture.authenticate, logger)
	require.NoError(t, err)
	t.Cleanup(fixture.hub.Close)
	fixture.publisher = NewPublisher(fixture.db, logger)
	t.Cleanup(fixture.publisher.Close)
	server := httptest.NewServer(fixture.hub)
	t.Cleanup(server.Close)
	fixture.baseURL = server.URL
	return fixture
}

func (f *hubFixture) authenticate(_ context.Context, sessionToken string) (model.User, error) {
	user, isValid := f.usersByToken.Load(sessionToken)
	if !isValid {
		return model.User{}, apperror.New(http.StatusUnauthorized, api.ErrorCodeUnauthorized, "unknown session token")
	}
	return user.(model.User), nil
}

func (f *hubFixture) issueToken(user model.User) string {
	sessionToken := uuid.NewString()
	f.usersByToken.Store(sessionToken, user)
	return sessionToken
}

func (f *hubFixture) connectUser(t *testing.T, user model.User) realtimetest.Client {
	t.Helper()
	return realtimetest.Connect(t, f.baseURL, f.issueToken(user))
}

func newMechanic() model.User {
	return model.User{ID: model.NewID(), Role: model.RoleMechanic}
}

func TestHub_ForwardsEventToEveryConnectionOfUser(t *testing.T) {
	fixture, user := newHubFixture(t), newMechanic()
	firstClient, secondClient := fixture.connectUser(t, user), fixture.connectUser(t, user)

	fixture.publisher.Enqueue(Event{Audience: NewUserAudience(user.ID), Topics: walletTopics})

	assert.Equal(t, walletTopics, firstClient.ReadTopics(t))
	assert.Equal(t, walletTopics, secondClient.ReadTopics(t))
}

func TestHub_ForwardsAdminEventToAdmin(t *testing.T) {
	fixture := newHubFixture(t)
	client := fixture.connectUser(t, model.User{ID: model.NewID(), Role: model.RoleAdmin})

	fixture.publisher.Enqueue(Event{Audience: AudienceAdmin, Topics: settingsTopics})

	assert.Equal(t, settingsTopics, client.ReadTopics(t))
}

func TestHub_OmitsEventsOfOtherAudiences(t *testing.T) {
	fixture := newHubFixture(t)
	client := fixture.connectUser(t, newMechanic())

	for _, audience := range []Audience{AudienceAdmin, NewUserAudience(model.NewID()), ""} {
		fixture.publisher.Enqueue(Event{Audience: audience, Topics: walletTopics})
	}
	fixture.publisher.Enqueue(Event{Audience: AudienceAll, Topics: settingsTopics})

	assert.Equal(t, settingsTopics, client.ReadTopics(t))
}

func TestHub_ClosesConnectionAfterInvalidFirstMessage(t *testing.T) {
	fixture := newHubFixture(t)
	for name, testCase := range map[string]struct {
		message      string
		expectedCode int
	}{
		"unknown token": {`{"sessionToken": "unknown"}`, closeUnauthorized},
		"no token":      {`{}`, closeUnauthorized},
		"invalid JSON":  {`token`, websocket.ClosePolicyViolation},
		"oversized":     {strings.Repeat(" ", maxClientMessageBytes+1), websocket.CloseMessageTooBig},
	} {
		t.Run(name, func(t *testing.T) {
			client := realtimetest.Dial(t, fixture.baseURL)

			require.NoError(t, client.WriteMessage(websocket.TextMessage, []byte(testCase.message)))

			assert.Equal(t, testCase.expectedCode, client.ReadCloseCode(t))
		})
	}
}

func TestHub_ReportsAuthenticationFailureAsTemporary(t *testing.T) {
	fixture := newHubFixture(t)
	fixture.hub.authenticate = func(context.Context, string) (model.User, error) {
		return model.User{}, errors.New("connection refused")
	}
	client := realtimetest.Dial(t, fixture.baseURL)

	client.SendToken(t, fixture.issueToken(newMechanic()))

	assert.Equal(t, websocket.CloseTryAgainLater, client.ReadCloseCode(t))
}

func TestHub_ClosesOnlyConnectionsWithRevokedToken(t *testing.T) {
	fixture, user := newHubFixture(t), newMechanic()
	revokedToken := fixture.issueToken(user)
	revokedClient, validClient := realtimetest.Connect(t, fixture.baseURL, revokedToken), fixture.connectUser(t, user)

	fixture.usersByToken.Delete(revokedToken)
	fixture.publisher.Enqueue(Event{Audience: NewUserAudience(user.ID), IsTokenRevocation: true})
	fixture.publisher.Enqueue(Event{Audience: NewUserAudience(user.ID), Topics: walletTopics})

	assert.Equal(t, closeUnauthorized, revokedClient.ReadCloseCode(t))
	assert.Equal(t, walletTopics, validClient.ReadTopics(t))
}

func TestHub_RefusesTokenRevokedBeforeSubscription(t *testing.T) {
	fixture := newHubFixture(t)
	fixture.hub.authenticate = func(ctx context.Context, sessionToken string) (model.User, error) {
		defer fixture.usersByToken.Delete(sessionToken)
		return fixture.authenticate(ctx, sessionToken)
	}
	client := realtimetest.Dial(t, fixture.baseURL)

	client.SendToken(t, fixture.issueToken(newMechanic()))

	assert.Equal(t, closeUnauthorized, client.ReadCloseCode(t))
}

func TestHub_LimitsConnectionsPerUser(t *testing.T) {
	fixture, user := newHubFixture(t), newMechanic()
	for range maxSubscriptionsPerUser {
		fixture.connectUser(t, user)
	}
	client := realtimetest.Dial(t, fixture.baseURL)

	client.SendToken(t, fixture.issueToken(user))

	assert.Equal(t, websocket.CloseTryAgainLater, client.ReadCloseCode(t))
}

func TestHub_LimitsConnectionsPerInstance(t *testing.T) {
	fixture := newHubFixture(t)
	fixture.hub.connectionCount.Store(maxConnectionCount)

	client := realtimetest.Dial(t, fixture.baseURL)

	assert.Equal(t, websocket.CloseTryAgainLater, client.ReadCloseCode(t))
}

func TestHub_ResumesAfterDatabaseDisconnect(t *testing.T) {
	fixture := newHubFixture(t)
	staleClient := fixture.connectUser(t, newMechanic())

	require.NoError(t, fixture.db.Exec(`
		SELECT pg_terminate_backend(pid) FROM pg_stat_activity
		WHERE datname = current_database() AND query LIKE 'LISTEN %'`).Error)

	require.Equal(t, websocket.CloseTryAgainLater, staleClient.ReadCloseCode(t))
	reconnectedClient := fixture.connectUser(t, newMechanic())
	fixture.publisher.Enqueue(Event{Audience: AudienceAll, Topics: settingsTopics})
	assert.Equal(t, settingsTopics, reconnectedClient.ReadTopics(t))
}

func TestClose_DisconnectsClients(t *testing.T) {
	fixture := newHubFixture(t)
	client := fixture.connectUser(t, newMechanic())

	fixture.hub.Close()

	assert.Equal(t, websocket.CloseTryAgainLater, client.ReadCloseCode(t))
}
