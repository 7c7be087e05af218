import { Mutex } from 'async-mutex';
import axios, { type AxiosRequestConfig } from 'axios';
import axiosRetry, { exponentialDelay } from 'axios-retry';
import type { Services } from '@/services/services';
import type { StoredTokens } from '@/services/tokenStorage';
import type { SessionEndReason } from '@/store/sessionStore';
import { ApiError, hasErrorCode, toApiError } from './ApiError';
import type { AuthTokens } from './schema.gen';

const TIMEOUT_MILLISECONDS = 15_000;
const RETRY_COUNT = 2;
const RETRY_DELAY_FACTOR_MILLISECONDS = 250;

/** Both methods resolve with the response body and reject with an `ApiError`. */
export interface ApiClient {
  /** Sends a request without a token. */
  sendPublic<Body>(request: AxiosRequestConfig): Promise<Body>;
  /** Sends a request with the access token, which is refreshed once if the server refuses it. */
  send<Body>(request: AxiosRequestConfig): Promise<Body>;
}

export function createApiClient(
  { apiUrl, connectivity, tokenStorage }: Pick<Services, 'apiUrl' | 'connectivity' | 'tokenStorage'>,
  onSessionEnd: (reason: SessionEndReason) => void,
): ApiClient {
  const http = axios.create({ baseURL: apiUrl, timeout: TIMEOUT_MILLISECONDS });
  axiosRetry(http, {
    retries: RETRY_COUNT,
    shouldResetTimeout: true,
    retryCondition: (error) => !axios.isCancel(error) && (error.response?.status ?? 500) >= 500,
    retryDelay: (retryCount) => exponentialDelay(retryCount, undefined, RETRY_DELAY_FACTOR_MILLISECONDS),
  });
  const refreshMutex = new Mutex();

  async function sendPublic<Body>(request: AxiosRequestConfig): Promise<Body> {
    if (!connectivity.isOnline()) throw new ApiError('offline');
    try {
      return (await http.request<Body>(request)).data;
    } catch (error) {
      throw toApiError(error);
    }
  }

  /** A request can outlive its account's session, and must then leave the next account's tokens alone. */
  async function loadTokensOf(userId: string): Promise<StoredTokens> {
    const tokens = await tokenStorage.load();
    if (tokens?.userId !== userId) throw new ApiError('signed_out');
    return tokens;
  }

  /** Refresh tokens rotate, so refreshes run one at a time, and those that waited reuse the first one's result. */
  function refreshTokens(refusedTokens: StoredTokens): Promise<StoredTokens> {
    return refreshMutex.runExclusive(async () => {
      const storedTokens = await loadTokensOf(refusedTokens.userId);
      if (storedTokens.accessToken !== refusedTokens.accessToken) return storedTokens;
      const { accessToken, refreshToken, userId } = await sendPublic<AuthTokens>({
        method: 'POST',
        url: '/auth/refresh',
        data: { refreshToken: storedTokens.refreshToken },
      }).catch(async (error: unknown) => {
        if (hasErrorCode(error, 'invalid_token')) await endSessionOf(storedTokens.userId, 'expired');
        throw error;
      });
      await loadTokensOf(userId);
      await tokenStorage.save({ accessToken, refreshToken, userId });
      return { accessToken, refreshToken, userId };
    });
  }

  async function endSessionOf(userId: string, reason: SessionEndReason): Promise<void> {
    if ((await tokenStorage.load())?.userId === userId) onSessionEnd(reason);
  }

  function sendWithToken<Body>(request: AxiosRequestConfig, { accessToken }: StoredTokens): Promise<Body> {
    return sendPublic({ ...request, headers: { ...request.headers, Authorization: `Bearer ${accessToken}` } });
  }

  async function sendWithRefresh<Body>(request: AxiosRequestConfig, tokens: StoredTokens): Promise<Body> {
    try {
      return await sendWithToken<Body>(request, tokens);
    } catch (error) {
      if (!hasErrorCode(error, 'invalid_token')) throw error;
      return sendWithToken<Body>(request, await refreshTokens(tokens));
    }
  }

  async function send<Body>(request: AxiosRequestConfig): Promise<Body> {
    if (!connectivity.isOnline()) throw new ApiError('offline');
    const tokens = await tokenStorage.load();
    if (!tokens) {
      // A phone restored from a backup has the cached session without the keychain's tokens.
      onSessionEnd('expired');
      throw new ApiError('signed_out');
    }
    try {
      return await sendWithRefresh<Body>(request, tokens);
    } catch (error) {
      if (hasErrorCode(error, 'account_deleted')) await endSessionOf(tokens.userId, 'account_deleted');
      throw error;
    }
  }

  return { send, sendPublic };
}
