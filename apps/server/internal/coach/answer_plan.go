package coach

import "fmt"

const (
	statusPlanned = "planned"
	phaseTaper    = "taper"
)

var sessionStatusNames = map[string]string{"done": "hecha", "skipped": "saltada", "emergency": "rutina de emergencia"}

var phasePurposes = map[string]string{
	"base":     "Sirve para asentar la técnica y la constancia con un trabajo que puedas sostener.",
	"build":    "Es la fase con más volumen, y donde más se gana.",
	"peak":     "El volumen baja un poco y el trabajo se parece más a tu objetivo.",
	phaseTaper: "El volumen baja para que llegues a la fecha sin fatiga.",
}

func describeSession(described session, today Date) string {
	description := capitalize(formatRelativeDate(described.Date, today)) + ": " + described.Title
	if described.Minutes > 0 {
		description += fmt.Sprintf(", %d min", described.Minutes)
	}
	if status, hasStatus := sessionStatusNames[described.Status]; hasStatus {
		description += " (" + status + ")"
	}
	return description
}

func findPlannedSession(plan PlanContext, fromDate Date) *session {
	return findFirst(plan.Sessions, func(s session) bool { return s.Date >= fromDate && s.Status == statusPlanned })
}

// findAskedSession returns the session of the asked day. Without one, it writes why and returns nil.
func findAskedSession(asked question, r *reply) *session {
	if len(asked.plan.Sessions) == 0 {
		r.write(missingPlanText)
		return nil
	}
	date := asked.getDate()
	found := findFirst(asked.plan.Sessions, func(s session) bool { return s.Date == date })
	if found != nil {
		return found
	}
	r.writef("%s es día de descanso.", capitalize(formatAskedDay(asked)))
	if next := findPlannedSession(asked.plan, max(date, asked.plan.Today)); next != nil {
		r.writef("La siguiente sesión es %s: %s.", formatRelativeDate(next.Date, asked.plan.Today), next.Title)
	}
	return nil
}

func writeSession(written session, plan PlanContext, r *reply) {
	day := formatRelativeDate(written.Date, plan.Today)
	switch {
	case written.Status == "skipped":
		r.writef("%s tenías %s, y la sesión figura como saltada.", capitalize(day), written.Title)
		return
	case written.Status == "done":
		r.writef("%s ya hiciste tu sesión: %s.", capitalize(day), written.Title)
	case written.Date < plan.Today:
		r.writef("%s te tocaba %s.", capitalize(day), written.Title)
	case written.Minutes == 0:
		// A race or a strength test has no planned duration.
		r.writef("%s llega tu objetivo: %s.", capitalize(day), written.Title)
	default:
		r.writef("%s te toca %s, unos %d minutos.", capitalize(day), written.Title, written.Minutes)
	}
	r.writeList(written.Items)
	if entry := findAdjustmentOn(plan, written.Date, ruleReadiness); entry != nil {
		r.write(entry.Explanation)
		r.linkAdjustment(*entry)
	}
}

func answerSession(asked question, r *reply) {
	if found := findAskedSession(asked, r); found != nil {
		writeSession(*found, asked.plan, r)
	}
}

func answerNextSession(asked question, r *reply) {
	if next := findPlannedSession(asked.plan, asked.plan.Today); next != nil {
		writeSession(*next, asked.plan, r)
		return
	}
	r.write("No veo ninguna sesión pendiente en los próximos días. Tienes el calendario completo en Plan.")
}

func answerSessionDuration(asked question, r *reply) {
	if found := findAskedSession(asked, r); found != nil && found.Minutes == 0 {
		writeSession(*found, asked.plan, r)
	} else if found != nil {
		r.writef("%s, la sesión (%s) dura unos %d minutos.",
			capitalize(formatRelativeDate(found.Date, asked.plan.Today)), found.Title, found.Minutes)
	}
}

