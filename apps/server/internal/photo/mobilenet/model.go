// Package mobilenet runs Google's AIY food_V1 classifier, a MobileNet V1 in TensorFlow Lite format, in plain Go.
// It is not a general runtime: Load accepts only that one file, so the layers may assume its shapes and options.
package mobilenet

import (
	"archive/zip"
	"bytes"
	"crypto/sha256"
	"fmt"
	"image"
	"io/fs"
	"os"
	"strings"
)

const (
	// InputSize is the width and height, in pixels, of the image that Classify takes.
	InputSize = 192

	expectedSHA256 = "03dd6d9129501f97be00775d9e17b5d9ad13be730149352adb8f4ca953b7a650"
	labelsFileName = "probability-labels-en.txt"
	colorCount     = 3
	pixelMidpoint  = 128
)

// Values of the BuiltinOperator and ActivationFunctionType enums in schema.fbs.
const (
	operatorAveragePool = 1
	operatorConvolution = 3
	operatorDepthwise   = 4
	operatorDequantize  = 6
	operatorReshape     = 22
	operatorSoftmax     = 25
	operatorQuantize    = 114

	activationReLU6 = 3
)

// Model is immutable and safe for concurrent use.
type Model struct {
	// Labels names each probability that Classify returns.
	Labels []string
	layers []layer
}

// Load reads the model file at path and refuses any file with another SHA-256 digest.
func Load(path string) (*Model, error) {
	data, err := os.ReadFile(path)
	if err != nil {
		return nil, fmt.Errorf("read model: %w", err)
	}
	if digest := fmt.Sprintf("%x", sha256.Sum256(data)); digest != expectedSHA256 {
		return nil, fmt.Errorf("model %q has SHA-256 %s, expected %s", path, digest, expectedSHA256)
	}
	labels, err := readLabels(data)
	if err != nil {
		return nil, fmt.Errorf("read labels of model %q: %w", path, err)
	}
	layers, err := readLayers(getRootTable(data))
	if err != nil {
		return nil, fmt.Errorf("read layers of model %q: %w", path, err)
	}
	return &Model{Labels: labels, layers: layers}, nil
}

// Classify returns the probability of each label for an image of InputSize by InputSize pixels.
func (m *Model) Classify(picture *image.NRGBA) []float32 {
	activations := newTensor(InputSize, colorCount)
	for y := range InputSize {
		for x := range InputSize {
			color := picture.NRGBAAt(x, y)
			for channel, value := range [colorCount]uint8{color.R, color.G, color.B} {
				activations.getPixel(x, y)[channel] = (float32(value) - pixelMidpoint) / pixelMidpoint
			}
		}
	}
	for _, apply := range m.layers {
		activations = apply(activations)
	}
	return activations.values
}

// readLabels reads the label list from the zip archive that is appended to the model.
func readLabels(data []byte) ([]string, error) {
	archive, err := zip.NewReader(bytes.NewReader(data), int64(len(data)))
	if err != nil {
		return nil, err
	}
	text, err := fs.ReadFile(archive, labelsFileName)
	if err != nil {
		return nil, err
	}
	return strings.Split(strings.TrimSpace(string(text)), "\n"), nil
}

// readLayers converts the graph, which is a single chain of operators, into layers.
func readLayers(model table) ([]layer, error) {
	subgraph := model.getTables(modelSubgraphsField)[0]
	operatorCodes := model.getTables(modelOperatorCodesField)
	tensors := subgraph.getTables(subgraphTensorsField)
	buffers := model.getTables(modelBuffersField)

	readFilter := func(operator table, activationField int) filter {
		inputs := operator.getInts(operatorInputsField)
		weights, biases := tensors[inputs[1]], tensors[inputs[2]]
		options := operator.getTable(operatorOptionsField)
		return filter{
			size:     weights.getInts(tensorShapeField)[1],
			stride:   options.getInt(optionsStrideField),
			weights:  buffers[weights.getInt(tensorBufferField)].getFloats(bufferDataField),
			biases:   buffers[biases.getInt(tensorBufferField)].getFloats(bufferDataField),
			hasReLU6: options.getByte(activationField) == activationReLU6,
		}
	}

	var layers []layer
	for index, operator := range subgraph.getTables(subgraphOperatorsField) {
		switch code := operatorCodes[operator.getInt(operatorCodeIndexField)].getByte(operatorCodeBuiltinField); code {
		case operatorConvolution:
			layers = append(layers, newConvolution(readFilter(operator, convolutionActivationField)))
		case operatorDepthwise:
			layers = append(layers, newDepthwiseConvolution(readFilter(operator, depthwiseOptionsActivationField)))
		case operatorAveragePool:
			layers = append(layers, applyGlobalAveragePool)
		case operatorSoftmax:
			layers = append(layers, applySoftmax)
		case operatorDequantize, operatorQuantize, operatorReshape:
			// Classify takes and returns float values, and a reshape moves none.
		default:
			return nil, fmt.Errorf("operator %d has unsupported code %d", index, code)
		}
	}
	return layers, nil
}
