package ledger_test

import (
	"cmp"
	"flag"
	"fmt"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"pinion/internal/api"
	"pinion/internal/model"
	"pinion/internal/service/ledger"
	"pinion/internal/testdb"
)

// TestMain fixes rapid's defaults. A flag on the command line still wins: -rapid.seed=0 draws a random seed.
func TestMain(m *testing.M) {
	for name, value := range map[string]string{"rapid.seed": "1", "rapid.checks": "8", "rapid.steps": "80"} {
		if err := flag.Set(name, value); err != nil {
			panic(err)
		}
	}
	m.Run()
}

type earning struct {
	points   int
	earnedAt time.Time
}

type mechanicModel struct {
	user        model.User
	referrer    *mechanicModel
	balance     int
	earnings    []earning
	hasScanned  bool
	isSuspended bool
}

func (m *mechanicModel) addEarning(points int, earnedAt time.Time) {
	m.balance += points
	m.earnings = append(m.earnings, earning{points, earnedAt})
}

func (m *mechanicModel) sumEarnings(since time.Time) earning {
	var total earning
	for _, item := range m.earnings {
		if !item.earnedAt.Before(since) {
			total = earning{total.points + item.points, item.earnedAt}
		}
	}
	return total
}

type codeModel struct {
	code     model.Code
	points   int
	owner    *mechanicModel
	isVoided bool
}

type claimModel struct {
	claim     model.Claim
	owner     *mechanicModel
	isSettled bool
}

// ledgerMachine applies each action to the service and to an in-memory model. Its exported methods are rapid's actions.
type ledgerMachine struct {
	f         *fixture
	mechanics []*mechanicModel
	codes     []*codeModel
	claims    []*claimModel
}

func (m *ledgerMachine) ScanNewCode(t *rapid.T) { m.scanCode(t, m.createCode(t)) }

func (m *ledgerMachine) ScanKnownCode(t *rapid.T) { m.scanCode(t, drawElement(t, m.codes, "code")) }

func (m *ledgerMachine) VoidCode(t *rapid.T) {
	m.createCode(t)
	code := drawElement(t, m.codes, "code")
	m.f.voidCode(code.code)
	code.isVoided = code.owner == nil
}

func (m *ledgerMachine) CreateClaim(t *rapid.T) {
	mechanic, points := drawElement(t, m.mechanics, "mechanic"), drawElement(t, []int{500, 700, 499, 2000}, "points")
	claim, err := m.f.service.CreateClaim(t.Context(), mechanic.user.ID, points, nil)
	switch {
	case mechanic.isSuspended:
		testdb.RequireRefusal(t, err, api.ErrorCodeSuspended)
	case points < 500:
		testdb.RequireRefusal(t, err, api.ErrorCodeValidationFailed)
	case points > mechanic.balance:
		testdb.RequireRefusal(t, err, api.ErrorCodeInsufficientBalance)
	default:
		require.NoError(t, err)
		mechanic.balance -= points
		m.claims = append(m.claims, &claimModel{claim: claim, owner: mechanic})
	}
}

func (m *ledgerMachine) SettleClaim(t *rapid.T) {
	claim := drawElement(t, m.claims, "claim")
	settleClaim, releasedPoints := m.f.service.PayClaim, 0
	if rapid.Bool().Draw(t, "isRejection") {
		settleClaim, releasedPoints = m.f.service.RejectClaim, claim.claim.Points
	}
	_, err := settleClaim(t.Context(), claim.claim.ID, "Note")
	if claim.isSettled {
		testdb.RequireRefusal(t, err, api.ErrorCodeStateConflict)
		return
	}
	require.NoError(t, err)
	claim.isSettled = true
	claim.owner.balance += releasedPoints
}

func (m *ledgerMachine) AdjustPoints(t *rapid.T) {
	mechanic, points := drawElement(t, m.mechanics, "mechanic"), drawElement(t, []int{-600, -1, 1, 400}, "points")
	err := m.f.adjustPoints(mechanic.user, points)
	if mechanic.balance+points < 0 {
		testdb.RequireRefusal(t, err, api.ErrorCodeInsufficientBalance)
		return
	}
	require.NoError(t, err)
	mechanic.balance += points
}

func (m *ledgerMachine) ChangeStatus(t *rapid.T) {
	mechanic := drawElement(t, m.mechanics, "mechanic")
	status := drawElement(t, []model.UserStatus{model.UserActive, model.UserActive, model.UserSuspended}, "status")
	m.f.setStatus(mechanic.user, status)
	mechanic.isSuspended = status == model.UserSuspended
}

