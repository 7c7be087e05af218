import { createSearch } from './search';

const search = createSearch(['plátano', 'sentadilla frontal', 'press de banca'], (name) => ({ name }));

it.each([
  ['platano', 'plátano'],
  ['PLÁTANO', 'plátano'],
  ['sentadila', 'sentadilla frontal'],
  ['banca pre', 'press de banca'],
])('finds "%s" as "%s"', (query, expected) => {
  expect(search(query)).toEqual([expected]);
});
