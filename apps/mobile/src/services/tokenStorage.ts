import type { AuthTokens } from '@/api/schema.gen';

export type StoredTokens = Pick<AuthTokens, 'accessToken' | 'refreshToken' | 'userId'>;

export interface TokenStorage {
  load(): Promise<StoredTokens | null>;
  save(tokens: StoredTokens): Promise<void>;
  clear(): Promise<void>;
}
