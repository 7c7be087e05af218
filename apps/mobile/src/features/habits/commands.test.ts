import { toQueryContext } from '@/database';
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

  it.each([{ name: '   ' }, { name: 'a'.repeat(61) }, { targetPerWeek: 8 }])('refuses %p', async (fields) => {
    await expect(saveHabit(context, { ...habit, ...fields })).rejects.toThrow(Object.keys(fields)[0]);
  });
});
