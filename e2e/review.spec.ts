import { loadCutScenario } from './support/coach';
import { expect, test } from './support/fixtures';

test('the week is reviewed on Monday at 06:00, with the cut that it caused', async ({ phone }) => {
  await loadCutScenario(phone);
  await phone.setDate('2027-01-11', 5);
  await phone.navigate('/reviews');
  await expect(phone.getText('Your first review is on its way')).toBeVisible();

  await phone.setDate('2027-01-11', 6);
  await phone.tap('Week 1 review');

  await expect(phone.getText('You did 2 of 4 sessions')).toBeVisible();
  await expect(phone.getText('Your effort averaged 9.5')).toBeVisible();
  await phone.expectAccessible();

  await phone.tap('Week 2 is 20% lighter');
  await phone.tap('5 sources');

  await expect(phone.getText('we know of no trial of that number')).toBeVisible();
  await phone.expectAccessible();
});
