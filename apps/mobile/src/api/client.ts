import axios, { type AxiosRequestConfig } from 'axios';
import axiosRetry, { exponentialDelay } from 'axios-retry';
import type { Services } from '@/services/services';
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
  let pendingRefresh: Promise<string> | null = null;

  async function sendPublic<Body>(request: AxiosRequestConfig): Promise<Body> {
    if (!connectivity.isOnline()) throw new ApiError('offline');
    try {
      return (await http.request<Body>(request)).data;
    } catch (error) {
      throw toApiError(error);
    }
  }

  async function refreshAccessToken(refusedAccessToken: string | undefined): Promise<string> {
    try {
      const tokens = await tokenStorage.load();
      if (!tokens) throw new ApiError('invalid_token');
      if (tokens.accessToken !== refusedAccessToken) return tokens.accessToken;
      const { accessToken, refreshToken } = await sendPublic<AuthTokens>({
        method: 'POST',
        url: '/auth/refresh',
        data: { refreshToken: tokens.refreshToken },
      });
      await tokenStorage.save({ accessToken, refreshToken });
      return accessToken;
    } catch (error) {
      if (hasErrorCode(error, 'invalid_token')) onSessionEnd('expired');
      throw error;
    } finally {
      pendingRefresh = null;
    }
  }

  function sendWithToken<Body>(request: AxiosRequestConfig, accessToken: string | undefined): Promise<Body> {
    return sendPublic({ ...request, headers: { ...request.headers, Authorization: `Bearer ${accessToken}` } });
  }

  async function sendWithRefresh<Body>(request: AxiosRequestConfig): Promise<Body> {
    const accessToken = (await tokenStorage.load())?.accessToken;
    try {
      return await sendWithToken<Body>(request, accessToken);
    } catch (error) {
      if (!hasErrorCode(error, 'invalid_token')) throw error;
      // Refresh tokens rotate, so concurrent requests share one refresh.
      pendingRefresh ??= refreshAccessToken(accessToken);
      return sendWithToken<Body>(request, await pendingRefresh);
    }
  }

  async function send<Body>(request: AxiosRequestConfig): Promise<Body> {
    try {
      return await sendWithRefresh<Body>(request);
    } catch (error) {
      if (hasErrorCode(error, 'account_deleted')) onSessionEnd('account_deleted');
      throw error;
    }
  }

  return { send, sendPublic };
}
