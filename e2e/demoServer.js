import { fileURLToPath } from 'node:url';
import { runDemo } from './demoProcess.js';

const CLI = fileURLToPath(new URL('../server/cli.js', import.meta.url));

/** This checkout's demo, unless `command` names an installed copy. */
export const launchDemo = (options, command = [process.execPath, CLI], env = {}) =>
  runDemo(command, options, env);
