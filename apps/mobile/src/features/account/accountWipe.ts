import { useEffect } from 'react';
import { deleteAccountDatabase, openAccountDatabase } from '@/features/shell/accountDatabase';
import { useServices, type Services } from '@/services/services';
import { usePreferenceStore } from '@/store/preferenceStore';
import { useSessionStore, type PendingWipe } from '@/store/sessionStore';

/** Removes an account from the phone. It can be repeated; after a deletion, also while another account is open. */
export async function wipeAccount(services: Services, { userId, cause }: PendingWipe): Promise<void> {
  const { fileSharing, notifications, tokenStorage } = services;
  if ((await tokenStorage.load())?.userId === userId) await tokenStorage.clear();
  // These belong to the phone, and so to whichever account is signed in now.
  if (!useSessionStore.getState().account) {
    await notifications.cancelAll();
    await fileSharing.deleteSharedFiles();
    if (cause === 'account_deleted') usePreferenceStore.setState(usePreferenceStore.getInitialState());
  }
  // Unsynced rows exist nowhere else, so they wait for the next sign-in to this account.
  if (cause === 'signed_out' && (await hasUnsyncedRows(services, userId))) return;
  await deleteAccountDatabase(services, userId);
}

async function hasUnsyncedRows(services: Services, userId: string): Promise<boolean> {
  const database = await openAccountDatabase(services, userId);
  const { pendingCount, rejectedCount } = await database.runSyncTransaction((transaction) =>
    transaction.summarizeOutbox(),
  );
  return pendingCount + rejectedCount > 0;
}

/** Runs the pending wipe, which by then has no screen left that uses the account's database. */
export function useAccountWipe(): void {
  const services = useServices();
  const pendingWipe = useSessionStore((state) => state.pendingWipe);
  useEffect(() => {
    if (!pendingWipe) return;
    wipeAccount(services, pendingWipe).then(
      () => useSessionStore.setState({ pendingWipe: null }),
      (error: unknown) => services.crashReporter.reportError(error),
    );
  }, [pendingWipe, services]);
}
