package ledger_test

import (
	"context"
	"errors"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"pinion/internal/api"
	"pinion/internal/model"
	"pinion/internal/service/ledger"
	"pinion/internal/testdb"
)

func buildLock(statement string, id uuid.UUID) func(tx *gorm.DB) error {
	return func(tx *gorm.DB) error { return tx.Exec(statement, id).Error }
}

func buildUserLock(user model.User) func(tx *gorm.DB) error {
	return buildLock("SELECT FROM users WHERE id = ? FOR NO KEY UPDATE", user.ID)
}

func buildCodeLock(code model.Code) func(tx *gorm.DB) error {
	return buildLock("SELECT FROM codes WHERE id = ? FOR NO KEY UPDATE", code.ID)
}

func requireOneSuccess(t *testing.T, errs []error, expectedRefusal api.ErrorCode) {
	require.Equal(t, 1, testdb.CountSuccesses(errs), "errors: %v", errs)
	for _, err := range errs {
		if err != nil {
			testdb.RequireRefusal(t, err, expectedRefusal)
		}
	}
}

func TestClaimCode_PaysOneOfConcurrentMechanics(t *testing.T) {
	f := newFixture(t)
	code := f.createCode(50)
	mechanics := []model.User{f.createMechanic(), f.createMechanic(), f.createMechanic(), f.createMechanic()}

	errs := testdb.RunBehindLock(t, f.db, buildCodeLock(code), 4, func(index int) error {
		return f.scanCode(mechanics[index], code)
	})

	requireOneSuccess(t, errs, api.ErrorCodeAlreadyClaimed)
	assert.Len(t, f.listAlerts(), 3)
	assert.Empty(t, f.listMismatches())
}

func TestClaimCode_PaysConcurrentRetriesOnce(t *testing.T) {
	f := newFixture(t)
	mechanic := f.createMechanic()
	request := f.buildScanRequest(mechanic, 50)

	errs := testdb.RunBehindLock(t, f.db, buildUserLock(mechanic), 4, func(int) error {
		_, err := f.service.ClaimCode(t.Context(), request)
		return err
	})

	require.NoError(t, errors.Join(errs...))
	assert.Equal(t, 50, f.getWallet(mechanic).Balance)
}

func TestClaimCode_RejectsCodeVoidedConcurrently(t *testing.T) {
	f := newFixture(t)
	mechanic, code := f.createMechanic(), f.createCode(50)
	voidCode := buildLock("UPDATE codes SET status = 'voided' WHERE id = ?", code.ID)

	errs := testdb.RunBehindLock(t, f.db, voidCode, 1, func(int) error { return f.scanCode(mechanic, code) })

	testdb.RequireRefusal(t, errs[0], api.ErrorCodeVoided)
}

func TestClaimCode_RejectsMechanicSuspendedConcurrently(t *testing.T) {
	f := newFixture(t)
	mechanic, code := f.createMechanic(), f.createCode(50)
	suspendMechanic := buildLock("UPDATE users SET status = 'suspended' WHERE id = ?", mechanic.ID)

	errs := testdb.RunBehindLock(t, f.db, suspendMechanic, 1, func(int) error { return f.scanCode(mechanic, code) })

	testdb.RequireRefusal(t, errs[0], api.ErrorCodeSuspended)
}

func TestClaimCode_PaysOneBonusForConcurrentFirstScans(t *testing.T) {
	f := newFixture(t)
	referrer := f.createMechanic()
	referred, codes := f.createMechanic(testdb.WithReferrer(referrer)), f.createCodes(50, 4)

	errs := testdb.RunBehindLock(t, f.db, buildUserLock(referred), 4, func(index int) error {
		return f.scanCode(referred, codes[index])
	})

	require.NoError(t, errors.Join(errs...))
	assert.Equal(t, 100, f.getWallet(referrer).Balance)
	assert.Equal(t, 200, f.getWallet(referred).Balance)
}

func TestClaimCode_AvoidsDeadlockBetweenReferrerAndReferred(t *testing.T) {
	f := newFixture(t)
	for _, code := range f.createCodes(50, 10) {
		referrer := f.createMechanic()
		mechanics := []model.User{referrer, f.createMechanic(testdb.WithReferrer(referrer))}

		errs := testdb.RunBehindLock(t, f.db, buildCodeLock(code), 2, func(index int) error {
			return f.scanCode(mechanics[index], code)
		})

		requireOneSuccess(t, errs, api.ErrorCodeAlreadyClaimed)
	}
}

func TestClaimCode_LimitsConcurrentShortCodeGuesses(t *testing.T) {
	f := newFixture(t)
	mechanic := f.createMechanic()
	f.typeUnknownShortCodes(mechanic, 9)

	testdb.RunBehindLock(t, f.db, buildUserLock(mechanic), 4, func(int) error {
		return f.typeShortCode(mechanic, unknownShortCode)
	})

	assert.Equal(t, 10, f.requireOneAlert(model.AlertUnknownCode).OccurrenceCount)
}

func TestCreateClaim_ReservesOneOfConcurrentClaims(t *testing.T) {
	f := newFixture(t)
	mechanic := f.createMechanicWithPoints(600)

	errs := testdb.RunBehindLock(t, f.db, buildUserLock(mechanic), 2, func(int) error {
		_, err := f.service.CreateClaim(t.Context(), mechanic.ID, 500, new(uuid.New()))
		return err
	})

	requireOneSuccess(t, errs, api.ErrorCodeInsufficientBalance)
	assert.Equal(t, 100, f.getWallet(mechanic).Balance)
	assert.Empty(t, f.listMismatches())
}

func TestSettleClaim_SettlesConcurrentPaymentAndRejectionOnce(t *testing.T) {
	f := newFixture(t)
	mechanic := f.createMechanicWithPoints(600)
	claim := f.createClaim(mechanic, 500)
	settlements := []func(context.Context, uuid.UUID, string) (model.Claim, error){
		f.service.PayClaim, f.service.RejectClaim, f.service.RejectClaim,
	}

	errs := testdb.RunBehindLock(t, f.db, buildUserLock(mechanic), 3, func(index int) error {
		_, err := settlements[index](t.Context(), claim.ID, "Note")
		return err
	})

	requireOneSuccess(t, errs, api.ErrorCodeStateConflict)
	assert.Empty(t, f.listMismatches())
}

func TestAdjustPoints_DebitsOneOfConcurrentDebits(t *testing.T) {
	f := newFixture(t)
	mechanic := f.createMechanicWithPoints(600)

	errs := testdb.RunBehindLock(t, f.db, buildUserLock(mechanic), 2, func(int) error {
		return f.adjustPoints(mechanic, -400)
	})

	requireOneSuccess(t, errs, api.ErrorCodeInsufficientBalance)
}

func TestAdjustPoints_RejectsConcurrentKeyForOtherMechanic(t *testing.T) {
	f := newFixture(t)
	requests := []ledger.AdjustmentRequest{
		buildAdjustmentRequest(f.createMechanic()), buildAdjustmentRequest(f.createMechanic()),
	}
	requests[1].IdempotencyKey = requests[0].IdempotencyKey
	blockInserts := func(tx *gorm.DB) error { return tx.Exec("LOCK TABLE ledger_entries IN SHARE MODE").Error }

	errs := testdb.RunBehindLock(t, f.db, blockInserts, 2, func(index int) error {
		_, err := f.service.AdjustPoints(t.Context(), requests[index])
		return err
	})

	requireOneSuccess(t, errs, api.ErrorCodeIdempotencyConflict)
}
