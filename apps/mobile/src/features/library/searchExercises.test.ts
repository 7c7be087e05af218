import { createExerciseSearch } from './searchExercises';

const search = createExerciseSearch('en');
const findIds = (filter) => search({ query: '', muscle: 'all', equipment: 'all', ...filter }).map(({ id }) => id);

it.each(['sentadila', 'SQUAT', 'cuadriceps barra'])('finds the back squat by "%s"', (query) => {
  expect(findIds({ query })).toContain('back_squat');
});

it('applies the muscle and equipment filters together', () => {
  expect(findIds({ muscle: 'calves', equipment: 'machine' })).toEqual(['seated_calf_raise']);
});

it('lists only exercises without equipment for the "none" filter', () => {
  const actual = search({ query: '', muscle: 'all', equipment: 'none' }).flatMap(({ equipment }) => equipment);

  expect(actual).toEqual([]);
});
