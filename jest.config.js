process.env.TZ = 'Asia/Taipei';

const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@sentry',
  '@gorhom',
  '@tamagui',
  '@shopify/flash-list',
  'nativewind',
];

function createProject(platform, testMatch) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch,
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))(?!.*\\.mjs$)`,
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/mocks/style-sheet.ts',
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@test/(.*)$': '<rootDir>/test/$1',
    },
  };
}

module.exports = {
  testTimeout: 30_000,
  // A worker keeps the module graph of every page test that it has run.
  workerIdleMemoryLimit: '2GB',
  projects: [
    createProject('ios', ['**/*.test.{ts,tsx}']),
    // Only the device layer branches on the platform.
    createProject('android', ['**/src/{app/native,shared/device}/**/*.test.{ts,tsx}']),
  ],
};
