import type { TokenStorage } from '@/lib/platform/services/device';

const TOKEN_KEY = 'taravali.token';

// Browsers have no keychain. The server's content security policy protects localStorage.
export const tokenStorage: TokenStorage = {
  getToken: async () => localStorage.getItem(TOKEN_KEY),
  setToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};
