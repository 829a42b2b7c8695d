const TOKEN_KEY = 'session-token';

export const tokenStore = {
  getToken: async () => localStorage.getItem(TOKEN_KEY),
  setToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  erasePrivateData: async () => localStorage.removeItem(TOKEN_KEY),
};
