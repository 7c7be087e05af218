import type { Locator } from '@playwright/test';
import { API_URL } from './environment';
import { expect } from './fixtures';
import type { Phone } from './Phone';

/** Opens the sync screen and waits until the outbox is empty. */
export async function waitUntilSynced(phone: Phone): Promise<void> {
  await phone.navigate('/settings/sync');
  await expect(phone.getText(phone.t('account:status.synced.message'))).toBeVisible({ timeout: 60_000 });
}

/** Returns another phone, signed in to the account of `phone` on `date`. */
export async function addSecondPhone(phone: Phone, launchPhone: () => Promise<Phone>, date: string): Promise<Phone> {
  await waitUntilSynced(phone);
  const secondPhone = await launchPhone();
  await secondPhone.setDate(date);
  await secondPhone.signIn((await phone.getAccount()).email);
  return secondPhone;
}

/** Counts the rows, in every table of the server's database, that hold the account's id or email. */
export async function countServerRows({ userId, email }: { userId: string; email: string }): Promise<number> {
  const response = await fetch(`${API_URL}/dev/row-count?text=${userId}&text=${encodeURIComponent(email)}`);
  return (await response.json()) as number;
}

export async function signOut(phone: Phone): Promise<void> {
  await phone.navigate('/settings/account');
  await phone.tap(phone.t('account:signOut.action'));
  await phone.page.getByRole('dialog').getByRole('button').first().click();
  await expect(phone.page).toHaveURL(/sign-in/);
}

export function getUnitsOption(phone: Phone, units: 'metric' | 'imperial'): Locator {
  return phone.page.getByRole('radio', { name: phone.t(`settings:units.${units}`) });
}

/** Makes one synced change. */
export async function changeUnits(phone: Phone, units: 'metric' | 'imperial'): Promise<void> {
  await phone.navigate('/settings');
  await getUnitsOption(phone, units).click();
  await expect(getUnitsOption(phone, units)).toBeChecked();
}
