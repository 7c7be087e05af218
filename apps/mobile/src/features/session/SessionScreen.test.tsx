import { screen, userEvent } from '@testing-library/react-native';
import { useLocalSearchParams } from 'expo-router';

import { createTestContext, type TestContext } from '@/testing/createTestContext';
import { renderScreen } from '@/testing/renderScreen';
import { createTestPlan, performSession, requirePlan } from '@/testing/trainingDriver';

import { SessionScreen } from './SessionScreen';

function renderSession(context: TestContext, sessionId: string) {
  jest.mocked(useLocalSearchParams).mockReturnValue({ sessionId });
  renderScreen(<SessionScreen />, context);
}

describe('SessionScreen', () => {
  it('stores nothing while a skip is only previewed', async () => {
    const context = await createTestContext();
    const { sessions } = await createTestPlan(context);
    renderSession(context, sessions[1]!.id);

    await userEvent.press(await screen.findByRole('button', { name: 'Skip' }));
    await screen.findByLabelText(/from Planned to Skipped/);

    expect((await requirePlan(context)).sessions[1]!.status).toBe('planned');
  });

  it('names the exercise that a restriction replaced', async () => {
    const context = await createTestContext();
    const { sessions } = await createTestPlan(context);
    await performSession(context, sessions[0]!, { pain: 6, painAreas: ['knee'] });

    renderSession(context, sessions[4]!.id);

    expect(await screen.findByText('Instead of Back squat')).toBeOnTheScreen();
  });

  it('offers the missing check-in of a finished session', async () => {
    const context = await createTestContext();
    const { sessions } = await createTestPlan(context);
    await performSession(context, sessions[0]!, { effort: null });

    renderSession(context, sessions[0]!.id);

    expect(await screen.findByRole('button', { name: 'Add check-in' })).toBeOnTheScreen();
  });

  it('explains an unknown session id', async () => {
    const context = await createTestContext();
    await createTestPlan(context);

    renderSession(context, 'unknown');

    expect(await screen.findByText('This session isn’t in your plan')).toBeOnTheScreen();
  });
});
