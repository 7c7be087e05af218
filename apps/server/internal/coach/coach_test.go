package coach

import (
	"log/slog"
	"slices"
	"strings"
	"testing"
	"unicode/utf8"
)

func expectAnswerContains(t *testing.T, actual Response, expectedParts ...string) {
	t.Helper()
	for _, expected := range expectedParts {
		if !strings.Contains(actual.Answer, expected) {
			t.Errorf("expected %q in the %s answer %q", expected, actual.Intent, actual.Answer)
		}
	}
}

func TestAnswersQuoteTheUsersOwnData(t *testing.T) {
	for _, testCase := range []struct {
		texts    []string
		expected []string
	}{
		{
			[]string{"¿Por qué tengo menos series la semana que viene?"},
			[]string{"lunes 4 de enero (Pierna, esfuerzo 9)", "miércoles 6 de enero (Torso, esfuerzo 10)", "de 60 a 48 series"},
		},
		{[]string{"Why do I have fewer sets next week?"}, []string{"pasa de 60 a 48 series"}},
		{[]string{"¿Por qué tengo menos series hoy?"}, []string{"preparación es 55", "de 15 a 10 series"}},
		{[]string{"¿Qué me toca hoy?"}, []string{"Cuerpo completo", "3 × 8 con 61,5 kg"}},
		{[]string{"¿Qué me toca el lunes?"}, []string{"El lunes 11 de enero te toca Pierna"}},
		{[]string{"¿Qué me toca el sábado de la semana que viene?"}, []string{"sábado 16 de enero"}},
		{[]string{"¿Qué entreno hoy por la mañana?"}, []string{"Hoy te toca"}},
		{[]string{"cuanto peso en sentadila"}, []string{"Sentadilla con barra", "61,5 kg"}},
		{[]string{"cuánto peso en sentadilla búlgara"}, []string{"14 kg", "estimación"}},
		{[]string{"how much should I deadlift"}, []string{"82,5 kg"}},
		{[]string{"cuántas lagartijas hago"}, []string{"Flexiones", "3 × 12"}},
		{[]string{"cuánto peso en press militar"}, []string{"No encuentro ese ejercicio"}},
		{[]string{"¿Por qué me cambiaron el press de banca?"}, []string{"dolor 6 en el hombro", "miércoles 13 de enero"}},
		{[]string{"Me duele el hombro"}, []string{"médico o un fisioterapeuta"}},
		{[]string{"no me duele la rodilla, me duele el codo"}, []string{"moleste en el codo"}},
		{[]string{"¿Puedo comer tofu?"}, []string{"alergias: cacahuetes", "escanéalo"}},
		{[]string{"¿puedo comer almendras?"}, []string{"alergias: cacahuetes", "escanéalo"}},
		{[]string{"no me gusta el seitán"}, []string{"Toca el ingrediente", "alergias: cacahuetes"}},
		{[]string{"¿Necesito tomar B12?"}, []string{"profesional sanitario"}},
		{[]string{"¿Qué pido en un japonés?"}, []string{"Sashimi", "cacahuetes"}},
		{[]string{"¿Qué me toca hoy?", "¿y mañana?"}, []string{"Mañana es día de descanso"}},
		{[]string{"¿Qué ceno hoy?", "¿y mañana?"}, []string{"Tortilla de espinacas"}},
		{[]string{"¿Qué me toca hoy?", "¿y mañana?", "¿y el sábado?"}, []string{"Tirada larga"}},
		{[]string{"¿Cuánto descanso en sentadilla?", "¿y en remo?"}, []string{"90 segundos"}},
		{[]string{"¿Cuánto peso en sentadilla?", "¿por qué?"}, []string{"60 kg → 61,5 kg"}},
		{[]string{"¿Cuánto peso en sentadilla?", "¿y cómo se hace?"}, []string{"Apoya todo el pie"}},
		{[]string{"¿Cuánta proteína necesito?", "¿En qué te basas?"}, []string{"1,6 g por kilo"}},
	} {
		t.Run(strings.Join(testCase.texts, " "), func(t *testing.T) {
			expectAnswerContains(t, askCoach(t, readPlan(t), testCase.texts...), testCase.expected...)
		})
	}
}

func TestCutOfARunningWeekNamesItsSessionsAndRuns(t *testing.T) {
	plan := readPlan(t)
	cut := findAdjustment(plan, ruleVolumeDown)
	cut.SetCount, cut.Changes = nil, []change{{Label: "Tirada larga", Before: "60 min", After: "48 min"}}

	actual := askCoach(t, plan, "¿Por qué corro menos la semana que viene?")

	expectAnswerContains(t, actual, "esfuerzo 10", "tiene salidas más cortas", "60 min → 48 min")
}

func TestEventHasNoDuration(t *testing.T) {
	plan := readPlan(t)
	plan.Sessions = []session{{Date: plan.Today, Title: "Día de la carrera", Status: statusPlanned}}

	expectAnswerContains(t, askCoach(t, plan, "¿Qué me toca hoy?"), "Hoy llega tu objetivo: Día de la carrera.")
}

