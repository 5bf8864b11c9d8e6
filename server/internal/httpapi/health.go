package httpapi

import (
	"context"
	"errors"

	"punnet/server/internal/apperror"
	"punnet/server/internal/httpapi/generated"
)

var errNotReady = apperror.New(apperror.Unavailable, "not_ready",
	"The database is unreachable.", "La base de données est injoignable.")

// HealthHandler serves the liveness and readiness probes.
type HealthHandler struct {
	PingDatabase func(ctx context.Context) error
}

// GetLiveness implements GET /healthz.
func (h *HealthHandler) GetLiveness(context.Context, generated.GetLivenessRequestObject) (generated.GetLivenessResponseObject, error) {
	return generated.GetLiveness200JSONResponse{Status: "ok"}, nil
}

// GetReadiness implements GET /readyz.
func (h *HealthHandler) GetReadiness(ctx context.Context, _ generated.GetReadinessRequestObject) (generated.GetReadinessResponseObject, error) {
	if err := h.PingDatabase(ctx); err != nil {
		return nil, errors.Join(errNotReady, err)
	}
	return generated.GetReadiness200JSONResponse{Status: "ok"}, nil
}
