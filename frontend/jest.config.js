const expoPreset = require('jest-expo/jest-preset');

const [untransformedPackages, ...otherIgnorePatterns] = expoPreset.transformIgnorePatterns;

function createProject(platform, testMatch) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  const [, babelOptions] = transform['\\.[jt]sx?$'];
  return {
    preset: `jest-expo/${platform}`,
    testMatch,
    resolver: 'react-native-worklets/jest/resolver',
    // The per-platform presets expect a Babel configuration file, which Metro does not need.
    transform: { '\\.[jt]sx?$': ['babel-jest', { ...babelOptions, presets: ['babel-preset-expo'] }] },
    transformIgnorePatterns: [
      untransformedPackages.replace('(?!(', '(?!(pretendard|'),
      ...otherIgnorePatterns,
    ],
    moduleNameMapper: {
      // The precompiled build lacks the worklet transform and logs an error for every gesture callback.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.ts'],
  };
}

module.exports = {
  testTimeout: 30_000,
  projects: [
    createProject('ios', ['<rootDir>/**/*.test.ts?(x)']),
    createProject('android', ['<rootDir>/src/services/**/*.test.ts?(x)']),
  ],
};
