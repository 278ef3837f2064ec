const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@assets/(.*)$': '<rootDir>/assets/$1',
  '^@test/(.*)$': '<rootDir>/test/$1',
};

/** Packages that publish untranspiled Flow, JSX or ES modules. */
const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'nativewind',
  'standard-navigation',
];

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/setup/emptyModule.js',
      '\\.(txt|pdf|html)$': '<rootDir>/test/setup/emptyModule.js',
      // Metro resolves these to the source, the only build whose gesture callbacks become worklets.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
      '^react-native-gesture-handler/jest-utils$': 'react-native-gesture-handler/src/jestUtils',
      '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
      ...moduleNameMapper,
    },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/nativeModules.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  testTimeout: 60_000,
  // A worker's heap grows with each file that loads React Native, which slows garbage collection.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      moduleNameMapper,
      setupFilesAfterEnv: ['<rootDir>/test/setup/propertyTests.ts'],
    },
    createPlatformProject('android'),
    createPlatformProject('ios'),
  ],
};
