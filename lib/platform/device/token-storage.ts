import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

import { TokenReadError, type TokenStorage } from '@/lib/platform/services/device';

const TOKEN_KEY = 'taravali.token';

// A sync can outlast the screen lock, and a backup must not carry the token to another phone.
const KEYCHAIN_OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStorage: TokenStorage = {
  getToken: () =>
    getItemAsync(TOKEN_KEY).catch((cause: unknown) => {
      throw new TokenReadError(`getItemAsync failed for the key ${TOKEN_KEY}`, { cause });
    }),
  setToken: (token) => setItemAsync(TOKEN_KEY, token, KEYCHAIN_OPTIONS),
  deleteToken: () => deleteItemAsync(TOKEN_KEY),
};
