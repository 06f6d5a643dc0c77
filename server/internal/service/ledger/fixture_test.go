package ledger_test

import (
	"log/slog"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"pinion/internal/model"
	"pinion/internal/push"
	"pinion/internal/service/ledger"
	"pinion/internal/service/notification"
	"pinion/internal/testdb"
)

// indiaTime is Asia/Kolkata, the default time zone.
var indiaTime = time.FixedZone("IST", 5*60*60+30*60)

type fixture struct {
	t       testdb.TestingT
	db      *gorm.DB
	clock   *testdb.Clock
	service *ledger.Service
	admin   model.User
}

func newFixture(t *testing.T) *fixture {
	t.Parallel()
	return newSequentialFixture(t)
}

func newSequentialFixture(t testdb.TestingT) *fixture {
	db, clock := testdb.New(t), testdb.NewClock()
	notifications := notification.NewService(db, clock.Now, push.DiscardSender{}, slog.New(slog.DiscardHandler))
	t.Cleanup(notifications.Close)
	service := ledger.NewService(db, clock.Now, notifications)
	return &fixture{t: t, db: db, clock: clock, service: service, admin: testdb.CreateAdmin(t, db)}
}

func (f *fixture) createMechanic(overrides ...func(*model.User)) model.User {
	return testdb.CreateMechanic(f.t, f.db, overrides...)
}

func (f *fixture) createMechanicWithPoints(points int, overrides ...func(*model.User)) model.User {
	mechanic := f.createMechanic(overrides...)
	f.earnPoints(mechanic, points)
	return mechanic
}

func (f *fixture) createCode(points int) model.Code {
	return testdb.CreateCode(f.t, f.db, points)
}

func (f *fixture) createCodes(pointsEach, quantity int) []model.Code {
	_, codes := testdb.CreateBatch(f.t, f.db, testdb.CreatePart(f.t, f.db), pointsEach, quantity)
	return codes
}

func (f *fixture) executeSQL(statement string, args ...any) {
	require.NoError(f.t, f.db.Exec(statement, args...).Error)
}

func (f *fixture) voidCode(code model.Code) {
	f.executeSQL("UPDATE codes SET status = 'voided' WHERE id = ? AND status = 'unclaimed'", code.ID)
}

func (f *fixture) setStatus(mechanic model.User, status model.UserStatus) {
	f.executeSQL("UPDATE users SET status = ? WHERE id = ?", status, mechanic.ID)
}

func (f *fixture) deleteAccount(mechanic model.User) {
	f.executeSQL("UPDATE users SET status = 'deleted', mobile = NULL, name = '' WHERE id = ?", mechanic.ID)
}

func (f *fixture) setLocalTime(localTime string) {
	instant, err := time.ParseInLocation("2006-01-02 15:04", localTime, indiaTime)
	require.NoError(f.t, err)
	f.clock.Set(instant)
}

func (f *fixture) scanCode(mechanic model.User, code model.Code) error {
	_, err := f.service.ClaimCode(f.t.Context(), ledger.ScanRequest{MechanicID: mechanic.ID, Token: &code.Token})
	return err
}

func (f *fixture) scanPayload(mechanic model.User, payload string) error {
	_, err := f.service.ClaimCode(f.t.Context(), ledger.ScanRequest{MechanicID: mechanic.ID, Payload: &payload})
	return err
}

func (f *fixture) typeShortCode(mechanic model.User, shortCode string) error {
	_, err := f.service.ClaimCode(f.t.Context(), ledger.ScanRequest{MechanicID: mechanic.ID, ShortCode: &shortCode})
	return err
}

func (f *fixture) earnPoints(mechanic model.User, points int) model.Code {
	code := f.createCode(points)
	require.NoError(f.t, f.scanCode(mechanic, code))
	return code
}

func (f *fixture) createClaim(mechanic model.User, points int) model.Claim {
	claim, err := f.service.CreateClaim(f.t.Context(), mechanic.ID, points, nil)
	require.NoError(f.t, err)
	return claim
}

func (f *fixture) adjustPoints(mechanic model.User, points int) error {
	request := ledger.AdjustmentRequest{MechanicID: mechanic.ID, Points: points, Reason: "Opening balance"}
	_, err := f.service.AdjustPoints(f.t.Context(), request)
	return err
}

func (f *fixture) getWallet(mechanic model.User) ledger.Wallet {
	wallet, err := f.service.GetWallet(f.t.Context(), mechanic.ID)
	require.NoError(f.t, err)
	return wallet
}

func (f *fixture) getLeaderboard(user model.User, period ledger.Period) ledger.Leaderboard {
	leaderboard, err := f.service.GetLeaderboard(f.t.Context(), user.ID, period)
	require.NoError(f.t, err)
	return leaderboard
}

func (f *fixture) listAlerts() []model.FraudAlert {
	var alerts []model.FraudAlert
	require.NoError(f.t, f.db.Order("id").Find(&alerts).Error)
	return alerts
}

func (f *fixture) requireOneAlert(expectedType model.AlertType) model.FraudAlert {
	alerts := f.listAlerts()
	require.Len(f.t, alerts, 1)
	require.Equal(f.t, expectedType, alerts[0].Type)
	return alerts[0]
}

func (f *fixture) assertNotifications(user model.User, expected ...model.NotificationType) {
	var actual []model.NotificationType
	require.NoError(f.t, f.db.Table("notifications").Where("user_id = ?", user.ID).Pluck("type", &actual).Error)
	assert.ElementsMatch(f.t, expected, actual)
}

func (f *fixture) listMismatches() []string {
	mismatches, err := ledger.Verify(f.t.Context(), f.db)
	require.NoError(f.t, err)
	return mismatches
}
