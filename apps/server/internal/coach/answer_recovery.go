package coach

import (
	"cmp"
	"slices"
)

const rulePainSwap = "pain_swap"

// writeRestrictions describes the restriction of the asked area, or all of them, and reports whether there was any.
func writeRestrictions(asked question, r *reply) bool {
	hasRestriction := false
	for _, current := range asked.plan.Restrictions {
		if asked.area != "" && current.Area != asked.area {
			continue
		}
		hasRestriction = true
		r.writef("Tu plan evita cargar %s hasta %s.", areaNames[current.Area], formatDate(current.EndDate))
		if current.NeedsEvaluation {
			r.write("Por cómo ha sido ese dolor, conviene que lo valore un médico o un fisioterapeuta.")
		}
	}
	return hasRestriction
}

func answerPainReport(asked question, r *reply) {
	r.writef("Siento que te duela. Deja cualquier ejercicio que moleste en %s.", cmp.Or(areaNames[asked.area], "esa zona"))
	if writeRestrictions(asked, r) {
		r.write("Si te sigue doliendo, regístralo de nuevo desde Hoy y la protección se alargará.")
	} else {
		r.write("Registra el dolor desde Hoy o al valorar la sesión: si es más que una molestia leve, el plan cambiará " +
			"durante unos días los ejercicios que cargan esa zona.")
	}
	r.write("Si es fuerte, va a más o se repite, consulta a un profesional.")
	if asked.area == "" {
		r.write("Y si es en el pecho, o viene con mareo o falta de aire, para y llama a emergencias.")
	}
}

func answerPainGone(asked question, r *reply) {
	r.write("Me alegro de que no te duela.")
	if writeRestrictions(asked, r) {
		r.write("Respeta ese plazo aunque te encuentres bien: después, los ejercicios vuelven solos.")
	}
	r.write("Si notas dolor más adelante, regístralo para que el plan se adapte.")
}

func answerPainSwap(asked question, r *reply) {
	var entry *adjustment
	if asked.exercise != nil {
		entry = findExerciseAdjustment(asked.plan, asked.exercise.ID, rulePainSwap, "manual_swap")
	} else {
		entry = findFirst(asked.plan.Adjustments, func(candidate adjustment) bool {
			return candidate.Rule == rulePainSwap && (asked.area == "" || slices.Contains(candidate.Areas, asked.area))
		})
	}
	if entry != nil {
		writeAdjustment(*entry, r)
	} else if asked.exercise != nil {
		r.writef("No veo que %s se haya sustituido por dolor; los ejercicios también rotan a lo largo del plan.", asked.exercise.Name)
	}
	if !writeRestrictions(asked, r) && entry == nil {
		r.writef("No veo restricciones activas en %s. Cuando registras dolor, los ejercicios que cargan esa zona se "+
			"sustituyen durante unos días y luego vuelven solos.", cmp.Or(areaNames[asked.area], "tu plan"))
	}
}

var readinessAdvice = map[string]string{
	"low":     "Es baja: hoy te conviene la rutina de emergencia o descansar.",
	"reduced": "Es intermedia: puedes entrenar, pero con menos volumen.",
	"ready":   "Es buena: puedes seguir el plan tal cual.",
}

func answerReadiness(asked question, r *reply) {
	current := asked.plan.Readiness
	if current == nil {
		r.write("Hoy no tengo tu puntuación de preparación. Sale de tu sueño, tu VFC, tu pulso en reposo y tu energía: " +
			"conecta tus datos de salud o haz el chequeo matinal en Hoy.")
		return
	}
	r.writef("Tu preparación de hoy es %d. %s", current.Score, readinessAdvice[current.Band])
	if len(current.Factors) > 0 {
		r.write("Sale de estos datos:")
	}
	r.writeList(current.Factors)
	if entry := findAdjustmentOn(asked.plan, asked.plan.Today, ruleReadiness); entry != nil {
		writeAdjustment(*entry, r)
	}
}

func answerLowEnergy(asked question, r *reply) {
	r.write("Un día flojo lo tiene cualquiera.")
	if current := asked.plan.Readiness; current != nil {
		r.writef("Tu preparación de hoy es %d, pero cómo te sientes también cuenta.", current.Score)
	}
	r.write("Calienta y decide: si no arrancas, haz la rutina de emergencia o mueve la sesión a otro día. Si el " +
		"cansancio dura semanas, coméntalo con tu médico.")
}

var metricDescriptions = map[string]struct{ name, meaning string }{
	"sleep_min":   {"Sueño", "El sueño es lo que más pesa en tu preparación."},
	"rhr":         {"Pulso en reposo", "El pulso en reposo suele bajar con la forma y subir con la fatiga, el estrés o una infección."},
	"hrv":         {"VFC", "La VFC mide cuánto varía el tiempo entre latidos. Compárala solo con tu media: por debajo suele indicar fatiga o estrés."},
	"vo2max":      {"VO₂ máx.", "El VO₂ máx. estima tu capacidad aeróbica y mejora despacio, con trabajo de resistencia constante."},
	"distance_m":  {"Distancia", "La distancia suma lo que caminas y corres en el día."},
	"active_kcal": {"Calorías activas", "Las calorías activas estiman lo que gastas al moverte. Tu objetivo diario ya cuenta con tu actividad."},
}

func answerMetric(asked question, r *reply) {
	description, isNamed := metricDescriptions[asked.metric]
	if !isNamed && len(asked.plan.Metrics) > 0 {
		r.write("Estos son tus últimos datos:")
		r.writeList(mapItems(asked.plan.Metrics, func(listed metric) string {
			return metricDescriptions[listed.Metric].name + ": " + listed.Value
		}))
		return
	}
	r.write(description.meaning)
	found := findFirst(asked.plan.Metrics, func(candidate metric) bool { return candidate.Metric == asked.metric })
	if found == nil {
		r.write("No tengo ninguna medición tuya; revisa el acceso a tus datos de salud en Configuración.")
		return
	}
	r.writef("Tu último dato es %s.", found.Value)
	if found.TargetRange != "" {
		r.writef("Tu rango de referencia es %s.", found.TargetRange)
	}
	r.write(found.Advice)
}
