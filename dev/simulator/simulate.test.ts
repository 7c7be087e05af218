import example from './example.json';
import { simulate } from './simulate';

it('prints the phases, the weeks and the stored entries', async () => {
  const actual = await simulate(example);

  expect(Object.keys(actual)).toEqual(['phases', 'weeks', 'adjustments']);
  expect(actual.phases.at(-1)).toEqual({ name: 'taper', startWeek: 11, endWeek: 12 });
  expect(actual.weeks[1].setCount).toBe(Math.floor((actual.weeks[1].baselineSetCount * 80) / 100));
  expect(
    actual.weeks[1].sessions.flatMap(({ exercises }) => exercises).flatMap(({ stressedAreas }) => stressedAreas),
  ).not.toContain('knee');
  expect(actual.adjustments[0].rule).toBe('plan_created');
});

it('lists a run as an exercise', async () => {
  const { weeks } = await simulate({
    ...example,
    goal: { ...example.goal, type: 'race', raceDistance: '5k' },
    sessions: [],
  });

  expect(weeks[0].sessions[0].exercises[0]).toEqual({
    exerciseId: 'running',
    setCount: 1,
    stressedAreas: ['knee', 'hip', 'ankle'],
  });
});

it('leaves each exercise’s first set short for missedReps [1]', async () => {
  const { adjustments } = await simulate({ ...example, sessions: [{ effort: 7, missedReps: [1] }] });

  expect(new Set(adjustments[1].planChanges.map(({ reason }) => reason))).toEqual(new Set(['held_near_miss']));
});

it.each([
  [{ sessions: [{ effort: 11 }] }, 'sessions[0].effort'],
  [{ sessions: [{ efort: 9 }] }, 'efort'],
  [{ sessions: [{ skip: true, effort: 9 }] }, 'sessions[0]: expected no other field when skip is true'],
  [{ goal: { ...example.goal, weekdays: [1, 1] } }, 'goal.weekdays: expected distinct days'],
  [{ startDate: '2027-02-30' }, 'startDate'],
  [{ startDate: '2027-03-20' }, 'targetDate 2027-03-28 is 8 days after 2027-03-20; expected 28 to 364'],
  [{ sessions: Array(49).fill({}) }, 'sessions has 49 items, but the plan has only 48 sessions'],
])('names the cause for an invalid scenario (%#)', async (overrides, expected) => {
  await expect(simulate({ ...example, ...overrides })).rejects.toThrow(expected);
});

it('names every invalid field in one line', async () => {
  await expect(simulate({})).rejects.toThrow(/^invalid scenario: startDate: .+; goal: .+$/);
});
