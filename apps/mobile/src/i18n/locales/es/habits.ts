import type { habits as english } from '../en/habits';

export const habits: typeof english = {
  title: 'Hábitos',
  manageAll: 'Gestionar hábitos',
  add: 'Añadir un hábito',
  addHint: 'Estirar, beber agua, acostarte antes',
  edit: 'Editar {{name}}',
  weekProgress: '{{done}} de {{target}} esta semana',
  streak: {
    day_one: '{{count}} día seguido',
    day_other: '{{count}} días seguidos',
    week_one: '{{count}} semana seguida',
    week_other: '{{count}} semanas seguidas',
  },
  empty: {
    title: 'Poco a poco, cada día',
    message: 'Añade un hábito que apoye tu entrenamiento y márcalo en Hoy.',
  },
  form: {
    newTitle: 'Nuevo hábito',
    editTitle: 'Editar hábito',
    name: 'Nombre',
    nameError: 'Escribe un nombre de 1 a {{maximum}} caracteres.',
    target: 'Objetivo semanal',
    targetValue_one: '{{count}} día por semana',
    targetValue_other: '{{count}} días por semana',
    everyDay: 'Todos los días',
    save: 'Guardar hábito',
    delete: 'Eliminar hábito',
  },
  suggestions: {
    stretch: 'Estirar',
    water: 'Beber agua',
    walk: 'Dar un paseo',
    sleep: 'Acostarme a mi hora',
  },
  deleted: 'Has eliminado «{{name}}»',
};
