import { expect, test } from './support/fixtures';
import { logOpenSets } from './support/training';

test.beforeEach(async ({ phone }) => {
  await phone.loadScenario('freshStrength');
  await phone.tap('Start session');
});

const listNotifications = (phone) => phone.page.evaluate(() => window.cumbreDev.listScheduledNotifications());

test('the rest timer is right after the app was away for a minute', async ({ phone }) => {
  await phone.tap('Log set 1');
  await expect(phone.page.getByRole('timer')).toContainText(/3:00|2:5\d/);

  await phone.advanceClock(60_000);

  await expect(phone.page.getByRole('timer')).toContainText(/1:5\d/);
});

test('extending the rest moves its alert by 15 seconds', async ({ phone }) => {
  const getAlertTime = async () =>
    (await listNotifications(phone)).find(({ id }) => id === 'countdown')?.fireAt.getTime();
  await phone.tap('Log set 1');
  await expect.poll(getAlertTime).toBeDefined();
  const expected = (await getAlertTime()) + 15_000;

  await phone.tap('15 seconds more');

  await expect.poll(getAlertTime).toBe(expected);
});

test('a session resumes at the same set, with its swap and its timer, after the app is ended', async ({ phone }) => {
  await logOpenSets(phone);
  await phone.tap('Next:');
  await phone.tap(/^Swap$/);
  await phone.tap(/^Dumbbell bench press/);
  await phone.page.getByRole('button', { name: 'Dumbbell bench press: how to do it' }).waitFor();
  await phone.tap('Log set 1');
  await phone.page.getByRole('button', { name: 'Undo set 1' }).waitFor();

  await phone.launch();
  await phone.tap('Resume session');

  await expect(phone.page.getByRole('button', { name: 'Dumbbell bench press: how to do it' })).toBeVisible();
  await expect(phone.page.getByRole('button', { name: 'Undo set 1' })).toBeVisible();
  await expect(phone.page.getByRole('timer')).toBeVisible();
});

test('a double tap logs one set', async ({ phone }) => {
  await phone.page.getByRole('button', { name: 'Log set 1' }).dblclick({ delay: 60 });

  await phone.page.getByRole('timer').waitFor();
  await expect(phone.page.getByRole('button', { name: /^Undo set/ })).toHaveCount(1);
});

test('the player, the check-in and the library pass the accessibility check', async ({ phone }) => {
  await phone.tap('Log set 1');
  await phone.expectAccessible();
  await phone.tap('Session overview');
  await phone.expectAccessible();
  await phone.tap('Finish session');
  await phone.tap('Finish and check in');
  await phone.setRating('Pain', 5);
  await phone.expectAccessible();
  for (const path of ['/exercises', '/exercises/back_squat', '/pain-report']) {
    await phone.navigate(path);
    await phone.expectAccessible();
  }
});
