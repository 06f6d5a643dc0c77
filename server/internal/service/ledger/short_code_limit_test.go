package ledger_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"pinion/internal/api"
	"pinion/internal/model"
	"pinion/internal/testdb"
)

const unknownShortCode = "ZZZZZZZZ"

func (f *fixture) typeUnknownShortCodes(mechanic model.User, attemptCount int) {
	for range attemptCount {
		testdb.RequireRefusal(f.t, f.typeShortCode(mechanic, unknownShortCode), api.ErrorCodeUnknown)
	}
}

func TestClaimCode_NormalizesTypedShortCode(t *testing.T) {
	f := newFixture(t)
	f.createCode(50)
	f.executeSQL("UPDATE codes SET short_code = 'BOIL2345'")

	assert.NoError(t, f.typeShortCode(f.createMechanic(), " 801l-23 45"))
}

func TestClaimCode_BlocksValidShortCodeAfterTenUnknown(t *testing.T) {
	f := newFixture(t)
	mechanic := f.createMechanic()
	f.typeUnknownShortCodes(mechanic, 10)

	err := f.typeShortCode(mechanic, f.createCode(50).ShortCode)

	refusal := testdb.RequireRefusal(t, err, api.ErrorCodeShortCodeBlocked)
	assert.Equal(t, new(testdb.StartTime.Add(24*time.Hour)), refusal.RetryAt)
}

func TestClaimCode_AcceptsQRCodeWhileTypingIsBlocked(t *testing.T) {
	f := newFixture(t)
	mechanic := f.createMechanic()
	f.typeUnknownShortCodes(mechanic, 10)

	assert.NoError(t, f.scanCode(mechanic, f.createCode(50)))
}

func TestClaimCode_BlocksTypingPerMechanic(t *testing.T) {
	f := newFixture(t)
	f.typeUnknownShortCodes(f.createMechanic(), 10)

	assert.NoError(t, f.typeShortCode(f.createMechanic(), f.createCode(50).ShortCode))
}

func TestClaimCode_SlidesShortCodeWindow(t *testing.T) {
	f := newFixture(t)
	mechanic := f.createMechanic()
	f.typeUnknownShortCodes(mechanic, 1)
	f.clock.Advance(23 * time.Hour)
	f.typeUnknownShortCodes(mechanic, 9)

	f.clock.Advance(time.Hour)

	f.typeUnknownShortCodes(mechanic, 1)
	testdb.RequireRefusal(t, f.typeShortCode(mechanic, unknownShortCode), api.ErrorCodeShortCodeBlocked)
}
