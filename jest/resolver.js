// Reanimated's resolver. Jest would look every import up on disk again for each test file.
const resolve = require('react-native-reanimated/jest/resolver');

const found = new Map();

module.exports = (request, options) => {
  const { basedir, extensions, conditions } = options;
  if (!basedir.includes('node_modules')) return resolve(request, options);
  const key = [request, basedir, extensions, conditions].join('\n');
  if (!found.has(key)) found.set(key, resolve(request, options));
  return found.get(key);
};
