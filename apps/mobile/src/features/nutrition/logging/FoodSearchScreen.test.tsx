import { fireEvent, screen } from '@testing-library/react-native';
import { useLocalSearchParams } from 'expo-router';
import { writeAllergies } from '@/features/profile/commands';
import { createTestContext } from '@/testing/createTestContext';
import { renderScreen } from '@/testing/renderScreen';
import { FoodSearchScreen } from './FoodSearchScreen';

async function openFood(query, name) {
  const context = await createTestContext();
  await context.database.runTransaction((transaction) => writeAllergies(transaction, ['peanuts']));
  useLocalSearchParams.mockReturnValue({ query });
  renderScreen(<FoodSearchScreen />, context);
  fireEvent.press(await screen.findByText(name));
  return context;
}

it('logs a food in a household measure', async () => {
  const { database } = await openFood('platano', 'Banana');
  fireEvent.press(screen.getByRole('radio', { name: /1 piece/ }));
  fireEvent.changeText(screen.getByLabelText('Amount'), '1,5');

  fireEvent.press(screen.getByRole('button', { name: 'Log as eaten' }));

  await screen.findByText('Logged Banana.');
  expect(await database.listRecords('eatenFood')).toMatchObject([{ foodId: 'banana', grams: 177 }]);
});

it.each(['1.500', '1,500'])('reads %s g as 1500 g', async (text) => {
  const { database } = await openFood('sandia', 'Watermelon');
  fireEvent.changeText(screen.getByLabelText('Amount'), text);

  fireEvent.press(screen.getByRole('button', { name: 'Log as eaten' }));

  await screen.findByText('Logged Watermelon.');
  expect(await database.listRecords('eatenFood')).toMatchObject([{ grams: 1500 }]);
});

it('names the allergen of a curated food', async () => {
  await openFood('peanut butter', 'Peanut butter');

  expect(await screen.findByText(/Contains peanuts/)).toBeOnTheScreen();
});

it('names the allergen in the name of a USDA food', async () => {
  await openFood('candies peanut brittle', 'Candies, peanut brittle, prepared-from-recipe');

  expect(await screen.findByText(/Contains peanuts/)).toBeOnTheScreen();
});

it('says that the allergens of a USDA food are unknown', async () => {
  await openFood('croissant', 'Croissants, butter');

  expect(await screen.findByText(/no allergen or diet data/)).toBeOnTheScreen();
});
