import { fireEvent, screen } from '@testing-library/react-native';
import { useLocalSearchParams } from 'expo-router';
import { createTestContext } from '@/testing/createTestContext';
import { renderScreen } from '@/testing/renderScreen';
import { createTestPlan, performSession, requirePlan } from '@/testing/trainingDriver';
import { CheckInScreen } from './CheckInScreen';

/** Performs one session per effort, where null leaves it unrated, and opens the check-in of the last. */
async function renderCheckIn(efforts) {
  const context = await createTestContext();
  const { sessions } = await createTestPlan(context);
  for (const [index, effort] of efforts.entries()) await performSession(context, sessions[index], { effort });
  useLocalSearchParams.mockReturnValue({ sessionId: sessions[efforts.length - 1].id });
  renderScreen(<CheckInScreen />, context);
  await screen.findByText('How did it go?');
  return context;
}

function raiseRating(label, stepCount) {
  for (let step = 0; step < stepCount; step++) {
    fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  }
}

it.each([
  [3, false],
  [4, true],
])('at pain %d, the body-area picker is shown: %s', async (pain, expected) => {
  await renderCheckIn([null]);

  raiseRating('Pain', pain - 1);

  expect(screen.queryByText('Where does it hurt?') !== null).toBe(expected);
});

it('says after one maximum effort that a second would lighten the next week', async () => {
  await renderCheckIn([null]);
  raiseRating('Effort', 3);

  fireEvent.press(screen.getByText('Save check-in'));

  expect(await screen.findByText(/If your next session is also a 9 or more/)).toBeOnTheScreen();
});

it('restores the cut week when the second check-in of a pair is deleted', async () => {
  const context = await renderCheckIn([9, 9]);

  fireEvent.press(screen.getByText('Delete check-in'));
  fireEvent.press(screen.getAllByText('Delete check-in').at(-1));

  await screen.findByText('Your plan has changed');
  const { setCount, baselineSetCount } = (await requirePlan(context)).weeks[1];
  expect(setCount).toBe(baselineSetCount);
});

it('recommends an evaluation for severe pain without an area', async () => {
  await renderCheckIn([null]);
  raiseRating('Pain', 7);

  fireEvent.press(screen.getByText('Save check-in'));

  expect(await screen.findByText(/have it checked by a doctor/)).toBeOnTheScreen();
});
