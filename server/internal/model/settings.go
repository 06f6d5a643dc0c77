package model

// Settings is the distributor's configuration. Its table holds exactly one row.
type Settings struct {
	ID              int
	DistributorName string
	SupportPhone    *string
	// TimeZone is an IANA name.
	TimeZone      string
	ReferralBonus int
	MinRedeem     int
	PaisePerPoint *int
}
