import { render, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import '@/i18n/i18n';
import { Sheet, SheetUnderlay } from './Sheet';
import { Text } from './Text';

function Page({ isSheetOpen }) {
  return (
    <>
      <SheetUnderlay>
        <Text>Screen content</Text>
      </SheetUnderlay>
      {isSheetOpen && <Sheet title="Options" onClose={jest.fn()} />}
    </>
  );
}

it('dismisses the keyboard when it opens', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

  render(<Page isSheetOpen />);

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

it('hides the screen from screen readers while it is open', () => {
  render(<Page isSheetOpen />);

  expect(screen.queryByText('Screen content')).toBeNull();
});

it('returns the screen to screen readers when it closes', () => {
  render(<Page isSheetOpen />);

  screen.rerender(<Page isSheetOpen={false} />);

  expect(screen.getByText('Screen content')).toBeOnTheScreen();
});
