import { readFile } from 'node:fs/promises';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { createEmail, refuseRequests } from './support/signIn';
import { addSecondPhone, changeUnits, countServerRows, getUnitsOption, signOut, waitUntilSynced } from './support/sync';

async function deleteAccount(phone: Phone): Promise<void> {
  await phone.navigate('/settings/account');
  await phone.tap('Delete account');
  await phone.page.getByRole('dialog').getByRole('switch').click();
  await phone.tap('Delete everything');
}

/** Counts the rows in the account's SQLite file, which opens empty if it was deleted. */
function countPhoneRows(phone: Phone, userId: string): Promise<number> {
  return phone.page.evaluate((input) => window.cumbreDev.countStoredRows(input), userId);
}

test('acceptance 12: deleting the account empties the server and both phones', async ({ phone, launchPhone }) => {
  await phone.loadScenario('freshStrength');
  const secondPhone = await addSecondPhone(phone, launchPhone, '2027-01-04');
  const account = await phone.getAccount();
  expect(await countServerRows(account)).toBeGreaterThan(10);
  expect(await countPhoneRows(secondPhone, account.userId)).toBeGreaterThan(10);

  await deleteAccount(phone);

  for (const wipedPhone of [phone, secondPhone]) {
    await expect(wipedPhone.page).toHaveURL(/sign-in/);
    await expect(wipedPhone.getText('Your account was deleted')).toBeVisible();
    await expect.poll(() => countPhoneRows(wipedPhone, account.userId)).toBe(0);
  }
  expect(await countServerRows(account)).toBe(0);
});

test('the phone keeps its data until the server confirms the deletion', async ({ phone }) => {
  await phone.loadScenario('freshStrength');
  const { userId } = await phone.getAccount();
  await refuseRequests(phone, '/me', 503, 'unavailable');

  await deleteAccount(phone);

  await expect(phone.getText('nothing was removed from this phone')).toBeVisible();
  expect(await countPhoneRows(phone, userId)).toBeGreaterThan(10);
  await phone.expectAccessible();
});

test('a deletion whose response was lost counts as done', async ({ phone }) => {
  await phone.loadScenario('freshStrength');
  await phone.page.route(`${API_URL}/me`, (route) => route.fetch().then(() => route.abort()), { times: 1 });

  await deleteAccount(phone);

  await expect(phone.getText('Your account was deleted')).toBeVisible();
});

test('unsynced changes wait for their own account after a sign-out', async ({ phone, launchPhone }) => {
  await phone.loadScenario('freshStrength');
  const secondPhone = await addSecondPhone(phone, launchPhone, '2027-01-04');
  const { email } = await phone.getAccount();
  await phone.setOnline(false);
  await changeUnits(phone, 'imperial');
  await signOut(phone);
  await phone.setOnline(true);

  await phone.signIn(createEmail());
  await expect(phone.page).toHaveURL(/onboarding/);
  await phone.signIn(email);

  await secondPhone.navigate('/settings');
  await expect(getUnitsOption(secondPhone, 'imperial')).toBeChecked();
});

test('signing out removes a synced account, and signing in restores it', async ({ phone }) => {
  await phone.loadScenario('freshStrength');
  const { email, userId } = await phone.getAccount();
  await waitUntilSynced(phone);
  await phone.expectAccessible();

  await signOut(phone);
  await expect.poll(() => countPhoneRows(phone, userId)).toBe(0);
  await phone.signIn(email);

  await expect(phone.page).toHaveURL(/today/);
  await expect(phone.getText('Heavy day')).toBeVisible();
});

test('the adjustment log is exported offline, in words', async ({ phone }) => {
  await phone.loadScenario('freshStrength');
  await phone.setOnline(false);
  await phone.navigate('/settings/account');
  await phone.expectAccessible();

  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tap('Adjustment log')]);

  expect(download.suggestedFilename()).toBe('cumbre-adjustments-2027-01-04.csv');
  expect(await readFile(await download.path(), 'utf8')).toMatch(/\r\n2027-01-04.*plan_created.*plan/);
});
