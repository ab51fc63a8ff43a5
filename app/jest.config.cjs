const PUBLISHED_UNTRANSPILED =
  '(jest-)?react-native|@react-native|expo|@expo|@react-navigation|@gorhom|@shopify|uuid';

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/**/*.test.{js,jsx}'],
  // The simulation runs under node:test.
  testPathIgnorePatterns: ['<rootDir>/tests/simulation/'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
  transformIgnorePatterns: [`/node_modules/(?!(${PUBLISHED_UNTRANSPILED}))`],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 60_000 };
