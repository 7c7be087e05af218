import { expect, test } from './support/fixtures';
import { grantHealthData, setHealth } from './support/health';
import { addSecondPhone } from './support/sync';

test('acceptance 9: with health access denied, readiness uses check-ins only and Today prompts to connect', async ({
  phone,
}) => {
  await setHealth(phone, { healthPermission: 'denied' });
  await phone.loadScenario('replay', {
    startDate: '2027-01-04',
    goal: { type: 'strength', targetDate: '2027-03-28', weekdays: [1, 3, 5] },
    sessions: [{ effort: 7, energy: 5, sleep: 5 }],
    today: '2027-01-06',
  });

  await expect(phone.page.getByTestId('readiness-score')).toHaveText('70');
  await expect(phone.getText('From your check-ins only')).toBeVisible();
  await expect(phone.getText('Connect your health data')).toBeVisible();
  await phone.expectAccessible();
});

test('acceptance 10: 4 h of sleep and HRV 30% below baseline offer the emergency routine', async ({ phone }) => {
  await grantHealthData(phone, 'exhausted');
  await phone.loadScenario('freshStrength');

  await expect(phone.page.getByTestId('readiness-score')).toHaveText('19');
  await phone.tap('Time to recover');
  await expect(phone.page.getByTestId('factor-sleep')).toContainText(/4\sh/);
  await expect(phone.page.getByTestId('factor-hrv')).toContainText(/42\sms.*Baseline 60\sms/);
  await phone.expectAccessible();

  await phone.launch();
  await phone.tap('Start emergency routine');
  await expect(phone.page).toHaveURL(/\/player\//);
});

test('repeated launches and a second phone show one readiness entry', async ({ phone, launchPhone }) => {
  await grantHealthData(phone, 'tired');
  await phone.loadScenario('freshStrength');
  await expect(phone.getText('Adjusted')).toBeVisible();
  const expected = await phone.page.getByTestId('today-card').textContent();
  await phone.launch();
  await grantHealthData(phone, 'tired');

  const secondPhone = await addSecondPhone(phone, launchPhone, '2027-01-04');
  await phone.launch();

  for (const { page } of [phone, secondPhone]) {
    await expect(page.getByTestId('today-card')).toHaveText(expected!);
    const adjustments = await page.evaluate(() => window.cumbreDev.listRecords('adjustment'));
    expect(adjustments.filter(({ rule }) => rule === 'readiness')).toHaveLength(1);
  }
});

test('connecting health data fills the dashboard and explains a metric', async ({ phone }) => {
  await phone.loadScenario('freshStrength');
  await phone.tap('Health dashboard');

  await phone.tap(/^Connect$/);
  await expect(phone.page.getByRole('button', { name: /Sleep 7\sh 20\smin In range/ })).toBeVisible();
  await phone.expectAccessible();

  await phone.tap(/^HRV/);
  await expect(phone.page.getByTestId('target-range')).toContainText(/54 to 66\sms.*For your age and sex/);
  await phone.expectAccessible();
});
