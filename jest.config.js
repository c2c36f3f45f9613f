const sharedConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/server/'],
};

/** Component tests (`.test.tsx`) run once for each phone platform. */
function createPlatformProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/setup-native-mocks.ts'],
    testMatch: ['<rootDir>/**/*.test.tsx'],
  };
}

module.exports = {
  // The first render of the router transforms every route.
  testTimeout: 180_000,
  projects: [
    { ...sharedConfig, displayName: 'logic', testMatch: ['<rootDir>/**/*.test.ts'] },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
