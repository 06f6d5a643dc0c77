package controller_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pinion/internal/api"
	"pinion/internal/apitest"
	"pinion/internal/testdb"
)

func listLabelIndexes(page api.CodePage) []int {
	labelIndexes := []int{}
	for _, code := range page.Items {
		labelIndexes = append(labelIndexes, code.LabelIndex)
	}
	return labelIndexes
}

func TestListCodes_PagesByLabelIndex(t *testing.T) {
	f := newCatalogFixture(t)
	batch, _ := f.createBatch(5)

	firstPage := f.listCodes(batch, "limit=3")

	assert.Equal(t, []int{1, 2, 3}, listLabelIndexes(firstPage))
	assert.Equal(t, []int{4, 5}, listLabelIndexes(f.listCodes(batch, "cursor="+*firstPage.NextCursor)))
}

func TestListCodes_ResumesAtLabelIndexWithUnclaimedCodes(t *testing.T) {
	f := newCatalogFixture(t)
	batch, codes := f.createBatch(5)
	f.claimCode(codes[2])
	f.voidCode(codes[3])

	assert.Equal(t, []int{2, 5}, listLabelIndexes(f.listCodes(batch, "fromLabelIndex=2&status=unclaimed")))
}

func TestListCodes_SearchesLabelNumberOrShortCode(t *testing.T) {
	f := newCatalogFixture(t)
	batch, _ := f.createBatch(3)
	const setShortCodes = "UPDATE codes SET short_code = (ARRAY['7KQ2M4XO', 'AAAAAAAA', '2345ZZZZ'])[label_index]"
	require.NoError(t, f.DB.Exec(setShortCodes).Error)

	for searchQuery, expected := range map[string][]int{
		"2": {2}, "#3": {3}, "7kq2-m4x0": {1}, "m4x": {1}, "2345": {3}, "_": {}, "99999999999999999999": {},
	} {
		page := f.listCodes(batch, "searchQuery="+url.QueryEscape(searchQuery))
		assert.Equal(t, expected, listLabelIndexes(page), searchQuery)
	}
}

func TestListCodes_NamesClaimant(t *testing.T) {
	f := newCatalogFixture(t)
	batch, codes := f.createBatch(2)
	f.claimCode(codes[0], testdb.WithName("Ravi Kumar"))

	actual := f.listCodes(batch, "").Items

	assert.Equal(t, "Ravi Kumar", actual[0].ClaimedBy.Name)
	assert.Nil(t, actual[1].ClaimedBy)
}

func TestVoidCode_VoidsThatCodeAlone(t *testing.T) {
	f := newCatalogFixture(t)
	batch, codes := f.createBatch(3)

	f.voidCode(codes[1]).RequireStatus(http.StatusOK)

	assert.Equal(t, []int{2}, listLabelIndexes(f.listCodes(batch, "status=voided")))
}

func TestVoidCode_AcceptsRetry(t *testing.T) {
	f := newCatalogFixture(t)
	_, codes := f.createBatch(1)
	f.voidCode(codes[0])

	assert.Equal(t, api.CodeStatusVoided, apitest.Decode[api.Code](f.voidCode(codes[0]), http.StatusOK).Status)
}

func TestVoidCode_RejectsClaimedCode(t *testing.T) {
	f := newCatalogFixture(t)
	_, codes := f.createBatch(1)
	f.claimCode(codes[0])

	f.voidCode(codes[0]).RequireError(http.StatusConflict, api.ErrorCodeStateConflict)
}

func TestVoidCode_RejectsUnknownCode(t *testing.T) {
	newCatalogFixture(t).voidCode(api.Code{ID: uuid.New()}).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}
