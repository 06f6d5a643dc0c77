// Package seed fills an empty database with demo data, by replaying months of activity through the services.
package seed

import (
	"context"
	"encoding/json"
	"fmt"
	"math/rand/v2"
	"net/url"
	"os"

	"gorm.io/gorm"

	"pinion/internal/app"
	"pinion/internal/database"
	"pinion/internal/push"
	"pinion/internal/service/settings"
)

const (
	timeZone           = "Asia/Kolkata"
	historyDayCount    = 160
	clientAddress      = "127.0.0.1"
	maxConnectionCount = 3
)

// Login is one test login.
type Login struct {
	Name   string
	Mobile string
	PIN    string
}

// Logins is the content of dev/accounts.json.
type Logins struct {
	Admin, Active, New, Pending, Rejected, Suspended Login
}

// seeder schedules the demo activity on its timeline.
type seeder struct {
	*timeline
	services *app.App
	db       *gorm.DB
	// inventory holds each stock item once per unit of its sales weight.
	inventory     []*stockItem
	workshopCount int
}

// LoadLogins reads the test logins from the JSON file at path.
func LoadLogins(path string) (Logins, error) {
	content, err := os.ReadFile(path)
	if err != nil {
		return Logins{}, fmt.Errorf("read test logins: %w", err)
	}
	var logins Logins
	if err := json.Unmarshal(content, &logins); err != nil {
		return Logins{}, fmt.Errorf("parse %s: %w", path, err)
	}
	return logins, nil
}

// Run seeds the database at options.DatabaseURL with activity that ends at options.Now(). It uses its own pool, clock
// and push sender.
func Run(ctx context.Context, options app.Options, logins Logins) error {
	location, err := settings.LoadLocation(timeZone)
	if err != nil {
		return err
	}
	db, err := openWithAsynchronousCommit(ctx, options)
	if err != nil {
		return err
	}
	defer database.Close(db)

	activity := &timeline{endTime: options.Now().In(location), random: rand.New(rand.NewPCG(1, 2))}
	options.DB, options.Now, options.PushSender = db, activity.getCurrentTime, push.DiscardSender{}
	services, err := app.New(options)
	if err != nil {
		return err
	}
	defer services.Close()

	demo := &seeder{timeline: activity, services: services, db: db}
	demo.scheduleActivity(logins)
	if err := activity.runSteps(ctx); err != nil {
		return err
	}
	return db.WithContext(ctx).Exec("ANALYZE").Error
}

func (s *seeder) scheduleActivity(logins Logins) {
	admin := s.scheduleAdmin(logins.Admin)
	s.scheduleCatalog()
	regulars := s.scheduleRegularMechanics()
	active := s.scheduleActiveLogin(logins.Active)
	s.scheduleApplicants(logins, active)
	s.scheduleSuspendedLogin(logins.Suspended)
	s.scheduleFraudAlerts(regulars)
	s.scheduleMarkRead(admin, 1)
	s.scheduleMarkRead(active, 8)
}

// openWithAsynchronousCommit avoids one disk flush for each of the seed's transactions.
func openWithAsynchronousCommit(ctx context.Context, options app.Options) (*gorm.DB, error) {
	databaseURL, err := url.Parse(options.DatabaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse database URL: %w", err)
	}
	query := databaseURL.Query()
	query.Set("synchronous_commit", "off")
	databaseURL.RawQuery = query.Encode()
	return database.Open(ctx, databaseURL.String(), maxConnectionCount, options.Logger)
}
