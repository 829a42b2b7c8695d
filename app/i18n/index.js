import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import * as english from './en';
import * as spanish from './es';

/** Each area's `errors` join one table, because the server's codes carry no area. */
function createTranslation(areas) {
  const errors = Object.assign({}, ...Object.values(areas).map((area) => area.errors));
  return { translation: { ...areas, errors } };
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'es',
  fallbackLng: 'es',
  initAsync: false,
  resources: { es: createTranslation(spanish), en: createTranslation(english) },
  // React Native renders strings as text, so there is no markup to escape.
  interpolation: { escapeValue: false },
});
