import { chooseOption, fillField } from '../support/controls';
import { test } from '../support/fixtures';
import { openSession } from '../support/training';

const SHEET = { isFullLength: false };
const LIFTING_GOAL = { type: 'muscle_gain', targetDate: '2027-04-25', weekdays: [1, 2, 4, 6] };

test('plan and sessions', async ({ phone }) => {
  const { t } = phone;
  await phone.loadScenario('replay', {
    startDate: '2027-01-04',
    goal: LIFTING_GOAL,
    sessions: [...Array(20).fill({ effort: 7 }), { effort: 9 }, { effort: 10, pain: 5, painAreaCodes: ['knee'] }],
    today: '2027-02-11',
  });
  await phone.navigate('/plan');
  await phone.page.getByTestId('session-2027-02-08').getByText('kg').waitFor();
  await phone.capture('plan');
  await openSession(phone, '2027-02-09');
  await phone.capture('session-done');
  await phone.page.goBack();

  await openSession(phone, '2027-02-11');
  await phone.tap(t('plan:session.move'));
  await phone.capture('session-move', SHEET);
  await phone.tap(t('cancel'));
  await phone.tap(t('plan:session.skip'));
  await phone.capture('session-skip', SHEET);
  await phone.tap(t('plan:session.skipConfirm'));
  await phone.getText(t('plan:session.restore')).waitFor();
  await phone.capture('session-skipped', SHEET);
  await phone.page.goBack();

  await phone.tap(t('plan:week.next'));
  await phone.capture('plan-cut-week');
  await openSession(phone, '2027-02-15');
  await phone.capture('session-adjusted');

  await phone.navigate('/emergency');
  await phone.capture('emergency');
});

test('pause and goal editor', async ({ phone }) => {
  const { t } = phone;
  await phone.loadScenario('raceMidway');
  await phone.navigate('/plan');
  await openSession(phone, '2027-02-18');
  await phone.capture('session-run');
  await phone.page.goBack();

  await phone.tap(t('plan:links.pause'));
  await phone.page.getByTestId('date-2027-02-28').click();
  await phone.capture('pause');
  await phone.tap(t('plan:preview.button'));
  await phone.capture('pause-preview', SHEET);
  await phone.tap(t('plan:pause.confirm'));
  await phone.getText(t('plan:pause.end')).waitFor();
  await phone.capture('plan-paused');

  await phone.tap(t('plan:links.edit'));
  await chooseOption(phone, '75');
  await chooseOption(phone, '16');
  await phone.capture('goal-edit');
  await phone.tap(t('plan:preview.button'));
  await phone.capture('goal-edit-preview', SHEET);
});

test('a 52-week plan after a long break', async ({ phone }) => {
  await phone.loadScenario('replay', {
    startDate: '2027-01-04',
    goal: { type: 'race', raceDistance: 'marathon', targetDate: '2028-01-02', weekdays: [2, 4, 6, 7] },
    sessions: Array(12).fill({ effort: 6 }),
    today: '2027-02-23',
  });
  await phone.navigate('/plan');
  await phone.capture('plan-52-weeks');
  await phone.navigate('/session/unknown');
  await phone.capture('session-not-found');
});

test('race day', async ({ phone }) => {
  const { t } = phone;
  await phone.loadScenario('raceDay');
  await phone.navigate('/plan');
  await phone.capture('plan-goal-day', SHEET);
  await openSession(phone, '2027-02-07');
  await phone.capture('event-race');
  await phone.tap(t('plan:goalReached.action'));
  await fillField(phone, t('onboarding:time.minutes'), '52');
  await fillField(phone, t('goal:result.bodyWeight'), '77');
  await phone.capture('result-race');
  await phone.tap(t('goal:result.save'));
  await phone.getText(t('goal:summary.headline')).waitFor();
  await phone.capture('summary-race');
});

test('strength test day', async ({ phone }) => {
  const { t } = phone;
  await phone.loadScenario('strengthTestDay');
  await phone.navigate('/plan');
  await openSession(phone, '2027-02-07');
  await phone.capture('event-strength');
  await phone.tap(t('plan:goalReached.action'));
  await phone.page
    .getByRole('textbox', { name: t('goal:result.load') })
    .first()
    .fill('85');
  await phone.capture('result-strength');
  await phone.tap(t('goal:result.save'));
  await phone.getText(t('goal:summary.headline')).waitFor();
  await phone.capture('summary-strength');
});
