const ES_MODULE_PACKAGES = [
  'react-native.*',
  '@react-native.*',
  '@react-navigation',
  '@shopify',
  'standard-navigation',
  'uuid',
];

const transformIgnorePatterns = [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`];

const sourceAlias = { '^@/(.*)$': '<rootDir>/src/$1' };

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'logic',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      moduleNameMapper: sourceAlias,
      transformIgnorePatterns,
    },
    {
      displayName: 'screens',
      testMatch: ['<rootDir>/test/**/*.test.tsx'],
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup.js', '@shopify/flash-list/jestSetup.js'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setup-screens.ts'],
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns,
      moduleNameMapper: {
        ...sourceAlias,
        '\\.svg$': '<rootDir>/test/support/svg-mock.ts',
        '^react-native-gesture-handler$': '<rootDir>/node_modules/react-native-gesture-handler/src',
        '^react-native-gesture-handler/ReanimatedSwipeable$':
          '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
      },
    },
  ],
};
