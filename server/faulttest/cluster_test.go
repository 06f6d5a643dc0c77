package faulttest

import (
	"bufio"
	"encoding/json"
	"fmt"
	"io"
	"os"
	"os/exec"
	"path/filepath"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"pinion/internal/apitest"
	"pinion/internal/app"
	"pinion/internal/model"
	"pinion/internal/service/account"
)

const jwtSecret = "a secret that only the fault tests use"

var binaryPath string

func TestMain(m *testing.M) {
	if err := runWithBinary(m); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runWithBinary(m *testing.M) error {
	outputDirectory, err := os.MkdirTemp("", "pinion-faulttest")
	if err != nil {
		return err
	}
	defer os.RemoveAll(outputDirectory)
	binaryPath = filepath.Join(outputDirectory, "pinion")
	if output, err := exec.Command("go", "build", "-o", outputDirectory, "../cmd/pinion").CombinedOutput(); err != nil {
		return fmt.Errorf("build cmd/pinion: %w\n%s", err, output)
	}
	m.Run()
	return nil
}

// cluster is a set of `pinion serve` processes that reach one database through proxy. db bypasses the proxy.
type cluster struct {
	db        *gorm.DB
	accounts  *account.Service
	proxy     *databaseProxy
	instances []atomic.Pointer[instance]
}

type instance struct {
	baseURL string
	// kill sends SIGKILL and waits for the process to exit.
	kill func()
}

func startCluster(t *testing.T, instanceCount int) *cluster {
	t.Helper()
	// This in-process instance issues the tokens. It also links the server's code into the test binary, so that a
	// change to that code invalidates the cached test result.
	fixtureServer := apitest.NewServer(t, func(options *app.Options) {
		options.JWTSecret, options.Now = []byte(jwtSecret), time.Now
	})
	servers := &cluster{
		db:        fixtureServer.DB,
		accounts:  fixtureServer.App.Accounts,
		proxy:     startDatabaseProxy(t, fixtureServer.DatabaseURL),
		instances: make([]atomic.Pointer[instance], instanceCount),
	}
	for index := range instanceCount {
		servers.startInstance(t, index)
	}
	return servers
}

func (c *cluster) buildCommand(t *testing.T, subcommand string) *exec.Cmd {
	command := exec.CommandContext(t.Context(), binaryPath, subcommand)
	command.Env = append(os.Environ(),
		"DATABASE_URL="+c.proxy.databaseURL,
		"DATABASE_MAX_CONNECTIONS=4",
		"JWT_SECRET="+jwtSecret,
		"LISTEN_ADDRESS=127.0.0.1:0",
		"LOG_LEVEL=info",
	)
	return command
}

func (c *cluster) startInstance(t *testing.T, index int) {
	t.Helper()
	command := c.buildCommand(t, "serve")
	logStream, err := command.StderrPipe()
	require.NoError(t, err)
	require.NoError(t, command.Start())
	kill := sync.OnceFunc(func() {
		_ = command.Process.Kill()
		_ = command.Wait()
	})
	t.Cleanup(kill)

	c.instances[index].Store(&instance{baseURL: "http://" + readListenAddress(t, logStream), kill: kill})
	go func() { _, _ = io.Copy(io.Discard, logStream) }()
}

func (c *cluster) restartInstance(t *testing.T, index int) {
	t.Helper()
	c.instances[index].Load().kill()
	c.startInstance(t, index)
}

// getBaseURL selects an instance by index, modulo the instance count.
func (c *cluster) getBaseURL(index int) string {
	return c.instances[index%len(c.instances)].Load().baseURL
}

func (c *cluster) issueToken(t *testing.T, user model.User) string {
	t.Helper()
	session, err := c.accounts.IssueSession(user)
	require.NoError(t, err)
	return session.Token
}

func readListenAddress(t *testing.T, logStream io.Reader) string {
	t.Helper()
	var record struct{ Msg, Address string }
	for lines := bufio.NewScanner(logStream); record.Msg != "listening"; {
		require.True(t, lines.Scan(), "the server exited before listening")
		require.NoError(t, json.Unmarshal(lines.Bytes(), &record), lines.Text())
	}
	return record.Address
}
