// `npm start`: installs and builds whatever is missing, then runs the demo with the given options.
import { ensureBuilt, ensureInstalled } from './setup/project.mjs';

ensureInstalled();
ensureBuilt();
process.argv.splice(2, 0, 'demo');
await import('../server/cli.js');
