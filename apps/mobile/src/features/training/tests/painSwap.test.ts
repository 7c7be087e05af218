import { getExercise } from '@/catalog/exercises';
import { toQueryContext } from '@/database';
import { listExerciseIds } from '@/domain/adaptation/substitutes';
import { createFixedPlan, createRun, createSlot, findSession, listEntries, performNext } from '@/testing/fixedPlan';
import { createTestPlan, requirePlan } from '@/testing/trainingDriver';
import {
  deletePainReport,
  moveSession,
  reportPain,
  saveCheckIn,
  startEmergencyRoutine,
  startSession,
  swapExercise,
} from '../commands';
import { loadSwapOptions } from '../queries';

const KNEE_PAIN = { pain: 6, painAreas: ['knee'] };

const stressesKnee = (exerciseId) => getExercise(exerciseId).stressedAreas.includes('knee');
const createSession = (...ids) => ({ titleCode: 'lower_a', exercises: ids.map((id) => createSlot(id)) });

async function findExerciseIds(context, date) {
  return listExerciseIds((await findSession(context, date)).prescription);
}

async function reportOn(context, date, report = KNEE_PAIN) {
  context.clock.setDate(date);
  return reportPain(context, report);
}

describe('restriction', () => {
  it('replaces a squat that hurt on Monday through the next Monday', async () => {
    const context = await createFixedPlan();

    await performNext(context, KNEE_PAIN);

    const { sessions } = await requirePlan(context);
    const actual = sessions.filter(({ prescription }) => !listExerciseIds(prescription).some(stressesKnee));
    expect(actual.map(({ date }) => date)).toEqual(['2027-01-05', '2027-01-07', '2027-01-09', '2027-01-11']);
  });

  it('logs the check-in as the trigger', async () => {
    const context = await createFixedPlan();

    await performNext(context, KNEE_PAIN);

    const [{ adjustment }] = await listEntries(context, 'pain_swap');
    expect(adjustment.triggerData.sources[0]).toMatchObject({
      role: 'cause',
      entityType: 'checkIn',
      values: KNEE_PAIN,
    });
    expect(adjustment.explanation.parameters).toMatchObject({ endDate: '2027-01-11', sessionCount: 4 });
  });

  it.each([
    ['pain 3', { pain: 3, painAreas: ['knee'] }],
    ['pain without an area', { pain: 6, painAreas: [] }],
  ])('does not start for %s', async (_name, outcome) => {
    const context = await createFixedPlan();

    await performNext(context, outcome);

    expect(await listEntries(context, 'pain_swap')).toEqual([]);
  });

  it('covers the rest of the day and several areas of a report outside a session', async () => {
    const context = await createFixedPlan();

    await reportPain(context, { pain: 4, painAreas: ['shoulder', 'knee'] });

    const actual = (await findExerciseIds(context, '2027-01-04')).flatMap((id) => getExercise(id).stressedAreas);
    expect(actual.filter((area) => area === 'knee' || area === 'shoulder')).toEqual([]);
  });

  it('is extended by a new report, which leaves the first entry as it is', async () => {
    const context = await createFixedPlan();
    await reportOn(context, '2027-01-04');

    const appended = await reportOn(context, '2027-01-08');

    expect((await requirePlan(context)).restrictions).toMatchObject([
      { startDate: '2027-01-04', endDate: '2027-01-15' },
    ]);
    expect(appended.map(({ revision, explanation }) => [revision, explanation.parameters.sessionCount])).toEqual([
      [1, 2],
    ]);
  });

  it('ends when its report is deleted', async () => {
    const context = await createFixedPlan();
    const [{ scopeKey }] = await reportPain(context, KNEE_PAIN);

    await deletePainReport(context, scopeKey);

    expect(await findExerciseIds(context, '2027-01-05')).toContain('back_squat');
  });

  it('carries over to a new goal', async () => {
    const context = await createFixedPlan();
    await performNext(context, KNEE_PAIN);
    context.clock.setDate('2027-01-06');

    const { sessions } = await createTestPlan(context, { type: 'strength' });

    const restricted = sessions.filter(({ date }) => date <= '2027-01-11');
    expect(restricted.flatMap(({ prescription }) => listExerciseIds(prescription)).filter(stressesKnee)).toEqual([]);
  });

  it('applies to a session that is moved into it', async () => {
    const context = await createFixedPlan();
    await reportPain(context, KNEE_PAIN);

    await moveSession(context, { sessionId: (await findSession(context, '2027-01-12')).id, date: '2027-01-10' });

    expect(await findExerciseIds(context, '2027-01-12')).not.toContain('back_squat');
  });

  it('applies to manual swaps', async () => {
    const context = await createFixedPlan();
    await reportPain(context, KNEE_PAIN);
    const { id: sessionId, prescription } = await findSession(context, '2027-01-04');
    const target = { sessionId, exerciseId: prescription.exercises[0].exerciseId };

    const options = await loadSwapOptions(toQueryContext(context), target);

    expect(options.map(({ id }) => id).filter(stressesKnee)).toEqual([]);
    await expect(
      swapExercise(context, { ...target, replacementId: 'leg_press', scope: 'session' }),
    ).rejects.toMatchObject({
      code: 'exercise_unavailable',
    });
  });

  it('applies to the emergency routine', async () => {
    const context = await createFixedPlan();
    await reportPain(context, KNEE_PAIN);

    const { prescription } = await startEmergencyRoutine(context);

    expect(listExerciseIds(prescription).filter(stressesKnee)).toEqual([]);
  });
});

