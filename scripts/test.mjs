// `npm test`: installs whatever is missing, then runs every check that needs no other server.
import { ensureChromium, ensureFfmpeg } from './setup/programs.mjs';
import { ensureBuilt, ensureInstalled } from './setup/project.mjs';
import { run } from './setup/run.mjs';
import { runSideBySide } from './setup/sideBySide.mjs';

const script = (/** @type {string} */ name) => `npm run --silent ${name}`;

ensureInstalled();
ensureChromium();
ensureFfmpeg();
ensureBuilt();
await runSideBySide(
  ['check:types', 'lint', 'check:format', 'check:generated', 'check:unused'].map(script),
);
// Each of these uses every core by itself.
for (const suite of ['test:server', 'test:app', 'test:browser -- --grep-invert @thorough'])
  run(script(suite));
