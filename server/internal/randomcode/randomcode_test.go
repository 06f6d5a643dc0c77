package randomcode_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"pinion/internal/randomcode"
)

func TestNewCodes_HaveTheirLengthInBase32(t *testing.T) {
	assert.Regexp(t, `^[A-Z2-7]{16}$`, randomcode.NewToken())
	assert.Regexp(t, `^[A-Z2-7]{8}$`, randomcode.NewShortCode())
	assert.Regexp(t, `^[A-Z2-7]{6}$`, randomcode.NewReferralCode())
}

func TestNewToken_DoesNotRepeat(t *testing.T) {
	const drawCount = 10_000
	tokens := map[string]bool{}
	for range drawCount {
		tokens[randomcode.NewToken()] = true
	}
	assert.Len(t, tokens, drawCount)
}

func TestNormalize(t *testing.T) {
	for name, testCase := range map[string]struct{ typedCode, expected string }{
		"lower case":             {"7kq2m4xa", "7KQ2M4XA"},
		"dash as printed":        {"7KQ2-M4XA", "7KQ2M4XA"},
		"keyboard en dash":       {"7KQ2\u2013M4XA", "7KQ2M4XA"},
		"spaces":                 {" 7KQ2\u00a0M4XA\n", "7KQ2M4XA"},
		"pasted direction marks": {"\u200e7KQ2M4XA\u200b", "7KQ2M4XA"},
		"lookalike digits":       {"018", "OIB"},
		"other characters":       {"9%", "9%"},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, randomcode.Normalize(testCase.typedCode))
		})
	}
}

func TestParseQRPayload_ReturnsToken(t *testing.T) {
	token, ok := randomcode.ParseQRPayload("MLQ1:ABCDEFGH23456722")
	assert.True(t, ok)
	assert.Equal(t, "ABCDEFGH23456722", token)
}

func TestParseQRPayload_RejectsForeignPayload(t *testing.T) {
	_, ok := randomcode.ParseQRPayload("https://example.com/MLQ1:ABCDEFGH23456722")
	assert.False(t, ok)
}