func answerWeekPlan(asked question, r *reply) {
	askedWeek, weekName := asked.getWeek()
	if askedWeek == nil {
		r.write(missingPlanText)
		return
	}
	r.writef("%s tienes %s, en fase de %s.",
		weekName, formatCount(askedWeek.SessionCount, "sesión", "sesiones"), phaseNames[askedWeek.Phase])
	nextWeek := asked.plan.NextWeek
	var descriptions []string
	for _, listed := range asked.plan.Sessions {
		isInLaterWeek := nextWeek != nil && askedWeek != nextWeek && listed.Date >= nextWeek.StartDate
		if listed.Date >= askedWeek.StartDate && !isInLaterWeek {
			descriptions = append(descriptions, describeSession(listed, asked.plan.Today))
		}
	}
	r.writeList(descriptions)
}

func answerWeekSummary(asked question, r *reply) {
	thisWeek := asked.plan.ThisWeek
	if thisWeek == nil {
		r.write(missingPlanText)
		return
	}
	r.writef("Esta semana llevas %d de %s.",
		thisWeek.CompletedSessionCount, formatCount(thisWeek.SessionCount, "sesión", "sesiones"))
	if next := findPlannedSession(asked.plan, asked.plan.Today); next != nil {
		r.writef("La siguiente es %s: %s.", formatRelativeDate(next.Date, asked.plan.Today), next.Title)
	}
	if len(asked.plan.Adjustments) > 0 {
		r.writef("El último ajuste de tu plan es «%s».", asked.plan.Adjustments[0].Title)
		r.linkAdjustment(asked.plan.Adjustments[0])
	}
}

func answerWeeklyVolume(asked question, r *reply) {
	if askedWeek, weekName := asked.getWeek(); askedWeek != nil {
		r.writef("%s tienes %s en total.", weekName, formatCount(askedWeek.SetCount, "serie", "series"))
	}
	r.write(volumeFinding)
	r.write("Por eso el plan reparte las que puedes recuperar y te caben en cada sesión.")
}

func answerGoalCountdown(asked question, r *reply) {
	current := asked.plan.Goal
	if current == nil {
		r.write(missingPlanText)
		return
	}
	r.writef("Tu objetivo es «%s» y la fecha es %s.", current.Title, formatDate(current.TargetDate))
	if current.DaysRemaining > 0 {
		r.writef("Estás a %s.", formatCount(current.DaysRemaining, "día", "días"))
	}
	writePlanPosition(*current, r)
}

func writePlanPosition(current goal, r *reply) {
	if current.Week == 0 {
		r.write("Estás en los días de introducción, dentro de la fase de base.")
		return
	}
	r.writef("Vas por la semana %d de %d, en la fase de %s.", current.Week, current.WeekCount, phaseNames[current.Phase])
}

func formatPhaseWeeks(formatted phase) string {
	if formatted.StartWeek == formatted.EndWeek {
		return fmt.Sprintf("la semana %d", formatted.StartWeek)
	}
	return fmt.Sprintf("de la semana %d a la %d", formatted.StartWeek, formatted.EndWeek)
}

func answerPhase(asked question, r *reply) {
	current := asked.plan.Goal
	if current != nil {
		writePlanPosition(*current, r)
		r.write(phasePurposes[current.Phase])
		r.writeList(mapItems(current.Phases, func(listed phase) string {
			return capitalize(phaseNames[listed.Name]) + ": " + formatPhaseWeeks(listed)
		}))
	}
	r.write("El plan se construye hacia atrás desde tu fecha: la base asienta, el desarrollo suma volumen, el pico " +
		"afina y la descarga quita la fatiga.")
}

func answerTaper(asked question, r *reply) {
	r.write("La descarga es el tramo final: entrenas menos para quitarte la fatiga sin perder la forma.")
	if asked.plan.Goal != nil {
		if taper := findFirst(asked.plan.Goal.Phases, func(p phase) bool { return p.Name == phaseTaper }); taper != nil {
			r.writef("En tu plan ocupa %s.", formatPhaseWeeks(*taper))
		}
	}
	r.write(taperFinding)
}

func answerStreak(asked question, r *reply) {
	if current := asked.plan.Progress; current != nil {
		r.writef("Estás en el nivel %d, con %d XP y una racha de %d.", current.Level, current.XP, current.Streak)
	}
	r.write("Sumas XP con cada sesión y cada valoración. La racha solo se rompe si dejas pasar un día de entrenamiento: " +
		"los descansos, las pausas y la rutina de emergencia la mantienen. Tus insignias están en Progreso.")
}
