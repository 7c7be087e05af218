import { toQueryContext } from '@/database';
import { recordGoalResult } from '@/features/training/commands';
import { createTestContext } from '@/testing/createTestContext';
import { createTestPlan, DEFAULT_BODY_KILOGRAMS, performSession } from '@/testing/trainingDriver';

import { loadGoalSummary } from './queries';

const SQUAT_RESULT = { exerciseId: 'back_squat', load: { value: 90, unit: 'kg' }, reps: 1 } as const;

async function completeStrengthGoal() {
  const context = await createTestContext();
  const { sessions } = await createTestPlan(context, { type: 'strength', targetDate: '2027-02-07', weekdays: [1, 4] });
  for (const session of sessions.slice(0, 3)) await performSession(context, session);
  context.clock.setDate('2027-02-07');
  await recordGoalResult(context, { lifts: [SQUAT_RESULT], bodyWeight: { value: 80, unit: 'kg' } });
  return {
    summary: (await loadGoalSummary(toQueryContext(context)))!,
    firstSquat: sessions[0]!.prescription.exercises[0]!,
  };
}

describe('loadGoalSummary', () => {
  it('compares a lift’s first day with its test result', async () => {
    const { summary, firstSquat } = await completeStrengthGoal();

    expect(summary.lifts[0]).toMatchObject({ before: { load: firstSquat.load, reps: 8 }, after: SQUAT_RESULT });
  });

  it('compares the first body weight with that of the result', async () => {
    const { summary } = await completeStrengthGoal();

    expect(summary.bodyWeight).toMatchObject({ before: { value: DEFAULT_BODY_KILOGRAMS }, after: { value: 80 } });
  });

  it('counts sessions without the event', async () => {
    const { summary } = await completeStrengthGoal();

    expect(summary).toMatchObject({ doneSessionCount: 3, plannedSessionCount: 10 });
  });
});
