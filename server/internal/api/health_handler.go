package api

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"framecall/server/internal/api/openapi"
)

const healthCheckTimeout = 3 * time.Second

// HealthHandler serves the health check. It ignores Redis, without which every operation still works.
type HealthHandler struct {
	DB *gorm.DB
}

// GetHealth implements GET /healthz.
func (h *HealthHandler) GetHealth(ctx context.Context, _ openapi.GetHealthRequestObject) (openapi.GetHealthResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, healthCheckTimeout)
	defer cancel()
	if err := h.DB.WithContext(ctx).Exec("SELECT 1").Error; err != nil {
		return nil, fmt.Errorf("%w: query PostgreSQL: %w", errUnavailable, err)
	}
	return openapi.GetHealth200JSONResponse{Status: "ok"}, nil
}
