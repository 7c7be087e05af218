import type { BaselineSession, RaceDetails } from '@/api/schema.gen';
import { getExercise } from '@/catalog/exercises';
import { createPlanRequest, createSampledPlan, listViolations, samplePlanRequests } from '@/testing/planFixtures';

import { countDaysBetween } from '../../calendar';
import { sumBy } from '../../collections';
import { calculateIntervalMinutes } from '../endurance';

const PLANS = samplePlanRequests(['race'], 600).map(createSampledPlan);
const HALF_MARATHON: RaceDetails = { distance: 'half_marathon', weeklyMinutes: 150, longestRunMinutes: 60 };

const getMinutes = ({ endurance }: BaselineSession) => endurance?.minutes ?? 0;
const isQuality = ({ endurance }: BaselineSession) => Boolean(endurance?.intervals) && endurance?.kind !== 'run_walk';
const isLong = ({ titleCode }: BaselineSession) => titleCode === 'long_run';

function countHardSeconds({ endurance }: BaselineSession) {
  return endurance!.intervals!.repeatCount * endurance!.intervals!.workSeconds;
}

describe('race plans', () => {
  it('keeps a week within 110% of the highest full week before it', () => {
    const actual = listViolations(PLANS, ({ weeks }) => {
      const totals = weeks
        .slice(weeks.findIndex(({ isFull }) => isFull))
        .map(({ sessions }) => sumBy(sessions, getMinutes));
      return totals.every((total, index) => index === 0 || total * 100 <= Math.max(...totals.slice(0, index)) * 110);
    });

    expect(actual).toEqual([]);
  });

  it('starts at the current weekly minutes at most, or at 15 minutes a run', () => {
    const actual = listViolations(PLANS, ({ weeks, goal }) => {
      const maximum = Math.max(goal.race!.weeklyMinutes, 5 + 15 * goal.weekdays.length);
      return sumBy(weeks.find(({ week }) => week === 1)!.sessions, getMinutes) <= maximum;
    });

    expect(actual).toEqual([]);
  });

  it('lengthens the longest run by at most 10 minutes', () => {
    const actual = listViolations(PLANS, ({ plan }) => {
      const lengths = plan.sessions.filter(isLong).map(getMinutes);
      return lengths.every((minutes, index) => index === 0 || minutes <= Math.max(...lengths.slice(0, index)) + 10);
    });

    expect(actual).toEqual([]);
  });

  it('keeps at least 80% of every week easy', () => {
    const actual = listViolations(PLANS, ({ weeks }) =>
      weeks.every(
        ({ sessions }) => sumBy(sessions.filter(isQuality), countHardSeconds) * 5 <= sumBy(sessions, getMinutes) * 60,
      ),
    );

    expect(actual).toEqual([]);
  });

  it('never puts two hard days in a row', () => {
    const actual = listViolations(PLANS, ({ plan }) => {
      const dates = plan.sessions
        .filter((session) => isLong(session) || isQuality(session) || session.event)
        .map(({ date }) => date);
      return dates.every((date, index) => index === 0 || countDaysBetween(dates[index - 1]!, date) > 1);
    });

    expect(actual).toEqual([]);
  });

  it('makes every fourth base or build week at most 80% of the highest before it', () => {
    const actual = listViolations(PLANS, ({ weeks }) => {
      const totals = weeks.map(({ sessions }) => sumBy(sessions, getMinutes));
      return weeks.every(
        ({ week, phase }, index) =>
          week === 0 ||
          week % 4 !== 0 ||
          phase === 'peak' ||
          phase === 'taper' ||
          totals[index]! * 100 <= Math.max(...totals.slice(0, index)) * 80,
      );
    });

    expect(actual).toEqual([]);
  });

  it('has one long run and the quality runs of its day count in each full week before the taper', () => {
    const actual = listViolations(
      PLANS.filter(({ athlete }) => athlete.experience !== 'novice'),
      ({ weeks, goal, athlete }) => {
        const dayCount = goal.weekdays.length;
        const qualityCount = Number(dayCount >= 3) + Number(dayCount >= 5 && athlete.experience === 'advanced');
        return weeks
          .filter(({ isFull, endDate }) => isFull && countDaysBetween(endDate, goal.targetDate) > 5)
          .every(
            ({ sessions }) =>
              sessions.filter(isLong).length === 1 && sessions.filter(isQuality).length === qualityCount,
          );
      },
    );

    expect(actual).toEqual([]);
  });

  it('adds each interval run up to its minutes', () => {
    const actual = listViolations(PLANS, ({ plan }) =>
      plan.sessions.every(({ endurance }) => {
        const intervals = endurance?.intervals;
        return (
          !intervals || (intervals.coolDownMinutes >= 0 && calculateIntervalMinutes(intervals) === endurance.minutes)
        );
      }),
    );

    expect(actual).toEqual([]);
  });

  it('starts novices with run-walk intervals', () => {
    const actual = listViolations(
      PLANS.filter(({ athlete }) => athlete.experience === 'novice'),
      ({ weeks }) =>
        weeks
          .filter(({ week }) => week <= 1)
          .every(({ sessions }) => sessions.every(({ endurance }) => endurance?.kind === 'run_walk')),
    );

    expect(actual).toEqual([]);
  });

  it('opens each strength block with a squat or split squat, and has none in the last five days', () => {
    const actual = listViolations(PLANS, ({ plan, goal }) =>
      plan.sessions.every(
        ({ date, exercises: [first] }) =>
          !first || (getExercise(first.exerciseId).id.includes('squat') && countDaysBetween(date, goal.targetDate) > 5),
      ),
    );

    expect(actual).toEqual([]);
  });

  it('reaches the longest-run target when the caps allow it', () => {
    const { plan } = createSampledPlan(createPlanRequest({ type: 'race', race: HALF_MARATHON }));

    expect(Math.max(...plan.sessions.map(getMinutes))).toBe(120);
  });

  it('warns a novice of a tight marathon', () => {
    const race = { ...HALF_MARATHON, distance: 'marathon' } as const;
    const request = createPlanRequest({ type: 'race', race, weekdays: [2, 4, 7] }, { experience: 'novice' });

    expect(createSampledPlan(request).plan.notices).toEqual([
      'race_timeline_tight',
      'race_days_few',
      'long_run_exceeds_session',
      'long_run_below_target',
    ]);
  });

  it('starts from the stated fitness in the week that a goal edit reported it', () => {
    const race = { ...HALF_MARATHON, reportedDate: '2027-02-10' };

    const { sessions } = createSampledPlan(createPlanRequest({ type: 'race', race })).weeks[5]!;

    expect(sumBy(sessions, getMinutes)).toBe(150);
  });
});
