import type { progress as english } from '../en/progress';

export const progress: typeof english = {
  title: 'Progreso',
  overline: 'Cada sesión cuenta',
  level: {
    label: 'Nivel',
    title: 'Nivel {{level}}',
    total: '{{xp}} XP',
    remaining: '{{xp}} XP para el nivel {{level}}',
    session: 'Sesión +{{xp}}',
    checkIn: 'Valoración +{{xp}}',
  },
  streak: {
    length_one: 'Racha de {{count}} día',
    length_other: 'Racha de {{count}} días',
    none: 'Aún sin racha',
    longest_one: 'Tu mejor racha: {{count}} día',
    longest_other: 'Tu mejor racha: {{count}} días',
    start: 'Empieza con tu próxima sesión.',
    explanation:
      'Cada día que entrenas suma uno. El descanso y las pausas la mantienen; una sesión sin hacer u omitida la reinicia.',
    days: {
      trained: 'Entrenado',
      missed: 'Sin hacer',
      paused: 'En pausa',
      planned: 'Previsto',
      rest: 'Descanso',
    },
  },
  charts: {
    title: 'Tendencias',
    oneRepMax: '1RM estimado',
    changeExercise: 'Cambiar de ejercicio',
    volume: 'Volumen semanal',
    sets: 'Series',
    lifted: 'Peso levantado',
    setUnit_one: 'serie',
    setUnit_other: 'series',
    running: 'Distancia corrida',
    thisWeek: 'Esta semana',
    bodyWeight: 'Peso corporal',
    logWeight: 'Registrar peso',
    change: '{{change}} desde el {{date}}',
    onePoint: 'El gráfico aparecerá con tu segundo registro.',
    empty: {
      title: 'Tus gráficos empiezan con una sesión',
      message: 'La fuerza, el volumen y la distancia aparecen aquí según entrenas.',
    },
  },
  history: {
    title: 'Historial de sesiones',
    unrated: 'Sin valorar',
    empty: {
      title: 'Aún no hay sesiones',
      message: 'Aquí se guarda cada sesión que terminas.',
      action: 'Ir a Hoy',
    },
  },
  celebration: {
    level: 'Has llegado al nivel {{level}}',
    levelMessage: 'La constancia suma.',
    badges_one: 'Nueva insignia',
    badges_other: '{{count}} insignias nuevas',
    dismiss: 'Descartar',
  },
  badges: {
    title: 'Insignias',
    count: '{{earned}} de {{total}}',
    progress: '{{value}} de {{threshold}}',
    earnedOn: 'Conseguida el {{date}}',
    showAll: 'Ver todas las insignias',
    showFewer: 'Ver menos',
    items: {
      first_session: {
        name: 'Primer paso',
        description: 'Termina tu primera sesión.',
      },
      sessions_10: {
        name: 'Campo base',
        description: 'Termina {{threshold}} sesiones.',
      },
      sessions_50: {
        name: 'Buen rumbo',
        description: 'Termina {{threshold}} sesiones.',
      },
      sessions_100: {
        name: 'Alta montaña',
        description: 'Termina {{threshold}} sesiones.',
      },
      streak_7: {
        name: 'Chispa',
        description: 'Llega a una racha de {{threshold}} días de entrenamiento.',
      },
      streak_30: {
        name: 'Hoguera',
        description: 'Llega a una racha de {{threshold}} días de entrenamiento.',
      },
      check_ins_20: {
        name: 'Bitácora',
        description: 'Valora {{threshold}} sesiones.',
      },
      level_5: {
        name: 'Guía',
        description: 'Llega al nivel {{threshold}}.',
      },
      personal_record: {
        name: 'Nueva cota',
        description: 'Supera tu repetición máxima estimada en un ejercicio.',
      },
      lifted_10_tonnes: {
        name: 'Buena carga',
        description: 'Levanta {{threshold}} en total.',
      },
      lifted_250_tonnes: {
        name: 'Roca a roca',
        description: 'Levanta {{threshold}} en total.',
      },
      run_marathon_distance: {
        name: 'Gran sendero',
        description: 'Corre {{threshold}} en total, la distancia de un maratón.',
      },
      run_250_km: {
        name: 'Travesía',
        description: 'Corre {{threshold}} en total.',
      },
      emergency_routine: {
        name: 'Plan B',
        description: 'Termina una rutina de emergencia.',
      },
      morning_checks_5: {
        name: 'Amanecer',
        description: 'Haz el chequeo matinal {{threshold}} días.',
      },
      habit_completions_21: {
        name: 'Buenas raíces',
        description: 'Marca tus hábitos {{threshold}} veces.',
      },
      food_log_7_days: {
        name: 'Buen provecho',
        description: 'Registra lo que comes {{threshold}} días.',
      },
      goal_completed: {
        name: 'Cumbre',
        description: 'Completa un objetivo.',
      },
    },
  },
};
