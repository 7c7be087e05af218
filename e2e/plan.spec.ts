import { chooseOption, fillField, toggleOption } from './support/controls';
import { expect, test } from './support/fixtures';
import { fillBodyStep, fillRaceStep } from './support/onboarding';
import { openSession } from './support/training';

test('acceptance 1: a 12-week race goal has four phases and tapers in the final 2 weeks', async ({ phone }) => {
  await phone.loadScenario('newAccount');
  await chooseOption(phone, 'A race');
  await phone.expectAccessible();
  await phone.tap('Continue');
  await fillRaceStep(phone);
  await phone.tap('Continue');
  await chooseOption(phone, '12');
  await phone.tap('Continue');
  await phone.tap('Continue');
  await fillBodyStep(phone);
  await phone.tap('Continue');
  await chooseOption(phone, 'Intermediate');
  await phone.tap('Continue');
  await phone.tap('Continue');
  await expect(phone.getText('not a medical device')).toBeVisible();
  await phone.expectAccessible();
  await phone.tap('Start my plan');
  await phone.page.waitForURL('**/today');

  await phone.page.getByRole('tab', { name: 'Plan' }).click();

  await expect(phone.page.getByTestId('phase-base')).toContainText('Weeks 1–4');
  await expect(phone.page.getByTestId('phase-build')).toContainText('Weeks 5–8');
  await expect(phone.page.getByTestId('phase-peak')).toContainText('Weeks 9–10');
  await expect(phone.page.getByTestId('phase-taper')).toContainText('Weeks 11–12');
  await phone.expectAccessible();
});

test('a session is moved, skipped and started early, each after a preview', async ({ phone }) => {
  const changes = phone.page.getByTestId('plan-changes');
  await phone.loadScenario('freshStrength');
  await phone.navigate('/plan');

  await openSession(phone, '2027-01-06');
  await phone.expectAccessible();
  await phone.tap('Move');
  await expect(changes).toContainText(/Wed 6 Jan.*Thu 7 Jan/);
  await phone.tap('Move session');
  await expect(phone.getText('Moved from Wed 6 Jan')).toBeVisible();
  await phone.tap(/^Back$/);

  await openSession(phone, '2027-01-04');
  await phone.tap('Skip');
  await expect(changes).toContainText(/Planned.*Skipped/);
  await phone.tap('Skip session');
  await expect(phone.getText('Put it back in the plan')).toBeVisible();
  await phone.tap(/^Back$/);

  await openSession(phone, '2027-01-06');
  await phone.tap('Start early');
  await expect(changes).toContainText(/Thu 7 Jan.*Mon 4 Jan/);
  await phone.tap('Start session');
  await phone.page.waitForURL('**/player/**');
});

test('a pause marks its sessions as rest until it is ended', async ({ phone }) => {
  const wednesday = phone.page.getByTestId('session-2027-01-06');
  await phone.loadScenario('freshStrength');
  await phone.navigate('/plan');

  await phone.tap('Pause for illness or travel');
  await phone.expectAccessible();
  await phone.tap('Preview changes');
  await expect(phone.page.getByTestId('plan-changes')).toContainText(/Wed 6 Jan.*Paused/);
  await phone.tap('Pause plan');
  await expect(wednesday).toContainText('Paused');

  await phone.tap('I’m ready to train');
  await phone.tap('End pause');
  await expect(wednesday).not.toContainText('Paused');
});

test('a return after three weeks is lighter and offers a later date', async ({ phone }) => {
  await phone.loadScenario('replay', {
    startDate: '2027-01-04',
    goal: { type: 'strength', targetDate: '2027-03-28', weekdays: [1, 3, 5] },
    sessions: Array(3).fill({ effort: 7 }),
    today: '2027-02-01',
  });
  await phone.navigate('/plan');
  await expect(phone.page.getByTestId('week-targets')).toContainText(/was \d+/);

  await phone.tap('Choose a later date');
  await phone.tap('Preview changes');
  await expect(phone.page.getByRole('group', { name: 'Goal date: from 28 March 2027 to 18 April 2027' })).toBeVisible();
  await phone.tap('Update plan');

  await expect(phone.page.getByTestId('phase-taper')).toContainText('Weeks 14–15');
});

test('editing days and equipment plans the remaining sessions again', async ({ phone }) => {
  await phone.loadScenario('freshStrength');
  await phone.navigate('/plan');
  await phone.tap('Edit goal, days or equipment');
  await toggleOption(phone, 'Saturday');
  await toggleOption(phone, 'Barbell and rack');
  await phone.expectAccessible();
  await phone.tap('Preview changes');
  await phone.tap('Update plan');

  await openSession(phone, '2027-01-09');

  await expect(phone.getText('Dumbbell bench press').or(phone.getText('Incline dumbbell press')).first()).toBeVisible();
});

test('the emergency routine replaces today’s session', async ({ phone }) => {
  await phone.loadScenario('freshStrength');
  await phone.navigate('/emergency');
  await expect(phone.getText('It replaces today’s session, Heavy day')).toBeVisible();
  await chooseOption(phone, '10');
  await phone.expectAccessible();
  await phone.tap('Start routine');
  await phone.page.waitForURL('**/player/**');

  await phone.navigate('/plan');

  await expect(phone.page.getByTestId('session-2027-01-04').last()).toContainText(/Emergency routine.*6 sets/);
});

test('the goal date leads from the event to a result, a summary and the next goal', async ({ phone }) => {
  await phone.loadScenario('raceDay');
  await phone.navigate('/plan');
  await openSession(phone, '2027-02-07');
  await expect(phone.getText('First quarter')).toBeVisible();
  await phone.tap('Record my result');
  await fillField(phone, 'Minutes', '52');
  await fillField(phone, 'Seconds', '30');
  await phone.tap('Save result');
  await expect(phone.getText('52:30')).toBeVisible();
  await expect(phone.page.getByTestId('before-and-after')).toContainText('Longest run');
  await phone.expectAccessible();

  await phone.tap('Set my next goal');
  await phone.tap('Continue');
  await expect(phone.page.getByRole('textbox', { name: 'Minutes', exact: true })).toHaveValue('52');
  for (let stepCount = 0; stepCount < 6; stepCount += 1) await phone.tap('Continue');
  await phone.tap('Start my plan');
  await phone.page.waitForURL('**/today');
  await phone.page.getByRole('tab', { name: 'Plan' }).click();

  await expect(phone.getText('10K · 84 days to go')).toBeVisible();
});
