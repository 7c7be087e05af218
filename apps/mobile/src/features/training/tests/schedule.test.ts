import { toQueryContext } from '@/database';
import { createFixedPlan, findPlanWeek, findSession, listEntries, performNext } from '@/testing/fixedPlan';
import { requirePlan } from '@/testing/trainingDriver';
import {
  discardSession,
  endPause,
  moveSession,
  pausePlan,
  restoreSession,
  skipSession,
  startSession,
} from '../commands';
import { previewCommand } from '../previewCommand';
import { loadMoveDates } from '../queries';

const PAUSE = { startDate: '2027-01-05', endDate: '2027-01-11', reason: 'illness' };

async function listStatuses(context) {
  return (await requirePlan(context)).sessions.slice(0, 6).map(({ status }) => status);
}

describe('move', () => {
  it('offers the free days within 6 days, from today', async () => {
    const context = await createFixedPlan();

    const actual = await loadMoveDates(toQueryContext(context), (await findSession(context, '2027-01-07')).id);

    expect(actual).toEqual(['2027-01-06', '2027-01-08', '2027-01-10', '2027-01-13']);
  });

  it('changes the date, and keeps the session in its week', async () => {
    const context = await createFixedPlan();

    await moveSession(context, { sessionId: (await findSession(context, '2027-01-07')).id, date: '2027-01-13' });

    expect(await findSession(context, '2027-01-07')).toMatchObject({ date: '2027-01-13', week: 1 });
  });

  it.each(['2027-01-15', '2027-01-09', '2027-01-03', 'soon'])('refuses the date %s', async (date) => {
    const context = await createFixedPlan();
    const { id: sessionId } = await findSession(context, '2027-01-07');

    await expect(moveSession(context, { sessionId, date })).rejects.toMatchObject({ code: 'date_unavailable' });
  });

  it('refuses a started session', async () => {
    const context = await createFixedPlan();
    const { sessionId } = await startSession(context, (await findSession(context, '2027-01-04')).id);

    await expect(moveSession(context, { sessionId, date: '2027-01-06' })).rejects.toMatchObject({
      code: 'session_started',
    });
  });

  it('does not revise the cut of the session', async () => {
    const context = await createFixedPlan();
    await performNext(context, 9, 9);

    const actual = await moveSession(context, {
      sessionId: (await findSession(context, '2027-01-11')).id,
      date: '2027-01-15',
    });

    expect(actual.map(({ rule }) => rule)).toEqual(['reschedule']);
  });
});

describe('early start', () => {
  it('lets the first session start at once, and logs it', async () => {
    const context = await createFixedPlan({ startDate: '2027-01-06' });

    const actual = await startSession(context, (await requirePlan(context)).nextSession.id);

    expect(actual).toMatchObject({ date: '2027-01-06', plannedDate: '2027-01-07' });
    expect((await listEntries(context, 'reschedule'))[0].adjustment.explanation.code).toBe('session_started_early');
  });

  it('refuses a distant session', async () => {
    const context = await createFixedPlan();
    const { id } = await findSession(context, '2027-02-01');

    await expect(startSession(context, id)).rejects.toMatchObject({ code: 'date_unavailable' });
  });

  it('is undone when the empty session is discarded', async () => {
    const context = await createFixedPlan();
    const { sessionId } = await startSession(context, (await findSession(context, '2027-01-05')).id);

    await discardSession(context, sessionId);

    expect(await findSession(context, '2027-01-05')).toMatchObject({ date: '2027-01-05', status: 'planned' });
  });
});

describe('skip', () => {
  it('changes no other session, since missed sessions are not made up', async () => {
    const context = await createFixedPlan();

    const actual = await skipSession(context, (await findSession(context, '2027-01-05')).id);

    expect(actual.flatMap(({ planChanges }) => planChanges)).toMatchObject([{ date: '2027-01-05', after: 'skipped' }]);
  });

  it('can be undone', async () => {
    const context = await createFixedPlan();
    const { id } = await findSession(context, '2027-01-05');
    await skipSession(context, id);

    await restoreSession(context, id);

    expect((await findSession(context, '2027-01-05')).status).toBe('planned');
  });
});

describe('pause', () => {
  it('marks its days as rest', async () => {
    const context = await createFixedPlan();

    await pausePlan(context, PAUSE);

    expect(await listStatuses(context)).toEqual(['planned', 'paused', 'paused', 'paused', 'paused', 'planned']);
    expect((await findPlanWeek(context, 1)).setCount).toBe(15);
  });

  it('gives today and the later days back when it ends early', async () => {
    const context = await createFixedPlan();
    const [{ scopeKey }] = await pausePlan(context, PAUSE);
    context.clock.setDate('2027-01-09');

    await endPause(context, scopeKey);

    expect(await listStatuses(context)).toEqual(['missed', 'paused', 'paused', 'planned', 'planned', 'planned']);
  });

  it('releases a session that is moved out of it', async () => {
    const context = await createFixedPlan();
    await pausePlan(context, PAUSE);

    await moveSession(context, { sessionId: (await findSession(context, '2027-01-09')).id, date: '2027-01-13' });

    expect((await findSession(context, '2027-01-09')).status).toBe('planned');
  });

  it.each([
    ['ends before it starts', { startDate: '2027-01-20', endDate: '2027-01-19' }, 'invalid_input'],
    ['overlaps another', { startDate: '2027-01-11', endDate: '2027-01-19' }, 'date_unavailable'],
  ])('refuses one that %s', async (_name, dates, code) => {
    const context = await createFixedPlan();
    await pausePlan(context, PAUSE);

    await expect(pausePlan(context, { ...PAUSE, ...dates })).rejects.toMatchObject({ code });
  });
});

describe('previewCommand', () => {
  it('returns the effect of a command', async () => {
    const context = await createFixedPlan();

    const { adjustments, planBefore, planAfter } = await previewCommand(context, (dryRun) => pausePlan(dryRun, PAUSE));

    expect(adjustments.map(({ explanation }) => explanation.code)).toEqual(['plan_paused']);
    expect([planBefore.weeks[0].setCount, planAfter.weeks[0].setCount]).toEqual([60, 15]);
  });

  it('stores nothing', async () => {
    const context = await createFixedPlan();
    const expected = await requirePlan(context);

    await previewCommand(context, (dryRun) => pausePlan(dryRun, PAUSE));

    expect(await requirePlan(context)).toEqual(expected);
  });
});
