package report

import (
	"context"
	"fmt"

	"github.com/oapi-codegen/runtime/types"
	"gorm.io/gorm"

	"pinion/internal/api"
	"pinion/internal/apperror"
)

const maxReportDayCount = 366

// GetReport returns the figures of dates, which spans at most 366 days.
func (s *Service) GetReport(ctx context.Context, dates DateRange) (api.Report, error) {
	if err := dates.checkOrder(); err != nil {
		return api.Report{}, err
	}
	if dayCount := dates.countDays(); dayCount > maxReportDayCount {
		return api.Report{}, apperror.NewInvalidField("to", api.FieldErrorCodeRangeTooLong,
			"range of %d days exceeds maximum %d", dayCount, maxReportDayCount)
	}
	reader, err := s.newTotalsReader(ctx)
	if err != nil {
		return api.Report{}, err
	}

	report, err := reader.sumPoints(dates)
	if err != nil {
		return api.Report{}, err
	}
	previous, err := reader.sumPoints(dates.getPrevious())
	if err != nil {
		return api.Report{}, err
	}
	report.PreviousPeriod.PointsIssued = previous.PointsIssued
	report.PreviousPeriod.PointsRedeemed = previous.PointsRedeemed

	if report.TopParts, report.TopMechanics, err = reader.readRankings(dates); err != nil {
		return api.Report{}, err
	}
	if report.NewMechanicCount, err = countNewMechanics(reader.db, reader.getInterval(dates)); err != nil {
		return api.Report{}, err
	}
	if report.PointsOutstanding, err = sumOutstandingPoints(reader.db); err != nil {
		return api.Report{}, err
	}
	return report, nil
}

// sumPoints returns a report that holds the points issued and redeemed on dates, and their scan counts.
func (r totalsReader) sumPoints(dates DateRange) (api.Report, error) {
	dayTotals, err := r.readDayTotals(dates)
	if err != nil {
		return api.Report{}, err
	}
	report := api.Report{ScansPerDay: listScanCounts(dayTotals)}
	for _, total := range dayTotals {
		report.ScanCount += total.ScanCount
		report.PointsIssued += total.IssuedPoints
	}

	err = r.db.Raw(`
		SELECT coalesce(sum(points), 0) FROM claims
		WHERE status = 'paid' AND settled_at >= @Start AND settled_at < @End`, r.getInterval(dates),
	).Find(&report.PointsRedeemed).Error
	if err != nil {
		return api.Report{}, fmt.Errorf("sum paid claims: %w", err)
	}
	return report, nil
}

func listScanCounts(dayTotals []dayTotal) []api.DailyScanCount {
	scanCounts := make([]api.DailyScanCount, len(dayTotals))
	for index, total := range dayTotals {
		scanCounts[index] = api.DailyScanCount{Date: types.Date{Time: total.Day}, ScanCount: total.ScanCount}
	}
	return scanCounts
}

func countNewMechanics(db *gorm.DB, period interval) (int, error) {
	var mechanicCount int
	err := db.Raw(`
		SELECT count(*) FROM users
		WHERE role = 'mechanic' AND status <> 'rejected' AND created_at >= @Start AND created_at < @End`, period,
	).Find(&mechanicCount).Error
	if err != nil {
		return 0, fmt.Errorf("count new mechanics: %w", err)
	}
	return mechanicCount, nil
}

// sumOutstandingPoints returns what the distributor owes now: all balances, and the points that open claims reserve.
func sumOutstandingPoints(db *gorm.DB) (int, error) {
	var points int
	err := db.Raw(`
		SELECT (SELECT coalesce(sum(balance), 0) FROM users)
			+ (SELECT coalesce(sum(points), 0) FROM claims WHERE status = 'open')`).Find(&points).Error
	if err != nil {
		return 0, fmt.Errorf("sum outstanding points: %w", err)
	}
	return points, nil
}
