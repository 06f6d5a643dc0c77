package database

import "strings"

var likeEscaper = strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`)

// BuildContainsPattern returns the LIKE pattern that matches any text containing searchQuery literally,
// without its surrounding spaces.
func BuildContainsPattern(searchQuery string) string {
	return "%" + likeEscaper.Replace(strings.TrimSpace(searchQuery)) + "%"
}
