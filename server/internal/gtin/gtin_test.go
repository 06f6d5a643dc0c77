package gtin_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"pinion/internal/gtin"
)

func TestBuildKey_IsEqualForEveryFormOfOneGTIN(t *testing.T) {
	for _, barcode := range []string{"036000291452", "0036000291452", "00036000291452", "36000291452", "0 36000-29145 2"} {
		assert.Equal(t, "00036000291452", gtin.BuildKey(barcode), barcode)
	}
}

func TestBuildKey_DistinguishesPackagingLevels(t *testing.T) {
	assert.NotEqual(t, gtin.BuildKey("036000291452"), gtin.BuildKey("10036000291452"))
}

func TestBuildKey_IgnoresCaseOfTextBarcode(t *testing.T) {
	assert.Equal(t, gtin.BuildKey("BP-2041"), gtin.BuildKey("bp-2041"))
}

func TestNormalize_RemovesDigitGroupSeparators(t *testing.T) {
	assert.Equal(t, "8901234567890", gtin.Normalize(" 8 901234-567890 "))
}

func TestNormalize_KeepsSeparatorsOfTextBarcode(t *testing.T) {
	assert.Equal(t, "BP-2041 A", gtin.Normalize(" BP-2041 A "))
}
