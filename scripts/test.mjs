// `npm test`: installs whatever is missing, then runs checks that need no other server. With --full
// it needs PostgreSQL, Redis and SeaweedFS, and runs all but what `npm run check:release` does.
import { availableParallelism, constants, setPriority } from 'node:os';
import { parseArgs } from 'node:util';
import { usePostgresForTests } from './services/postgres.mjs';
import { ensureChromium, ensureFfmpeg } from './setup/programs.mjs';
import { ensureBuilt, ensureInstalled } from './setup/project.mjs';
import { runSideBySide } from './setup/sideBySide.mjs';

const STATIC = ['check:types', 'check:generated', 'lint', 'check:format', 'check:unused'];
/** Runs no test. With an empty cache, each of Jest's workers would compile the whole app itself. */
const COMPILE_APP = 'test:app -- jest/App.test.js --selectProjects ios --testNamePattern "^$"';
/** A suite's usual spare worker only costs time while another suite runs beside it. */
const WORKERS = Math.min(availableParallelism(), 5);
const QUICK = [
  `test:app -- --maxWorkers ${WORKERS}`,
  'test:server',
  'test:browser -- e2e/journey.spec.js',
];
const FULL = [
  `test:browser -- --grep-invert @thorough --workers ${WORKERS}`,
  'test:serve',
  'check:phone',
  // Last, since these two take about as long, and keep both cores busy to the end.
  'test:server',
  'test:app',
];

const { values } = parseArgs({ options: { full: { type: 'boolean' } } });
const script = (/** @type {string} */ name) => `npm run --silent ${name}`;

ensureInstalled();
ensureChromium();
ensureFfmpeg();
ensureBuilt();
// The server runs ffmpeg at this priority, and tests at a higher one would starve it.
setPriority(constants.priority.PRIORITY_BELOW_NORMAL);
await runSideBySide([COMPILE_APP, ...STATIC].map(script));
if (values.full) await usePostgresForTests();
// Each suite can use every core, and a second one uses them while the first waits.
await runSideBySide((values.full ? FULL : QUICK).map(script), 2);
