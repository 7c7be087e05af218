package coach

func answerRunPace(asked question, r *reply) {
	if current := asked.plan.Goal; current != nil && len(current.Paces) > 0 {
		r.write("Estos son tus ritmos:")
		r.writeList(current.Paces)
	} else {
		r.write("No tengo ritmos tuyos; salen de una marca reciente en un objetivo de carrera.")
	}
	r.write("En los rodajes suaves y la tirada larga deberías poder hablar con frases enteras.")
	r.write(easyRunningFinding)
}

func answerLongRun(asked question, r *reply) {
	fromDate := asked.plan.Today
	if asked.week == "next" && asked.plan.NextWeek != nil {
		fromDate = asked.plan.NextWeek.StartDate
	}
	found := findFirst(asked.plan.Sessions, func(s session) bool {
		return s.IsLongRun && s.Date >= fromDate && s.Status == statusPlanned
	})
	if found == nil {
		r.write("No veo ninguna tirada larga en tus próximas sesiones.")
	} else {
		r.writef("Tu tirada larga es %s y dura %d minutos.", formatRelativeDate(found.Date, asked.plan.Today), found.Minutes)
	}
	r.write("Es la salida que construye tu resistencia: se hace a ritmo cómodo y se alarga poco a poco.")
}

func answerRunningVolume(asked question, r *reply) {
	if askedWeek, weekName := asked.getWeek(); askedWeek != nil && askedWeek.RunMinutes > 0 {
		r.writef("%s tienes %d minutos de carrera.", weekName, askedWeek.RunMinutes)
	}
	r.write("El plan solo sube un poco sobre lo que de verdad has corrido en las últimas semanas, así que mejor no " +
		"añadas por tu cuenta.")
	r.write(evidenceTopics["running_progression"].summary)
}

func answerRacePrediction(asked question, r *reply) {
	if current := asked.plan.Goal; current != nil && current.PredictedRaceTime != "" {
		r.writef("Con tu marca reciente, la estimación para «%s» es %s. Es una orientación, no una promesa.",
			current.Title, current.PredictedRaceTime)
	} else {
		r.write("Para estimar tu tiempo hace falta un objetivo de carrera con una marca reciente; puedes añadirla al editarlo.")
	}
	r.write(racePredictionFinding)
}

func answerRaceDay(asked question, r *reply) {
	current := asked.plan.Goal
	if current != nil {
		r.writef("Tu día es %s.", formatDate(current.TargetDate))
	}
	r.write("No estrenes nada: ni material, ni desayuno, ni calentamiento.")
	if current != nil && current.Type == "strength" {
		r.write("Abre con un peso que tengas seguro y sube solo si el intento anterior salió limpio.")
		return
	}
	r.write("Sal algo más despacio de lo que te pida el cuerpo, mantén un ritmo estable y aprieta solo al final.")
}
