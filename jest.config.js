const ES_MODULES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@reduxjs',
  'react-redux',
  'immer',
];

// Renders the app as each phone would, with its native code replaced by Expo's mocks.
module.exports = {
  testTimeout: 300_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/client/**/*.test.tsx'],
    setupFiles: ['<rootDir>/client/testing/phoneMocks.js'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/client/$1',
      '^@shared/(.*)$': '<rootDir>/shared/$1',
    },
    transformIgnorePatterns: [`node_modules/(?!(${ES_MODULES.join('|')}))`],
  })),
};
