import { chooseOption, fillField, toggleOption } from '../support/controls';
import { test } from '../support/fixtures';
import { fillBodyStep, fillRaceStep } from '../support/onboarding';

test('onboarding', async ({ phone }) => {
  const { t } = phone;
  await phone.loadScenario('newAccount');
  await chooseOption(phone, t('onboarding:goal.race.title'));
  await phone.capture('onboarding-goal');
  await phone.tap(t('continue'));

  await phone.page.getByRole('switch').click();
  await phone.tap(t('continue'));
  await phone.capture('onboarding-race-errors');
  await fillRaceStep(phone);
  await fillField(phone, t('onboarding:time.minutes'), '26');
  await phone.tap(t('continue'));

  await phone.capture('onboarding-date');
  await phone.tap(t('continue'));
  await phone.capture('onboarding-schedule');
  await phone.tap(t('continue'));

  await fillBodyStep(phone);
  await chooseOption(phone, t('onboarding:body.imperial'));
  await phone.capture('onboarding-body');
  await phone.tap(t('continue'));

  await chooseOption(phone, t('training:experience.novice'));
  await toggleOption(phone, t('training:equipment.dumbbell'));
  await phone.capture('onboarding-training');
  await phone.tap(t('continue'));

  await toggleOption(phone, t('onboarding:allergen.peanuts'));
  await phone.capture('onboarding-food');
  await phone.tap(t('continue'));
  await phone.capture('onboarding-preview');
});
