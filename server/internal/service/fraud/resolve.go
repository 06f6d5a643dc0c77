package fraud

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"pinion/internal/api"
	"pinion/internal/apperror"
	"pinion/internal/database"
	"pinion/internal/model"
	"pinion/internal/service/account"
	"pinion/internal/service/notification"
)

// SuspensionRequest resolves an alert by suspending one of its mechanics.
type SuspensionRequest struct {
	AlertID uuid.UUID
	// MechanicID is the mechanic who scanned, which is the default, or the first claimant.
	MechanicID *uuid.UUID
	Reason     *string
}

// DismissAlert closes an open alert without action. A later occurrence opens a new alert.
func (s *Service) DismissAlert(ctx context.Context, alertID uuid.UUID) (AlertDetail, error) {
	var alert AlertDetail
	err := s.notifications.RunTransaction(ctx, func(tx *gorm.DB, outbox *notification.Outbox) (err error) {
		alert, err = s.closeAlert(tx, outbox, alertID, model.AlertDismissed)
		return err
	})
	return alert, err
}

// SuspendMechanic marks an open alert as actioned, and suspends the mechanic if that mechanic is still active.
func (s *Service) SuspendMechanic(ctx context.Context, request SuspensionRequest) (AlertDetail, error) {
	alert, err := findAlertDetail(s.db.WithContext(ctx), request.AlertID)
	if err != nil {
		return AlertDetail{}, err
	}
	mechanicID, err := chooseMechanicID(alert.FraudAlert, request.MechanicID)
	if err != nil {
		return AlertDetail{}, err
	}
	err = s.notifications.RunTransaction(ctx, func(tx *gorm.DB, outbox *notification.Outbox) error {
		// Lock the mechanic before the alert, as a scan does: the reverse order deadlocks with a refused scan.
		query := tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Where("id = ?", mechanicID)
		mechanic, err := database.FindRequired[model.User](query, "mechanic", mechanicID)
		if err != nil {
			return err
		}
		if mechanic.Status == model.UserActive {
			if err := account.Suspend(tx, outbox, mechanicID, request.Reason, s.now()); err != nil {
				return err
			}
		}
		alert, err = s.closeAlert(tx, outbox, request.AlertID, model.AlertActioned)
		return err
	})
	return alert, err
}

func chooseMechanicID(alert model.FraudAlert, requestedID *uuid.UUID) (uuid.UUID, error) {
	if requestedID == nil || *requestedID == alert.UserID {
		return alert.UserID, nil
	}
	if alert.FirstClaimantID != nil && *requestedID == *alert.FirstClaimantID {
		return *requestedID, nil
	}
	return uuid.Nil, apperror.NewInvalidField("mechanicId", api.FieldErrorCodeInvalid,
		"mechanicId %s is not a mechanic of fraud alert %s", requestedID, alert.ID)
}

func (s *Service) closeAlert(
	tx *gorm.DB, outbox *notification.Outbox, alertID uuid.UUID, status model.AlertStatus,
) (AlertDetail, error) {
	update := tx.Where("id = ? AND status = 'open'", alertID).
		Updates(&model.FraudAlert{Status: status, ResolvedAt: new(s.now())})
	if update.Error != nil {
		return AlertDetail{}, fmt.Errorf("mark fraud alert %s as %s: %w", alertID, status, update.Error)
	}
	alert, err := findAlertDetail(tx, alertID)
	if err != nil {
		return AlertDetail{}, err
	}
	if update.RowsAffected == 0 {
		return AlertDetail{}, apperror.NewConflict(api.ErrorCodeStateConflict,
			"fraud alert %s is %s, expected open", alertID, alert.Status)
	}
	outbox.PublishToAdmin(api.TopicFraudAlerts)
	return alert, nil
}
