import type { CoachRequest, CoachResponse } from '@/api/schema.gen';
import { coach as englishText } from '@/i18n/locales/en/coach';
import { coach as spanishText } from '@/i18n/locales/es/coach';
import { getAnswers, loadCutScenario, sendQuestion } from './support/coach';
import { expect, test } from './support/fixtures';

test('acceptance 11: questions asked offline are queued, then answered once and in order', async ({ phone }) => {
  const sentTexts: string[] = [];
  phone.page.on('request', (request) => {
    if (request.method() !== 'POST' || !request.url().endsWith('/coach')) return;
    sentTexts.push((request.postDataJSON() as CoachRequest).text);
  });
  await phone.loadScenario('freshStrength');
  await phone.setOnline(false);
  await phone.navigate('/coach');

  await sendQuestion(phone, '¿Qué entreno hoy?');
  await sendQuestion(phone, '¿y mañana?');

  await expect(phone.page.getByText('Queued')).toHaveCount(2);
  await expect(phone.getText('Your questions are sent when you reconnect')).toBeVisible();

  await phone.setOnline(true);

  await expect(getAnswers(phone)).toHaveText([/Hoy te toca Día pesado/, /Mañana es día de descanso/]);
  expect(sentTexts).toEqual(['¿Qué entreno hoy?', '¿y mañana?']);
  await phone.expectAccessible();
});

test('a question about fewer sets is answered with the figures of the linked entry', async ({ phone }) => {
  await loadCutScenario(phone);
  await phone.navigate('/coach');

  await sendQuestion(phone, '¿Por qué tengo menos series la semana que viene?');

  await expect(getAnswers(phone)).toContainText(
    /lunes 4 de enero \(.+, esfuerzo 9\) y el martes 5 de enero \(.+, esfuerzo 10\)/,
  );
  const [, before, after] = /de (\d+) a (\d+) series/.exec(await getAnswers(phone).innerText()) ?? [];
  expect(Number(after)).toBe(Math.floor((Number(before) * 80) / 100));

  await phone.tap('La semana 2 es un 20');

  await expect(phone.page.getByTestId('adjustment-changes')).toContainText(`${before} sets → ${after} sets`);
  await phone.expectAccessible();
});

test('a log entry can be sent to the coach', async ({ phone }) => {
  await loadCutScenario(phone);
  await phone.navigate('/adjustments?week=2');
  await phone.expectAccessible();
  await phone.page.getByTestId('entry-volume_down').click();

  await phone.tap('Ask the coach about this');

  await expect(phone.page).toHaveURL(/\/coach/);
  await expect(getAnswers(phone)).toContainText('la semana del 11 de enero');
});

test('the coach understands every suggested question in both languages', async ({ phone }) => {
  const expectedIntents: Record<keyof typeof englishText.suggestion, string> = {
    nextWeekCut: 'volume_down',
    thisWeekCut: 'volume_down',
    todayCut: 'volume_down',
    pain: 'pain_swap',
    taper: 'taper',
    today: 'session',
    nextSession: 'next_session',
    longRun: 'long_run',
    load: 'load_change',
    readiness: 'readiness',
    dinner: 'meals',
    phase: 'phase',
  };
  await phone.loadScenario('freshStrength');
  await phone.navigate('/coach');

  for (const { suggestion } of [englishText, spanishText]) {
    for (const [code, text] of Object.entries(suggestion)) {
      const response = phone.page.waitForResponse(
        (candidate) => candidate.request().method() === 'POST' && candidate.url().endsWith('/coach'),
      );
      await sendQuestion(phone, text);
      const actual = ((await (await response).json()) as CoachResponse).intent;
      expect.soft(actual, text).toBe(expectedIntents[code as keyof typeof expectedIntents]);
    }
  }
});

test('a failed question is answered after a retry', async ({ phone }) => {
  await phone.loadScenario('freshStrength');
  await phone.navigate('/coach');
  await phone.page.route('**/coach', (route) => route.abort());
  await sendQuestion(phone, '¿Cuánta proteína necesito?');
  await expect(phone.getText('We couldn’t reach the coach.')).toBeVisible();
  await phone.page.unroute('**/coach');

  await phone.tap('Try again');

  await expect(getAnswers(phone)).toContainText('proteína');
});
