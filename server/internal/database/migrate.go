package database

import (
	"context"
	"fmt"

	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/gorm"

	"pinion/migrations"
)

const (
	migrationLockRetrySeconds = 1
	migrationLockRetryCount   = 300
)

// Migrate applies the pending migrations. Instances that start together take turns on an advisory lock.
func Migrate(ctx context.Context, db *gorm.DB) error {
	if err := checkEncoding(db.WithContext(ctx)); err != nil {
		return err
	}
	pool, err := db.DB()
	if err != nil {
		return fmt.Errorf("get connection pool: %w", err)
	}
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(migrationLockRetrySeconds, migrationLockRetryCount))
	if err != nil {
		return fmt.Errorf("create migration lock: %w", err)
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return fmt.Errorf("load migrations: %w", err)
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

// checkEncoding refuses other encodings than UTF8, which reject Devanagari or cut text in the middle of a character.
func checkEncoding(db *gorm.DB) error {
	var encoding string
	if err := db.Raw("SHOW server_encoding").Row().Scan(&encoding); err != nil {
		return fmt.Errorf("read database encoding: %w", err)
	}
	if encoding != "UTF8" {
		return fmt.Errorf("database encoding is %s, expected UTF8", encoding)
	}
	return nil
}
