package seed

import (
	"context"
	"fmt"
	"time"

	"pinion/internal/model"
	"pinion/internal/service/ledger"
)

// claimIncrement is the default minimum redemption. Every demo claim is a multiple of it.
const claimIncrement = 500

// weekdayFactors scales the scan rate, from Sunday to Saturday.
var weekdayFactors = [7]float64{0.35, 0.9, 1, 1, 1.05, 1.2, 1.5}

// scheduleScans adds scansPerDay scans on average to each date from firstDaysAgo to lastDaysAgo.
func (s *seeder) scheduleScans(mechanic *demoUser, firstDaysAgo, lastDaysAgo int, scansPerDay float64) {
	for daysAgo := firstDaysAgo; daysAgo >= lastDaysAgo; daysAgo-- {
		meanCount := scansPerDay * weekdayFactors[s.getTime(daysAgo, openingHour).Weekday()]
		for range int(meanCount + s.random.Float64()) {
			s.scheduleScan(mechanic, s.pickBusinessTime(daysAgo))
		}
	}
}

// scheduleScanThisMonth puts mechanic on this month's leaderboard, even on the first day of the month.
func (s *seeder) scheduleScanThisMonth(mechanic *demoUser, joinDaysAgo int) {
	s.scheduleScan(mechanic, s.pickElapsedTime(s.random.IntN(min(s.endTime.Day(), joinDaysAgo))))
}

func (s *seeder) scheduleScan(mechanic *demoUser, scanTime time.Time) {
	s.addStep(scanTime, func(ctx context.Context) error {
		_, err := s.scanNextCode(ctx, mechanic)
		return err
	})
}

func (s *seeder) scanNextCode(ctx context.Context, mechanic *demoUser) (model.Code, error) {
	code, err := s.takeCode(ctx)
	if err != nil {
		return model.Code{}, err
	}
	_, err = s.services.Ledger.ClaimCode(ctx, ledger.ScanRequest{MechanicID: mechanic.ID, Token: &code.Token})
	return code, err
}

// scheduleClaim redeems up to maxPoints if the balance allows a claim, and settles it settlementDelayDays later.
func (s *seeder) scheduleClaim(mechanic *demoUser, daysAgo, maxPoints int, outcome model.ClaimStatus) {
	var claim model.Claim
	s.addStep(s.pickBusinessTime(daysAgo), func(ctx context.Context) error {
		user, err := s.services.Accounts.GetUser(ctx, mechanic.ID)
		if err != nil || user.Balance < claimIncrement {
			return err
		}
		points := min(maxPoints, user.Balance-user.Balance%claimIncrement)
		claim, err = s.services.Ledger.CreateClaim(ctx, mechanic.ID, points, nil)
		return err
	})
	s.addStep(s.pickBusinessTime(daysAgo-settlementDelayDays), func(ctx context.Context) error {
		if claim.Status != model.ClaimOpen {
			return nil
		}
		return s.settleClaim(ctx, claim, outcome)
	})
}

func (s *seeder) settleClaim(ctx context.Context, claim model.Claim, outcome model.ClaimStatus) (err error) {
	paymentNote, rejectionReason := "Cash at the counter", "Not collected in time. Please claim again."
	if claim.UPIID != nil {
		paymentNote = fmt.Sprintf("UPI ref %012d", s.random.Int64N(1e12))
		rejectionReason = "The UPI payment failed. Check your UPI ID."
	}
	if outcome == model.ClaimPaid {
		_, err = s.services.Ledger.PayClaim(ctx, claim.ID, paymentNote)
	} else {
		_, err = s.services.Ledger.RejectClaim(ctx, claim.ID, rejectionReason)
	}
	return err
}

func (s *seeder) scheduleAdjustment(mechanic *demoUser, daysAgo, points int, reason string) {
	s.addStep(s.pickBusinessTime(daysAgo), func(ctx context.Context) error {
		request := ledger.AdjustmentRequest{MechanicID: mechanic.ID, Points: points, Reason: reason}
		_, err := s.services.Ledger.AdjustPoints(ctx, request)
		return err
	})
}
