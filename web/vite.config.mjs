import { readFile, readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { transformAsync } from '@babel/core';
import { defineConfig, normalizePath } from 'vite';
import { ICON_FONT, iconFont } from './iconFont.mjs';

const project = normalizePath(join(import.meta.dirname, '..'));
const outDir = join(project, 'dist/web');
const extensions = ['.web.js', '.web.mjs', '.mjs', '.js', '.json'];

/** Our source, and the libraries that ship JSX or worklets uncompiled. */
const needsBabel = (/** @type {string} */ id) =>
  id.endsWith('.js') &&
  (id.includes('/node_modules/')
    ? /\/node_modules\/react-native-(progress|reanimated|worklets)/.test(id)
    : id.startsWith(project));

/** The carousel ships compiled, with each worklet's source as text for phones: most of its size. */
const dropWorkletSources = {
  visitor: {
    /** @param {{ node: { id: { name?: string }, init: unknown } }} declaration */
    VariableDeclarator({ node }) {
      if (/^_worklet_\d+_init_data$/.test(node.id.name ?? '')) node.init = null;
    },
  },
};

/** @type {import('vite').Plugin} */
const reactNativeSource = {
  name: 'react-native-source',
  enforce: 'pre',
  async transform(source, id) {
    if (!needsBabel(id)) return null;
    if (
      id.includes('/node_modules/') &&
      !/['"]worklet['"]|_init_data|use[A-Z]\w+\(|<\/|\/>/.test(source)
    ) {
      return null;
    }
    const { code, map } = await transformAsync(source, {
      filename: id,
      babelrc: false,
      configFile: false,
      cwd: project,
      sourceMaps: true,
      presets: [['@babel/preset-react', { runtime: 'automatic' }]],
      // Without this plugin a gesture still fires, but nothing on screen follows it.
      plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }], dropWorkletSources],
    });
    return { code, map };
  },
};

/**
 * The server sends these copies to browsers that take them.
 * @type {import('vite').Plugin}
 */
const compressedCopies = {
  name: 'compressed-copies',
  async writeBundle() {
    const assets = join(outDir, 'assets');
    const names = (await readdir(assets)).filter((file) => /\.(js|css|svg|ttf)$/.test(file));
    await Promise.all(
      names.map(async (name) => {
        const contents = await readFile(join(assets, name));
        await writeFile(join(assets, `${name}.br`), await promisify(brotliCompress)(contents));
        await writeFile(join(assets, `${name}.gz`), await promisify(gzip)(contents));
      }),
    );
  },
};

export default defineConfig({
  root: import.meta.dirname,
  cacheDir: join(project, 'dist/.vite'),
  plugins: [iconFont, reactNativeSource, compressedCopies],
  define: { __DEV__: 'false', global: 'globalThis' },
  resolve: {
    extensions,
    alias: [
      { find: /^react-native$/, replacement: 'react-native-web' },
      { find: 'icon-font', replacement: ICON_FONT },
    ],
  },
  build: {
    outDir,
    emptyOutDir: true,
    // The server's content security policy admits files, not data URLs.
    assetsInlineLimit: 0,
    chunkSizeWarningLimit: 2000,
    rolldownOptions: { checks: { moduleLevelDirective: false, bundlerTimings: false } },
  },
});
