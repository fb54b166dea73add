// `npm run check:release`: the slow checks that a release needs beyond `.ci/run`.
import { ensureChromium } from './setup/programs.mjs';
import { ensureBuilt, ensureInstalled } from './setup/project.mjs';
import { run } from './setup/run.mjs';

ensureInstalled();
ensureChromium();
ensureBuilt();
run('npm run --silent test:browser -- --grep @thorough');
run('npm run --silent test:faults');
run('npm run --silent test:package');
run('npm run --silent bench -- --size 2000');
