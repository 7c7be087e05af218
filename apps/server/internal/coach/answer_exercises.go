package coach

import (
	"fmt"
	"slices"
)

const unknownExerciseText = "No encuentro ese ejercicio en tus próximas sesiones; puedes buscarlo en la biblioteca de ejercicios."

// requireExercise returns the exercise of the question and links it. Without one, it asks and returns nil.
func requireExercise(asked question, r *reply) *exercise {
	switch {
	case asked.exercise != nil:
		r.linkExercise(*asked.exercise)
	case asked.sentence.Mentions("exercise"), len(asked.plan.Exercises) == 0:
		r.write(unknownExerciseText)
	default:
		r.write("Dime de qué ejercicio hablas y te lo concreto.")
	}
	return asked.exercise
}

func answerLoad(asked question, r *reply) {
	if asked.exercise == nil && !asked.sentence.Mentions("exercise") {
		writeAllLoads(asked, r)
		return
	}
	found := requireExercise(asked, r)
	if found == nil {
		return
	}
	switch {
	case found.Load != nil && found.Prescription != "":
		r.writef("En %s te toca %s con %s.", found.Name, found.Prescription, formatWeight(*found.Load))
	case found.Load != nil:
		r.writef("En %s te sugiero %s.", found.Name, formatWeight(*found.Load))
	case found.Prescription != "":
		r.writef("En %s te toca %s, sin peso añadido.", found.Name, found.Prescription)
	default:
		r.writef("Ahora mismo no tienes %s en tus próximas sesiones.", found.Name)
	}
	if found.IsLoadEstimate {
		r.write("Es una estimación prudente: ajústala en la primera serie y anota el peso que uses.")
	}
}

func writeAllLoads(asked question, r *reply) {
	if asked.day != "" {
		answerSession(asked, r)
		return
	}
	var loads []string
	for _, listed := range asked.plan.Exercises {
		if listed.Load != nil {
			loads = append(loads, fmt.Sprintf("%s: %s", listed.Name, formatWeight(*listed.Load)))
		}
	}
	if len(loads) == 0 {
		r.write("No veo ejercicios con carga en tus próximas sesiones.")
		return
	}
	r.write("Estas son tus próximas cargas:")
	r.writeList(loads)
}

// findExerciseAdjustment returns the newest entry of any of rules that changed the exercise, with only those changes.
func findExerciseAdjustment(plan PlanContext, exerciseID string, rules ...string) *adjustment {
	for _, entry := range plan.Adjustments {
		entry.Changes = slices.DeleteFunc(slices.Clone(entry.Changes), func(c change) bool { return c.ExerciseID != exerciseID })
		if len(entry.Changes) > 0 && slices.Contains(rules, entry.Rule) {
			return &entry
		}
	}
	return nil
}

func answerLoadChange(asked question, r *reply) {
	loadRules := []string{ruleLoadChange, ruleProgress, ruleDetraining}
	var entry *adjustment
	if asked.exercise != nil {
		entry = findExerciseAdjustment(asked.plan, asked.exercise.ID, loadRules...)
	} else if !asked.sentence.Mentions("exercise") {
		entry = findAdjustment(asked.plan, loadRules...)
	}
	if entry != nil {
		writeAdjustment(*entry, r)
	} else if asked.exercise != nil {
		r.write("No veo cambios recientes en esa carga.")
		answerLoad(asked, r)
	}
	r.write("La regla es sencilla: si completas todas las repeticiones, el peso sube un poco; si fallas en todas las " +
		"series, baja; y si no, se mantiene.")
}

func answerRestTime(asked question, r *reply) {
	if found := asked.exercise; found != nil && found.RestSeconds > 0 {
		r.writef("En %s, descansa %d segundos entre series.", found.Name, found.RestSeconds)
		r.linkExercise(*found)
	} else {
		var rests []string
		for _, listed := range asked.plan.Exercises {
			if listed.RestSeconds > 0 {
				rests = append(rests, fmt.Sprintf("%s: %d s", listed.Name, listed.RestSeconds))
			}
		}
		r.write("Cada ejercicio tiene su descanso, más largo cuanto más pesado es.")
		r.writeList(rests)
	}
	r.write("El temporizador arranca solo al anotar la serie; alárgalo si aún no te has recuperado.")
}

func answerTechnique(asked question, r *reply) {
	found := requireExercise(asked, r)
	if found == nil {
		return
	}
	if found.Muscle != "" {
		r.writef("Músculo principal en %s: %s.", found.Name, found.Muscle)
	}
	if len(found.Cues) > 0 {
		r.write("Fíjate en esto:")
		r.writeList(found.Cues)
	}
	r.write("En su ficha tienes la animación del movimiento.")
}

func answerSubstitute(asked question, r *reply) {
	if found := asked.exercise; found != nil && len(found.Substitutes) > 0 {
		r.writef("En lugar de %s puedes hacer:", found.Name)
		r.writeList(found.Substitutes)
		r.linkExercise(*found)
	}
	r.write("Durante la sesión puedes cambiar cualquier ejercicio: verás opciones para el mismo músculo, con tu " +
		"material y sin cargar zonas con dolor. Cada sustituto lleva su propio peso.")
}
