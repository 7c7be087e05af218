import { isAxiosError } from 'axios';
import type { Problem } from './schema.gen';

/** A failed request. `code` is the server's problem code, or `offline`, `timeout`, `unreachable` or `signed_out`. */
export class ApiError extends Error {
  constructor(
    readonly code: string,
    readonly status?: number,
    readonly retryAfterSeconds?: number,
  ) {
    super(`API request failed with code ${code} and status ${status ?? 'none'}`);
    this.name = 'ApiError';
  }
}

/** Converts an axios error, which holds the request's token and body, into one that is safe to report. */
export function toApiError(error: unknown): unknown {
  if (!isAxiosError<Partial<Problem> | undefined>(error)) return error;
  const { response } = error;
  if (!response) return new ApiError(error.code === 'ECONNABORTED' ? 'timeout' : 'unreachable');
  const retryAfterSeconds = Number(response.headers['retry-after']) || undefined;
  return new ApiError(response.data?.code ?? 'unreachable', response.status, retryAfterSeconds);
}

export function hasErrorCode(error: unknown, ...codes: readonly string[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}
