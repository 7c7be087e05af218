package photo

import (
	"bytes"
	"context"
	"encoding/csv"
	"os"
	"path/filepath"
	"slices"
	"testing"
	"time"

	"github.com/disintegration/imaging"
	"golang.org/x/sync/semaphore"

	"cumbre.app/server/internal/api"
	"cumbre.app/server/internal/photo/phototest"
	"cumbre.app/server/internal/problem"
)

// The app accepts the first candidate without asking at this confidence.
const acceptedConfidence = 0.7

type labelledPhoto struct {
	data []byte
	dish string
}

// loadLabelledPhotos returns the photos that testdata/photos.csv lists, and a recognizer with the real model.
func loadLabelledPhotos(t testing.TB) (*recognizer, []labelledPhoto) {
	t.Helper()
	directory := phototest.GetPath(t, "FOOD_PHOTOS_PATH")
	loaded, err := newRecognizer(phototest.GetPath(t, "FOOD_MODEL_PATH"))
	if err != nil {
		t.Fatal(err)
	}
	rows, err := csv.NewReader(bytes.NewReader(readFile(t, "testdata/photos.csv"))).ReadAll()
	if err != nil {
		t.Fatal(err)
	}
	var photos []labelledPhoto
	for _, row := range rows[1:] {
		if !slices.ContainsFunc(loaded.dishes, func(other dish) bool { return other.Label == row[1] }) {
			t.Fatalf("dish %q of photo %q is not in the dish table", row[1], row[0])
		}
		photos = append(photos, labelledPhoto{data: readFile(t, filepath.Join(directory, row[0])), dish: row[1]})
	}
	return loaded, photos
}

func readFile(t testing.TB, path string) []byte {
	t.Helper()
	data, err := os.ReadFile(path)
	if err != nil {
		t.Fatal(err)
	}
	return data
}

func TestAccuracyOnRealPhotos(t *testing.T) {
	loaded, photos := loadLabelledPhotos(t)
	var topOneCount, topThreeCount, acceptedCount, correctAcceptedCount int

	for _, photo := range photos {
		candidates, _, err := loaded.recognize(t.Context(), photo.data)
		if err != nil {
			t.Fatal(err)
		}
		rank := slices.IndexFunc(candidates, func(candidate api.DishCandidate) bool { return candidate.Label == photo.dish })
		if rank >= 0 {
			topThreeCount++
		}
		if rank == 0 {
			topOneCount++
		}
		if len(candidates) > 0 && candidates[0].Confidence >= acceptedConfidence {
			acceptedCount++
			if rank == 0 {
				correctAcceptedCount++
			}
		}
	}

	t.Logf("%d photos: top-1 %d, top-3 %d; %d of the %d at a confidence of %.1f or more are correct",
		len(photos), topOneCount, topThreeCount, correctAcceptedCount, acceptedCount, acceptedConfidence)
	if topOneCount*100 < len(photos)*45 || topThreeCount*100 < len(photos)*60 {
		t.Error("expected at least 45% top-1 and 60% top-3 accuracy")
	}
}

func TestRecognizeGivesUpWhileEverySlotIsTaken(t *testing.T) {
	busy := recognizer{slots: semaphore.NewWeighted(1)}
	busy.slots.TryAcquire(1)
	ctx, cancel := context.WithTimeout(t.Context(), time.Millisecond)
	defer cancel()

	_, _, err := busy.recognize(ctx, nil)

	if actual := problem.GetCode(err); actual != problem.Unavailable {
		t.Errorf("code = %q, expected %q", actual, problem.Unavailable)
	}
}

// BenchmarkRecognize decodes, classifies and encodes for storage each photo, enlarged to 1,024 pixels.
func BenchmarkRecognize(b *testing.B) {
	loaded, photos := loadLabelledPhotos(b)
	for index, photo := range photos {
		picture, err := imaging.Decode(bytes.NewReader(photo.data))
		if err != nil {
			b.Fatal(err)
		}
		photos[index].data = phototest.EncodeJPEG(b, imaging.Fill(picture, 1024, 768, imaging.Center, imaging.Linear))
	}

	var durations []time.Duration
	for b.Loop() {
		start := time.Now()
		_, picture, err := loaded.recognize(b.Context(), photos[len(durations)%len(photos)].data)
		if err != nil {
			b.Fatal(err)
		}
		if _, err := encodeJPEG(picture); err != nil {
			b.Fatal(err)
		}
		durations = append(durations, time.Since(start))
	}
	slices.Sort(durations)
	b.ReportMetric(durations[len(durations)*95/100].Seconds()*1000, "p95-ms")
}
