package report_test

import (
	"database/sql"
	"math/rand/v2"
	"testing"
	"time"

	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/require"

	"pinion/internal/api"
	"pinion/internal/model"
	"pinion/internal/testdb"
)

// referenceTables assigns rows to local dates in SQL, independently of the service's calendar.
const referenceTables = `
	WITH earnings AS (
		SELECT *, (created_at AT TIME ZONE 'Asia/Kolkata')::date AS day
		FROM ledger_entries WHERE type IN ('scan', 'referral')
	), payments AS (
		SELECT *, (settled_at AT TIME ZONE 'Asia/Kolkata')::date AS day FROM claims WHERE status = 'paid'
	), days AS (
		SELECT generate_series(CAST(@from AS date), CAST(@to AS date), '1 day')::date AS day
	), previous_days AS (
		SELECT day - (count(*) OVER ())::integer AS day FROM days
	) `

// aggregateLedger computes a report directly from the ledger, without any stored total.
func (f fixture) aggregateLedger(from, to string) api.Report {
	var expected api.Report
	var scanCounts []int
	for query, destination := range map[string]any{
		"SELECT coalesce(sum(points), 0) FROM earnings JOIN days USING (day)":     &expected.PointsIssued,
		"SELECT coalesce(sum(points), 0) FROM payments JOIN days USING (day)":     &expected.PointsRedeemed,
		"SELECT count(*) FROM earnings JOIN days USING (day) WHERE type = 'scan'": &expected.ScanCount,

		`SELECT (SELECT sum(points) FROM earnings JOIN previous_days USING (day)) AS points_issued,
			(SELECT sum(points) FROM payments JOIN previous_days USING (day)) AS points_redeemed`: &expected.PreviousPeriod,

		`SELECT coalesce(sum(points), 0) - (SELECT coalesce(sum(points), 0) FROM payments)
		FROM ledger_entries WHERE claim_id IS NULL`: &expected.PointsOutstanding,

		`SELECT count(code_id) FROM days LEFT JOIN earnings USING (day) GROUP BY day ORDER BY day`: &scanCounts,

		`SELECT part_id, name, sku, count(*) AS scan_count, sum(points) AS points
		FROM earnings JOIN days USING (day) JOIN parts ON parts.id = part_id
		GROUP BY 1, 2, 3 ORDER BY 4 DESC, 5 DESC, 1 LIMIT 10`: &expected.TopParts,

		`SELECT user_id, name, count(code_id) AS scan_count, sum(points) AS points
		FROM earnings JOIN days USING (day) JOIN users ON users.id = user_id
		GROUP BY 1, 2 ORDER BY 4 DESC, 1 LIMIT 10`: &expected.TopMechanics,

		`SELECT count(*) FROM users JOIN days ON day = (created_at AT TIME ZONE 'Asia/Kolkata')::date
		WHERE role = 'mechanic' AND status <> 'rejected'`: &expected.NewMechanicCount,
	} {
		result := f.DB.Raw(referenceTables+query, sql.Named("from", from), sql.Named("to", to)).Find(destination)
		require.NoError(f.t, result.Error)
	}
	for index, scanCount := range scanCounts {
		date := types.Date{Time: f.parseDates(from, to).From.AddDate(0, 0, index)}
		expected.ScansPerDay = append(expected.ScansPerDay, api.DailyScanCount{Date: date, ScanCount: scanCount})
	}
	return expected
}

func TestGetReport_EqualsDirectAggregationWhileLedgerGrows(t *testing.T) {
	f := newFixture(t)
	random := rand.New(rand.NewPCG(1, 2))
	mechanics := []model.User{f.createMechanic()}
	parts := make([]model.Part, 14)
	for index := range parts {
		parts[index] = testdb.CreatePart(t, f.DB)
	}

	for range 40 {
		for range 5 {
			// Steps of whole quarter days put one event in four exactly on local midnight.
			f.Clock.Advance(time.Duration(random.IntN(8)) * 6 * time.Hour)
			mechanic := mechanics[random.IntN(len(mechanics))]
			_, codes := testdb.CreateBatch(t, f.DB, parts[random.IntN(len(parts))], 500+random.IntN(500), 1)
			require.NoError(t, f.scanToken(mechanic, codes[0].Token))
			switch random.IntN(10) {
			case 0:
				mechanics = append(mechanics, f.createMechanic(testdb.WithReferrer(mechanic)))
			case 1:
				f.createClaim(mechanic, 500)
			case 2:
				f.payClaim(f.createClaim(mechanic, 500))
			case 3:
				f.rejectClaim(f.createClaim(mechanic, 500))
			case 4:
				f.adjustPoints(mechanic, -100)
			}
		}

		lastDay := f.Clock.Now().AddDate(0, 0, 10-random.IntN(30))
		from, to := lastDay.AddDate(0, 0, -random.IntN(120)).Format(time.DateOnly), lastDay.Format(time.DateOnly)
		require.Equal(t, f.aggregateLedger(from, to), f.getReport(from, to), "%s to %s at %s", from, to, f.Clock.Now())
	}
}
