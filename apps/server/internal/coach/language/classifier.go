package language

import (
	"cmp"
	_ "embed"
	"slices"
)

//go:embed synonyms.txt
var synonymData string

//go:embed risk_concepts.txt
var riskConceptData string

//go:embed examples.txt
var ordinaryExampleData string

//go:embed examples_safety.txt
var safetyExampleData string

// The labels of the risk model.
const (
	labelOrdinary = "ordinary"
	labelSafety   = "safety"
)

// Classifier estimates a question's intent and, separately, its risk. It is safe for concurrent use.
type Classifier struct {
	lexicon     *lexicon
	intentModel *model
	// riskModel has two labels, so evidence that is spread over several safety intents adds up.
	riskModel *model
}

// TrainClassifier learns the embedded examples. The result is the same on every run.
func TrainClassifier() *Classifier {
	ordinarySections, safetySections := parseSections(ordinaryExampleData), parseSections(safetyExampleData)
	lexicon := newLexicon(parseSections(synonymData), parseSections(riskConceptData), slices.Concat(ordinarySections, safetySections))
	var intentExamples, riskExamples []trainingExample
	addExamples := func(sections []section, riskLabel string) {
		for _, intent := range sections {
			for _, text := range intent.items {
				sentence := lexicon.parse(text)
				intentExamples = append(intentExamples, trainingExample{intent.name, extractFeatures(sentence)})
				riskExamples = append(riskExamples, trainingExample{riskLabel, lexicon.extractRiskFeatures(sentence)})
			}
		}
	}
	addExamples(ordinarySections, labelOrdinary)
	addExamples(safetySections, labelSafety)
	return &Classifier{lexicon: lexicon, intentModel: trainModel(intentExamples), riskModel: trainModel(riskExamples)}
}

// Parse splits text into words, corrects typos and marks concepts and negation.
func (c *Classifier) Parse(text string) Sentence {
	return c.lexicon.parse(text)
}

// HasKnownWord reports whether any word of sentence is in the vocabulary or starts a term.
func (c *Classifier) HasKnownWord(sentence Sentence) bool {
	return len(c.lexicon.findRiskConcepts(sentence)) > 0 || slices.ContainsFunc(sentence.tokens, func(t token) bool {
		return t.words[0] != clauseBreak && (len(t.concepts) > 0 || c.lexicon.wordCounts[t.words[0]] > 0)
	})
}

// Prediction is an intent and its probability.
type Prediction struct {
	Intent      string
	Probability float64
}

// RankIntents returns every intent, the most probable for sentence first.
func (c *Classifier) RankIntents(sentence Sentence) []Prediction {
	predictions := make([]Prediction, len(c.intentModel.labels))
	for index, probability := range c.intentModel.predictProbabilities(c.intentModel.vectorize(extractFeatures(sentence))) {
		predictions[index] = Prediction{c.intentModel.labels[index], probability}
	}
	slices.SortStableFunc(predictions, func(a, b Prediction) int { return cmp.Compare(b.Probability, a.Probability) })
	return predictions
}

// EstimateRisk returns the probability that sentence needs a safety answer. Unknown wording scores 0.5.
func (c *Classifier) EstimateRisk(sentence Sentence) float64 {
	probabilities := c.riskModel.predictProbabilities(c.riskModel.vectorize(c.lexicon.extractRiskFeatures(sentence)))
	return probabilities[slices.Index(c.riskModel.labels, labelSafety)]
}

// EstimateClauseRisk returns the highest risk of a clause that holds a risk concept, or 0. It finds a symptom whose
// risk is diluted by an ordinary question in the same message.
func (c *Classifier) EstimateClauseRisk(sentence Sentence) float64 {
	highestRisk := 0.0
	for _, clause := range sentence.splitClauses() {
		if len(c.lexicon.findRiskConcepts(clause)) > 0 {
			highestRisk = max(highestRisk, c.EstimateRisk(clause))
		}
	}
	return highestRisk
}
