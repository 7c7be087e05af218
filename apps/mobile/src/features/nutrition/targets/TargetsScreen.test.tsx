import { fireEvent, screen } from '@testing-library/react-native';
import { loadProfile } from '@/features/profile/queries';
import { createTestContext } from '@/testing/createTestContext';
import { renderScreen } from '@/testing/renderScreen';
import { createTestPlan } from '@/testing/trainingDriver';
import { TargetsScreen } from './TargetsScreen';

async function renderTargets(settings) {
  const context = await createTestContext();
  await createTestPlan(context, { type: 'fat_loss' }, settings);
  renderScreen(<TargetsScreen />, context);
  await screen.findByTestId('target-kcal');
  return context;
}

it('says that there is no deficit once the pregnancy setting is on', async () => {
  await renderTargets({ sex: 'female' });

  fireEvent(screen.getByLabelText('Pregnant or breastfeeding'), 'valueChange', true);

  expect(await screen.findByText(/no calorie deficit during pregnancy/)).toBeOnTheScreen();
});

it('keeps the stored weight when it is saved unedited in another unit', async () => {
  const { database } = await renderTargets({ units: 'imperial' });
  fireEvent.press(screen.getByRole('button', { name: 'Log weight' }));

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await screen.findByText(/Weight saved/);
  expect((await loadProfile(database)).bodyWeight.weight).toEqual({ value: 78, unit: 'kg' });
});
