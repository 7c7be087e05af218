import fc from 'fast-check';
import { bodyAreaValues, equipmentValues, experienceValues, goalTypeValues, unitSystemValues } from '@/api/schema.gen';
import { getExercise } from '@/catalog/exercises';
import { addDays } from '@/domain/calendar';
import { groupBy, sumBy } from '@/domain/collections';
import { isRun } from '@/domain/plan/endurance';
import { toGrams } from '@/domain/units';
import { createTestContext } from '@/testing/createTestContext';
import { createTestPlan, performSession, requirePlan } from '@/testing/trainingDriver';
import { listWordingDefects } from '@/testing/wordingDefects';
import { evaluatePlan } from '../commands';

// A longer search: ATHLETE_SEED=7 npx jest athletes
const SEED = Number(process.env.ATHLETE_SEED ?? 1);
const START_DATE = '2027-01-07';

/** Each returns a session's outcome, or null for an absence, from a number from 0 to 99 and the session's week. */
const BEHAVIOURS = {
  steady: () => ({ effort: 7 }),
  overreaching: (roll) => ({
    effort: roll < 70 ? 9 : 7,
    missedReps: roll < 30 ? [1, 2, 2, 2] : [],
    energy: 4,
    sleep: 3 + (roll % 4),
  }),
  injured: (roll, week) => (week < 3 && roll < 60 ? { pain: 6, painAreas: [bodyAreaValues[roll % 8], 'knee'] } : {}),
  absent: (roll, week) => (roll < 25 || week % 7 === 2 || week % 7 === 3 ? null : {}),
};

const WEEK_COUNTS = [4, 12, 9, 6];

// Every behaviour meets every goal type, and one athlete trains for a whole year.
const ATHLETES = [
  ...Object.keys(BEHAVIOURS).flatMap((behaviour, row) =>
    goalTypeValues.map((type, column) => ({ behaviour, type, weekCount: WEEK_COUNTS[(row + column) % 4] })),
  ),
  { behaviour: 'steady', type: 'strength', weekCount: 52 },
];

const setupArbitrary = fc.record({
  weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 2, maxLength: 4 }),
  experience: fc.constantFrom(...experienceValues),
  units: fc.constantFrom(...unitSystemValues),
  equipment: fc.constantFrom([...equipmentValues], [...equipmentValues], ['dumbbell', 'bench'], []),
  rolls: fc.array(fc.noBias(fc.nat(99)), { minLength: 97, maxLength: 97 }),
});

async function runAthlete({ behaviour, type, weekCount }, { weekdays, rolls, ...settings }) {
  const context = await createTestContext({ date: START_DATE });
  const race = { distance: '10k', weeklyMinutes: 60, longestRunMinutes: 30 };
  const targetDate = addDays(START_DATE, weekCount * 7);
  const goal = { type, race, targetDate, sessionMinutes: 30, weekdays: weekCount === 52 ? [1, 4] : weekdays };
  const { sessions } = await createTestPlan(context, goal, settings);
  for (const [index, { id, week }] of sessions.entries()) {
    const outcome = BEHAVIOURS[behaviour](rolls[index % rolls.length], week);
    const session = outcome && (await requirePlan(context)).sessions.find((other) => other.id === id);
    if (session?.status === 'planned' && !session.prescription.event) await performSession(context, session, outcome);
  }
  context.clock.setDate(targetDate);
  await evaluatePlan(context);
  return { plan: await requirePlan(context), adjustments: await context.database.listRecords('adjustment') };
}

function listRestrictedAreas(plan, session) {
  return plan.sessions
    .filter(({ checkIn, date }) => checkIn?.pain >= 4 && date < session.date && session.date <= addDays(date, 7))
    .flatMap(({ checkIn }) => checkIn.painAreas);
}

function countRunMinutes(week) {
  return sumBy(week.sessions.map(({ prescription }) => prescription.endurance).filter(isRun), ({ minutes }) => minutes);
}

