import type { evidence as english } from '../en/evidence';

export const evidence: typeof english = {
  title: 'Evidencia',
  heading: 'Cómo se adapta tu plan',
  introduction: 'Cada regla, en qué se apoya y hasta dónde llega la investigación.',
  group: { adaptation: 'Ajustes del plan', planning: 'Planificación', nutrition: 'Comida y salud' },
  strength: { strong: 'Sólida', moderate: 'Moderada', weak: 'Débil' },
  strengthLabel: { strong: 'Evidencia sólida', moderate: 'Evidencia moderada', weak: 'Evidencia débil' },
  rule: 'La regla',
  research: 'Qué dice la investigación',
  limits: 'Dónde es débil',
  sources: 'Fuentes',
  sourceCount_one: '{{count}} fuente',
  sourceCount_other: '{{count}} fuentes',
  allTopics: 'Ver toda la evidencia',
  openError: 'No se pudo abrir el enlace.',
  method:
    'Las calificaciones son nuestras y se basan sobre todo en el resumen de cada artículo. Cumbre no es un producto sanitario y no diagnostica.',
  topic: {
    periodization: {
      title: 'Entrenar por fases',
      rule: 'El plan se cuenta hacia atrás desde tu fecha objetivo: base, desarrollo, pico y descarga, con el {{basePercent}}\u00a0%, {{buildPercent}}\u00a0%, {{peakPercent}}\u00a0% y {{taperPercent}}\u00a0% del volumen base.',
      research: 'Las fases planificadas dan más fuerza que un entrenamiento que nunca cambia.',
      limits:
        'El beneficio en tamaño muscular no está claro, y la duración y el volumen de cada fase son decisión nuestra.',
    },
    taper: {
      title: 'Descarga final',
      rule: 'La última o las dos últimas semanas conservan el {{taperPercent}}\u00a0% del volumen base, para que llegues con energía.',
      research: 'Menos volumen a la misma intensidad antes de competir ayuda de forma fiable en resistencia.',
      limits: 'Nuestro recorte está en el extremo suave de lo estudiado, y en fuerza hay poca investigación.',
    },
    volume: {
      title: 'Series semanales',
      rule: 'Cada músculo tiene un rango de series semanales según tu objetivo y tu experiencia. Un cambio de ejercicio las mantiene en el mismo músculo.',
      research: 'Más series semanales dan más músculo y fuerza, aunque cada serie extra aporta menos.',
      limits: 'Son promedios de estudios cortos. La mejor cantidad para ti puede ser otra.',
    },
    volume_down: {
      title: 'Semana ligera tras esfuerzos máximos',
      rule: 'Dos sesiones seguidas con un esfuerzo de {{maxEffort}} o más recortan un {{volumeCutPercent}}\u00a0% las series y los minutos de carrera de la semana siguiente, redondeando hacia abajo.',
      research: 'Tus propias valoraciones reflejan bien la carga y la fatiga.',
      limits: 'El {{volumeCutPercent}}\u00a0% es práctica de entrenadores: no conocemos ningún ensayo de esa cifra.',
    },
    load_progression: {
      title: 'Progresión de cargas',
      rule: 'Si completas todas las series, la carga sube un {{risePercent}}\u00a0%, o sumas una repetición si ese salto es demasiado pequeño. Si ninguna llega al objetivo, baja un {{dropPercent}}\u00a0%. En otro caso se mantiene, salvo que una semana completa, sin dolor ni demasiado esfuerzo, gane la subida.',
      research: 'Subir poco a poco al alcanzar tus repeticiones es la recomendación habitual.',
      limits:
        'Esa recomendación espera a que superes el objetivo, y la bajada del {{dropPercent}}\u00a0% es decisión nuestra.',
    },
    pain: {
      title: 'Entrenar con dolor',
      rule: 'Un dolor de {{painThreshold}} o más sustituye durante {{restrictionDayCount}} días los ejercicios que cargan esa zona. Si llega a {{severePain}} o vuelve en {{recurrenceDayCount}} días, te sugerimos consultar a un profesional.',
      research: 'Seguir en activo vigilando el dolor funciona más o menos igual que descansar.',
      limits:
        'Los estudios trataban dolencias diagnosticadas y con supervisión. El umbral y los días son una decisión prudente nuestra.',
    },
    readiness: {
      title: 'Preparación diaria',
      rule: 'El sueño, la VFC, el pulso en reposo y la energía dan una puntuación sobre 100. De {{lowReadiness}} a {{reducedReadiness}}, la sesión es un {{readinessCutPercent}}\u00a0% más ligera; por debajo de {{lowReadiness}}, la sustituye una rutina corta.',
      research: 'Dormir poco baja el rendimiento, y algunos ensayos pequeños apoyan aflojar los días de VFC baja.',
      limits:
        'Los resultados conjuntos sobre la VFC no son concluyentes. Los pesos, los tramos y el recorte son decisión nuestra.',
    },
    minimal_dose: {
      title: 'Rutina de emergencia',
      rule: 'Cuando no puedes hacer la sesión, de {{minRoutineMinutes}} a {{maxRoutineMinutes}} minutos sin material mantienen el hábito.',
      research: 'Un poco de entrenamiento mantiene la forma durante mucho tiempo.',
      limits: 'Los estudios mantenían una intensidad alta, algo más difícil sin material.',
    },
    running_progression: {
      title: 'Progresión en carrera',
      rule: 'Casi toda la carrera es suave, y una semana llega como mucho al {{runningCapPercent}}\u00a0% de la mayor de las recientes.',
      research:
        'Los buenos corredores hacen suaves casi todas sus sesiones, y los saltos bruscos en una salida se asocian a más lesiones.',
      limits: 'El límite semanal es tradición: cuando se puso a prueba, no evitó lesiones.',
    },
    race_prediction: {
      title: 'Ritmos y tiempo de carrera',
      rule: 'Tus ritmos y tu tiempo previsto se calculan desde una marca reciente con la fórmula de Riegel.',
      research: 'La fórmula predice bien hasta la media maratón.',
      limits: 'En maratón suele ser demasiado optimista.',
    },
    detraining: {
      title: 'Volver tras un parón',
      rule: 'Tras {{shortBreakDayCount}} días sin entrenar, la primera semana conserva el {{shortBreakVolumePercent}}\u00a0% del volumen y las cargas bajan un {{shortBreakDropPercent}}\u00a0%. Tras {{longBreakDayCount}} días, el {{longBreakVolumePercent}}\u00a0% y un {{longBreakDropPercent}}\u00a0%.',
      research: 'Un parón corto cuesta poco, y algo de entrenamiento conserva lo ganado.',
      limits: 'Estos estudios no probaron cómo volver. Las cifras son práctica de entrenadores.',
    },
    protein: {
      title: 'Proteína',
      rule: 'Tu objetivo es de {{defaultProtein}} g por kg al día, o {{fatLossProtein}} si pierdes grasa, y nunca menos de {{minProtein}}.',
      research: 'Ese rango cubre lo que casi todo el mundo necesita para ganar o conservar músculo.',
      limits: 'La cifra más alta para perder grasa se apoya en pocos estudios con deportistas muy delgados.',
    },
    energy: {
      title: 'Energía diaria',
      rule: 'Tu gasto en reposo se multiplica por un factor de actividad y luego baja un {{deficitPercent}}\u00a0% para perder grasa o sube un {{surplusPercent}}\u00a0% para ganar músculo.',
      research: 'La ecuación está bien probada, y un déficit moderado protege el músculo mejor que uno severo.',
      limits:
        'Es una estimación que puede desviarse bastante en una persona, y el superávit se basa en opinión experta.',
    },
    supplements: {
      title: 'Suplementos',
      rule: 'Tu plan no necesita suplementos. Primero van la comida y el sueño.',
      research: 'La creatina y la cafeína están entre los pocos con buena evidencia.',
      limits:
        'Casi todos los demás están sin demostrar, y hay productos contaminados. Consulta antes a un profesional si eres menor, hay embarazo o enfermedad, o tomas medicación.',
    },
    verdict: {
      title: 'Veredictos de alimentos',
      rule: 'Un alérgeno o un conflicto con tu dieta significa evitar. Una ración que gasta buena parte de tu energía restante, o con muy poca proteína si buscas músculo, es aceptable. El resto es bueno.',
      research: 'Los alérgenos son los que las etiquetas deben declarar por ley.',
      limits:
        'La línea entre bueno y aceptable es decisión nuestra. Los datos de un producto pueden fallar: lee siempre la etiqueta.',
    },
    health_norms: {
      title: 'Rangos de salud',
      rule: 'Los rangos objetivo salen de valores de referencia para tu edad y sexo, y de tus propios días recientes.',
      research: 'Las referencias son grandes estudios de población y paneles de expertos.',
      limits: 'Un reloj no es un laboratorio, y la VFC varía mucho entre personas. Fíate sobre todo de tu tendencia.',
    },
  },
};
