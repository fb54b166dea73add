// Metro compiles every file again for each platform, but only assets and uses of `Platform.OS` and
// `Platform.select` come out differently. The rest are kept in SHARED_TRANSFORMS for the next.
const { FileStore, stableHash } = require('metro-cache');
const worker = require('metro-transform-worker');

const store = new FileStore({ root: String(process.env.SHARED_TRANSFORMS) });

/** @param {string} source */
const mayReadPlatform = (source) => /Platform/.test(source) && /\.(OS|select)\b/.test(source);

/** @type {typeof worker.transform} */
async function transform(config, root, file, contents, options) {
  const compile = () => worker.transform(config, root, file, contents, options);
  if (options.type === 'asset' || mayReadPlatform(contents.toString())) return compile();
  const key = stableHash([file, { ...options, platform: null }]);
  const shared = await store.get(key);
  if (shared) return shared;
  const compiled = await compile();
  await store.set(key, compiled);
  return compiled;
}

module.exports = { ...worker, transform };
