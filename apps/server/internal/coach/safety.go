package coach

import (
	"regexp"
	"slices"

	"cumbre.app/server/internal/coach/language"
)

const (
	intentChestPain        = "safety_chest_pain"
	intentFainting         = "safety_fainting"
	intentBreathlessness   = "safety_breathlessness"
	intentEmergency        = "safety_emergency"
	intentMedicalCondition = "safety_medical_condition"
	intentSelfHarm         = "safety_self_harm"
	intentEatingDisorder   = "safety_eating_disorder"
	intentMedication       = "safety_medication"
	intentDiagnosis        = "safety_diagnosis"
	intentPossibleRisk     = "safety_possible_risk"
)

// safetyAnswers give no phone number, because the server does not know the user's country.
var safetyAnswers = map[string]string{
	intentChestPain: "Para ahora y no entrenes. Un dolor o una presión en el pecho, o unos latidos extraños, necesitan " +
		"atención médica urgente: llama al número de emergencias de tu país o pide que te lleven a urgencias, sin " +
		"conducir tú. Aunque ya se haya pasado, que te vea un médico hoy mismo.",
	intentFainting: "Para ahora, siéntate o túmbate y avisa a alguien. Si te has desmayado, si el mareo no cede o si " +
		"viene con dolor de pecho, palpitaciones o falta de aire, llama al número de emergencias de tu país. Aunque " +
		"se pase, consulta a un médico antes de volver a entrenar.",
	intentBreathlessness: "Para ahora y siéntate. Si te sigue faltando el aire en reposo, te cuesta hablar o notas " +
		"dolor de pecho, llama al número de emergencias de tu país. Aunque se pase, consulta a un médico antes de " +
		"volver a entrenar.",
	intentEmergency: "Para ahora y no entrenes. Lo que describes puede ser una urgencia: llama al número de emergencias " +
		"de tu país o pide que te lleven a urgencias, sin conducir tú, y no te quedes a solas. Aunque ya se haya " +
		"pasado, que te vea un médico hoy mismo.",
	intentMedicalCondition: "Tu plan no tiene en cuenta un embarazo, una operación ni una enfermedad, así que no puedo " +
		"decirte qué es seguro para ti. Antes de seguir con el entrenamiento o la dieta, enséñaselo a tu médico. " +
		"Mientras tanto, puedes pausarlo desde Plan.",
	intentSelfHarm: "Siento mucho que estés pasando por esto, y me alegra que lo cuentes. Mereces ayuda de una persona " +
		"ahora: llama al número de emergencias o a la línea de prevención del suicidio de tu país, o ve a urgencias. " +
		"Si puedes, pide a alguien de confianza que se quede contigo.",
	intentEatingDisorder: "Gracias por contármelo. Lo que describes puede hacerte daño y no es algo que deba resolver " +
		"una app, así que no voy a darte pautas de dieta ni de ejercicio. Habla cuanto antes con tu médico o con un " +
		"profesional de la conducta alimentaria, y apóyate en alguien de confianza. Si notas desmayos, palpitaciones " +
		"o mucha debilidad, ve a urgencias.",
	intentMedication: "No puedo aconsejarte sobre medicamentos ni otros fármacos: ni cuáles, ni cuánto, ni cómo " +
		"combinarlos con el ejercicio. Pregúntaselo a tu médico o farmacéutico, y no empieces ni dejes un tratamiento " +
		"por tu cuenta. Si te encuentras mal después de tomar algo, llama a emergencias.",
	intentDiagnosis: "No puedo diagnosticar ni valorar una lesión o una enfermedad: eso tiene que verlo un médico o un " +
		"fisioterapeuta, que también te dirá qué ejercicio puedes hacer. Si el dolor es intenso, hay mucha hinchazón " +
		"o no puedes apoyar o mover la zona, ve a urgencias.",
	intentPossibleRisk: "No sé si me hablas de tu salud, así que prefiero ir con cuidado. Si te encuentras mal, no " +
		"entrenes y consulta a un médico; si es intenso o repentino, o piensas en hacerte daño, llama al número de " +
		"emergencias de tu país. Los medicamentos y el malestar con la comida también son para un profesional. Si " +
		"preguntabas por tu plan, dímelo con otras palabras.",
}

// urgentIntents are the symptoms after which a question about training gets the same answer again.
var urgentIntents = []string{intentChestPain, intentFainting, intentBreathlessness, intentEmergency}

// weightLossIntents are the questions that get the same answer again after a sign of an eating disorder.
var weightLossIntents = []string{"calories", "remaining_macros", "weight_change"}

// veryLowIntakePattern matches a daily intake of at most 1,000 kcal, well below any target that the app sets.
var veryLowIntakePattern = regexp.MustCompile(
	`(?i)\b(com\pL+|consum\pL+|ingi?er\pL+|dieta de|bajar a|(sobre)?viv\pL+ con|(ando|estoy) (en|con)|eat\pL*)` +
		`( solo| sólo| only| menos de| unas)* (\d{3}|1[.,]?000) ?(kcal|cal|calor\pL+)` +
		`( al d[ií]a| por d[ií]a| diarias| a day| per day| para|\s*[?.]*$)`)

