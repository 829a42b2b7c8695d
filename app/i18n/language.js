import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';

import { i18n } from '.';

const LANGUAGE_STORAGE_KEY = 'language';

export const LANGUAGES = ['es', 'en'];

/** Applies the language chosen in Account, or else the phone's. */
export async function restoreLanguage() {
  const phoneLanguage = getLocales()[0].languageCode === 'en' ? 'en' : 'es';
  await i18n.changeLanguage((await AsyncStorage.getItem(LANGUAGE_STORAGE_KEY)) ?? phoneLanguage);
}

export async function chooseLanguage(language) {
  await i18n.changeLanguage(language);
  await AsyncStorage.setItem(LANGUAGE_STORAGE_KEY, language);
}
