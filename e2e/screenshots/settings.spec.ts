import { test } from '../support/fixtures';
import { grantHealthData } from '../support/health';

test('settings', async ({ phone }) => {
  await grantHealthData(phone, 'rested');
  await phone.loadScenario('freshStrength');
  await phone.navigate('/settings');
  await phone.capture('settings');

  for (const page of ['profile', 'diet', 'health', 'privacy', 'disclaimer', 'credits', 'reminders']) {
    await phone.navigate(`/settings/${page}`);
    await phone.capture(`settings-${page}`);
  }

  await phone.navigate('/unknown');
  await phone.capture('not-found');
  await phone.tap(phone.t('notFound.action'));

  await phone.navigate('/settings/reminders');
  await phone.setState({ notificationPermission: 'denied' });
  await phone.page.getByRole('switch', { name: phone.t('reminders:session.setting') }).click();
  await phone.capture('settings-reminders-denied');
});

test('crash', async ({ phone }) => {
  await phone.loadScenario('freshStrength');
  await phone.setOnline(false);
  await phone.loadScenario('unrenderableHabit');
  await phone.getText(phone.t('settings:crash.title')).waitFor();
  await phone.capture('crash');
});
