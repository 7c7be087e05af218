import { expect, test } from './support/fixtures';
import { createEmail, enterCode, readCode, refuseRequests, submitEmail } from './support/signIn';

test('a pasted code signs a new user in and opens onboarding', async ({ phone }) => {
  const email = createEmail();
  await submitEmail(phone, ` ${email.toUpperCase()} `);

  await enterCode(phone, `Your code is ${await readCode(phone, email)}.`);

  await expect(phone.page).toHaveURL(/onboarding/);
});

test('a wrong code is named as the cause', async ({ phone }) => {
  const email = createEmail();
  await submitEmail(phone, email);

  await enterCode(phone, (await readCode(phone, email)) === '000000' ? '111111' : '000000');

  await expect(phone.getText('That code isn’t right')).toBeVisible();
});

test('a resent code signs in', async ({ phone }) => {
  const email = createEmail();
  await submitEmail(phone, email);
  await readCode(phone, email);
  await phone.advanceClock(31_000);

  await phone.tap(/^Send a new code$/);
  await phone.getText('We sent you a new code').waitFor();
  await enterCode(phone, await readCode(phone, email));

  await expect(phone.page).toHaveURL(/onboarding/);
});

test('a rate-limited request says how long to wait', async ({ phone }) => {
  await refuseRequests(phone, '/auth/code', 429, 'rate_limited');

  await submitEmail(phone, createEmail());

  await expect(phone.getText('Try again in 10 minutes')).toBeVisible();
});
