package main

import (
	"context"
	"crypto/rand"
	"fmt"
	"strings"

	"github.com/pressly/goose/v3"
	"gorm.io/gorm"

	"pinion/internal/database"
	"pinion/internal/model"
	"pinion/migrations"
)

// seedMarkerTable exists from the start of the seed to its end. The seed spans thousands of transactions, so only this
// table distinguishes an interrupted seed from a complete one.
const seedMarkerTable = "incomplete_seed"

func createDatabase(ctx context.Context, databaseURL string) error {
	if err := database.CreateIfMissing(ctx, databaseURL); err != nil {
		return fmt.Errorf("%w\nStart PostgreSQL, or set DATABASE_URL, for example to %s. The role needs CREATEDB",
			err, "postgres://user:password@127.0.0.1:5432/pinion_dev")
	}
	return nil
}

// createTemporaryDatabase returns the URL of a new database on the server of serverURL.
func createTemporaryDatabase(ctx context.Context, serverURL string) (string, error) {
	databaseURL, err := database.ReplaceName(serverURL, "pinion_temporary_"+strings.ToLower(rand.Text()))
	if err != nil {
		return "", fmt.Errorf("read DATABASE_URL: %w", err)
	}
	// PostgreSQL can complete a cancelled CREATE DATABASE, and the caller would not drop the result.
	return databaseURL, createDatabase(context.WithoutCancel(ctx), databaseURL)
}

// prepareSchema applies the pending migrations, after discarding the data of an interrupted seed.
func prepareSchema(ctx context.Context, db *gorm.DB) error {
	var isSeedIncomplete bool
	err := db.WithContext(ctx).Raw("SELECT to_regclass(?) IS NOT NULL", seedMarkerTable).Scan(&isSeedIncomplete).Error
	if err != nil {
		return fmt.Errorf("find table %s: %w", seedMarkerTable, err)
	}
	if isSeedIncomplete {
		if err := discardIncompleteSeed(ctx, db); err != nil {
			return fmt.Errorf("discard incomplete seed: %w", err)
		}
	}
	return database.Migrate(ctx, db)
}

func discardIncompleteSeed(ctx context.Context, db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files)
	if err != nil {
		return err
	}
	if _, err := provider.DownTo(ctx, 0); err != nil {
		return err
	}
	return db.WithContext(ctx).Migrator().DropTable(seedMarkerTable)
}

// seedOnce calls runSeed unless the database has a user.
func seedOnce(ctx context.Context, db *gorm.DB, runSeed func() error) error {
	db = db.WithContext(ctx)
	var userCount int64
	if err := db.Model(&model.User{}).Count(&userCount).Error; err != nil {
		return fmt.Errorf("count users: %w", err)
	}
	if userCount > 0 {
		return nil
	}
	if err := db.Exec("CREATE TABLE " + seedMarkerTable + " ()").Error; err != nil {
		return fmt.Errorf("create table %s: %w", seedMarkerTable, err)
	}
	if err := runSeed(); err != nil {
		return fmt.Errorf("seed demo data: %w", err)
	}
	return db.Migrator().DropTable(seedMarkerTable)
}
