// Package language turns a typed question into words, concepts and an intent. It knows nothing of a user's plan.
package language

import (
	"cmp"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// clauseBreak stands for punctuation, so that "no, me duele" differs from "no me duele".
const clauseBreak = "|"

// minTypoLength is the shortest word in which a typo is tolerated; shorter words are too near each other.
const minTypoLength = 5

// homophones maps Spanish spellings that sound alike to one, so "aser", "hacer" and "haser" are equal.
// It also restores a swapped "ch", whose h would otherwise be dropped before typos are corrected.
var homophones = strings.NewReplacer(
	"ch", "ch", "hc", "ch", "ce", "se", "ci", "si", "qu", "k", "c", "k", "z", "s", "v", "b", "ll", "y", "h", "",
)

// abbreviations maps chat spellings to the form that splitWords gives the full word.
var abbreviations = map[string]string{"q": "ke", "k": "ke", "pa": "para", "toy": "estoy"}

// splitWords returns the words of text without case, accents, abbreviations, homophones or repeated letters.
func splitWords(text string) []string {
	var plain strings.Builder
	for _, character := range norm.NFKD.String(strings.ToLower(text)) {
		switch {
		case unicode.Is(unicode.Mn, character), character == '\'', character == '’':
		case unicode.IsLetter(character), unicode.IsDigit(character):
			plain.WriteRune(character)
		case strings.ContainsRune(".,;:?!¿¡\n", character):
			plain.WriteString(" " + clauseBreak + " ")
		default:
			plain.WriteByte(' ')
		}
	}
	words := strings.Fields(collapseRepeats(homophones.Replace(plain.String())))
	for index, word := range words {
		words[index] = cmp.Or(abbreviations[word], word)
	}
	return words
}

func collapseRepeats(text string) string {
	var collapsed strings.Builder
	var previous rune
	for _, character := range text {
		if character != previous {
			collapsed.WriteRune(character)
		}
		previous = character
	}
	return collapsed.String()
}

// isTypoOf reports whether typed is word with two adjacent letters swapped or, in a long word, one letter
// added, dropped or replaced. The first letter must agree.
func isTypoOf(typed, word string) bool {
	index := 0
	for index < len(typed) && index < len(word) && typed[index] == word[index] {
		index++
	}
	if index == 0 {
		return false
	}
	typedRest, wordRest := typed[index:], word[index:]
	if len(typedRest) >= 2 && len(wordRest) >= 2 &&
		typedRest[0] == wordRest[1] && typedRest[1] == wordRest[0] && typedRest[2:] == wordRest[2:] {
		return true
	}
	if len(word) < minTypoLength {
		return false
	}
	isAdded := typedRest != "" && typedRest[1:] == wordRest
	isDropped := wordRest != "" && typedRest == wordRest[1:]
	isReplaced := typedRest != "" && wordRest != "" && typedRest[1:] == wordRest[1:]
	return isAdded || isDropped || isReplaced
}
