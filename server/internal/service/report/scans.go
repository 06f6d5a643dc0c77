package report

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"pinion/internal/database"
	"pinion/internal/model"
	"pinion/internal/pagination"
	"pinion/internal/randomcode"
	"pinion/internal/textinput"
)

// Scan is the ledger entry of a successful scan, with the rows that it refers to.
type Scan struct {
	model.LedgerEntry
	User model.User
	Part model.Part
	Code model.Code
}

var newestScansFirst = pagination.Order[Scan, time.Time]{
	KeyColumn:    "created_at",
	IDColumn:     "id",
	IsDescending: true,
	GetPosition:  func(scan Scan) (time.Time, uuid.UUID) { return scan.CreatedAt, scan.ID },
}

// ListScans returns the successful scans of dates, newest first. A zero date means today.
// searchQuery matches the mechanic, the part or a whole short code.
func (s *Service) ListScans(
	ctx context.Context, dates DateRange, searchQuery string, request pagination.Request,
) (pagination.Page[Scan], error) {
	db := s.db.WithContext(ctx)
	calendar, err := s.loadCalendar(db)
	if err != nil {
		return pagination.Page[Scan]{}, err
	}
	dates = DateRange{From: cmp.Or(dates.From, calendar.getToday()), To: cmp.Or(dates.To, calendar.getToday())}
	if err := dates.checkOrder(); err != nil {
		return pagination.Page[Scan]{}, err
	}

	query := db.Table("ledger_entries").Preload("User").Preload("Part").Preload("Code").
		Where("type = 'scan' AND created_at >= @Start AND created_at < @End", calendar.getInterval(dates))
	if searchQuery = textinput.Normalize(searchQuery); searchQuery != "" {
		condition, err := buildSearchCondition(db, searchQuery)
		if err != nil {
			return pagination.Page[Scan]{}, err
		}
		query = query.Where(condition)
	}
	return pagination.FindPage(query, request, newestScansFirst)
}

// buildSearchCondition resolves searchQuery to ids first. With the ids in hand, PostgreSQL can choose
// the index of a mechanic or a code instead of reading every entry in the date range.
func buildSearchCondition(db *gorm.DB, searchQuery string) (*gorm.DB, error) {
	pattern := database.BuildContainsPattern(searchQuery)
	lookups := []struct {
		entryColumn string
		query       *gorm.DB
	}{
		{"user_id", db.Model(&model.User{}).Where("search_text ILIKE ?", pattern)},
		{"part_id", db.Model(&model.Part{}).Where("search_text ILIKE ?", pattern)},
		{"code_id", db.Model(&model.Code{}).Where("short_code = ?", randomcode.Normalize(searchQuery))},
	}

	condition := db.Where("false")
	for _, lookup := range lookups {
		var ids []uuid.UUID
		if err := lookup.query.Pluck("id", &ids).Error; err != nil {
			return nil, fmt.Errorf("resolve search query to %s: %w", lookup.entryColumn, err)
		}
		if len(ids) > 0 {
			condition = condition.Or(lookup.entryColumn+" = ANY(?)", database.NewArray(ids))
		}
	}
	return condition, nil
}
