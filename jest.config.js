const SCRIPT_PATTERN = '\\.[jt]sx?$';
const ESM_PACKAGES =
  '@shopify|victory-native|d3-|internmap|lucide-react-native|immer|fast-check|pure-rand';

const PATH_ALIASES = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@dev/(.*)$': '<rootDir>/dev/$1',
  '^@test/(.*)$': '<rootDir>/test/$1',
};
const ROOTS = ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'];

/** Runs `*.test.tsx` and the adapter tests under one platform's React Native preset. */
function createNativeProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [allowlistPattern, ...otherIgnorePatterns] = preset.transformIgnorePatterns;
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ROOTS,
    testMatch: ['**/*.test.tsx', '<rootDir>/src/platform/**/*.test.ts'],
    testEnvironment: '<rootDir>/test/environments/native-environment.js',
    resolver: 'react-native-reanimated/jest/resolver.js',
    moduleNameMapper: PATH_ALIASES,
    transform: { '\\.mjs$': preset.transform[SCRIPT_PATTERN] },
    transformIgnorePatterns: [
      allowlistPattern.replace('(?!(', `(?!(${ESM_PACKAGES}|`),
      ...otherIgnorePatterns,
    ],
    setupFiles: ['@shopify/react-native-skia/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/environments/native-setup.ts'],
  };
}

/** Runs `*.test.ts`, the pure logic, once in plain Node. */
const logicProject = {
  displayName: 'logic',
  roots: ROOTS,
  testMatch: ['**/*.test.ts'],
  testPathIgnorePatterns: ['<rootDir>/src/platform/'],
  testEnvironment: '<rootDir>/test/environments/node-environment.js',
  moduleNameMapper: PATH_ALIASES,
  transform: { [SCRIPT_PATTERN]: require('jest-expo/ios/jest-preset').transform[SCRIPT_PATTERN] },
};

module.exports = {
  projects: [logicProject, createNativeProject('ios'), createNativeProject('android')],
  // The first whole-app test of a run transforms React Native and every route.
  testTimeout: 180_000,
};
