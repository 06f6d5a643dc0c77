package router_test

import (
	"fmt"
	"net/http"
	"slices"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pinion/internal/api"
	"pinion/internal/apitest"
	"pinion/internal/app"
	"pinion/internal/database"
)

// setDatabaseAvailable ends the connections to the test's own database, and allows or refuses new ones.
func (s sampleServer) setDatabaseAvailable(isAvailable bool) {
	ctx := s.t.Context()
	connectionConfig, err := pgconn.ParseConfig(s.DatabaseURL)
	require.NoError(s.t, err)
	connection, err := database.ConnectToServer(ctx, s.DatabaseURL)
	require.NoError(s.t, err)
	defer func() { assert.NoError(s.t, connection.Close(ctx)) }()

	name := connectionConfig.Database
	_, err = connection.Exec(ctx, fmt.Sprintf("ALTER DATABASE %s ALLOW_CONNECTIONS %t", name, isAvailable))
	require.NoError(s.t, err)
	_, err = connection.Exec(ctx, `SELECT pg_terminate_backend(pid, 30000) FROM pg_stat_activity
		WHERE datname = $1 AND usename = current_user`, name)
	require.NoError(s.t, err)
}

func TestRouter_AnswersUnavailableWhileDatabaseIsDown(t *testing.T) {
	server := newSampleServer(t)
	operations := slices.DeleteFunc(listOperations(t), func(target operation) bool { return target.path == "/healthz" })
	requests := make([]sample, len(operations))
	for index, target := range operations {
		requests[index] = server.buildSample(target)
	}

	server.setDatabaseAvailable(false)

	server.NewClient().Get("/healthz").RequireStatus(http.StatusOK)
	for index, target := range operations {
		response := target.sendRequest(requests[index].client, requests[index].values)

		response.RequireError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
	}
}

func TestRouter_RecoversAfterDatabaseReturns(t *testing.T) {
	server := newSampleServer(t)
	server.setDatabaseAvailable(false)
	server.adminClient.Get("/me").RequireStatus(http.StatusServiceUnavailable)

	server.setDatabaseAvailable(true)

	server.adminClient.Get("/me").RequireStatus(http.StatusOK)
}

func TestRouter_RefusesUnknownPath(t *testing.T) {
	apitest.NewServer(t).NewClient().Get("/unknown").RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestRouter_RefusesUnknownMethod(t *testing.T) {
	response := apitest.NewServer(t).NewClient().Get("/scan")

	response.RequireError(http.StatusMethodNotAllowed, api.ErrorCodeMethodNotAllowed)
}

func TestRouter_RefusesEventsWithoutUpgrade(t *testing.T) {
	apitest.NewServer(t).NewClient().Get("/events").RequireError(http.StatusBadRequest, api.ErrorCodeValidationFailed)
}

func TestRouter_ForbidsCaching(t *testing.T) {
	assert.Equal(t, "no-store", apitest.NewServer(t).SignInNewAdmin().Get("/me").Header.Get("Cache-Control"))
}

func TestRouter_IdentifiesClientForRateLimits(t *testing.T) {
	proxies := []string{"198.51.100.0/24"}
	for name, test := range map[string]struct {
		trustedProxies                      []string
		peerAddress, forwardedFor, expected string
	}{
		"no trusted proxy":      {nil, "198.51.100.1", "192.0.2.9", "198.51.100.1"},
		"untrusted peer":        {proxies, "203.0.113.1", "192.0.2.9", "203.0.113.1"},
		"trusted proxy":         {proxies, "198.51.100.1", "192.0.2.9", "192.0.2.9"},
		"entry from the client": {proxies, "198.51.100.1", "203.0.113.7, 192.0.2.9", "192.0.2.9"},
		"IPv6 prefix":           {nil, "2001:db8:0:1::7", "", "2001:db8:0:1::/64"},
	} {
		t.Run(name, func(t *testing.T) {
			server := apitest.NewServer(t, func(options *app.Options) { options.TrustedProxies = test.trustedProxies })
			client := server.NewClient().WithAddress(test.peerAddress).WithHeader("X-Forwarded-For", test.forwardedFor)

			client.Post("/auth/register", api.RegisterRequest{
				Name: "Ravi Kumar", Mobile: "9000000002", PIN: samplePIN, ShopName: "Ravi Auto", City: "Pune",
			}).RequireStatus(http.StatusCreated)

			var keys []string
			require.NoError(t, server.DB.Table("rate_limit_counters").Pluck("key", &keys).Error)
			assert.Equal(t, []string{"registration:" + test.expected}, keys)
		})
	}
}
