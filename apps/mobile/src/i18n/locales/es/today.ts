import type { today as english } from '../en/today';

export const today: typeof english = {
  title: 'Hoy',
  scanFood: 'Escanear comida',
  settings: 'Configuración',
  status: {
    asPlanned: 'Según el plan',
    adjusted: 'Ajustada',
    lowReadiness: 'Preparación baja',
    inProgress: 'En curso',
    done: 'Hecha',
    paused: 'En pausa',
    rest: 'Descanso',
  },
  startSession: 'Empezar sesión',
  resumeSession: 'Continuar sesión',
  emergencyRoutine: 'Rutina de emergencia',
  viewSummary: 'Ver resumen',
  shortcuts: 'Accesos rápidos',
  lowReadiness: {
    message:
      'Tu preparación está por debajo de {{limit}}, así que una rutina corta y suave sustituye a la sesión de hoy. Mantiene tu racha.',
    start: 'Empezar rutina de emergencia',
    keep: 'Mantener la sesión prevista',
  },
  leftOpen: {
    finish: 'La empezaste el {{date}}. Termínala para seguir: se guarda todo lo que registraste.',
    discard: 'La abriste el {{date}} y no registraste nada. Devuélvela al plan para ver lo de hoy.',
  },
  missed: {
    title: 'Sin hacer: {{date}}',
    message: 'Hazla hoy o sigue con tu plan',
    severalTitle: '{{sessionCount}} sesiones sin hacer',
    severalMessage: '¿Enfermedad o viaje? Marca esos días como pausa y conserva tu racha.',
  },
  finished: {
    message: 'Buen trabajo. Ahora, come bien y descansa.',
  },
  rest: {
    title: 'Día de descanso',
    scheduled: 'Mejoras mientras te recuperas. Descansar no rompe tu racha.',
    skipped: 'Has omitido la sesión de hoy. Una rutina corta mantendría tu racha.',
    restriction: 'La sesión de hoy cargaría una zona con dolor, así que toca descansar.',
    beforeFirstSession: 'Tu plan está listo. Espera a tu primera sesión o empiézala ya.',
    startEarly: 'Hacerla hoy',
  },
  next: 'Próxima: {{date}}',
  paused: {
    title: 'En pausa hasta el {{date}}',
    message: 'Estos días cuentan como descanso y tu racha sigue a salvo.',
    resume: 'Volver a entrenar hoy',
  },
  goal: {
    no_goal: {
      title: 'Elige tu cumbre',
      message: 'Elige un objetivo y una fecha, y Cumbre crea tu plan hacia atrás desde ese día.',
      action: 'Elegir un objetivo',
    },
    goal_day: {
      title: 'Hoy es el día',
      message: 'El trabajo ya está hecho. Disfrútalo y cuéntanos después cómo te fue.',
      action: 'Anotar mi resultado',
    },
    goal_passed: {
      title: '¿Cómo te fue?',
      message: 'La fecha de tu objetivo ya pasó. Anota el resultado para ver cuánto has avanzado.',
      action: 'Anotar mi resultado',
    },
    goal_finished: {
      title: 'Cumbre alcanzada',
      message: 'Tu próximo plan parte de las cargas que ya has conseguido.',
      action: 'Elegir mi próximo objetivo',
    },
    guidance: 'Ver los consejos de hoy',
    summary: 'Ver el antes y el después',
  },
  checkIn: {
    title: '¿Cómo te sentó la sesión?',
    subtitle: '{{session}} · 20 segundos · +{{xp}} XP',
  },
  reportPain: {
    title: 'Me duele algo',
    subtitle: 'Cambia los ejercicios que cargan esa zona',
  },
  pause: {
    title: 'Pausar el plan',
    subtitle: 'Por enfermedad o viaje',
  },
};
