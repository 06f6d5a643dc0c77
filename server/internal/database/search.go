package database

import (
	"strings"

	"gorm.io/gorm/clause"
)

var likeEscaper = strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`)

// BuildContainsPattern returns the LIKE pattern that matches any text containing searchQuery literally,
// without its surrounding spaces.
func BuildContainsPattern(searchQuery string) string {
	return "%" + likeEscaper.Replace(strings.TrimSpace(searchQuery)) + "%"
}

// BuildSearchCondition matches the rows in which column, which holds lowercase text, contains every word of
// searchQuery. A blank searchQuery matches all rows.
func BuildSearchCondition(column, searchQuery string) clause.Expression {
	condition := clause.Expr{SQL: "true"}
	for word := range strings.FieldsSeq(searchQuery) {
		condition.SQL += " AND " + column + " LIKE lower(?)"
		condition.Vars = append(condition.Vars, BuildContainsPattern(word))
	}
	return condition
}
