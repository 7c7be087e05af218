import { expect } from '@playwright/test';
import type { BodyArea } from '@/api/schema.gen';
import type { Phone } from './Phone';

/** Logs the open sets of the exercise on screen with their prefilled values. */
export async function logOpenSets(phone: Phone): Promise<void> {
  const { page, t } = phone;
  const openSets = page.getByRole('button', { name: t('player:table.log', { name: '' }) });
  await openSets.first().waitFor();
  for (let openCount = await openSets.count(); openCount > 0; openCount--) {
    await openSets.first().click();
    await expect(openSets).toHaveCount(openCount - 1);
  }
}

/** Logs every set of the lifting session in the player, and finishes it. */
export async function logWholeSession(phone: Phone): Promise<void> {
  const { page, t } = phone;
  const nextButton = page.getByRole('button', { name: t('player:next', { name: '' }) });
  await logOpenSets(phone);
  while (await nextButton.isVisible()) {
    await nextButton.click();
    await logOpenSets(phone);
  }
  await phone.tap(t('player:finish.action'));
}

/** Logs the first exercise of the lifting session in the player, and finishes early. */
export async function logFirstExercise(phone: Phone): Promise<void> {
  await logOpenSets(phone);
  await phone.tap(phone.t('player:overview'));
  await phone.tap(phone.t('player:finish.action'));
  await phone.tap(phone.t('player:finish.confirm'));
}

/** Fills in and saves the check-in on screen, which leaves its result open. */
export async function saveCheckIn(
  phone: Phone,
  { effort, pain, painArea }: { effort: number; pain?: number; painArea?: BodyArea },
): Promise<void> {
  const { page, t } = phone;
  await phone.setRating(t('checkIn:effort.label'), effort);
  if (pain) await phone.setRating(t('checkIn:pain.label'), pain);
  if (painArea) await page.getByRole('checkbox', { name: t(`training:bodyArea.${painArea}`) }).click();
  await phone.tap(t('checkIn:save'));
  await page.getByRole('dialog').waitFor();
}

export async function openSession(phone: Phone, originalDate: string): Promise<void> {
  await phone.page.getByTestId(`session-${originalDate}`).click();
}
