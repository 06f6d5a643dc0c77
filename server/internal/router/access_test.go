package router_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"pinion/internal/api"
	"pinion/internal/apitest"
	"pinion/internal/testdb"
)

func TestAccess_OnlyListedOperationsAreOpenToNonAdmins(t *testing.T) {
	actual := map[string][]string{}
	for _, target := range listOperations(t) {
		actual[target.access] = append(actual[target.access], target.method+" "+target.path)
	}

	assert.ElementsMatch(t, []string{
		"GET /healthz", "GET /readyz", "GET /distributor", "POST /auth/register", "POST /auth/login",
		"GET /exports/{exportToken}",
	}, actual["public"])
	assert.ElementsMatch(t, []string{
		"POST /auth/refresh", "POST /auth/logout", "GET /me", "PATCH /me", "PUT /me/pin", "GET /leaderboard",
		"GET /notifications", "GET /notifications/unread-count", "POST /notifications/read",
	}, actual["signed_in"])
	assert.ElementsMatch(t, []string{
		"PUT /me/upi", "POST /me/deletion", "GET /referrals", "POST /scan", "GET /wallet", "GET /history", "POST /claims",
	}, actual["mechanic"])
}

func TestAccess_AgreesWithDeclaredSecurity(t *testing.T) {
	for _, target := range listOperations(t) {
		isSecurityDisabled := target.Security != nil && len(*target.Security) == 0

		assert.Equal(t, target.access == "public", isSecurityDisabled, target.OperationID)
	}
}

func TestAccess_AdmitsDeclaredRole(t *testing.T) {
	server := newSampleServer(t)
	for _, target := range listOperations(t) {
		request := server.buildSample(target)

		response := target.sendRequest(request.client, request.values)

		assert.Less(t, response.Status, http.StatusMultipleChoices, response)
	}
}

func TestAccess_RefusesMissingOrInvalidToken(t *testing.T) {
	server := newSampleServer(t)
	for _, target := range listOperations(t) {
		if target.access == "public" {
			continue
		}
		request := server.buildSample(target)

		for _, client := range []apitest.Client{server.NewClient(), server.NewClient().WithToken("invalid")} {
			target.sendRequest(client, request.values).RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
		}
	}
}

func TestAccess_RefusesOtherRole(t *testing.T) {
	server := newSampleServer(t)
	refusedClients := map[string]apitest.Client{
		"admin":    server.SignIn(testdb.CreateMechanic(t, server.DB)),
		"mechanic": server.adminClient,
	}
	for _, target := range listOperations(t) {
		if client, hasRole := refusedClients[target.access]; hasRole {
			response := target.sendRequest(client, server.buildSample(target).values)

			response.RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
		}
	}
}
