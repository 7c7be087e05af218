import { API_URL } from '../support/environment';
import { test } from '../support/fixtures';
import { refuseRequests } from '../support/signIn';
import { changeUnits, waitUntilSynced } from '../support/sync';

const SHEET = { isFullLength: false };

test('sync', async ({ phone }) => {
  await phone.loadScenario('freshStrength');
  await waitUntilSynced(phone);
  await phone.capture('sync');

  await phone.setOnline(false);
  await changeUnits(phone, 'imperial');
  await phone.navigate('/settings/sync');
  await phone.capture('sync-offline');

  await refuseRequests(phone, '/sync/push', 503, 'unavailable');
  await phone.setOnline(true);
  await phone.getText(phone.t('account:status.failed.message')).waitFor();
  await phone.capture('sync-failed');

  await refuseRequests(phone, '/sync/push', 413, 'payload_too_large');
  await phone.tap(phone.t('retry'));
  await phone.getText(phone.t('account:status.rejected.message')).waitFor();
  await phone.capture('sync-rejected');
});

test('account', async ({ phone }) => {
  await phone.loadScenario('freshStrength');
  await waitUntilSynced(phone);
  await phone.navigate('/settings/account');
  await phone.capture('account');

  await phone.tap(phone.t('account:signOut.action'));
  await phone.capture('account-sign-out', SHEET);
  await phone.tap(phone.t('account:signOut.cancel'));

  await phone.tap(phone.t('account:delete.action'));
  await phone.capture('account-delete', SHEET);
  await refuseRequests(phone, '/me', 503, 'unavailable');
  await phone.page.getByRole('dialog').getByRole('switch').click();
  await phone.tap(phone.t('account:delete.confirm'));
  await phone.getText(phone.t('account:delete.error')).waitFor();
  await phone.capture('account-delete-failed', SHEET);
  await phone.setOnline(false);
  await phone.capture('account-delete-offline', SHEET);
  await phone.tap(phone.t('account:delete.cancel'));

  await changeUnits(phone, 'imperial');
  await phone.navigate('/settings/account');
  await phone.tap(phone.t('account:signOut.action'));
  await phone.capture('account-sign-out-unsynced', SHEET);
});

test('restore', async ({ phone, launchPhone }) => {
  await phone.loadScenario('freshStrength');
  await waitUntilSynced(phone);
  const newPhone = await launchPhone();
  // The first page is cut short, and the second gets no answer.
  await newPhone.page.route(`${API_URL}/sync/pull*`, async (route) => {
    if (!route.request().url().includes('since')) await route.continue({ url: `${API_URL}/sync/pull?limit=7` });
  });
  const { email } = await phone.getAccount();
  await newPhone.page.evaluate((input) => window.cumbreDev.signIn(input), email);
  await newPhone.getText(newPhone.t('account:restore.title')).waitFor();
  await newPhone.capture('restore');

  await refuseRequests(newPhone, '/sync/pull*', 503, 'unavailable');
  await newPhone.launch();
  await newPhone.capture('restore-failed');

  await newPhone.setOnline(false);
  await newPhone.capture('restore-offline');
});
