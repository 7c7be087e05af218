import { fillField } from './support/controls';
import { expect, test } from './support/fixtures';
import { logFirstExercise, logOpenSets, logWholeSession, openSession, saveCheckIn } from './support/training';

async function openNextWeek(phone) {
  await phone.page.getByRole('tab', { name: 'Plan' }).click();
  await phone.tap('Next week');
}

async function readWeekSetCount(phone) {
  const text = await phone.page.getByTestId('week-targets').innerText();
  return Number(/Sets\s+(\d+)/.exec(text)[1]);
}

test('acceptance 2: knee pain replaces squats for 7 days, and the log lists the trigger', async ({ phone }) => {
  await phone.loadScenario('freshStrength');
  await phone.tap('Start session');
  await expect(phone.getText('Back squat')).toBeVisible();
  await logFirstExercise(phone);

  await saveCheckIn(phone, { effort: 7, pain: 6, painArea: 'knee' });

  await phone.tap('Knee rested for 7 days');
  await expect(phone.page.getByTestId('adjustment-cause')).toContainText(/6.*pain/is);
  await expect(phone.page.getByTestId('adjustment-cause')).toContainText(/knee/i);
  await phone.tap('Back');
  await openNextWeek(phone);
  const squatRow = phone.page.getByRole('button', { name: /^Back squat/ });
  await openSession(phone, '2027-01-11');
  await expect(phone.getText(/Back squat/)).toBeVisible();
  await expect(squatRow).toHaveCount(0);
  await phone.tap(/^Back$/);
  await openSession(phone, '2027-01-13');
  await expect(squatRow).toHaveCount(1);
});

test('acceptance 3: two sessions at effort 9 cut next week by 20%, with an entry that outlasts a restart', async ({
  phone,
}) => {
  await phone.loadScenario('replay', {
    startDate: '2027-01-04',
    goal: { type: 'muscle_gain', targetDate: '2027-03-28', weekdays: [1, 2, 4, 6], sessionMinutes: 45 },
  });
  await openNextWeek(phone);
  const baselineSetCount = await readWeekSetCount(phone);
  const expected = Math.floor((baselineSetCount * 80) / 100);
  await phone.page.getByRole('tab', { name: 'Today' }).click();

  for (const date of ['2027-01-04', '2027-01-05']) {
    await phone.setDate(date);
    await phone.tap('Start session');
    await logWholeSession(phone);
    await saveCheckIn(phone, { effort: 9 });
    await phone.tap(/^Done$/);
  }

  await phone.launch();
  await openNextWeek(phone);
  await expect.poll(() => readWeekSetCount(phone)).toBe(expected);
  await phone.navigate('/adjustments?week=2');
  await phone.page.getByTestId('entry-volume_down').click();
  await expect(phone.getText('Week 2 is 20% lighter')).toBeVisible();
  await expect(phone.page.getByTestId('adjustment-cause')).toContainText(/Mon 4 Jan.*9.*Tue 5 Jan.*9/s);
  await expect(phone.page.getByTestId('adjustment-changes')).toContainText(
    new RegExp(`${baselineSetCount}.*${expected}\\ssets`, 's'),
  );
});

test('acceptance 4: 3 × 8 at 60 kg with every rep hit suggests 61.5 kg', async ({ phone }) => {
  await phone.loadScenario('freshStrength');
  await phone.tap('Start session');
  await expect(phone.page.getByTestId('prescription')).toContainText('3 × 8');
  await fillField(phone, 'Weight, set 1', '60');
  await logOpenSets(phone);
  await phone.tap('Session overview');
  await phone.tap('Finish session');
  await phone.tap('Finish and check in');
  await saveCheckIn(phone, { effort: 7 });
  await phone.tap(/^Done$/);

  await phone.setDate('2027-01-11');
  await phone.tap('Start session');

  await expect(phone.page.getByRole('textbox', { name: 'Weight, set 1' })).toHaveValue('61.5');
  await expect(phone.getText('Up 1.5 kg: you hit every rep last time')).toBeVisible();
});
