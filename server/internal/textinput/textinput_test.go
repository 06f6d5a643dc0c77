package textinput_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"pinion/internal/textinput"
)

func TestNormalize(t *testing.T) {
	for input, expected := range map[string]string{
		"  Ravi \t Kumar\n":        "Ravi Kumar",
		"Ravi\u00a0Kumar":          "Ravi Kumar",
		"\ufeffRavi\u200b\x07":     "Ravi",
		"Jose\u0301":               "Jos\u00e9",
		"\u0930\u094d\u200d\u092f": "\u0930\u094d\u200d\u092f",
	} {
		assert.Equal(t, expected, textinput.Normalize(input), "input %q", input)
	}
}

func TestNormalizeOptional_ReturnsNilForBlankText(t *testing.T) {
	assert.Nil(t, textinput.NormalizeOptional(nil))
	assert.Nil(t, textinput.NormalizeOptional(new(" \u200b ")))
}

func TestParseMobile_AcceptsTypedAndPastedForms(t *testing.T) {
	for _, input := range []string{
		"9123456789", "91234 56789", "91234-56789", "+91 91234 56789", "919123456789", "09123456789",
		"(+91) 91234\u00a056789", "\u202a+91 91234\u201156789\u202c",
	} {
		actual, isValid := textinput.ParseMobile(input)

		assert.True(t, isValid, "input %q", input)
		assert.Equal(t, "9123456789", actual, "input %q", input)
	}
}

func TestParseMobile_RejectsOtherText(t *testing.T) {
	for _, input := range []string{"", "912345678", "91234567890", "+9123456789", "+449123456789", "91234S6789"} {
		_, isValid := textinput.ParseMobile(input)

		assert.False(t, isValid, "input %q", input)
	}
}

func TestParsePhone_KeepsDialingPrefix(t *testing.T) {
	for input, expected := range map[string]string{
		"020-2612 3456":   "02026123456",
		"+91 91234 56789": "+919123456789",
		"1800 123 4567":   "18001234567",
	} {
		actual, isValid := textinput.ParsePhone(input)

		assert.True(t, isValid, "input %q", input)
		assert.Equal(t, expected, actual)
	}
}
