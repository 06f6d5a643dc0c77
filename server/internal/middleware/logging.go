// Package middleware holds what every request passes through: logging, error responses, and the limits, access rules
// and validation that openapi.yaml declares.
package middleware

import (
	"context"
	"errors"
	"log/slog"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
)

const requestIDHeader = "X-Request-Id"

// LogRequests gives each request an id and logs one record for it. The record names the route's template and never
// the URL, headers or body, which carry tokens, codes and PINs.
func LogRequests(logger *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		startTime := time.Now()
		requestID := uuid.NewString()
		c.Header(requestIDHeader, requestID)

		// Deferred, so that a response that WriteErrors aborts is logged too.
		defer func() {
			attributes := []slog.Attr{
				slog.String("requestId", requestID),
				slog.String("method", c.Request.Method),
				slog.String("route", c.FullPath()),
				slog.Int("status", c.Writer.Status()),
				slog.Duration("duration", time.Since(startTime)),
			}
			if user, isSignedIn := findUser(c); isSignedIn {
				attributes = append(attributes, slog.String("userId", user.ID.String()))
			}
			level := slog.LevelInfo
			if lastError := c.Errors.Last(); lastError != nil {
				var attribute slog.Attr
				level, attribute = describeError(lastError.Err)
				attributes = append(attributes, attribute)
			}
			logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
		}()
		c.Next()
	}
}

// describeError omits the message of a refusal, because it may quote the request.
func describeError(err error) (slog.Level, slog.Attr) {
	response := convertError(err)
	switch {
	case response.Status < http.StatusInternalServerError:
		return slog.LevelInfo, slog.String("code", string(response.Body.Code))
	case errors.Is(err, context.Canceled):
		return slog.LevelInfo, slog.String("error", "client disconnected")
	case response.Status == http.StatusServiceUnavailable:
		return slog.LevelWarn, slog.String("error", err.Error())
	default:
		return slog.LevelError, slog.String("error", err.Error())
	}
}
