// Package httpapi serves the OpenAPI contract. Its handlers convert between
// the generated types and the feature packages, and hold no business logic.
package httpapi

import (
	"fmt"
	"log/slog"

	"github.com/gin-gonic/gin"

	"punnet/server/internal/auth"
	"punnet/server/internal/clock"
	"punnet/server/internal/httpapi/generated"
)

// Handlers implements the contract, with one handler per feature.
type Handlers struct {
	HealthHandler
	AuthHandler
	IdentityHandler
	AccountHandler
	ListHandler
	ProductHandler
	GuideHandler
	RecipeHandler
	ProgressHandler
	InstacartHandler
}

// RouterOptions holds what the middleware needs.
type RouterOptions struct {
	Sessions *auth.Sessions
	Clock    clock.Clock
	Logger   *slog.Logger
	// TrustedProxies lists the addresses or CIDR ranges whose X-Forwarded-For header is believed.
	TrustedProxies []string
}

// NewRouter returns the HTTP handler of the whole API.
func NewRouter(handlers *Handlers, options RouterOptions) (*gin.Engine, error) {
	operations, err := loadOperations()
	if err != nil {
		return nil, err
	}
	gin.SetMode(gin.ReleaseMode)
	router := gin.New()
	router.ContextWithFallback = true
	router.HandleMethodNotAllowed = true
	if err := router.SetTrustedProxies(options.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	router.Use(logRequests(options.Logger), setResponseHeaders(options.Clock), recoverFromPanic())
	router.NoRoute(func(c *gin.Context) { abortWithError(c, errUnknownRoute) })
	router.NoMethod(func(c *gin.Context) { abortWithError(c, errUnknownRoute) })

	strictHandler := generated.NewStrictHandlerWithOptions(handlers, []generated.StrictMiddlewareFunc{copyContext},
		generated.StrictGinServerOptions{
			RequestErrorHandlerFunc:  func(c *gin.Context, _ error) { abortWithError(c, errMalformedRequest) },
			HandlerErrorFunc:         abortWithError,
			ResponseErrorHandlerFunc: abortWithError,
		})
	contractRoutes := router.Group("", authenticate(operations, options.Sessions), validateRequest(operations))
	generated.RegisterHandlersWithOptions(contractRoutes, strictHandler, generated.GinServerOptions{
		ErrorHandler: func(c *gin.Context, _ error, _ int) { abortWithError(c, errMalformedRequest) },
	})
	handlers.registerListSocket(router, options.Sessions)
	return router, nil
}

// copyContext keeps Gin's pooled context away from goroutines, such as database/sql's, that outlive the request.
func copyContext(next generated.StrictHandlerFunc, _ string) generated.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		return next(c.Copy(), request)
	}
}
