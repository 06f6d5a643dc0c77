package main

import (
	"context"
	"fmt"
	"log/slog"
	"strings"

	"gorm.io/gorm"

	"pinion/internal/config"
	"pinion/internal/service/ledger"
)

func verifyLedger(ctx context.Context, stdio streams) error {
	settings, err := config.LoadDatabase()
	if err != nil {
		return err
	}
	return runWithDatabase(ctx, settings, slog.New(slog.DiscardHandler), func(db *gorm.DB) error {
		mismatches, err := ledger.Verify(ctx, db)
		if err != nil {
			return err
		}
		if len(mismatches) > 0 {
			return fmt.Errorf("stored values differ from the ledger:\n%s", strings.Join(mismatches, "\n"))
		}
		fmt.Fprintln(stdio.stdout, "Every stored total matches the ledger.")
		return nil
	})
}
