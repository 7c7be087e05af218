import { en } from './locales/en';
import { es } from './locales/es';

function listPlaceholders(value, path = '') {
  if (typeof value === 'string') {
    const names = [...value.matchAll(/{{(\w+)/g)].map((match) => match[1]).filter((name) => name !== 'count');
    return [`${path}: ${[...new Set(names)].sort().join(', ')}`];
  }
  return Object.entries(value).flatMap(([key, child]) => listPlaceholders(child, `${path}.${key}`));
}

it('has the same keys and placeholders in Spanish as in English', () => {
  expect(listPlaceholders(es).sort()).toEqual(listPlaceholders(en).sort());
});
