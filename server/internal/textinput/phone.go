package textinput

import "regexp"

var (
	// Category Cf holds the invisible direction marks that a number copied from a contacts app carries.
	phoneSeparatorPattern = regexp.MustCompile(`[\s\p{Z}\p{Pd}\p{Cf}()]`)
	mobilePattern         = regexp.MustCompile(`^(?:\+91|91|0)?([0-9]{10})$`)
	phonePattern          = regexp.MustCompile(`^\+?[0-9]{8,15}$`)
)

// ParseMobile returns the ten digits of a mobile number, which may have separators and a +91, 91 or 0 prefix.
func ParseMobile(text string) (mobile string, isValid bool) {
	match := mobilePattern.FindStringSubmatch(phoneSeparatorPattern.ReplaceAllString(text, ""))
	if match == nil {
		return "", false
	}
	return match[1], true
}

// ParsePhone returns a number to dial, without separators. It keeps any prefix, which a landline needs.
func ParsePhone(text string) (phone string, isValid bool) {
	phone = phoneSeparatorPattern.ReplaceAllString(text, "")
	if !phonePattern.MatchString(phone) {
		return "", false
	}
	return phone, true
}
