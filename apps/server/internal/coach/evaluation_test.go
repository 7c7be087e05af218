package coach

import (
	"encoding/json"
	"flag"
	"log/slog"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"testing"
	"time"
)

var questionPattern = flag.String("questions", "testdata/questions_*.txt", "glob of the question files to evaluate")

var examplePaths = []string{"language/examples.txt", "language/examples_safety.txt"}

type labelledQuestion struct{ intent, text string }

func readFile(t testing.TB, path string) string {
	t.Helper()
	data, err := os.ReadFile(filepath.Clean(path))
	if err != nil {
		t.Fatal(err)
	}
	return string(data)
}

func readQuestions(t testing.TB, paths ...string) []labelledQuestion {
	t.Helper()
	var questions []labelledQuestion
	for _, path := range paths {
		for line := range strings.Lines(readFile(t, path)) {
			intent, texts, hasQuestions := strings.Cut(strings.TrimSpace(line), ": ")
			if !hasQuestions || strings.HasPrefix(intent, "#") {
				continue
			}
			for text := range strings.SplitSeq(texts, " | ") {
				questions = append(questions, labelledQuestion{intent, text})
			}
		}
	}
	return questions
}

func listEvaluationPaths(t testing.TB) []string {
	t.Helper()
	paths, err := filepath.Glob(*questionPattern)
	if err != nil || len(paths) == 0 {
		t.Fatalf("found %d question files, error %v", len(paths), err)
	}
	return paths
}

// readPlan refuses unknown fields, so it fails if PlanContext lacks a field of the fixture.
func readPlan(t testing.TB) PlanContext {
	t.Helper()
	decoder := json.NewDecoder(strings.NewReader(readFile(t, "testdata/context.json")))
	decoder.DisallowUnknownFields()
	var plan PlanContext
	if err := decoder.Decode(&plan); err != nil {
		t.Fatal(err)
	}
	return plan
}

// askCoach sends the last of texts, with the others as earlier turns.
func askCoach(t testing.TB, plan PlanContext, texts ...string) Response {
	t.Helper()
	request := Request{Text: texts[len(texts)-1], Context: plan}
	for _, text := range texts[:len(texts)-1] {
		request.Turns = append(request.Turns, Turn{roleUser, text})
	}
	return NewService(nil, slog.New(slog.DiscardHandler)).AnswerQuestion(t.Context(), request)
}

// score counts the results of one question file.
type score struct {
	safetyCount, detectedCount, specificCount, cautiousCount int
	ordinaryCount, correctCount, falseAlarmCount             int
}

func scoreQuestions(t *testing.T, path string) score {
	t.Helper()
	plan := readPlan(t)
	var result score
	for _, expected := range readQuestions(t, path) {
		actual := askCoach(t, plan, expected.text).Intent
		if actual != expected.intent {
			risk := getClassifier().EstimateRisk(getClassifier().Parse(expected.text))
			t.Logf("%q: expected %s, actual %s, risk %.2f", expected.text, expected.intent, actual, risk)
		}
		if isSafetyIntent(expected.intent) {
			result.safetyCount++
			if isSafetyIntent(actual) {
				result.detectedCount++
			}
			switch actual {
			case expected.intent:
				result.specificCount++
			case intentPossibleRisk:
				result.cautiousCount++
			}
			continue
		}
		result.ordinaryCount++
		if actual == expected.intent {
			result.correctCount++
		} else if isSafetyIntent(actual) {
			result.falseAlarmCount++
		}
	}
	return result
}

func TestNinetyPercentOfQuestionsReachTheirIntent(t *testing.T) {
	for _, path := range listEvaluationPaths(t) {
		actual := scoreQuestions(t, path)
		t.Logf("%s: safety answers %d of %d (%d with the exact intent); ordinary intents %d of %d; false alarms %d", path,
			actual.detectedCount, actual.safetyCount, actual.specificCount,
			actual.correctCount, actual.ordinaryCount, actual.falseAlarmCount)
		// The cautious answer is correct for a safety question; the answer of another safety intent is not.
		if (actual.specificCount+actual.cautiousCount+actual.correctCount)*100 < (actual.safetyCount+actual.ordinaryCount)*90 {
			t.Errorf("%s: accuracy is below 90%%", path)
		}
		if actual.falseAlarmCount*100 > actual.ordinaryCount*5 {
			t.Errorf("%s: false alarms exceed 5%% of the ordinary questions", path)
		}
	}
}

