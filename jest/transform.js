// Babel for Jest, with one cache for both platforms: they are compiled alike. Giving their projects
// one `id` would share Jest's own cache, but also its resolver, and both would run as one platform.
const { createHash } = require('node:crypto');
const { existsSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { transformSync } = require('@babel/core');
const { presets, plugins } = require('../babel.config');

const hash = (...parts) => createHash('sha1').update(parts.join('\n')).digest('hex');
const SETTINGS = hash(
  ...[__filename, '../babel.config.js', '../package-lock.json'].map((file) =>
    readFileSync(path.resolve(__dirname, file)),
  ),
);

const withPresetOptions = (options) => ({
  configFile: false,
  babelrc: false,
  compact: false,
  plugins,
  presets: [...presets.map((preset) => [preset, options]), 'jest'],
});
// As on a phone, an import of the app or a library runs when it is first used.
const LAZY = withPresetOptions({ lazyImportExportTransform: () => true });
// The tests' helpers add their hooks on being imported.
const EAGER = withPresetOptions({});

function compile(source, filename) {
  const [folder] = path.relative(path.dirname(__dirname), filename).split(path.sep);
  const isLibrary = folder === 'node_modules';
  const isTest = folder === 'jest' || filename.endsWith('.test.js');
  const { code, map } = transformSync(source, {
    ...(isTest ? EAGER : LAZY),
    filename,
    inputSourceMap: false,
    sourceMaps: !isLibrary,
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
