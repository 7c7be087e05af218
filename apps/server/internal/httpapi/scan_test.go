package httpapi_test

import (
	"bytes"
	"image/color"
	"image/png"
	"net/http"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/disintegration/imaging"

	"cumbre.app/server/internal/api"
	"cumbre.app/server/internal/app/apptest"
	"cumbre.app/server/internal/config"
	"cumbre.app/server/internal/photo"
	"cumbre.app/server/internal/photo/phototest"
	"cumbre.app/server/internal/problem"
)

var blankPicture = imaging.New(64, 48, color.White)

func newServerWithModel(t *testing.T) *apptest.Server {
	t.Helper()
	modelPath := phototest.GetPath(t, "FOOD_MODEL_PATH")
	return apptest.NewServer(t, func(cfg *config.Config) { cfg.FoodModelPath = modelPath })
}

func sendPhoto(t *testing.T, server *apptest.Server, data []byte) apptest.Response {
	t.Helper()
	user := server.SignIn(t, "photo@example.com")
	return server.Send(t, http.MethodPost, "/scan/photo", user.AccessToken, apptest.RawBody{ContentType: "image/jpeg", Data: data})
}

func listStoredPhotos(t *testing.T, server *apptest.Server, expectedCount int) []string {
	t.Helper()
	paths, err := filepath.Glob(filepath.Join(server.Config.MediaDirectory, "*", "*", "*"))
	if err != nil || len(paths) != expectedCount {
		t.Fatalf("stored photos = %q, %v, expected %d", paths, err, expectedCount)
	}
	return paths
}

func TestPhotoOfPaellaIsRecognized(t *testing.T) {
	data, err := os.ReadFile(filepath.Join(phototest.GetPath(t, "FOOD_PHOTOS_PATH"), "paella.jpg"))
	if err != nil {
		t.Fatal(err)
	}
	var actual api.PhotoRecognition

	sendPhoto(t, newServerWithModel(t), data).ExpectStatus(t, http.StatusOK).Decode(t, &actual)

	if len(actual.Candidates) == 0 || actual.Candidates[0].Label != "Paella" || actual.Candidates[0].KcalPerServing == 0 {
		t.Errorf("candidates = %+v, expected Paella first, with its energy", actual.Candidates)
	}
}

func TestPhotoIsStoredWithoutMetadata(t *testing.T) {
	server := newServerWithModel(t)

	sendPhoto(t, server, phototest.AddClockwiseOrientation(phototest.EncodeJPEG(t, blankPicture))).ExpectStatus(t, http.StatusOK)

	stored, err := os.ReadFile(listStoredPhotos(t, server, 1)[0])
	if err != nil || bytes.Contains(stored, []byte("Exif")) {
		t.Errorf("stored photo has an EXIF segment, or cannot be read: %v", err)
	}
}

func TestPhotoIsPurgedAfterTheRetentionPeriod(t *testing.T) {
	server := newServerWithModel(t)
	sendPhoto(t, server, phototest.EncodeJPEG(t, blankPicture)).ExpectStatus(t, http.StatusOK)

	server.Clock.Advance(photo.RetentionPeriod - time.Hour)
	server.App.PurgeExpired(t.Context())
	listStoredPhotos(t, server, 1)

	server.Clock.Advance(time.Hour)
	server.App.PurgeExpired(t.Context())
	listStoredPhotos(t, server, 0)
}

func TestPhotoIsDeletedWithTheAccount(t *testing.T) {
	server := newServerWithModel(t)
	sendPhoto(t, server, phototest.EncodeJPEG(t, blankPicture)).ExpectStatus(t, http.StatusOK)

	user := server.SignIn(t, "photo@example.com")
	server.Send(t, http.MethodDelete, "/me", user.AccessToken, nil).ExpectStatus(t, http.StatusNoContent)

	listStoredPhotos(t, server, 0)
}

func TestTruncatedPhotoIsRefusedAndNotStored(t *testing.T) {
	server := newServerWithModel(t)
	data := phototest.EncodeJPEG(t, blankPicture)

	sendPhoto(t, server, data[:len(data)-20]).ExpectProblem(t, problem.InvalidImage)

	listStoredPhotos(t, server, 0)
}

func TestBadPhotosAreRefusedBeforeDecoding(t *testing.T) {
	var pngFile bytes.Buffer
	if err := png.Encode(&pngFile, blankPicture); err != nil {
		t.Fatal(err)
	}
	for name, data := range map[string][]byte{
		"empty":           {},
		"PNG":             pngFile.Bytes(),
		"huge dimensions": phototest.DeclareDimensions(phototest.EncodeJPEG(t, blankPicture), 65000, 65000),
	} {
		t.Run(name, func(t *testing.T) { sendPhoto(t, apptest.NewServer(t), data).ExpectProblem(t, problem.InvalidImage) })
	}
}

func TestServerWithoutAModelSaysSo(t *testing.T) {
	sendPhoto(t, apptest.NewServer(t), phototest.EncodeJPEG(t, blankPicture)).ExpectProblem(t, problem.RecognitionUnavailable)
}
