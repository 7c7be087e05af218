import { test } from '../support/fixtures';
import { grantHealthData, setHealth } from '../support/health';

const FIRST_VIEWPORT = { isFullLength: false };

test('Today with health data', async ({ phone }) => {
  await grantHealthData(phone, 'rested');
  await phone.loadScenario('week6');
  await phone.loadScenario('habitsAndWeights');
  await phone.page.getByTestId('metric-sleep_min').waitFor();
  await phone.capture('today');

  await grantHealthData(phone, 'tired');
  await phone.page.getByRole('button', { name: phone.t('health:readiness.bands.reduced') }).waitFor();
  await phone.capture('today-reduced', FIRST_VIEWPORT);

  await grantHealthData(phone, 'exhausted');
  await phone.getText(phone.t('today:lowReadiness.start')).waitFor();
  await phone.capture('today-low-readiness', FIRST_VIEWPORT);

  await phone.tap(phone.t('health:readiness.bands.low'));
  await phone.capture('readiness-sheet', FIRST_VIEWPORT);
});

test('Today through a week without health data', async ({ phone }) => {
  await phone.loadScenario('freshStrength');
  await phone.capture('today-first-day');

  await phone.tap(phone.t('health:morningCheck.open'));
  await phone.capture('morning-check', FIRST_VIEWPORT);
  await phone.tap(phone.t('save'));
  await phone.page.getByRole('dialog').waitFor({ state: 'detached' });

  await phone.loadScenario('nextSessionStarted');
  await phone.getText(phone.t('today:resumeSession')).waitFor();
  await phone.capture('today-in-progress', FIRST_VIEWPORT);

  await phone.loadScenario('nextSessionPerformed', { effort: null });
  await phone.page.getByTestId('celebration').waitFor();
  await phone.capture('today-finished');

  await phone.setDate('2027-01-05');
  await phone.getText(phone.t('today:rest.title')).waitFor();
  await phone.capture('today-rest', FIRST_VIEWPORT);

  await phone.loadScenario('travelPause');
  await phone.getText(phone.t('today:paused.resume')).waitFor();
  await phone.capture('today-paused', FIRST_VIEWPORT);
});

test('Today at the end of a goal', async ({ phone }) => {
  await phone.loadScenario('raceDay');
  await phone.capture('today-goal-day', FIRST_VIEWPORT);

  await phone.setDate('2027-02-09');
  await phone.getText(phone.t('today:goal.goal_passed.title')).waitFor();
  await phone.capture('today-goal-passed', FIRST_VIEWPORT);

  await phone.loadScenario('goalCompleted');
  await phone.getText(phone.t('today:goal.goal_finished.title')).waitFor();
  await phone.capture('today-goal-finished', FIRST_VIEWPORT);
});

test('health dashboard', async ({ phone }) => {
  await phone.loadScenario('freshStrength');
  await phone.navigate('/health');
  await phone.capture('health-not-connected');

  await grantHealthData(phone, 'no_data');
  await phone.capture('health-no-data', FIRST_VIEWPORT);
  await setHealth(phone, { healthPermission: 'update_required' });
  await phone.capture('health-update-required', FIRST_VIEWPORT);
  await grantHealthData(phone, 'failing');
  await phone.capture('health-import-failed', FIRST_VIEWPORT);

  await grantHealthData(phone, 'rested');
  await phone.capture('health');

  for (const metric of ['sleep_min', 'hrv', 'vo2max', 'distance_m']) {
    await phone.navigate(`/health/${metric}`);
    await phone.capture(`health-${metric}`);
  }

  await phone.navigate('/health');
  await phone.tap(phone.t('health:edit.open'));
  await phone.capture('health-edit', FIRST_VIEWPORT);
});
