import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

export const TEST_SETTINGS = { ADDRESS_REQUESTS_PER_MINUTE: '100000', CLASSIFY_PHOTOS: 'false' };

/** The real demo in a process of its own. Jest loads this too, so it cannot use `import.meta`. */
export async function runDemo(command, options, env) {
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
