import { test as base, expect, type BrowserContext, type Response } from '@playwright/test';
import type { PushRequest, PushResult } from '@/api/schema.gen';
import { Phone } from './Phone';

interface Fixtures {
  /** A launched phone at the sign-in screen. */
  phone: Phone;
  /** Launches another phone. */
  launchPhone: () => Promise<Phone>;
}

/** Describes each row that the server rejected, if `response` answers a push. */
async function listPushRejections(response: Response): Promise<string[]> {
  if (!response.url().endsWith('/sync/push') || response.status() !== 200) return [];
  // The body is gone when the app has been relaunched or closed since.
  const result = (await response.json().catch(() => null)) as PushResult | null;
  const { changes } = response.request().postDataJSON() as PushRequest;
  return (result?.rejections ?? []).map(({ index, detail }) => `${changes[index]?.entityType} ${detail}`);
}

export const test = base.extend<Fixtures>({
  launchPhone: async ({ browser, locale }, provide) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: string[] = [];
    const pushRejections: string[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
      page.on('response', async (response) => pushRejections.push(...(await listPushRejections(response))));
      // Metro's hot reload would restart the app in the middle of a test.
      await page.routeWebSocket(/\/(hot|message)/, () => undefined);
      const phone = new Phone(page, locale?.slice(0, 2) ?? 'en');
      await phone.launch();
      return phone;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors, 'uncaught errors in the app').toEqual([]);
    expect(pushRejections, 'rows that the server rejected').toEqual([]);
  },
  phone: async ({ launchPhone }, provide) => provide(await launchPhone()),
});

export { expect };
