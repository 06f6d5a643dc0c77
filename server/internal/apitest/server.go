// Package apitest runs the real handler on a test's own database, and checks every response against openapi.yaml.
package apitest

import (
	"log/slog"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"pinion/internal/app"
	"pinion/internal/model"
	"pinion/internal/push/pushtest"
	"pinion/internal/testdb"
)

// Server is one instance on an empty database.
type Server struct {
	App         *app.App
	DB          *gorm.DB
	DatabaseURL string
	Clock       *testdb.Clock
	Pushes      *pushtest.Recorder

	t testing.TB
}

// NewServer starts an instance, after applying overrides. It stops when the test ends.
func NewServer(t testing.TB, overrides ...func(*app.Options)) *Server {
	t.Helper()
	databaseURL := testdb.CreateDatabase(t)
	server := &Server{
		DB:          testdb.Open(t, databaseURL),
		DatabaseURL: databaseURL,
		Clock:       testdb.NewClock(),
		Pushes:      &pushtest.Recorder{},
		t:           t,
	}
	options := app.Options{
		DB:          server.DB,
		DatabaseURL: databaseURL,
		JWTSecret:   []byte("a secret that only the tests use"),
		PushSender:  server.Pushes,
		Logger:      slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelError})),
		Now:         server.Clock.Now,
		BcryptCost:  bcrypt.MinCost,
	}
	for _, override := range overrides {
		override(&options)
	}
	var err error
	server.App, err = app.New(options)
	require.NoError(t, err)
	t.Cleanup(server.App.Close)
	return server
}

// NewClient returns a client without a token.
func (s *Server) NewClient() Client {
	return Client{t: s.t, handler: s.App.Handler, header: http.Header{}, address: "192.0.2.1"}
}

// SignIn returns a client with a session token of user. It needs no PIN, so it accepts the fixtures of testdb.
func (s *Server) SignIn(user model.User) Client {
	s.t.Helper()
	session, err := s.App.Accounts.IssueSession(user)
	require.NoError(s.t, err)
	return s.NewClient().WithToken(session.Token)
}

// SignInNewAdmin inserts the admin and signs in.
func (s *Server) SignInNewAdmin() Client {
	s.t.Helper()
	return s.SignIn(testdb.CreateAdmin(s.t, s.DB))
}
