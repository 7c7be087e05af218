import fc from 'fast-check';
import { bodyAreaValues, equipmentValues, goalTypeValues, type GoalSettings } from '@/api/schema.gen';
import { toQueryContext } from '@/database';
import type { PlanSession, PlanView } from '@/domain/adaptation/planView';
import { listExerciseIds } from '@/domain/adaptation/substitutes';
import { addDays } from '@/domain/calendar';
import { createNaturalId } from '@/domain/recordId';
import * as commands from '@/features/training/commands';
import { runWithRules } from '@/features/training/evaluation';
import { loadMoveDates, loadSession, loadSwapOptions } from '@/features/training/queries';
import { TrainingError } from '@/features/training/TrainingError';
import type { TestContext } from './createTestContext';
import { logPrescribedSets, performSession, requirePlan } from './trainingDriver';

// Random user behaviour for property tests.

const rating = fc.integer({ min: 1, max: 10 });
const painAreas = fc.subarray([...bodyAreaValues], { minLength: 1, maxLength: 2 });
const weekdays = fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 2, maxLength: 6 });

const parametersArbitrary = fc.record({
  /** Selects a session, an exercise or a date among the candidates. */
  index: fc.nat(50),
  dayCount: fc.integer({ min: 1, max: 16 }),
  ratings: fc.record({
    effort: fc.constantFrom(5, 7, 9, 9, 10),
    pain: fc.constantFrom(1, 1, 1, 1, 3, 5, 8),
    painAreas,
    energy: rating,
    sleep: fc.constantFrom(2, 3, 7, 8, 9),
  }),
  missedReps: fc.array(fc.nat(2), { maxLength: 3 }),
  weekdays,
  equipment: fc.subarray([...equipmentValues]),
});

type ActionParameters = typeof parametersArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Step = ActionParameters & { context: TestContext; plan: PlanView; today: string };

/** Calls `consume` with the item of `items` that `index` selects, if there is one. */
async function withItem<Item>(
  items: readonly Item[],
  index: number,
  consume: (item: Item) => Promise<unknown>,
): Promise<void> {
  const item = items[index % items.length];
  if (item !== undefined) await consume(item);
}

function listUpcoming({ sessions }: PlanView): PlanSession[] {
  return sessions.filter(({ status }) => status === 'planned' || status === 'in_progress').slice(0, 4);
}

function listStarted({ sessions }: PlanView): PlanSession[] {
  return sessions.filter(({ log }) => log);
}

