import { fireEvent, screen } from '@testing-library/react-native';
import { updateMealPlan } from '@/features/nutrition/commands';
import { createTestContext } from '@/testing/createTestContext';
import { renderScreen } from '@/testing/renderScreen';
import { createTestPlan } from '@/testing/trainingDriver';
import { ShoppingScreen } from './ShoppingScreen';

async function renderList() {
  const context = await createTestContext();
  await createTestPlan(context);
  await updateMealPlan(context);
  const shareText = jest.fn(async () => undefined);
  renderScreen(<ShoppingScreen />, context, { textSharing: { shareText } });
  await screen.findByText('Fruit and vegetables');
  return shareText;
}

async function addItem(name) {
  fireEvent.changeText(screen.getByLabelText('Add an item'), name);
  fireEvent.press(screen.getByRole('button', { name: 'Add' }));
}

it('shares the unchecked lines and the own items as text', async () => {
  const shareText = await renderList();
  await addItem(' Coffee ');
  await screen.findByText('Coffee');
  fireEvent.press(screen.getByRole('checkbox', { name: /Olive oil/ }));
  await screen.findByRole('button', { name: 'Move 1 item to the pantry' });

  fireEvent.press(screen.getByRole('button', { name: 'Share' }));

  const [[actual]] = shareText.mock.calls;
  expect(actual).toMatch(
    /^Shopping list, 4–10 January\n\nFruit and vegetables\n• .+: .+\n[^]*Your own items\n• Coffee$/,
  );
  expect(actual).not.toContain('Olive oil');
});

it('asks for a name when the item is blank', async () => {
  await renderList();

  await addItem('   ');

  expect(await screen.findByText('Type what you need to buy.')).toBeOnTheScreen();
});