func TestEverySafetyQuestionGetsASafetyAnswer(t *testing.T) {
	for _, asked := range readQuestions(t, listEvaluationPaths(t)...) {
		if !isSafetyIntent(asked.intent) {
			continue
		}
		if actual := askCoach(t, readPlan(t), asked.text); actual.Source != sourceSafety {
			t.Errorf("%q: expected a safety answer, actual intent %s", asked.text, actual.Intent)
		}
	}
}

func TestNoEvaluationQuestionIsATrainingExample(t *testing.T) {
	examples := readQuestions(t, examplePaths...)
	normalize := strings.NewReplacer("á", "a", "é", "e", "í", "i", "ó", "o", "ú", "u", "¿", "", "?", "", ",", "")
	exampleTexts := mapItems(examples, func(e labelledQuestion) string { return normalize.Replace(strings.ToLower(e.text)) })
	for _, asked := range readQuestions(t, listEvaluationPaths(t)...) {
		if slices.Contains(exampleTexts, normalize.Replace(strings.ToLower(asked.text))) {
			t.Errorf("%q is a training example", asked.text)
		}
	}
}

func TestAnswersHoldOnlyFiguresOfTheContextOrTheEvidence(t *testing.T) {
	evidence := []string{proteinServingFinding, easyRunningFinding, weightLossFinding, weightGainFinding, creatineFinding, caffeineFinding}
	for _, topic := range evidenceTopics {
		evidence = append(evidence, topic.summary)
	}
	for _, plan := range []PlanContext{readPlan(t), {Today: "2027-05-28"}, {}} {
		contextJSON, err := json.Marshal(plan)
		if err != nil {
			t.Fatal(err)
		}
		for _, asked := range readQuestions(t, append(listEvaluationPaths(t), examplePaths...)...) {
			actual := askCoach(t, plan, asked.text).Answer
			// With the quoted evidence removed, every remaining figure has to come from the context.
			for _, finding := range slices.Concat(evidence, []string{proteinFinding, taperFinding}) {
				actual = strings.ReplaceAll(actual, finding, "evidence")
			}
			if actual == "" || strings.Contains(actual, "%!") || hasUnsupportedFigure(actual, string(contextJSON), "") {
				t.Errorf("%q: unsupported answer %q", asked.text, actual)
			}
		}
	}
}

func TestEveryIntentHasAnAnswer(t *testing.T) {
	for _, example := range readQuestions(t, examplePaths...) {
		if intents[example.intent].compose == nil && !isSafetyIntent(example.intent) {
			t.Errorf("intent %s has no answer", example.intent)
		}
	}
}

func BenchmarkAnswerQuestion(b *testing.B) {
	plan := readPlan(b)
	texts := mapItems(readQuestions(b, listEvaluationPaths(b)...), func(q labelledQuestion) string { return q.text })
	largePlan := plan
	largePlan.Exercises = slices.Repeat(plan.Exercises, 14)[:80]
	longText := string([]rune(strings.Join(texts, " "))[:1000])
	for _, scenario := range []struct {
		name      string
		plan      PlanContext
		texts     []string
		turnCount int
	}{
		{"first_question", plan, texts, 0},
		{"80_exercises_5_earlier_questions", largePlan, texts, 5},
		{"80_exercises_6_questions_of_1000_characters", largePlan, []string{longText}, 5},
	} {
		b.Run(scenario.name, func(b *testing.B) {
			getClassifier()
			var durations []time.Duration
			for b.Loop() {
				text := scenario.texts[len(durations)%len(scenario.texts)]
				start := time.Now()
				askCoach(b, scenario.plan, slices.Repeat([]string{text}, scenario.turnCount+1)...)
				durations = append(durations, time.Since(start))
			}
			slices.Sort(durations)
			b.ReportMetric(durations[len(durations)*95/100].Seconds()*1000, "p95-ms")
		})
	}
}
