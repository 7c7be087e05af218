import { toQueryContext } from '@/database';
import { addDays, listDates } from '@/domain/calendar';
import { createRandomId } from '@/domain/recordId';
import { createTestContext } from '@/testing/createTestContext';
import { deleteHabit, saveHabit, setHabitCompletion } from './commands';
import { loadHabits } from './queries';

const date = '2027-01-04';
const habit = { id: createRandomId(), name: 'Stretch', targetPerWeek: 7 };
const completion = { habitId: habit.id, date, isCompleted: true };
let context;

beforeEach(async () => {
  context = await createTestContext({ date });
  await saveHabit(context, habit);
});

describe('habit commands', () => {
  it('stores one completion for a repeated check-off', async () => {
    await Promise.all([setHabitCompletion(context, completion), setHabitCompletion(context, completion)]);

    expect(await context.database.listRecords('habitCompletion')).toHaveLength(1);
  });

  it('restores the streak with a deleted habit', async () => {
    await setHabitCompletion(context, completion);
    const [expected] = await loadHabits(toQueryContext(context));
    await deleteHabit(context, habit.id);

    await saveHabit(context, expected.habit);

    expect(await loadHabits(toQueryContext(context))).toMatchObject([{ streak: { length: 1 } }]);
  });

  it.each([7, 1])('counts a streak of 10 weeks in full with a weekly target of %i', async (targetPerWeek) => {
    await saveHabit(context, { ...habit, targetPerWeek });
    for (const completionDate of listDates(addDays(date, -70), addDays(date, -1))) {
      await setHabitCompletion(context, { ...completion, date: completionDate });
    }

    expect(await loadHabits(toQueryContext(context))).toMatchObject([{ streak: { length: 10 * targetPerWeek } }]);
  });

  it.each([{ name: '   ' }, { name: 'a'.repeat(61) }, { targetPerWeek: 8 }])('refuses %p', async (fields) => {
    await expect(saveHabit(context, { ...habit, ...fields })).rejects.toThrow(Object.keys(fields)[0]);
  });
});
