package mobilenet

import (
	"math"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"testing"
)

func assertValues(t *testing.T, actual tensor, expected ...float32) {
	t.Helper()
	isClose := func(first, second float32) bool { return math.Abs(float64(first-second)) < 1e-6 }
	if !slices.EqualFunc(actual.values, expected, isClose) {
		t.Errorf("values = %v, expected %v", actual.values, expected)
	}
}

func TestConvolutionMixesChannelsAndAddsBiases(t *testing.T) {
	apply := newConvolution(filter{size: 1, stride: 1, weights: []float32{1, 2, 3, 4, 5, 6}, biases: []float32{10, 20}})

	actual := apply(tensor{size: 1, channelCount: 3, values: []float32{1, 0, 2}})

	assertValues(t, actual, 17, 36)
}

func TestConvolutionClampsToReLU6Range(t *testing.T) {
	apply := newConvolution(filter{size: 1, stride: 1, weights: []float32{-1, 1, 9}, biases: make([]float32, 3), hasReLU6: true})

	actual := apply(tensor{size: 1, channelCount: 1, values: []float32{2}})

	assertValues(t, actual, 0, 2, 6)
}

func TestDepthwiseConvolutionPadsAllSidesAtStrideOne(t *testing.T) {
	apply := newDepthwiseConvolution(filter{size: 3, stride: 1, weights: []float32{1, 2, 3, 4, 5, 6, 7, 8, 9}, biases: []float32{0}})

	actual := apply(tensor{size: 2, channelCount: 1, values: []float32{1, 0, 0, 0}})

	assertValues(t, actual, 5, 4, 2, 1)
}

func TestDepthwiseConvolutionPadsRightAndBottomAtStrideTwo(t *testing.T) {
	ones := slices.Repeat([]float32{1}, 16)
	apply := newDepthwiseConvolution(filter{size: 3, stride: 2, weights: ones[:9], biases: []float32{0}})

	actual := apply(tensor{size: 4, channelCount: 1, values: ones})

	assertValues(t, actual, 9, 6, 6, 4)
}

func TestGlobalAveragePoolAveragesEachChannel(t *testing.T) {
	actual := applyGlobalAveragePool(tensor{size: 2, channelCount: 2, values: []float32{1, 10, 2, 20, 3, 30, 6, 60}})

	assertValues(t, actual, 3, 30)
}

func TestSoftmaxDoesNotOverflowOnLargeLogits(t *testing.T) {
	actual := applySoftmax(tensor{size: 1, channelCount: 3, values: []float32{1000, 1000, 0}})

	assertValues(t, actual, 0.5, 0.5, 0)
}

func TestLoadRefusesAnotherFile(t *testing.T) {
	path := filepath.Join(t.TempDir(), "model.tflite")
	if err := os.WriteFile(path, []byte("not the model"), 0o600); err != nil {
		t.Fatal(err)
	}

	_, err := Load(path)

	if err == nil || !strings.Contains(err.Error(), expectedSHA256) {
		t.Errorf("error = %v, expected one that names the expected digest", err)
	}
}
