const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native.*',
  '@react-native(-community)?',
  'expo.*',
  '@expo(-google-fonts)?',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
  'react-error-boundary',
];

const transformIgnorePatterns = [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`];

function createScreenProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    transformIgnorePatterns,
    setupFilesAfterEnv: ['<rootDir>/test/setupScreenTests.ts'],
    moduleNameMapper: {
      // The precompiled module contains worklets that the Reanimated mock cannot run.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
  };
}

/** `*.test.ts` runs in Node; `*.test.tsx` runs once per phone platform. */
module.exports = {
  testTimeout: 60_000,
  projects: [
    { displayName: 'logic', testMatch: ['**/*.test.ts'], transformIgnorePatterns },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
