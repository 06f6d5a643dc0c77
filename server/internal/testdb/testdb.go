// Package testdb gives each test its own migrated PostgreSQL database, with fixture builders, a clock and
// concurrency helpers. It uses the server of DATABASE_URL, whose role needs CREATEDB.
package testdb

import (
	"cmp"
	"context"
	"crypto/rand"
	"log/slog"
	"os"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"pinion/internal/database"
)

const (
	defaultDatabaseURL = "postgres:///pinion_dev"
	// maxConnectionCount is small because parallel test packages share the server's connection limit.
	maxConnectionCount = 6
)

// TestingT is the part of *testing.T that *rapid.T also has.
type TestingT interface {
	require.TestingT
	Helper()
	Context() context.Context
	Cleanup(cleanup func())
}

// New returns a pool on a new migrated database, which is dropped when the test ends.
func New(t TestingT) *gorm.DB {
	t.Helper()
	return Open(t, CreateDatabase(t))
}

// CreateDatabase returns the URL of a new migrated database, which is dropped when the test ends.
func CreateDatabase(t TestingT) string {
	t.Helper()
	server, err := database.ConnectToServer(t.Context(), getServerURL())
	require.NoError(t, err, "the tests need the PostgreSQL server that DATABASE_URL names")
	defer func() { assert.NoError(t, server.Close(t.Context())) }()

	name := generateDatabaseName()
	templateName := prepareTemplate(t, server)
	_, err = server.Exec(t.Context(), "CREATE DATABASE "+quoteName(name)+" TEMPLATE "+quoteName(templateName))
	require.NoError(t, err)

	databaseURL := buildDatabaseURL(t, name)
	t.Cleanup(func() { assert.NoError(t, database.Drop(context.Background(), databaseURL)) })
	return databaseURL
}

// Open returns a pool on databaseURL, which is closed when the test ends.
func Open(t TestingT, databaseURL string) *gorm.DB {
	t.Helper()
	db, err := database.Open(t.Context(), databaseURL, maxConnectionCount, slog.New(slog.DiscardHandler))
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, database.Close(db)) })
	return db
}

func getServerURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), defaultDatabaseURL)
}

func generateDatabaseName() string {
	return "pinion_test_" + strings.ToLower(rand.Text())
}

func buildDatabaseURL(t TestingT, name string) string {
	t.Helper()
	databaseURL, err := database.ReplaceName(getServerURL(), name)
	require.NoError(t, err)
	return databaseURL
}

func quoteName(name string) string {
	return pgx.Identifier{name}.Sanitize()
}
