const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const globals = require('globals');

const testFiles = ['**/*.test.{ts,tsx}', 'tests/**'];

const devImports = { group: ['@dev/*', '@tests/*'], message: 'src never imports dev or tests.' };
const parentImports = { group: ['../../*'], message: 'Import through the @/ path.' };
const nativeImports = {
  group: [
    '@/platform/native/*',
    'expo-*',
    '!expo-font',
    '!expo-status-bar',
    '@maplibre/maplibre-react-native',
    '@react-native-community/datetimepicker',
    '@react-native-community/netinfo',
    'react-native-ble-plx',
    'react-native-bluetooth-classic',
    'react-native-tcp-socket',
    'react-native-webview',
  ],
  message: 'Only src/platform/native imports device packages, and only entry points import it.',
};
const reactImports = {
  regex: '^(react|react-native|react-i18next|expo|zustand)$',
  message: 'Code below the hooks imports neither React nor Expo. Use zustand/vanilla for stores.',
};

// Each tier may import the tiers after it, and never those before it.
const tiers = [
  { directories: ['app'], allowsReact: true },
  { directories: ['components'], allowsReact: true },
  { directories: ['hooks', 'contexts'], allowsReact: true },
  { directories: ['services'], allowsReact: false },
  { directories: ['storage', 'formats', 'protocols', 'tiler'], allowsReact: false },
  { directories: ['domain'], allowsReact: false },
];

function createTierConfig({ directories, allowsReact }, tierIndex) {
  const patterns = [devImports, parentImports, nativeImports];
  const upperDirectories = tiers.slice(0, tierIndex).flatMap((tier) => tier.directories);
  if (upperDirectories.length > 0) {
    const group = upperDirectories.map((directory) => `@/${directory}/*`);
    patterns.push({ group, message: 'Imports point one way: see docs/architecture.md.' });
  }
  if (!allowsReact) {
    patterns.push(reactImports);
  }
  if (directories.includes('app') || directories.includes('components')) {
    patterns.push({
      group: ['@/services/*', '@/storage/*'],
      allowTypeImports: true,
      message: 'Components reach services through hooks.',
    });
  }
  return {
    files: directories.map((directory) => `src/${directory}/**/*.{ts,tsx}`),
    ignores: testFiles,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    'build/',
    '**/*.generated.js',
    'dev/browser/public/',
    'android/',
    'ios/',
  ]),
  expoConfig,
  prettierConfig,
  {
    // TypeScript checks imports itself, and these rules parse every dependency again.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: testFiles, languageOptions: { globals: globals.jest } },
  {
    files: ['index.ts', '{src,dev}/**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'no-nested-ternary': 'error',
    },
  },
  ...tiers.map(createTierConfig),
]);
