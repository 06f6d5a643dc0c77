package middleware_test

import (
	"errors"
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/assert"

	"pinion/internal/middleware"
)

func newEngine(log io.Writer) *gin.Engine {
	gin.SetMode(gin.TestMode)
	engine := gin.New()
	engine.Use(
		middleware.LogRequests(slog.New(slog.NewTextHandler(log, nil))),
		middleware.WriteErrors(time.Now),
		middleware.RecoverPanics(),
	)
	return engine
}

// callHandlers serves one request to handlers, and returns the response and the log.
func callHandlers(handlers ...gin.HandlerFunc) (*httptest.ResponseRecorder, string) {
	var log strings.Builder
	engine := newEngine(&log)
	engine.GET("/test", handlers...)
	response := httptest.NewRecorder()
	engine.ServeHTTP(response, httptest.NewRequest(http.MethodGet, "/test", nil))
	return response, log.String()
}

func TestWriteErrors_LogsCauseOfFailureInsteadOfSendingIt(t *testing.T) {
	for name, handler := range map[string]gin.HandlerFunc{
		"error": func(c *gin.Context) { middleware.AbortRequest(c, errors.New("private detail")) },
		"panic": func(*gin.Context) { panic("private detail") },
	} {
		t.Run(name, func(t *testing.T) {
			response, log := callHandlers(handler)

			assert.Equal(t, http.StatusInternalServerError, response.Code)
			assert.NotContains(t, response.Body.String(), "private detail")
			assert.Regexp(t, "level=ERROR .*requestId="+response.Header().Get("X-Request-Id")+" .*private detail", log)
		})
	}
}

func TestWriteErrors_ReplacesHeadersOfFailedDownload(t *testing.T) {
	response, _ := callHandlers(func(c *gin.Context) {
		c.Header("Content-Type", "application/zip")
		c.Header("Content-Disposition", "attachment")
		middleware.AbortRequest(c, errors.New("export failed"))
	})

	assert.Contains(t, response.Header().Get("Content-Type"), "application/json")
	assert.Empty(t, response.Header().Get("Content-Disposition"))
}

func TestWriteErrors_AbortsPartlyWrittenResponse(t *testing.T) {
	assert.PanicsWithValue(t, http.ErrAbortHandler, func() {
		callHandlers(func(c *gin.Context) {
			c.String(http.StatusOK, "first bytes")
			middleware.AbortRequest(c, errors.New("export failed"))
		})
	})
}

func TestLogRequests_OmitsRowValuesOfDatabaseError(t *testing.T) {
	_, log := callHandlers(func(c *gin.Context) {
		middleware.AbortRequest(c, &pgconn.PgError{Message: "duplicate key", Detail: "Key (token)=(SECRET) exists."})
	})

	assert.Contains(t, log, "duplicate key")
	assert.NotContains(t, log, "SECRET")
}
