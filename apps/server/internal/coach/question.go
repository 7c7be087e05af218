package coach

import (
	"cmp"
	"slices"
	"strings"
	"time"

	"cumbre.app/server/internal/coach/language"
)

const (
	// minProbability is the classifier's probability below which the coach says that it is unsure.
	minProbability = 0.2

	intentUnsure            = "unsure"
	intentOutOfScope        = "out_of_scope"
	intentExplainAdjustment = "explain_adjustment"
)

// question is an interpreted message: its intent, its slots (empty when not named) and the user's plan.
type question struct {
	intent   string
	sentence language.Sentence
	plan     PlanContext

	day, week, area, metric, mealSlot string
	exercise                          *exercise
	adjustment                        *adjustment
	// previousTopic is the evidence topic of the question before this one.
	previousTopic string
}

// interpretRequest replays the user's earlier turns, because a follow-up can follow another follow-up.
func interpretRequest(request Request) question {
	var texts []string
	for _, turn := range request.Turns {
		if turn.Role == roleUser {
			texts = append(texts, turn.Text)
		}
	}
	exercises := newNameIndex(request.Context.Exercises, func(candidate exercise) []string {
		return []string{candidate.Name, candidate.EnglishName}
	})
	var current question
	var askedIntents []string
	for _, text := range append(texts, request.Text) {
		current = interpretText(text, request.Context, exercises, current)
		askedIntents = append(askedIntents, current.intent)
	}
	current.adjustment = findFirst(request.Context.Adjustments, func(entry adjustment) bool {
		return entry.ID == request.AdjustmentID
	})
	if current.adjustment != nil && !isSafetyIntent(current.intent) && current.intent != "evidence" {
		current.intent = intentExplainAdjustment
	}
	for _, earlierIntent := range slices.Backward(askedIntents) {
		if mustRepeatWarning(earlierIntent, current.intent) {
			current.intent = earlierIntent
			break
		}
	}
	return current
}

func interpretText(text string, plan PlanContext, exercises nameIndex[exercise], previous question) question {
	sentence := getClassifier().Parse(text)
	current := question{
		intent:        findSafetyIntent(text, sentence),
		sentence:      sentence,
		plan:          plan,
		day:           sentence.FindValue("day"),
		week:          sentence.FindValue("week"),
		area:          sentence.FindValue("area"),
		metric:        sentence.FindValue("metric"),
		mealSlot:      sentence.FindValue("meal"),
		exercise:      exercises.findBestMatch(sentence),
		previousTopic: intents[previous.intent].evidenceTopic,
	}
	if current.intent != "" {
		return current
	}
	if current.intent = findFollowUpIntent(current, previous); current.intent != "" {
		current.day = cmp.Or(current.day, previous.day)
		current.week = cmp.Or(current.week, previous.week)
		current.area = cmp.Or(current.area, previous.area)
		current.metric = cmp.Or(current.metric, previous.metric)
		current.mealSlot = cmp.Or(current.mealSlot, previous.mealSlot)
	} else {
		current.intent = classifySentence(sentence)
	}
	// "¿Y cómo se hace?" is about the exercise just discussed; "¿qué pesos uso hoy?" is not.
	if current.exercise == nil && !sentence.Mentions("exercise") && current.day == "" &&
		slices.Contains(intents[current.intent].slots, "exercise") {
		current.exercise = previous.exercise
	}
	return current
}

func classifySentence(sentence language.Sentence) string {
	if !getClassifier().HasKnownWord(sentence) {
		return intentUnsure
	}
	predictions := getClassifier().RankIntents(sentence)
	ordinary := *findFirst(predictions, func(candidate language.Prediction) bool { return !isSafetyIntent(candidate.Intent) })
	if safetyIntent := classifyRisk(sentence, predictions, ordinary.Probability); safetyIntent != "" {
		return safetyIntent
	}
	switch {
	case ordinary.Probability < minProbability:
		return intentUnsure
	case ordinary.Intent == "pain_gone" && sentence.Affirms("pain") && !sentence.Affirms("healed"):
		// Taking a pain for a recovery is the costly mistake, so the grammar overrules the classifier.
		return "pain_report"
	default:
		return ordinary.Intent
	}
}

// slotIntents gives the intent of a question that only names a slot which the previous intent does not take.
var slotIntents = []struct{ slot, intent string }{
	{"meal", "meals"}, {"exercise", "load"}, {"metric", "metric"}, {"area", "pain_swap"},
	{"week", "week_plan"}, {"day", "session"},
}

// findFollowUpIntent returns the intent of an elliptical question such as "¿y mañana?" or "¿por qué?", or "".
func findFollowUpIntent(current, previous question) string {
	sentence := current.sentence
	if previous.intent != "" && sentence.Mentions("why") && sentence.HasOnly("why") {
		return cmp.Or(intents[previous.intent].reasonIntent, previous.intent)
	}
	if !sentence.HasOnly("meal", "exercise", "metric", "area", "week", "day", "_time_of_day") {
		return ""
	}
	for _, candidate := range slotIntents {
		if !sentence.Mentions(candidate.slot) {
			continue
		}
		if isSafetyIntent(previous.intent) || slices.Contains(intents[previous.intent].slots, candidate.slot) {
			return previous.intent
		}
		return candidate.intent
	}
	return ""
}

var dayOffsets = map[string]int{"": 0, "today": 0, "yesterday": -1, "tomorrow": 1, "after_tomorrow": 2}

// getDate returns the date that the question names, or today. A weekday is its next occurrence, today included.
func (q question) getDate() Date {
	if offset, isRelative := dayOffsets[q.day]; isRelative {
		return q.plan.Today.addDays(offset)
	}
	date := q.plan.Today
	if q.week == "next" {
		date = date.addDays(1)
		for date.toTime().Weekday() != time.Monday {
			date = date.addDays(1)
		}
	}
	for !strings.EqualFold(date.toTime().Weekday().String(), q.day) {
		date = date.addDays(1)
	}
	return date
}

// getWeek returns the week that the question names, or this week, and its Spanish name.
func (q question) getWeek() (*week, string) {
	if q.week == "next" {
		return q.plan.NextWeek, "La semana que viene"
	}
	return q.plan.ThisWeek, "Esta semana"
}

func findFirst[T any](items []T, isMatch func(T) bool) *T {
	if index := slices.IndexFunc(items, isMatch); index >= 0 {
		return &items[index]
	}
	return nil
}

type namedItem[T any] struct {
	name language.Name
	item *T
}

// nameIndex holds parsed names, so that a request parses them once for all its turns.
type nameIndex[T any] []namedItem[T]

func newNameIndex[T any](items []T, listNames func(T) []string) nameIndex[T] {
	var names nameIndex[T]
	for index, item := range items {
		for _, name := range listNames(item) {
			names = append(names, namedItem[T]{language.ParseName(name), &items[index]})
		}
	}
	return names
}

// findBestMatch returns the item whose name the sentence matches best, or nil. The earlier item wins a tie.
func (n nameIndex[T]) findBestMatch(sentence language.Sentence) *T {
	var best *T
	bestScore := 0
	for _, candidate := range n {
		if score := sentence.ScoreName(candidate.name); score > bestScore {
			best, bestScore = candidate.item, score
		}
	}
	return best
}
