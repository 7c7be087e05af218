import { addDays } from '../calendar';
import { calculateTrainingStreak, classifyTrainingDays } from './streak';

const today = '2027-03-28';

/** Calculates the streak of sessions two days apart, the last of them today. */
function calculateStreak(statuses) {
  const sessions = statuses.map((status, index) => ({
    status,
    date: addDays(today, 2 * (index + 1 - statuses.length)),
  }));
  return calculateTrainingStreak(classifyTrainingDays(sessions, today));
}

describe('the training streak', () => {
  it.each([
    { description: 'continues across rest days', statuses: ['done', 'done', 'done'], expected: 3 },
    { description: 'counts an emergency routine', statuses: ['done', 'emergency'], expected: 2 },
    { description: 'continues across a pause', statuses: ['done', 'paused', 'done'], expected: 2 },
    { description: 'continues across a session emptied by pain', statuses: ['done', 'rest', 'done'], expected: 2 },
    { description: "is kept while today's session is due", statuses: ['done', 'planned'], expected: 1 },
    { description: 'is kept on the day of a skip', statuses: ['done', 'skipped'], expected: 1 },
    { description: 'resets after a skipped day', statuses: ['done', 'skipped', 'planned'], expected: 0 },
    { description: 'restarts after a missed day', statuses: ['done', 'done', 'missed', 'done'], expected: 1 },
  ])('$description', ({ statuses, expected }) => {
    expect(calculateStreak(statuses).currentDates).toHaveLength(expected);
  });

  it('remembers the longest streak', () => {
    expect(calculateStreak(['done', 'done', 'missed', 'done']).longestLength).toBe(2);
  });

  it('counts a date once when one of its sessions was performed', () => {
    const date = '2027-03-20';
    const sessions = ['done', 'emergency', 'missed'].map((status) => ({ status, date }));

    expect([...classifyTrainingDays(sessions, today)]).toEqual([[date, 'trained']]);
  });
});
