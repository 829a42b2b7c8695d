import AsyncStorage from '@react-native-async-storage/async-storage';

import { createPrivateStorage } from '../../app/services/privateStorage';

test('erasing keeps the keys that are not private', async () => {
  const storage = createPrivateStorage();
  await storage.setItem('draft', { plate: 'ABC123' });
  await AsyncStorage.setItem('language', 'en');

  await storage.erase();

  expect(await AsyncStorage.getAllKeys()).toEqual(['language']);
});

test('a write that arrives after erasing is dropped', async () => {
  const storage = createPrivateStorage();
  await storage.erase();

  await storage.setItem('draft', { plate: 'ABC123' });

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
