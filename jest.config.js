const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper,
    setupFilesAfterEnv: ['<rootDir>/test/helpers/setup.ts'],
    testMatch: ['<rootDir>/test/**/*.test.ts?(x)'],
    testPathIgnorePatterns: ['<rootDir>/test/build/'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createPhoneProject('ios'),
    createPhoneProject('android'),
    // Checks of content, generated files and native configuration, which need no phone runtime.
    { displayName: 'build', moduleNameMapper, testMatch: ['<rootDir>/test/build/**/*.test.ts'] },
  ],
};
