const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/**/*.test.tsx'],
  modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/.cache'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // The preset would follow tsconfig.json to the type declarations.
    '^toastify-react-native$': '<rootDir>/node_modules/toastify-react-native',
  },
  setupFilesAfterEnv: ['<rootDir>/tests/phone/setup.js'],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { presets: ['expo/internal/babel-preset'], caller: { name: 'metro', bundler: 'metro', platform } },
    ],
  },
  // These packages ship source that Node cannot run as it is.
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|standard-navigation|@shopify/flash-list|toastify-react-native|uuid))',
  ],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 60_000 };
