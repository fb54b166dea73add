import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { TEST_SETTINGS } from './testSettings.js';

const CLI = fileURLToPath(new URL('../server/cli.js', import.meta.url));

/** The real demo in a process of its own: this checkout's, unless `command` names an installed copy. */
export async function launchDemo(options, command = [process.execPath, CLI], env = {}) {
  const [program, ...args] = [...command, 'demo', '--port', '0', ...options];
  const child = spawn(program, args, {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: { ...process.env, ...TEST_SETTINGS, ...env },
  });
  const exited = once(child, 'exit');
  const url = await new Promise((resolve, reject) => {
    exited.then(() => reject(new Error('The demo did not start')));
    createInterface({ input: child.stdout }).on('line', (line) => {
      const [, address] = /ready at (\S+)/.exec(line) ?? [];
      if (address) resolve(address);
      else if (line.startsWith('{')) console.error(line);
    });
  });
  return {
    url,
    async stop() {
      child.kill();
      await exited;
    },
  };
}
