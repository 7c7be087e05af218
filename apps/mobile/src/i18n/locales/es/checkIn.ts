import type { checkIn as english } from '../en/checkIn';

export const checkIn: typeof english = {
  title: 'Valoración',
  question: '¿Qué tal ha ido?',
  save: 'Guardar valoración',
  effort: {
    label: 'Esfuerzo',
    scale: [
      'Muy fácil',
      'Fácil',
      'Fácil',
      'Moderado',
      'Moderado',
      'Exigente',
      'Duro',
      'Muy duro',
      'Casi al límite',
      'Lo di todo',
    ],
  },
  pain: {
    label: 'Dolor',
    scale: [
      'Sin dolor',
      'Muy leve',
      'Leve',
      'Moderado',
      'Moderado',
      'Fuerte',
      'Fuerte',
      'Intenso',
      'Intenso',
      'Insoportable',
    ],
  },
  energy: {
    label: 'Energía',
    scale: ['Nula', 'Muy baja', 'Baja', 'Algo baja', 'Normal', 'Normal', 'Buena', 'Buena', 'Muy buena', 'A tope'],
  },
  sleep: {
    label: 'Sueño',
    scale: ['Pésimo', 'Muy malo', 'Malo', 'Inquieto', 'Normal', 'Normal', 'Bueno', 'Bueno', 'Muy bueno', 'Excelente'],
  },
  painAreas: '¿Dónde te duele?',
  painAreaHint: 'Elige dónde te duele para que esa zona descanse {{dayCount}} días.',
  delete: {
    action: 'Eliminar valoración',
    title: '¿Eliminar esta valoración?',
    message: 'Tus series se conservan. Los cambios que causó se deshacen en las sesiones que no has empezado.',
  },
  result: {
    changed: 'Tu plan ha cambiado',
    unchanged: 'Guardado',
    unchangedMessage: 'Tu plan sigue igual.',
    maxEffortTitle: 'Has rozado tu límite',
    maxEffortMessage:
      'Si tu próxima sesión también es de {{threshold}} o más, la semana siguiente será un {{percent}} % más ligera.',
    openLog: 'Abrir el registro de ajustes',
  },
  report: {
    title: 'Avisar de un dolor',
    question: '¿Qué te duele?',
    rule: 'Con {{threshold}} o más, los ejercicios que cargan la zona se sustituyen durante {{dayCount}} días.',
    missingArea: 'Elige dónde te duele.',
    save: 'Guardar',
    disclaimer: 'Cumbre no diagnostica. Si el dolor es repentino, intenso o se repite, consulta a un profesional.',
  },
};
