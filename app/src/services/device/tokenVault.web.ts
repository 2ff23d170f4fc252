const KEY = 'session-token';

export const tokenVault = {
  read: async (): Promise<string | null> => localStorage.getItem(KEY),
  save: async (token: string): Promise<void> => localStorage.setItem(KEY, token),
  clear: async (): Promise<void> => localStorage.removeItem(KEY),
};
