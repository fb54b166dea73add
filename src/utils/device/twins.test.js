import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const exportsOf = (file) =>
  readFileSync(join(__dirname, file), 'utf8')
    .match(/(?<=^export (?:const|function|async function) )\w+/gm)
    .sort();

const twins = readdirSync(__dirname).filter((file) => file.endsWith('.web.js'));

test.each(twins)('%s exports what the phones’ version does', (twin) => {
  expect(exportsOf(twin)).toEqual(exportsOf(twin.replace('.web.js', '.js')));
});
