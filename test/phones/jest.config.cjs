const path = require('node:path');
const expoPreset = require('jest-expo/jest-preset');

// Jest's workers inherit the zone, so that no test depends on the host's.
process.env.TZ = 'America/Chicago';
// The cache key of stylesTransformer.cjs.
process.env.JEST_RUN_ID = String(Date.now());

const SUPPORT = '<rootDir>/test/phones/support';
/** Tuesday 2 March 2027, 08:00 in Chicago. */
const START_TIME = Date.parse('2027-03-02T14:00:00Z');

/** `caller` holds what Metro tells Babel. Like Metro, this compiles `import()` to a `require`. */
const createBabelTransform = (caller, options) => [
  'babel-jest',
  {
    caller: { name: 'metro', bundler: 'jest', ...caller },
    plugins: ['@babel/plugin-transform-dynamic-import'],
    ...options,
  },
];

// No library has class names, and NativeWind's preset makes their compilation much slower.
const LIBRARY_BABEL_OPTIONS = {
  configFile: false,
  presets: ['babel-preset-expo'],
  inputSourceMap: false,
};

const createProject = (platform, testDirectories) => ({
  preset: `jest-expo/${platform}`,
  rootDir: path.resolve(__dirname, '../..'),
  roots: ['<rootDir>/test/phones'],
  testMatch: testDirectories.map((name) => `<rootDir>/test/phones/${name}/*.test.js`),
  transform: {
    'globals\\.css$': [`${SUPPORT}/stylesTransformer.cjs`, { platform }],
    '/node_modules/.+\\.m?[jt]sx?$': createBabelTransform(
      { platform, isNodeModule: true },
      LIBRARY_BABEL_OPTIONS,
    ),
    '\\.[jt]sx?$': createBabelTransform({ platform, supportsReactCompiler: true }),
  },
  transformIgnorePatterns: [
    // node-diff3 is published only as an ES module.
    ...expoPreset.transformIgnorePatterns.map((text) => text.replace('(?!(', '(?!(node-diff3|')),
    // These files are large, and already plain JavaScript.
    '/Renderer/implementations/|/expo/virtual/streams',
  ],
  moduleNameMapper: {
    'browser\\.css$': 'lodash/noop',
    '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src',
  },
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: [`${SUPPORT}/setup.js`],
  fakeTimers: { now: START_TIME, doNotFake: ['nextTick', 'queueMicrotask'] },
});

module.exports = {
  // The logic tests have no platform-specific code, so one project runs them.
  projects: [createProject('ios', ['flows', 'logic']), createProject('android', ['flows'])],
  // On two cores, the default is one worker.
  maxWorkers: 2,
  // With a cold cache, a file's first test includes compiling React Native.
  testTimeout: 300_000,
};
