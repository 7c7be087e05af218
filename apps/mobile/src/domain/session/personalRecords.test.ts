import { findBestSet, findHeaviestSet, findRecordSet } from './personalRecords';

const lift = (value, reps, unit = 'kg') => ({ load: { value, unit }, reps });

it('ranks more reps at a lighter load above a heavy single by the estimate', () => {
  expect(findBestSet([lift(100, 1), lift(90, 8)])).toEqual(lift(90, 8));
});

it('ranks a single by its own load, as the one-rep maximum chart does', () => {
  expect(findBestSet([lift(100, 1), lift(95, 2)])).toEqual(lift(95, 2));
});

it('compares pounds with kilograms', () => {
  expect(findHeaviestSet([lift(200, 5, 'lb'), lift(100, 5)])).toEqual(lift(100, 5));
});

it('does not count a failed lift as the heaviest', () => {
  expect(findHeaviestSet([lift(120, 0), lift(100, 5)])).toEqual(lift(100, 5));
});

it('gives the record to the first set that beats the previous best', () => {
  const sets = [lift(61.5, 8), lift(61.5, 8)];

  expect(findRecordSet(sets, lift(60, 8))).toBe(sets[0]);
});

it('sets no record for equalling the previous best', () => {
  expect(findRecordSet([lift(60, 8)], lift(60, 8))).toBeNull();
});

it('sets no record in the first session of an exercise', () => {
  expect(findRecordSet([lift(60, 8)], null)).toBeNull();
});
