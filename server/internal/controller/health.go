package controller

import (
	"context"

	"pinion/internal/api"
)

// GetLiveness handles GET /healthz.
func (c *Controller) GetLiveness(
	_ context.Context, _ api.GetLivenessRequestObject,
) (api.GetLivenessResponseObject, error) {
	return api.GetLiveness200JSONResponse{Status: "ok"}, nil
}

// GetReadiness handles GET /readyz.
func (c *Controller) GetReadiness(
	ctx context.Context, _ api.GetReadinessRequestObject,
) (api.GetReadinessResponseObject, error) {
	if err := c.PingDatabase(ctx); err != nil {
		return nil, err
	}
	return api.GetReadiness200JSONResponse{Status: "ok"}, nil
}
