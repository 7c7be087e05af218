import { toQueryContext } from '@/database';
import { createTestContext } from '@/testing/createTestContext';
import { createTestPlan, performSession, requirePlan } from '@/testing/trainingDriver';
import {
  ACHIEVEMENT_ENTITY_TYPES,
  dismissCelebration,
  loadBadges,
  loadCelebration,
  recordAchievements,
} from './achievements';
import { loadStreakLength, loadTrainingDays } from './streakQueries';

const entityTypes = new Set(ACHIEVEMENT_ENTITY_TYPES);
let context;
let sessions;

async function performSessions(startIndex, endIndex) {
  for (const session of sessions.slice(startIndex, endIndex)) await performSession(context, session);
}

const recordChange = (origin = 'local') =>
  recordAchievements(context, { entityTypes, hasSavedRows: origin === 'local', hasPulledRows: origin === 'remote' });

beforeEach(async () => {
  context = await createTestContext();
  ({ sessions } = await createTestPlan(context));
});

describe('recordAchievements', () => {
  it('celebrates the first session', async () => {
    await performSessions(0, 1);

    await recordChange();

    expect(await loadCelebration(toQueryContext(context))).toEqual({ level: null, badgeCodes: ['first_session'] });
  });

  it('does not celebrate a badge again', async () => {
    await performSessions(0, 1);
    await recordChange();
    await dismissCelebration(context);

    await recordChange();

    expect(await loadCelebration(toQueryContext(context))).toBeNull();
  });

  it('celebrates level 2 after the ninth rated session', async () => {
    await recordChange();
    await performSessions(0, 9);

    await recordChange();

    expect(await loadCelebration(toQueryContext(context))).toMatchObject({ level: 2 });
  });

  it('does not celebrate the level of a restored account', async () => {
    await performSessions(0, 9);

    await recordChange();

    expect(await loadCelebration(toQueryContext(context))).toMatchObject({ level: null });
  });

  it('does not celebrate a level that arrived from another phone', async () => {
    await recordChange();
    await performSessions(0, 9);
    await recordChange('remote');

    await recordChange();

    expect(await loadCelebration(toQueryContext(context))).toMatchObject({ level: null });
  });
});

describe('loadBadges', () => {
  it('reports progress toward a locked badge', async () => {
    await performSessions(0, 2);

    const actual = (await loadBadges(toQueryContext(context))).find(
      ({ definition }) => definition.code === 'sessions_10',
    );

    expect(actual).toMatchObject({ earnedAt: null, value: 2 });
  });
});

describe('loadTrainingDays with cached earlier goals', () => {
  beforeEach(async () => {
    await performSessions(0, 1);
    context.clock.setDate('2027-01-06');
    await createTestPlan(context, { weekdays: [3, 5] });
    await recordChange();
  });

  it('includes the days of an earlier goal', async () => {
    expect((await loadTrainingDays(toQueryContext(context))).get(sessions[0].date)).toBe('trained');
  });

  it('follows a later change to an earlier goal', async () => {
    const [log] = await context.database.listRecords('sessionLog');

    await context.database.runTransaction((transaction) => transaction.deleteRecord('sessionLog', log.id));

    expect((await loadTrainingDays(toQueryContext(context))).get(sessions[0].date)).toBe('missed');
  });
});

describe.each(['cached', 'not cached'])('loadStreakLength with earlier goals %s', (cacheState) => {
  async function trainTwiceUnderNewGoal(startDate) {
    context.clock.setDate(startDate);
    ({ sessions } = await createTestPlan(context, { weekdays: [3, 5] }));
    if (cacheState === 'cached') await recordChange();
    await performSessions(0, 2);
    return loadStreakLength(toQueryContext(context), await requirePlan(context));
  }

  it("continues, without counting the old goal's remaining sessions as missed", async () => {
    await performSessions(0, 2);

    expect(await trainTwiceUnderNewGoal('2027-01-06')).toBe(4);
  });

  it('restarts after a day missed under the old goal', async () => {
    await performSessions(0, 1);

    expect(await trainTwiceUnderNewGoal('2027-01-06')).toBe(2);
  });
});
