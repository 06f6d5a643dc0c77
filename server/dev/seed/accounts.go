package seed

import (
	"context"
	"fmt"
	"strings"

	"pinion/internal/model"
	"pinion/internal/pagination"
	"pinion/internal/service/account"
	"pinion/internal/service/settings"
)

// demoUser is an account on the timeline. Its User is set when its registration step runs.
type demoUser struct {
	model.User
	input    account.UserInput
	referrer *demoUser
}

func newLoginUser(login Login, shopName, city string) *demoUser {
	input := account.UserInput{Name: login.Name, Mobile: login.Mobile, PIN: login.PIN, ShopName: shopName, City: city}
	return &demoUser{input: input}
}

// newWorkshopUser returns a user with a sequential mobile and a random PIN.
func (s *seeder) newWorkshopUser(shop workshop, referrer *demoUser) *demoUser {
	s.workshopCount++
	user := newLoginUser(Login{
		Name:   shop.ownerName,
		Mobile: fmt.Sprintf("900001%04d", s.workshopCount),
		PIN:    fmt.Sprintf("%06d", s.random.IntN(1_000_000)),
	}, shop.shopName, shop.city)
	user.referrer = referrer
	return user
}

func (s *seeder) scheduleAdmin(login Login) *demoUser {
	admin := newLoginUser(login, "Deccan Auto Spares", "Pune")
	s.scheduleRegistration(admin, historyDayCount+1)
	s.addStep(s.getTime(historyDayCount, openingHour), func(ctx context.Context) error {
		changes := settings.Changes{SupportPhone: new("9000000100"), PaisePerPoint: new(50)}
		_, err := s.services.Settings.ApplyChanges(ctx, changes)
		return err
	})
	return admin
}

func (s *seeder) scheduleRegistration(user *demoUser, daysAgo int) {
	s.addStep(s.pickElapsedTime(daysAgo), func(ctx context.Context) (err error) {
		input := account.RegistrationInput{UserInput: user.input, TimeZone: timeZone, ClientAddress: clientAddress}
		if user.referrer != nil {
			input.ReferralCode = user.referrer.ReferralCode
		}
		user.User, err = s.services.Accounts.Register(ctx, input)
		return err
	})
}

// scheduleApprovedRegistration makes mechanic active from the opening hour of the date daysAgo.
func (s *seeder) scheduleApprovedRegistration(mechanic *demoUser, daysAgo int) {
	s.scheduleRegistration(mechanic, daysAgo+1)
	s.addStep(s.getTime(daysAgo, openingHour), func(ctx context.Context) error {
		_, err := s.services.Accounts.ApproveMechanic(ctx, mechanic.ID)
		return err
	})
}

func (s *seeder) scheduleRejectedRegistration(mechanic *demoUser, daysAgo int, reason string) {
	s.scheduleRegistration(mechanic, daysAgo+1)
	s.addStep(s.pickBusinessTime(daysAgo), func(ctx context.Context) error {
		_, err := s.services.Accounts.RejectMechanic(ctx, mechanic.ID, reason)
		return err
	})
}

// scheduleUPIID requires a name of ASCII letters and spaces.
func (s *seeder) scheduleUPIID(mechanic *demoUser, daysAgo int) {
	upiID := strings.ToLower(strings.ReplaceAll(mechanic.input.Name, " ", ".")) + "@examplebank"
	s.addStep(s.pickBusinessTime(daysAgo), func(ctx context.Context) error {
		attempt := account.PINAttempt{PIN: mechanic.input.PIN, ClientAddress: clientAddress}
		_, err := s.services.Accounts.SetUPIID(ctx, mechanic.User, attempt, upiID)
		return err
	})
}

func (s *seeder) scheduleMarkRead(user *demoUser, daysAgo int) {
	s.addStep(s.getTime(daysAgo, openingHour), func(ctx context.Context) error {
		page, err := s.services.Notifications.ListInbox(ctx, user.ID, pagination.Request{Limit: new(1)})
		if err != nil {
			return err
		}
		return s.services.Notifications.MarkRead(ctx, user.ID, page.Items[0].ID)
	})
}
