package report

// Number formats. The text format keeps "=name" and a mobile's leading digits as typed, also when the cell is edited.
const (
	textFormat      = "@"
	integerFormat   = "0"
	rupeeFormat     = "0.00"
	timestampFormat = "yyyy-mm-dd hh:mm"
)

// sheet defines one sheet of the export as a query. Its SQL may use @Start and @End.
type sheet struct {
	name    string
	columns []column
	// source is a FROM item that has one row for each row of the sheet. joins only adds columns to it.
	source  string
	joins   string
	orderBy string
}

type column struct {
	title        string
	expression   string
	numberFormat string
	width        float64
}

var (
	// The end of its id tells one deleted account from another.
	mechanicNameColumn = column{
		"Mechanic",
		"CASE users.status WHEN 'deleted' THEN 'Deleted account ' || right(users.id::text, 6) ELSE users.name END",
		textFormat, 28,
	}
	mobileColumn = column{"Mobile", "users.mobile", textFormat, 13}
)

var exportSheets = []sheet{mechanicsSheet, scansSheet, claimsSheet, bonusesSheet}

// In each row, the opening balance and the five movements sum to the closing balance.
var mechanicsSheet = sheet{
	name: "Mechanics",
	columns: []column{
		mechanicNameColumn,
		mobileColumn,
		{"Shop", "users.shop_name", textFormat, 28},
		{"City", "users.city", textFormat, 16},
		{"Opening balance", "coalesce(totals.opening_balance, 0)", integerFormat, 17},
		{"Scan points", "coalesce(totals.scan_points, 0)", integerFormat, 13},
		{"Referral bonuses", "coalesce(totals.referral_points, 0)", integerFormat, 17},
		{"Adjustments", "coalesce(totals.adjusted_points, 0)", integerFormat, 13},
		{"Claimed", "coalesce(totals.reserved_points, 0)", integerFormat, 11},
		{"Rejected claims", "coalesce(totals.released_points, 0)", integerFormat, 16},
		{"Closing balance", "coalesce(totals.closing_balance, 0)", integerFormat, 16},
	},
	source: `(
		SELECT * FROM users WHERE role = 'mechanic' AND status NOT IN ('pending', 'rejected')
	) AS users`,
	joins: `LEFT JOIN (
		SELECT user_id,
			sum(points) FILTER (WHERE created_at < @Start) AS opening_balance,
			sum(points) FILTER (WHERE created_at >= @Start AND type = 'scan') AS scan_points,
			sum(points) FILTER (WHERE created_at >= @Start AND type = 'referral') AS referral_points,
			sum(points) FILTER (WHERE created_at >= @Start AND type = 'adjustment') AS adjusted_points,
			sum(points) FILTER (WHERE created_at >= @Start AND type = 'claim_reserve') AS reserved_points,
			sum(points) FILTER (WHERE created_at >= @Start AND type = 'claim_release') AS released_points,
			sum(points) AS closing_balance
		FROM ledger_entries WHERE created_at < @End GROUP BY user_id
	) AS totals ON totals.user_id = users.id`,
	orderBy: "users.status = 'deleted', lower(users.name), users.id",
}

var scansSheet = sheet{
	name: "Scans",
	columns: []column{
		{"Scanned on", "entries.created_at", timestampFormat, 17},
		mechanicNameColumn,
		mobileColumn,
		{"Part", "parts.name", textFormat, 34},
		{"SKU", "parts.sku", textFormat, 16},
		{"Batch", "batches.name", textFormat, 34},
		{"Short code", "codes.short_code", textFormat, 13},
		{"Points", "entries.points", integerFormat, 9},
	},
	source: `(
		SELECT * FROM ledger_entries WHERE type = 'scan' AND created_at >= @Start AND created_at < @End
	) AS entries`,
	joins: `JOIN users ON users.id = entries.user_id
		JOIN parts ON parts.id = entries.part_id
		JOIN codes ON codes.id = entries.code_id
		JOIN batches ON batches.id = codes.batch_id`,
	orderBy: "entries.created_at, entries.id",
}

// A claim is listed in the range of its request and in that of its settlement.
var claimsSheet = sheet{
	name: "Claims",
	columns: []column{
		{"Claimed on", "claims.created_at", timestampFormat, 17},
		mechanicNameColumn,
		mobileColumn,
		{"Points", "claims.points", integerFormat, 9},
		{"Amount (₹)", "claims.amount_paise::float8 / 100", rupeeFormat, 12},
		{"UPI ID", "claims.upi_id", textFormat, 28},
		{"Status", "initcap(claims.status)", textFormat, 10},
		{"Settled on", "claims.settled_at", timestampFormat, 17},
		{"Note or reason", "claims.note", textFormat, 40},
	},
	source: `(
		SELECT * FROM claims
		WHERE created_at >= @Start AND created_at < @End OR settled_at >= @Start AND settled_at < @End
	) AS claims`,
	joins:   "JOIN users ON users.id = claims.user_id",
	orderBy: "claims.created_at, claims.id",
}

var bonusesSheet = sheet{
	name: "Bonuses and adjustments",
	columns: []column{
		{"Date", "entries.created_at", timestampFormat, 17},
		mechanicNameColumn,
		mobileColumn,
		{"Type", "CASE entries.type WHEN 'referral' THEN 'Referral bonus' ELSE 'Adjustment' END", textFormat, 15},
		{"Points", "entries.points", integerFormat, 9},
		{"Reason", "entries.reason", textFormat, 40},
	},
	source: `(
		SELECT * FROM ledger_entries
		WHERE type IN ('referral', 'adjustment') AND created_at >= @Start AND created_at < @End
	) AS entries`,
	joins:   "JOIN users ON users.id = entries.user_id",
	orderBy: "entries.created_at, entries.id",
}
