package report

import (
	"context"
	"fmt"

	"pinion/internal/api"
)

const summaryDayCount = 7

// GetSummary returns the figures of the admin's home screen.
func (s *Service) GetSummary(ctx context.Context) (api.Summary, error) {
	reader, err := s.newTotalsReader(ctx)
	if err != nil {
		return api.Summary{}, err
	}
	today := reader.getToday()
	dayTotals, err := reader.readDayTotals(DateRange{From: today.AddDate(0, 0, 1-summaryDayCount), To: today})
	if err != nil {
		return api.Summary{}, err
	}

	summary := api.Summary{ScansPerDay: listScanCounts(dayTotals), TodayScanCount: dayTotals[summaryDayCount-1].ScanCount}
	err = reader.db.Raw(`
		SELECT pending_users.*, open_claims.*, open_alerts.*,
			(SELECT support_phone IS NOT NULL FROM settings),
			EXISTS (SELECT FROM batches),
			EXISTS (SELECT FROM users WHERE role = 'mechanic' AND status NOT IN ('pending', 'rejected'))
		FROM (SELECT count(*), min(created_at) FROM users WHERE status = 'pending') AS pending_users,
			(SELECT count(*), coalesce(sum(points), 0) FROM claims WHERE status = 'open') AS open_claims,
			(SELECT count(*), count(*) FILTER (WHERE created_at >= ?) AS today_count
				FROM fraud_alerts WHERE status = 'open') AS open_alerts`, reader.getDayStart(today),
	).Row().Scan(
		&summary.PendingRegistrationCount, &summary.OldestPendingAt,
		&summary.OpenClaimCount, &summary.OpenClaimPoints,
		&summary.OpenFraudAlertCount, &summary.TodayFraudAlertCount,
		&summary.FirstSteps.HasSupportPhone, &summary.FirstSteps.HasBatch, &summary.FirstSteps.HasMechanic,
	)
	if err != nil {
		return api.Summary{}, fmt.Errorf("count pending registrations, open claims and open alerts: %w", err)
	}
	return summary, nil
}
