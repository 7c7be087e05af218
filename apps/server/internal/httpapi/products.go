package httpapi

import (
	"context"
	"time"

	"cumbre.app/server/internal/api"
	"cumbre.app/server/internal/ratelimit"
)

// productWriteRule limits how much of the shared table one account can fill.
var productWriteRule = ratelimit.Rule{Name: "product_write", Limit: 120, Window: time.Hour}

// GetProduct serves GET /products/{barcode}.
func (h *Handlers) GetProduct(ctx context.Context, request api.GetProductRequestObject) (api.GetProductResponseObject, error) {
	product, err := h.Products.Get(ctx, request.Barcode)
	if err != nil {
		return nil, err
	}
	return api.GetProduct200JSONResponse(product), nil
}

// PutProduct serves PUT /products/{barcode}.
func (h *Handlers) PutProduct(ctx context.Context, request api.PutProductRequestObject) (api.PutProductResponseObject, error) {
	if err := h.Limiter.Allow(ctx, productWriteRule, getUserID(ctx).String()); err != nil {
		return nil, err
	}
	if err := h.Products.Put(ctx, request.Barcode, *request.Body); err != nil {
		return nil, err
	}
	product, err := h.Products.Get(ctx, request.Barcode)
	if err != nil {
		return nil, err
	}
	return api.PutProduct200JSONResponse(product), nil
}
