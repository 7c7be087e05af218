package httpapi

import (
	"context"
	"fmt"
	"net/http"
	"strconv"

	"cumbre.app/server/internal/api"
)

const defaultPullLimit = 500

// PushChanges implements POST /sync/push, for the authenticated user's rows.
func (h *Handlers) PushChanges(ctx context.Context, request api.PushChangesRequestObject) (api.PushChangesResponseObject, error) {
	result, err := h.Sync.Push(ctx, getCaller(ctx).identity, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.PushChanges200JSONResponse(result), nil
}

// PullChanges implements GET /sync/pull, for the authenticated user's rows.
func (h *Handlers) PullChanges(ctx context.Context, request api.PullChangesRequestObject) (api.PullChangesResponseObject, error) {
	since, limit := "", defaultPullLimit
	if request.Params.Since != nil {
		since = *request.Params.Since
	}
	if request.Params.Limit != nil {
		limit = *request.Params.Limit
	}
	page, err := h.Sync.Pull(ctx, getUserID(ctx), since, limit)
	if err != nil {
		return nil, err
	}
	return pullResponse(page), nil
}

// pullResponse writes the stored records as they are. encoding/json would scan and rewrite each one.
type pullResponse api.PullPage

func (page pullResponse) VisitPullChangesResponse(w http.ResponseWriter) error {
	// An entity type and a cursor are ASCII words, so they need no escaping.
	body := fmt.Appendf(nil, `{"cursor":%q,"hasMore":%t,"maxRemainingCount":%d,"changes":[`,
		page.Cursor, page.HasMore, page.MaxRemainingCount)
	for index, change := range page.Changes {
		if index > 0 {
			body = append(body, ',')
		}
		body = append(body, `{"entityType":"`+change.EntityType+`","record":`...)
		body = append(body, change.Record...)
		body = append(body, '}')
	}
	body = append(body, "]}"...)

	w.Header().Set("Content-Type", jsonMediaType)
	w.Header().Set("Content-Length", strconv.Itoa(len(body)))
	_, err := w.Write(body)
	return err
}
