// Command pinion is the production server and its maintenance commands.
package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"gorm.io/gorm"

	"pinion/internal/config"
	"pinion/internal/database"
)

const usage = `Usage: pinion <command>

Commands:
  serve            Apply pending migrations and serve the API.
  verify-ledger    Compare every stored total with the ledger. Exits with 1 on a difference.
  reset-admin-pin  Read a new admin PIN from standard input, clear the lock and revoke the admin's tokens.

Environment:
  DATABASE_URL              PostgreSQL address. Required.
  DATABASE_MAX_CONNECTIONS  Pool size. Default 20.
  JWT_SECRET                At least 32 bytes. Required by serve.
  LISTEN_ADDRESS            Default 127.0.0.1:8080.
  TRUSTED_PROXIES           Comma-separated addresses or CIDR ranges whose X-Forwarded-For is used. Default none.
  LOG_LEVEL                 debug, info, warn or error. Default info.`

// streams holds the standard streams of a command.
type streams struct {
	stdin  io.Reader
	stdout io.Writer
	stderr io.Writer
}

func main() {
	if err := runCommand(context.Background(), os.Args[1:], streams{os.Stdin, os.Stdout, os.Stderr}); err != nil {
		fmt.Fprintln(os.Stderr, "pinion:", err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, arguments []string, stdio streams) error {
	if len(arguments) != 1 {
		return fmt.Errorf("expected one command, got %d arguments\n\n%s", len(arguments), usage)
	}
	switch arguments[0] {
	case "serve":
		ctx, stop := signal.NotifyContext(ctx, os.Interrupt, syscall.SIGTERM)
		defer stop()
		return serveAPI(ctx, stdio)
	case "verify-ledger":
		return verifyLedger(ctx, stdio)
	case "reset-admin-pin":
		return resetAdminPIN(ctx, stdio)
	case "help", "-h", "--help":
		_, err := fmt.Fprintln(stdio.stdout, usage)
		return err
	default:
		return fmt.Errorf("unknown command %q\n\n%s", arguments[0], usage)
	}
}

// runWithDatabase opens the pool, calls run, and closes the pool.
func runWithDatabase(
	ctx context.Context, settings config.Database, logger *slog.Logger, run func(*gorm.DB) error,
) error {
	db, err := database.Open(ctx, settings.URL, settings.MaxConnectionCount, logger)
	if err != nil {
		return fmt.Errorf("open DATABASE_URL: %w", err)
	}
	return errors.Join(run(db), database.Close(db))
}
