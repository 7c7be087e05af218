import { screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createTestContext } from '@/testing/createTestContext';
import { renderScreen } from '@/testing/renderScreen';
import { createTestPlan, performSession, requirePlan } from '@/testing/trainingDriver';

import { PlanScreen } from './PlanScreen';

describe('PlanScreen', () => {
  it('shows a cut week against its baseline', async () => {
    const context = await createTestContext();
    const { sessions } = await createTestPlan(context);
    await performSession(context, sessions[0]!, { effort: 9 });
    await performSession(context, sessions[1]!, { effort: 9 });
    const { setCount, baselineSetCount } = (await requirePlan(context)).weeks[1]!;
    renderScreen(<PlanScreen />, context);

    await userEvent.press(
      await screen.findByLabelText(`Week 2 · Base · ${setCount} sets, down from ${baselineSetCount}`),
    );

    expect(await screen.findByText(`was ${baselineSetCount}`)).toBeOnTheScreen();
  });

  it('shows a restriction with its end date', async () => {
    const context = await createTestContext();
    const { sessions } = await createTestPlan(context);
    await performSession(context, sessions[0]!, { pain: 6, painAreas: ['knee'] });

    renderScreen(<PlanScreen />, context);

    expect(await screen.findByText('Knee: resting until Monday 11 January')).toBeOnTheScreen();
  });

  it('opens the adjustment log of a tapped week', async () => {
    const context = await createTestContext();
    await createTestPlan(context);
    renderScreen(<PlanScreen />, context);

    await userEvent.press(await screen.findByLabelText('Adjustment log: Week 7'));

    expect(router.push).toHaveBeenCalledWith({ pathname: '/adjustments', params: { week: 7 } });
  });
});
