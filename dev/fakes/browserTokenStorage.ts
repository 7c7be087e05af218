import type { StoredTokens, TokenStorage } from '@/services/tokenStorage';

const KEY = 'tokens';

export const browserTokenStorage: TokenStorage = {
  load: async () => JSON.parse(localStorage.getItem(KEY) ?? 'null') as StoredTokens | null,
  save: async (tokens) => localStorage.setItem(KEY, JSON.stringify(tokens)),
  clear: async () => localStorage.removeItem(KEY),
};
