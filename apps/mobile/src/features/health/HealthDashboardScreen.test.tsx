import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { loadSettings } from '@/features/profile/queries';
import { useSyncStore } from '@/sync/syncStore';
import { createTestContext } from '@/testing/createTestContext';
import { createTestHealthSource } from '@/testing/createTestHealthSource';
import { renderScreen } from '@/testing/renderScreen';
import { HealthDashboardScreen } from './HealthDashboardScreen';

const date = '2027-01-04';
const HELP_PATTERN = /Allow Cumbre to read your data in Apple Health/;
let context;

async function openEditor() {
  renderScreen(<HealthDashboardScreen />, context);
  await screen.findByTestId('metric-hrv');
  fireEvent.press(screen.getByRole('button', { name: 'Edit metrics' }));
}

beforeEach(async () => {
  useSyncStore.setState({ settledDate: date });
  context = await createTestContext({ date });
});

describe('HealthDashboardScreen', () => {
  it('shows the help after a denial', async () => {
    renderScreen(<HealthDashboardScreen />, context);

    fireEvent.press(await screen.findByRole('button', { name: 'Connect' }));

    expect(await screen.findByText(HELP_PATTERN)).toBeOnTheScreen();
  });

  it('shows the same help when access seems granted but no data arrives', async () => {
    renderScreen(<HealthDashboardScreen />, context, {
      healthSource: { ...createTestHealthSource(), read: async () => [] },
    });

    expect(await screen.findByText(HELP_PATTERN)).toBeOnTheScreen();
  });

  it('saves the chosen metrics in their order', async () => {
    await openEditor();

    fireEvent.press(screen.getByRole('checkbox', { name: 'Sleep' }));
    fireEvent.press(screen.getByRole('button', { name: 'Move HRV up' }));
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    await waitFor(async () =>
      expect((await loadSettings(context.database)).dashboardMetrics).toEqual(['hrv', 'rhr', 'active_kcal']),
    );
  });

  it('refuses an empty dashboard', async () => {
    await openEditor();

    for (const name of ['Sleep', 'Resting pulse', 'HRV', 'Active energy'])
      fireEvent.press(screen.getByRole('checkbox', { name }));

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});
