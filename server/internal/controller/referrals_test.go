package controller_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"pinion/internal/api"
	"pinion/internal/apitest"
	"pinion/internal/testdb"
)

func TestListReferrals_ShowsBonusAfterFirstScan(t *testing.T) {
	server := apitest.NewServer(t)
	referrer := testdb.CreateMechanic(t, server.DB)
	referred := testdb.CreateMechanic(t, server.DB, testdb.WithReferrer(referrer))
	code := testdb.CreateCode(t, server.DB, 50)
	server.SignIn(referred).Post("/scan", api.ScanRequest{Token: &code.Token}).RequireStatus(http.StatusOK)

	actual := apitest.Decode[api.ReferralPage](server.SignIn(referrer).Get("/referrals"), http.StatusOK)

	assert.Equal(t, api.ReferralPage{
		Items: []api.Referral{{
			ID:          referred.ID,
			Name:        referred.Name,
			Progress:    api.ReferralProgressBonusPaid,
			BonusPoints: new(100),
			CreatedAt:   referred.CreatedAt,
		}},
		ReferredCount:    1,
		BonusPaidCount:   1,
		TotalBonusPoints: 100,
	}, actual)
}
