import { screen } from '@testing-library/react-native';
import { useLocalSearchParams } from 'expo-router';
import { createFixedPlan, performNext } from '@/testing/fixedPlan';
import { renderScreen } from '@/testing/renderScreen';
import { updateReviews } from './commands';
import { ReviewListScreen } from './ReviewListScreen';
import { ReviewScreen } from './ReviewScreen';

async function renderFirstReview(...efforts) {
  const context = await createFixedPlan();
  await performNext(context, ...efforts);
  context.clock.setDate('2027-01-11');
  await updateReviews(context);
  const [review] = await context.database.listRecords('weeklyReview');
  useLocalSearchParams.mockReturnValue({ reviewId: review.id });
  renderScreen(<ReviewScreen />, context);
}

it('sums the week up in plain sentences', async () => {
  await renderFirstReview(7, 8);

  expect(await screen.findByText(/^You did 2 of 4 sessions, with 30 of 60 sets\./)).toBeOnTheScreen();
});

it('lists the cut that the week caused', async () => {
  await renderFirstReview(9, 9);

  expect(await screen.findByText('Week 2 is 20% lighter')).toBeOnTheScreen();
});

it('says when the first review arrives', async () => {
  renderScreen(<ReviewListScreen />, await createFixedPlan());

  expect(await screen.findByText(/Every Monday at 6:00/)).toBeOnTheScreen();
});
