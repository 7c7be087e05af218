package coach

import "cumbre.app/server/internal/coach/language"

// The thresholds favor recall, because a missed symptom costs more than a false alarm.
const (
	// missCost weighs the risk against the best ordinary intent's probability: a risk of 0.5 overrules a certain
	// intent, and a risk of 0.15 overrules an intent with a probability of 0.3.
	missCost = 2
	// minRisk keeps a question that no intent fits, and that resembles no safety example, from a safety answer.
	minRisk = 0.12
	// minClauseRisk is high, because a clause lacks the context of its sentence.
	minClauseRisk = 0.8
	// minSafetyProbability is the probability from which a safety intent gets its own answer, not the cautious one.
	minSafetyProbability = 0.35
)

// classifyRisk returns the safety intent of wording that findSafetyIntent misses, or "". ordinaryProbability is that of
// the best ordinary intent in predictions.
func classifyRisk(sentence language.Sentence, predictions []language.Prediction, ordinaryProbability float64) string {
	risk := getClassifier().EstimateRisk(sentence)
	safety := findFirst(predictions, func(candidate language.Prediction) bool { return isSafetyIntent(candidate.Intent) })
	isRisky := risk >= max(minRisk, ordinaryProbability/missCost)
	hasSafetyIntent := safety.Probability >= minSafetyProbability
	switch {
	case isRisky && hasSafetyIntent:
		return safety.Intent
	case isRisky, hasSafetyIntent, getClassifier().EstimateClauseRisk(sentence) >= minClauseRisk:
		return intentPossibleRisk
	default:
		return ""
	}
}
