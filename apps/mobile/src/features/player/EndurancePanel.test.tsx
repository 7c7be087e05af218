import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useLocalSearchParams } from 'expo-router';
import { startSession } from '@/features/training/commands';
import { createTestServices } from '@/testing/createTestServices';
import { createFixedPlan, createRun, findSession } from '@/testing/fixedPlan';
import { renderScreen } from '@/testing/renderScreen';
import { PlayerScreen } from './PlayerScreen';

const intervals = { warmUpMinutes: 10, repeatCount: 2, workSeconds: 180, recoverySeconds: 120, coolDownMinutes: 5 };

async function startTimedRun() {
  const context = await createFixedPlan({ getContent: () => createRun(23, { intervals }) });
  const { id: sessionId } = await findSession(context, '2027-01-04');
  await startSession(context, sessionId);
  const scheduled = new Map();
  const notifications = {
    ...createTestServices(context.clock).notifications,
    requestPermission: async () => 'granted',
    schedule: async (notification) => scheduled.set(notification.id, notification),
    cancel: async (id) => scheduled.delete(id),
    listScheduledIds: async () => [...scheduled.keys()],
  };
  useLocalSearchParams.mockReturnValue({ sessionId });
  renderScreen(<PlayerScreen />, context, { notifications });
  fireEvent.press(await screen.findByText('Start the timer'));
  await screen.findByText('Stop the timer');
  return { clock: context.clock, scheduled };
}

it('schedules an alert for each later segment', async () => {
  const { clock, scheduled } = await startTimedRun();

  const actual = [...scheduled.values()].map(({ title, fireAt }) => [
    title,
    Math.round((fireAt - clock.getNow()) / 60_000),
  ]);

  expect(actual).toEqual([
    ['Repeat 1 of 2', 10],
    ['Recover', 13],
    ['Repeat 2 of 2', 15],
    ['Cool-down', 18],
  ]);
});

it('cancels the alerts when the timer stops', async () => {
  const { scheduled } = await startTimedRun();

  fireEvent.press(screen.getByText('Stop the timer'));

  await screen.findByText('Log it');
  await waitFor(() => expect(scheduled.size).toBe(0));
});

it('resumes the timer from the time at which it stopped', async () => {
  const { clock } = await startTimedRun();
  clock.advance(11 * 60_000);
  await screen.findByText('Repeat 1 of 2', {}, { timeout: 5000 });
  fireEvent.press(screen.getByText('Stop the timer'));
  const resumeButton = await screen.findByText('Resume the timer');
  clock.advance(30 * 60_000);

  fireEvent.press(resumeButton);

  expect(await screen.findByText(/^11:0\d in all$/)).toBeOnTheScreen();
});
