package ledger_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pinion/internal/api"
	"pinion/internal/model"
	"pinion/internal/pagination"
	"pinion/internal/service/ledger"
	"pinion/internal/testdb"
)

func TestListEntryHistory_ListsScansBonusesAndAdjustmentsNewestFirst(t *testing.T) {
	f := newFixture(t)
	mechanic, part := f.createMechanic(), testdb.CreatePart(t, f.db)
	_, codes := testdb.CreateBatch(t, f.db, part, 600, 1)
	require.NoError(t, f.scanCode(mechanic, codes[0]))
	referred := f.createMechanicWithPoints(50, testdb.WithReferrer(mechanic))
	f.createClaim(mechanic, 500)
	require.NoError(t, f.adjustPoints(mechanic, -30))

	page, err := f.service.ListEntryHistory(t.Context(), mechanic.ID, pagination.Request{})

	require.NoError(t, err)
	getPoints := func(entry ledger.HistoryEntry) int { return entry.Points }
	require.Equal(t, []int{-30, 100, 600}, pagination.ConvertItems(page, getPoints))
	assert.Equal(t, new("Opening balance"), page.Items[0].Reason)
	assert.Equal(t, &referred.Name, page.Items[1].ReferredName)
	assert.Equal(t, &part.Name, page.Items[2].PartName)
	assert.Equal(t, &codes[0].ShortCode, page.Items[2].ShortCode)
}

func TestListEntryHistory_ContinuesAfterNewScan(t *testing.T) {
	f := newFixture(t)
	mechanic := f.createMechanicWithPoints(1)
	f.earnPoints(mechanic, 2)
	firstPage, err := f.service.ListEntryHistory(t.Context(), mechanic.ID, pagination.Request{Limit: new(1)})
	require.NoError(t, err)
	f.earnPoints(mechanic, 3)
	request := pagination.Request{Cursor: firstPage.NextCursor}

	secondPage, err := f.service.ListEntryHistory(t.Context(), mechanic.ID, request)

	require.NoError(t, err)
	require.Len(t, secondPage.Items, 1)
	assert.Equal(t, 1, secondPage.Items[0].Points)
}

func TestListEntryHistory_RejectsUnknownMechanic(t *testing.T) {
	_, err := newFixture(t).service.ListEntryHistory(t.Context(), uuid.New(), pagination.Request{})

	testdb.RequireRefusal(t, err, api.ErrorCodeNotFound)
}

func TestListClaimHistory_ListsOwnClaimsNewestFirst(t *testing.T) {
	f := newFixture(t)
	mechanic := f.createMechanicWithPoints(1000)
	first, second := f.createClaim(mechanic, 500), f.createClaim(mechanic, 500)
	f.createClaimOf("Other mechanic")

	page, err := f.service.ListClaimHistory(t.Context(), mechanic.ID, pagination.Request{})

	require.NoError(t, err)
	assert.Equal(t, []model.Claim{second, first}, page.Items)
}
