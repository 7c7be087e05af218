package photo

import (
	"bytes"
	"fmt"
	"image"
	"image/jpeg"

	"github.com/disintegration/imaging"

	"cumbre.app/server/internal/photo/mobilenet"
	"cumbre.app/server/internal/problem"
)

const (
	// maxDimension is the limit of a photo's width and height in pixels. It bounds the decoder's memory.
	maxDimension = 4096

	storedQuality = 90
)

// validateHeader reads only the header, because a few hundred bytes can declare gigabytes of pixels.
func validateHeader(data []byte) error {
	config, err := jpeg.DecodeConfig(bytes.NewReader(data))
	if err != nil {
		return problem.New(problem.InvalidImage, "the photo is not a complete JPEG: %v", err)
	}
	if min(config.Width, config.Height) < 1 || max(config.Width, config.Height) > maxDimension {
		return problem.New(problem.InvalidImage, "the photo has %d x %d pixels, expected 1 to %d a side",
			config.Width, config.Height, maxDimension)
	}
	return nil
}

// decodeModelInput returns the upright center square of a JPEG that passed validateHeader, at the model's input size.
func decodeModelInput(data []byte) (*image.NRGBA, error) {
	picture, err := imaging.Decode(bytes.NewReader(data), imaging.AutoOrientation(true))
	if err != nil {
		return nil, problem.New(problem.InvalidImage, "the photo is not a complete JPEG: %v", err)
	}
	// imaging.Fill resizes before it crops a narrow image, which takes seconds and hundreds of megabytes.
	side := min(picture.Bounds().Dx(), picture.Bounds().Dy())
	square := imaging.CropCenter(picture, side, side)
	return imaging.Resize(square, mobilenet.InputSize, mobilenet.InputSize, imaging.Linear), nil
}

// encodeJPEG writes pixels only, so the result has no EXIF data such as the location.
func encodeJPEG(picture image.Image) ([]byte, error) {
	var buffer bytes.Buffer
	if err := jpeg.Encode(&buffer, picture, &jpeg.Options{Quality: storedQuality}); err != nil {
		return nil, fmt.Errorf("encode photo: %w", err)
	}
	return buffer.Bytes(), nil
}