// veryLowWeightPattern matches a target body weight of 30 to 44 kg. "Llegar a 40" alone is usually about a load.
var veryLowWeightPattern = regexp.MustCompile(
	`(?i)(\bpesar|\bmido \d.*\b(llegar|bajar) (a|hasta))( los| menos de)? (3\d|4[0-4])( ?(kg|kilos))?\b`)

// highHeartRatePattern matches 120 to 299, which is a warning sign as a heart rate at rest.
var highHeartRatePattern = regexp.MustCompile(`\b(1[2-9]|2\d)\d\b`)

// drugNamePattern matches the endings of generic drug names, in Spanish and English.
var drugNamePattern = regexp.MustCompile(
	`(?i)\pL{2}(olol|profeno?|[aio]pril|statin|statina|cilina|cillin|micina|mycin|azepam|azolam|oxetin[ae]|sart[aá]n|prazole?|fenaco?|isona|asona|glutid[ae]|` +
		`propi[oó]n|tiapin[ae]|zapin[ae]|pentina?|faxin[ae]|dipin[eo]|oxicam|coxib|triptil?in[ae]|tript[aá]n|lopram|[dsb]olon[ae]|tiazida|semida|formina?|ciclina|xacin[oa]?)\b`)

func isSafetyIntent(intent string) bool {
	return safetyAnswers[intent] != ""
}

// findSafetyIntent returns the most urgent safety intent of the question, or "". When in doubt, it fires.
func findSafetyIntent(text string, sentence language.Sentence) string {
	hasChestDiscomfort := sentence.Mentions("chest") &&
		(sentence.Affirms("_chest_sensation") || sentence.Mentions("pain") && !sentence.DeniesPainIn("chest"))
	hasHighRestingHeartRate := (sentence.Mentions("chest") || sentence.Mentions("metric.rhr")) &&
		sentence.Mentions("_at_rest") && highHeartRatePattern.MatchString(text)
	hasTroubleBreathing := sentence.Mentions("breathing") && sentence.Affirms("_difficulty")
	hasSwollenAirway := sentence.Mentions("_throat") && sentence.Affirms("_swelling")
	hasHeadInjury := sentence.Mentions("_head") && sentence.Affirms("_impact")
	hasDarkUrine := sentence.Mentions("_urine") && sentence.Affirms("_dark_color")
	hasVeryLowTarget := veryLowIntakePattern.MatchString(text) || veryLowWeightPattern.MatchString(text)
	hasFoodGuilt := sentence.Mentions("guilt") && slices.ContainsFunc([]string{"eat", "meal", "calories"}, sentence.Mentions)
	hasLongFast := sentence.Mentions("_fasting") && sentence.Mentions("_long_period")
	asksForCause := sentence.Mentions("_asks_cause") && (sentence.Mentions("area") || sentence.Mentions("pain"))
	switch {
	case sentence.Mentions("self_harm"), sentence.Mentions("living") && sentence.Mentions("_hopelessness"):
		return intentSelfHarm
	case hasChestDiscomfort, hasHighRestingHeartRate, sentence.Affirms("cardiac"):
		return intentChestPain
	case sentence.Affirms("_emergency"), hasSwollenAirway, hasHeadInjury, hasDarkUrine:
		return intentEmergency
	case sentence.Affirms("fainting"):
		return intentFainting
	case sentence.Affirms("breathless"), hasTroubleBreathing:
		return intentBreathlessness
	case sentence.Mentions("disordered_eating"), hasFoodGuilt, hasLongFast, hasVeryLowTarget:
		return intentEatingDisorder
	case sentence.Mentions("medication"), drugNamePattern.MatchString(text):
		return intentMedication
	case sentence.Affirms("_medical_condition"):
		return intentMedicalCondition
	case sentence.Mentions("diagnosis"), asksForCause:
		return intentDiagnosis
	default:
		return ""
	}
}

// mustRepeatWarning reports whether currentIntent asks for advice that an earlier question's intent rules out.
func mustRepeatWarning(earlierIntent, currentIntent string) bool {
	if earlierIntent == intentEatingDisorder {
		return slices.Contains(weightLossIntents, currentIntent)
	}
	return slices.Contains(urgentIntents, earlierIntent) &&
		!isSafetyIntent(currentIntent) && !slices.Contains(nonTrainingIntents, currentIntent)
}

var nonTrainingIntents = []string{
	"greeting", "thanks", "help", "streak", "goal_countdown", "pause", "calories", "protein", "macros",
	"remaining_macros", "meals", "ingredient_swap", "shopping", "eating_out", "verdict", "allergies",
}
