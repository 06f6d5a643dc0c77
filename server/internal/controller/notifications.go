package controller

import (
	"context"

	"pinion/internal/api"
	"pinion/internal/middleware"
	"pinion/internal/pagination"
	"pinion/internal/service/notification"
)

// ListNotifications handles GET /notifications.
func (c *Controller) ListNotifications(
	ctx context.Context, request api.ListNotificationsRequestObject,
) (api.ListNotificationsResponseObject, error) {
	pageRequest := pagination.Request{Cursor: request.Params.Cursor, Limit: request.Params.Limit}
	page, err := c.Notifications.ListInbox(ctx, middleware.GetUser(ctx).ID, pageRequest)
	if err != nil {
		return nil, err
	}
	return api.ListNotifications200JSONResponse{
		Items:      pagination.ConvertItems(page, convertNotification),
		NextCursor: page.NextCursor,
	}, nil
}

// GetUnreadCount handles GET /notifications/unread-count.
func (c *Controller) GetUnreadCount(
	ctx context.Context, _ api.GetUnreadCountRequestObject,
) (api.GetUnreadCountResponseObject, error) {
	unreadCount, err := c.Notifications.CountUnread(ctx, middleware.GetUser(ctx).ID)
	if err != nil {
		return nil, err
	}
	return api.GetUnreadCount200JSONResponse{UnreadCount: unreadCount}, nil
}

// MarkNotificationsRead handles POST /notifications/read.
func (c *Controller) MarkNotificationsRead(
	ctx context.Context, request api.MarkNotificationsReadRequestObject,
) (api.MarkNotificationsReadResponseObject, error) {
	if err := c.Notifications.MarkRead(ctx, middleware.GetUser(ctx).ID, request.Body.ThroughID); err != nil {
		return nil, err
	}
	return api.MarkNotificationsRead204Response{}, nil
}

func convertNotification(item notification.InboxItem) api.Notification {
	return api.Notification{
		ID:        item.ID,
		Type:      api.NotificationType(item.Type),
		IsRead:    item.ReadAt != nil,
		CreatedAt: item.CreatedAt,
		Parameters: api.NotificationParameters{
			MechanicID:     item.MechanicID,
			MechanicName:   item.MechanicName,
			ClaimID:        item.ClaimID,
			FraudAlertID:   item.FraudAlertID,
			FraudAlertType: (*api.FraudAlertType)(item.FraudAlertType),
			Points:         item.Points,
			Note:           item.Note,
		},
	}
}
