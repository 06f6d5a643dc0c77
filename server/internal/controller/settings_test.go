package controller_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"pinion/internal/api"
	"pinion/internal/apitest"
)

func TestGetDistributor_ReportsEmptySystem(t *testing.T) {
	response := apitest.NewServer(t).NewClient().Get("/distributor")

	assert.False(t, apitest.Decode[api.Distributor](response, http.StatusOK).IsSetUp)
}

func TestGetDistributor_TakesNameAndTimeZoneFromFirstAccount(t *testing.T) {
	server := apitest.NewServer(t)
	request := accountRegistration
	request.ShopName, request.TimeZone = "Deccan Auto Spares ", new("Asia/Kathmandu")
	registerAccount(server, request)

	actual := apitest.Decode[api.Distributor](server.NewClient().Get("/distributor"), http.StatusOK)

	assert.Equal(t, api.Distributor{
		IsSetUp: true, Name: "Deccan Auto Spares", TimeZone: "Asia/Kathmandu", ReferralBonus: 100, MinRedeem: 500,
	}, actual)
}

func TestUpdateSettings_StoresEveryValue(t *testing.T) {
	client := apitest.NewServer(t).SignInNewAdmin()
	expected := api.Settings{
		DistributorName: "Deccan Auto Spares",
		SupportPhone:    new("02026123456"),
		TimeZone:        "Asia/Dubai",
		ReferralBonus:   0,
		MinRedeem:       250,
		PaisePerPoint:   new(25),
	}

	client.Patch("/admin/settings", api.UpdateSettingsRequest{
		DistributorName: &expected.DistributorName,
		SupportPhone:    new("020-2612 3456"),
		TimeZone:        &expected.TimeZone,
		ReferralBonus:   &expected.ReferralBonus,
		MinRedeem:       &expected.MinRedeem,
		PaisePerPoint:   expected.PaisePerPoint,
	}).RequireStatus(http.StatusOK)

	assert.Equal(t, expected, apitest.Decode[api.Settings](client.Get("/admin/settings"), http.StatusOK))
}
