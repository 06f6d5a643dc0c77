package database

import (
	"context"
	"log/slog"
	"time"

	gormlogger "gorm.io/gorm/logger"
	"gorm.io/gorm/utils"
)

const slowQueryThreshold = time.Second

// slowQueryLogger identifies a slow query by its caller. It never renders SQL, because GORM's rendering inlines the
// parameters, which include PIN hashes and unclaimed codes. A failed query is logged by whoever handles its error.
type slowQueryLogger struct {
	gormlogger.Interface
	logger *slog.Logger
}

func newSlowQueryLogger(logger *slog.Logger) slowQueryLogger {
	return slowQueryLogger{Interface: gormlogger.Discard, logger: logger}
}

func (l slowQueryLogger) Trace(ctx context.Context, startTime time.Time, _ func() (string, int64), _ error) {
	if duration := time.Since(startTime); duration >= slowQueryThreshold {
		l.logger.InfoContext(ctx, "slow query", "caller", utils.FileWithLineNum(), "duration", duration)
	}
}
