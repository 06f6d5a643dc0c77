package main

import (
	"context"
	"encoding/json"
	"io"
	"net/http"
	"os"
	"os/exec"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"pinion/internal/testdb"
)

// useNewDatabase points DATABASE_URL at a new database, and leaves JWT_SECRET unset.
func useNewDatabase(t *testing.T) *gorm.DB {
	databaseURL := testdb.CreateDatabase(t)
	t.Setenv("DATABASE_URL", databaseURL)
	t.Setenv("JWT_SECRET", "")
	return testdb.Open(t, databaseURL)
}

func runWithInput(t *testing.T, input string, arguments ...string) error {
	return runCommand(t.Context(), arguments, streams{strings.NewReader(input), io.Discard, io.Discard})
}

func TestRunCommand_ShowsUsageForUnknownCommand(t *testing.T) {
	for _, arguments := range [][]string{nil, {"start"}, {"serve", "--port"}} {
		assert.ErrorContains(t, runWithInput(t, "", arguments...), usage)
	}
}

func TestServe_RequiresSecret(t *testing.T) {
	useNewDatabase(t)

	assert.ErrorContains(t, runWithInput(t, "", "serve"), "JWT_SECRET")
}

func TestServe_AnswersUntilCancelled(t *testing.T) {
	useNewDatabase(t)
	t.Setenv("JWT_SECRET", "a secret that only the tests use")
	t.Setenv("LISTEN_ADDRESS", "127.0.0.1:0")
	t.Setenv("LOG_LEVEL", "info")
	ctx, cancel := context.WithCancel(t.Context())
	defer cancel()
	logReader, logWriter, err := os.Pipe()
	require.NoError(t, err)
	defer logReader.Close()
	result := make(chan error, 1)
	go func() {
		defer logWriter.Close()
		result <- runCommand(ctx, []string{"serve"}, streams{stderr: logWriter})
	}()
	var record struct{ Address string }
	require.NoError(t, json.NewDecoder(logReader).Decode(&record))

	response, err := http.Get("http://" + record.Address + "/readyz")

	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, http.StatusOK, response.StatusCode)
	cancel()
	assert.NoError(t, <-result)
}

func TestVerifyLedger_FailsOnlyWhenTotalDiffers(t *testing.T) {
	db := useNewDatabase(t)
	mechanic := testdb.CreateMechanic(t, db)
	require.NoError(t, runWithInput(t, "", "verify-ledger"))

	require.NoError(t, db.Exec("UPDATE users SET balance = 10").Error)

	assert.ErrorContains(t, runWithInput(t, "", "verify-ledger"), mechanic.ID.String())
}

func TestResetAdminPIN_StoresPINFromStandardInput(t *testing.T) {
	db := useNewDatabase(t)
	admin := testdb.CreateAdmin(t, db)

	require.NoError(t, runWithInput(t, "012345\r\n", "reset-admin-pin"))

	require.NoError(t, db.Take(&admin).Error)
	assert.NoError(t, bcrypt.CompareHashAndPassword([]byte(admin.PINHash), []byte("012345")))
}

func TestReadPIN_RejectsAnythingButSixDigits(t *testing.T) {
	for _, input := range []string{"", "12345\n", "1234567", "abcdef\n"} {
		_, err := readPIN(strings.NewReader(input))

		assert.ErrorContains(t, err, "exactly six digits", "input %q", input)
	}
}

func TestBinary_LinksNoDevOrTestPackage(t *testing.T) {
	output, err := exec.CommandContext(t.Context(), "go", "list", "-deps", ".").Output()
	require.NoError(t, err)

	importPaths := strings.Fields(string(output))

	require.Contains(t, importPaths, "pinion/internal/app")
	for _, importPath := range importPaths {
		assert.NotRegexp(t, `testify|^pinion/(dev|.*test)`, importPath)
	}
}
