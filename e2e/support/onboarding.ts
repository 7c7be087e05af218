import type { Phone } from './Phone';

export async function chooseOption(phone: Phone, name: string): Promise<void> {
  await phone.page.getByRole('radio', { name }).last().click();
}

export async function toggleOption(phone: Phone, name: string): Promise<void> {
  await phone.page.getByRole('checkbox', { name }).last().click();
}

export async function fillField(phone: Phone, name: string, text: string): Promise<void> {
  await phone.page.getByRole('textbox', { name, exact: true }).fill(text);
}

export async function fillRaceStep(phone: Phone): Promise<void> {
  await phone.page
    .getByRole('radio', { name: phone.t('training:raceDistance.half_marathon') })
    .first()
    .click();
  await fillField(phone, phone.t('onboarding:race.weeklyMinutes'), '150');
  await fillField(phone, phone.t('onboarding:race.longestRunMinutes'), '60');
}

export async function fillBodyStep(phone: Phone): Promise<void> {
  await chooseOption(phone, phone.t('onboarding:body.female'));
  await chooseOption(phone, phone.t('onboarding:body.metric'));
  await fillField(phone, phone.t('onboarding:body.birthYear'), '1992');
  await fillField(phone, phone.t('onboarding:body.height'), '166');
  await fillField(phone, phone.t('onboarding:body.weight'), '61,5');
}

export async function openSession(phone: Phone, originalDate: string): Promise<void> {
  await phone.page.getByTestId(`session-${originalDate}`).click();
}
