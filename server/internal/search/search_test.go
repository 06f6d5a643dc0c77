package search_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pinion/internal/model"
	"pinion/internal/search"
	"pinion/internal/testdb"
)

func withName(name string) func(*model.Part) {
	return func(part *model.Part) { part.Name = name }
}

func TestMatchWords_RequiresEveryWordLiterally(t *testing.T) {
	db := testdb.New(t)
	testdb.CreatePart(t, db, withName("Front Brake pad"))

	for searchQuery, expectedCount := range map[string]int64{" ": 1, "PAD brak": 1, "rear pad": 0, "p_d": 0, "?": 0} {
		var actualCount int64
		require.NoError(t, db.Table("parts").Where(search.MatchWords(searchQuery)).Count(&actualCount).Error)
		assert.Equal(t, expectedCount, actualCount, searchQuery)
	}
}

func TestMatchReference_SelectsSameRowsForNarrowAndBroadSearch(t *testing.T) {
	db := testdb.New(t)
	require.NoError(t, db.Exec(`
		INSERT INTO parts (id, name, sku, created_at)
		SELECT gen_random_uuid(), 'Air filter', 'AF-' || number, now() FROM generate_series(1, 600) AS number`).Error)
	expected, _ := testdb.CreateBatch(t, db, testdb.CreatePart(t, db, withName("Oil filter")), 10, 1)
	testdb.CreateBatch(t, db, testdb.CreatePart(t, db, withName("Brake pad")), 10, 1)

	for _, searchQuery := range []string{"oil", "filter"} {
		condition, err := search.MatchReference(db, "part_id", "parts", searchQuery)
		require.NoError(t, err)

		var actualIDs []uuid.UUID
		require.NoError(t, db.Table("batches").Where(condition).Pluck("id", &actualIDs).Error)
		assert.Equal(t, []uuid.UUID{expected.ID}, actualIDs, searchQuery)
	}
}
