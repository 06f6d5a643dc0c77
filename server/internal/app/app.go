// Package app wires the services and the HTTP handler, for every entry point and for the HTTP tests.
package app

import (
	"cmp"
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"sync"
	"time"

	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"pinion/internal/controller"
	"pinion/internal/push"
	"pinion/internal/realtime"
	"pinion/internal/router"
	"pinion/internal/service/account"
	"pinion/internal/service/catalog"
	"pinion/internal/service/fraud"
	"pinion/internal/service/ledger"
	"pinion/internal/service/notification"
	"pinion/internal/service/report"
	"pinion/internal/service/settings"
)

const cleanupInterval = time.Hour

// Options holds what an entry point hands in.
type Options struct {
	// DB is a migrated database. The caller closes it after the App.
	DB *gorm.DB
	// DatabaseURL is the address of DB, for the connection that listens for live events.
	DatabaseURL    string
	JWTSecret      []byte
	TrustedProxies []string
	PushSender     push.Sender
	Logger         *slog.Logger
	Now            func() time.Time
	// BcryptCost defaults to bcrypt.DefaultCost.
	BcryptCost int
}

// App is one server instance. The embedded Controller exposes its services.
type App struct {
	*controller.Controller
	Handler http.Handler

	hub          *realtime.Hub
	stopCleanup  context.CancelFunc
	cleanupGroup sync.WaitGroup
}

// New builds an instance and starts its background work. The caller must call Close.
func New(options Options) (*App, error) {
	services, err := buildController(options)
	if err != nil {
		return nil, err
	}
	hub, err := realtime.NewHub(options.DatabaseURL, services.Accounts.Authenticate, options.Logger)
	if err != nil {
		services.Notifications.Close()
		return nil, err
	}
	cleanupCtx, stopCleanup := context.WithCancel(context.Background())
	instance := &App{Controller: services, hub: hub, stopCleanup: stopCleanup}
	instance.cleanupGroup.Go(func() { runCleanup(cleanupCtx, services.Accounts, options.Logger) })

	instance.Handler, err = router.New(router.Options{
		Controller:     services,
		EventsHandler:  hub,
		Authenticate:   services.Accounts.Authenticate,
		TrustedProxies: options.TrustedProxies,
		Logger:         options.Logger,
		Now:            options.Now,
	})
	if err != nil {
		instance.Close()
		return nil, err
	}
	return instance, nil
}

// Close disconnects the WebSocket clients and delivers the queued push messages and live events.
func (a *App) Close() {
	a.stopCleanup()
	a.cleanupGroup.Wait()
	a.hub.Close()
	a.Notifications.Close()
}

func buildController(options Options) (*controller.Controller, error) {
	db, now := options.DB, options.Now
	pool, err := db.DB()
	if err != nil {
		return nil, fmt.Errorf("get connection pool: %w", err)
	}
	notifications := notification.NewService(db, now, options.PushSender, options.Logger)
	bcryptCost := cmp.Or(options.BcryptCost, bcrypt.DefaultCost)
	accounts := account.NewService(db, now, notifications, options.JWTSecret, bcryptCost)
	return &controller.Controller{
		Accounts:      accounts,
		Catalog:       catalog.NewService(db, now),
		Fraud:         fraud.NewService(db, now, notifications),
		Ledger:        ledger.NewService(db, now, notifications),
		Notifications: notifications,
		Reports:       report.NewService(db, now, options.JWTSecret),
		Settings:      settings.NewService(db, notifications),
		PingDatabase:  pool.PingContext,
	}, nil
}

func runCleanup(ctx context.Context, accounts *account.Service, logger *slog.Logger) {
	ticks := time.Tick(cleanupInterval)
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticks:
			if err := accounts.DeleteExpiredCounters(ctx); err != nil {
				logger.WarnContext(ctx, "cleanup failed", "error", err)
			}
		}
	}
}
