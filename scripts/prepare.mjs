// npm runs this after installing a checkout's dependencies, and again before packing it.
import { existsSync } from 'node:fs';
import { ensureBuilt } from './setup/project.mjs';
import { run } from './setup/run.mjs';

// The patches are for the phone's libraries, which a server's install does not have.
if (existsSync('node_modules/patch-package')) run('npx patch-package --error-on-fail');
ensureBuilt();
