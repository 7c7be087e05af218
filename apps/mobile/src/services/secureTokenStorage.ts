import * as SecureStore from 'expo-secure-store';
import type { StoredTokens, TokenStorage } from './tokenStorage';

const KEY = 'tokens';
// Readable while the screen is locked during a session, and never restored onto another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStorage: TokenStorage = {
  load: async () => JSON.parse((await SecureStore.getItemAsync(KEY, OPTIONS)) ?? 'null') as StoredTokens | null,
  save: (tokens) => SecureStore.setItemAsync(KEY, JSON.stringify(tokens), OPTIONS),
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
