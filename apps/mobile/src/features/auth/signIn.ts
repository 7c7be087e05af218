import type { TFunction } from 'i18next';
import { ApiError } from '@/api/ApiError';
import type { ApiClient } from '@/api/client';
import type { AuthTokens, CodeRequest, VerifyRequest } from '@/api/schema.gen';
import type { TokenStorage } from '@/services/tokenStorage';
import type { Account } from '@/store/sessionStore';

export const CODE_LENGTH = 6;

export async function requestCode(api: ApiClient, request: CodeRequest): Promise<void> {
  await api.sendPublic({
    method: 'POST',
    url: '/auth/code',
    data: request,
    // A request that the mail server refused counts against the email's limit, which retries would use up in two taps.
    'axios-retry': { retryCondition: (error) => error.response === undefined },
  });
}

/** Exchanges the code for tokens, stores them, and returns their account. */
export async function verifyCode(api: ApiClient, tokenStorage: TokenStorage, request: VerifyRequest): Promise<Account> {
  const { accessToken, refreshToken, userId, email } = await api.sendPublic<AuthTokens>({
    method: 'POST',
    url: '/auth/verify',
    data: request,
  });
  await tokenStorage.save({ accessToken, refreshToken, userId });
  return { userId, email };
}

/** Returns the code's digits from typed or pasted text, such as "123 456" or a whole sentence of the email. */
export function extractCode(text: string): string {
  const completeCode = /\b\d{3}[\s-]?\d{3}\b/.exec(text)?.[0];
  return (completeCode ?? text).replace(/\D/g, '').slice(0, CODE_LENGTH);
}

export function describeSignInError(t: TFunction<'auth'>, error: unknown): string {
  if (!(error instanceof ApiError)) return t('errors.unreachable');
  switch (error.code) {
    case 'invalid_request':
      return t('errors.invalidEmail');
    case 'invalid_code':
      return t('errors.invalidCode');
    case 'expired_code':
      return t('errors.expiredCode');
    case 'too_many_attempts':
      return t('errors.tooManyAttempts');
    case 'rate_limited':
      return t('errors.rateLimited', { count: Math.ceil((error.retryAfterSeconds ?? 1) / 60) });
    case 'offline':
      return t('errors.offline');
    default:
      return t('errors.unreachable');
  }
}
