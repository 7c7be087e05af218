// Package phototest builds JPEG files for tests, and locates the model, which is not part of the repository.
package phototest

import (
	"bytes"
	"encoding/binary"
	"image"
	"image/jpeg"
	"os"
	"slices"
	"testing"
)

// GetPath returns the path in the environment variable, and skips the test if it is not set.
func GetPath(t testing.TB, variable string) string {
	t.Helper()
	path := os.Getenv(variable)
	if path == "" {
		t.Skipf("%s is not set", variable)
	}
	return path
}

// EncodeJPEG returns picture as a baseline JPEG.
func EncodeJPEG(t testing.TB, picture image.Image) []byte {
	t.Helper()
	var buffer bytes.Buffer
	if err := jpeg.Encode(&buffer, picture, nil); err != nil {
		t.Fatal(err)
	}
	return buffer.Bytes()
}

// AddClockwiseOrientation inserts an EXIF segment that says to rotate the pixels by 90 degrees clockwise.
func AddClockwiseOrientation(data []byte) []byte {
	const segment = "\xff\xe1\x00\x22Exif\x00\x00" + // APP1 marker, length and identifier
		"MM\x00\x2a\x00\x00\x00\x08" + // big-endian TIFF header
		"\x00\x01\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00" + // one entry: Orientation = 6
		"\x00\x00\x00\x00"
	return slices.Concat(data[:2], []byte(segment), data[2:])
}

// DeclareDimensions returns a copy of data whose frame header claims the given size.
func DeclareDimensions(data []byte, width, height uint16) []byte {
	changed := bytes.Clone(data)
	_, frameHeader, _ := bytes.Cut(changed, []byte{0xff, 0xc0})
	binary.BigEndian.PutUint16(frameHeader[3:], height)
	binary.BigEndian.PutUint16(frameHeader[5:], width)
	return changed
}
