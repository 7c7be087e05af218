import { SAMPLE_BARCODES } from '../dev/sampleBarcodes';
import { expect, test } from './support/fixtures';
import {
  answerPhotosWith,
  createUnknownBarcode,
  fillLabel,
  scanBarcode,
  showBarcode,
  takePhoto,
} from './support/scanner';

const PEANUT_ALLERGY = { profile: { allergies: ['peanuts'] } };

test('acceptance 6: a product with peanuts is avoid for a peanut allergy, and the reason names them', async ({
  phone,
}) => {
  await phone.loadScenario('freshStrength', PEANUT_ALLERGY);
  await phone.tap('Scan food');
  await phone.tap('Turn on the camera');
  await phone.getText('Hold the barcode inside the frame').waitFor();
  await phone.expectAccessible();

  await showBarcode(phone, SAMPLE_BARCODES.peanutBar);

  await expect(phone.page.getByRole('heading', { name: 'Avoid' })).toBeVisible();
  await expect(phone.getText('Contains peanuts')).toBeVisible();
  await phone.expectAccessible();
});

test('a scanned product is logged, kept in the history and added to the pantry', async ({ phone }) => {
  await phone.loadScenario('freshStrength');
  await scanBarcode(phone, SAMPLE_BARCODES.yogurt);
  await phone.tap('Increase servings');

  await phone.tap('Log as eaten');
  await expect(phone.getText('Logged today')).toBeVisible();

  await phone.navigate('/scanner/history');
  await expect(phone.getText(/186.kcal/)).toBeVisible();
  await phone.expectAccessible();
  await phone.tap('Greek yogurt');
  await phone.tap('Add to pantry');
  await expect(phone.page.getByRole('dialog').getByRole('textbox').first()).toHaveValue('500');
});

test('a label entered offline reaches another user after reconnecting', async ({ phone, launchPhone }) => {
  const barcode = createUnknownBarcode();
  await phone.loadScenario('freshStrength');
  await phone.setOnline(false);
  await scanBarcode(phone, barcode);
  await phone.tap('Enter the label');
  await fillLabel(phone, { name: 'Barrita de avena', energy: '1570' });
  await phone.page.getByRole('radio', { name: 'kJ' }).click();
  await phone.page.getByRole('group', { name: 'May contain' }).getByRole('checkbox', { name: 'Peanuts' }).click();
  await phone.expectAccessible();
  await phone.tap('Save and see the verdict');
  await expect(phone.getText('375')).toBeVisible();

  const upload = phone.page.waitForResponse((response) => response.request().method() === 'PUT');
  await phone.setOnline(true);
  await upload;

  const otherPhone = await launchPhone();
  await otherPhone.loadScenario('freshStrength', PEANUT_ALLERGY);
  await scanBarcode(otherPhone, barcode);
  await expect(otherPhone.getText('May contain peanuts')).toBeVisible();
});

test('an unknown product is entered per serving, corrected, deleted and restored', async ({ phone }) => {
  await phone.loadScenario('freshStrength');
  await scanBarcode(phone, createUnknownBarcode());
  await fillLabel(phone, { name: 'Muesli', energy: '360' });
  await phone.page.getByRole('radio', { name: 'Per serving' }).click();
  await phone.page.getByRole('textbox', { name: 'Serving size' }).fill('90');
  await phone.tap('Save and see the verdict');

  await phone.tap('Correct the label');
  const energyField = phone.page.getByRole('textbox', { name: 'Energy' });
  await expect(energyField).toHaveValue('400');
  await energyField.fill('500');
  await phone.tap('Save and see the verdict');
  await expect(phone.getText(/^450$/)).toBeVisible();

  await phone.tap('Delete scan');
  await phone.tap('Undo');
  await phone.tap('Scan history');
  await expect(phone.getText(/450.kcal/)).toBeVisible();
});

test('a photo taken offline survives a restart, and its candidates arrive after reconnecting', async ({ phone }) => {
  await phone.loadScenario('freshStrength');
  await answerPhotosWith(phone, { Paella: 0.55, Risotto: 0.2, Jambalaya: 0.1 });
  await phone.setOnline(false);
  await takePhoto(phone, 'paella.jpg');
  await phone.getText('Saved for later').waitFor();

  await phone.launch('/scanner/history');
  await phone.tap('Saved for later');
  await phone.setOnline(true);
  await phone.getText('Which one is it?').waitFor();
  await phone.expectAccessible();
  await phone.tap('Risotto');

  await expect(phone.getText('Estimated from a typical recipe')).toBeVisible();
  await expect(phone.page.getByRole('heading', { name: 'Risotto' })).toBeVisible();
});

test('a photo is recognised by the real model, or search is offered when the server has none', async ({ phone }) => {
  const hasModel = Boolean(process.env.FOOD_MODEL_PATH && process.env.FOOD_PHOTOS_PATH);
  await phone.loadScenario('freshStrength');

  await takePhoto(phone, 'eggs-benedict.jpg');

  const expected = hasModel ? 'Eggs Benedict' : 'Photos aren’t available';
  await expect(phone.page.getByRole('heading', { name: expected })).toBeVisible();
});

test('a restaurant order is logged with one tap', async ({ phone }) => {
  await phone.loadScenario('freshStrength', PEANUT_ALLERGY);
  await phone.navigate('/eating-out');
  await phone.getText('Where are you eating?').waitFor();
  await phone.expectAccessible();
  await phone.tap('Asian');

  await phone.tap('Log Beef pho');

  await expect(phone.getText('Logged today')).toBeVisible();
  await phone.expectAccessible();
  await phone.navigate('/nutrition');
  await expect(phone.getText(/^Beef pho$/)).toBeVisible();
});
