import { test } from '../support/fixtures';

test('eating out', async ({ phone }) => {
  await phone.loadScenario('freshStrength', { profile: { allergies: ['milk', 'gluten'] } });
  await phone.navigate('/eating-out');
  await phone.capture('eating-out');
  await phone.tap(phone.t('eatingOut:types.mexican'));
  await phone.page.getByTestId('order').nth(1).getByRole('button').click();
  await phone.getText(phone.t('eatingOut:logged')).waitFor();
  await phone.capture('eating-out-orders');
  await phone.navigate('/eating-out/burger');
  await phone.capture('eating-out-conflicts');
});

test('eating out without a suitable order', async ({ phone }) => {
  await phone.loadScenario('freshStrength', { profile: { dietType: 'vegan', allergies: ['soy'] } });
  await phone.navigate('/eating-out/asian');
  await phone.capture('eating-out-none');
});