/** Lists the exercises whose prescription stayed the same from one heavy day to the next, although it could rise. */
function listStalledExerciseIds(plan) {
  const slots = plan.sessions
    .flatMap(({ prescription }) => prescription.exercises)
    .filter((slot) => slot.load && !slot.loadPercent);
  return [...groupBy(slots, ({ exerciseId }) => exerciseId)].flatMap(([exerciseId, performances]) => {
    const hasStalled = performances.slice(1).some((slot, index) => {
      const previous = performances[index];
      const isSameOrLower = toGrams(slot.load) <= toGrams(previous.load) && slot.target <= previous.target;
      const isAtMaximum = slot.loadCause?.reason === 'held_at_maximum';
      return slot.baseTarget === previous.baseTarget && isSameOrLower && !isAtMaximum;
    });
    return hasStalled ? [exerciseId] : [];
  });
}

const setups = fc.sample(setupArbitrary, { seed: SEED, numRuns: ATHLETES.length });

describe.each(ATHLETES.map((athlete, index) => ({ ...athlete, setup: setups[index] })))(
  'a $behaviour athlete with a $weekCount-week $type goal',
  (athlete) => {
    let plan, adjustments, slots;

    beforeAll(async () => {
      ({ plan, adjustments } = await runAthlete(athlete, athlete.setup));
      slots = plan.sessions.flatMap(({ prescription }) => prescription.exercises);
    });

    it('is never prescribed a restricted exercise', () => {
      const actual = plan.sessions.flatMap((session) => {
        const { endurance, exercises } = session.prescription;
        const restrictedAreas = listRestrictedAreas(plan, session);
        return [...exercises, ...(endurance ? [endurance] : [])].filter(({ exerciseId }) =>
          getExercise(exerciseId).stressedAreas.some((area) => restrictedAreas.includes(area)),
        );
      });

      expect(actual).toEqual([]);
    });

    it('has at least one set of every exercise', () => {
      expect(slots.filter(({ setCount }) => setCount < 1)).toEqual([]);
    });

    it('has a positive load for every loaded exercise', () => {
      const loadedSlots = slots.filter(
        ({ exerciseId }) => !['bodyweight', 'band'].includes(getExercise(exerciseId).loadType),
      );

      expect(loadedSlots.filter(({ load }) => !(load?.value > 0))).toEqual([]);
    });

    it('has an empty session only under a restriction', () => {
      const emptySessions = plan.sessions.filter(({ status }) => status === 'rest');

      expect(emptySessions.filter((session) => listRestrictedAreas(plan, session).length === 0)).toEqual([]);
    });

    it('has an entry for every session that differs from its baseline', () => {
      const summarize = ({ exercises, endurance }) =>
        JSON.stringify([exercises.map(({ exerciseId, setCount }) => [exerciseId, setCount]), endurance]);
      const changedSessions = plan.sessions.filter(
        ({ baseline, prescription }) => summarize(baseline) !== summarize(prescription),
      );

      expect(changedSessions.filter((session) => session.adjustments.length === 0)).toEqual([]);
    });

    it('has trigger data and evidence in every entry', () => {
      const actual = adjustments.filter(
        ({ triggerData: { sources, causeDate }, evidenceRef, explanation }) =>
          !evidenceRef || !(sources[0].role === 'cause' || causeDate || explanation.code === 'reversed'),
      );

      expect(actual).toEqual([]);
    });

    it('has an explanation in both languages for every entry', () => {
      expect(listWordingDefects(adjustments, plan)).toEqual([]);
    });

    if (athlete.behaviour === 'steady') {
      it('stalls on no load', () => {
        expect(listStalledExerciseIds(plan)).toEqual([]);
      });

      it('has no week reduced', () => {
        expect(
          plan.weeks.filter((week) => week.setCount + week.minutes !== week.baselineSetCount + week.baselineMinutes),
        ).toEqual([]);
      });
    }

    if (athlete.behaviour === 'injured' && athlete.type === 'race') {
      it('runs more again after the injury and the short first week', () => {
        const laterWeeks = plan.weeks.filter(({ week, phase }) => week > 3 && phase !== 'taper');

        expect(Math.max(...laterWeeks.map(countRunMinutes))).toBeGreaterThan(countRunMinutes(laterWeeks[0]));
      });
    }
  },
);
