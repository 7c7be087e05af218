import { randomInt } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { expect } from '@playwright/test';
import type { DishCandidate } from '@/api/schema.gen';
import { normalizeBarcode } from '@/domain/scanner/barcode';
import { API_URL } from './environment';
import type { Phone } from './Phone';

const DISH_TABLE_PATH = path.join(__dirname, '../../apps/server/internal/photo/dishes.gen.json');

/** Returns a valid code that no earlier run has put in the shared table. */
export function createUnknownBarcode(): string {
  const body = `29${String(randomInt(1e10)).padStart(10, '0')}`;
  return [...'0123456789'].map((digit) => body + digit).find((code) => normalizeBarcode(code, 'ean13')) ?? body;
}

export async function openScanner(phone: Phone): Promise<void> {
  await phone.page.evaluate(() => window.cumbreDev.setCameraPermission('granted'));
  await phone.navigate('/today');
  await phone.navigate('/scanner');
}

/** Holds a barcode in front of the camera until the open scanner has seen it. */
export async function showBarcode(phone: Phone, code: string): Promise<void> {
  await expect.poll(() => phone.page.evaluate((input) => window.cumbreDev.showBarcode(input), code)).toBe(true);
}

export async function scanBarcode(phone: Phone, code: string): Promise<void> {
  await openScanner(phone);
  await showBarcode(phone, code);
}

/** Photographs `fileName` of FOOD_PHOTOS_PATH, or the screen itself when that is not set. */
export async function takePhoto(phone: Phone, fileName: string): Promise<void> {
  const directory = process.env.FOOD_PHOTOS_PATH;
  const buffer = directory
    ? readFileSync(path.join(directory, fileName))
    : await phone.page.screenshot({ type: 'jpeg' });
  await openScanner(phone);
  await phone.page.getByRole('radio', { name: phone.t('scanner:modes.photo') }).click();
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.tap(phone.t('scanner:camera.takePhoto'));
  await (await fileChooser).setFiles({ name: fileName, mimeType: 'image/jpeg', buffer });
}

/** Makes the server appear to see these dishes of its table, so that a test needs no model. */
export async function answerPhotosWith(phone: Phone, confidenceByLabel: Record<string, number>): Promise<void> {
  const dishes = JSON.parse(readFileSync(DISH_TABLE_PATH, 'utf8')) as DishCandidate[];
  const candidates = Object.entries(confidenceByLabel).map(([label, confidence]) => ({
    ...dishes.find((dish) => dish.label === label),
    confidence,
  }));
  await phone.page.route(`${API_URL}/scan/photo`, (route) =>
    route.fulfill({ headers: { 'Access-Control-Allow-Origin': '*' }, json: { candidates } }),
  );
}

export async function fillLabel(phone: Phone, values: { name: string; energy: string }): Promise<void> {
  const fields = {
    [phone.t('scanner:label.name')]: values.name,
    [phone.t('scanner:label.energy')]: values.energy,
    [phone.t('nutrition:macros.fatG')]: '8,5',
    [phone.t('nutrition:macros.carbsG')]: '60',
    [phone.t('nutrition:macros.proteinG')]: '12',
  };
  for (const [name, text] of Object.entries(fields)) await phone.page.getByRole('textbox', { name }).fill(text);
}
