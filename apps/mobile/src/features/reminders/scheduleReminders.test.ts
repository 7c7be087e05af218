import { toQueryContext } from '@/database';
import { moveSession, pausePlan, saveCheckIn } from '@/features/training/commands';
import { createTestContext } from '@/testing/createTestContext';
import { createTestPlan, performSession } from '@/testing/trainingDriver';
import { updateReminderSettings } from './commands';
import { DEFAULT_REMINDER_SETTINGS, loadReminderSource } from './queries';
import { scheduleReminders } from './scheduleReminders';

let context;
let sessions;
let scheduled;

const notifications = {
  schedule: async (notification) => scheduled.set(notification.id, notification),
  cancel: async (id) => scheduled.delete(id),
  listScheduledIds: async () => [...scheduled.keys()],
};

async function reschedule(language = 'en') {
  await scheduleReminders(
    { notifications, clock: context.clock },
    await loadReminderSource(toQueryContext(context)),
    language,
  );
  return [...scheduled.values()];
}

async function enableReminders(settings) {
  await updateReminderSettings(context, { ...DEFAULT_REMINDER_SETTINGS, ...settings });
  return reschedule();
}

beforeEach(async () => {
  scheduled = new Map();
  context = await createTestContext({ date: '2027-01-04' });
  ({ sessions } = await createTestPlan(context));
});

describe('scheduleReminders', () => {
  it('follows a moved session', async () => {
    await enableReminders({ isSessionEnabled: true });
    await moveSession(context, { sessionId: sessions[1].id, date: '2027-01-06' });

    const [actual] = await reschedule();

    expect(actual.fireAt).toEqual(new Date('2027-01-06T08:00'));
  });

  it('cancels the reminders of paused days', async () => {
    await enableReminders({ isSessionEnabled: true });
    await pausePlan(context, { startDate: '2027-01-05', endDate: '2027-01-10', reason: 'illness' });

    const [actual] = await reschedule();

    expect(actual.fireAt).toEqual(new Date('2027-01-11T08:00'));
  });

  it('opens the check-in of an unrated session', async () => {
    await performSession(context, sessions[0], { effort: null });

    const [actual] = await enableReminders({ isCheckInEnabled: true });

    expect(decodeURIComponent(actual.path)).toBe(`/check-in/${sessions[0].id}`);
  });

  it('cancels the check-in reminder once the session is rated', async () => {
    await performSession(context, sessions[0], { effort: null });
    await enableReminders({ isCheckInEnabled: true });
    await saveCheckIn(context, { sessionId: sessions[0].id, effort: 7, pain: 1, painAreas: [], energy: 7, sleep: 7 });

    expect(await reschedule()).toEqual([]);
  });

  it('rewords the reminders in a new language', async () => {
    await enableReminders({ isWeeklyReviewEnabled: true });

    const actual = new Set((await reschedule('es')).map(({ title }) => title));

    expect([...actual]).toEqual(['Tu semana, en resumen']);
  });

  it('leaves only the rest alert when every reminder is disabled', async () => {
    scheduled.set('rest', { id: 'rest' });
    await enableReminders({ isSessionEnabled: true, isWeeklyReviewEnabled: true });

    expect(await enableReminders({})).toEqual([{ id: 'rest' }]);
  });
});
