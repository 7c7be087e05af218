import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { changeUnits } from './support/sync';

function listReminders(phone: Phone) {
  return phone.page.evaluate(() => window.cumbreDev.listScheduledNotifications());
}

async function enableReminder(phone: Phone, name: string) {
  await phone.navigate('/settings/reminders');
  await phone.page.getByRole('switch', { name }).click();
  await expect.poll(() => listReminders(phone)).not.toEqual([]);
}

function listStoredValues(phone: Phone) {
  const entityTypes = ['loggedSet', 'sessionLog', 'adjustment', 'bodyWeight'] as const;
  return phone.page.evaluate(
    (types) => Promise.all(types.map((type) => window.cumbreDev.listRecords(type))),
    entityTypes,
  );
}

test('new units and a new language change every screen and old log entries, but no stored value', async ({ phone }) => {
  await phone.loadScenario('freshStrength');
  await phone.loadScenario('nextSessionPerformed');
  const expected = await listStoredValues(phone);
  const loadChange = (await phone.page.evaluate(() => window.cumbreDev.listRecords('adjustment'))).find(
    ({ rule }) => rule === 'load_change',
  )!;

  await changeUnits(phone, 'imperial');
  await phone.expectAccessible();
  await phone.page.getByRole('radio', { name: 'Español' }).click();

  const spanishTextByPath = {
    '/history': 'Historial de sesiones',
    [`/session/${loadChange.triggerData.sources.find(({ values }) => values.sessionId)!.values.sessionId}`]: 'Esfuerzo',
    [`/adjustments/${loadChange.id}`]: 'Sentadilla',
    '/progress': 'Peso corporal',
  };
  for (const [path, spanishText] of Object.entries(spanishTextByPath)) {
    await phone.navigate(path);
    await expect(phone.getText(spanishText)).toBeVisible();
    await expect(phone.getText(/\d\slb/)).toBeVisible();
    await expect(phone.getText(/\d\skg/)).toBeHidden();
  }
  expect(await listStoredValues(phone)).toEqual(expected);
});

test('a reminder of a missing check-in opens that check-in', async ({ phone }) => {
  await phone.loadScenario('freshStrength');
  await phone.loadScenario('nextSessionPerformed', { effort: null });
  await enableReminder(phone, 'Missing check-in');
  await phone.expectAccessible();

  const [reminder] = await listReminders(phone);
  await phone.page.evaluate((id) => window.cumbreDev.tapNotification(id), reminder!.id);

  await expect(phone.page.getByRole('slider', { name: 'Effort' })).toBeVisible();
});

test('a notification that launches the app opens its screen above Today', async ({ phone }) => {
  await phone.loadScenario('freshStrength');
  await phone.setState({ launchNotificationPath: '/reviews' });

  await phone.launch();

  await expect(phone.page.getByRole('heading', { name: phone.t('review:listTitle') })).toBeVisible();
  await phone.tap('Back');
  await expect(phone.page.getByRole('tab', { name: 'Today', selected: true })).toBeVisible();
});

test.describe('on a phone that travels', () => {
  // Chromium accepts one time zone override at a time, so the configured one is removed.
  test.use({ timezoneId: '' });

  test('session reminders keep their local time in a new time zone', async ({ phone }) => {
    await phone.loadScenario('freshStrength');
    await enableReminder(phone, 'Training days');

    const browserSession = await phone.page.context().newCDPSession(phone.page);
    await browserSession.send('Emulation.setTimezoneOverride', { timezoneId: 'America/Bogota' });
    await phone.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

    await expect
      .poll(async () => (await listReminders(phone)).find(({ id }) => id.endsWith('2027-01-06'))?.fireAt)
      .toEqual(new Date('2027-01-06T08:00-05:00'));
  });
});

test('a screen that crashes offers a way back and loses no logged set', async ({ phone }) => {
  await phone.loadScenario('freshStrength');
  await phone.loadScenario('nextSessionPerformed');
  await phone.setOnline(false);
  await phone.loadScenario('unrenderableHabit');
  await phone.navigate('/habits');
  await expect(phone.getText('Something went wrong')).toBeVisible();

  await phone.tap('Go to Today');
  await expect(phone.page).toHaveURL(/\/today/);

  await phone.navigate('/history');
  await expect(phone.getText(/16 sets/)).toBeVisible();
});
