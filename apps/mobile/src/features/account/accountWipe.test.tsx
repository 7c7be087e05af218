import { createRandomId } from '@/domain/recordId';
import { openAccountDatabase } from '@/features/shell/accountDatabase';
import { usePreferenceStore } from '@/store/preferenceStore';
import { beginSession, endSessionWithWipe, useSessionStore } from '@/store/sessionStore';
import { createTestClock } from '@/testing/createTestContext';
import { createTestServices } from '@/testing/createTestServices';
import { createWeights, saveWeights } from '@/testing/syncRows';
import { wipeAccount } from './accountWipe';

async function createSignedInPhone(unsyncedCount: number) {
  const userId = createRandomId();
  const clock = createTestClock();
  const services = createTestServices(clock);
  await services.tokenStorage.save({ accessToken: 'access', refreshToken: 'refresh', userId });
  await saveWeights({ database: await openAccountDatabase(services, userId), clock }, createWeights(unsyncedCount));
  return { userId, services, deleteFile: jest.spyOn(services.databaseFiles, 'delete') };
}

afterEach(() => useSessionStore.setState({ account: null, pendingWipe: null }));

describe('wipeAccount', () => {
  it('removes everything of a deleted account, unsynced rows included', async () => {
    const { userId, services, deleteFile } = await createSignedInPhone(1);
    const cancelAll = jest.spyOn(services.notifications, 'cancelAll');
    const deleteSharedFiles = jest.spyOn(services.fileSharing, 'deleteSharedFiles');
    usePreferenceStore.setState({ appearance: 'dark' });

    await wipeAccount(services, { userId, cause: 'account_deleted' });

    expect(deleteFile).toHaveBeenCalledWith(userId);
    expect(await services.tokenStorage.load()).toBeNull();
    expect(usePreferenceStore.getState().appearance).toBe('system');
    expect(cancelAll).toHaveBeenCalled();
    expect(deleteSharedFiles).toHaveBeenCalled();
  });

  it('removes a fully synced database at sign-out', async () => {
    const { userId, services, deleteFile } = await createSignedInPhone(0);

    await wipeAccount(services, { userId, cause: 'signed_out' });

    expect(deleteFile).toHaveBeenCalledWith(userId);
  });

  it('keeps a database with unsynced rows at sign-out', async () => {
    const { userId, services, deleteFile } = await createSignedInPhone(1);

    await wipeAccount(services, { userId, cause: 'signed_out' });

    expect(deleteFile).not.toHaveBeenCalled();
  });

  it('keeps the tokens of an account that has signed in since', async () => {
    const { services } = await createSignedInPhone(0);

    await wipeAccount(services, { userId: createRandomId(), cause: 'account_deleted' });

    expect(await services.tokenStorage.load()).not.toBeNull();
  });

  it('deletes a deleted account’s database even if it cannot be opened', async () => {
    const { services, deleteFile } = await createSignedInPhone(0);
    const userId = createRandomId();
    jest.spyOn(services.databaseFiles, 'open').mockRejectedValue(new Error('file is not a database'));

    await wipeAccount(services, { userId, cause: 'account_deleted' });

    expect(deleteFile).toHaveBeenCalledWith(userId);
  });

  it('keeps the open database and the reminders of an account that has signed in since', async () => {
    const { userId, services } = await createSignedInPhone(0);
    beginSession({ userId, email: 'second@example.com' });
    const closeDatabase = jest.spyOn(await openAccountDatabase(services, userId), 'close');
    const cancelAll = jest.spyOn(services.notifications, 'cancelAll');

    await wipeAccount(services, { userId: createRandomId(), cause: 'account_deleted' });

    expect(closeDatabase).not.toHaveBeenCalled();
    expect(cancelAll).not.toHaveBeenCalled();
  });

  it('is not retried for a sign-out once another account has signed in', () => {
    beginSession({ userId: createRandomId(), email: 'first@example.com' });
    endSessionWithWipe();

    beginSession({ userId: createRandomId(), email: 'second@example.com' });

    expect(useSessionStore.getState().pendingWipe).toBeNull();
  });
});
