package coach

import (
	"cmp"
	"fmt"
	"slices"
	"strings"
)

const (
	ruleVolumeDown = "volume_down"
	ruleReadiness  = "readiness"
	ruleDetraining = "detraining"
	ruleLoadChange = "load_change"
	ruleProgress   = "progress"

	recentChangeCount = 4
)

// findAdjustment returns the newest entry of any of rules, or nil.
func findAdjustment(plan PlanContext, rules ...string) *adjustment {
	return findFirst(plan.Adjustments, func(entry adjustment) bool { return slices.Contains(rules, entry.Rule) })
}

// findAdjustmentOn returns the newest entry of rule that affects date, or nil.
func findAdjustmentOn(plan PlanContext, date Date, rule string) *adjustment {
	return findFirst(plan.Adjustments, func(entry adjustment) bool {
		return entry.Rule == rule && entry.StartDate <= date && date <= cmp.Or(entry.EndDate, entry.StartDate)
	})
}

func describeChange(described change) string {
	return fmt.Sprintf("%s: %s → %s", described.Label, described.Before, described.After)
}

func writeAdjustment(entry adjustment, r *reply) {
	r.linkAdjustment(entry)
	r.evidenceTopic = entry.EvidenceTopic
	hasFewerSets := entry.SetCount != nil && entry.SetCount.After < entry.SetCount.Before
	if entry.Rule == ruleVolumeDown && len(entry.TriggerSessions) > 0 && entry.StartDate != "" &&
		(hasFewerSets || len(entry.Changes) > 0) {
		writeVolumeCut(entry, hasFewerSets, r)
	} else {
		r.write(entry.Explanation)
		if hasFewerSets {
			r.writef("En total, pasas de %d a %d series.", entry.SetCount.Before, entry.SetCount.After)
		}
	}
	r.writeList(mapItems(entry.Changes, describeChange))
}

// writeVolumeCut words a cut of sets, of running time or of both. The changes of entry are its shortened runs.
func writeVolumeCut(entry adjustment, hasFewerSets bool, r *reply) {
	r.writef("Encadenaste sesiones al límite: %s.", joinItems(mapItems(entry.TriggerSessions, func(s triggerSession) string {
		return fmt.Sprintf("%s (%s, esfuerzo %d)", formatDate(s.Date), s.Title, s.Effort)
	})))
	var effects []string
	if len(entry.Changes) > 0 {
		effects = append(effects, "tiene salidas más cortas")
	}
	if hasFewerSets {
		effects = append(effects, fmt.Sprintf("pasa de %d a %d series", entry.SetCount.Before, entry.SetCount.After))
	}
	r.writef("Para que te recuperes, la semana del %s %s.", formatDayOfMonth(entry.StartDate), joinItems(effects))
	r.write("El recorte no toca tus cargas y solo afecta a esa semana.")
}

func answerExplainAdjustment(asked question, r *reply) {
	switch {
	case asked.adjustment != nil:
		writeAdjustment(*asked.adjustment, r)
	case len(asked.plan.Adjustments) > 0:
		r.writef("Tu último ajuste es «%s».", asked.plan.Adjustments[0].Title)
		writeAdjustment(asked.plan.Adjustments[0], r)
	default:
		answerRecentChanges(asked, r)
	}
}

func answerRecentChanges(asked question, r *reply) {
	entries := asked.plan.Adjustments[:min(len(asked.plan.Adjustments), recentChangeCount)]
	if len(entries) == 0 {
		r.write("No veo ajustes recientes. Cada vez que tu plan cambie, el registro de ajustes guardará el motivo y los datos.")
		return
	}
	r.write("Esto es lo último que ha cambiado en tu plan:")
	r.writeList(mapItems(entries, func(entry adjustment) string {
		// Load entries have near-identical explanations, so their first change tells them apart.
		if entry.Rule == ruleLoadChange && len(entry.Changes) > 0 {
			return fmt.Sprintf("%s. Por ejemplo, %s.", entry.Title, strings.TrimSuffix(describeChange(entry.Changes[0]), "."))
		}
		return strings.TrimSuffix(entry.Title, ".") + ". " + entry.Explanation
	}))
	for _, entry := range entries {
		r.linkAdjustment(entry)
	}
}

// listVolumeReductions returns the entries that lighten the asked day or week. If the question names neither, it
// takes the first of next week, today and this week that has any.
func listVolumeReductions(asked question) []adjustment {
	plan := asked.plan
	findOn := func(date Date, rules ...string) []adjustment {
		var entries []adjustment
		for _, rule := range rules {
			if entry := findAdjustmentOn(plan, date, rule); entry != nil {
				entries = append(entries, *entry)
			}
		}
		return entries
	}
	nextWeekDate := plan.Today.addDays(7)
	if plan.NextWeek != nil {
		nextWeekDate = plan.NextWeek.StartDate
	}
	nextWeekEntries := findOn(nextWeekDate, ruleDetraining, ruleVolumeDown)
	if asked.day == "" && (asked.week == "next" || asked.week == "" && len(nextWeekEntries) > 0) {
		return nextWeekEntries
	}
	return findOn(asked.getDate(), ruleDetraining, ruleVolumeDown, ruleReadiness)
}

func answerVolumeDown(asked question, r *reply) {
	entries := listVolumeReductions(asked)
	for _, entry := range entries {
		writeAdjustment(entry, r)
	}
	askedWeek, weekName := asked.getWeek()
	if askedWeek != nil && (askedWeek.Phase == phaseTaper || askedWeek.Phase == "peak") {
		r.writef("%s estás en la fase de %s. %s", weekName, phaseNames[askedWeek.Phase], phasePurposes[askedWeek.Phase])
		if len(entries) == 0 {
			r.evidenceTopic = "taper"
		}
		return
	}
	if len(entries) > 0 {
		return
	}
	if latest := findAdjustment(asked.plan, ruleVolumeDown); latest != nil {
		r.writef("No veo un recorte para esas fechas; el último ajuste de volumen es «%s».", latest.Title)
		writeAdjustment(*latest, r)
		return
	}
	r.write("No veo ningún recorte de volumen en tus ajustes recientes. El plan quita series tras dos sesiones " +
		"seguidas de esfuerzo máximo, en un día de preparación baja, al volver de un parón y en las últimas fases.")
}

func answerProgression(asked question, r *reply) {
	r.write("Tus cargas suben cuando completas todas las repeticiones de un ejercicio, y también tras una semana con " +
		"todas las sesiones hechas, un esfuerzo medio llevadero y sin dolor.")
	if entry := findAdjustment(asked.plan, ruleProgress); entry != nil {
		r.write("En tu caso, esta fue la última revisión:")
		writeAdjustment(*entry, r)
	}
}

func answerDetraining(asked question, r *reply) {
	if entry := findAdjustment(asked.plan, ruleDetraining); entry != nil {
		writeAdjustment(*entry, r)
		return
	}
	r.write("Vuelve con la siguiente sesión, sin recuperar las perdidas. Si el parón ha sido largo, el plan baja las " +
		"series y las cargas de la primera semana y lo anota en el registro. Lo que ya habías ganado vuelve antes de " +
		"lo que costó conseguirlo.")
}
