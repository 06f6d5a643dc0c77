package ledger_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pinion/internal/testdb"
)

func TestVerify_ReportsMismatch(t *testing.T) {
	for statement, expected := range map[string]string{
		"UPDATE users SET balance = 7 WHERE role = 'mechanic'":           `^user .* is \(7,1,600,.* expected \(100,1,600,`,
		"UPDATE users SET scan_count = 1 WHERE role = 'admin'":           `^user .* is \(0,1,0,\), expected \(0,0,0,\)`,
		"UPDATE month_totals SET earned_points = 7":                      `2026-03-01: .* is \(1,7,.* expected \(1,600,`,
		"DELETE FROM month_totals":                                       `month 2026-03-01: .* is \(,,\)`,
		"UPDATE claims SET status = 'rejected', settled_at = created_at": `^claim .* rejected with 500 points.* -500`,

		"UPDATE codes SET status = 'unclaimed', claimed_by = NULL, claimed_at = NULL": `^code .* claimed_by is NULL`,
	} {
		t.Run(statement, func(t *testing.T) {
			f := newFixture(t)
			f.createClaim(f.createMechanicWithPoints(600), 500)

			f.executeSQL(statement)

			mismatches := f.listMismatches()
			require.Len(t, mismatches, 1)
			assert.Regexp(t, expected, mismatches[0])
		})
	}
}

func TestSchema_RejectsChangeThatCorruptsPoints(t *testing.T) {
	f := newFixture(t)
	f.createClaim(f.createMechanicWithPoints(600, testdb.WithReferrer(f.createMechanic())), 500)
	const duplicateEntry = `
		INSERT INTO ledger_entries
			(id, user_id, created_at, balance_after, points, type, code_id, part_id, claim_id, referred_user_id)
		SELECT gen_random_uuid(), user_id, created_at, 0, points, type, code_id, part_id, claim_id, referred_user_id
		FROM ledger_entries WHERE type = `

	for statement, expected := range map[string]string{
		"UPDATE ledger_entries SET points = 1": "append-only",
		"DELETE FROM ledger_entries":           "append-only",
		"TRUNCATE ledger_entries":              "append-only",
		"UPDATE users SET balance = -1":        "users_balance_check",
		duplicateEntry + "'scan'":              "ledger_entries_code_id_key",
		duplicateEntry + "'referral'":          "ledger_entries_referred_user_id_key",
		duplicateEntry + "'claim_reserve'":     "ledger_entries_claim_id_key",
	} {
		assert.ErrorContains(t, f.db.Exec(statement).Error, expected)
	}
}
