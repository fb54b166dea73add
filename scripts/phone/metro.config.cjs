module.exports = {
  ...require('../../metro.config.js'),
  transformerPath: require.resolve('./sharedTransformer.cjs'),
};
