import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test, type APIRequestContext } from '@playwright/test';
import type { AuthTokens, Product } from '@/api/schema.gen';
import { assessProduct, type VerdictCriteria } from '@/domain/scanner/verdict';
import { API_URL, DATABASE_URL } from './support/environment';
import { createEmail } from './support/signIn';

const SERVER_DIRECTORY = path.join(__dirname, '../apps/server');
const EXPORT_PATH = process.env.REFERENCE_DATA_PATH
  ? path.resolve(process.env.REFERENCE_DATA_PATH, 'products_sample.jsonl')
  : path.join(SERVER_DIRECTORY, 'dev/products.jsonl');

// Independent of the app's own list of terms.
const PEANUT_PATTERN = /peanut|cacahu|arachi|erdn[uü]|amendoim|\bman[ií](?![a-z])/i;
const CRITERIA: VerdictCriteria = { allergies: ['peanuts'], dietType: 'omnivore', goalType: null, remainingKcal: null };

function listPeanutCodes(): string[] {
  return readFileSync(EXPORT_PATH, 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line))
    .filter((row) => PEANUT_PATTERN.test([row.allergens_tags, row.traces_tags, row.ingredients_text].join()))
    .map((row) => row.code);
}

async function signIn(request: APIRequestContext): Promise<AuthTokens> {
  const email = createEmail();
  await request.post(`${API_URL}/auth/code`, { data: { email } });
  const { code } = await (await request.get(`${API_URL}/dev/inbox`, { params: { email } })).json();
  return (await request.post(`${API_URL}/auth/verify`, { data: { email, code } })).json();
}

test('after an import, every product that names peanuts anywhere is avoid for a peanut allergy', async ({
  request,
}) => {
  execFileSync('go', ['-C', SERVER_DIRECTORY, 'run', './cmd/server', 'import-products', EXPORT_PATH], {
    env: { ...process.env, DATABASE_URL },
  });
  const headers = { Authorization: `Bearer ${(await signIn(request)).accessToken}` };
  const codes = listPeanutCodes();

  // A row with an invalid barcode or impossible values is not imported, and gets no verdict.
  const products: Product[] = [];
  for (const code of codes) {
    const response = await request.get(`${API_URL}/products/${code}`, { headers });
    if (response.ok()) products.push(await response.json());
  }

  console.log(`${products.length} of the ${codes.length} products with peanuts were imported`);
  expect(products.length).toBeGreaterThan(0.95 * codes.length);
  expect(products.filter((product) => assessProduct(product, product.per100, CRITERIA).verdict !== 'avoid')).toEqual(
    [],
  );
});
