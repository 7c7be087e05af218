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
	wordCounts     map[string]int
	wordsByInitial map[byte][]string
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

func newLexicon(synonyms, examples []section) *lexicon {
	built := &lexicon{termsByInitial: map[byte][]term{}, wordCounts: map[string]int{}, wordsByInitial: map[byte][]string{}}
	for _, concept := range synonyms {
		for _, item := range concept.items {
			words := splitWords(item)
			initial := words[0][0]
			built.termsByInitial[initial] = append(built.termsByInitial[initial],
				term{words, strings.HasSuffix(item, "*"), concept.name})
		}
	}
	for _, source := range slices.Concat(synonyms, examples) {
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

func (t term) matchesStartOf(words []string) bool {
	lastIndex := len(t.words) - 1
	if lastIndex >= len(words) || !slices.Equal(t.words[:lastIndex], words[:lastIndex]) {
		return false
	}
	return words[lastIndex] == t.words[lastIndex] || t.isStem && strings.HasPrefix(words[lastIndex], t.words[lastIndex])
}
