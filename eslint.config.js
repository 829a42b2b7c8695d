const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// Metro bundles every module that a package root re-exports.
const LARGE_PACKAGE_ROOTS = [
  'lucide-react-native',
  '@expo-google-fonts/poppins',
  'lodash',
  'date-fns',
  'zod',
].map((name) => ({ name, message: 'Import a subpath: the root adds the whole package.' }));

const DEVELOPMENT_IMPORTS = { regex: '^[./]+/dev/', message: 'Production code cannot use dev/.' };
const RESOLVER_IMPORTS = {
  regex: '^@hookform/resolvers/',
  message: 'Use createSchemaResolver: this subpath bundles react-hook-form a second time.',
};
const SERVICE_IMPORTS = {
  regex: '/services/(?!apiClient$)',
  message: 'Screens and components reach services through hooks.',
};

function restrictImports(...patterns) {
  const options = { paths: LARGE_PACKAGE_ROOTS, patterns: [RESOLVER_IMPORTS, ...patterns] };
  return { 'no-restricted-imports': ['error', options] };
}

module.exports = defineConfig([
  { ignores: ['server/', 'build/', 'test-results/', '**/.expo/', 'app/services/schema.d.ts'] },
  expoConfig,
  {
    rules: {
      ...restrictImports(),
      eqeqeq: 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/order': [
        'error',
        { 'newlines-between': 'always', groups: [['builtin', 'external']] },
      ],
    },
  },
  { files: ['app/**', 'App.js', 'index.js'], rules: restrictImports(DEVELOPMENT_IMPORTS) },
  {
    files: ['app/screens/**', 'app/components/**'],
    rules: restrictImports(DEVELOPMENT_IMPORTS, SERVICE_IMPORTS),
  },
  {
    files: ['*.config.js', 'plugins/**', 'dev/**', 'e2e/**', 'test/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
]);
