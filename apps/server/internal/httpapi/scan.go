package httpapi

import (
	"context"
	"fmt"
	"io"
	"time"

	"cumbre.app/server/internal/api"
	"cumbre.app/server/internal/ratelimit"
)

// photoRule limits the processor time and disk space that one account can take.
var photoRule = ratelimit.Rule{Name: "photo", Limit: 120, Window: time.Hour}

// RecognizePhoto serves POST /scan/photo.
func (h *Handlers) RecognizePhoto(ctx context.Context, request api.RecognizePhotoRequestObject) (api.RecognizePhotoResponseObject, error) {
	userID := getUserID(ctx)
	if err := h.Limiter.Allow(ctx, photoRule, userID.String()); err != nil {
		return nil, err
	}
	data, err := io.ReadAll(request.Body)
	if err != nil {
		return nil, fmt.Errorf("read photo: %w", err)
	}
	candidates, err := h.Photos.Recognize(ctx, userID, data)
	if err != nil {
		return nil, err
	}
	return api.RecognizePhoto200JSONResponse{Candidates: candidates}, nil
}
