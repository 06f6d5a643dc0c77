package middleware

import (
	"cmp"
	"errors"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"

	"pinion/internal/api"
)

// maxViolationCount bounds the response to a body with thousands of unknown properties.
const maxViolationCount = 20

var fieldErrorCodesByKeyword = map[string]api.FieldErrorCode{
	"required":  api.FieldErrorCodeRequired,
	"minLength": api.FieldErrorCodeTooShort,
	"maxLength": api.FieldErrorCodeTooLong,
	"minimum":   api.FieldErrorCodeTooSmall,
	"maximum":   api.FieldErrorCodeTooLarge,
}

// violation is one way in which a request differs from its schema. An empty field means the whole body.
// reason never quotes the value, which may be a PIN.
type violation struct {
	field  string
	code   api.FieldErrorCode
	reason string
}

func newTextViolation(field string) violation {
	return violation{field, api.FieldErrorCodeInvalid, "value must be UTF-8 without NUL"}
}

// listViolations converts the error of kin-openapi for the parameter called field, or for the body if field is empty.
func listViolations(field string, err error) []violation {
	schemaErrors := collectSchemaErrors(err)
	if len(schemaErrors) == 0 {
		return []violation{convertDecodingError(field, err)}
	}
	var violations []violation
	var unknownPropertyError *openapi3.SchemaError
	for _, schemaError := range schemaErrors {
		if schemaError.SchemaField == "properties" {
			unknownPropertyError = schemaError
		} else {
			violations = append(violations, convertSchemaError(field, schemaError))
		}
	}
	if unknownPropertyError != nil {
		violations = append(violations, listUnknownProperties(unknownPropertyError)...)
	}
	return violations
}

func collectSchemaErrors(err error) []*openapi3.SchemaError {
	var schemaErrors []*openapi3.SchemaError
	if nestedErrors, isList := errors.AsType[openapi3.MultiError](err); isList {
		for _, nestedError := range nestedErrors {
			schemaErrors = append(schemaErrors, collectSchemaErrors(nestedError)...)
		}
	} else if schemaError, isSchemaError := errors.AsType[*openapi3.SchemaError](err); isSchemaError {
		schemaErrors = append(schemaErrors, schemaError)
	}
	return schemaErrors
}

func convertDecodingError(field string, err error) violation {
	switch {
	case errors.Is(err, openapi3filter.ErrInvalidRequired), errors.Is(err, openapi3filter.ErrInvalidEmptyValue):
		return violation{field, api.FieldErrorCodeRequired, "value is missing"}
	case field == "":
		return violation{field, api.FieldErrorCodeInvalid, "Content-Type must be application/json"}
	default:
		return violation{field, api.FieldErrorCodeInvalid, "value does not parse as the parameter's type"}
	}
}

func convertSchemaError(field string, schemaError *openapi3.SchemaError) violation {
	if path := schemaError.JSONPointer(); len(path) > 0 {
		field = path[0]
	}
	if text, isText := schemaError.Value.(string); isText && strings.TrimSpace(text) == "" {
		return violation{field, api.FieldErrorCodeRequired, "value is blank"}
	}
	code := cmp.Or(fieldErrorCodesByKeyword[schemaError.SchemaField], api.FieldErrorCodeInvalid)
	return violation{field, code, schemaError.Reason}
}

// listUnknownProperties compares the object with its schema, because schemaError has the name only in its message.
func listUnknownProperties(schemaError *openapi3.SchemaError) []violation {
	var violations []violation
	values, _ := schemaError.Value.(map[string]any)
	for name := range values {
		if schemaError.Schema.Properties[name] == nil {
			violations = append(violations, violation{name, api.FieldErrorCodeUnknownField, "property is unknown"})
		}
	}
	return violations
}

// buildValidationError returns the 400 that lists violations, or nil if there are none.
func buildValidationError(violations []violation) error {
	if len(violations) == 0 {
		return nil
	}
	var causes []string
	fieldErrors := map[string]api.FieldErrorCode{}
	for _, current := range violations[:min(len(violations), maxViolationCount)] {
		causes = append(causes, cmp.Or(current.field, "request body")+": "+current.reason)
		if current.field != "" && fieldErrors[current.field] == "" {
			fieldErrors[current.field] = current.code
		}
	}
	refusal := NewMalformedRequest(strings.Join(slices.Compact(causes), "; "))
	if len(fieldErrors) > 0 {
		refusal.Body.FieldErrors = &fieldErrors
	}
	return refusal
}
