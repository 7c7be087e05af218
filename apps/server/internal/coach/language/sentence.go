package language

import (
	"slices"
	"strings"
)

// token is a word, or a phrase of the lexicon, with the concepts that it stands for.
type token struct {
	words     []string
	concepts  []string
	isNegated bool
}

func (t token) has(concept string) bool {
	return slices.ContainsFunc(t.concepts, func(candidate string) bool {
		group, _, _ := strings.Cut(candidate, ".")
		return candidate == concept || group == concept
	})
}

// Sentence is a parsed question. Its concepts are the names in synonyms.txt.
type Sentence struct {
	// nameCandidates are the words as typed and the aliases of their concepts, by first byte, which a typo keeps.
	nameCandidates map[byte][]string
	tokens         []token
}

func (l *lexicon) parse(text string) Sentence {
	words := splitWords(text)
	sentence := Sentence{nameCandidates: map[byte][]string{}}
	sentence.addNameCandidates(words)
	for index, word := range words {
		words[index] = l.correctSpelling(word)
	}
	for len(words) > 0 {
		next := token{words: words[:1]}
		for _, match := range l.findLongestTerms(words) {
			next.words = words[:len(match.words)]
			next.concepts = append(next.concepts, match.concept)
			if _, alias, hasAlias := strings.Cut(match.concept, "="); hasAlias {
				sentence.addNameCandidates(splitWords(alias))
			}
		}
		sentence.tokens = append(sentence.tokens, next)
		words = words[len(next.words):]
	}
	for index := range sentence.tokens {
		sentence.tokens[index].isNegated = sentence.isNegatedAt(index)
	}
	return sentence
}

func (s Sentence) addNameCandidates(words []string) {
	for _, word := range words {
		if candidates := s.nameCandidates[word[0]]; !slices.Contains(candidates, word) {
			s.nameCandidates[word[0]] = append(candidates, word)
		}
	}
}

// isNegatedAt accepts only a plain denial ("ya no me duele", "sin dolor"). "No se me quita el dolor" and
// "no me duele mucho" both affirm the pain.
func (s Sentence) isNegatedAt(index int) bool {
	for _, later := range s.tokens[index+1:] {
		if later.words[0] == clauseBreak {
			break
		}
		if later.has("_qualifier") {
			return false
		}
	}
	for _, earlier := range slices.Backward(s.tokens[:index]) {
		if !earlier.has("_auxiliary") {
			return earlier.has("negator")
		}
	}
	return false
}

// splitClauses splits the sentence at punctuation and at adversative conjunctions.
func (s Sentence) splitClauses() []Sentence {
	var clauses []Sentence
	start := 0
	for index, current := range s.tokens {
		if current.words[0] == clauseBreak || current.has("_conjunction") {
			clauses = append(clauses, Sentence{tokens: s.tokens[start:index]})
			start = index + 1
		}
	}
	return append(clauses, Sentence{tokens: s.tokens[start:]})
}

// Mentions reports whether the sentence holds concept, negated or not.
func (s Sentence) Mentions(concept string) bool {
	return slices.ContainsFunc(s.tokens, func(t token) bool { return t.has(concept) })
}

// Affirms reports whether the sentence holds concept without denying it.
func (s Sentence) Affirms(concept string) bool {
	return slices.ContainsFunc(s.tokens, func(t token) bool { return t.has(concept) && !t.isNegated })
}

// FindValue returns "knee" for the group "area" if the sentence holds area.knee. It prefers a value in a clause
// without a denied pain, as the shoulder in "no me duele la rodilla, me duele el hombro".
func (s Sentence) FindValue(group string) string {
	deniedValue, isDenied := "", false
	for _, current := range s.tokens {
		if current.has("pain") || current.words[0] == clauseBreak {
			isDenied = current.has("pain") && current.isNegated
		}
		for _, concept := range current.concepts {
			if value, isInGroup := strings.CutPrefix(concept, group+"."); isInGroup && !isDenied {
				return value
			} else if isInGroup {
				deniedValue = value
			}
		}
	}
	return deniedValue
}

// DeniesPainIn reports whether every mention of concept directly follows a denied pain: "no me duele el pecho".
func (s Sentence) DeniesPainIn(concept string) bool {
	isDenied := false
	for _, current := range s.tokens {
		switch {
		case current.has(concept) && !isDenied:
			return false
		case !current.has("_filler"):
			isDenied = current.has("pain") && current.isNegated
		}
	}
	return true
}

// HasOnly reports whether the sentence holds nothing but the given concepts, fillers and punctuation.
func (s Sentence) HasOnly(concepts ...string) bool {
	return !slices.ContainsFunc(s.tokens, func(t token) bool {
		return t.words[0] != clauseBreak && !t.has("_filler") && !slices.ContainsFunc(concepts, t.has)
	})
}

// genericNameWords occur in many names and questions, so alone they identify nothing.
var genericNameWords = splitWords("peso barra mancuerna mancuernas máquina polea banda press corporal comida " +
	"restaurante día barbell dumbbell machine cable band weight food restaurant de del con en a al la el los las " +
	"y un una por sobre the of with on to and")

// Name is the words of an exercise's or a restaurant's name.
type Name []string

// ParseName splits text once, for scoring against several sentences.
func ParseName(text string) Name {
	return splitWords(text)
}

// ScoreName returns how well the sentence refers to name: 0 if it holds none of its distinctive words. Names rank
// by distinctive words held, then by fewest missing, then by generic words held.
func (s Sentence) ScoreName(name Name) int {
	distinctiveCount, genericCount, missingCount := 0, 0, 0
	for _, nameWord := range name {
		isHeld := slices.ContainsFunc(s.nameCandidates[nameWord[0]], func(word string) bool {
			return word == nameWord || isTypoOf(word, nameWord)
		})
		isGeneric := nameWord == clauseBreak || slices.Contains(genericNameWords, nameWord)
		switch {
		case isHeld && isGeneric:
			genericCount++
		case isHeld:
			distinctiveCount++
		case !isGeneric:
			missingCount++
		}
	}
	if distinctiveCount == 0 {
		return 0
	}
	return 100*distinctiveCount - 10*missingCount + genericCount
}
