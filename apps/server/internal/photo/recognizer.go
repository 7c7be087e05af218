package photo

import (
	"context"
	"image"
	"runtime"
	"time"

	"golang.org/x/sync/semaphore"

	"cumbre.app/server/internal/api"
	"cumbre.app/server/internal/photo/mobilenet"
	"cumbre.app/server/internal/problem"
)

// queueTimeout is well under the app's 15 s request timeout, so that a busy server does no work for a client that left.
const queueTimeout = 5 * time.Second

// recognizer names the dish in a JPEG. It is safe for concurrent use.
type recognizer struct {
	model  *mobilenet.Model
	dishes dishTable
	// slots bounds the processors and the memory that decoding and classifying take from other requests.
	slots *semaphore.Weighted
}

// newRecognizer loads the model at modelPath. The recognizer uses at most half of the processors.
func newRecognizer(modelPath string) (*recognizer, error) {
	model, err := mobilenet.Load(modelPath)
	if err != nil {
		return nil, err
	}
	dishes, err := parseDishTable()
	if err != nil {
		return nil, err
	}
	if err := dishes.bindLabels(model.Labels); err != nil {
		return nil, err
	}
	slotCount := max(runtime.GOMAXPROCS(0)/2, 1)
	return &recognizer{model: model, dishes: dishes, slots: semaphore.NewWeighted(int64(slotCount))}, nil
}

// recognize returns the candidates, and the image that was classified, for a JPEG that passed validateHeader.
func (r *recognizer) recognize(ctx context.Context, data []byte) ([]api.DishCandidate, image.Image, error) {
	ctx, cancel := context.WithTimeout(ctx, queueTimeout)
	defer cancel()
	if r.slots.Acquire(ctx, 1) != nil {
		return nil, nil, &problem.Error{Code: problem.Unavailable, Detail: "photo recognition is busy", RetryAfter: queueTimeout}
	}
	defer r.slots.Release(1)

	picture, err := decodeModelInput(data)
	if err != nil {
		return nil, nil, err
	}
	return r.dishes.rankCandidates(r.model.Classify(picture)), picture, nil
}
