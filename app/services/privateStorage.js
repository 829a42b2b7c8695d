import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY_PREFIX = 'private:';

/**
 * JSON storage for everything that belongs to the current user.
 * After `erase`, this instance ignores writes, so that late work leaves nothing behind.
 */
export function createPrivateStorage() {
  let isErased = false;
  return {
    async getItem(key) {
      return JSON.parse(await AsyncStorage.getItem(KEY_PREFIX + key));
    },
    async setItem(key, value) {
      if (!isErased) await AsyncStorage.setItem(KEY_PREFIX + key, JSON.stringify(value));
    },
    async removeItem(key) {
      if (!isErased) await AsyncStorage.removeItem(KEY_PREFIX + key);
    },
    async erase() {
      isErased = true;
      const keys = await AsyncStorage.getAllKeys();
      await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(KEY_PREFIX)));
    },
  };
}
