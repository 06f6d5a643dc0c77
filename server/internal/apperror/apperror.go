// Package apperror defines the error that services return when they refuse a request.
package apperror

import (
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"

	"pinion/internal/api"
)

// Error is a refusal: an HTTP status and the response body. Its message reaches the client.
type Error struct {
	Status int
	Body   api.ErrorResponse
}

func (e *Error) Error() string {
	return fmt.Sprintf("%s: %s", e.Body.Code, e.Body.Message)
}

// New returns a refusal with a formatted message.
func New(status int, code api.ErrorCode, format string, args ...any) *Error {
	return &Error{Status: status, Body: api.ErrorResponse{Code: code, Message: fmt.Sprintf(format, args...)}}
}

// NewInvalidField returns a 400 validation_failed for one request field.
func NewInvalidField(field string, fieldCode api.FieldErrorCode, format string, args ...any) *Error {
	refusal := New(http.StatusBadRequest, api.ErrorCodeValidationFailed, format, args...)
	refusal.Body.FieldErrors = &map[string]api.FieldErrorCode{field: fieldCode}
	return refusal
}

// NewNotFound returns a 404 not_found for the resource with that id.
func NewNotFound(resource string, id uuid.UUID) *Error {
	return New(http.StatusNotFound, api.ErrorCodeNotFound, "%s %s does not exist", resource, id)
}

// NewConflict returns a 409.
func NewConflict(code api.ErrorCode, format string, args ...any) *Error {
	return New(http.StatusConflict, code, format, args...)
}

// NewIdempotencyConflict returns the 409 for a key that was first used with other input.
func NewIdempotencyConflict(idempotencyKey uuid.UUID) *Error {
	return NewConflict(api.ErrorCodeIdempotencyConflict, "Idempotency-Key %s was used with other input", idempotencyKey)
}

// WithRetryAt sets the time from which the request may succeed, and returns e.
func (e *Error) WithRetryAt(retryAt time.Time) *Error {
	e.Body.RetryAt = &retryAt
	return e
}
