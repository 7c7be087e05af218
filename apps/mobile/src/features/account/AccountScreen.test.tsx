import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { beginSession, useSessionStore } from '@/store/sessionStore';
import { useSyncStore } from '@/sync/syncStore';
import { createTestContext } from '@/testing/createTestContext';
import { renderScreen } from '@/testing/renderScreen';
import { createWeights, saveWeights } from '@/testing/syncRows';
import { AccountScreen } from './AccountScreen';

const ACCOUNT = { userId: 'user-1', email: 'athlete@example.com' };

async function pressButton(name: RegExp) {
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));
}

beforeEach(() => {
  beginSession(ACCOUNT);
  useSyncStore.setState(useSyncStore.getInitialState());
});

it('shares an export with the unsynced rows while offline', async () => {
  const context = await createTestContext();
  const expected = await saveWeights(context, createWeights(1));
  const share = jest.fn();
  renderScreen(<AccountScreen />, context, { fileSharing: { share, deleteSharedFiles: jest.fn() } });

  await pressButton(/All your data/);

  await waitFor(() => expect(share).toHaveBeenCalled());
  expect(JSON.parse(share.mock.calls[0][0].text)).toMatchObject({
    email: ACCOUNT.email,
    records: { bodyWeight: expected },
  });
});

it('says so when an export cannot be shared', async () => {
  const share = jest.fn().mockRejectedValue(new Error('disk full'));
  renderScreen(<AccountScreen />, await createTestContext(), { fileSharing: { share, deleteSharedFiles: jest.fn() } });

  await pressButton(/Logged sets/);

  expect(await screen.findByText(/The export couldn’t be made/)).toBeOnTheScreen();
});

it('counts waiting and rejected changes in the sign-out warning', async () => {
  useSyncStore.setState({ pendingCount: 2, rejectedCount: 1 });
  renderScreen(<AccountScreen />, await createTestContext());

  await pressButton(/Sign out/);

  expect(await screen.findByText('3 changes haven’t synced')).toBeOnTheScreen();
  expect(useSessionStore.getState().account).toEqual(ACCOUNT);
});

it.each([
  { isOnline: true, isConfirmed: true, expected: true },
  { isOnline: true, isConfirmed: false, expected: false },
  { isOnline: false, isConfirmed: true, expected: false },
])('enables deletion only online and once confirmed: %j', async ({ isOnline, isConfirmed, expected }) => {
  const connectivity = { isOnline: () => isOnline, subscribe: () => () => undefined };
  renderScreen(<AccountScreen />, await createTestContext(), { connectivity });
  await pressButton(/Delete account/);

  fireEvent(await screen.findByRole('switch'), 'valueChange', isConfirmed);

  expect(screen.getByRole('button', { name: 'Delete everything', disabled: !expected })).toBeOnTheScreen();
});
