import { fireEvent, screen } from '@testing-library/react-native';
import { createTestContext } from '@/testing/createTestContext';
import { renderScreen } from '@/testing/renderScreen';
import { HabitsScreen } from './HabitsScreen';

async function submitHabit(name) {
  renderScreen(<HabitsScreen />, await createTestContext({ date: '2027-01-06' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Add a habit' }));
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  fireEvent.press(screen.getByRole('button', { name: 'Save habit' }));
}

describe('HabitsScreen', () => {
  it.each(['   ', 'a'.repeat(61)])('names the allowed length for the name %p', async (name) => {
    await submitHabit(name);

    expect(await screen.findByText('Enter a name of 1 to 60 characters.')).toBeOnTheScreen();
  });

  it('checks off an earlier day of the week', async () => {
    await submitHabit(' Read ');

    fireEvent.press(await screen.findByRole('checkbox', { name: 'Read, Tuesday' }));

    expect(await screen.findByText('1 of 7 this week · 1 day in a row')).toBeOnTheScreen();
  });
});
