import { copyRows, createSecondPhone } from '@/testing/copyRows';
import {
  createFixedPlan,
  createRun,
  findPlanWeek,
  findSession,
  LIFTING_SESSION,
  listEntries,
  performNext,
} from '@/testing/fixedPlan';
import { DEFAULT_GOAL, performSession, requirePlan } from '@/testing/trainingDriver';
import { deleteCheckIn, editGoal, evaluatePlan, saveCheckIn, skipSession, startEmergencyRoutine } from '../commands';

const RATINGS = { pain: 1, painAreas: [], energy: 7, sleep: 7 };

async function listWeeklySetCounts(context) {
  return (await requirePlan(context)).weeks.slice(0, 5).map(({ setCount }) => setCount);
}

async function listCodes(context) {
  return (await listEntries(context, 'volume_down')).map(({ adjustment }) => adjustment.explanation.code);
}

async function rateSession(context, date, effort) {
  return saveCheckIn(context, { ...RATINGS, sessionId: (await findSession(context, date)).id, effort });
}

describe('trigger', () => {
  it('cuts only the next week by 20% after two sessions at effort 9', async () => {
    const context = await createFixedPlan();

    await performNext(context, 9, 9);

    expect(await listWeeklySetCounts(context)).toEqual([60, 48, 60, 60, 60]);
  });

  it('logs both check-ins, the thresholds and the totals', async () => {
    const context = await createFixedPlan();

    await performNext(context, 9, 10);

    const [{ adjustment }] = await listEntries(context, 'volume_down');
    const causes = adjustment.triggerData.sources.filter(({ role }) => role === 'cause');
    expect(causes.map(({ values }) => [values.date, values.effort])).toEqual([
      ['2027-01-04', 9],
      ['2027-01-05', 10],
    ]);
    expect(adjustment).toMatchObject({
      week: 2,
      scopeKey: '2027-01-11',
      evidenceRef: 'volume_down',
      triggerData: { thresholds: { effort: 9, cutPercent: 20 } },
      explanation: { code: 'volume_down', parameters: { volume: { setCountBefore: 60, setCountAfter: 48 } } },
    });
  });

  it.each([
    ['one session at 9', [9]],
    ['a session at 8 between two at 9', [9, 8, 9]],
    ['an unrated session between two at 9', [9, { effort: null }, 9]],
  ])('writes no entry for %s', async (_name, outcomes) => {
    const context = await createFixedPlan();

    await performNext(context, ...outcomes);

    expect(await listCodes(context)).toEqual([]);
  });

  it('ignores a skipped session between the two', async () => {
    const context = await createFixedPlan();
    await skipSession(context, (await findSession(context, '2027-01-05')).id);

    await performNext(context, 9, 9);

    expect(await listCodes(context)).toEqual(['volume_down']);
  });

  it('counts an emergency session with its own rating', async () => {
    const context = await createFixedPlan();
    await performNext(context, 7, 9);
    context.clock.setDate('2027-01-06');

    const { sessionId } = await startEmergencyRoutine(context);
    await saveCheckIn(context, { ...RATINGS, sessionId, effort: 9 });

    expect(await listCodes(context)).toEqual(['volume_down']);
  });
});

describe('target week', () => {
  it('cuts week 5 for a pair that spans weeks 3 and 4', async () => {
    const context = await createFixedPlan();
    context.clock.setDate('2027-01-24');

    await performSession(
      context,
      { id: (await findSession(context, '2027-01-23')).id, date: '2027-01-24' },
      { effort: 9 },
    );
    await performNext(context, 9);

    expect(await listWeeklySetCounts(context)).toEqual([60, 60, 60, 60, 48]);
  });

  it.each([
    ['its planned week when it starts early', '2027-01-09', '2027-01-11', '2027-01-10'],
    ['the week it was performed in when it is late', '2027-01-07', '2027-01-09', '2027-01-11'],
  ])('follows %s', async (_name, firstDate, plannedDate, date) => {
    const context = await createFixedPlan();
    await performSession(context, await findSession(context, firstDate), { effort: 9 });

    await performSession(context, { id: (await findSession(context, plannedDate)).id, date }, { effort: 9 });

    expect(await listWeeklySetCounts(context)).toEqual([60, 60, 48, 60, 60]);
  });

  it('writes an entry with no change in the final week', async () => {
    const context = await createFixedPlan();
    context.clock.setDate('2027-03-22');

    await performNext(context, 9, 9);

    const [{ adjustment }] = await listEntries(context, 'volume_down');
    expect([adjustment.explanation.code, adjustment.planChanges]).toEqual(['volume_down_no_week_left', []]);
  });
});

