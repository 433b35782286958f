const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@dev/(.*)$': '<rootDir>/dev/$1',
  '^@tests/(.*)$': '<rootDir>/tests/$1',
};

// Name prefixes of the packages that publish only ES modules or uncompiled source.
const transformedPackages = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@maplibre',
  '@shopify/flash-list',
  '@exodus/bytes',
  'ensure-string',
  'magvar',
  'p-limit',
  'quick-lru',
  'yocto-queue',
  'uuid',
];

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/tests'],
  moduleNameMapper,
  transformIgnorePatterns: [`/node_modules/(?!(${transformedPackages.join('|')}))`],
};

function createNativeProject(operatingSystem) {
  return {
    ...sharedOptions,
    displayName: operatingSystem,
    preset: `jest-expo/${operatingSystem}`,
    // Map glyphs are assets, like the images that the preset already handles.
    transform: { '\\.pbf$': 'jest-expo/src/preset/assetFileTransformer.js' },
    setupFiles: ['<rootDir>/tests/support/setupNative.js'],
    setupFilesAfterEnv: [
      '<rootDir>/src/platform/installPolyfills.ts',
      '<rootDir>/tests/support/setupTestingLibrary.js',
    ],
    testMatch: [
      '<rootDir>/{src,dev,tests}/**/*.test.tsx',
      '<rootDir>/src/platform/native/**/*.test.ts',
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'core',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,dev,tests/integration,tests/faults}/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/platform/native/'],
    },
    createNativeProject('android'),
    createNativeProject('ios'),
  ],
};
