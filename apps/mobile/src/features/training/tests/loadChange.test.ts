import { createFixedPlan, createSlot, findSession, listEntries, performNext } from '@/testing/fixedPlan';
import { logPrescribedSets } from '@/testing/trainingDriver';
import { finishSession, logSet, startEmergencyRoutine, startSession } from '../commands';

const kg = (value) => ({ value, unit: 'kg' });
const createSquatSession = (overrides) => ({
  titleCode: 'heavy_day',
  exercises: [createSlot('back_squat', overrides)],
});

async function findSquat(context, date) {
  return (await findSession(context, date)).prescription.exercises[0];
}

it('suggests 61.5 kg for the next session after 3 × 8 at 60 kg, with its reason', async () => {
  const context = await createFixedPlan();

  await performNext(context, 7);

  const actual = await findSquat(context, '2027-01-05');
  expect(actual).toMatchObject({ load: kg(61.5), loadCause: { reason: 'raised', previousLoad: kg(60) } });
  expect(actual.workingLoad.isEstimate).toBeUndefined();
});

it('covers a session with one entry that has one change per exercise', async () => {
  const context = await createFixedPlan();

  await performNext(context, 7);

  const entries = await listEntries(context, 'load_change');
  expect(entries.map(({ adjustment }) => [adjustment.revision, adjustment.planChanges.length])).toEqual([[1, 5]]);
});

it('converts 61.5 kg × 8 to 67 kg for a target of 5', async () => {
  const context = await createFixedPlan({
    getContent: (_week, weekday) => createSquatSession(weekday === 1 ? {} : { target: 5 }),
  });

  await performNext(context, 7);

  expect(await findSquat(context, '2027-01-05')).toMatchObject({ load: kg(67), target: 5 });
});

it('prescribes a light day as a percentage, and takes no suggestion from it', async () => {
  const context = await createFixedPlan({
    getContent: (_week, weekday) => createSquatSession(weekday === 2 ? { loadPercent: 80 } : {}),
  });

  await performNext(context, 7, 7);

  expect((await findSquat(context, '2027-01-05')).load).toEqual(kg(49));
  expect((await findSquat(context, '2027-01-07')).load).toEqual(kg(61.5));
});

it('ignores warm-up sets', async () => {
  const context = await createFixedPlan();
  const log = await startSession(context, (await findSession(context, '2027-01-04')).id);
  await logSet(context, {
    sessionId: log.sessionId,
    exerciseId: 'back_squat',
    setIndex: 0,
    isWarmUp: true,
    reps: 5,
    load: kg(20),
  });
  await logPrescribedSets(context, log);

  await finishSession(context, log.sessionId);

  expect((await findSquat(context, '2027-01-05')).load).toEqual(kg(61.5));
});

it('ignores an emergency session', async () => {
  const context = await createFixedPlan();
  const log = await startEmergencyRoutine(context);
  await logPrescribedSets(context, log);

  await finishSession(context, log.sessionId);

  expect(await listEntries(context, 'load_change')).toEqual([]);
});

it('holds only the exercises that stress the painful area', async () => {
  const context = await createFixedPlan();

  await performNext(context, { pain: 5, painAreas: ['knee'] });

  const { prescription } = await findSession(context, '2027-01-12');
  expect(prescription.exercises.slice(0, 2).map(({ load }) => load)).toEqual([kg(60), kg(61.5)]);
});

it('revises the suggestion when a set of a finished session is edited', async () => {
  const context = await createFixedPlan();
  await performNext(context, 7);
  const { id: sessionId } = await findSession(context, '2027-01-04');

  await logSet(context, { sessionId, exerciseId: 'back_squat', setIndex: 2, reps: 5, load: kg(60) });

  expect(await findSquat(context, '2027-01-05')).toMatchObject({ load: kg(60), loadCause: { reason: 'held_miss' } });
});
