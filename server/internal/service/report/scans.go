package report

import (
	"cmp"
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"pinion/internal/model"
	"pinion/internal/pagination"
	"pinion/internal/randomcode"
	"pinion/internal/search"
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
	if searchQuery != "" {
		condition, err := buildSearchCondition(db, searchQuery)
		if err != nil {
			return pagination.Page[Scan]{}, err
		}
		query = query.Where(condition)
	}
	return pagination.FindPage(query, request, newestScansFirst)
}

func buildSearchCondition(db *gorm.DB, searchQuery string) (clause.Expr, error) {
	matchesMechanic, err := search.MatchReference(db, "user_id", "users", searchQuery)
	if err != nil {
		return clause.Expr{}, err
	}
	matchesPart, err := search.MatchReference(db, "part_id", "parts", searchQuery)
	if err != nil {
		return clause.Expr{}, err
	}
	return gorm.Expr("? OR ? OR code_id = (SELECT id FROM codes WHERE short_code = ?)",
		matchesMechanic, matchesPart, randomcode.Normalize(searchQuery)), nil
}
