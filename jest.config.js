const ESM_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  'kdbush',
];

const sharedConfig = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // The Node build sends real HTTP requests to the loopback stub server.
    '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
  },
  modulePathIgnorePatterns: ['<rootDir>/dist/', '<rootDir>/dev/dist/'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${ESM_PACKAGES.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
};

function createNodeProject(displayName, testMatch) {
  return {
    ...sharedConfig,
    displayName,
    testMatch,
    testEnvironment: 'node',
    transform: {
      '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', platform: 'web', isServer: true } }],
    },
  };
}

function createPhoneProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [
      '<rootDir>/(components|hooks|locales|services|styles|utils)/**/*.test.ts?(x)',
      '<rootDir>/tests/(acceptance|app)/**/*.test.ts?(x)',
    ],
    setupFilesAfterEnv: ['<rootDir>/tests/support/phoneSetup.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createNodeProject('node', [
      '<rootDir>/(dev|domain|proxy|scripts)/**/*.test.ts',
      '<rootDir>/tests/proxy/**/*.test.ts',
    ]),
    createPhoneProject('ios'),
    createPhoneProject('android'),
    createNodeProject('build', ['<rootDir>/tests/build/**/*.test.ts']),
    {
      ...createNodeProject('browser', ['<rootDir>/tests/browser/**/*.test.ts']),
      globalSetup: '<rootDir>/tests/browser/globalSetup.ts',
    },
  ],
};
