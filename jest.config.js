const UI_DIRECTORIES = [
  'src/screens',
  'src/components',
  'src/navigation',
  'src/platform',
  'src/data/hooks',
  'dev',
].map(directory => `<rootDir>/${directory}/`);
const ES_MODULE_PACKAGES = [
  'react-native',
  '@exodus',
  '@invertase',
  '@react-native',
  '@react-navigation',
  '@sayem314',
  '@shopify',
  'd3-',
  'internmap',
  'lucide-react-native',
  'standard-navigation',
  'uuid',
];

const commonConfig = {
  fakeTimers: {now: new Date('2027-01-09T17:00').getTime()},
  setupFilesAfterEnv: ['<rootDir>/test/setupClock.js', '<rootDir>/test/setupConsole.js'],
  roots: ['src', 'dev', 'test', 'scripts'].map(directory => `<rootDir>/${directory}`),
  transform: {'\\.m?js$': 'babel-jest'},
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`],
};

/** Tests of modules that do not import React Native run once, in plain Node. */
const logicProject = {
  ...commonConfig,
  displayName: 'logic',
  testPathIgnorePatterns: UI_DIRECTORIES,
};

const createPlatformProject = platform => ({
  ...commonConfig,
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: {defaultPlatform: platform, platforms: [platform, 'native']},
  testMatch: UI_DIRECTORIES.map(directory => `${directory}**/*.test.js`),
  testPathIgnorePatterns: [platform === 'ios' ? '\\.android\\.test\\.js$' : '\\.ios\\.test\\.js$'],
  testEnvironment: '<rootDir>/test/environment.js',
  resolver: '<rootDir>/test/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/react-native-skia/jestSetup.js'],
  setupFilesAfterEnv: [...commonConfig.setupFilesAfterEnv, '<rootDir>/test/setup.js'],
});

module.exports = {
  projects: [logicProject, ...['ios', 'android'].map(createPlatformProject)],
  testTimeout: 60000,
};
