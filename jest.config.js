const { createHash } = require('node:crypto');
const { readFileSync, readdirSync } = require('node:fs');
const { availableParallelism, tmpdir } = require('node:os');
const path = require('node:path');

/** Packages that ship ES modules, JSX, Flow or TypeScript. */
const UNCOMPILED = [
  '(@[^/]+/)?[^/]*react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  '@shopify/flash-list',
  'immer',
  'react-redux',
  'standard-navigation',
  'thumbhash',
  'uuid',
];

const checkout = createHash('sha256').update(__dirname).digest('hex').slice(0, 12);
const cacheDirectory = path.join(tmpdir(), `gift-dating-jest-${checkout}`);

const ROOTS = ['src', 'jest'];
const NAMES_A_PLATFORM = /\bPlatform\b|[Aa]ndroid|[bB]ackButton|pressBack/;
const DEPENDS_ON_PLATFORM = /Platform\.select|Platform\.OS [!=]== '(ios|android)'|useHardwareBack/;

/** @param {string} folder */
const filesIn = (folder) =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.js'))
    .map((file) => path.join(folder, file));

/**
 * A screen's test is slow, and runs as Android too only if it or the screen depends on the platform.
 * @param {string} test
 */
function runsAsIosOnly(test) {
  const read = (/** @type {string} */ file) => readFileSync(file, 'utf8');
  if (test.endsWith('.android.test.js') || !/\bsetUpServer\(/.test(read(test))) return false;
  const sources = filesIn(path.dirname(test)).filter((file) => !/\.(test|web)\.js$/.test(file));
  return (
    !NAMES_A_PLATFORM.test(read(test)) &&
    !sources.map(read).some((text) => DEPENDS_ON_PLATFORM.test(text))
  );
}

const iosOnly = ROOTS.flatMap((root) => filesIn(path.join(__dirname, root)))
  .filter((file) => file.endsWith('.test.js') && runsAsIosOnly(file))
  .map((file) => `^${file.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')}$`);

/**
 * @param {'ios' | 'android'} platform
 * @returns {import('jest').Config}
 */
const project = (platform) => ({
  displayName: platform,
  globals: { PROJECT_PLATFORM: platform },
  preset: '@react-native/jest-preset',
  cacheDirectory,
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  roots: ROOTS.map((root) => `<rootDir>/${root}`),
  testMatch: ['**/*.test.js'],
  // A file named *.ios.test.js or *.android.test.js runs as that platform only.
  testPathIgnorePatterns:
    platform === 'ios' ? ['\\.android\\.test\\.js$'] : ['\\.ios\\.test\\.js$', ...iosOnly],
  // A global costs a call out of the sandbox each time that it is read, and React reads these most.
  sandboxInjectedGlobals: ['Array', 'Error', 'Map', 'Math', 'Object', 'Set', 'String', 'Symbol'],
  resolver: '<rootDir>/jest/resolver.js',
  moduleNameMapper: {
    // Metro follows Socket.IO's `browser` field to the transports that phones use; Jest does not.
    '^(\\..*/(?:globals|polling-xhr|websocket))\\.node\\.js$': '$1.js',
  },
  transform: {
    '^.+\\.(js|ts|tsx)$': '<rootDir>/jest/transform.js',
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [`node_modules/(?!(${UNCOMPILED.join('|')})/)`],
  setupFiles: ['<rootDir>/jest/installFakes.js'],
  setupFilesAfterEnv: ['<rootDir>/jest/resetFakes.js'],
});

module.exports = {
  projects: [project('ios'), project('android')],
  cacheDirectory,
  globalSetup: '<rootDir>/jest/startDemoHost.js',
  // One more than the cores, since a test often waits for a timer.
  maxWorkers: Math.min(availableParallelism() + 1, 6),
  // The first test of a file also pays for compiling the parts of React Native that it renders.
  testTimeout: 60_000,
};
