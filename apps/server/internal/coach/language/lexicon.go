package language

import (
	"slices"
	"strings"
)

// term is a word or phrase that stands for a concept. With isStem, its last word matches as a prefix.
type term struct {
	words   []string
	isStem  bool
	concept string
}

// lexicon holds the synonyms, and the vocabulary that typos are corrected to.
type lexicon struct {
	termsByInitial map[byte][]term
	// riskTermsByInitial is separate, because a risk term also counts inside a longer synonym.
	riskTermsByInitial map[byte][]term
	wordCounts         map[string]int
	wordsByInitial     map[byte][]string
}

// section is one "name: item | item" line of a data file.
type section struct {
	name  string
	items []string
}

func parseSections(data string) []section {
	var sections []section
	for line := range strings.Lines(data) {
		name, items, isSection := strings.Cut(strings.TrimSpace(line), ": ")
		if isSection && !strings.HasPrefix(name, "#") {
			sections = append(sections, section{name, strings.Split(items, " | ")})
		}
	}
	return sections
}

func indexTerms(concepts []section) map[byte][]term {
	termsByInitial := map[byte][]term{}
	for _, concept := range concepts {
		for _, item := range concept.items {
			words := splitWords(item)
			initial := words[0][0]
			termsByInitial[initial] = append(termsByInitial[initial], term{words, strings.HasSuffix(item, "*"), concept.name})
		}
	}
	return termsByInitial
}

func newLexicon(synonyms, riskConcepts, examples []section) *lexicon {
	built := &lexicon{
		termsByInitial:     indexTerms(synonyms),
		riskTermsByInitial: indexTerms(riskConcepts),
		wordCounts:         map[string]int{},
		wordsByInitial:     map[byte][]string{},
	}
	for _, source := range slices.Concat(synonyms, riskConcepts, examples) {
		for _, word := range splitWords(strings.Join(source.items, " ")) {
			if built.wordCounts[word] == 0 {
				built.wordsByInitial[word[0]] = append(built.wordsByInitial[word[0]], word)
			}
			built.wordCounts[word]++
		}
	}
	return built
}

// correctSpelling returns the most frequent known word that word is a typo of, or else word itself.
func (l *lexicon) correctSpelling(word string) string {
	if l.wordCounts[word] > 0 || len(l.findLongestTerms([]string{word})) > 0 {
		return word
	}
	corrected := word
	for _, candidate := range l.wordsByInitial[word[0]] {
		if isTypoOf(word, candidate) && l.wordCounts[candidate] > l.wordCounts[corrected] {
			corrected = candidate
		}
	}
	return corrected
}

// findLongestTerms returns the terms with the most words that words starts with.
func (l *lexicon) findLongestTerms(words []string) []term {
	var longest []term
	for _, candidate := range l.termsByInitial[words[0][0]] {
		switch {
		case !candidate.matchesStartOf(words):
		case len(longest) == 0 || len(candidate.words) > len(longest[0].words):
			longest = []term{candidate}
		case len(candidate.words) == len(longest[0].words):
			longest = append(longest, candidate)
		}
	}
	return longest
}

// findRiskConcepts returns the distinct concepts of the risk terms in sentence, sorted.
func (l *lexicon) findRiskConcepts(sentence Sentence) []string {
	var words, concepts []string
	for _, current := range sentence.tokens {
		words = append(words, current.words...)
	}
	for index, word := range words {
		for _, candidate := range l.riskTermsByInitial[word[0]] {
			if candidate.matchesStartOf(words[index:]) {
				concepts = append(concepts, candidate.concept)
			}
		}
	}
	slices.Sort(concepts)
	return slices.Compact(concepts)
}

func (t term) matchesStartOf(words []string) bool {
	lastIndex := len(t.words) - 1
	if lastIndex >= len(words) || !slices.Equal(t.words[:lastIndex], words[:lastIndex]) {
		return false
	}
	return words[lastIndex] == t.words[lastIndex] || t.isStem && strings.HasPrefix(words[lastIndex], t.words[lastIndex])
}
