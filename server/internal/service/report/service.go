// Package report computes the admin's figures: the home summary, the list of scans, reports and the export.
package report

import (
	"time"

	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"
)

// Service reads the ledger. It writes only the totals of closed periods, which are derived from it.
type Service struct {
	db               *gorm.DB
	now              func() time.Time
	exportLinkKey    []byte
	exportSemaphore  *semaphore.Weighted
	maxSheetRowCount int
}

// NewService returns a Service that signs export links with a key derived from jwtSecret.
func NewService(db *gorm.DB, now func() time.Time, jwtSecret []byte) *Service {
	return &Service{
		db:               db,
		now:              now,
		exportLinkKey:    deriveExportLinkKey(jwtSecret),
		exportSemaphore:  semaphore.NewWeighted(maxConcurrentExportCount),
		maxSheetRowCount: maxSheetRowCount,
	}
}
