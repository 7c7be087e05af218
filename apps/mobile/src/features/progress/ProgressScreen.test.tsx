import { fireEvent, screen } from '@testing-library/react-native';
import { createTestContext } from '@/testing/createTestContext';
import { renderScreen } from '@/testing/renderScreen';
import { createTestPlan, performSession } from '@/testing/trainingDriver';
import { ProgressScreen } from './ProgressScreen';

async function renderAfterOneSession() {
  const context = await createTestContext();
  const { sessions } = await createTestPlan(context);
  await performSession(context, sessions[0]);
  renderScreen(<ProgressScreen />, context);
}

describe('ProgressScreen', () => {
  it('shows the XP of a rated session', async () => {
    await renderAfterOneSession();

    expect(await screen.findByText('440 XP to level 2')).toBeOnTheScreen();
  });

  it('awards a badge that is due but was never recorded', async () => {
    await renderAfterOneSession();

    expect(await screen.findByRole('button', { name: 'Trailhead. Earned on 4 January 2027' })).toBeOnTheScreen();
  });

  it('draws the weekly volume once its width is known', async () => {
    await renderAfterOneSession();

    fireEvent(await screen.findByTestId('trend-chart'), 'layout', { nativeEvent: { layout: { width: 320 } } });

    expect(await screen.findByRole('image', { name: 'Weekly volume' })).toBeOnTheScreen();
  });
});
