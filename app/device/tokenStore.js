import * as SecureStore from 'expo-secure-store';

const TOKEN_KEY = 'session-token';

export const tokenStore = {
  getToken: () => SecureStore.getItemAsync(TOKEN_KEY),
  setToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token),
  erasePrivateData: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};
