package testdb

import (
	"github.com/stretchr/testify/require"

	"pinion/internal/api"
	"pinion/internal/apperror"
)

// RequireRefusal fails the test unless err is an *apperror.Error with expectedCode, and returns its body.
func RequireRefusal(t TestingT, err error, expectedCode api.ErrorCode) api.ErrorResponse {
	t.Helper()
	var refusal *apperror.Error
	require.ErrorAs(t, err, &refusal)
	require.Equal(t, expectedCode, refusal.Body.Code, refusal.Body.Message)
	return refusal.Body
}

// RequireFieldError fails the test unless err is a validation_failed refusal with expectedCode on field alone.
func RequireFieldError(t TestingT, err error, field string, expectedCode api.FieldErrorCode) {
	t.Helper()
	body := RequireRefusal(t, err, api.ErrorCodeValidationFailed)
	require.Equal(t, &map[string]api.FieldErrorCode{field: expectedCode}, body.FieldErrors)
}
