package httpapi

import (
	"context"
	"time"

	"cumbre.app/server/internal/api"
	"cumbre.app/server/internal/ratelimit"
)

// coachRule leaves room for a queue of offline messages, which a phone sends one after another.
var coachRule = ratelimit.Rule{Name: "coach", Limit: 30, Window: time.Minute}

// AskCoach answers any signed-in user. It fails with rate_limited beyond coachRule.
func (h *Handlers) AskCoach(ctx context.Context, request api.AskCoachRequestObject) (api.AskCoachResponseObject, error) {
	if err := h.Limiter.Allow(ctx, coachRule, getUserID(ctx).String()); err != nil {
		return nil, err
	}
	return api.AskCoach200JSONResponse(h.Coach.AnswerQuestion(ctx, *request.Body)), nil
}
