package seed

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"

	"pinion/internal/apperror"
	"pinion/internal/model"
	"pinion/internal/randomcode"
	"pinion/internal/service/fraud"
	"pinion/internal/service/ledger"
)

// A burst exceeds the rapid_scans threshold of 20 scans in 10 minutes.
const (
	burstScanCount    = 23
	burstScanInterval = 15 * time.Second
)

// scheduleFraudAlerts leaves one open alert of each type, and a dismissed one.
func (s *seeder) scheduleFraudAlerts(mechanics []*demoUser) {
	s.scheduleUnknownCode(mechanics[9], 31, "https://parts.example/warranty/48213")
	s.scheduleResolution(mechanics[9], 30, func(ctx context.Context, alertID uuid.UUID) (fraud.AlertDetail, error) {
		return s.services.Fraud.DismissAlert(ctx, alertID)
	})

	s.scheduleScanBurst(mechanics[27], 4)
	for daysAgo := 1; daysAgo <= 3; daysAgo++ {
		s.scheduleUnknownCode(mechanics[4], daysAgo, randomcode.FormatQRPayload(randomcode.NewToken()))
	}
	s.addStep(s.pickBusinessTime(1), func(ctx context.Context) error {
		var code model.Code
		if err := s.db.WithContext(ctx).First(&code, "status = ?", model.CodeVoided).Error; err != nil {
			return err
		}
		return s.scanRefusedPayload(ctx, mechanics[4], randomcode.FormatQRPayload(code.Token))
	})

	var claimedCode model.Code
	s.addStep(s.pickBusinessTime(4), func(ctx context.Context) (err error) {
		claimedCode, err = s.scanNextCode(ctx, mechanics[27])
		return err
	})
	s.addStep(s.pickElapsedTime(0), func(ctx context.Context) error {
		return s.scanRefusedPayload(ctx, mechanics[5], randomcode.FormatQRPayload(claimedCode.Token))
	})
}

// scheduleSuspendedLogin adds a mechanic who is suspended from a rapid_scans alert, and then debited.
func (s *seeder) scheduleSuspendedLogin(login Login) {
	mechanic := newLoginUser(login, "Bhosale Auto Centre", "Solapur")
	s.scheduleApprovedRegistration(mechanic, 70)
	s.scheduleScans(mechanic, 70, 8, 0.3)
	s.scheduleScanBurst(mechanic, 7)
	s.scheduleResolution(mechanic, 6, func(ctx context.Context, alertID uuid.UUID) (fraud.AlertDetail, error) {
		reason := "Labels were scanned on parts that were not sold."
		return s.services.Fraud.SuspendMechanic(ctx, fraud.SuspensionRequest{AlertID: alertID, Reason: &reason})
	})
	s.scheduleAdjustment(mechanic, 5, -200, "Points from unsold stock")
}

func (s *seeder) scheduleScanBurst(mechanic *demoUser, daysAgo int) {
	startTime := s.pickBusinessTime(daysAgo)
	for index := range burstScanCount {
		s.scheduleScan(mechanic, startTime.Add(time.Duration(index)*burstScanInterval))
	}
}

func (s *seeder) scheduleUnknownCode(mechanic *demoUser, daysAgo int, payload string) {
	s.addStep(s.pickBusinessTime(daysAgo), func(ctx context.Context) error {
		return s.scanRefusedPayload(ctx, mechanic, payload)
	})
}

// scheduleResolution calls resolveAlert with the open alert of mechanic.
func (s *seeder) scheduleResolution(
	mechanic *demoUser, daysAgo int, resolveAlert func(context.Context, uuid.UUID) (fraud.AlertDetail, error),
) {
	s.addStep(s.pickBusinessTime(daysAgo), func(ctx context.Context) error {
		var alert model.FraudAlert
		err := s.db.WithContext(ctx).Take(&alert, "user_id = ? AND status = ?", mechanic.ID, model.AlertOpen).Error
		if err != nil {
			return err
		}
		_, err = resolveAlert(ctx, alert.ID)
		return err
	})
}

// scanRefusedPayload ignores the refusal, which is what raises the alert.
func (s *seeder) scanRefusedPayload(ctx context.Context, mechanic *demoUser, payload string) error {
	_, err := s.services.Ledger.ClaimCode(ctx, ledger.ScanRequest{MechanicID: mechanic.ID, Payload: &payload})
	if _, isRefusal := errors.AsType[*apperror.Error](err); isRefusal {
		return nil
	}
	return err
}
