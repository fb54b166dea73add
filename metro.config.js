const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const NOT_THE_APP = ['.data', 'bench', 'coverage', 'dist', 'e2e', 'server', 'test-results'];

/** @param {string} folder */
function everythingIn(folder) {
  const prefix = path.join(__dirname, folder, path.sep);
  return new RegExp(`^${prefix.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')}`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList: NOT_THE_APP.map(everythingIn) },
});
