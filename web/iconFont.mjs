import { mkdirSync, readFileSync, readdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import subsetFont from 'subset-font';

const project = join(import.meta.dirname, '..');
const ionicons = join(project, 'node_modules/@react-native-vector-icons/ionicons');

export const ICON_FONT = join(project, 'dist/.vite/icons.woff2');

/** Every icon whose name is quoted anywhere in the app, filled and in outline. */
function usedGlyphs() {
  const source = readdirSync(join(project, 'src'), { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.js'))
    .map((file) => readFileSync(join(project, 'src', file), 'utf8'))
    .join();
  const quoted = new Set(source.match(/(?<=['"])[a-z-]+(?=['"])/g));
  const glyphs = JSON.parse(readFileSync(join(ionicons, 'glyphmaps/Ionicons.json'), 'utf8'));
  return Object.entries(glyphs)
    .filter(([name]) => quoted.has(name) || quoted.has(name.replace(/-outline$/, '')))
    .map(([, code]) => String.fromCodePoint(code))
    .join('');
}

/**
 * The whole icon font would take a second of a slow connection from the first photo.
 * @type {import('vite').Plugin}
 */
export const iconFont = {
  name: 'icon-font',
  async buildStart() {
    const font = readFileSync(join(ionicons, 'fonts/Ionicons.ttf'));
    mkdirSync(dirname(ICON_FONT), { recursive: true });
    writeFileSync(ICON_FONT, await subsetFont(font, usedGlyphs(), { targetFormat: 'woff2' }));
  },
};
