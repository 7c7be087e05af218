import { hasErrorCode } from '@/api/ApiError';
import type { ApiClient } from '@/api/client';
import type { RefreshRequest } from '@/api/schema.gen';
import type { TokenStorage } from '@/services/tokenStorage';
import { endSession, endSessionWithWipe } from '@/store/sessionStore';

/** Signs out at once. Without a connection the server's session is not revoked, but the phone forgets its tokens. */
export async function signOut(api: ApiClient, tokenStorage: TokenStorage): Promise<void> {
  const tokens = await tokenStorage.load();
  endSessionWithWipe();
  if (!tokens) return;
  const data: RefreshRequest = { refreshToken: tokens.refreshToken };
  api.sendPublic({ method: 'POST', url: '/auth/sign-out', data }).catch(() => undefined);
}

/** Deletes the account on the server and only then on the phone. After a failure, nothing on the phone has changed. */
export async function deleteAccount(api: ApiClient): Promise<void> {
  try {
    await api.send({ method: 'DELETE', url: '/me' });
  } catch (error) {
    // An earlier attempt succeeded, and its response was lost.
    if (!hasErrorCode(error, 'account_deleted')) throw error;
  }
  endSession('account_deleted');
}
