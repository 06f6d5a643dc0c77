package ledger_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pinion/internal/api"
	"pinion/internal/model"
	"pinion/internal/service/ledger"
	"pinion/internal/testdb"
)

func (f *fixture) buildScanRequest(mechanic model.User, points int) ledger.ScanRequest {
	code := f.createCode(points)
	return ledger.ScanRequest{MechanicID: mechanic.ID, Token: &code.Token, IdempotencyKey: new(uuid.New())}
}

func buildAdjustmentRequest(mechanic model.User) ledger.AdjustmentRequest {
	return ledger.AdjustmentRequest{
		MechanicID: mechanic.ID, Points: 300, Reason: "Opening balance", IdempotencyKey: new(uuid.New()),
	}
}

func TestClaimCode_ReplaysFirstResult(t *testing.T) {
	f := newFixture(t)
	mechanic := f.createMechanic()
	request := f.buildScanRequest(mechanic, 50)
	expected, err := f.service.ClaimCode(t.Context(), request)
	require.NoError(t, err)
	f.earnPoints(mechanic, 20)

	actual, err := f.service.ClaimCode(t.Context(), request)

	require.NoError(t, err)
	assert.Equal(t, expected, actual)
	assert.Equal(t, 70, f.getWallet(mechanic).Balance)
}

func TestClaimCode_ReplaysAfterSuspension(t *testing.T) {
	f := newFixture(t)
	mechanic := f.createMechanic()
	request := f.buildScanRequest(mechanic, 50)
	_, err := f.service.ClaimCode(t.Context(), request)
	require.NoError(t, err)
	f.setStatus(mechanic, model.UserSuspended)

	_, err = f.service.ClaimCode(t.Context(), request)

	assert.NoError(t, err)
}

func TestClaimCode_RejectsKeyWithOtherCode(t *testing.T) {
	f := newFixture(t)
	request := f.buildScanRequest(f.createMechanic(), 50)
	_, err := f.service.ClaimCode(t.Context(), request)
	require.NoError(t, err)

	for _, token := range []string{f.createCode(50).Token, "UNKNOWN"} {
		request.Token = &token
		_, err = f.service.ClaimCode(t.Context(), request)

		testdb.RequireRefusal(t, err, api.ErrorCodeIdempotencyConflict)
	}
}

func TestClaimCode_ScopesKeyToMechanic(t *testing.T) {
	f := newFixture(t)
	request := f.buildScanRequest(f.createMechanic(), 50)
	_, err := f.service.ClaimCode(t.Context(), request)
	require.NoError(t, err)

	request.MechanicID = f.createMechanic().ID
	_, err = f.service.ClaimCode(t.Context(), request)

	testdb.RequireRefusal(t, err, api.ErrorCodeAlreadyClaimed)
}

func TestClaimCode_RejectsKeyOfClaim(t *testing.T) {
	f := newFixture(t)
	request := f.buildScanRequest(f.createMechanicWithPoints(600), 50)
	_, err := f.service.CreateClaim(t.Context(), request.MechanicID, 500, request.IdempotencyKey)
	require.NoError(t, err)

	_, err = f.service.ClaimCode(t.Context(), request)

	testdb.RequireRefusal(t, err, api.ErrorCodeIdempotencyConflict)
}

func TestCreateClaim_ReplaysFirstClaim(t *testing.T) {
	f := newFixture(t)
	mechanic, idempotencyKey := f.createMechanicWithPoints(600), uuid.New()
	f.clock.Advance(1234 * time.Nanosecond)
	expected, err := f.service.CreateClaim(t.Context(), mechanic.ID, 500, &idempotencyKey)
	require.NoError(t, err)

	actual, err := f.service.CreateClaim(t.Context(), mechanic.ID, 500, &idempotencyKey)

	require.NoError(t, err)
	assert.Equal(t, expected, actual)
	assert.Equal(t, 100, f.getWallet(mechanic).Balance)
}

func TestCreateClaim_RejectsKeyWithOtherPoints(t *testing.T) {
	f := newFixture(t)
	mechanic, idempotencyKey := f.createMechanicWithPoints(1000), uuid.New()
	_, err := f.service.CreateClaim(t.Context(), mechanic.ID, 500, &idempotencyKey)
	require.NoError(t, err)

	_, err = f.service.CreateClaim(t.Context(), mechanic.ID, 501, &idempotencyKey)

	testdb.RequireRefusal(t, err, api.ErrorCodeIdempotencyConflict)
}

func TestAdjustPoints_ReplaysFirstEntry(t *testing.T) {
	f := newFixture(t)
	mechanic := f.createMechanic()
	request := buildAdjustmentRequest(mechanic)
	expected, err := f.service.AdjustPoints(t.Context(), request)
	require.NoError(t, err)

	actual, err := f.service.AdjustPoints(t.Context(), request)

	require.NoError(t, err)
	assert.Equal(t, expected, actual)
	assert.Equal(t, 300, f.getWallet(mechanic).Balance)
}

func TestAdjustPoints_RejectsKeyWithOtherInput(t *testing.T) {
	f := newFixture(t)
	request := buildAdjustmentRequest(f.createMechanic())
	_, err := f.service.AdjustPoints(t.Context(), request)
	require.NoError(t, err)
	otherMechanic, otherPoints, otherReason := request, request, request
	otherMechanic.MechanicID, otherPoints.Points, otherReason.Reason = f.createMechanic().ID, 301, "Fraud"

	for _, otherRequest := range []ledger.AdjustmentRequest{otherMechanic, otherPoints, otherReason} {
		_, err := f.service.AdjustPoints(t.Context(), otherRequest)

		testdb.RequireRefusal(t, err, api.ErrorCodeIdempotencyConflict)
	}
}
