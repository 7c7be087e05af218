import { fireEvent, screen } from '@testing-library/react-native';
import { createTestContext } from '@/testing/createTestContext';
import { renderScreen } from '@/testing/renderScreen';
import { ReminderSettingsScreen } from './ReminderSettingsScreen';

/** Android reports a denial both before it has asked and after a refusal. */
async function renderWithDeniedPermission() {
  const notifications = { getPermission: async () => 'denied', requestPermission: jest.fn(async () => 'denied') };
  renderScreen(<ReminderSettingsScreen />, await createTestContext(), { notifications });
  return { notifications, sessionSwitch: await screen.findByLabelText('Training days') };
}

describe('ReminderSettingsScreen', () => {
  it('does not ask for permission until a reminder is enabled', async () => {
    const { notifications } = await renderWithDeniedPermission();

    expect(notifications.requestPermission).not.toHaveBeenCalled();
  });

  it('explains a refused permission', async () => {
    const { sessionSwitch } = await renderWithDeniedPermission();

    fireEvent(sessionSwitch, 'valueChange', true);

    expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
  });
});