describe('amount', () => {
  it('turns four sessions of 3,3,3,3,3 into 3,3,2,2,2', async () => {
    const context = await createFixedPlan();

    await performNext(context, 9, 9);

    const { sessions } = await findPlanWeek(context, 2);
    const actual = sessions.map(({ prescription }) => prescription.exercises.map(({ setCount }) => setCount));
    expect(actual).toEqual(Array(4).fill([3, 3, 2, 2, 2]));
  });

  it('changes no load', async () => {
    const context = await createFixedPlan();

    await performNext(context, 9, 9);

    const sessions = [await findSession(context, '2027-01-11'), await findSession(context, '2027-01-18')];
    const [actual, expected] = sessions.map(({ prescription }) => prescription.exercises.map(({ load }) => load));
    expect(actual).toEqual(expected);
  });

  it('takes 20% off a continuous run, rounded down, at the same pace', async () => {
    const context = await createFixedPlan({ getContent: () => createRun(47) });

    await performNext(context, 9, 9);

    const { prescription } = await findSession(context, '2027-01-11');
    expect(prescription.endurance).toEqual(createRun(37).endurance);
  });

  it('keeps the repeats of an interval run, each 20% shorter to the nearest 5 s', async () => {
    const intervals = { warmUpMinutes: 10, repeatCount: 5, workSeconds: 180, recoverySeconds: 90, coolDownMinutes: 5 };
    const context = await createFixedPlan({ getContent: () => createRun(36, { kind: 'intervals', intervals }) });

    await performNext(context, 9, 9);

    const { prescription } = await findSession(context, '2027-01-11');
    expect(prescription.endurance).toMatchObject({ minutes: 33, intervals: { ...intervals, workSeconds: 145 } });
  });

  it('shortens the easy running of an interval run beyond its standard warm-up and cool-down', async () => {
    const intervals = { warmUpMinutes: 20, repeatCount: 6, workSeconds: 45, recoverySeconds: 90, coolDownMinutes: 14 };
    const context = await createFixedPlan({ getContent: () => createRun(46, { kind: 'intervals', intervals }) });

    await performNext(context, 9, 9);

    const { prescription } = await findSession(context, '2027-01-11');
    const expected = { ...intervals, warmUpMinutes: 16, workSeconds: 35, coolDownMinutes: 11 };
    expect(prescription.endurance).toMatchObject({ minutes: 38, intervals: expected });
  });

  it('leaves the event as it is', async () => {
    const event = { titleCode: 'test_day', exercises: [], event: { exerciseIds: ['back_squat'] } };
    const context = await createFixedPlan({
      getContent: (week, weekday) => (week === 2 && weekday === 6 ? event : LIFTING_SESSION),
    });

    await performNext(context, 9, 9);

    expect(await findSession(context, '2027-01-16')).toMatchObject({ prescription: event, adjustments: [] });
  });
});

describe('repeated pairs', () => {
  it('cuts once for four in a row, and lists each further pair in a revision', async () => {
    const context = await createFixedPlan();

    await performNext(context, 9, 9, 10, 9);

    const [{ adjustment, earlierRevisions }] = await listEntries(context, 'volume_down');
    expect(await listWeeklySetCounts(context)).toEqual([60, 48, 60, 60, 60]);
    expect(
      [adjustment, ...earlierRevisions].map(({ explanation }) => [explanation.code, explanation.parameters.pairCount]),
    ).toEqual([
      ['volume_down_already_reduced', 3],
      ['volume_down_already_reduced', 2],
      ['volume_down', 1],
    ]);
  });

  it('cuts the week after a cut week from its own baseline, and suggests a pause', async () => {
    const context = await createFixedPlan();

    await performNext(context, 9, 9, 6, 6, 9, 9);

    expect(await listWeeklySetCounts(context)).toEqual([60, 48, 48, 60, 60]);
    expect((await requirePlan(context)).suggestion).toBe('pause_or_later_date');
  });

  it('suggests nothing after one cut week', async () => {
    const context = await createFixedPlan();

    await performNext(context, 9, 9);

    expect((await requirePlan(context)).suggestion).toBeNull();
  });

  it('cuts once when two phones each log a pair in one week', async () => {
    const first = await createFixedPlan();
    const second = await createSecondPhone(first);
    await performNext(first, 9, 9);
    second.clock.setDate('2027-01-07');
    await performNext(second, 9, 9);

    await copyRows(second, first);
    await evaluatePlan(first);

    expect(await listWeeklySetCounts(first)).toEqual([60, 48, 60, 60, 60]);
    expect(await listCodes(first)).toEqual(['volume_down_already_reduced']);
  });
});

