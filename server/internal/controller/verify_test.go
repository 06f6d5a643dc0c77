package controller_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pinion/internal/api"
	"pinion/internal/apitest"
	"pinion/internal/testdb"
)

func (f catalogFixture) verifyCode(query string) api.Verification {
	return apitest.Decode[api.Verification](f.admin.Get("/verify?"+query), http.StatusOK)
}

func TestVerifyCode_ShowsBatchPartAndClaimant(t *testing.T) {
	f := newCatalogFixture(t)
	batch, codes := f.createBatch(1)
	mechanic := f.claimCode(codes[0])

	actual := f.verifyCode("token=" + codes[0].Token)

	require.Equal(t, api.VerificationResultGenuine, actual.Result)
	assert.Equal(t, batch.Name, actual.Batch.Name)
	assert.Equal(t, batch.PartName, actual.Part.Name)
	assert.Equal(t, mechanic.Name, actual.Code.ClaimedBy.Name)
	assert.Equal(t, &testdb.StartTime, actual.Code.ClaimedAt)
	assert.Equal(t, &[]api.LaterAttempt{}, actual.LaterAttempts)
}

func TestVerifyCode_AcceptsTypedShortCode(t *testing.T) {
	f := newCatalogFixture(t)
	_, codes := f.createBatch(1)
	typedCode := strings.ToLower(codes[0].ShortCode[:4] + "-" + codes[0].ShortCode[4:])

	assert.Equal(t, &codes[0], f.verifyCode("shortCode="+typedCode).Code)
}

func TestVerifyCode_ShowsVoidedStatus(t *testing.T) {
	f := newCatalogFixture(t)
	_, codes := f.createBatch(1)
	f.voidCode(codes[0])

	assert.Equal(t, api.CodeStatusVoided, f.verifyCode("token="+codes[0].Token).Code.Status)
}

func TestVerifyCode_SumsLaterAttemptsAcrossDismissedAlerts(t *testing.T) {
	f := newCatalogFixture(t)
	_, codes := f.createBatch(1)
	f.claimCode(codes[0])
	laterMechanic := testdb.CreateMechanic(t, f.DB)
	f.scanCode(laterMechanic, codes[0])
	require.NoError(t, f.DB.Exec("UPDATE fraud_alerts SET status = 'dismissed', resolved_at = created_at").Error)
	f.Clock.Advance(time.Hour)
	f.scanCode(laterMechanic, codes[0])

	attempts := *f.verifyCode("token=" + codes[0].Token).LaterAttempts

	require.Len(t, attempts, 1)
	assert.Equal(t, laterMechanic.ID, attempts[0].Mechanic.ID)
	assert.Equal(t, 2, attempts[0].OccurrenceCount)
	assert.Equal(t, f.Clock.Now(), attempts[0].LastOccurredAt)
}

func TestVerifyCode_LeavesCodeUnclaimed(t *testing.T) {
	f := newCatalogFixture(t)
	batch, codes := f.createBatch(1)

	f.verifyCode("token=" + codes[0].Token)

	assert.Equal(t, codes, f.listCodes(batch, "").Items)
}

func TestVerifyCode_ReportsUnknownTokenWithoutAlert(t *testing.T) {
	f := newCatalogFixture(t)

	assert.Equal(t, api.Verification{Result: api.VerificationResultNotRecognised}, f.verifyCode("token=AAAAAAAAAAAAAAAA"))
	assert.Zero(t, f.countRows("fraud_alerts"))
}

func TestVerifyCode_FindsOnePartForEveryFormOfUPC(t *testing.T) {
	f := newCatalogFixture(t)
	part := f.createPart("Brake pad", "BP-1", "036000291452")

	for _, barcode := range []string{"036000291452", "0036000291452", "00036000291452"} {
		expected := api.Verification{Result: api.VerificationResultKnownPart, Part: &part}
		assert.Equal(t, expected, f.verifyCode("barcode="+barcode), barcode)
	}
}

func TestVerifyCode_ReportsUnknownBarcode(t *testing.T) {
	f := newCatalogFixture(t)
	f.createPart("Brake pad", "BP-1", "")

	assert.Equal(t, api.Verification{Result: api.VerificationResultUnknownBarcode}, f.verifyCode("barcode=036000291452"))
}

func TestVerifyCode_RequiresExactlyOneParameter(t *testing.T) {
	f := newCatalogFixture(t)

	for _, path := range []string{"/verify", "/verify?token=A&barcode=1"} {
		f.admin.Get(path).RequireError(http.StatusBadRequest, api.ErrorCodeValidationFailed)
	}
}
