// Package api translates between HTTP and the feature packages.
package api

import (
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-contrib/gzip"
	"github.com/gin-gonic/gin"

	"framecall/server/internal/api/openapi"
	"framecall/server/internal/api/schema"
	"framecall/server/internal/auth"
)

const (
	minCompressedBytes = 1024
	preflightCacheTime = 2 * time.Hour
)

// Handlers implements every operation of openapi.yaml.
type Handlers struct {
	*HealthHandler
	*AccountHandler
	*SyncHandler
	*VenueHandler
	*CommunityHandler
}

// RouterConfig holds what NewRouter needs.
type RouterConfig struct {
	Handlers Handlers
	// Socket serves GET /ws, which authenticates in its first message.
	Socket         http.Handler
	Document       *schema.Document
	Auth           *auth.Service
	Logger         *slog.Logger
	AllowedOrigins []string
	TrustedProxies []string
}

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// NewRouter returns the server's HTTP handler.
func NewRouter(config RouterConfig) (http.Handler, error) {
	router := gin.New()
	router.ContextWithFallback = true
	router.RedirectTrailingSlash = false
	// Gin trusts every proxy by default, which lets a client choose its own IP address.
	if err := router.SetTrustedProxies(config.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}

	router.Use(logRequests(config.Logger))
	if len(config.AllowedOrigins) > 0 {
		policy := newCORSPolicy(config.AllowedOrigins)
		if err := policy.Validate(); err != nil {
			return nil, fmt.Errorf("parse ALLOWED_ORIGINS: %w", err)
		}
		router.Use(cors.New(policy))
	}

	router.NoRoute(func(c *gin.Context) { respondWithError(c, errUnknownOperation) })
	recoverPanics := gin.CustomRecoveryWithWriter(nil, respondToPanic)
	router.GET("/ws", recoverPanics, gin.WrapH(config.Socket))
	operations := router.Group("",
		limitRequests,
		gzip.Gzip(gzip.BestSpeed, gzip.WithMinLength(minCompressedBytes)),
		// After gzip, whose deferred cleanup would otherwise send status 200 during a panic.
		recoverPanics,
		validateRequests(config.Document, config.Auth),
	)
	registerOperations(operations, config.Handlers)
	return router, nil
}

// registerOperations replaces all four default error hooks, which send raw error text.
func registerOperations(router gin.IRouter, handlers Handlers) {
	respondToBadRequest := func(c *gin.Context, err error) { respondWithError(c, schema.DescribeError(err)) }
	server := openapi.NewStrictHandlerWithOptions(handlers, []openapi.StrictMiddlewareFunc{copyContext}, openapi.StrictGinServerOptions{
		RequestErrorHandlerFunc:  respondToBadRequest,
		HandlerErrorFunc:         respondWithError,
		ResponseErrorHandlerFunc: respondWithError,
	})
	openapi.RegisterHandlersWithOptions(router, server, openapi.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { respondToBadRequest(c, err) },
	})
}

func newCORSPolicy(origins []string) cors.Config {
	policy := cors.DefaultConfig()
	policy.AllowOrigins = origins
	policy.AddAllowHeaders("Authorization")
	policy.AddExposeHeaders("Retry-After")
	policy.MaxAge = preflightCacheTime
	return policy
}
