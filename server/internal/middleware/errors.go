package middleware

import (
	"context"
	"errors"
	"fmt"
	"math"
	"net/http"
	"runtime/debug"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"

	"pinion/internal/api"
	"pinion/internal/apperror"
	"pinion/internal/database"
)

// AbortRequest skips the remaining handlers and leaves err for WriteErrors.
func AbortRequest(c *gin.Context, err error) {
	_ = c.Error(err)
	c.Abort()
}

// RecoverPanics converts a panic to an error. Gin's own report is disabled because it prints the request.
func RecoverPanics() gin.HandlerFunc {
	return gin.CustomRecoveryWithWriter(nil, func(c *gin.Context, value any) {
		AbortRequest(c, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
	})
}

// WriteErrors is the only writer of error responses.
func WriteErrors(now func() time.Time) gin.HandlerFunc {
	return func(c *gin.Context) {
		c.Next()
		lastError := c.Errors.Last()
		if lastError == nil {
			return
		}
		if c.Writer.Written() {
			// Closing the connection keeps the client from accepting a truncated download as complete.
			panic(http.ErrAbortHandler)
		}

		response := convertError(lastError.Err)
		if retryAt := response.Body.RetryAt; retryAt != nil {
			delaySeconds := int(math.Ceil(retryAt.Sub(now()).Seconds()))
			c.Header("Retry-After", strconv.Itoa(max(delaySeconds, 1)))
		}
		if response.Status == http.StatusUnauthorized {
			c.Header("WWW-Authenticate", "Bearer")
		}
		// A download that fails before its first byte has already set these.
		for _, name := range []string{"Content-Type", "Content-Length", "Content-Disposition"} {
			c.Writer.Header().Del(name)
		}
		c.JSON(response.Status, response.Body)
	}
}

func convertError(err error) *apperror.Error {
	if refusal, isRefusal := errors.AsType[*apperror.Error](err); isRefusal {
		return refusal
	}
	if sizeError, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return apperror.New(http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge,
			"request body exceeds %d bytes", sizeError.Limit)
	}
	if errors.Is(err, context.DeadlineExceeded) || errors.Is(err, context.Canceled) || database.IsUnavailable(err) {
		return apperror.New(http.StatusServiceUnavailable, api.ErrorCodeUnavailable,
			"the database is unreachable or the request timed out")
	}
	return apperror.New(http.StatusInternalServerError, api.ErrorCodeInternalError,
		"internal error; the server log has the cause under the %s header's value", requestIDHeader)
}
