// Package randomcode draws label tokens, short codes and referral codes from a cryptographic source,
// and normalises them as people type them. All use the RFC 4648 base32 alphabet, A-Z and 2-7.
package randomcode

import (
	"crypto/rand"
	"strings"
	"unicode"
)

// Code lengths, in base32 characters of 5 bits each.
const (
	tokenLength        = 16
	ShortCodeLength    = 8
	referralCodeLength = 6
)

const qrPayloadPrefix = "MLQ1:"

// NewToken returns the secret that a label's QR code carries.
func NewToken() string { return rand.Text()[:tokenLength] }

// NewShortCode returns the code that is printed under a label's QR code.
func NewShortCode() string { return rand.Text()[:ShortCodeLength] }

// NewReferralCode returns the code that a mechanic shares with other mechanics.
func NewReferralCode() string { return rand.Text()[:referralCodeLength] }

// Normalize converts a typed code to its stored form. It ignores case, spaces and dashes, and reads
// 0, 1 and 8, which are not in the alphabet, as O, I and B. Other characters are kept and match no code.
func Normalize(typedCode string) string {
	return strings.Map(normalizeCharacter, typedCode)
}

func normalizeCharacter(character rune) rune {
	switch {
	case unicode.In(character, unicode.White_Space, unicode.Dash, unicode.Cf):
		return -1
	case character == '0':
		return 'O'
	case character == '1':
		return 'I'
	case character == '8':
		return 'B'
	default:
		return unicode.ToUpper(character)
	}
}

// FormatQRPayload returns the text of the QR code for token.
func FormatQRPayload(token string) string { return qrPayloadPrefix + token }

// ParseQRPayload returns the token in a QR code's text. ok is false for a QR code that is not a Pinion label.
func ParseQRPayload(payload string) (token string, ok bool) {
	return strings.CutPrefix(payload, qrPayloadPrefix)
}