describe('later changes', () => {
  it('does not revise the cut while the user trains through it', async () => {
    const context = await createFixedPlan();

    await performNext(context, 9, 9, 6, 6, 6, { pain: 6, painAreas: ['knee'] }, 6, 6);

    const [{ earlierRevisions }] = await listEntries(context, 'volume_down');
    expect(earlierRevisions).toEqual([]);
  });

  it('reverses the cut when a check-in is edited below 9', async () => {
    const context = await createFixedPlan();
    await performNext(context, 9, 9);

    const actual = await rateSession(context, '2027-01-05', 8);

    expect(actual.map(({ explanation }) => explanation)).toEqual([
      { code: 'reversed', parameters: { cause: 'record_edited' } },
    ]);
    expect(await listWeeklySetCounts(context)).toEqual([60, 60, 60, 60, 60]);
  });

  it('restores only the unstarted sessions when a check-in is deleted', async () => {
    const context = await createFixedPlan();
    await performNext(context, 9, 9, 6, 6, 6);

    await deleteCheckIn(context, (await findSession(context, '2027-01-04')).id);

    expect((await findPlanWeek(context, 2)).setCount).toBe(12 + 15 + 15 + 15);
  });

  it('cites the tombstone of a deleted check-in in the reversal', async () => {
    const context = await createFixedPlan();
    await performNext(context, 9, 9);
    const { id, checkIn } = await findSession(context, '2027-01-04');

    const [actual] = await deleteCheckIn(context, id);

    expect(actual.triggerData.sources).toContainEqual(expect.objectContaining({ id: checkIn.id, isDeleted: true }));
  });

  it('keeps the cut when another pair is left', async () => {
    const context = await createFixedPlan();
    await performNext(context, 9, 9, 9);

    await rateSession(context, '2027-01-04', 5);

    expect(await listWeeklySetCounts(context)).toEqual([60, 48, 60, 60, 60]);
  });

  it('appends nothing when an edit leaves the effort as it was', async () => {
    const context = await createFixedPlan();
    await performNext(context, 9, 9);
    const { id: sessionId } = await findSession(context, '2027-01-05');

    expect(await saveCheckIn(context, { ...RATINGS, sessionId, effort: 9, sleep: 9 })).toEqual([]);
  });

  it('gives only the unstarted sessions their share when the pair arrives late', async () => {
    const context = await createFixedPlan();
    await performNext(context, 9, { effort: null }, 6, 6, 6, 6);

    await rateSession(context, '2027-01-05', 9);

    expect((await findPlanWeek(context, 2)).setCount).toBe(15 + 15 + 12 + 12);
  });

  it('writes an entry with no change when the pair arrives after the week was trained', async () => {
    const context = await createFixedPlan();
    await performNext(context, 9, { effort: null }, 6, 6, 6, 6, 6, 6);

    await rateSession(context, '2027-01-05', 9);

    const [{ adjustment }] = await listEntries(context, 'volume_down');
    expect([adjustment.explanation.code, adjustment.planChanges]).toEqual(['volume_down_no_session_left', []]);
  });

  it('still cuts those dates after the goal is edited', async () => {
    const context = await createFixedPlan();
    await performNext(context, 9, 9);

    await editGoal(context, { goal: { ...DEFAULT_GOAL, targetDate: '2027-04-25', weekdays: [1, 3, 5] } });

    const { startDate, baselineSetCount, setCount } = await findPlanWeek(context, 2);
    expect([startDate, setCount]).toEqual(['2027-01-11', Math.floor((baselineSetCount * 80) / 100)]);
  });
});

it('fires together with progress for efforts 9, 9, 6, 6', async () => {
  const context = await createFixedPlan();

  await performNext(context, 9, 9, 6, 6);

  const [{ adjustment }] = await listEntries(context, 'progress');
  expect(adjustment.explanation).toMatchObject({ code: 'progress_made', parameters: { meanEffort: 7.5 } });
  expect(await listCodes(context)).toEqual(['volume_down']);
});
