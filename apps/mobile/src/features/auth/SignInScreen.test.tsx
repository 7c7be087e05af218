import { fireEvent, screen } from '@testing-library/react-native';
import { createTestContext } from '@/testing/createTestContext';
import { renderScreen } from '@/testing/renderScreen';
import { SignInScreen } from './SignInScreen';

async function submitEmail(email) {
  renderScreen(<SignInScreen />, await createTestContext());
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
}

it('keeps an invalid email and says what is wrong', async () => {
  await submitEmail('not an email');

  expect(await screen.findByText(/Enter an email address/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('not an email');
});

it('says that there is no connection when the phone is offline', async () => {
  await submitEmail(' athlete@example.com ');

  expect(await screen.findByText(/There’s no connection/)).toBeOnTheScreen();
});
