package middleware_test

import (
	"errors"
	"net/http"
	"testing"
	"testing/synctest"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pinion/internal/middleware"
)

func buildSpec(path string, extensions map[string]any) *openapi3.T {
	pathItem := &openapi3.PathItem{Get: &openapi3.Operation{Extensions: extensions}}
	return &openapi3.T{Paths: openapi3.NewPaths(openapi3.WithPath(path, pathItem))}
}

func TestEnforceContract_FailsForOperationWithoutAccessLevel(t *testing.T) {
	_, err := middleware.EnforceContract(buildSpec("/test", nil), nil)

	assert.ErrorContains(t, err, `GET /test: x-access is ""`)
}

func TestEnforceContract_DeniesUndeclaredRoute(t *testing.T) {
	enforceContract, err := middleware.EnforceContract(buildSpec("/other", map[string]any{"x-access": "public"}), nil)
	require.NoError(t, err)

	response, _ := callHandlers(enforceContract, func(*gin.Context) { t.Error("the handler ran") })

	assert.Equal(t, http.StatusInternalServerError, response.Code)
}

func TestEnforceContract_AnswersUnavailableAfterTimeout(t *testing.T) {
	for expectedDuration, extensions := range map[time.Duration]map[string]any{
		8 * time.Second: {"x-access": "public"},
		2 * time.Minute: {"x-access": "public", "x-timeout-seconds": 120.0},
	} {
		synctest.Test(t, func(t *testing.T) {
			enforceContract, err := middleware.EnforceContract(buildSpec("/test", extensions), nil)
			require.NoError(t, err)
			startTime := time.Now()

			response, _ := callHandlers(enforceContract, func(c *gin.Context) {
				<-c.Request.Context().Done()
				middleware.AbortRequest(c, errors.New("transaction has been rolled back"))
			})

			assert.Equal(t, http.StatusServiceUnavailable, response.Code)
			assert.Equal(t, expectedDuration, time.Since(startTime), "duration on the fake clock")
		})
	}
}
