package coach

import (
	"cmp"
	"fmt"
	"slices"
	"strings"
)

// intentDefinition says how one intent is answered.
type intentDefinition struct {
	compose       func(question, *reply)
	evidenceTopic string
	// slots are those that a follow-up can change while keeping the intent.
	slots []string
	// reasonIntent answers a bare "¿por qué?" after this intent.
	reasonIntent string
}

var (
	daySlot      = []string{"day"}
	weekSlot     = []string{"week"}
	areaSlot     = []string{"area"}
	exerciseSlot = []string{"exercise"}
)

var intents = map[string]intentDefinition{
	"session":          {compose: answerSession, slots: daySlot, reasonIntent: "phase"},
	"next_session":     {compose: answerNextSession},
	"session_duration": {compose: answerSessionDuration, slots: daySlot},
	"week_plan":        {compose: answerWeekPlan, slots: weekSlot, reasonIntent: "phase"},
	"week_summary":     {compose: answerWeekSummary},
	"weekly_volume":    {compose: answerWeeklyVolume, evidenceTopic: "volume", slots: weekSlot, reasonIntent: "volume_down"},
	"goal_countdown":   {compose: answerGoalCountdown},
	"phase":            {compose: answerPhase, evidenceTopic: "periodization"},
	"taper":            {compose: answerTaper, evidenceTopic: "taper"},
	"streak":           {compose: answerStreak},
	"missed_session":   {compose: answerWith(missedSessionText)},
	"pause":            {compose: answerWith(pauseText), evidenceTopic: "detraining"},
	"short_on_time":    {compose: answerWith(shortOnTimeText), evidenceTopic: "minimal_dose"},
	"edit_goal":        {compose: answerWith(editGoalText)},
	"effort_rating":    {compose: answerWith(effortRatingText), evidenceTopic: "volume_down"},
	"warm_up":          {compose: answerWith(warmUpText)},

	"recent_changes":        {compose: answerRecentChanges, reasonIntent: intentExplainAdjustment},
	intentExplainAdjustment: {compose: answerExplainAdjustment},
	"volume_down":           {compose: answerVolumeDown, evidenceTopic: "volume_down", slots: []string{"day", "week"}},
	"progression":           {compose: answerProgression, evidenceTopic: "load_progression"},
	"detraining":            {compose: answerDetraining, evidenceTopic: "detraining"},
	"evidence":              {compose: answerEvidence},

	"load":        {compose: answerLoad, slots: exerciseSlot, reasonIntent: "load_change"},
	"load_change": {compose: answerLoadChange, evidenceTopic: "load_progression", slots: exerciseSlot},
	"missed_reps": {compose: answerWith(missedRepsText), evidenceTopic: "load_progression"},
	"rest_time":   {compose: answerRestTime, slots: exerciseSlot},
	"technique":   {compose: answerTechnique, slots: exerciseSlot},
	"substitute":  {compose: answerSubstitute, slots: exerciseSlot},

	"pain_report": {compose: answerPainReport, evidenceTopic: "pain", slots: areaSlot},
	"pain_gone":   {compose: answerPainGone, evidenceTopic: "pain", slots: areaSlot},
	"pain_swap":   {compose: answerPainSwap, evidenceTopic: "pain", slots: []string{"area", "exercise"}},
	"soreness":    {compose: answerWith(sorenessText)},
	"readiness":   {compose: answerReadiness, evidenceTopic: "readiness"},
	"low_energy":  {compose: answerLowEnergy, evidenceTopic: "readiness"},
	"metric":      {compose: answerMetric, evidenceTopic: "health_norms", slots: []string{"metric"}},

	"run_pace":        {compose: answerRunPace, evidenceTopic: "running_progression"},
	"long_run":        {compose: answerLongRun, evidenceTopic: "running_progression", slots: weekSlot},
	"running_volume":  {compose: answerRunningVolume, evidenceTopic: "running_progression", slots: weekSlot},
	"race_prediction": {compose: answerRacePrediction, evidenceTopic: "race_prediction"},
	"race_day":        {compose: answerRaceDay, evidenceTopic: "taper"},

	"calories":         {compose: answerCalories, evidenceTopic: "energy"},
	"protein":          {compose: answerProtein, evidenceTopic: "protein"},
	"macros":           {compose: answerMacros, evidenceTopic: "energy"},
	"remaining_macros": {compose: answerRemainingMacros},
	"meals":            {compose: answerMeals, slots: []string{"day", "meal"}},
	"shopping":         {compose: answerShopping},
	"eating_out":       {compose: answerEatingOut},
	"allergies":        {compose: answerAllergies},
	"ingredient_swap":  {compose: answerIngredientSwap},
	"verdict":          {compose: answerWith(verdictText), evidenceTopic: "verdict"},
	"weight_change":    {compose: answerWeightChange, evidenceTopic: "energy"},
	"workout_fuel":     {compose: answerWith(workoutFuelText, proteinServingFinding), evidenceTopic: "protein"},
	"hydration":        {compose: answerWith(hydrationText)},
	"creatine":         {compose: answerWith(creatineFinding, supplementCautionText), evidenceTopic: "supplements"},
	"caffeine":         {compose: answerWith(caffeineFinding, supplementCautionText), evidenceTopic: "supplements"},
	"supplements":      {compose: answerSupplements, evidenceTopic: "supplements"},

	"greeting":       {compose: answerWithSuggestions("¡Hola! ¿Qué quieres saber de tu plan?")},
	"thanks":         {compose: answerWith("¡A ti! Aquí estoy para cualquier otra duda sobre tu plan.")},
	"help":           {compose: answerWithSuggestions(helpText)},
	intentOutOfScope: {compose: answerWithSuggestions("En eso no puedo ayudarte: solo sé de tu entrenamiento, tu recuperación y tus comidas. Sí puedo responderte a esto:")},
	intentUnsure:     {compose: answerWithSuggestions(unsureText)},
}

