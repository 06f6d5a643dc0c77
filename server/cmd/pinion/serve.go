package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"time"

	"gorm.io/gorm"

	"pinion/internal/app"
	"pinion/internal/config"
	"pinion/internal/database"
	"pinion/internal/push"
)

func serveAPI(ctx context.Context, stdio streams) error {
	settings, err := config.LoadServer()
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewJSONHandler(stdio.stderr, &slog.HandlerOptions{Level: settings.LogLevel}))

	return runWithDatabase(ctx, settings.Database, logger, func(db *gorm.DB) error {
		if err := database.Migrate(ctx, db); err != nil {
			return err
		}
		instance, err := app.New(app.Options{
			DB:             db,
			DatabaseURL:    settings.Database.URL,
			JWTSecret:      []byte(settings.JWTSecret),
			TrustedProxies: settings.TrustedProxies,
			PushSender:     push.DiscardSender{},
			Logger:         logger,
			Now:            time.Now,
		})
		if err != nil {
			return err
		}
		defer instance.Close()

		listener, err := new(net.ListenConfig).Listen(ctx, "tcp", settings.ListenAddress)
		if err != nil {
			return fmt.Errorf("open LISTEN_ADDRESS: %w", err)
		}
		logger.InfoContext(ctx, "listening", "address", listener.Addr().String())
		return app.Serve(ctx, listener, instance.Handler)
	})
}
