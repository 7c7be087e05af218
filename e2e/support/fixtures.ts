import { test as base, expect, type BrowserContext } from '@playwright/test';
import { Phone } from './Phone';

interface Fixtures {
  /** A launched phone at the sign-in screen. */
  phone: Phone;
  /** Launches another phone. */
  launchPhone: () => Promise<Phone>;
}

export const test = base.extend<Fixtures>({
  launchPhone: async ({ browser, locale }, provide) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: string[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
      // Metro's hot reload would restart the app in the middle of a test.
      await page.routeWebSocket(/\/(hot|message)/, () => undefined);
      const phone = new Phone(page, locale?.slice(0, 2) ?? 'en');
      await phone.launch();
      return phone;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors, 'uncaught errors in the app').toEqual([]);
  },
  phone: async ({ launchPhone }, provide) => provide(await launchPhone()),
});

export { expect };
