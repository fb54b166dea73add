const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const NOT_THE_APP = ['.data', 'bench', 'coverage', 'dist', 'e2e', 'server', 'test-results'];

/** @param {string} folder */
function everythingIn(folder) {
  const prefix = path.join(__dirname, folder, path.sep);
  return new RegExp(`^${prefix.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')}`);
}

/** Metro would bundle and run both the CommonJS and the ES module build of each of these. */
const TWO_BUILDS = /^(@reduxjs\/toolkit|react-hook-form)$/;

/** @type {import('metro-resolver').CustomResolver} */
const resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    TWO_BUILDS.test(name) ? { ...context, isESMImport: true } : context,
    name,
    platform,
  );

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList: NOT_THE_APP.map(everythingIn), resolveRequest },
});
