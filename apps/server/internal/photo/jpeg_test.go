package photo

import (
	"image"
	"image/color"
	"testing"

	"github.com/disintegration/imaging"

	"cumbre.app/server/internal/photo/mobilenet"
	"cumbre.app/server/internal/photo/phototest"
	"cumbre.app/server/internal/problem"
)

func TestDecodeAppliesOrientation(t *testing.T) {
	whiteOnLeft := imaging.Paste(imaging.New(64, 64, color.Black), imaging.New(32, 64, color.White), image.Point{})

	actual, err := decodeModelInput(phototest.AddClockwiseOrientation(phototest.EncodeJPEG(t, whiteOnLeft)))

	if err != nil {
		t.Fatal(err)
	}
	if topRight, bottomLeft := actual.NRGBAAt(180, 10).R, actual.NRGBAAt(10, 180).R; topRight < 240 || bottomLeft > 15 {
		t.Errorf("top right = %d and bottom left = %d, expected white above black", topRight, bottomLeft)
	}
}

func TestDecodeCropsANarrowPhotoToTheInputSize(t *testing.T) {
	actual, err := decodeModelInput(phototest.EncodeJPEG(t, imaging.New(1, maxDimension, color.White)))

	if expected := image.Rect(0, 0, mobilenet.InputSize, mobilenet.InputSize); err != nil || actual.Bounds() != expected {
		t.Errorf("decodeModelInput = %v, %v, expected %v", actual.Bounds(), err, expected)
	}
}

func TestDecodeRefusesAJPEGTruncatedAtAnyByte(t *testing.T) {
	data := phototest.AddClockwiseOrientation(phototest.EncodeJPEG(t, imaging.New(16, 16, color.White)))

	for length := range len(data) {
		if _, err := decodeModelInput(data[:length]); problem.GetCode(err) != problem.InvalidImage {
			t.Errorf("error for the first %d bytes = %v, expected %s", length, err, problem.InvalidImage)
		}
	}
}

func TestValidateHeaderLimitsDimensions(t *testing.T) {
	data := phototest.EncodeJPEG(t, imaging.New(8, 8, color.White))

	for height, expected := range map[uint16]problem.Code{0: problem.InvalidImage, maxDimension: "", maxDimension + 1: problem.InvalidImage} {
		if actual := problem.GetCode(validateHeader(phototest.DeclareDimensions(data, 8, height))); actual != expected {
			t.Errorf("code for height %d = %q, expected %q", height, actual, expected)
		}
	}
}
