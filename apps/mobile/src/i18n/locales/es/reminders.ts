import type { reminders as english } from '../en/reminders';

export const reminders: typeof english = {
  title: 'Recordatorios',
  session: {
    setting: 'Días de entrenamiento',
    hint: 'A las {{time}} los días con sesión',
    title: 'Hoy: {{session}}',
    body: 'Tu sesión te espera cuando quieras.',
  },
  checkIn: {
    setting: 'Valoración pendiente',
    hint: '{{minutes}} minutos después de la sesión',
    title: '¿Cómo te sentó la sesión?',
    body: 'Con veinte segundos, tu plan se adapta a ti.',
  },
  weeklyReview: {
    setting: 'Resumen semanal',
    hint: 'Los lunes a las {{time}}',
    title: 'Tu semana, en resumen',
    body: 'Mira lo que has hecho y lo que cambia ahora.',
  },
  time: 'Hora del recordatorio',
  hour: 'Hora',
  note: 'Los recordatorios se guardan en este teléfono y siguen a tu plan cuando cambia.',
  denied: {
    title: 'Las notificaciones están desactivadas',
    message:
      'Tu teléfono bloquea los recordatorios de Cumbre y el aviso de descanso. Permite las notificaciones en sus ajustes.',
    action: 'Abrir los ajustes del teléfono',
  },
  offer: {
    title: 'Avísame cuando toque entrenar',
    subtitle: 'A la hora que elijas',
  },
};
