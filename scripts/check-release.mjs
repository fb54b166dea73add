// `npm run check:release`: the slow checks that a release needs beyond `.ci/run`.
import { ensureBuilt, ensureInstalled } from './setup/project.mjs';
import { run } from './setup/run.mjs';

ensureInstalled();
ensureBuilt();
run('npm run --silent test:faults');
run('npm run --silent test:package');
run('npm run --silent bench -- --size 2000');
