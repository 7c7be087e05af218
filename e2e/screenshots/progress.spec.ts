import { test } from '../support/fixtures';

const FIRST_VIEWPORT = { isFullLength: false };

test('progress with history', async ({ phone }) => {
  await phone.loadScenario('week6');
  await phone.loadScenario('habitsAndWeights');
  await phone.loadScenario('nextSessionPerformed');
  await phone.page.getByTestId('celebration').waitFor();

  await phone.navigate('/history');
  await phone.capture('history', FIRST_VIEWPORT);

  await phone.navigate('/habits');
  await phone.capture('habits');

  await phone.navigate('/progress');
  await phone.tap(phone.t('progress:badges.showAll'));
  await phone.capture('progress');

  await phone.tap(phone.t('progress:badges.items.sessions_50.name'));
  await phone.capture('badge-locked', FIRST_VIEWPORT);
});

test('progress of a runner', async ({ phone }) => {
  await phone.loadScenario('raceDay', { profile: { units: 'imperial' } });
  await phone.navigate('/progress');
  await phone.capture('progress-runner');
});

test('progress of a new user', async ({ phone }) => {
  await phone.loadScenario('freshStrength');
  await phone.navigate('/progress');
  await phone.capture('progress-empty');

  await phone.navigate('/history');
  await phone.capture('history-empty');

  await phone.navigate('/habits');
  await phone.capture('habits-empty');

  await phone.tap(phone.t('habits:add'));
  await phone.tap(phone.t('habits:form.save'));
  await phone.capture('habit-form', FIRST_VIEWPORT);
});
