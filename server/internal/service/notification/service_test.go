package notification_test

import (
	"context"
	"errors"
	"log/slog"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"pinion/internal/model"
	"pinion/internal/pagination"
	"pinion/internal/push"
	"pinion/internal/push/pushtest"
	"pinion/internal/service/notification"
	"pinion/internal/testdb"
)

type senderFunc func(ctx context.Context) error

func (send senderFunc) Send(ctx context.Context, _ uuid.UUID, _, _ string) error {
	return send(ctx)
}

func newService(t *testing.T, sender push.Sender) (*notification.Service, *gorm.DB) {
	t.Helper()
	db := testdb.New(t)
	service := notification.NewService(db, testdb.NewClock().Now, sender, slog.New(slog.DiscardHandler))
	t.Cleanup(service.Close)
	return service, db
}

func commitOutbox(t *testing.T, service *notification.Service, fillOutbox func(*notification.Outbox)) {
	t.Helper()
	require.NoError(t, service.RunTransaction(t.Context(), func(_ *gorm.DB, outbox *notification.Outbox) error {
		fillOutbox(outbox)
		return nil
	}))
}

func notifyUser(t *testing.T, service *notification.Service, user model.User, notificationCount int) {
	t.Helper()
	commitOutbox(t, service, func(outbox *notification.Outbox) {
		for index := range notificationCount {
			outbox.NotifyPointsAdjusted(user.ID, index+1, "Opening balance")
		}
	})
}

func listInbox(t *testing.T, service *notification.Service, user model.User) []notification.InboxItem {
	t.Helper()
	page, err := service.ListInbox(t.Context(), user.ID, pagination.Request{})
	require.NoError(t, err)
	return page.Items
}

func TestRunTransaction_DiscardsOutboxOnRollback(t *testing.T) {
	var sendCount atomic.Int64
	service, db := newService(t, senderFunc(func(context.Context) error {
		sendCount.Add(1)
		return nil
	}))
	mechanic := testdb.CreateMechanic(t, db)
	expectedErr := errors.New("constraint violated")

	err := service.RunTransaction(t.Context(), func(_ *gorm.DB, outbox *notification.Outbox) error {
		outbox.NotifyAccountSuspended(mechanic.ID)
		return expectedErr
	})
	service.Close()

	require.ErrorIs(t, err, expectedErr)
	assert.Empty(t, listInbox(t, service, mechanic))
	assert.Zero(t, sendCount.Load())
}

func TestRunTransaction_RollsBackCauseWhenInsertFails(t *testing.T) {
	service, db := newService(t, push.DiscardSender{})

	err := service.RunTransaction(t.Context(), func(tx *gorm.DB, outbox *notification.Outbox) error {
		testdb.CreatePart(t, tx)
		outbox.NotifyAccountSuspended(model.NewID())
		return nil
	})

	require.Error(t, err)
	assert.ErrorIs(t, db.Take(&model.Part{}).Error, gorm.ErrRecordNotFound)
}

func TestRunTransaction_PushesInLanguageOfRecipient(t *testing.T) {
	recorder := &pushtest.Recorder{}
	service, db := newService(t, recorder)
	admin, mechanic := testdb.CreateAdmin(t, db), testdb.CreateMechanic(t, db, testdb.WithName("Ravi Kumar"))
	require.NoError(t, db.Model(&admin).Update("language", "hi").Error)

	commitOutbox(t, service, func(outbox *notification.Outbox) { outbox.NotifyRegistrationSubmitted(mechanic) })

	message := recorder.WaitForMessage(t, admin.ID)
	assert.Equal(t, "नया रजिस्ट्रेशन", message.Title)
	assert.Equal(t, "Ravi Kumar को आपकी मंज़ूरी का इंतज़ार है।", message.Body)
}

func TestRunTransaction_SendsRejectedRegistrationByPushOnly(t *testing.T) {
	recorder := &pushtest.Recorder{}
	service, db := newService(t, recorder)
	mechanic := testdb.CreateMechanic(t, db, func(user *model.User) { user.RejectReason = new("Outside our area") })

	commitOutbox(t, service, func(outbox *notification.Outbox) { outbox.NotifyRegistrationRejected(mechanic) })

	assert.Contains(t, recorder.WaitForMessage(t, mechanic.ID).Body, "Outside our area")
	assert.Empty(t, listInbox(t, service, mechanic))
}

func TestRunTransaction_SucceedsWhenSenderFails(t *testing.T) {
	service, db := newService(t, senderFunc(func(context.Context) error { return errors.New("connection refused") }))
	mechanic := testdb.CreateMechanic(t, db)

	notifyUser(t, service, mechanic, 1)

	assert.Len(t, listInbox(t, service, mechanic), 1)
}

func TestRunTransaction_ReturnsWhileSenderBlocks(t *testing.T) {
	sendContexts, releaseSignal := make(chan context.Context, 1), make(chan struct{})
	defer close(releaseSignal)
	service, db := newService(t, senderFunc(func(ctx context.Context) error {
		sendContexts <- ctx
		select {
		case <-releaseSignal:
		case <-ctx.Done():
		}
		return nil
	}))

	notifyUser(t, service, testdb.CreateMechanic(t, db), 1)

	assert.NoError(t, (<-sendContexts).Err(), "Send ended before RunTransaction returned")
}
