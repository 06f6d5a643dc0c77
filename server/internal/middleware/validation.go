package middleware

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"pinion/internal/api"
	"pinion/internal/apperror"
)

const (
	minDateYear = 2000
	maxDateYear = 2999
)

var validationOptions = &openapi3filter.Options{
	MultiError:          true,
	SkipSettingDefaults: true,
	KeepValidatedValue:  true,
	SchemaValidationOptions: []openapi3.SchemaValidationOption{
		openapi3.WithStringFormatValidators(map[string]openapi3.StringFormatValidator{
			"uuid": openapi3.NewCallbackValidator(uuid.Validate),
			"date": openapi3.NewCallbackValidator(validateDate),
		}),
	},
}

// NewMalformedRequest returns a 400 validation_failed that concerns no single field.
func NewMalformedRequest(cause string) *apperror.Error {
	return apperror.New(http.StatusBadRequest, api.ErrorCodeValidationFailed, "%s", cause)
}

// validateRequest checks the parameters and the JSON body against their schemas. It also refuses invalid UTF-8 and
// NUL, which PostgreSQL cannot store. A body of another media type is left unread for its handler.
func validateRequest(c *gin.Context, declaration *openapi3.Operation) error {
	query, err := url.ParseQuery(c.Request.URL.RawQuery)
	if err != nil {
		return NewMalformedRequest("query string is not URL-encoded")
	}
	input := &openapi3filter.RequestValidationInput{
		Request:     c.Request,
		PathParams:  make(map[string]string, len(c.Params)),
		QueryParams: query,
		Options:     validationOptions,
	}
	for _, parameter := range c.Params {
		input.PathParams[parameter.Key] = parameter.Value
	}

	if err := buildValidationError(findParameterViolations(input, declaration.Parameters)); err != nil {
		return err
	}
	if declaration.RequestBody == nil || declaration.RequestBody.Value.Content[gin.MIMEJSON] == nil {
		return nil
	}
	if err := bufferJSONBody(c.Request); err != nil {
		return err
	}
	return buildValidationError(findBodyViolations(input, declaration.RequestBody.Value))
}

func findParameterViolations(input *openapi3filter.RequestValidationInput, parameters openapi3.Parameters) []violation {
	var violations []violation
	for _, reference := range parameters {
		name := reference.Value.Name
		if text := input.QueryParams.Get(name); !utf8.ValidString(text) || strings.ContainsRune(text, 0) {
			violations = append(violations, newTextViolation(name))
		} else if err := openapi3filter.ValidateParameter(input.Request.Context(), input, reference.Value); err != nil {
			violations = append(violations, listViolations(name, err)...)
		}
	}
	return violations
}

// bufferJSONBody refuses what the JSON decoder would accept silently: invalid UTF-8 and trailing content.
func bufferJSONBody(request *http.Request) error {
	content, err := io.ReadAll(request.Body)
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return err
	}
	if err != nil {
		return NewMalformedRequest("request body is incomplete")
	}
	if !utf8.Valid(content) {
		return NewMalformedRequest("request body is not valid UTF-8")
	}
	if len(content) > 0 && !json.Valid(content) {
		return NewMalformedRequest("request body is not valid JSON")
	}
	request.Body = io.NopCloser(bytes.NewReader(content))
	return nil
}

func findBodyViolations(input *openapi3filter.RequestValidationInput, declaration *openapi3.RequestBody) []violation {
	if err := openapi3filter.ValidateRequestBody(input.Request.Context(), input, declaration); err != nil {
		return listViolations("", err)
	}
	body, isPresent := input.Request.Body.(interface{ ValidatedValue() any })
	if !isPresent {
		return nil
	}
	// Every request body is an object without nested values.
	values, _ := body.ValidatedValue().(map[string]any)
	var violations []violation
	for name, property := range declaration.Content[gin.MIMEJSON].Schema.Value.Properties {
		text, _ := values[name].(string)
		if strings.ContainsRune(text, 0) && property.Value.Extensions["x-allow-nul"] != true {
			violations = append(violations, newTextViolation(name))
		}
	}
	return violations
}

func validateDate(text string) error {
	date, err := time.Parse(time.DateOnly, text)
	if err != nil || date.Year() < minDateYear || date.Year() > maxDateYear {
		return fmt.Errorf("expected YYYY-MM-DD in the years %d to %d", minDateYear, maxDateYear)
	}
	return nil
}
