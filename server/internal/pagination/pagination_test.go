package pagination_test

import (
	"encoding/base64"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"pinion/internal/api"
	"pinion/internal/model"
	"pinion/internal/pagination"
	"pinion/internal/testdb"
)

var (
	newestFirst = pagination.Order[model.Part, time.Time]{
		KeyColumn: "created_at", IDColumn: "id", IsDescending: true,
		GetPosition: func(part model.Part) (time.Time, uuid.UUID) { return part.CreatedAt, part.ID },
	}
	byName = pagination.Order[model.Part, string]{
		KeyColumn: "name", IDColumn: "id",
		GetPosition: func(part model.Part) (string, uuid.UUID) { return part.Name, part.ID },
	}
	byLabelIndex = pagination.Order[model.Code, int]{
		KeyColumn: "label_index", IDColumn: "id",
		GetPosition: func(code model.Code) (int, uuid.UUID) { return code.LabelIndex, code.ID },
	}
)

func createParts(t *testing.T, db *gorm.DB, names ...string) []model.Part {
	parts := make([]model.Part, len(names))
	for index, name := range names {
		parts[index] = testdb.CreatePart(t, db, func(part *model.Part) { part.Name = name })
	}
	return parts
}

func readAllPages[T any, K pagination.SortKey](t *testing.T, db *gorm.DB, order pagination.Order[T, K]) [][]T {
	var pages [][]T
	request := pagination.Request{Limit: new(2)}
	for {
		page, err := pagination.FindPage(db, request, order)
		require.NoError(t, err)
		pages = append(pages, page.Items)
		if request.Cursor = page.NextCursor; request.Cursor == nil {
			return pages
		}
	}
}

func buildCursorRequest(keyJSON string) pagination.Request {
	content := `{"key":` + keyJSON + `,"id":"` + uuid.NewString() + `"}`
	return pagination.Request{Cursor: new(base64.RawURLEncoding.EncodeToString([]byte(content)))}
}

func TestFindPage_ReturnsRowsWithEqualKeysOnce(t *testing.T) {
	db := testdb.New(t)
	parts := createParts(t, db, "a", "b", "c", "d", "e")
	slices.Reverse(parts)

	assert.Equal(t, [][]model.Part{parts[:2], parts[2:4], parts[4:]}, readAllPages(t, db, newestFirst))
}

func TestFindPage_OrdersByText(t *testing.T) {
	db := testdb.New(t)
	parts := createParts(t, db, "clutch", `brake "pad"`, "axle")

	assert.Equal(t, [][]model.Part{{parts[2], parts[1]}, {parts[0]}}, readAllPages(t, db, byName))
}

func TestFindPage_OmitsCursorOnFullLastPage(t *testing.T) {
	db := testdb.New(t)
	_, codes := testdb.CreateBatch(t, db, testdb.CreatePart(t, db), 10, 4)

	assert.Equal(t, [][]model.Code{codes[:2], codes[2:]}, readAllPages(t, db, byLabelIndex))
}

func TestFindPage_ReturnsEmptyItemsForEmptyList(t *testing.T) {
	assert.Equal(t, [][]model.Part{{}}, readAllPages(t, testdb.New(t), byName))
}

func TestFindPage_RejectsMalformedCursor(t *testing.T) {
	db := testdb.New(t)
	for _, cursor := range []string{"", "%%", "bm90IGpzb24", "e30", *buildCursorRequest(`"text"`).Cursor} {
		_, err := pagination.FindPage(db, pagination.Request{Cursor: &cursor}, newestFirst)

		testdb.RequireFieldError(t, err, "cursor", api.FieldErrorCodeInvalid)
	}
}

func TestFindPage_RejectsTextKeyWithNUL(t *testing.T) {
	_, err := pagination.FindPage(testdb.New(t), buildCursorRequest(`"a\u0000"`), byName)

	testdb.RequireFieldError(t, err, "cursor", api.FieldErrorCodeInvalid)
}

func TestFindPage_RejectsIntegerKeyOutOfRange(t *testing.T) {
	_, err := pagination.FindPage(testdb.New(t), buildCursorRequest("3000000000"), byLabelIndex)

	testdb.RequireFieldError(t, err, "cursor", api.FieldErrorCodeInvalid)
}
