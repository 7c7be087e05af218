import { fireEvent, screen } from '@testing-library/react-native';
import { createFixedPlan, performNext } from '@/testing/fixedPlan';
import { renderScreen } from '@/testing/renderScreen';
import { CoachScreen } from './CoachScreen';

async function renderCoach(...efforts) {
  const context = await createFixedPlan();
  await performNext(context, ...efforts);
  renderScreen(<CoachScreen />, context);
  await screen.findByText('Ask why, not just what');
}

it('suggests a question about a cut', async () => {
  await renderCoach(9, 9);

  expect(await screen.findByRole('button', { name: 'Why do I have fewer sets next week?' })).toBeOnTheScreen();
});

it('queues a question once after a double tap', async () => {
  await renderCoach();
  fireEvent.changeText(screen.getByLabelText('Ask about your plan'), ' hola ');

  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));

  expect(await screen.findAllByText('Queued')).toHaveLength(1);
});

it('names the limit of a question that is too long', async () => {
  await renderCoach();

  fireEvent.changeText(screen.getByLabelText('Ask about your plan'), 'a'.repeat(1001));

  expect(screen.getByRole('alert')).toHaveTextContent('Your question has 1,001 characters. Shorten it to 1,000.');
});
