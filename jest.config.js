const { createHash } = require('node:crypto');
const { tmpdir } = require('node:os');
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
  'uuid',
];

const checkout = createHash('sha256').update(__dirname).digest('hex').slice(0, 12);
const cacheDirectory = path.join(tmpdir(), `gift-dating-jest-${checkout}`);

/**
 * @param {'ios' | 'android'} platform
 * @returns {import('jest').Config}
 */
const project = (platform) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  cacheDirectory,
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  roots: ['<rootDir>/src', '<rootDir>/jest'],
  testMatch: ['**/*.test.js'],
  // A file named *.ios.test.js or *.android.test.js runs as that platform only.
  testPathIgnorePatterns: [`\\.${platform === 'ios' ? 'android' : 'ios'}\\.test\\.js$`],
  resolver: 'react-native-reanimated/jest/resolver',
  moduleNameMapper: {
    // Metro follows Socket.IO's `browser` field to the transports that phones use; Jest does not.
    '^(\\..*/(?:globals|polling-xhr|websocket))\\.node\\.js$': '$1.js',
  },
  transform: { '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js' },
  transformIgnorePatterns: [`node_modules/(?!(${UNCOMPILED.join('|')})/)`],
  setupFiles: ['<rootDir>/jest/installFakes.js'],
  setupFilesAfterEnv: ['<rootDir>/jest/resetFakes.js'],
});

module.exports = {
  projects: [project('ios'), project('android')],
  cacheDirectory,
  // The first test of a file also pays for compiling the parts of React Native that it renders.
  testTimeout: 60_000,
};
