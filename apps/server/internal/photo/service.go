// Package photo recognises dishes in uploaded photos, and stores the photos for a limited time.
package photo

import (
	"context"
	"errors"
	"fmt"
	"image"
	"io/fs"
	"os"
	"path/filepath"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"cumbre.app/server/internal/api"
	"cumbre.app/server/internal/auth"
	"cumbre.app/server/internal/media"
	"cumbre.app/server/internal/problem"
)

const (
	// RetentionPeriod is how long a photo is stored.
	RetentionPeriod = 24 * time.Hour

	directoryName = "photos"
)

// Service recognises and stores photos.
type Service struct {
	Pool  *pgxpool.Pool
	Media media.Store
	Now   func() time.Time

	recognizer *recognizer
}

// LoadModel enables recognition. Call it before serving requests.
func (s *Service) LoadModel(modelPath string) (err error) {
	s.recognizer, err = newRecognizer(modelPath)
	return err
}

// Recognize returns up to 3 candidates for the JPEG in data, and stores the classified crop for userID.
// It returns InvalidImage for a bad file, RecognitionUnavailable without a model, and Unavailable when it is busy.
func (s *Service) Recognize(ctx context.Context, userID uuid.UUID, data []byte) ([]api.DishCandidate, error) {
	if err := validateHeader(data); err != nil {
		return nil, err
	}
	if s.recognizer == nil {
		return nil, problem.New(problem.RecognitionUnavailable, "this server has no FOOD_MODEL_PATH")
	}
	candidates, picture, err := s.recognizer.recognize(ctx, data)
	if err != nil {
		return nil, err
	}
	if err := s.storePhoto(ctx, userID, picture); err != nil {
		return nil, fmt.Errorf("store photo of user %s: %w", userID, err)
	}
	return candidates, nil
}

func (s *Service) storePhoto(ctx context.Context, userID uuid.UUID, picture image.Image) error {
	data, err := encodeJPEG(picture)
	if err != nil {
		return err
	}
	return pgx.BeginFunc(ctx, s.Pool, func(transaction pgx.Tx) error {
		// The row lock orders this write before an account deletion, or fails it, so that no file outlives its account.
		err := transaction.QueryRow(ctx, `SELECT FROM users WHERE user_id = $1 FOR KEY SHARE`, userID).Scan()
		if err != nil {
			return auth.MapMissingUser(err, userID)
		}
		directory := filepath.Join(s.Media.GetUserDirectory(userID), directoryName)
		if err := os.MkdirAll(directory, 0o700); err != nil {
			return err
		}
		return os.WriteFile(filepath.Join(directory, uuid.NewString()+".jpg"), data, 0o600)
	})
}

// PurgeExpired deletes the photos that are older than RetentionPeriod.
func (s *Service) PurgeExpired(context.Context) error {
	names, err := fs.Glob(os.DirFS(s.Media.Directory), "*/"+directoryName+"/*.jpg")
	if err != nil {
		return fmt.Errorf("list photos: %w", err)
	}
	cutoff := s.Now().Add(-RetentionPeriod)
	var failures []error
	for _, name := range names {
		// Another replica, or an account deletion, can remove the file first.
		if err := removeIfOlder(filepath.Join(s.Media.Directory, name), cutoff); !errors.Is(err, fs.ErrNotExist) {
			failures = append(failures, err)
		}
	}
	return errors.Join(failures...)
}

func removeIfOlder(path string, cutoff time.Time) error {
	info, err := os.Stat(path)
	if err != nil || info.ModTime().After(cutoff) {
		return err
	}
	return os.Remove(path)
}
