import { fireEvent, screen } from '@testing-library/react-native';
import { useLocalSearchParams } from 'expo-router';
import { startSession } from '@/features/training/commands';
import { createTestContext } from '@/testing/createTestContext';
import { createTestServices } from '@/testing/createTestServices';
import { renderScreen } from '@/testing/renderScreen';
import { createTestPlan } from '@/testing/trainingDriver';
import { PlayerScreen } from './PlayerScreen';

async function renderPlayer(notificationOverrides = {}) {
  const context = await createTestContext();
  const { nextSession } = await createTestPlan(context);
  await startSession(context, nextSession.id);
  useLocalSearchParams.mockReturnValue({ sessionId: nextSession.id });
  const notifications = { ...createTestServices(context.clock).notifications, ...notificationOverrides };
  renderScreen(<PlayerScreen />, context, { notifications });
  await screen.findByLabelText('Log set 1');
  return { ...context, prescribed: nextSession.prescription.exercises[0] };
}

async function logFirstSet() {
  fireEvent.press(screen.getByLabelText('Log set 1'));
  await screen.findByLabelText('Undo set 1');
  await screen.findByText('Rest');
}

it('logs the prescribed load and reps with one tap', async () => {
  const { database, prescribed } = await renderPlayer();

  await logFirstSet();

  expect(await database.listRecords('loggedSet')).toMatchObject([{ load: prescribed.load, reps: prescribed.target }]);
});

it('offers the alarm settings during a rest when exact alarms are not allowed', async () => {
  const openExactAlarmSettings = jest.fn();
  await renderPlayer({ isExactAlarmAllowed: async () => false, openExactAlarmSettings });
  await logFirstSet();

  fireEvent.press(await screen.findByText('Allow alarms'));

  expect(openExactAlarmSettings).toHaveBeenCalledTimes(1);
});

it('carries a changed load over to the next set', async () => {
  await renderPlayer();
  fireEvent.changeText(screen.getByLabelText('Weight, set 1'), '72,5');

  await logFirstSet();

  expect(screen.getByLabelText('Weight, set 2')).toHaveDisplayValue('72.5');
});

it('keeps an absurd load in its field and names the allowed range', async () => {
  await renderPlayer();
  fireEvent.changeText(screen.getByLabelText('Weight, set 1'), '6000');

  fireEvent.press(screen.getByLabelText('Log set 1'));

  expect(await screen.findByText('Enter a value from 0.5 to 500.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Weight, set 1')).toHaveDisplayValue('6000');
});

it('saves an edit to a logged set', async () => {
  const { database } = await renderPlayer();
  await logFirstSet();

  fireEvent.changeText(screen.getByLabelText('Reps, set 1'), '3');
  await logFirstSet();

  expect(await database.listRecords('loggedSet')).toMatchObject([{ reps: 3 }]);
});

it('removes a set on undo', async () => {
  const { clock, database } = await renderPlayer();
  await logFirstSet();
  clock.advance(1000);

  fireEvent.press(screen.getByLabelText('Undo set 1'));

  await screen.findByLabelText('Log set 1');
  expect(await database.listRecords('loggedSet')).toEqual([]);
});

it('adds a set after the prescribed ones', async () => {
  const { prescribed } = await renderPlayer();

  fireEvent.press(screen.getByText('Add set'));

  expect(await screen.findByLabelText(`Log set ${prescribed.setCount + 1}`)).toBeOnTheScreen();
});
