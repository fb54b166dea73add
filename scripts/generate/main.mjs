// `npm run generate` writes the generated type files. With --check it fails if one is stale.
import { readFileSync, writeFileSync } from 'node:fs';
import { format, resolveConfig } from 'prettier';
import { apiTypes } from './apiTypes.mjs';
import { tableTypes } from './tableTypes.mjs';

const FILES = [
  { path: 'src/common/rules/apiTypes.d.ts', from: "the routes' schemas", generate: apiTypes },
  { path: 'server/platform/database/tables.d.ts', from: 'the database', generate: tableTypes },
];

for (const { path, from, generate } of FILES) {
  const mark = `// Generated from ${from} by \`npm run generate\`. Do not edit.`;
  const options = { ...(await resolveConfig(path)), filepath: path };
  const text = await format(`${mark}\n\n${await generate()}`, options);
  if (!process.argv.includes('--check')) writeFileSync(path, text);
  else if (text !== readFileSync(path, 'utf8')) {
    console.error(`${path} is stale. Run: npm run generate`);
    process.exitCode = 1;
  }
}
