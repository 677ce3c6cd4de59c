// Otherwise `fetch` is a stub, and these tests talk to a real server.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/tests/support/nativeModules.ts'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '/MaterialCommunityIcons$': '<rootDir>/src/components/PaperIcon.tsx',
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|standard-navigation|@sentry/react-native|gifted-charts-core|immer|react-redux))',
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 180_000 };
