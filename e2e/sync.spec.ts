import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { addSecondPhone, changeUnits, getUnitsOption, waitUntilSynced } from './support/sync';
import { logWholeSession, saveCheckIn } from './support/training';

/** Opens the first session's summary from the history, and returns its text. */
async function readSessionSummary(phone: Phone): Promise<string> {
  await phone.navigate('/history');
  await phone.tap('Heavy day');
  await phone.page.waitForURL(/\/session\//);
  await phone.getText('Effort').waitFor();
  return phone.page.locator('#root').ariaSnapshot();
}

test('acceptance 8: a session logged offline appears on a second phone', async ({ phone, launchPhone }) => {
  await phone.loadScenario('freshStrength');
  const secondPhone = await addSecondPhone(phone, launchPhone, '2027-01-04');
  await phone.setOnline(false);
  await phone.launch('/today');

  await phone.tap('Start session');
  await logWholeSession(phone);
  await saveCheckIn(phone, { effort: 8 });
  await phone.launch('/today');
  const expected = await readSessionSummary(phone);
  await expect(secondPhone.page.getByRole('button', { name: 'Start session' })).toBeVisible();
  await phone.setOnline(true);

  const actual = await readSessionSummary(secondPhone);
  expect(actual).toContain('57.5 kg × 8');
  expect(actual).toContain('Effort 8 of 10');
  expect(actual).toBe(expected);
});

test('a change made while the server is down arrives when it is back', async ({ phone, launchPhone }) => {
  await phone.loadScenario('freshStrength');
  const secondPhone = await addSecondPhone(phone, launchPhone, '2027-01-04');
  await phone.page.route(`${API_URL}/**`, (route) => route.abort());
  await changeUnits(phone, 'imperial');
  await expect(phone.getText('Couldn’t sync')).toBeVisible();

  await phone.page.unrouteAll();

  await secondPhone.navigate('/settings');
  await expect(getUnitsOption(secondPhone, 'imperial')).toBeChecked();
});

test('a refused refresh returns to sign-in and loses no change', async ({ phone, launchPhone }) => {
  await phone.loadScenario('freshStrength');
  const secondPhone = await addSecondPhone(phone, launchPhone, '2027-01-04');
  const { email } = await phone.getAccount();
  await phone.setOnline(false);
  await changeUnits(phone, 'imperial');
  const { refreshToken } = JSON.parse(await phone.page.evaluate(() => localStorage.getItem('tokens')));
  await phone.page.request.post(`${API_URL}/auth/sign-out`, { data: { refreshToken } });

  await phone.setOnline(true);
  await expect(phone.getText('Please sign in again')).toBeVisible();
  await phone.signIn(email);
  await waitUntilSynced(phone);

  await secondPhone.navigate('/settings');
  await expect(getUnitsOption(secondPhone, 'imperial')).toBeChecked();
});
