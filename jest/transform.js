// babel-jest, with one cache for both platforms: they are compiled alike.
const babel = require('babel-jest').createTransformer();

module.exports = {
  ...babel,
  getCacheKey: (source, file, options) =>
    babel.getCacheKey(source, file, { ...options, configString: '' }),
};