const ACTIONS = {
  perform: ({ context, plan, ratings, missedReps }) =>
    withItem(listUpcoming(plan), 0, (session) => performSession(context, session, { ...ratings, missedReps })),
  performUnrated: ({ context, plan }) =>
    withItem(listUpcoming(plan), 0, (session) => performSession(context, session, { effort: null })),
  performToday: ({ context, plan, today, index, ratings }) => {
    const missedSessions = plan.sessions.filter(({ status }) => status === 'missed').slice(-1);
    return withItem([...missedSessions, ...listUpcoming(plan)], index, ({ id }) =>
      performSession(context, { id, date: today }, ratings),
    );
  },
  start: ({ context, plan }) => withItem(listUpcoming(plan), 0, ({ id }) => commands.startSession(context, id)),
  discard: ({ context, plan }) => withItem(listUpcoming(plan), 0, ({ id }) => commands.discardSession(context, id)),
  advanceDate: ({ context, today, dayCount }) => {
    context.clock.setDate(addDays(today, dayCount));
    return runWithRules(context, async () => {});
  },
  editCheckIn: ({ context, plan, index, ratings }) =>
    withItem(listStarted(plan), index, ({ id }) => commands.saveCheckIn(context, { ...ratings, sessionId: id })),
  deleteCheckIn: ({ context, plan, index }) =>
    withItem(listStarted(plan), index, ({ id }) => commands.deleteCheckIn(context, id)),
  deleteSet: ({ context, plan, index }) =>
    withItem(listStarted(plan), index, async ({ id }) => {
      const detail = await loadSession(toQueryContext(context), id);
      await withItem(detail?.sets ?? [], index, (set) => commands.deleteSet(context, set.id));
    }),
  reportPain: ({ context, ratings }) => commands.reportPain(context, { pain: 6, painAreas: ratings.painAreas }),
  skip: ({ context, plan, index }) =>
    withItem(listUpcoming(plan), index, ({ id }) => commands.skipSession(context, id)),
  move: ({ context, plan, index, dayCount }) => {
    const candidates = [...plan.sessions.filter(({ status }) => status === 'missed').slice(-1), ...listUpcoming(plan)];
    return withItem(candidates, index, async ({ id: sessionId }) =>
      withItem(await loadMoveDates(toQueryContext(context), sessionId), dayCount, (date) =>
        commands.moveSession(context, { sessionId, date }),
      ),
    );
  },
  restore: ({ context, plan, index }) =>
    withItem(
      plan.sessions.filter(({ status, date, originalDate }) => status === 'skipped' || date !== originalDate),
      index,
      ({ id }) => commands.restoreSession(context, id),
    ),
  pause: ({ context, today, index, dayCount }) => {
    const startDate = addDays(today, (index % 5) - 2);
    return commands.pausePlan(context, { startDate, endDate: addDays(startDate, dayCount), reason: 'travel' });
  },
  endPause: ({ context, plan, index }) => withItem(plan.pauses, index, ({ id }) => commands.endPause(context, id)),
  swap: ({ context, plan, index, dayCount }) =>
    withItem(listUpcoming(plan), index, ({ id: sessionId, prescription }) =>
      withItem(listExerciseIds(prescription), dayCount, async (exerciseId) =>
        withItem(
          await loadSwapOptions(toQueryContext(context), { sessionId, exerciseId }),
          index,
          ({ id: replacementId }) =>
            commands.swapExercise(context, {
              sessionId,
              exerciseId,
              replacementId,
              scope: index % 3 ? 'from_now_on' : 'session',
            }),
        ),
      ),
    ),
  performEmergency: async ({ context, ratings }) => {
    const log = await commands.startEmergencyRoutine(context);
    await logPrescribedSets(context, log);
    await commands.saveCheckIn(context, { ...ratings, sessionId: log.sessionId });
  },
  saveMorningCheck: ({ context, today, ratings: { energy, sleep } }) =>
    runWithRules(context, (transaction) =>
      transaction.saveRecord('morningCheck', {
        id: createNaturalId('morningCheck', today),
        date: today,
        createdAt: context.clock.getNow().toISOString(),
        energy,
        sleep,
      }),
    ),
  keepPlanned: ({ context, plan }) =>
    withItem(plan.todaySessions, 0, ({ id }) => commands.keepPlannedSession(context, id)),
  editGoal: ({ context, plan, today, dayCount, weekdays, equipment }) => {
    const targetDate = dayCount > 8 ? addDays(today, 30 + dayCount) : plan.goal.targetDate;
    return commands.editGoal(context, { goal: { ...plan.baseline.goalSettings, targetDate, weekdays }, equipment });
  },
} satisfies Record<string, (step: Step) => Promise<unknown>>;

type ActionName = keyof typeof ACTIONS;
export type TrainingAction = ActionParameters & { name: ActionName };

const actionName = fc.oneof(
  { weight: 2, arbitrary: fc.constantFrom<ActionName>('perform', 'perform', 'perform', 'advanceDate') },
  { weight: 3, arbitrary: fc.constantFrom(...(Object.keys(ACTIONS) as ActionName[])) },
);

export const actionArbitrary: fc.Arbitrary<TrainingAction> = fc
  .tuple(actionName, parametersArbitrary)
  .map(([name, parameters]) => ({ ...parameters, name }));

export const goalArbitrary: fc.Arbitrary<Partial<GoalSettings>> = fc.record({
  type: fc.constantFrom(...goalTypeValues),
  targetDate: fc.integer({ min: 42, max: 100 }).map((dayCount) => addDays('2027-01-04', dayCount)),
  weekdays,
  sessionMinutes: fc.constant(30),
  race: fc.constant({ distance: '10k', weeklyMinutes: 60, longestRunMinutes: 30 } as const),
});

/** Runs `action`. A refusal is a valid outcome, since the action does not check its preconditions. */
export async function runAction(context: TestContext, action: TrainingAction): Promise<void> {
  context.clock.advance(1000);
  try {
    await ACTIONS[action.name]({
      ...action,
      context,
      plan: await requirePlan(context),
      today: toQueryContext(context).today,
    });
  } catch (error) {
    if (!(error instanceof TrainingError)) throw error;
    // The action may have changed the date, which the app answers with an evaluation.
    await runWithRules(context, async () => {});
  }
}
