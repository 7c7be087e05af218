package coach

// Findings are the only text of the coach's own that holds figures. Each names its source in the app's catalog.
const (
	// morton_2018, iraki_2019
	proteinFinding = "En los estudios, el beneficio para el músculo se estabiliza hacia los 1,6 g por kilo al día, y " +
		"el rango que se suele recomendar llega a 2,2."
	// jager_2017
	proteinServingFinding = "Una toma de 20 a 40 g de proteína por comida es una buena referencia."
	// schoenfeld_2017, pelland_2026
	volumeFinding = "Más series semanales dan más músculo y más fuerza, pero cada serie añadida aporta menos que la anterior."
	// bosquet_2007
	taperFinding = "En deportistas de competición, lo que mejor funcionó fue bajar el volumen entre un 41 y un 60 % " +
		"durante dos semanas, sin tocar la intensidad."
	// seiler_2010
	easyRunningFinding = "Los atletas de resistencia hacen suaves cerca del 80 % de sus sesiones."
	// riegel_1981, vickers_2016
	racePredictionFinding = "La fórmula de Riegel acierta bastante hasta la media maratón; en maratón se quedó corta " +
		"en 10 minutos o más para la mitad de los corredores populares."
	// garthe_2011
	weightLossFinding = "En un estudio pequeño con deportistas, quienes perdieron un 0,7 % de su peso por semana " +
		"ganaron masa magra, y quienes fueron más deprisa, no."
	// iraki_2019
	weightGainFinding = "Para ganar músculo se sugiere subir entre un 0,25 y un 0,5 % del peso por semana, aunque la " +
		"evidencia es débil."
	// maughan_2018
	supplementFinding = "Pocos suplementos tienen buen respaldo, sobre todo la creatina y la cafeína, y otros pueden " +
		"dañar la salud o dar positivo en un control antidopaje."
	// kreider_2017
	creatineFinding = "La creatina es de los suplementos mejor estudiados: mejora los esfuerzos cortos e intensos y se " +
		"toleró bien en estudios de hasta cinco años. Una toma habitual es de 3 g al día."
	// guest_2021
	caffeineFinding = "La cafeína mejora el rendimiento con 3 a 6 mg por kilo, normalmente una hora antes. Dosis " +
		"mayores no hacen falta y suelen dar efectos adversos, y a última hora del día puede quitarte el sueño."
)

type evidenceTopic struct {
	title   string
	summary string
}

var evidenceTopics = map[string]evidenceTopic{
	// williams_2017, moesgaard_2022
	"periodization": {"fases del plan", "Organizar el plan por fases mejora la fuerza máxima; para ganar músculo no " +
		"hay una ventaja clara. La evidencia es moderada, y el reparto exacto de semanas es una decisión de Cumbre."},
	"taper":  {"descarga final", taperFinding + " En fuerza, la evidencia es débil."},
	"volume": {"volumen semanal", volumeFinding + " La evidencia es sólida."},
	// foster_2001, saw_2016, bell_2023
	"volume_down": {"esfuerzo y recuperación", "Lo que tú sientes refleja bien la carga de entrenamiento, según evidencia " +
		"moderada. Aligerar una semana se apoya sobre todo en la opinión de expertos: ahí la evidencia es débil, y el " +
		"tamaño del recorte es una decisión de Cumbre."},
	// acsm_2009
	"load_progression": {"progresión de cargas", "El Colegio Americano de Medicina del Deporte aconseja subir la carga " +
		"entre un 2 y un 10 % cuando superas las repeticiones previstas. La evidencia es moderada."},
	// silbernagel_2007, smith_2017
	"pain": {"dolor y ejercicio", "Algunos ensayos pequeños indican que se puede seguir activo vigilando el dolor. La " +
		"evidencia es débil, y el umbral y los días de protección son una decisión prudente de Cumbre."},
	// craven_2022, manresa_rocamora_2021
	"readiness": {"sueño y preparación", "Dormir seis horas o menos bajó el rendimiento un 7,6 % de media. Guiarse por " +
		"la VFC aporta una ventaja pequeña e incierta, y el peso de cada factor es una decisión de Cumbre."},
	// spiering_2021
	"minimal_dose": {"dosis mínima", "Si se conserva la intensidad, los adultos jóvenes mantienen la fuerza hasta 32 " +
		"semanas con una sesión semanal. La evidencia es moderada."},
	// buist_2008, frandsen_2025
	"running_progression": {"progresión en carrera", "La regla del 10 % semanal no redujo las lesiones en un ensayo con " +
		"principiantes, pero alargar de golpe una sola salida sí se asoció a más lesiones."},
	"race_prediction": {"predicción de marca", racePredictionFinding},
	// spiering_2021
	"detraining": {"vuelta tras una pausa", "La forma se conserva bastante bien con muy poco entrenamiento. Cuánto " +
		"aligerar la vuelta es una decisión prudente de Cumbre, con evidencia débil."},
	"protein": {"proteína", proteinFinding + " La evidencia es sólida."},
	// mifflin_1990, fao_2004
	"energy": {"energía diaria", "El gasto en reposo sale de la ecuación de Mifflin-St Jeor, obtenida con 498 adultos. " +
		"Acierta en promedio, pero en cada persona es solo una estimación."},
	"supplements": {"suplementos", supplementFinding},
	// eu_1169_2011
	"verdict": {"veredicto del escáner", "Los alérgenos son los 14 que obliga a declarar la Unión Europea. Los umbrales " +
		"de calorías y proteína son una decisión de Cumbre, con evidencia débil."},
	// hirshkowitz_2015, quer_2020
	"health_norms": {"rangos de salud", "A los adultos se les recomiendan de 7 a 9 horas de sueño. El pulso en reposo " +
		"varía mucho entre personas, así que tu propia tendencia dice más que cualquier tabla."},
}

// topicsByConcept finds the topic that a question about evidence names. The first match wins.
var topicsByConcept = []struct{ concept, topic string }{
	{"protein", "protein"}, {"creatine", "supplements"}, {"caffeine", "supplements"}, {"supplement", "supplements"},
	{"taper", "taper"}, {"phase", "periodization"}, {"pain", "pain"}, {"readiness", "readiness"},
	{"metric", "health_norms"}, {"calories", "energy"}, {"scanner", "verdict"}, {"prediction", "race_prediction"},
	{"run", "running_progression"}, {"decrease", "volume_down"}, {"effort", "volume_down"}, {"sets", "volume"},
	{"load", "load_progression"}, {"progression", "load_progression"},
}

func findEvidenceTopic(asked question) string {
	if asked.adjustment != nil {
		return asked.adjustment.EvidenceTopic
	}
	for _, candidate := range topicsByConcept {
		if asked.sentence.Mentions(candidate.concept) {
			return candidate.topic
		}
	}
	return asked.previousTopic
}

func answerEvidence(asked question, r *reply) {
	r.evidenceTopic = findEvidenceTopic(asked)
	if topic, isKnown := evidenceTopics[r.evidenceTopic]; isKnown {
		r.write(topic.summary)
		return
	}
	r.evidenceTopic = "periodization"
	r.write("Cada regla de tu plan enlaza con estudios publicados y dice si su respaldo es sólido, moderado o débil. " +
		"Lo más sólido es la proteína, el volumen semanal y la descarga final. Los umbrales exactos de esfuerzo, dolor " +
		"y preparación son decisiones de Cumbre, y ahí la evidencia es débil.")
}
