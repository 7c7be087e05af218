import type { TestContext } from '@/testing/createTestContext';

/** Sample data that the dev menu and the end-to-end tests load by running the app's own commands. */
export interface DevScenario {
  id: string;
  /** The name in the dev menu. A scenario without one is for tests only. */
  label?: string;
  /** True when it adds data to the current account. Any other scenario starts from a new account. */
  isAddOn?: boolean;
  /** The app continues from the date at which this leaves the clock. */
  run(context: TestContext, options?: unknown): Promise<void>;
}
