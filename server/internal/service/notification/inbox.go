package notification

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"pinion/internal/database"
	"pinion/internal/model"
	"pinion/internal/pagination"
)

// maxUnreadCount bounds the cost of CountUnread. The app displays this value as "99+".
const maxUnreadCount = 100

// InboxItem is a notification with the current values of the rows that it references.
type InboxItem struct {
	model.Notification
	MechanicName   *string
	FraudAlertType *model.AlertType
}

var newestFirst = pagination.Order[InboxItem, time.Time]{
	KeyColumn:    "notifications.created_at",
	IDColumn:     "notifications.id",
	IsDescending: true,
	GetPosition:  func(item InboxItem) (time.Time, uuid.UUID) { return item.CreatedAt, item.ID },
}

// ListInbox returns a page of the user's notifications, newest first.
func (s *Service) ListInbox(
	ctx context.Context, userID uuid.UUID, page pagination.Request,
) (pagination.Page[InboxItem], error) {
	query := s.db.WithContext(ctx).Table("notifications").
		Select("notifications.*, users.name AS mechanic_name, fraud_alerts.type AS fraud_alert_type").
		Joins("LEFT JOIN users ON users.id = notifications.mechanic_id").
		Joins("LEFT JOIN fraud_alerts ON fraud_alerts.id = notifications.fraud_alert_id").
		Where("notifications.user_id = ?", userID)
	return pagination.FindPage(query, page, newestFirst)
}

// CountUnread returns the number of the user's unread notifications, up to maxUnreadCount.
func (s *Service) CountUnread(ctx context.Context, userID uuid.UUID) (int, error) {
	db := s.db.WithContext(ctx)
	unreadRows := buildUnreadQuery(db, userID).Select("user_id").Limit(maxUnreadCount)
	var unreadCount int64
	if err := db.Table("(?) AS unread", unreadRows).Count(&unreadCount).Error; err != nil {
		return 0, fmt.Errorf("count unread notifications of user %s: %w", userID, err)
	}
	return int(unreadCount), nil
}

// MarkRead marks the notification throughID and all older ones. One that arrived after the reader's list stays unread.
func (s *Service) MarkRead(ctx context.Context, userID, throughID uuid.UUID) error {
	db := s.db.WithContext(ctx)
	query := db.Where("id = ? AND user_id = ?", throughID, userID)
	newest, err := database.FindRequired[model.Notification](query, "notification", throughID)
	if err != nil {
		return err
	}

	err = buildUnreadQuery(db, userID).Where("(created_at, id) <= (?, ?)", newest.CreatedAt, newest.ID).
		Update("read_at", s.now()).Error
	if err != nil {
		return fmt.Errorf("mark notifications through %s as read: %w", throughID, err)
	}
	return nil
}

func buildUnreadQuery(db *gorm.DB, userID uuid.UUID) *gorm.DB {
	return db.Model(&model.Notification{}).Where("user_id = ? AND read_at IS NULL", userID)
}