// unsureText names medical help, because a symptom in wording that the safety rules lack usually ends here.
const unsureText = "No sé si te he entendido bien y prefiero no adivinar. Si te encuentras mal, no entrenes y busca " +
	"ayuda médica. Si es otra cosa, dímelo con otras palabras o prueba con una de estas preguntas:"

// reply collects an answer while it is composed.
type reply struct {
	text           strings.Builder
	links          []Link
	evidenceTopic  string
	hasSuggestions bool
}

// write appends a sentence to the current paragraph.
func (r *reply) write(sentence string) {
	if sentence != "" && r.text.Len() > 0 && !strings.HasSuffix(r.text.String(), "\n") {
		r.text.WriteByte(' ')
	}
	r.text.WriteString(sentence)
}

func (r *reply) writef(format string, arguments ...any) {
	r.write(fmt.Sprintf(format, arguments...))
}

// maxListLength keeps a list readable in a chat bubble.
const maxListLength = 10

func (r *reply) writeList(items []string) {
	for _, item := range items[:min(len(items), maxListLength)] {
		r.text.WriteString("\n• " + item)
	}
	if len(items) > maxListLength {
		r.text.WriteString("\n• …")
	}
	r.text.WriteString("\n\n")
}

func (r *reply) linkAdjustment(entry adjustment) {
	r.links = append(r.links, Link{Type: "adjustment", ID: entry.ID, Label: entry.Title})
}

func (r *reply) linkExercise(linked exercise) {
	r.links = append(r.links, Link{Type: "exercise", ID: linked.ID, Label: linked.Name})
}

func answerWith(sentences ...string) func(question, *reply) {
	return func(_ question, r *reply) { r.write(strings.Join(sentences, " ")) }
}

func answerWithSuggestions(text string) func(question, *reply) {
	return func(_ question, r *reply) {
		r.write(text)
		r.hasSuggestions = true
	}
}

func composeResponse(asked question) Response {
	definition := intents[asked.intent]
	var composed reply
	definition.compose(asked, &composed)
	response := Response{
		Answer:             truncateText(strings.TrimSpace(composed.text.String()), maxAnswerLength),
		Intent:             asked.intent,
		Source:             sourceBuiltIn,
		Links:              append([]Link{}, composed.links...),
		SuggestedQuestions: []string{},
	}
	topicID := cmp.Or(composed.evidenceTopic, definition.evidenceTopic)
	if topic, isKnown := evidenceTopics[topicID]; isKnown {
		response.Links = append(response.Links, Link{Type: "evidence", ID: topicID, Label: "Evidencia: " + topic.title})
	}
	if composed.hasSuggestions {
		response.SuggestedQuestions = suggestQuestions(asked.plan)
	}
	return response
}

const suggestionCount = 3

// suggestQuestions returns questions that plan can answer, the most specific first.
func suggestQuestions(plan PlanContext) []string {
	var suggestions []string
	for _, candidate := range []struct {
		isAnswerable bool
		text         string
	}{
		{len(plan.Adjustments) > 0, "¿Qué ha cambiado en mi plan?"},
		{len(plan.Sessions) > 0, "¿Qué me toca hoy?"},
		{plan.Readiness != nil, "¿Cómo está mi preparación hoy?"},
		{plan.Nutrition != nil, "¿Cuántas calorías me quedan hoy?"},
	} {
		if candidate.isAnswerable {
			suggestions = append(suggestions, candidate.text)
		}
	}
	generalQuestions := []string{"¿Cómo funciona la progresión?", "¿Cuánta proteína necesito?", "¿Necesito suplementos?"}
	return slices.Concat(suggestions, generalQuestions)[:suggestionCount]
}
