import { addDays, listDates, toCalendarDate } from '@/domain/calendar';
import { createNaturalId, createRandomId } from '@/domain/recordId';
import { saveHabit, setHabitCompletion } from '@/features/habits/commands';
import { writeBodyWeight } from '@/features/profile/commands';
import { pausePlan, recordGoalResult, startSession } from '@/features/training/commands';
import type { TestContext } from '@/testing/createTestContext';
import { performSession, requirePlan, type SessionOutcome } from '@/testing/trainingDriver';
import type { DevScenario } from './scenario';

const HISTORY_DAY_COUNT = 24;
const HABITS = [
  { name: 'Stretch for 10 minutes', targetPerWeek: 7, dayStep: 1 },
  { name: 'Walk after lunch', targetPerWeek: 3, dayStep: 2 },
];
/** Oldest first, five days apart. */
const BODY_KILOGRAMS = [78.2, 78.1, 78.6, 78.8, 78.7, 79.2];

async function addHabitsAndWeights(context: TestContext): Promise<void> {
  const today = toCalendarDate(context.clock.getNow());
  for (const { dayStep, ...habit } of HABITS) {
    const id = createNaturalId('habit', habit.name);
    await saveHabit(context, { id, ...habit });
    const dates = listDates(addDays(today, -HISTORY_DAY_COUNT), addDays(today, dayStep === 1 ? -1 : 0));
    for (const date of dates.filter((_, index) => index % dayStep === 0)) {
      await setHabitCompletion(context, { habitId: id, date, isCompleted: true });
    }
  }
  await context.database.runTransaction(async (transaction) => {
    for (const [index, value] of BODY_KILOGRAMS.entries()) {
      await writeBodyWeight(transaction, addDays(today, 5 * (index + 1 - BODY_KILOGRAMS.length)), {
        value,
        unit: 'kg',
      });
    }
  });
}

/** Stores a habit whose name React cannot render, which makes Today and the habit list throw. Load it offline. */
async function addUnrenderableHabit({ database, clock }: TestContext): Promise<void> {
  const habit = { id: createRandomId(), name: {} as string, targetPerWeek: 1, createdAt: clock.getNow().toISOString() };
  await database.runTransaction((transaction) => transaction.saveRecord('habit', habit));
}

async function pauseForTravel(context: TestContext): Promise<void> {
  const startDate = toCalendarDate(context.clock.getNow());
  await pausePlan(context, { startDate, endDate: addDays(startDate, 4), reason: 'travel' });
}

async function startNextSession(context: TestContext): Promise<void> {
  const { nextSession } = await requirePlan(context);
  if (nextSession) await startSession(context, nextSession.id);
}

async function performNextSession(context: TestContext, outcome?: unknown): Promise<void> {
  const plan = await requirePlan(context);
  const session = plan.inProgressSession ?? plan.nextSession;
  if (session) await performSession(context, session, outcome as SessionOutcome | undefined);
}

export const PROGRESS_SCENARIOS: readonly DevScenario[] = [
  { id: 'habitsAndWeights', label: 'Add habits and body weights', isAddOn: true, run: addHabitsAndWeights },
  { id: 'nextSessionPerformed', label: 'Perform the next session', isAddOn: true, run: performNextSession },
  { id: 'nextSessionStarted', isAddOn: true, run: startNextSession },
  { id: 'travelPause', isAddOn: true, run: pauseForTravel },
  { id: 'goalCompleted', isAddOn: true, run: (context) => recordGoalResult(context, {}) },
  { id: 'unrenderableHabit', isAddOn: true, run: addUnrenderableHabit },
];
