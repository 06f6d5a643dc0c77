// Package textinput converts text as people type or paste it to its stored form.
package textinput

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// Normalize composes accents, removes invisible characters and collapses white space to single spaces.
// It keeps the zero-width joiners that Devanagari uses.
func Normalize(text string) string {
	visibleText := strings.Map(func(character rune) rune {
		if unicode.In(character, unicode.Cc, unicode.Cf) &&
			!unicode.In(character, unicode.White_Space, unicode.Join_Control) {
			return -1
		}
		return character
	}, text)
	return norm.NFC.String(strings.Join(strings.Fields(visibleText), " "))
}

// NormalizeOptional is Normalize for a nullable column. It returns nil for nil or blank text.
func NormalizeOptional(text *string) *string {
	if text == nil {
		return nil
	}
	normalized := Normalize(*text)
	if normalized == "" {
		return nil
	}
	return &normalized
}