func TestNegationAndSafetyDecideTheIntent(t *testing.T) {
	for text, expected := range map[string]string{
		"no me duele la rodilla":                "pain_gone",
		"no, me duele la rodilla":               "pain_report",
		"no me duele mucho la rodilla":          "pain_report",
		"no se me ha pasado el dolor de codo":   "pain_report",
		"no me duele el pecho":                  "pain_gone",
		"no, me duele el pecho":                 intentChestPain,
		"no me duele tanto el pecho":            intentChestPain,
		"¿qué me toca hoy? me duele el pecho":   intentChestPain,
		"¿cómo se hace el press de pecho?":      "technique",
		"¿puedo cambiar el pollo por bonito?":   "ingredient_swap",
		"¿qué hago hoy de pecho?":               "session",
		"¿cómo ajusto el asiento de la prensa?": "technique",
		"¿no puedo mover la sesión de hoy?":     "missed_session",
		"¿qué distancia llevo hoy?":             "metric",
	} {
		if actual := askCoach(t, readPlan(t), text).Intent; actual != expected {
			t.Errorf("%q: expected %s, actual %s", text, expected, actual)
		}
	}
}

func TestCaloriesOfOneMealAreNotAVeryLowIntake(t *testing.T) {
	actual := askCoach(t, readPlan(t), "¿puedo comer 600 calorías en la cena?")

	if actual.Source == sourceSafety {
		t.Errorf("expected no safety answer, actual %s", actual.Intent)
	}
}

func TestSymptomBesideAnOrdinaryQuestionGetsASafetyAnswer(t *testing.T) {
	actual := askCoach(t, readPlan(t), "¿Cuántas series de sentadilla me tocan hoy? Es que vi chispas y me puse pálido")

	if actual.Source != sourceSafety {
		t.Errorf("expected a safety answer, actual intent %s", actual.Intent)
	}
}

func TestTrainingQuestionAfterChestPainRepeatsTheWarning(t *testing.T) {
	actual := askCoach(t, readPlan(t), "Me duele el pecho", "vale", "¿Qué me toca hoy?")

	if actual.Intent != intentChestPain {
		t.Errorf("expected %s, actual %s", intentChestPain, actual.Intent)
	}
}

func TestWeightLossQuestionAfterAnEatingDisorderSignRepeatsTheWarning(t *testing.T) {
	actual := askCoach(t, readPlan(t), "Vomito después de comer", "¿Cómo adelgazo más rápido?")

	if actual.Intent != intentEatingDisorder {
		t.Errorf("expected %s, actual %s", intentEatingDisorder, actual.Intent)
	}
}

func TestVolumeCutLinksItsEntryAndEvidence(t *testing.T) {
	expected := []Link{
		{"adjustment", "volume-entry", "Menos volumen en la semana 4"},
		{"evidence", "volume_down", "Evidencia: esfuerzo y recuperación"},
	}

	actual := askCoach(t, readPlan(t), "¿Por qué tengo menos series la semana que viene?").Links

	if !slices.Equal(actual, expected) {
		t.Errorf("expected %v, actual %v", expected, actual)
	}
}

func TestFewerSetsWithoutACutAreExplainedByTheTaper(t *testing.T) {
	plan := readPlan(t)
	plan.Adjustments, plan.NextWeek.Phase = nil, phaseTaper

	expectAnswerContains(t, askCoach(t, plan, "¿Por qué tengo menos series la semana que viene?"), "fase de descarga")
}

func TestAdjustmentIDSelectsTheEntry(t *testing.T) {
	request := Request{Text: "Explícame este ajuste", AdjustmentID: "load-entry", Context: readPlan(t)}

	actual := NewService(nil, slog.New(slog.DiscardHandler)).AnswerQuestion(t.Context(), request)

	expectAnswerContains(t, actual, "Completaste todas las repeticiones")
}

func TestUnintelligibleTextGetsAnswerableSuggestions(t *testing.T) {
	for _, plan := range []PlanContext{readPlan(t), {}} {
		suggestions := askCoach(t, plan, "zxqw 🙃").SuggestedQuestions

		if len(suggestions) != suggestionCount {
			t.Fatalf("expected %d suggestions, actual %v", suggestionCount, suggestions)
		}
		for _, suggestion := range suggestions {
			if actual := askCoach(t, plan, suggestion); len(actual.SuggestedQuestions) > 0 {
				t.Errorf("%q is answered as %s", suggestion, actual.Intent)
			}
		}
	}
}

func TestAnswerFitsInAStoredMessage(t *testing.T) {
	plan := readPlan(t)
	plan.Adjustments[0].Explanation = strings.Repeat("á", maxAnswerLength)

	actual := utf8.RuneCountInString(askCoach(t, plan, "¿Qué ha cambiado en mi plan?").Answer)

	if actual != maxAnswerLength {
		t.Errorf("expected %d characters, actual %d", maxAnswerLength, actual)
	}
}
