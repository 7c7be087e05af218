import { test } from '../support/fixtures';
import { logFirstExercise, logOpenSets, saveCheckIn } from '../support/training';

const FOLD = { isFullLength: false };

test('player and check-in', async ({ phone }) => {
  const { t } = phone;
  await phone.loadScenario('replay', {
    startDate: '2027-01-04',
    goal: { type: 'muscle_gain', targetDate: '2027-03-28', weekdays: [1, 2, 4, 6] },
    sessions: [{ effort: 7 }, { effort: 7 }, { effort: 7 }, { effort: 7 }, { effort: 9 }],
    today: '2027-01-12',
  });
  await phone.tap(t('today:startSession'));
  await phone.tap(t('player:showWarmUp'));
  await phone.capture('player-warm-up');
  await phone.tap(t('player:hideWarmUp'));
  await phone.tap(t('player:table.log', { name: t('player:table.setName', { number: 1 }) }));
  await phone.page.getByRole('timer').waitFor();
  await phone.capture('player', FOLD);

  await phone.page.getByRole('textbox').nth(2).fill('6000');
  await phone.tap(t('player:table.log', { name: t('player:table.setName', { number: 2 }) }));
  await phone.capture('player-invalid-set');
  await phone.tap(t('player:skipSet'));
  await phone.tap(t('player:swap.action'));
  await phone.capture('player-swap', FOLD);
  await phone.page.mouse.click(160, 8);
  await phone.page.getByRole('dialog').waitFor({ state: 'detached' });
  await logOpenSets(phone);
  await phone.capture('player-exercise-done', FOLD);

  await phone.tap(t('player:next', { name: '' }));
  await phone.tap(t('player:overview'));
  await phone.capture('player-overview', FOLD);
  await phone.page.mouse.click(160, 8);
  await phone.page.getByRole('dialog').waitFor({ state: 'detached' });
  await logFirstExercise(phone);
  await phone.setRating(t('checkIn:pain.label'), 5);
  await phone.capture('check-in');
  await saveCheckIn(phone, { effort: 10, painArea: 'shoulder' });
  await phone.capture('check-in-result', FOLD);
});

test('run', async ({ phone }) => {
  const { t } = phone;
  await phone.loadScenario('raceMidway');
  await phone.tap(t('today:startSession'));
  await phone.capture('player-run');
  await phone.tap(t('player:run.start'));
  await phone.getText(t('player:run.stop')).waitFor();
  await phone.advanceClock(17 * 60_000);
  await phone.capture('player-run-timer');
  await phone.tap(t('player:run.stop'));
  await phone.page.getByRole('textbox', { name: t('player:run.distance') }).fill('3,1');
  await phone.tap(new RegExp(`^${t('player:run.log')}$`));
  await phone.capture('player-run-logged');
  await phone.navigate('/pain-report');
  await phone.capture('pain-report');
});

test('a session left open, and missed sessions', async ({ phone }) => {
  const { t } = phone;
  await phone.loadScenario('freshStrength');
  await phone.tap(t('today:startSession'));
  await phone.page.waitForURL('**/player/**');
  await phone.tap(t('close'));
  await phone.setDate('2027-01-07');
  await phone.getText(t('today:leftOpen.discard', { date: '|' }).split('|')[0]).waitFor();
  await phone.capture('today-left-open');
  await phone.tap(t('player:discard.confirm'));
  await phone.getText(t('today:missed.severalMessage')).waitFor();
  await phone.capture('today-missed');
});

test('exercise library', async ({ phone }) => {
  await phone.loadScenario('week6');
  await phone.navigate('/exercises');
  await phone.capture('library', FOLD);
  await phone.page.getByRole('textbox', { name: phone.t('library:search') }).fill('zzzz');
  await phone.capture('library-empty', FOLD);
  await phone.navigate('/exercises/back_squat');
  await phone.capture('exercise');
});
