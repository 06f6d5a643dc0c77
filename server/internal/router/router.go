// Package router mounts the operations of openapi.yaml on Gin, behind the middleware.
package router

import (
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"pinion/internal/api"
	"pinion/internal/apperror"
	"pinion/internal/middleware"
)

// Options holds the dependencies of the HTTP handler.
type Options struct {
	Controller    api.StrictServerInterface
	EventsHandler http.Handler
	Authenticate  middleware.AuthenticateFunc
	// TrustedProxies holds the IP addresses and CIDR ranges whose X-Forwarded-For header is used.
	TrustedProxies []string
	Logger         *slog.Logger
	Now            func() time.Time
}

// Gin's mode is global, and its default prints unstructured debug output.
func init() {
	gin.SetMode(gin.ReleaseMode)
}

// New returns the handler of the whole API.
func New(options Options) (http.Handler, error) {
	spec, err := api.GetSpec()
	if err != nil {
		return nil, fmt.Errorf("load OpenAPI specification: %w", err)
	}
	enforceContract, err := middleware.EnforceContract(spec, options.Authenticate)
	if err != nil {
		return nil, err
	}
	engine, err := newEngine(options)
	if err != nil {
		return nil, err
	}

	strictHandler := api.NewStrictHandlerWithOptions(
		options.Controller,
		[]api.StrictMiddlewareFunc{copyContext},
		api.StrictGinServerOptions{
			RequestErrorHandlerFunc:  abortMalformedRequest,
			HandlerErrorFunc:         middleware.AbortRequest,
			ResponseErrorHandlerFunc: middleware.AbortRequest,
		},
	)
	api.RegisterHandlersWithOptions(engine.Group("", enforceContract), strictHandler, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { abortMalformedRequest(c, err) },
	})
	// The WebSocket authenticates with its first message and has no request timeout.
	engine.GET("/events", requireWebSocket, gin.WrapH(options.EventsHandler))
	return engine, nil
}

func newEngine(options Options) (*gin.Engine, error) {
	engine := gin.New()
	engine.ContextWithFallback = true
	engine.HandleMethodNotAllowed = true
	engine.RedirectTrailingSlash = false
	engine.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := engine.SetTrustedProxies(options.TrustedProxies); err != nil {
		return nil, fmt.Errorf("set trusted proxies %v: %w", options.TrustedProxies, err)
	}
	engine.Use(
		middleware.LogRequests(options.Logger),
		middleware.SetSecurityHeaders,
		middleware.WriteErrors(options.Now),
		middleware.RecoverPanics(),
	)
	engine.NoRoute(func(c *gin.Context) {
		middleware.AbortRequest(c, apperror.New(http.StatusNotFound, api.ErrorCodeNotFound, "no route has this path"))
	})
	engine.NoMethod(func(c *gin.Context) {
		middleware.AbortRequest(c, apperror.New(http.StatusMethodNotAllowed, api.ErrorCodeMethodNotAllowed,
			"the route does not accept method %s", c.Request.Method))
	})
	return engine, nil
}

// copyContext gives the controller a context that is safe after the request. Gin reuses the original, while
// database/sql still reads it from other goroutines.
func copyContext(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		return next(c.Copy(), request)
	}
}

func requireWebSocket(c *gin.Context) {
	if !c.IsWebsocket() {
		middleware.AbortRequest(c, middleware.NewMalformedRequest("the request is not a WebSocket upgrade"))
	}
}

func abortMalformedRequest(c *gin.Context, err error) {
	middleware.AbortRequest(c, middleware.NewMalformedRequest(err.Error()))
}