describe('replacement', () => {
  const safeSubstituteIds = getExercise('back_squat').substituteIds.filter((id) => !stressesKnee(id));

  it('is the first substitute that does not stress the area', async () => {
    const context = await createFixedPlan({ getContent: () => createSession('back_squat') });

    await reportPain(context, KNEE_PAIN);

    expect(await findExerciseIds(context, '2027-01-04')).toEqual([safeSubstituteIds[0]]);
  });

  it.each([
    ['from_now_on', 1],
    ['session', 0],
  ])('follows a manual swap of it with scope %s', async (scope, expectedIndex) => {
    const context = await createFixedPlan({ getContent: () => createSession('back_squat') });
    await reportPain(context, KNEE_PAIN);
    const { sessionId } = await startSession(context, (await findSession(context, '2027-01-04')).id);
    const [exerciseId, replacementId] = safeSubstituteIds;

    await swapExercise(context, { sessionId, exerciseId, replacementId, scope });

    expect(await findExerciseIds(context, '2027-01-05')).toEqual([safeSubstituteIds[expectedIndex]]);
    expect(await findExerciseIds(context, '2027-01-12')).toEqual(['back_squat']);
  });

  it('is not already in the session', async () => {
    const context = await createFixedPlan({ getContent: () => createSession('back_squat', safeSubstituteIds[0]) });

    await reportPain(context, KNEE_PAIN);

    expect(await findExerciseIds(context, '2027-01-04')).toEqual([safeSubstituteIds[1], safeSubstituteIds[0]]);
  });

  it('uses available equipment', async () => {
    const context = await createFixedPlan({ equipment: [], getContent: () => createSession('bodyweight_squat') });

    await reportPain(context, KNEE_PAIN);

    expect((await findExerciseIds(context, '2027-01-04')).map((id) => getExercise(id).equipment)).toEqual([[]]);
  });

  it('starts from its own estimate, not from the load of the exercise it replaces', async () => {
    const context = await createFixedPlan({ getContent: () => createSession('back_squat') });
    await performNext(context, 7);

    await reportPain(context, KNEE_PAIN);

    const [actual] = (await findSession(context, '2027-01-05')).prescription.exercises;
    expect(actual).toMatchObject({ slotId: 'back_squat', loadCause: undefined, workingLoad: { isEstimate: true } });
  });

  it('trains an unaffected muscle when no exercise for the same muscle is safe', async () => {
    const context = await createFixedPlan({ getContent: () => createSession('bench_press', 'push_up', 'cable_fly') });

    await reportPain(context, { pain: 6, painAreas: ['shoulder', 'elbow', 'wrist'] });

    const muscles = (await findExerciseIds(context, '2027-01-04')).map((id) => getExercise(id).primaryMuscle);
    expect(muscles.filter((muscle) => muscle !== 'chest')).toHaveLength(3);
  });

  it('is omitted when no safe exercise is left', async () => {
    const ids = [
      'back_squat',
      'leg_press',
      'front_squat',
      'goblet_squat',
      'deadlift',
      'bench_press',
      'push_up',
      'pull_up',
    ];
    const context = await createFixedPlan({ equipment: [], getContent: () => createSession(...ids) });

    await reportPain(context, {
      pain: 6,
      painAreas: ['neck', 'shoulder', 'elbow', 'wrist', 'lower_back', 'hip', 'knee', 'ankle'],
    });

    const actual = await findExerciseIds(context, '2027-01-04');
    expect(actual.length).toBeLessThan(ids.length);
    expect(actual.flatMap((id) => getExercise(id).stressedAreas)).toEqual([]);
  });
});

describe('running', () => {
  it('becomes equal minutes of cardio that spares the area', async () => {
    const context = await createFixedPlan({ getContent: () => createRun(40) });

    await reportPain(context, { pain: 6, painAreas: ['ankle'] });

    const { prescription } = await findSession(context, '2027-01-04');
    expect(prescription).toMatchObject({
      titleCode: 'cardio',
      endurance: { exerciseId: 'stationary_bike', minutes: 40 },
    });
  });

  it('becomes a rest day without such cardio', async () => {
    const context = await createFixedPlan({ equipment: [], getContent: () => createRun(40) });

    await reportPain(context, { pain: 6, painAreas: ['ankle'] });

    expect((await findSession(context, '2027-01-04')).status).toBe('rest');
  });
});

describe('professional-evaluation notice', () => {
  it.each([
    ['a second report after 14 days', '2027-01-18', KNEE_PAIN, true],
    ['a second report after 15 days', '2027-01-19', KNEE_PAIN, false],
    ['a report for another area', '2027-01-15', { pain: 7, painAreas: ['hip'] }, false],
    ['a first report of pain 8', '2027-01-15', { pain: 8, painAreas: ['hip'] }, true],
  ])('for %s', async (_name, date, report, expected) => {
    const context = await createFixedPlan();
    await reportOn(context, '2027-01-04');

    await reportOn(context, date, report);

    expect((await requirePlan(context)).restrictions.map(({ needsEvaluation }) => needsEvaluation)).toEqual([expected]);
  });

  it('does not take an edit for a second report', async () => {
    const context = await createFixedPlan();
    await performNext(context, KNEE_PAIN);
    const { id: sessionId } = await findSession(context, '2027-01-04');

    await saveCheckIn(context, { sessionId, effort: 7, pain: 7, painAreas: ['knee'], energy: 7, sleep: 7 });

    expect((await requirePlan(context)).restrictions).toMatchObject([{ needsEvaluation: false }]);
  });
});
