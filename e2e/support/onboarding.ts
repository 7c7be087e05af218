import { chooseOption, fillField } from './controls';
import type { Phone } from './Phone';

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
