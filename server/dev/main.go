// Command dev is the development server: the production handler with demo data, a recording push sender, CORS for the
// browser preview, and the /dev routes that the app's fakes read.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"
	"golang.org/x/crypto/bcrypt"

	"pinion/dev/seed"
	"pinion/internal/app"
	"pinion/internal/database"
)

const (
	jwtSecret          = "a public secret for development only"
	maxConnectionCount = 6
)

// environment holds the settings that come from environment variables.
type environment struct {
	DatabaseURL   string `env:"DATABASE_URL" envDefault:"postgres:///pinion_dev"`
	ListenAddress string `env:"LISTEN_ADDRESS" envDefault:"127.0.0.1:8080"`
}

var (
	isSeedSkipped       = flag.Bool("no-seed", false, "leave an empty database without demo data")
	isDatabaseTemporary = flag.Bool("temporary-database", false, "use a new database, and drop it on exit")
	accountsPath        = flag.String("accounts", "../dev/accounts.json", "path of the test logins")
)

func main() {
	flag.Parse()
	if err := runServer(); err != nil {
		fmt.Fprintln(os.Stderr, "Pinion dev server:", err)
		os.Exit(1)
	}
}

func runServer() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	settings, err := env.ParseAs[environment]()
	if err != nil {
		return err
	}
	// Listen first, so that a second start fails before it touches the database of the first.
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", settings.ListenAddress)
	if err != nil {
		return fmt.Errorf("open LISTEN_ADDRESS: %w", err)
	}
	defer listener.Close()

	if *isDatabaseTemporary {
		return serveTemporaryDatabase(ctx, listener, settings.DatabaseURL)
	}
	if err := createDatabase(ctx, settings.DatabaseURL); err != nil {
		return err
	}
	return serveDatabase(ctx, listener, settings.DatabaseURL)
}

func serveTemporaryDatabase(ctx context.Context, listener net.Listener, serverURL string) error {
	databaseURL, err := createTemporaryDatabase(ctx, serverURL)
	if err != nil {
		return err
	}
	return errors.Join(serveDatabase(ctx, listener, databaseURL), database.Drop(context.WithoutCancel(ctx), databaseURL))
}

func serveDatabase(ctx context.Context, listener net.Listener, databaseURL string) error {
	logger := slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn}))
	db, err := database.Open(ctx, databaseURL, maxConnectionCount, logger)
	if err != nil {
		return fmt.Errorf("open DATABASE_URL: %w", err)
	}
	defer database.Close(db)
	if err := prepareSchema(ctx, db); err != nil {
		return err
	}

	pushes := &pushRecorder{db: db}
	options := app.Options{
		DB:          db,
		DatabaseURL: databaseURL,
		JWTSecret:   []byte(jwtSecret),
		PushSender:  pushes,
		Logger:      logger,
		Now:         time.Now,
		BcryptCost:  bcrypt.MinCost,
	}
	if !*isSeedSkipped {
		if err := seedOnce(ctx, db, func() error { return seedDemoData(ctx, options) }); err != nil {
			return err
		}
	}
	instance, err := app.New(options)
	if err != nil {
		return err
	}
	defer instance.Close()

	fmt.Printf("Pinion dev server listening on http://%s\n", listener.Addr())
	return app.Serve(ctx, listener, newHandler(instance.Handler, db, pushes))
}

func seedDemoData(ctx context.Context, options app.Options) error {
	logins, err := seed.LoadLogins(*accountsPath)
	if err != nil {
		return err
	}
	fmt.Fprintln(os.Stderr, "Creating demo data...")
	return seed.Run(ctx, options, logins)
}
