package middleware

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gin-gonic/gin"
)

// errorWriteTimeout is the time left for writing the response after an operation has timed out.
const errorWriteTimeout = 5 * time.Second

// EnforceContract applies the timeout, access level, body limit and input schemas that spec declares for the matched
// route. It denies a route that spec lacks, and fails if an operation declares no access level.
func EnforceContract(spec *openapi3.T, authenticate AuthenticateFunc) (gin.HandlerFunc, error) {
	operations, err := parseOperations(spec)
	if err != nil {
		return nil, err
	}
	return func(c *gin.Context) {
		matched, isDeclared := operations[routeKey{method: c.Request.Method, path: c.FullPath()}]
		if !isDeclared {
			AbortRequest(c, fmt.Errorf("route %s %s is not in openapi.yaml", c.Request.Method, c.FullPath()))
			return
		}
		ctx, cancel := context.WithTimeout(c.Request.Context(), matched.timeout)
		defer cancel()
		c.Request = c.Request.WithContext(ctx)

		if err := admitRequest(c, matched, authenticate); err != nil {
			AbortRequest(c, err)
			return
		}
		c.Next()
		// Drivers report a cancelled query in several ways, not all of which wrap the context's error.
		if lastError := c.Errors.Last(); lastError != nil && ctx.Err() != nil {
			lastError.Err = errors.Join(lastError.Err, ctx.Err())
		}
	}, nil
}

// admitRequest checks access first, so that only an authorized caller can send a large or slow body.
func admitRequest(c *gin.Context, matched operation, authenticate AuthenticateFunc) error {
	if err := authorizeRequest(c, matched.access, authenticate); err != nil {
		return err
	}
	if c.Request.ContentLength > matched.maxBodyBytes {
		return &http.MaxBytesError{Limit: matched.maxBodyBytes}
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, matched.maxBodyBytes)
	if matched.timeout > defaultTimeout {
		if err := extendConnectionDeadlines(c.Writer, matched.timeout); err != nil {
			return err
		}
	}
	return validateRequest(c, matched.Operation)
}

// extendConnectionDeadlines overrides the read and write timeouts of the http.Server for one request.
func extendConnectionDeadlines(writer http.ResponseWriter, timeout time.Duration) error {
	controller := http.NewResponseController(writer)
	deadline := time.Now().Add(timeout)
	err := errors.Join(controller.SetReadDeadline(deadline), controller.SetWriteDeadline(deadline.Add(errorWriteTimeout)))
	if err != nil && !errors.Is(err, http.ErrNotSupported) {
		return fmt.Errorf("extend connection deadlines by %s: %w", timeout, err)
	}
	return nil
}
