const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];
const UI_DIRECTORIES = ['app', 'components', 'hooks'];
const PHONE_DIRECTORIES = [...UI_DIRECTORIES, 'services', 'styles', 'locales', 'utils'];
const TOOL_DIRECTORIES = ['dev', 'tests', 'scripts'];
const PHONE_PACKAGES = ['react', 'react-native', 'react-native-*', 'expo', 'expo-*'];

const BARREL_IMPORTS = [
  'date-fns',
  'date-fns/locale',
  '@expo-google-fonts/inter',
  'react-native-heroicons/outline',
  'react-native-heroicons/solid',
].map((name) => ({ name, message: 'Import the single file. Metro bundles a barrel whole.' }));

const RAW_TEXT_IMPORT = {
  name: 'react-native',
  importNames: ['Text'],
  message: 'Use Text from components/ui/Text.',
};

const APIS_MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'AbortSignal', property: 'timeout' },
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((api) => ({ ...api, message: 'Hermes does not implement this API.' }));

function toGlobs(directories) {
  return directories.map((directory) => `${directory}/**/*.{ts,tsx}`);
}

function restrictImports(files, { directories, packages = [], paths = [RAW_TEXT_IMPORT] }) {
  const directoryNames = [...directories, ...TOOL_DIRECTORIES].join('|');
  const patterns = [
    {
      regex: `^(@/|(\\.\\./)+)(${directoryNames})(/|$)`,
      message: 'Imports point one way: app → components, hooks → services → domain ← proxy.',
    },
    ...packages.map((name) => ({ group: [name], message: 'This layer does not depend on this package.' })),
  ];
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { paths: [...BARREL_IMPORTS, ...paths], patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/', 'expo-env.d.ts']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { rules: { 'import/order': ['error', { alphabetize: { order: 'asc' } }] } },
  {
    files: toGlobs([...PHONE_DIRECTORIES, 'constants', 'domain']),
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__', 'crypto', 'fetch'],
      'no-restricted-properties': ['error', ...APIS_MISSING_IN_HERMES],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Property[key.name=/^(left|right|(margin|padding|border\\w*)(Left|Right)\\w*)$/]',
          message: 'Use start and end styles, which mirror in right-to-left layouts.',
        },
      ],
    },
  },
  {
    files: toGlobs(UI_DIRECTORIES),
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': { include: ['.*[lL]abel', 'title', 'description', 'message', 'placeholder'] },
        },
      ],
    },
  },
  restrictImports(toGlobs(['app']), { directories: ['proxy'] }),
  restrictImports(toGlobs(['components']), { directories: ['app', 'proxy'] }),
  restrictImports(['components/ui/Text.tsx'], { directories: ['app', 'proxy'], paths: [] }),
  restrictImports(toGlobs(['hooks']), { directories: ['app', 'components', 'proxy'] }),
  restrictImports(toGlobs(['services', 'styles', 'locales', 'utils', 'constants']), {
    directories: [...UI_DIRECTORIES, 'proxy'],
  }),
  restrictImports(toGlobs(['proxy']), { directories: PHONE_DIRECTORIES, packages: PHONE_PACKAGES }),
  restrictImports(toGlobs(['domain']), {
    directories: [...PHONE_DIRECTORIES, 'proxy'],
    packages: [...PHONE_PACKAGES, 'node:*', 'axios'],
  }),
]);
