package seed

import "pinion/internal/model"

const (
	// foundingMechanicCount mechanics join in the first days. The others follow at joinIntervalDays.
	foundingMechanicCount = 30
	joinIntervalDays      = 4
	claimIntervalDays     = 24
	// settlementDelayDays is the age at which a claim is settled, so younger claims are open.
	settlementDelayDays = 5
	claimRejectionRate  = 0.08
)

func (s *seeder) scheduleRegularMechanics() []*demoUser {
	mechanics := make([]*demoUser, len(regularWorkshops))
	for index, shop := range regularWorkshops {
		mechanic := s.newWorkshopUser(shop, nil)
		mechanics[index] = mechanic
		joinDaysAgo := historyDayCount - 2 - index/3
		if laterIndex := index - foundingMechanicCount; laterIndex > 0 {
			joinDaysAgo -= laterIndex * joinIntervalDays
			if index%3 == 0 {
				mechanic.referrer = mechanics[index%7]
			}
		}
		s.scheduleApprovedRegistration(mechanic, joinDaysAgo)
		if index%3 != 1 {
			s.scheduleUPIID(mechanic, joinDaysAgo)
		}
		s.scheduleScans(mechanic, joinDaysAgo, 0, 9/float64(index+7))
		s.scheduleScanThisMonth(mechanic, joinDaysAgo)
		s.schedulePeriodicClaims(mechanic, index%claimIntervalDays, joinDaysAgo)
	}
	return mechanics
}

func (s *seeder) schedulePeriodicClaims(mechanic *demoUser, latestDaysAgo, joinDaysAgo int) {
	for daysAgo := latestDaysAgo; daysAgo < joinDaysAgo; daysAgo += claimIntervalDays {
		outcome := model.ClaimPaid
		if s.random.Float64() < claimRejectionRate {
			outcome = model.ClaimRejected
		}
		s.scheduleClaim(mechanic, daysAgo, 2500, outcome)
	}
}

// scheduleActiveLogin gives the main test login every kind of history entry, claim state and referral progress.
func (s *seeder) scheduleActiveLogin(login Login) *demoUser {
	const joinDaysAgo = historyDayCount - 2
	mechanic := newLoginUser(login, "Ravi Auto Works", "Pune")
	s.scheduleApprovedRegistration(mechanic, joinDaysAgo)
	s.scheduleUPIID(mechanic, joinDaysAgo)
	s.scheduleAdjustment(mechanic, joinDaysAgo, 350, "Opening balance from paper coupons")
	s.scheduleScans(mechanic, joinDaysAgo, 0, 0.6)
	s.scheduleScan(mechanic, s.pickElapsedTime(1))
	s.scheduleScan(mechanic, s.pickElapsedTime(0))

	s.scheduleClaim(mechanic, 95, 1500, model.ClaimPaid)
	s.scheduleClaim(mechanic, 40, 1000, model.ClaimRejected)
	s.scheduleClaim(mechanic, settlementDelayDays+3, 1000, model.ClaimPaid)
	s.scheduleClaim(mechanic, 1, 500, model.ClaimPaid)

	firstScanReferral := s.newWorkshopUser(workshop{"Imran Shaikh", "Shaikh Auto Garage", "Pune"}, mechanic)
	s.scheduleApprovedRegistration(firstScanReferral, 4)
	s.scheduleScan(firstScanReferral, s.pickBusinessTime(1))
	s.scheduleApprovedRegistration(s.newWorkshopUser(workshop{"Kunal Bhalerao", "KB Motors", "Khed"}, mechanic), 2)
	return mechanic
}

// scheduleApplicants adds the mechanics who have never scanned: new, pending and rejected.
func (s *seeder) scheduleApplicants(logins Logins, referrer *demoUser) {
	s.scheduleApprovedRegistration(newLoginUser(logins.New, "Pawar Bike Service", "Satara"), 1)

	s.scheduleRegistration(newLoginUser(logins.Pending, "Qureshi Motors", "Nashik"), 2)
	s.scheduleRegistration(s.newWorkshopUser(workshop{"Gopal Sutar", "Sutar Auto Works", "Bhor"}, referrer), 1)
	s.scheduleRegistration(s.newWorkshopUser(workshop{"Meena Kamat", "Kamat Car Care", "Kolhapur"}, nil), 1)
	s.scheduleRegistration(s.newWorkshopUser(workshop{"Zubair Momin", "Momin Garage", "Sangli"}, nil), 0)

	s.scheduleRejectedRegistration(newLoginUser(logins.Rejected, "Rathod Spares", "Indore"), 9,
		"We do not supply your city yet.")
	s.scheduleRejectedRegistration(s.newWorkshopUser(workshop{"Lalit Jain", "Jain Traders", "Pune"}, nil), 47,
		"This is a parts shop, not a workshop.")
}
