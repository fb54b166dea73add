// Babel for Jest, with one cache for both platforms: they are compiled alike. Giving their projects
// one `id` would share Jest's own cache, but also its resolver, and both would run as one platform.
const { createHash } = require('node:crypto');
const { existsSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { transformSync } = require('@babel/core');

const hash = (...parts) => createHash('sha1').update(parts.join('\n')).digest('hex');
// babel-jest would load Babel's settings again for the key of every file that any test imports.
const SETTINGS = hash(
  ...[__filename, '../babel.config.js', '../package-lock.json'].map((file) =>
    readFileSync(path.resolve(__dirname, file)),
  ),
);

function compile(source, filename) {
  const { code, map } = transformSync(source, {
    filename,
    presets: ['jest'],
    compact: false,
    inputSourceMap: false,
    sourceMaps: !filename.includes('node_modules'),
  });
  return { code, map };
}

const getCacheKey = (source, file) => hash(SETTINGS, file, source);

function compileOnce(source, file, { config }) {
  const shared = path.join(config.cacheDirectory, getCacheKey(source, file));
  if (existsSync(shared)) return JSON.parse(readFileSync(shared, 'utf8'));
  const compiled = compile(source, file);
  const draft = `${shared}.${process.pid}`;
  writeFileSync(draft, JSON.stringify(compiled));
  renameSync(draft, shared);
  return compiled;
}

module.exports = { getCacheKey, process: compileOnce };
