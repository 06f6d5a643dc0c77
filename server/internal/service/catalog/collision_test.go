package catalog

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pinion/internal/pagination"
	"pinion/internal/testdb"
)

// repeatValue returns a generator that yields value repeatCount times, and then the values of generate.
func repeatValue(value string, repeatCount int, generate func() string) func() string {
	return func() string {
		if repeatCount == 0 {
			return generate()
		}
		repeatCount--
		return value
	}
}

func newServiceWithInput(t *testing.T) (*Service, BatchInput) {
	t.Parallel()
	db := testdb.New(t)
	input := BatchInput{PartID: testdb.CreatePart(t, db).ID, PointsEach: 5, Quantity: 3}
	return NewService(db, testdb.NewClock().Now), input
}

func TestCreateBatch_RedrawsTokenOfAnotherBatch(t *testing.T) {
	service, input := newServiceWithInput(t)
	service.newToken = repeatValue(testdb.CreateCode(t, service.db, 5).Token, 4, service.newToken)

	batch, err := service.CreateBatch(t.Context(), input)

	require.NoError(t, err)
	assert.Equal(t, CodeCounts{UnclaimedCount: 3}, batch.CodeCounts)
}

func TestCreateBatch_RedrawsShortCodeRepeatedInBatch(t *testing.T) {
	service, input := newServiceWithInput(t)
	service.newShortCode = repeatValue("AAAAAAAA", 3, service.newShortCode)

	batch, err := service.CreateBatch(t.Context(), input)

	require.NoError(t, err)
	assert.Equal(t, CodeCounts{UnclaimedCount: 3}, batch.CodeCounts)
}

func TestCreateBatch_StoresNothingWhenEveryDrawCollides(t *testing.T) {
	service, input := newServiceWithInput(t)
	service.newShortCode = func() string { return "AAAAAAAA" }

	_, err := service.CreateBatch(t.Context(), input)

	require.ErrorContains(t, err, "2 codes collide")
	page, err := service.ListBatches(t.Context(), "", pagination.Request{})
	require.NoError(t, err)
	assert.Empty(t, page.Items)
}
