import type { Locator } from '@playwright/test';
import type { Phone } from './Phone';

export async function sendQuestion(phone: Phone, text: string): Promise<void> {
  await phone.page.getByRole('textbox', { name: phone.t('coach:placeholder') }).fill(text);
  await phone.page.getByRole('button', { name: phone.t('coach:send'), exact: true }).click();
  await phone.getText(text).waitFor();
}

export function getAnswers(phone: Phone): Locator {
  return phone.page.getByTestId('coach-answer');
}

/** Starts a muscle-gain plan whose first two sessions were rated 9 and 10, which cuts week 2. */
export async function loadCutScenario(phone: Phone): Promise<void> {
  await phone.loadScenario('replay', {
    startDate: '2027-01-04',
    goal: { type: 'muscle_gain', targetDate: '2027-03-28', weekdays: [1, 2, 4, 6] },
    sessions: [{ effort: 9 }, { effort: 10 }],
    today: '2027-01-07',
  });
}
