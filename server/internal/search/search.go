// Package search builds the conditions of list searches. A searchable table has a lower-case search_text
// column with a trigram index.
package search

import (
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"pinion/internal/database"
	"pinion/internal/textinput"
)

// maxResolvedIDCount separates narrow searches from broad ones.
const maxResolvedIDCount = 500

// MatchWords selects the rows whose search_text contains every word of searchQuery, literally and in any case.
// A blank searchQuery selects all rows.
func MatchWords(searchQuery string) clause.Expr {
	condition := gorm.Expr("true")
	for word := range strings.FieldsSeq(textinput.Normalize(searchQuery)) {
		condition = gorm.Expr("(? AND search_text LIKE lower(?))", condition, database.BuildContainsPattern(word))
	}
	return condition
}

// MatchReference selects the rows whose column refers to a row of table that MatchWords selects.
//
// A narrow search becomes a list of ids, for which PostgreSQL can use the index on column. A broad search
// tests one row at a time instead, because it fills a page within the first rows of the list.
func MatchReference(db *gorm.DB, column, table, searchQuery string) (clause.Expr, error) {
	condition := MatchWords(searchQuery)
	var ids []uuid.UUID
	query := db.Table(table).Select("id").Where(condition).Limit(maxResolvedIDCount + 1)
	if err := database.FindWithCustomPlan(query, &ids); err != nil {
		return clause.Expr{}, fmt.Errorf("search %s: %w", table, err)
	}
	if len(ids) > maxResolvedIDCount {
		return gorm.Expr("(SELECT ? FROM ? WHERE id = ?)",
			condition, clause.Table{Name: table}, clause.Column{Name: column}), nil
	}
	return gorm.Expr("? = ANY(?)", clause.Column{Name: column}, database.NewArray(ids)), nil
}
