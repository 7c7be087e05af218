import type { health as english } from '../en/health';

export const health: typeof english = {
  title: 'Salud',
  subtitle: 'Últimos 7 días',
  allMetrics: 'Panel de salud',
  allMetricsHint: 'Tendencias, rangos objetivo y consejos',
  otherMetrics: 'Más métricas',
  providers: {
    apple_health: 'Salud de Apple',
    health_connect: 'Health Connect',
  },
  units: {
    bpm: 'lpm',
    milliseconds: 'ms',
    vo2max: 'ml/kg/min',
    kcal: 'kcal',
  },
  noData: 'Sin datos',
  range: 'De {{minimum}} a {{maximum}}',
  readiness: {
    title: 'Preparación',
    label: 'Preparación: {{score}} de 100. {{band}}',
    inputs: {
      sleep: 'Sueño',
      hrv: 'VFC',
      rhr: 'Pulso',
      energy: 'Energía',
    },
    sleepQuality: 'Calidad del sueño',
    rating: '{{value}} de 10',
    bands: {
      ready: 'A punto para entrenar',
      reduced: 'Baja el ritmo',
      low: 'Toca recuperarse',
    },
    effects: {
      ready: 'Por encima de {{upper}}, la sesión del día se mantiene.',
      reduced: 'Entre {{lower}} y {{upper}}, la sesión del día es un {{cutPercent}} % más ligera.',
      low: 'Por debajo de {{lower}}, te proponemos una rutina corta y suave en lugar de la sesión del día.',
    },
    ratingsOnly: 'Solo con tus valoraciones',
    baseline: 'Tu media: {{value}}',
    calculation: '{{points}} de 100 × {{weight}} % de peso',
    missingTitle: 'Hoy no cuenta',
    missing: {
      no_data: 'sin datos recientes.',
      no_baseline: 'necesita {{count}} días previos para comparar.',
    },
    missingNote: 'Los demás factores se reparten su peso.',
    evidenceNote: 'Los pesos y los límites son decisión nuestra y la evidencia que los respalda es débil.',
    evidenceLink: 'Ver la evidencia',
    empty: {
      title: '¿Cómo estás hoy?',
      message: 'Con dos respuestas rápidas tendrás tu nivel de preparación.',
    },
  },
  morningCheck: {
    title: 'Chequeo matinal',
    subtitle: 'La sesión de hoy se adapta a tus respuestas.',
    open: 'Hacer el chequeo matinal',
    update: 'Valorar cómo estás ahora',
  },
  access: {
    not_granted: {
      title: 'Conecta tus datos de salud',
      message:
        'Añade el sueño y el pulso desde {{provider}}. Mientras tanto, la preparación usa solo tus valoraciones.',
      action: 'Conectar',
    },
    no_data: {
      title: 'Conecta tus datos de salud',
      message:
        'Aún no ha llegado nada. Permite que Cumbre lea tus datos en {{provider}} y comprueba que tu reloj se sincroniza. Mientras tanto, la preparación usa solo tus valoraciones.',
      action: 'Abrir {{provider}}',
    },
    update_required: {
      title: 'Instala o actualiza {{provider}}',
      message: 'Cumbre necesita su última versión. Mientras tanto, la preparación usa solo tus valoraciones.',
      action: 'Abrir la tienda',
    },
    unavailable: {
      title: '{{provider}} no está disponible',
      message: 'Este dispositivo no puede compartir datos de salud, así que la preparación usa solo tus valoraciones.',
    },
    importError: 'No hemos podido leer todos tus datos de salud.',
  },
  edit: {
    open: 'Editar métricas',
    title: 'Tus métricas',
    subtitle: 'Elige de 1 a 6 tarjetas y su orden, aquí y en Hoy.',
    moveUp: 'Subir {{name}}',
    moveDown: 'Bajar {{name}}',
    required: 'Elige al menos una métrica.',
  },
  detail: {
    period: 'Periodo',
    dayCount: '{{count}} días',
    chartLabel: '{{name}} en los últimos {{count}} días',
    emptyChart: 'No hay lecturas en estos días.',
    adviceTitle: 'Para hoy',
    rangeTitle: 'Tu rango objetivo',
    aboutTitle: 'Qué significa',
    basis: {
      baseline: 'Tu media de 7 días ± {{percent}} %',
      population: 'Para tu edad y sexo',
      age: 'Recomendado para tu edad',
    },
    noRange: 'Tu rango aparecerá tras {{count}} días de datos.',
    status: {
      below: 'Bajo el rango',
      within: 'En rango',
      above: 'Sobre el rango',
      elevated: 'Más alto de lo habitual',
    },
    advice: {
      no_data: 'Aún no hay lectura de hoy. Guíate por cómo te sientes y comprueba que tu reloj se ha sincronizado.',
      no_range: 'Aún estamos aprendiendo qué es lo habitual en ti. De momento, sigue tu plan.',
      elevated:
        'Tu pulso está claramente por encima de lo habitual. Dormir poco, el estrés, el alcohol o entrenar duro pueden causarlo. Bebe agua y entrena hoy con comodidad.',
    },
    disclaimer:
      'Cumbre no es un producto sanitario y no diagnostica. Si un valor te preocupa, habla con un profesional de la salud.',
  },
  metrics: {
    sleep_min: {
      name: 'Sueño',
      about:
        'El tiempo que has dormido, sin contar los ratos de vigilia en la cama. Cada noche cuenta en el día en que te despiertas. Al dormir, tu cuerpo se repara del entrenamiento; es lo que más pesa en tu preparación.',
      source: 'Según las recomendaciones de la National Sleep Foundation (Hirshkowitz 2015).',
      below: 'Has dormido menos de lo recomendado. Calienta bien, no busques récords e intenta acostarte antes.',
      within: 'Has dormido lo suficiente para recuperarte bien. Acuéstate hoy a la misma hora.',
      above: 'Una noche larga suele seguir a días duros. Toma algo de luz natural y empieza a entrenar poco a poco.',
    },
    rhr: {
      name: 'Pulso en reposo',
      about:
        'Las veces que late tu corazón en un minuto de reposo total. Suele bajar al mejorar tu forma y sube uno o dos días con el cansancio. El cambio respecto a tu media dice más que la cifra.',
      source: 'Del percentil 5 al 75 de adultos sentados en EE. UU. (Ostchega 2011). Los relojes suelen marcar menos.',
      below:
        'Un pulso bajo es habitual en quien entrena. Si te encuentras bien, sigue tu plan. Si notas mareo o desmayo, para y consulta a un profesional.',
      within: 'Tu pulso está en su rango. Sigue tu plan.',
      above:
        'Tu pulso supera al de la mayoría de la gente de tu edad. El cardio suave y dormir con regularidad suelen bajarlo. Si sigue alto, coméntalo con un profesional.',
    },
    hrv: {
      name: 'VFC',
      about:
        'La variabilidad de la frecuencia cardíaca mide cuánto cambia el tiempo entre tus latidos. Más alta de lo habitual sugiere buena recuperación; más baja, fatiga. Varía mucho entre personas, así que compárala con tu propia media.',
      source:
        'Las cifras por edad proceden de electrocardiogramas de cinco minutos (Voss 2015), no de relojes, así que manda tu propia media.',
      below:
        'Tu VFC está baja: puede que tu cuerpo aún se esté recuperando. Modera el esfuerzo y reserva tiempo para dormir.',
      within: 'Tu VFC está donde debe. Sigue tu plan.',
      above:
        'Tu VFC está alta, lo que suele indicar buena recuperación. Disfruta del entrenamiento; no hace falta añadir más.',
    },
    vo2max: {
      name: 'VO₂ máx.',
      about:
        'El máximo de oxígeno que tu cuerpo puede usar en un esfuerzo intenso; mide tu resistencia. Tu reloj lo estima en caminatas y carreras al aire libre. Cambia en semanas, no en días.',
      source: 'Del percentil 50 al 90 de pruebas en cinta en EE. UU. (Kaminsky 2015).',
      below:
        'Tienes margen de mejora. El cardio suave y regular, incluso una caminata rápida hoy, lo sube con las semanas.',
      within: 'Tu resistencia está en la mitad alta para tu edad. Sigue con tu cardio habitual.',
      above: 'Tu resistencia es excelente para tu edad. Mantén suaves los días suaves para conservarla.',
    },
    distance_m: {
      name: 'Distancia',
      about:
        'Cuánto te has desplazado durante el día, entrenando o no. Una caminata registrada por el teléfono y el reloj cuenta una sola vez.',
      source: 'No tenemos un rango publicado por edad y sexo, así que sale de tu propia semana.',
      below: 'De momento te has movido menos que en un día normal. Un paseo corto ayuda a recuperarse.',
      within: 'Te has movido más o menos lo habitual. No hace falta añadir más.',
      above: 'Te has movido más de lo habitual y puede que lo notes en las piernas. Come y bebe lo suficiente.',
    },
    active_kcal: {
      name: 'Energía activa',
      about:
        'Las calorías que has gastado al moverte, aparte de las que tu cuerpo usa en reposo. Los relojes las estiman a grandes rasgos, así que fíjate en la tendencia. Tus objetivos de comida ya incluyen el entrenamiento.',
      source: 'No tenemos un rango publicado por edad y sexo, así que sale de tu propia semana.',
      below:
        'De momento es un día tranquilo, algo normal a primera hora o en un día de descanso. Levántate y muévete de vez en cuando.',
      within: 'Es un día normal para ti. Sigue tu plan de comidas.',
      above: 'Es un día más activo de lo habitual. Bebe agua y no te saltes ninguna comida.',
    },
  },
};
