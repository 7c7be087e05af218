import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Locator, type Page } from '@playwright/test';
import { i18n } from '@/i18n/i18n';
import type { DevActions } from '../../dev/devActions';

const SETTLE_MILLISECONDS = 450;
const MAX_SCREENSHOT_HEIGHT = 3200;
const SLIDER_THUMB_SIZE = 28;

type DevState = Parameters<DevActions['setState']>[0];

/** One simulated phone: a browser context with its own database. */
export class Phone {
  /** Translates into the phone's language, for steps that run in both. */
  readonly t: typeof i18n.t;

  constructor(
    readonly page: Page,
    readonly language: string,
  ) {
    this.t = i18n.cloneInstance({ lng: language, initAsync: false }).t;
  }

  /** Launches the app, or launches it again as after the system ended it. */
  async launch(path = '/'): Promise<void> {
    await this.page.goto(path, { timeout: 200_000 });
    await this.page.getByRole('button').first().waitFor({ timeout: 60_000 });
  }

  /** Runs a scenario of dev/scenarios, and waits for the app to show its account. */
  async loadScenario(id: string, options?: unknown): Promise<void> {
    await this.page.evaluate((input) => window.cumbreDev.loadScenario(input.id, input.options), { id, options });
    await this.waitForAccount();
  }

  async signIn(email: string): Promise<void> {
    await this.page.evaluate((input) => window.cumbreDev.signIn(input), email);
    await this.waitForAccount();
  }

  async getAccount(): Promise<{ email: string; userId: string }> {
    const account = await this.page.evaluate(() => window.cumbreDev.getAccount());
    if (!account) throw new Error('the phone is signed out');
    return account;
  }

  /** Opens a route without reloading the app. */
  async navigate(path: string): Promise<void> {
    await this.page.evaluate((input) => window.cumbreDev.navigate(input), path);
  }

  /** The app notices a new date within a second. */
  async setDate(date: string, hour = 9): Promise<void> {
    await this.page.evaluate((input) => window.cumbreDev.setDate(input.date, input.hour), { date, hour });
  }

  async advanceClock(milliseconds: number): Promise<void> {
    await this.page.evaluate((input) => window.cumbreDev.advanceClock(input), milliseconds);
  }

  async setState(state: Partial<DevState>): Promise<void> {
    await this.page.evaluate((input) => window.cumbreDev.setState(input as never), state);
  }

  async setOnline(isOnline: boolean): Promise<void> {
    await this.setState({ isOnline });
  }

  /** Finds visible text. Covered screens stay in the page, so `page.getByText` would also match theirs. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).and(this.page.locator(':visible:not([aria-hidden="true"] *)')).first();
  }

  /** Taps the last button whose name contains `name`, which is the one in a sheet when a sheet is open. */
  async tap(name: string | RegExp): Promise<void> {
    await this.page.getByRole('button', { name }).last().click();
  }

  async setRating(label: string, rating: number): Promise<void> {
    const slider = this.page.getByRole('slider', { name: label });
    await slider.hover();
    const { width = 0, height = 0 } = (await slider.boundingBox()) ?? {};
    const x = SLIDER_THUMB_SIZE / 2 + ((rating - 1) / 9) * (width - SLIDER_THUMB_SIZE);
    await slider.click({ position: { x, y: height / 2 } });
    await expect(slider).toHaveAttribute('aria-valuenow', String(rating));
  }

  /** Saves screenshots/<name>-<language>-<light|dark>.png, tall enough to show all scrolling content. */
  async capture(name: string, { isFullLength = true } = {}): Promise<void> {
    const viewport = this.page.viewportSize() ?? { width: 0, height: 0 };
    await expect(this.page.locator('[data-testid="skeleton"]:visible:not([aria-hidden="true"] *)')).toHaveCount(0);
    await this.page.waitForTimeout(SETTLE_MILLISECONDS);
    const overflowHeight = isFullLength ? await this.page.evaluate(measureOverflowHeight) : 0;
    const height = Math.min(viewport.height + overflowHeight, MAX_SCREENSHOT_HEIGHT);
    await this.page.setViewportSize({ ...viewport, height });
    for (const colorScheme of ['dark', 'light'] as const) {
      await this.page.emulateMedia({ colorScheme });
      await this.page.waitForTimeout(SETTLE_MILLISECONDS);
      const path = `${test.info().config.rootDir}/../screenshots/${name}-${this.language}-${colorScheme}.png`;
      await this.page.screenshot({ path });
    }
    await this.page.setViewportSize(viewport);
  }

  /** Checks the visible screen against WCAG 2.1 A and AA. */
  async expectAccessible(): Promise<void> {
    await this.page.waitForTimeout(SETTLE_MILLISECONDS);
    const { violations } = await new AxeBuilder({ page: this.page })
      .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
      // These rules concern the preview's HTML page and keyboard focus, which a phone's native views do not have.
      .disableRules([
        'document-title',
        'html-has-lang',
        'aria-hidden-focus',
        'scrollable-region-focusable',
        'video-caption',
      ])
      .analyze();
    const actual = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 240)}`));
    expect.soft(actual, `accessibility of ${this.page.url()}`).toEqual([]);
  }

  private async waitForAccount(): Promise<void> {
    await this.page.waitForURL(/\/(today|onboarding)/);
  }
}

function measureOverflowHeight(): number {
  const scrollers = [...document.querySelectorAll('div:not([aria-hidden="true"] *)')].filter(
    (element) => element.scrollHeight > element.clientHeight && getComputedStyle(element).overflowY === 'auto',
  );
  return Math.max(0, ...scrollers.map((element) => element.scrollHeight - element.clientHeight));
}
