// These publish ES modules or Flow only, so Babel has to transform them.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  'burnt',
  'color',
  'ark',
  '@ark',
];

module.exports = {
  // On a new machine the first test also compiles React Native, beside the server's tests.
  testTimeout: 300_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test'],
    testMatch: ['**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: [
      '<rootDir>/test/support/hermes-gaps.ts',
      '<rootDir>/test/support/setup.ts',
    ],
    // Jest adds the platform's suffixes. The preset lists them too, which triples every lookup.
    moduleFileExtensions: ['ts', 'tsx', 'js', 'jsx', 'json'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
  })),
};
