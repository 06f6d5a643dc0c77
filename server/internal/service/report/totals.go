package report

import (
	"context"
	"fmt"
	"slices"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

const dayTotalsTable = "report_day_totals"

// dayTotal sums the ledger entries of one date.
type dayTotal struct {
	Day          time.Time
	ScanCount    int
	IssuedPoints int
}

// totalsReader serves one request. It reads the stored totals of closed periods, stores the missing ones,
// and sums the ledger for open periods.
type totalsReader struct {
	calendar
	db *gorm.DB
	// ledgerInterval spans all entries. No period outside it is stored, so nothing is stored while the
	// ledger is empty and the time zone can still change.
	ledgerInterval interval
}

func (s *Service) newTotalsReader(ctx context.Context) (totalsReader, error) {
	db := s.db.WithContext(ctx)
	calendar, err := s.loadCalendar(db)
	if err != nil {
		return totalsReader{}, err
	}
	reader := totalsReader{calendar: calendar, db: db}
	err = db.Raw(`
		SELECT min(created_at) AS start, max(created_at) + interval '1 microsecond' AS end FROM ledger_entries`,
	).Find(&reader.ledgerInterval).Error
	if err != nil {
		return totalsReader{}, fmt.Errorf("find first and last ledger entry: %w", err)
	}
	return reader, nil
}

// readDayTotals returns one total for each date of dates, in order.
func (r totalsReader) readDayTotals(dates DateRange) ([]dayTotal, error) {
	var storedTotals []dayTotal
	err := r.db.Table(dayTotalsTable).Where("day BETWEEN ? AND ?", dates.From, dates.To).Find(&storedTotals).Error
	if err != nil {
		return nil, fmt.Errorf("read day totals: %w", err)
	}
	storedTotalsByDay := make(map[int64]dayTotal, len(storedTotals))
	for _, total := range storedTotals {
		storedTotalsByDay[total.Day.Unix()] = total
	}

	var totals, newlyClosedTotals []dayTotal
	for day := dates.From; !day.After(dates.To); day = day.AddDate(0, 0, 1) {
		period := r.getInterval(DateRange{From: day, To: day})
		total, isStored := storedTotalsByDay[day.Unix()]
		if !isStored && r.ledgerInterval.overlaps(period) {
			if total, err = r.sumDay(day, period); err != nil {
				return nil, err
			}
			if r.isClosed(period) {
				newlyClosedTotals = append(newlyClosedTotals, total)
			}
		}
		total.Day = day
		totals = append(totals, total)
	}
	return totals, r.storeDayTotals(newlyClosedTotals)
}

func (r totalsReader) sumDay(day time.Time, period interval) (dayTotal, error) {
	total := dayTotal{Day: day}
	err := r.db.Raw(`
		SELECT count(*) FILTER (WHERE type = 'scan') AS scan_count, coalesce(sum(points), 0) AS issued_points
		FROM ledger_entries
		WHERE type IN ('scan', 'referral') AND created_at >= @Start AND created_at < @End`, period).Find(&total).Error
	if err != nil {
		return dayTotal{}, fmt.Errorf("sum ledger entries of %s: %w", day.Format(time.DateOnly), err)
	}
	return total, nil
}

// storeDayTotals skips the days that a concurrent request has stored, with the same values.
func (r totalsReader) storeDayTotals(totals []dayTotal) error {
	if len(totals) == 0 {
		return nil
	}
	if err := r.db.Table(dayTotalsTable).Clauses(clause.OnConflict{DoNothing: true}).Create(totals).Error; err != nil {
		return fmt.Errorf("store %d day totals: %w", len(totals), err)
	}
	return nil
}

// closeMonths stores the part totals of the closed months that lie wholly inside dates, and returns the
// range of those months. Without such a month, that range has no days and starts at dates.From.
func (r totalsReader) closeMonths(dates DateRange) (DateRange, error) {
	months := r.listClosedMonths(dates)
	if len(months) == 0 {
		return DateRange{From: dates.From, To: dates.From.AddDate(0, 0, -1)}, nil
	}

	var storedMonths []time.Time
	if err := r.db.Table("report_closed_months").Pluck("month", &storedMonths).Error; err != nil {
		return DateRange{}, fmt.Errorf("list closed months: %w", err)
	}
	for _, month := range months {
		if slices.ContainsFunc(storedMonths, month.From.Equal) || !r.ledgerInterval.overlaps(r.getInterval(month)) {
			continue
		}
		if err := r.storePartTotals(month); err != nil {
			return DateRange{}, fmt.Errorf("store part totals of %s: %w", month.From.Format("2006-01"), err)
		}
	}
	return DateRange{From: months[0].From, To: months[len(months)-1].To}, nil
}

func (c calendar) listClosedMonths(dates DateRange) []DateRange {
	var months []DateRange
	for day := dates.From; !day.After(dates.To); day = day.AddDate(0, 0, 1) {
		month := DateRange{From: day, To: day.AddDate(0, 1, -1)}
		if day.Day() == 1 && !month.To.After(dates.To) && c.isClosed(c.getInterval(month)) {
			months = append(months, month)
		}
	}
	return months
}

func (r totalsReader) storePartTotals(month DateRange) error {
	return r.db.Transaction(func(tx *gorm.DB) error {
		// A concurrent request waits here for the first one's commit, and then has nothing to do.
		result := tx.Exec("INSERT INTO report_closed_months (month) VALUES (?) ON CONFLICT DO NOTHING", month.From)
		if result.Error != nil || result.RowsAffected == 0 {
			return result.Error
		}
		period := r.getInterval(month)
		return tx.Exec(`
			INSERT INTO report_part_month_totals (month, part_id, scan_count, points)
			SELECT ?, part_id, count(*), sum(points)
			FROM ledger_entries
			WHERE type = 'scan' AND created_at >= ? AND created_at < ?
			GROUP BY part_id`, month.From, period.Start, period.End).Error
	})
}
