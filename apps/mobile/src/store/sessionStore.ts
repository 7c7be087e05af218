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

interface SessionState {
  deviceId: string;
  /** The cached session. Its tokens are in the token storage. */
  account: Account | null;
  endReason: SessionEndReason | null;
}

export const useSessionStore = create<SessionState>()(
  persist((): SessionState => ({ deviceId: createRandomId(), account: null, endReason: null }), {
    name: 'session',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function beginSession(account: Account): void {
  useSessionStore.setState({ account, endReason: null });
}

/** Returns to sign-in. The account's database stays on the phone. */
export function endSession(endReason: SessionEndReason | null = null): void {
  useSessionStore.setState({ account: null, endReason });
}
