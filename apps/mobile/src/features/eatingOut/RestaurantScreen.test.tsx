import { fireEvent, screen, within } from '@testing-library/react-native';
import { useLocalSearchParams } from 'expo-router';
import { writeAllergies } from '@/features/profile/commands';
import { createTestContext } from '@/testing/createTestContext';
import { renderScreen } from '@/testing/renderScreen';
import { createTestPlan } from '@/testing/trainingDriver';
import { RestaurantScreen } from './RestaurantScreen';

async function renderAsianRestaurant() {
  const context = await createTestContext();
  await createTestPlan(context);
  await context.database.runTransaction((transaction) => writeAllergies(transaction, ['peanuts']));
  useLocalSearchParams.mockReturnValue({ restaurantType: 'asian' });
  renderScreen(<RestaurantScreen />, context);
  await screen.findByText('Best fit');
  return context;
}

function listOrderNames() {
  return screen.getAllByTestId('order').map((card) => within(card).getByRole('heading').props.children);
}

it('sets an order with an allergen apart and names the allergen', async () => {
  await renderAsianRestaurant();

  expect(screen.getByTestId('conflicts')).toHaveTextContent(/Chicken pad thaiUsually contains peanuts/);
  expect(listOrderNames()).not.toContain('Chicken pad thai');
});

it('logs an order with one tap', async () => {
  const { database } = await renderAsianRestaurant();

  fireEvent.press(screen.getByRole('button', { name: 'Log Beef pho' }));
  await screen.findByText('Logged today');

  expect(await database.listRecords('eatenFood')).toMatchObject([{ name: 'Beef pho', source: 'restaurant' }]);
});

it('keeps the orders in place after one is logged', async () => {
  await renderAsianRestaurant();
  const expected = listOrderNames();

  fireEvent.press(screen.getByRole('button', { name: `Log ${expected[0]}` }));
  await screen.findByText('Logged today');

  expect(listOrderNames()).toEqual(expected);
});
