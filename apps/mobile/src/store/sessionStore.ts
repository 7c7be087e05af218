import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createRandomId } from '@/domain/recordId';

export interface Account {
  userId: string;
  email: string;
}

/** Why the app returned to sign-in without the user asking. */
export type SessionEndReason = 'expired' | 'account_deleted';

/** An account whose data must leave this phone. */
export interface PendingWipe {
  userId: string;
  cause: 'signed_out' | 'account_deleted';
}

interface SessionState {
  deviceId: string;
  /** The cached session. Its tokens are in the token storage. */
  account: Account | null;
  endReason: SessionEndReason | null;
  /** Stored with the end of the session, so that an interrupted wipe finishes at the next launch. */
  pendingWipe: PendingWipe | null;
}

export const useSessionStore = create<SessionState>()(
  persist((): SessionState => ({ deviceId: createRandomId(), account: null, endReason: null, pendingWipe: null }), {
    name: 'session',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function beginSession(account: Account): void {
  useSessionStore.setState(({ pendingWipe }) => ({
    account,
    endReason: null,
    // Retrying a failed sign-out wipe would open that account's database, and so close or delete the one in use.
    pendingWipe: pendingWipe?.cause === 'account_deleted' ? pendingWipe : null,
  }));
}

/** Returns to sign-in. The account's data stays on the phone, unless the account was deleted. */
export function endSession(endReason: SessionEndReason | null = null): void {
  const { account } = useSessionStore.getState();
  if (!account) return;
  const pendingWipe: PendingWipe = { userId: account.userId, cause: 'account_deleted' };
  useSessionStore.setState({ account: null, endReason, ...(endReason === 'account_deleted' && { pendingWipe }) });
}

/** Returns to sign-in at the user's request, and removes the account's data unless some of it has not synced. */
export function endSessionWithWipe(): void {
  const { account } = useSessionStore.getState();
  if (account)
    useSessionStore.setState({ account: null, pendingWipe: { userId: account.userId, cause: 'signed_out' } });
}
