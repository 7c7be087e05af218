import { expect, test } from './support/fixtures';
import { addSecondPhone, countServerRows } from './support/sync';

test('acceptance 12: deleting the account empties the server and signs both phones out', async ({ phone, launchPhone }) => {
  await phone.loadScenario('freshStrength');
  const secondPhone = await addSecondPhone(phone, launchPhone, '2027-01-04');
  const account = await phone.getAccount();
  expect(await countServerRows(account)).toBeGreaterThan(10);

  await phone.navigate('/settings/account');
  await phone.tap('Delete account');
  await phone.tap('Delete everything');

  for (const signedOutPhone of [phone, secondPhone]) {
    await expect(signedOutPhone.getText('Your account was deleted')).toBeVisible();
    await expect(signedOutPhone.page).toHaveURL(/sign-in/);
  }
  expect(await countServerRows(account)).toBe(0);
});
