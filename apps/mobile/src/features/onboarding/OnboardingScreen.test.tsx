import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { loadProfile } from '@/features/profile/queries';
import { createTestContext } from '@/testing/createTestContext';
import { renderScreen } from '@/testing/renderScreen';
import { createTestPlan, requirePlan } from '@/testing/trainingDriver';

import { OnboardingScreen } from './OnboardingScreen';

async function pressControl(role: 'button' | 'radio' | 'checkbox', name: string) {
  await userEvent.press(await screen.findByRole(role, { name: new RegExp(name) }));
}

async function continueTo(title: string) {
  await pressControl('button', 'Continue');
  await screen.findByText(title);
}

async function openScheduleStep() {
  await pressControl('radio', 'Strength');
  await continueTo('When is the big day?');
  await continueTo('When can you train?');
}

describe('OnboardingScreen', () => {
  it('asks for a goal before it continues', async () => {
    renderScreen(<OnboardingScreen />, await createTestContext());

    await pressControl('button', 'Continue');

    expect(await screen.findByText('Choose a goal to continue.')).toBeOnTheScreen();
  });

  it('refuses a single training day', async () => {
    renderScreen(<OnboardingScreen />, await createTestContext());
    await openScheduleStep();

    await pressControl('checkbox', 'Monday');
    await pressControl('checkbox', 'Friday');
    await pressControl('button', 'Continue');

    expect(await screen.findByText(/Choose 2 to 6 days/)).toBeOnTheScreen();
  });

  it('keeps a typed answer after going back', async () => {
    renderScreen(<OnboardingScreen />, await createTestContext());
    await openScheduleStep();
    await continueTo('A little about you');
    await userEvent.paste(screen.getByLabelText('Weight'), '72,5');

    await pressControl('button', 'Back');
    await continueTo('A little about you');

    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('72,5');
  });

  it('saves the next goal from the prefilled profile and a new allergy', async () => {
    const context = await createTestContext();
    await createTestPlan(context);
    renderScreen(<OnboardingScreen />, context);
    await openScheduleStep();
    await continueTo('A little about you');
    await continueTo('How do you train now?');
    await continueTo('How do you eat?');
    await pressControl('checkbox', 'Peanuts');
    await continueTo('Here is your plan');

    await pressControl('button', 'Start my plan');

    await waitFor(async () => expect((await requirePlan(context)).goal.type).toBe('strength'));
    expect(await loadProfile(context.database)).toMatchObject({ allergies: ['peanuts'], settings: { heightCm: 178 } });
  });
});
