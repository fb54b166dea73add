// `npm test`: installs whatever is missing, then runs every check that needs no other server.
import { ensureChromium, ensureFfmpeg } from './setup/programs.mjs';
import { ensureBuilt, ensureInstalled } from './setup/project.mjs';
import { run } from './setup/run.mjs';

ensureInstalled();
ensureChromium();
ensureFfmpeg();
ensureBuilt();
for (const check of [
  'lint',
  'check:format',
  'check:generated',
  'check:types',
  'test:server',
  'test:app',
  'test:browser',
]) {
  run(`npm run --silent ${check}`);
}
