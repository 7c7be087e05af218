import type { library as english } from '../en/library';

export const library: typeof english = {
  title: 'Biblioteca de ejercicios',
  search: 'Buscar ejercicios',
  allMuscles: 'Todos los músculos',
  allEquipment: 'Todo el material',
  empty: {
    title: 'Ningún ejercicio coincide',
    message: 'Prueba con otra palabra, otro músculo u otro material.',
    action: 'Ver todos los ejercicios',
  },
  playClip: 'Reproducir la demostración',
  pauseClip: 'Pausar la demostración',
  cues: 'Cómo se hace',
  muscles: 'Qué trabaja',
  primaryMuscle: 'Músculo principal',
  secondaryMuscles: 'También trabaja',
  stressedAreas: 'Se sustituye si indicas dolor en',
  history: 'Tus marcas',
  noHistory: { title: 'Aún sin registros', message: 'Tus mejores series aparecerán aquí tras la primera sesión.' },
  bestSet: 'Mejor serie',
  heaviestSet: 'Más peso',
  substitutes: 'Sustitutos',
};
