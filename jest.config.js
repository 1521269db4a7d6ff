const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@expo',
  'expo',
  '@gorhom',
  '@rn-primitives',
  '@shopify',
  'standard-navigation',
  'mime',
  'pretendard-std',
];

function defineProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    testPathIgnorePatterns: [platform === 'ios' ? '.android.test' : '.ios.test'],
    roots: ['app', 'canvas', 'components', 'features', 'lib', 'testing'].map(
      (directory) => `<rootDir>/${directory}`,
    ),
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
      '^axios$': require.resolve('axios'),
      // Metro bundles this source. In the CommonJS build, Babel finds no gestures to make worklets of.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/@react-native/babel-preset/',
      '/plugin/',
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  // Plain TypeScript behaves the same on both platforms, so only component tests run twice.
  projects: [
    defineProject('ios', ['**/*.test.ts?(x)']),
    defineProject('android', ['**/*.test.tsx']),
  ],
};
