import { calculateHabitProgress } from './habitProgress';

// A Wednesday.
const today = '2027-03-17';
const toDates = (days) => new Set(days.map((day) => `2027-03-${String(day).padStart(2, '0')}`));

describe('calculateHabitProgress', () => {
  it('counts only the completions since Monday toward the week', () => {
    expect(calculateHabitProgress(toDates([14, 15, 17]), 3, today).weekCompletionCount).toBe(2);
  });

  it.each([
    { description: 'includes today once it is completed', days: [15, 16, 17], expected: 3 },
    { description: 'is kept while today is still open', days: [15, 16], expected: 2 },
    { description: 'resets after a missed day', days: [14, 15], expected: 0 },
  ])('a daily streak $description', ({ days, expected }) => {
    expect(calculateHabitProgress(toDates(days), 7, today).streak).toEqual({ unit: 'day', length: expected });
  });

  it.each([
    { description: 'includes this week once it meets the target', days: [8, 14, 15, 16], expected: 2 },
    { description: 'is kept while this week is still open', days: [1, 2, 8, 14], expected: 2 },
    { description: 'resets after a week below the target', days: [1, 2, 8], expected: 0 },
  ])('a weekly streak $description', ({ days, expected }) => {
    expect(calculateHabitProgress(toDates(days), 2, today).streak).toEqual({ unit: 'week', length: expected });
  });
});
