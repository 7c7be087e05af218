import { expect, test } from './support/fixtures';

function buildReplay(sessionCount: number, today: string) {
  return {
    startDate: '2027-01-04',
    goal: { type: 'strength', targetDate: '2027-03-28', weekdays: [1, 3, 5], sessionMinutes: 30 },
    sessions: Array.from({ length: sessionCount }, () => ({ effort: 7 })),
    today,
  };
}

test('a habit is added, checked off, edited, deleted and restored', async ({ phone }) => {
  await phone.loadScenario('freshStrength');

  await phone.tap('Add a habit');
  await phone.page.getByLabel('Name').fill('Foam roll');
  await phone.tap('Save habit');
  await phone.page.getByRole('checkbox', { name: 'Foam roll' }).click();
  await expect(phone.getText('1 of 7 this week · 1 day in a row')).toBeVisible();

  await phone.tap('Manage habits');
  await phone.tap('Edit Foam roll');
  await phone.tap('Decrease Weekly target');
  await phone.tap('Save habit');
  await expect(phone.getText('1 of 6 this week')).toBeVisible();
  await phone.expectAccessible();

  await phone.tap('Edit Foam roll');
  await phone.tap('Delete habit');
  await expect(phone.getText('Small things, done often')).toBeVisible();
  await phone.tap('Undo');
  await expect(phone.getText('1 of 6 this week')).toBeVisible();
});

test('the ninth rated session reaches level 2 and is celebrated', async ({ phone }) => {
  await phone.loadScenario('replay', buildReplay(8, '2027-01-22'));
  await phone.page.getByTestId('today-card').waitFor();

  await phone.loadScenario('nextSessionPerformed');

  await expect(phone.getText('You reached level 2')).toBeVisible();
  await phone.navigate('/progress');
  await expect(phone.getText('540 XP')).toBeVisible();
  await phone.expectAccessible();
});

test('the history loads older sessions as it scrolls', async ({ phone }) => {
  const replay = buildReplay(90, '2027-08-01');
  await phone.loadScenario('replay', { ...replay, goal: { ...replay.goal, targetDate: '2027-12-26' } });
  await phone.navigate('/history');
  await phone.getText('July 2027').hover();

  await expect(async () => {
    await phone.page.mouse.wheel(0, 2000);
    await expect(phone.getText('January 2027')).toBeVisible({ timeout: 300 });
  }).toPass();
});

test('the streak survives a rest day and resets after a missed day', async ({ phone }) => {
  await phone.loadScenario('replay', buildReplay(2, '2027-01-07'));
  await phone.navigate('/progress');
  await expect(phone.getText('2-day streak')).toBeVisible();

  await phone.setDate('2027-01-09');

  await expect(phone.getText('No streak yet')).toBeVisible();
  await expect(phone.page.getByLabel('8 January: Missed')).toBeVisible();
});
