package language

import (
	"math"
	"math/rand/v2"
	"slices"
)

const (
	epochCount   = 20
	learningRate = 2.0
)

// model is a multinomial logistic regression over TF-IDF features.
type model struct {
	labels         []string
	featureIndexes map[string]int
	documentCounts []int
	exampleCount   int
	// weights holds one row per feature, with one column per label.
	weights [][]float64
}

// component is one non-zero entry of a sparse vector.
type component struct {
	featureIndex int
	value        float64
}

type trainingExample struct {
	label    string
	features []feature
}

func trainModel(examples []trainingExample) *model {
	trained := &model{featureIndexes: map[string]int{}}
	for _, example := range examples {
		if !slices.Contains(trained.labels, example.label) {
			trained.labels = append(trained.labels, example.label)
		}
		trained.countFeatures(example.features)
	}
	trained.fitWeights(examples)
	return trained
}

func (m *model) countFeatures(features []feature) {
	m.exampleCount++
	for _, current := range features {
		if _, isKnown := m.featureIndexes[current.name]; !isKnown {
			m.featureIndexes[current.name] = len(m.documentCounts)
			m.documentCounts = append(m.documentCounts, 0)
		}
		m.documentCounts[m.featureIndexes[current.name]]++
	}
}

// vectorize counts unknown features in the vector's length, so unfamiliar wording lowers the probability.
func (m *model) vectorize(features []feature) []component {
	var vector []component
	squaredLength := 0.0
	for _, current := range features {
		featureIndex, isKnown := m.featureIndexes[current.name]
		documentCount := 0
		if isKnown {
			documentCount = m.documentCounts[featureIndex]
		}
		value := current.weight * math.Log(float64(m.exampleCount+1)/float64(documentCount+1))
		squaredLength += value * value
		if isKnown {
			vector = append(vector, component{featureIndex, value})
		}
	}
	for index := range vector {
		vector[index].value /= math.Sqrt(squaredLength)
	}
	return vector
}

// fitWeights minimizes cross-entropy by stochastic gradient descent.
func (m *model) fitWeights(examples []trainingExample) {
	m.weights = make([][]float64, len(m.documentCounts))
	for index := range m.weights {
		m.weights[index] = make([]float64, len(m.labels))
	}
	vectors := make([][]component, len(examples))
	for index, example := range examples {
		vectors[index] = m.vectorize(example.features)
	}
	// A fixed seed keeps the answers of all replicas equal.
	random := rand.New(rand.NewPCG(1, 1))
	for range epochCount {
		for _, exampleIndex := range random.Perm(len(examples)) {
			gradient := m.predictProbabilities(vectors[exampleIndex])
			gradient[slices.Index(m.labels, examples[exampleIndex].label)]--
			for _, current := range vectors[exampleIndex] {
				row := m.weights[current.featureIndex]
				for labelIndex, slope := range gradient {
					row[labelIndex] -= learningRate * slope * current.value
				}
			}
		}
	}
}

func (m *model) predictProbabilities(vector []component) []float64 {
	scores := make([]float64, len(m.labels))
	for _, current := range vector {
		for labelIndex, weight := range m.weights[current.featureIndex] {
			scores[labelIndex] += weight * current.value
		}
	}
	highest, total := slices.Max(scores), 0.0
	for index, score := range scores {
		scores[index] = math.Exp(score - highest)
		total += scores[index]
	}
	for index := range scores {
		scores[index] /= total
	}
	return scores
}
