// `npm test`: installs whatever is missing, then runs checks that need no other server. With --full
// it needs PostgreSQL, and runs all the browser tests but the `@thorough` ones.
import { parseArgs } from 'node:util';
import { ensureChromium, ensureFfmpeg } from './setup/programs.mjs';
import { ensureBuilt, ensureInstalled } from './setup/project.mjs';
import { runSideBySide } from './setup/sideBySide.mjs';

const STATIC = ['check:types', 'lint', 'check:format', 'check:generated', 'check:unused'];
/** Runs no test. With an empty cache, each of Jest's workers would compile the whole app itself. */
const COMPILE_APP = 'test:app -- jest/App.test.js --selectProjects ios --testNamePattern "^$"';
const QUICK = ['test:app', 'test:server', 'test:browser -- e2e/journey.spec.js'];
const FULL = ['test:app', 'test:server -- --postgres', 'test:browser -- --grep-invert @thorough'];

const { values } = parseArgs({ options: { full: { type: 'boolean' } } });
const script = (/** @type {string} */ name) => `npm run --silent ${name}`;

ensureInstalled();
ensureChromium();
ensureFfmpeg();
ensureBuilt();
await runSideBySide([COMPILE_APP, ...STATIC].map(script));
// Each suite can use every core, and a second one uses them while the first waits.
await runSideBySide((values.full ? FULL : QUICK).map(script), 2);
