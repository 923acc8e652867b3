package api

import (
	"context"
	"log/slog"
	"net/http"
	"strings"
	"time"

	"github.com/gin-gonic/gin"

	"framecall/server/internal/api/openapi"
	"framecall/server/internal/api/schema"
	"framecall/server/internal/auth"
)

const (
	maxBodyBytes   = 1 << 20
	requestTimeout = 30 * time.Second
)

// logRequests logs the route pattern, because a query string can hold coordinates.
func logRequests(logger *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		start := time.Now()
		c.Next()

		level := slog.LevelInfo
		attributes := []slog.Attr{
			slog.String("method", c.Request.Method),
			slog.String("route", c.FullPath()),
			slog.Int("status", c.Writer.Status()),
			slog.Int64("duration_ms", time.Since(start).Milliseconds()),
		}
		if failure := c.Errors.Last(); failure != nil {
			level = slog.LevelError
			attributes = append(attributes, slog.String("error", failure.Error()))
		}
		logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
	}
}

// limitRequests bounds a request's duration and body size.
func limitRequests(c *gin.Context) {
	ctx, cancel := context.WithTimeout(c.Request.Context(), requestTimeout)
	defer cancel()
	c.Request = c.Request.WithContext(ctx)
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBodyBytes)
	// Responses are personal, and a phone's HTTP cache would outlive a sign-out.
	c.Header("Cache-Control", "no-store")
	c.Next()
}

// validateRequests authenticates and validates each request as openapi.yaml describes.
func validateRequests(document *schema.Document, authService *auth.Service) gin.HandlerFunc {
	return func(c *gin.Context) {
		pathParameters := make(map[string]string, len(c.Params))
		for _, parameter := range c.Params {
			pathParameters[parameter.Key] = parameter.Value
		}
		route := document.FindRoute(c.Request.Method, c.FullPath())
		authenticate := func() error { return authenticateRequest(c, authService) }
		if err := schema.ValidateRequest(c.Request, route, pathParameters, authenticate); err != nil {
			respondWithError(c, err)
		}
	}
}

func authenticateRequest(c *gin.Context, authService *auth.Service) error {
	scheme, token, _ := strings.Cut(c.GetHeader("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return auth.ErrInvalidToken
	}
	identity, err := authService.Authenticate(c.Request.Context(), token)
	if err != nil {
		return err
	}
	c.Set(identityKey{}, identity)
	return nil
}

// copyContext gives handlers a context that stays valid after the response. Gin
// reuses the original, while goroutines of database/sql can still be reading it.
func copyContext(next openapi.StrictHandlerFunc, _ string) openapi.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		return next(c.Copy(), request)
	}
}
