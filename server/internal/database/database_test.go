package database_test

import (
	"bytes"
	"context"
	"log/slog"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pinion/internal/database"
	"pinion/internal/model"
	"pinion/internal/testdb"
)

func TestOpen_ReadsRowsAsWritten(t *testing.T) {
	db := testdb.New(t)
	expected := testdb.CreateMechanic(t, db)

	var actual model.User
	require.NoError(t, db.Take(&actual, "id = ?", expected.ID).Error)

	assert.Equal(t, expected, actual)
}

func TestOpen_LogsSlowQueryWithoutParameters(t *testing.T) {
	var output bytes.Buffer
	db, err := database.Open(t.Context(), testdb.CreateDatabase(t), 1, slog.New(slog.NewTextHandler(&output, nil)))
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, database.Close(db)) })

	renderSQL := func() (string, int64) { return "SELECT * FROM codes WHERE token = 'SECRET'", 1 }
	db.Logger.Trace(t.Context(), time.Now().Add(-time.Minute), renderSQL, nil)

	assert.Contains(t, output.String(), "slow query")
	assert.NotContains(t, output.String(), "SECRET")
}

func TestMigrate_RejectsOtherEncoding(t *testing.T) {
	databaseURL := testdb.CreateDatabase(t)
	name := testdb.Open(t, databaseURL).Migrator().CurrentDatabase()
	require.NoError(t, database.Drop(t.Context(), databaseURL))
	statement := "CREATE DATABASE " + name + " ENCODING 'SQL_ASCII' LOCALE 'C' LOCALE_PROVIDER libc TEMPLATE template0"
	require.NoError(t, testdb.New(t).Exec(statement).Error)

	err := database.Migrate(t.Context(), testdb.Open(t, databaseURL))

	assert.EqualError(t, err, "database encoding is SQL_ASCII, expected UTF8")
}

func TestMigrate_SucceedsOnConcurrentInstances(t *testing.T) {
	databaseURL := testdb.CreateDatabase(t)
	require.NoError(t, database.Drop(t.Context(), databaseURL))
	require.NoError(t, database.CreateIfMissing(t.Context(), databaseURL))
	db := testdb.Open(t, databaseURL)

	errs := testdb.RunConcurrently(3, func(int) error { return database.Migrate(t.Context(), db) })

	assert.Equal(t, []error{nil, nil, nil}, errs)
}

func TestCreateIfMissing_KeepsExistingDatabase(t *testing.T) {
	databaseURL := testdb.CreateDatabase(t)
	db := testdb.Open(t, databaseURL)
	part := testdb.CreatePart(t, db)

	require.NoError(t, database.CreateIfMissing(t.Context(), databaseURL))

	assert.NoError(t, db.Take(&part).Error)
}

func TestReplaceName_KeepsServerAndOptions(t *testing.T) {
	for databaseURL, expected := range map[string]string{
		"postgres:///pinion_dev":                       "postgres:///other",
		"postgres://a:b@127.0.0.1:5/c?sslmode=disable": "postgres://a:b@127.0.0.1:5/other?sslmode=disable",
	} {
		actual, err := database.ReplaceName(databaseURL, "other")

		require.NoError(t, err)
		assert.Equal(t, expected, actual)
	}
}

func TestReplaceName_OmitsPasswordFromError(t *testing.T) {
	_, err := database.ReplaceName("postgres://user:SECRET@127.0.0.1:port/pinion", "other")

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "SECRET")
}

func TestIsUniqueViolation_MatchesConstraintName(t *testing.T) {
	db := testdb.New(t)
	first, second := testdb.CreateMechanic(t, db), testdb.CreateMechanic(t, db)

	err := db.Model(&second).Update("mobile", first.Mobile).Error

	assert.True(t, database.IsUniqueViolation(err, "users_mobile_key"))
	assert.False(t, database.IsUniqueViolation(err, "users_referral_code_key"))
}

func TestIsUnavailable_AcceptsTerminatedConnection(t *testing.T) {
	err := testdb.New(t).Exec("SELECT pg_terminate_backend(pg_backend_pid())").Error

	assert.True(t, database.IsUnavailable(err), "error: %v", err)
}

func TestIsUnavailable_AcceptsTimeout(t *testing.T) {
	assert.True(t, database.IsUnavailable(context.DeadlineExceeded))
}

func TestIsUnavailable_RejectsQueryError(t *testing.T) {
	err := testdb.New(t).Exec("SELECT 1 / 0").Error

	require.Error(t, err)
	assert.False(t, database.IsUnavailable(err))
}

func TestBuildContainsPattern_EscapesWildcards(t *testing.T) {
	assert.Equal(t, `%10\% off\_\\%`, database.BuildContainsPattern(` 10% off_\ `))
}
