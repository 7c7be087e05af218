import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { ToastHost } from '@/components';
import { AccountProviders } from '@/features/shell/AccountProviders';
import { AppProviders } from '@/providers/AppProviders';
import type { Services } from '@/services/services';
import type { TestContext } from './createTestContext';
import { createTestServices } from './createTestServices';

/** Renders `element` in the app's providers, on the database of `context`. The router is a mock. */
export function renderScreen(element: ReactElement, context: TestContext, services: Partial<Services> = {}): void {
  render(
    <AppProviders services={{ ...createTestServices(context.clock), ...services }}>
      <AccountProviders database={context.database}>{element}</AccountProviders>
      <ToastHost />
    </AppProviders>,
  );
}
