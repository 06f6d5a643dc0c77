package controller_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pinion/internal/api"
	"pinion/internal/apitest"
	"pinion/internal/testdb"
)

func getNewestNotification(t *testing.T, client apitest.Client) api.Notification {
	t.Helper()
	page := apitest.Decode[api.NotificationPage](client.Get("/notifications?limit=1"), http.StatusOK)
	require.Len(t, page.Items, 1)
	return page.Items[0]
}

func getUnreadCount(client apitest.Client) int {
	return apitest.Decode[api.UnreadCount](client.Get("/notifications/unread-count"), http.StatusOK).UnreadCount
}

func TestListNotifications_ReturnsPointsAndReasonOfAdjustment(t *testing.T) {
	server := apitest.NewServer(t)
	mechanic := testdb.CreateMechanic(t, server.DB)
	body := map[string]any{"points": 350, "reason": "Opening balance"}
	server.SignInNewAdmin().Post("/admin/mechanics/"+mechanic.ID.String()+"/adjustments", body).
		RequireStatus(http.StatusCreated)

	actual := getNewestNotification(t, server.SignIn(mechanic))

	assert.Equal(t, api.NotificationTypePointsAdjusted, actual.Type)
	assert.Equal(t, api.NotificationParameters{Points: new(350), Note: new("Opening balance")}, actual.Parameters)
}

func TestListNotifications_ReturnsMechanicAndTypeOfFraudAlert(t *testing.T) {
	server := apitest.NewServer(t)
	admin, mechanic := server.SignInNewAdmin(), testdb.CreateMechanic(t, server.DB)
	server.SignIn(mechanic).Post("/scan", api.ScanRequest{Payload: new("other")}).RequireStatus(http.StatusNotFound)

	actual := getNewestNotification(t, admin)

	assert.Equal(t, &mechanic.Name, actual.Parameters.MechanicName)
	assert.Equal(t, new(api.FraudAlertTypeUnknownCode), actual.Parameters.FraudAlertType)
}

func TestMarkNotificationsRead_ClearsUnreadCount(t *testing.T) {
	server := apitest.NewServer(t)
	mechanic := testdb.CreateMechanic(t, server.DB)
	server.SignInNewAdmin().Post("/admin/mechanics/"+mechanic.ID.String()+"/suspend", nil).RequireStatus(http.StatusOK)
	client := server.SignIn(mechanic)
	require.Equal(t, 1, getUnreadCount(client))

	client.Post("/notifications/read", api.MarkReadRequest{ThroughID: getNewestNotification(t, client).ID}).
		RequireStatus(http.StatusNoContent)

	assert.Zero(t, getUnreadCount(client))
	assert.True(t, getNewestNotification(t, client).IsRead)
}
