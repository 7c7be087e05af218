package language

import (
	"cmp"
	_ "embed"
	"math"
	"math/rand/v2"
	"slices"
)

//go:embed synonyms.txt
var synonymData string

//go:embed examples.txt
var exampleData string

const (
	epochCount   = 20
	learningRate = 2.0
)

// Classifier is a multinomial logistic regression over TF-IDF features. It is safe for concurrent use.
type Classifier struct {
	lexicon        *lexicon
	intents        []string
	featureIndexes map[string]int
	documentCounts []int
	exampleCount   int
	// weights holds one row per feature, with one column per intent.
	weights [][]float64
}

// component is one non-zero entry of a sparse vector.
type component struct {
	featureIndex int
	value        float64
}

type trainingExample struct {
	intentIndex int
	features    []feature
}

// TrainClassifier learns the embedded examples. The result is the same on every run.
func TrainClassifier() *Classifier {
	sections := parseSections(exampleData)
	classifier := &Classifier{
		lexicon:        newLexicon(parseSections(synonymData), sections),
		featureIndexes: map[string]int{},
	}
	var examples []trainingExample
	for _, intent := range sections {
		if !slices.Contains(classifier.intents, intent.name) {
			classifier.intents = append(classifier.intents, intent.name)
		}
		for _, text := range intent.items {
			features := extractFeatures(classifier.Parse(text))
			classifier.countFeatures(features)
			examples = append(examples, trainingExample{slices.Index(classifier.intents, intent.name), features})
		}
	}
	classifier.fitWeights(examples)
	return classifier
}

// Parse splits text into words, corrects typos and marks concepts and negation.
func (c *Classifier) Parse(text string) Sentence {
	return c.lexicon.parse(text)
}

// Prediction is an intent and its probability.
type Prediction struct {
	Intent      string
	Probability float64
}

// RankIntents returns every intent, the most probable for sentence first.
func (c *Classifier) RankIntents(sentence Sentence) []Prediction {
	predictions := make([]Prediction, len(c.intents))
	for index, probability := range c.predictProbabilities(c.vectorize(extractFeatures(sentence))) {
		predictions[index] = Prediction{c.intents[index], probability}
	}
	slices.SortStableFunc(predictions, func(a, b Prediction) int { return cmp.Compare(b.Probability, a.Probability) })
	return predictions
}

func (c *Classifier) countFeatures(features []feature) {
	c.exampleCount++
	for _, current := range features {
		if _, isKnown := c.featureIndexes[current.name]; !isKnown {
			c.featureIndexes[current.name] = len(c.documentCounts)
			c.documentCounts = append(c.documentCounts, 0)
		}
		c.documentCounts[c.featureIndexes[current.name]]++
	}
}

// vectorize counts unknown features in the vector's length, so unfamiliar wording lowers the probability.
func (c *Classifier) vectorize(features []feature) []component {
	var vector []component
	squaredLength := 0.0
	for _, current := range features {
		featureIndex, isKnown := c.featureIndexes[current.name]
		documentCount := 0
		if isKnown {
			documentCount = c.documentCounts[featureIndex]
		}
		value := current.weight * math.Log(float64(c.exampleCount+1)/float64(documentCount+1))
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
func (c *Classifier) fitWeights(examples []trainingExample) {
	c.weights = make([][]float64, len(c.documentCounts))
	for index := range c.weights {
		c.weights[index] = make([]float64, len(c.intents))
	}
	vectors := make([][]component, len(examples))
	for index, example := range examples {
		vectors[index] = c.vectorize(example.features)
	}
	// A fixed seed keeps the answers of all replicas equal.
	random := rand.New(rand.NewPCG(1, 1))
	for range epochCount {
		for _, exampleIndex := range random.Perm(len(examples)) {
			gradient := c.predictProbabilities(vectors[exampleIndex])
			gradient[examples[exampleIndex].intentIndex]--
			for _, current := range vectors[exampleIndex] {
				row := c.weights[current.featureIndex]
				for intentIndex, slope := range gradient {
					row[intentIndex] -= learningRate * slope * current.value
				}
			}
		}
	}
}

func (c *Classifier) predictProbabilities(vector []component) []float64 {
	scores := make([]float64, len(c.intents))
	for _, current := range vector {
		for intentIndex, weight := range c.weights[current.featureIndex] {
			scores[intentIndex] += weight * current.value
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
