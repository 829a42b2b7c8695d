import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { i18n } from '../../app/i18n';

const APP_DIRECTORY = path.join(__dirname, '../../app');
const SERVER_DIRECTORY = path.join(__dirname, '../../server/trato');

function listKeys(node, prefix = '') {
  if (typeof node === 'string') return [prefix];
  return Object.entries(node).flatMap(([key, child]) => listKeys(child, `${prefix}.${key}`));
}

function findInSources(directory, extension, pattern) {
  const matches = readdirSync(directory, { recursive: true })
    .filter((file) => file.endsWith(extension) && !file.includes('tests'))
    .flatMap((file) => [...readFileSync(path.join(directory, file), 'utf8').matchAll(pattern)]);
  return [...new Set(matches.map(([, captured]) => captured))];
}

function isTranslated(key) {
  return i18n.exists(key) || i18n.exists(`${key}_other`);
}

test('Spanish and English have the same keys', () => {
  const [spanishKeys, englishKeys] = ['es', 'en'].map((language) =>
    listKeys(i18n.getResourceBundle(language, 'translation')).sort(),
  );

  expect(englishKeys).toEqual(spanishKeys);
});

test('every literal key in the app has a text', () => {
  const keys = findInSources(APP_DIRECTORY, '.js', /\b(?:t|createMessage)\(\s*'([\w.]+)'/g);

  expect(keys.filter((key) => !isTranslated(key))).toEqual([]);
});

test('every error code of the server has a text', () => {
  const codes = findInSources(SERVER_DIRECTORY, '.py', /\bcode="([a-z_]+)"/g);

  expect(codes.filter((code) => !isTranslated(`errors.${code}`))).toEqual([]);
});
