import { randomUUID } from 'node:crypto';
import { API_URL } from './environment';
import type { Phone } from './Phone';

export function createEmail(): string {
  return `athlete-${randomUUID().slice(0, 8)}@example.com`;
}

export async function submitEmail(phone: Phone, email: string): Promise<void> {
  await phone.page.getByRole('textbox', { name: phone.t('auth:email') }).fill(email);
  await phone.tap(phone.t('auth:sendCode'));
}

export async function enterCode(phone: Phone, code: string): Promise<void> {
  await phone.page.getByRole('textbox', { name: phone.t('auth:code') }).fill(code);
}

/** Waits for the code screen, and returns the code that the dev server sent to `email`. */
export async function readCode(phone: Phone, email: string): Promise<string> {
  await phone.getText(phone.t('auth:codeTitle')).waitFor();
  const response = await phone.page.request.get(`${API_URL}/dev/inbox`, { params: { email } });
  return ((await response.json()) as { code: string }).code;
}

/** Makes the server appear to refuse the next requests to `path`. */
export async function refuseRequests(phone: Phone, path: string, status: number, code: string): Promise<void> {
  await phone.page.route(`${API_URL}${path}`, (route) =>
    route.fulfill({
      status,
      headers: { 'Access-Control-Allow-Origin': '*', 'Access-Control-Expose-Headers': '*', 'Retry-After': '600' },
      json: { title: code, status, code },
    }),
  );
}
