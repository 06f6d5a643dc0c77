package report

import (
	"errors"
	"fmt"
	"sync"
	"time"

	"gorm.io/gorm"

	"pinion/internal/api"
)

const rankingLength = 10

// rankingArguments splits a report's interval into closed months, which are read from month totals,
// and the days before and after them, which are read from the ledger.
type rankingArguments struct {
	Start, End             time.Time
	ClosedStart, ClosedEnd time.Time
	ClosedFrom, ClosedTo   time.Time
	Limit                  int
}

func (r totalsReader) readRankings(dates DateRange) (parts []api.TopPart, mechanics []api.TopMechanic, err error) {
	closedDates, err := r.closeMonths(dates)
	if err != nil {
		return nil, nil, err
	}
	period, closedPeriod := r.getInterval(dates), r.getInterval(closedDates)
	arguments := rankingArguments{
		Start: period.Start, End: period.End,
		ClosedStart: closedPeriod.Start, ClosedEnd: closedPeriod.End,
		ClosedFrom: closedDates.From, ClosedTo: closedDates.To,
		Limit: rankingLength,
	}

	// These two queries take most of a report's time.
	var group sync.WaitGroup
	var partsErr, mechanicsErr error
	group.Go(func() { parts, partsErr = rankParts(r.db, arguments) })
	group.Go(func() { mechanics, mechanicsErr = rankMechanics(r.db, arguments) })
	group.Wait()
	return parts, mechanics, errors.Join(partsErr, mechanicsErr)
}

const isOutsideClosedMonths = `(
	created_at >= @Start AND created_at < @ClosedStart OR created_at >= @ClosedEnd AND created_at < @End)`

// rankParts orders parts by their number of scans.
func rankParts(db *gorm.DB, arguments rankingArguments) ([]api.TopPart, error) {
	var parts []api.TopPart
	err := db.Raw(`
		WITH totals AS (
			SELECT part_id, scan_count, points
			FROM report_part_month_totals WHERE month BETWEEN @ClosedFrom AND @ClosedTo
			UNION ALL
			SELECT part_id, count(*), sum(points)
			FROM ledger_entries WHERE type = 'scan' AND `+isOutsideClosedMonths+` GROUP BY part_id
		), ranking AS (
			SELECT part_id, sum(scan_count) AS scan_count, sum(points) AS points
			FROM totals GROUP BY part_id ORDER BY scan_count DESC, points DESC, part_id LIMIT @Limit
		)
		SELECT ranking.*, parts.name, parts.sku
		FROM ranking JOIN parts ON parts.id = ranking.part_id
		ORDER BY scan_count DESC, points DESC, part_id`, arguments).Find(&parts).Error
	if err != nil {
		return nil, fmt.Errorf("rank parts: %w", err)
	}
	return parts, nil
}

// rankMechanics orders mechanics by the points of their scans and referral bonuses.
func rankMechanics(db *gorm.DB, arguments rankingArguments) ([]api.TopMechanic, error) {
	var mechanics []api.TopMechanic
	err := db.Raw(`
		WITH totals AS (
			SELECT user_id, scan_count, earned_points AS points
			FROM month_totals WHERE month BETWEEN @ClosedFrom AND @ClosedTo
			UNION ALL
			SELECT user_id, (type = 'scan')::integer, points::bigint
			FROM ledger_entries WHERE type IN ('scan', 'referral') AND `+isOutsideClosedMonths+`
		), ranking AS (
			SELECT user_id, sum(scan_count) AS scan_count, sum(points) AS points
			FROM totals GROUP BY user_id ORDER BY points DESC, user_id LIMIT @Limit
		)
		SELECT ranking.*, users.name
		FROM ranking JOIN users ON users.id = ranking.user_id
		ORDER BY points DESC, user_id`, arguments).Find(&mechanics).Error
	if err != nil {
		return nil, fmt.Errorf("rank mechanics: %w", err)
	}
	return mechanics, nil
}
