package language

import (
	"math"
	"strings"
)

const (
	minGramLength = 3
	maxGramLength = 5
	// A word has about ten n-grams, so a whole word or a concept needs more weight than one of them to count.
	wordWeight    = 1.5
	conceptWeight = 6
	pairWeight    = 2
	// featuresPerToken is a capacity hint, which avoids rehashing for a long question.
	featuresPerToken = 10
)

// feature is a named value of a sentence, before inverse document frequency.
type feature struct {
	name   string
	weight float64
}

// extractFeatures returns character n-grams, words, concepts, and pairs of adjacent words or concepts.
func extractFeatures(sentence Sentence) []feature {
	features := make([]feature, 0, featuresPerToken*len(sentence.tokens))
	seenNames := make(map[string]bool, cap(features))
	add := func(name string, weight float64) {
		if !seenNames[name] {
			seenNames[name] = true
			features = append(features, feature{name, weight})
		}
	}
	previousLabel := "^"
	for _, current := range sentence.tokens {
		if current.words[0] == clauseBreak {
			continue
		}
		label := current.words[0]
		for _, word := range current.words {
			add("word "+word, wordWeight)
			padded := " " + word + " "
			// Longer words have more n-grams, and are not more informative for it.
			gramWeight := 1.5 / math.Sqrt(float64(len(word)))
			for length := minGramLength; length <= maxGramLength; length++ {
				for start := 0; start+length <= len(padded); start++ {
					add(padded[start:start+length], gramWeight)
				}
			}
		}
		for _, concept := range current.concepts {
			if strings.HasPrefix(concept, "_") {
				continue
			}
			label, _, _ = strings.Cut(concept, ".")
			if current.isNegated && current.has("_deniable") {
				label = "denied_" + label
			}
			add("concept "+label, conceptWeight)
		}
		add("pair "+previousLabel+" "+label, pairWeight)
		previousLabel = label
	}
	return features
}

// extractRiskFeatures adds the risk concepts to extractFeatures, and each pair of risk concepts at any distance,
// such as a vital body part with an abnormal sensation.
func (l *lexicon) extractRiskFeatures(sentence Sentence) []feature {
	concepts := l.findRiskConcepts(sentence)
	features := extractFeatures(sentence)
	for index, concept := range concepts {
		features = append(features, feature{"concept " + concept, conceptWeight})
		for _, earlier := range concepts[:index] {
			features = append(features, feature{"pair " + earlier + " " + concept, pairWeight})
		}
	}
	return features
}
