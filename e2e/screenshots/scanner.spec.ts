import { SAMPLE_BARCODES } from '../../dev/sampleBarcodes';
import { test } from '../support/fixtures';
import {
  answerPhotosWith,
  createUnknownBarcode,
  fillLabel,
  openScanner,
  scanBarcode,
  takePhoto,
} from '../support/scanner';
import { refuseRequests } from '../support/signIn';

test.beforeEach(({ phone }) => phone.loadScenario('freshStrength', { profile: { allergies: ['peanuts'] } }));

test('camera', async ({ phone }) => {
  await phone.navigate('/scanner');
  await phone.capture('scanner-permission');
  await phone.navigate('/scanner/history');
  await phone.capture('scanner-history-empty');
  await phone.page.evaluate(() => window.cumbreDev.setCameraPermission('denied'));
  await phone.navigate('/today');
  await phone.navigate('/scanner');
  await phone.capture('scanner-denied');
  await openScanner(phone);
  await phone.capture('scanner-barcode', { isFullLength: false });
  await phone.page.getByRole('radio', { name: phone.t('scanner:modes.photo') }).click();
  await phone.capture('scanner-photo', { isFullLength: false });
  await phone.page.getByRole('radio', { name: phone.t('scanner:modes.barcode') }).click();
  await phone.tap(phone.t('scanner:entry.open'));
  await phone.page.getByRole('textbox', { name: phone.t('scanner:entry.label') }).fill('2000000000016');
  await phone.tap(phone.t('scanner:entry.submit'));
  await phone.capture('scanner-typed-code', { isFullLength: false });
});

test('products', async ({ phone }) => {
  for (const name of ['peanutBar', 'yogurt', 'soda', 'withoutNutrition'] as const) {
    await scanBarcode(phone, SAMPLE_BARCODES[name]);
    await phone.getText(phone.t('scanner:result.addToPantry')).waitFor();
    await phone.capture(`scanner-result-${name}`);
  }
  await phone.setOnline(false);
  await scanBarcode(phone, createUnknownBarcode());
  await phone.capture('scanner-lookup-offline');
  await takePhoto(phone, 'paella.jpg');
  await phone.getText(phone.t('scanner:photo.states.offline.title')).waitFor();
  await phone.capture('scanner-photo-offline');
  await phone.navigate('/scanner/history');
  await phone.capture('scanner-history');
});

test('label', async ({ phone }) => {
  await scanBarcode(phone, createUnknownBarcode());
  await fillLabel(phone, { name: 'Barrita de avena', energy: '1570' });
  await phone.page.getByRole('checkbox', { name: 'Gluten' }).first().click();
  await phone.tap(phone.t('scanner:label.save'));
  await phone.capture('scanner-label');
});

test('photos', async ({ phone }) => {
  await answerPhotosWith(phone, { Paella: 0.55, Risotto: 0.2, 'Black rice with squid': 0.1 });
  await takePhoto(phone, 'paella.jpg');
  await phone.getText(phone.t('scanner:photo.states.choose.title')).waitFor();
  await phone.capture('scanner-photo-choose');
  await phone.tap('Paella');
  await phone.getText(phone.t('scanner:result.estimate')).waitFor();
  await phone.capture('scanner-result-photo');

  await answerPhotosWith(phone, { Paella: 0.1 });
  await takePhoto(phone, 'mortar-and-pestle.jpg');
  await phone.getText(phone.t('scanner:photo.states.unrecognized.title')).waitFor();
  await phone.capture('scanner-photo-unrecognized');

  for (const [state, code] of [
    ['unavailable', 'recognition_unavailable'],
    ['delayed', 'unavailable'],
  ] as const) {
    await refuseRequests(phone, '/scan/photo', 503, code);
    await takePhoto(phone, 'lasagna.jpg');
    await phone.getText(phone.t(`scanner:photo.states.${state}.title`)).waitFor();
    await phone.capture(`scanner-photo-${state}`);
  }
});
