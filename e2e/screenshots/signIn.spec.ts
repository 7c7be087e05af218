import { test } from '../support/fixtures';
import { createEmail, enterCode, readCode, refuseRequests, submitEmail } from '../support/signIn';

test('sign-in', async ({ phone }) => {
  await phone.capture('sign-in');

  await phone.setOnline(false);
  await submitEmail(phone, 'athlete@');
  await phone.capture('sign-in-offline');
  await phone.setOnline(true);

  const email = createEmail();
  await submitEmail(phone, email);
  await readCode(phone, email);
  await enterCode(phone, '12');
  await phone.capture('sign-in-code');

  await refuseRequests(phone, '/auth/verify', 422, 'expired_code');
  await enterCode(phone, '123456');
  await phone.getText(phone.t('auth:errors.expiredCode')).waitFor();
  await phone.capture('sign-in-code-expired');
});