func (m *ledgerMachine) AdvanceClock(t *rapid.T) {
	m.f.clock.Advance(drawElement(t, []time.Duration{time.Second, 11 * 24 * time.Hour}, "duration"))
}

// Check runs after every action.
func (m *ledgerMachine) Check(t *rapid.T) {
	year, month, _ := m.f.clock.Now().In(indiaTime).Date()
	monthStart := time.Date(year, month, 1, 0, 0, 0, 0, indiaTime)
	require.Equal(t, m.formatLeaderboard(monthStart), m.f.formatLeaderboard(ledger.PeriodMonth))
	require.Equal(t, m.formatLeaderboard(time.Time{}), m.f.formatLeaderboard(ledger.PeriodAllTime))

	for _, mechanic := range m.mechanics {
		var expectedRank *int
		if index := slices.Index(m.rankMechanics(monthStart), mechanic); index >= 0 {
			expectedRank = new(index + 1)
		}
		wallet := m.f.getWallet(mechanic.user)
		require.Equal(t, mechanic.balance, wallet.Balance)
		require.Equal(t, mechanic.sumEarnings(monthStart).points, wallet.MonthPoints)
		require.Equal(t, expectedRank, wallet.Rank)
	}
}

func (m *ledgerMachine) createCode(t *rapid.T) *codeModel {
	// Multiples of the referral bonus make ties common.
	points := drawElement(t, []int{100, 200, 600}, "points")
	code := &codeModel{code: m.f.createCode(points), points: points}
	m.codes = append(m.codes, code)
	return code
}

func (m *ledgerMachine) scanCode(t *rapid.T, code *codeModel) {
	mechanic := drawElement(t, m.mechanics, "mechanic")
	err := m.f.scanCode(mechanic.user, code.code)
	switch {
	case mechanic.isSuspended:
		testdb.RequireRefusal(t, err, api.ErrorCodeSuspended)
	case code.owner == mechanic:
		testdb.RequireRefusal(t, err, api.ErrorCodeAlreadyYours)
	case code.owner != nil:
		testdb.RequireRefusal(t, err, api.ErrorCodeAlreadyClaimed)
	case code.isVoided:
		testdb.RequireRefusal(t, err, api.ErrorCodeVoided)
	default:
		require.NoError(t, err)
		mechanic.addEarning(code.points, m.f.clock.Now())
		if !mechanic.hasScanned && mechanic.referrer != nil {
			mechanic.referrer.addEarning(100, m.f.clock.Now())
		}
		code.owner, mechanic.hasScanned = mechanic, true
	}
}

func (m *ledgerMachine) rankMechanics(since time.Time) []*mechanicModel {
	ranked := slices.DeleteFunc(slices.Clone(m.mechanics), func(mechanic *mechanicModel) bool {
		return mechanic.isSuspended || mechanic.sumEarnings(since).points == 0
	})
	slices.SortStableFunc(ranked, func(left, right *mechanicModel) int {
		leftTotal, rightTotal := left.sumEarnings(since), right.sumEarnings(since)
		return cmp.Or(rightTotal.points-leftTotal.points, leftTotal.earnedAt.Compare(rightTotal.earnedAt))
	})
	return ranked
}

func (m *ledgerMachine) formatLeaderboard(since time.Time) []string {
	var rows []string
	for index, mechanic := range m.rankMechanics(since) {
		rows = append(rows, fmt.Sprintf("%d %s %d", index+1, mechanic.user.Name, mechanic.sumEarnings(since).points))
	}
	return rows
}

// drawElement makes rapid choose another action while elements is empty.
func drawElement[T any](t *rapid.T, elements []T, label string) T {
	if len(elements) == 0 {
		t.Skipf("no %s exists yet", label)
	}
	return elements[rapid.IntRange(0, len(elements)-1).Draw(t, label+" index")]
}

func TestService_MatchesModel(t *testing.T) {
	t.Parallel()
	rapid.Check(t, func(t *rapid.T) {
		f := newSequentialFixture(t)
		machine := &ledgerMachine{f: f, mechanics: []*mechanicModel{{user: f.createMechanic()}}}
		for range 3 {
			referrer := drawElement(t, machine.mechanics, "referrer")
			user := f.createMechanic(testdb.WithReferrer(referrer.user))
			machine.mechanics = append(machine.mechanics, &mechanicModel{user: user, referrer: referrer})
		}

		t.Repeat(rapid.StateMachineActions(machine))

		require.Empty(t, f.listMismatches())
	})
}
