package notification_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pinion/internal/api"
	"pinion/internal/model"
	"pinion/internal/pagination"
	"pinion/internal/push"
	"pinion/internal/service/notification"
	"pinion/internal/testdb"
)

func countUnread(t *testing.T, service *notification.Service, user model.User) int {
	t.Helper()
	unreadCount, err := service.CountUnread(t.Context(), user.ID)
	require.NoError(t, err)
	return unreadCount
}

func getPoints(item notification.InboxItem) int {
	return *item.Points
}

func TestListInbox_PaginatesNewestFirst(t *testing.T) {
	service, db := newService(t, push.DiscardSender{})
	mechanic := testdb.CreateMechanic(t, db)
	notifyUser(t, service, mechanic, 3)

	firstPage, err := service.ListInbox(t.Context(), mechanic.ID, pagination.Request{Limit: new(2)})
	require.NoError(t, err)
	lastPage, err := service.ListInbox(t.Context(), mechanic.ID, pagination.Request{Cursor: firstPage.NextCursor})
	require.NoError(t, err)

	assert.Equal(t, []int{3, 2}, pagination.ConvertItems(firstPage, getPoints))
	assert.Equal(t, []int{1}, pagination.ConvertItems(lastPage, getPoints))
}

func TestListInbox_OmitsOtherUsers(t *testing.T) {
	service, db := newService(t, push.DiscardSender{})
	notifyUser(t, service, testdb.CreateMechanic(t, db), 1)

	assert.Empty(t, listInbox(t, service, testdb.CreateMechanic(t, db)))
}

func TestListInbox_ReturnsCurrentMechanicName(t *testing.T) {
	service, db := newService(t, push.DiscardSender{})
	admin, mechanic := testdb.CreateAdmin(t, db), testdb.CreateMechanic(t, db)
	commitOutbox(t, service, func(outbox *notification.Outbox) { outbox.NotifyRegistrationSubmitted(mechanic) })

	require.NoError(t, db.Model(&mechanic).Update("name", "Ravi Kumar").Error)

	assert.Equal(t, new("Ravi Kumar"), listInbox(t, service, admin)[0].MechanicName)
}

func TestCountUnread_StopsAtMaximum(t *testing.T) {
	service, db := newService(t, push.DiscardSender{})
	mechanic := testdb.CreateMechanic(t, db)
	notifyUser(t, service, mechanic, 101)

	assert.Equal(t, 100, countUnread(t, service, mechanic))
}

func TestMarkRead_LeavesNewerNotificationsUnread(t *testing.T) {
	service, db := newService(t, push.DiscardSender{})
	mechanic := testdb.CreateMechanic(t, db)
	notifyUser(t, service, mechanic, 3)

	require.NoError(t, service.MarkRead(t.Context(), mechanic.ID, listInbox(t, service, mechanic)[1].ID))

	assert.Equal(t, 1, countUnread(t, service, mechanic))
	assert.Nil(t, listInbox(t, service, mechanic)[0].ReadAt)
}

func TestMarkRead_LeavesOtherUsersUnread(t *testing.T) {
	service, db := newService(t, push.DiscardSender{})
	reader, otherUser := testdb.CreateMechanic(t, db), testdb.CreateMechanic(t, db)
	notifyUser(t, service, otherUser, 1)
	notifyUser(t, service, reader, 1)

	require.NoError(t, service.MarkRead(t.Context(), reader.ID, listInbox(t, service, reader)[0].ID))

	assert.Equal(t, 1, countUnread(t, service, otherUser))
}

func TestMarkRead_RejectsNotificationOfOtherUser(t *testing.T) {
	service, db := newService(t, push.DiscardSender{})
	owner := testdb.CreateMechanic(t, db)
	notifyUser(t, service, owner, 1)

	err := service.MarkRead(t.Context(), testdb.CreateMechanic(t, db).ID, listInbox(t, service, owner)[0].ID)

	testdb.RequireRefusal(t, err, api.ErrorCodeNotFound)
}
