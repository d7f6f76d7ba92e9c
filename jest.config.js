const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
  '@ansi-tools/parser',
  'get-east-asian-width',
  'shlex',
  'stemmer',
];

const MODULE_OPTIONS = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/build/'],
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
    // React Native and its libraries ship these builds already compiled.
    'node_modules/.*/lib/commonjs/.*\\.js$',
    'node_modules/react-native/Libraries/Renderer/implementations/',
  ],
};

function createNodeProject(name) {
  return {
    displayName: name,
    testEnvironment: 'node',
    testMatch: [`<rootDir>/test/${name}/**/*.test.ts`],
    transform: { '\\.m?[jt]s$': '<rootDir>/test/support/esbuild-transformer.js' },
    ...MODULE_OPTIONS,
  };
}

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/native/**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/test/support/native-setup.js'],
    transform: {
      '\\.mjs$': 'babel-jest',
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          configFile: require.resolve('./test/support/babel.config.js'),
          caller: { name: 'metro', bundler: 'jest', platform },
        },
      ],
    },
    ...MODULE_OPTIONS,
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
