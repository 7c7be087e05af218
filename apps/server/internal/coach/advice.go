package coach

// These answers need no plan context. They give no thresholds: those are the phone's, and arrive in its explanations.
const (
	helpText = "Soy el coach automático de Cumbre. Te explico tu plan con tus propios datos: sesiones, cargas, cada " +
		"ajuste y su motivo, preparación, métricas y comidas. No cambio el plan ni sustituyo a un profesional sanitario."

	missedSessionText = "No pasa nada por una sesión. Si aún no la has empezado, ábrela en Plan y muévela a un día " +
		"cercano, o sáltala. No dobles sesiones para compensar: sigue con la próxima. Eso sí, el progreso semanal " +
		"pide completar todas las de la semana."

	pauseText = "Si estás de viaje o no te encuentras bien, pausa el plan desde Plan: esos días cuentan como descanso " +
		"y no rompen tu racha. Tras una pausa larga, la vuelta será más suave. Con fiebre no entrenes, y consulta a " +
		"un médico si no mejoras."

	shortOnTimeText = "Haz la rutina de emergencia, que tienes en Hoy: es corta, respeta las zonas que te duelen y " +
		"mantiene tu racha. No cuenta como sesión completa para progresar, pero poco entrenamiento basta para " +
		"conservar lo ganado."

	editGoalText = "Desde Plan puedes editar el objetivo, la fecha, los días y el material. Solo se rehacen las " +
		"sesiones que no has empezado: conservas tu historial y tus cargas, y el cambio queda en el registro de ajustes."

	effortRatingText = "Puntúa la sesión entera, no la serie más dura: abajo si fue un paseo, en medio si costó pero " +
		"te quedaba margen, y arriba del todo solo si no podías más. Responde con sinceridad, porque dos sesiones " +
		"seguidas al máximo aligeran la semana siguiente y una semana llevadera te hace progresar."

	warmUpText = "Empieza con unos minutos de movimiento suave. En fuerza, haz después un par de series ligeras del " +
		"primer ejercicio, subiendo hacia tu peso de trabajo; para correr, camina y trota antes de coger ritmo. Los " +
		"estiramientos largos son opcionales y encajan mejor al final."

	missedRepsText = "Anota las repeticiones que te salgan con buena técnica, sin forzar. Si fallas solo en alguna " +
		"serie, la próxima vez repites el peso; si no llegas en ninguna, la carga baja un poco. Y si hoy es " +
		"demasiado, quita peso y apunta el que uses."

	sorenessText = "Las agujetas son normales tras un esfuerzo nuevo y se pasan en unos días; no tenerlas no significa " +
		"que la sesión no sirviera. Si son leves, puedes entrenar calentando con calma. Si el dolor es agudo o está " +
		"en una articulación, regístralo como dolor, y si es muy intenso o notas presión en el pecho, busca " +
		"atención médica."

	ingredientSwapText = "Toca el ingrediente en Nutrición y elige otro de su grupo. Los gramos se recalculan solos: " +
		"si es la fuente de proteína del plato se mantiene la proteína, y si no, las calorías. Solo verás opciones " +
		"compatibles con tu dieta y tus alergias."

	verdictText = "El escáner te dice que evites un alimento si choca con tus alergias o tu dieta, trazas incluidas. " +
		"Lo deja en aceptable si la ración se lleva gran parte de las calorías que te quedan, si apenas aporta " +
		"proteína y buscas ganar músculo, o si faltan datos de alérgenos. Si no, es bueno. Una foto es solo una " +
		"estimación: con alergias, lee siempre la etiqueta."

	workoutFuelText = "Antes de entrenar, algo fácil de digerir y con hidratos, como fruta o una tostada; deja más " +
		"margen si es una comida completa. En ayunas, solo sesiones suaves y si te sienta bien. Después basta tu " +
		"siguiente comida del plan: el total del día importa más que la hora."

	hydrationText = "Tu plan no fija una cantidad de agua. Bebe según tu sed a lo largo del día y ten agua a mano al " +
		"entrenar. En sesiones largas o con mucho calor puede venirte bien una bebida con sales."

	supplementsText = "Tu plan está pensado para cumplirse con comida, y la proteína en polvo es solo una comodidad."

	supplementCautionText = "Tomar suplementos es opcional: consúltalo antes con un profesional sanitario si tienes " +
		"alguna enfermedad, tomas medicación, eres menor o estás en embarazo o lactancia."

	missingPlanText = "No tengo ese dato de tu plan en este mensaje. Si ya tienes un objetivo, lo verás en Plan."

	missingNutritionText = "No tengo tus datos de nutrición en este mensaje; los verás en Nutrición."
)
