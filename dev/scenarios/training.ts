import type { CalendarDate } from '@/domain/calendar';
import { evaluatePlan } from '@/features/training/commands';
import type { TestContext } from '@/testing/createTestContext';
import { replayScenario } from '../simulator/replayScenario';
import { parseScenario, type ScenarioInput } from '../simulator/scenarioSchema';
import type { DevScenario } from './scenario';

/** A simulator scenario, and the date on which the app continues. That defaults to the date of the last item. */
export type ReplayOptions = ScenarioInput & { today?: CalendarDate };
type Items = NonNullable<ScenarioInput['sessions']>;

const START_DATE = '2027-01-04';

async function replay(context: TestContext, { today, ...scenario }: ReplayOptions): Promise<void> {
  await replayScenario(context, parseScenario(scenario));
  if (today) context.clock.setDate(today);
  await evaluatePlan(context);
}

/** Returns `count` uneventful sessions with some variety in their ratings. */
function listSteadyItems(count: number): Items {
  return Array.from({ length: count }, (_, index) => ({
    effort: 6 + (index % 3),
    energy: 7 + (index % 2),
    sleep: 8 - (index % 3),
    missedReps: index % 5 === 3 ? [0, 1] : [],
  }));
}

/** `overrides.profile` replaces profile values, for example to use pounds. */
function defineScenario(id: string, label: string, options: ReplayOptions): DevScenario {
  return {
    id,
    label,
    run(context, overrides) {
      const profile = { ...options.profile, ...(overrides as Partial<ReplayOptions> | undefined)?.profile };
      return replay(context, { ...options, profile });
    },
  };
}

export const TRAINING_SCENARIOS: readonly DevScenario[] = [
  defineScenario('week6', 'Week 6 with history', {
    startDate: START_DATE,
    goal: { type: 'muscle_gain', targetDate: '2027-04-25', weekdays: [1, 2, 4, 6] },
    sessions: [
      ...listSteadyItems(6),
      { skip: true },
      ...listSteadyItems(3),
      // This pair, in week 3, cuts week 4.
      { effort: 9, missedReps: [0, 1, 2] },
      { effort: 10, missedReps: [1, 2, 2, 2] },
      ...listSteadyItems(6),
      // This restriction lasts through Thursday of week 6.
      { effort: 7, pain: 5, painAreaCodes: ['knee'] },
      { effort: 7 },
      // A second 9 today cuts week 7.
      { effort: 9 },
    ],
    today: '2027-02-09',
  }),
  defineScenario('freshStrength', 'New strength plan', {
    startDate: START_DATE,
    goal: { type: 'strength', targetDate: '2027-03-28', weekdays: [1, 3, 5] },
  }),
  defineScenario('raceMidway', 'Half marathon, week 7', {
    startDate: START_DATE,
    goal: { type: 'race', raceDistance: 'half_marathon', targetDate: '2027-03-28', weekdays: [2, 4, 6, 7] },
    profile: { sex: 'female', heightCm: 166, weightKg: 61 },
    sessions: listSteadyItems(25),
    today: '2027-02-18',
  }),
  defineScenario('raceDay', 'Goal day: 10K race', {
    startDate: START_DATE,
    goal: { type: 'race', raceDistance: '10k', targetDate: '2027-02-07', weekdays: [1, 3, 5] },
    sessions: listSteadyItems(15),
    today: '2027-02-07',
  }),
  defineScenario('strengthTestDay', 'Goal day: strength test', {
    startDate: START_DATE,
    goal: { type: 'strength', targetDate: '2027-02-07', weekdays: [1, 4] },
    sessions: listSteadyItems(10),
    today: '2027-02-07',
  }),
  { id: 'replay', run: (context, options) => replay(context, options as ReplayOptions) },
];
