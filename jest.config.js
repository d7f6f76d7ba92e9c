const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };

const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
];

function createNodeProject(name) {
  return {
    displayName: name,
    testEnvironment: 'node',
    testMatch: [`<rootDir>/test/${name}/**/*.test.ts`],
    modulePathIgnorePatterns: ['<rootDir>/build/'],
    moduleNameMapper,
  };
}

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/native/**/*.test.{ts,tsx}'],
    modulePathIgnorePatterns: ['<rootDir>/build/'],
    setupFilesAfterEnv: ['<rootDir>/test/support/native-setup.js'],
    transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
    moduleNameMapper,
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    createNodeProject('unit'),
    createNodeProject('runtime'),
    createNodeProject('release'),
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
