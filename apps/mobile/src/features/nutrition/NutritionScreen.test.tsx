import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { addToPantry } from '@/features/pantry/commands';
import { createTestContext } from '@/testing/createTestContext';
import { CHICKEN_BOWL_ITEMS } from '@/testing/nutritionFixtures';
import { renderScreen } from '@/testing/renderScreen';
import { createTestPlan } from '@/testing/trainingDriver';
import { saveMealContent, updateMealPlan } from './commands';
import { NutritionScreen } from './NutritionScreen';

async function renderDay(items = CHICKEN_BOWL_ITEMS) {
  const context = await createTestContext();
  await createTestPlan(context);
  await updateMealPlan(context);
  await saveMealContent(context, { date: '2027-01-04', slot: 'lunch', recipeId: 'rice_bowl', items });
  await addToPantry(context, { ingredientId: 'olive_oil', quantityG: 1000 });
  renderScreen(<NutritionScreen />, context);
  await screen.findAllByText('In pantry');
  return within(screen.getByTestId('meal-lunch'));
}

async function submitChickenAmount(text) {
  const lunch = await renderDay();
  fireEvent.press(lunch.getByRole('button', { name: /Swap Chicken breast/ }));
  fireEvent.press(await screen.findByRole('button', { name: 'Edit amount' }));
  fireEvent.changeText(screen.getByLabelText('Amount'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
}

it('counts a meal after one tap on its check', async () => {
  const lunch = await renderDay();

  fireEvent.press(screen.getByRole('checkbox', { name: 'Lunch eaten' }));

  expect(await screen.findByText('45 / 156 g')).toBeOnTheScreen();
  await waitFor(() => expect(lunch.queryByText('In pantry')).toBeNull());
});

it('saves grams typed with a decimal comma', async () => {
  await submitChickenAmount(' 182,4 ');

  expect(await screen.findByRole('button', { name: /Swap Chicken breast, raw, 182.g/ })).toBeOnTheScreen();
});

it('keeps an absurd amount and names the allowed range', async () => {
  await submitChickenAmount('90000');

  expect(await screen.findByText('Enter a value from 0 to 2000.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('90000');
});

it('shows the shortfall of a day that is under its targets', async () => {
  await renderDay(CHICKEN_BOWL_ITEMS.map((item) => ({ ...item, grams: 5 })));

  expect(screen.getByText(/^Short by \d+.kcal/)).toBeOnTheScreen();
});

it('plans next week on request, from the pantry', async () => {
  await renderDay();
  fireEvent.press(screen.getByRole('button', { name: 'Following week' }));

  fireEvent.press(await screen.findByRole('button', { name: 'Plan next week' }));

  expect(await screen.findAllByText('In pantry')).not.toHaveLength(0);
});
