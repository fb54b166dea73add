// `npm test`: installs whatever is missing, then runs checks that need no other server. With --full
// it needs PostgreSQL, and runs all the browser tests but the `@thorough` ones.
import { parseArgs } from 'node:util';
import { ensureChromium, ensureFfmpeg } from './setup/programs.mjs';
import { ensureBuilt, ensureInstalled } from './setup/project.mjs';
import { run } from './setup/run.mjs';
import { runSideBySide } from './setup/sideBySide.mjs';

const QUICK = ['test:server', 'test:app', 'test:browser -- e2e/journey.spec.js'];
const FULL = ['test:server -- --postgres', 'test:app', 'test:browser -- --grep-invert @thorough'];

const { values } = parseArgs({ options: { full: { type: 'boolean' } } });
const script = (/** @type {string} */ name) => `npm run --silent ${name}`;

ensureInstalled();
ensureChromium();
ensureFfmpeg();
ensureBuilt();
await runSideBySide(
  ['check:types', 'lint', 'check:format', 'check:generated', 'check:unused'].map(script),
);
// Each of these uses every core by itself.
for (const suite of values.full ? FULL : QUICK) run(script(suite));
