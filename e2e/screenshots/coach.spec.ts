import { getAnswers, loadCutScenario, sendQuestion } from '../support/coach';
import { test } from '../support/fixtures';

const FIRST_VIEWPORT = { isFullLength: false };

test('coach', async ({ phone }) => {
  await loadCutScenario(phone);
  await phone.navigate('/reviews');
  await phone.capture('reviews-empty');
  await phone.navigate('/coach');
  await phone.capture('coach-empty', FIRST_VIEWPORT);

  await phone.tap(phone.t('coach:suggestion.nextWeekCut'));
  await getAnswers(phone).waitFor();
  await phone.capture('coach-answer', FIRST_VIEWPORT);

  await phone.tap(phone.t('coach:context.title'));
  await phone.tap(phone.t('coach:context.section.sessions'));
  await phone.capture('coach-context', FIRST_VIEWPORT);
  await phone.page.getByRole('dialog').getByRole('button').last().click();

  await sendQuestion(phone, 'Me duele el pecho al entrenar');
  await phone.getText(phone.t('coach:safetyTitle')).waitFor();
  await phone.capture('coach-safety', FIRST_VIEWPORT);

  await phone.page.route('**/coach', (route) => route.abort());
  await sendQuestion(phone, '¿Cuánta proteína necesito?');
  await phone.getText(phone.t('coach:failure.unreachable')).waitFor();
  await phone.setOnline(false);
  await sendQuestion(phone, '¿Qué ceno mañana?');
  await phone.capture('coach-failed-and-queued', FIRST_VIEWPORT);
});
