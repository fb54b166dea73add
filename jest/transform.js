// babel-jest, with one cache for both platforms: they are compiled alike. Giving their projects one
// `id` would share Jest's own cache, but also its resolver, and both would run as one platform.
const { existsSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const babel = require('babel-jest').createTransformer();

const getCacheKey = (source, file, options) =>
  babel.getCacheKey(source, file, { ...options, configString: '' });

function compileOnce(source, file, options) {
  const shared = path.join(options.config.cacheDirectory, getCacheKey(source, file, options));
  if (existsSync(shared)) return JSON.parse(readFileSync(shared, 'utf8'));
  const compiled = babel.process(source, file, options);
  const draft = `${shared}.${process.pid}`;
  writeFileSync(draft, JSON.stringify(compiled));
  renameSync(draft, shared);
  return compiled;
}

module.exports = { canInstrument: true, getCacheKey, process: compileOnce };
