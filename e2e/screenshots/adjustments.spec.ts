import { test } from '../support/fixtures';
import { grantHealthData } from '../support/health';

const FIRST_VIEWPORT = { isFullLength: false };

test('adjustment log, evidence and weekly review', async ({ phone }) => {
  await phone.loadScenario('week6');
  await phone.loadScenario('nextSessionPerformed', { effort: 10 });
  await phone.navigate('/adjustments');
  await phone.capture('log-whole-plan', FIRST_VIEWPORT);

  await phone.navigate('/adjustments?week=5');
  await phone.capture('log-week');
  for (const rule of ['pain_swap', 'load_change', 'progress']) {
    await phone.page.getByTestId(`entry-${rule}`).last().click();
    await phone.capture(`adjustment-${rule}`);
    await phone.tap(phone.t('back'));
  }

  await phone.navigate('/adjustments?week=7');
  await phone.page.getByTestId('entry-volume_down').last().click();
  await phone.capture('adjustment-volume_down');
  await phone.tap(phone.t('evidence:sourceCount', { count: 5 }));
  await phone.capture('evidence-topic');
  await phone.tap(phone.t('evidence:allTopics'));
  await phone.capture('evidence');

  await phone.navigate('/reviews');
  await phone.getText(phone.t('review:weekTitle', { week: 3 })).waitFor();
  await phone.capture('reviews');
  await phone.tap(phone.t('review:weekTitle', { week: 3 }));
  await phone.capture('review');

  await phone.setOnline(false);
  await phone.navigate('/adjustments?week=12');
  await phone.capture('log-empty-offline');
});

test('entries of a race plan, and a review with meals', async ({ phone }) => {
  await grantHealthData(phone, 'tired');
  await phone.loadScenario('replay', {
    startDate: '2027-01-04',
    goal: { type: 'race', targetDate: '2027-03-28', weekdays: [2, 4, 6] },
    sessions: [{ effort: 9 }, { effort: 9 }, { effort: 10 }],
    today: '2027-01-12',
  });
  await phone.navigate('/adjustments?week=2');
  for (const rule of ['volume_down', 'readiness']) {
    await phone.page.getByTestId(`entry-${rule}`).last().click();
    await phone.capture(`adjustment-race-${rule}`);
    await phone.tap(phone.t('back'));
  }

  await phone.loadScenario('nutritionWeek');
  await phone.setDate('2027-03-01');
  await phone.navigate('/reviews');
  await phone.tap(phone.t('review:weekTitle', { week: 1 }));
  await phone.capture('review-nutrition');
});
