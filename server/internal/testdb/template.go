package testdb

import (
	"crypto/sha256"
	"fmt"
	"io/fs"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"pinion/internal/database"
	"pinion/migrations"
)

// prepareTemplate returns the name of a database with the current migrations applied. It is kept between test runs.
func prepareTemplate(t TestingT, server *pgx.Conn) string {
	t.Helper()
	templateName := buildTemplateName(t, server.Config().User)
	if hasDatabase(t, server, templateName) {
		return templateName
	}

	// Test packages are separate processes, so the lock is PostgreSQL's. Closing the connection releases it.
	_, err := server.Exec(t.Context(), "SELECT pg_advisory_lock(hashtext($1))", templateName)
	require.NoError(t, err)
	if !hasDatabase(t, server, templateName) {
		createTemplate(t, server, templateName)
	}
	return templateName
}

// createTemplate migrates under a temporary name, so that an interrupted run leaves no incomplete template.
func createTemplate(t TestingT, server *pgx.Conn, templateName string) {
	t.Helper()
	temporaryName := generateDatabaseName()
	temporaryURL := buildDatabaseURL(t, temporaryName)
	require.NoError(t, database.CreateIfMissing(t.Context(), temporaryURL))
	defer func() { require.NoError(t, database.Drop(t.Context(), temporaryURL)) }()

	db := Open(t, temporaryURL)
	require.NoError(t, database.Migrate(t.Context(), db))
	require.NoError(t, database.Close(db))
	_, err := server.Exec(t.Context(), "ALTER DATABASE "+quoteName(temporaryName)+" RENAME TO "+quoteName(templateName))
	require.NoError(t, err)
}

// buildTemplateName hashes the migrations, and roleName because only its owner may copy a database.
func buildTemplateName(t TestingT, roleName string) string {
	t.Helper()
	fileNames, err := fs.Glob(migrations.Files, "*.sql")
	require.NoError(t, err)
	hash := sha256.New()
	hash.Write([]byte(roleName))
	for _, fileName := range fileNames {
		content, err := migrations.Files.ReadFile(fileName)
		require.NoError(t, err)
		hash.Write(content)
	}
	return fmt.Sprintf("pinion_template_%.8x", hash.Sum(nil))
}

func hasDatabase(t TestingT, server *pgx.Conn, name string) bool {
	t.Helper()
	exists, err := database.Exists(t.Context(), server, name)
	require.NoError(t, err)
	return exists
}
