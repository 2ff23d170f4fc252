const KEY = 'session-token';

export const tokenVault = {
  read: async (key = KEY): Promise<string | null> => localStorage.getItem(key),
  save: async (token: string, key = KEY): Promise<void> => localStorage.setItem(key, token),
  clear: async (key = KEY): Promise<void> => localStorage.removeItem(key),
};
