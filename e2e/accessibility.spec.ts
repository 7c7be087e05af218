import { loadCutScenario } from './support/coach';
import { test } from './support/fixtures';
import { createEmail, submitEmail } from './support/signIn';

// The screens that no feature test checks on its way.
const PATHS = [
  '/history',
  '/reviews',
  '/evidence',
  '/settings/profile',
  '/settings/diet',
  '/settings/health',
  '/settings/privacy',
  '/settings/disclaimer',
  '/settings/credits',
];

test('the sign-in screens are accessible', async ({ phone }) => {
  await phone.expectAccessible();

  await submitEmail(phone, createEmail());
  await phone.getText('Check your email').waitFor();

  await phone.expectAccessible();
});

test('the history, reference and settings screens are accessible in dark mode', async ({ phone }) => {
  await phone.page.emulateMedia({ colorScheme: 'dark' });
  await phone.loadScenario('week6');

  for (const path of PATHS) {
    await phone.navigate(path);
    await phone.expectAccessible();
    await phone.tap(/^Back$/);
  }
});

test('a log entry is accessible', async ({ phone }) => {
  await loadCutScenario(phone);
  await phone.navigate('/adjustments?week=2');

  await phone.page.getByTestId('entry-volume_down').last().click();
  await phone.getText('What caused it').waitFor();

  await phone.expectAccessible();
});

test('the result form is accessible', async ({ phone }) => {
  await phone.loadScenario('raceDay');

  await phone.navigate('/goal/result');
  await phone.getText('Finish time').waitFor();

  await phone.expectAccessible();
});

test('the screen for an unknown link is accessible', async ({ phone }) => {
  await phone.navigate('/unknown');
  await phone.getText('This page isn’t here').waitFor();

  await phone.expectAccessible();
});
