package config_test

import (
	"log/slog"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pinion/internal/config"
)

const validSecret = "0123456789abcdef0123456789abcdef"

func setRequiredVariables(t *testing.T) {
	t.Setenv("DATABASE_URL", "postgres:///pinion")
	t.Setenv("JWT_SECRET", validSecret)
	for _, name := range []string{"DATABASE_MAX_CONNECTIONS", "LISTEN_ADDRESS", "TRUSTED_PROXIES", "LOG_LEVEL"} {
		t.Setenv(name, "")
	}
}

func TestLoadServer_DefaultsToLoopbackWithoutProxies(t *testing.T) {
	setRequiredVariables(t)

	actual, err := config.LoadServer()

	require.NoError(t, err)
	assert.Equal(t, config.Server{
		Database:      config.Database{URL: "postgres:///pinion", MaxConnectionCount: 20},
		JWTSecret:     validSecret,
		ListenAddress: "127.0.0.1:8080",
		LogLevel:      slog.LevelInfo,
	}, actual)
}

func TestLoadServer_TrimsProxyEntries(t *testing.T) {
	setRequiredVariables(t)
	t.Setenv("TRUSTED_PROXIES", "127.0.0.1, 10.0.0.0/8")

	actual, err := config.LoadServer()

	require.NoError(t, err)
	assert.Equal(t, []string{"127.0.0.1", "10.0.0.0/8"}, actual.TrustedProxies)
}

func TestLoadServer_NamesInvalidVariable(t *testing.T) {
	for _, assignment := range []string{
		"DATABASE_URL=", "JWT_SECRET=", "JWT_SECRET=short", "LISTEN_ADDRESS=8080", "TRUSTED_PROXIES=proxy",
		"DATABASE_MAX_CONNECTIONS=0",
	} {
		t.Run(assignment, func(t *testing.T) {
			setRequiredVariables(t)
			name, value, _ := strings.Cut(assignment, "=")
			t.Setenv(name, value)

			_, err := config.LoadServer()

			assert.ErrorContains(t, err, name)
		})
	}
}

func TestLoadServer_OmitsSecretFromError(t *testing.T) {
	setRequiredVariables(t)
	t.Setenv("JWT_SECRET", validSecret[:31])

	_, err := config.LoadServer()

	assert.EqualError(t, err, "JWT_SECRET has 31 bytes, minimum is 32")
}
