package controller_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pinion/internal/api"
	"pinion/internal/apitest"
	"pinion/internal/testdb"
)

const (
	accountMobile = "9000000002"
	accountPIN    = "012345"
)

var (
	accountLogin        = api.LoginRequest{Mobile: accountMobile, PIN: accountPIN}
	accountRegistration = api.RegisterRequest{
		Name: "Ravi Kumar", Mobile: accountMobile, PIN: accountPIN, ShopName: "Ravi Auto", City: "Pune",
	}
)

// accountFixture has the admin, and a mechanic whom the admin added and who signed in with accountLogin.
type accountFixture struct {
	*apitest.Server
	adminClient    apitest.Client
	mechanicClient apitest.Client
	mechanic       api.User
	mechanicPath   string
}

func newAccountFixture(t *testing.T) accountFixture {
	server := apitest.NewServer(t)
	adminClient := server.SignInNewAdmin()
	request := api.AddMechanicRequest{Name: "Ravi Kumar", Mobile: accountMobile, PIN: accountPIN, City: new("Pune")}
	adminClient.Post("/admin/mechanics", request).RequireStatus(http.StatusCreated)
	session := apitest.Decode[api.Session](server.NewClient().Post("/auth/login", accountLogin), http.StatusOK)
	return accountFixture{
		Server:         server,
		adminClient:    adminClient,
		mechanicClient: server.NewClient().WithToken(session.SessionToken),
		mechanic:       session.User,
		mechanicPath:   "/admin/mechanics/" + session.User.ID.String(),
	}
}

func registerAccount(server *apitest.Server, request api.RegisterRequest) api.Registration {
	return apitest.Decode[api.Registration](server.NewClient().Post("/auth/register", request), http.StatusCreated)
}

func TestRegister_SignsFirstAccountInAsAdmin(t *testing.T) {
	server := apitest.NewServer(t)

	registration := registerAccount(server, accountRegistration)

	require.NotNil(t, registration.SessionToken)
	user := apitest.Decode[api.User](server.NewClient().WithToken(*registration.SessionToken).Get("/me"), http.StatusOK)
	assert.Equal(t, registration.User, user)
	assert.Equal(t, api.RoleAdmin, user.Role)
}

func TestRegister_LeavesLaterAccountPendingWithoutToken(t *testing.T) {
	server := apitest.NewServer(t)
	testdb.CreateAdmin(t, server.DB)

	registration := registerAccount(server, accountRegistration)

	assert.Nil(t, registration.SessionToken)
	response := server.NewClient().Post("/auth/login", accountLogin)
	body := response.RequireError(http.StatusForbidden, api.ErrorCodeAccountPending)
	assert.Equal(t, new(api.UserStatusPending), body.Status)
}

func TestLogin_ReturnsRetryTimeWhenLocked(t *testing.T) {
	server := apitest.NewServer(t)
	client := server.NewClient()
	for range 4 {
		client.Post("/auth/login", accountLogin).RequireError(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
	}

	response := client.Post("/auth/login", accountLogin)

	body := response.RequireError(http.StatusLocked, api.ErrorCodeSignInLocked)
	assert.Equal(t, new(server.Clock.Now().Add(15*time.Minute)), body.RetryAt)
	assert.Equal(t, "900", response.Header.Get("Retry-After"))
}

func TestRefreshSession_ExtendsSession(t *testing.T) {
	f := newAccountFixture(t)
	f.Clock.Advance(29 * 24 * time.Hour)

	session := apitest.Decode[api.Session](f.mechanicClient.Post("/auth/refresh", nil), http.StatusOK)

	f.Clock.Advance(29 * 24 * time.Hour)
	f.NewClient().WithToken(session.SessionToken).Get("/me").RequireStatus(http.StatusOK)
}

func TestLogout_RemovesPushToken(t *testing.T) {
	f := newAccountFixture(t)
	readPushToken := func() *string {
		user, err := f.App.Accounts.GetUser(t.Context(), f.mechanic.ID)
		require.NoError(t, err)
		return user.PushToken
	}
	f.mechanicClient.Post("/auth/refresh", api.RefreshRequest{PushToken: new("phone-1")}).RequireStatus(http.StatusOK)
	require.Equal(t, new("phone-1"), readPushToken())

	f.mechanicClient.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)

	assert.Nil(t, readPushToken())
}
