import { once } from 'node:events';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { freePort } from './freePort.mjs';
import { startProgram } from './program.mjs';

/** A throwaway Redis on a free loopback port. It keeps nothing through a restart. */
export async function startRedis() {
  const port = await freePort();
  const command = ['redis-server', '--port', `${port}`, '--bind', '127.0.0.1', '--save', ''];
  async function isReady() {
    const socket = connect(port, '127.0.0.1');
    await once(socket, 'connect');
    return socket.destroy();
  }
  const launch = () => startProgram(command, { isReady, cwd: tmpdir() });

  let program = await launch();
  return {
    url: `redis://127.0.0.1:${port}`,
    start: async () => void (program = await launch()),
    crash: () => program.stop(),
    /** Leaves its connections open and silent, as a broken network would. */
    freeze: () => program.child.kill('SIGSTOP'),
    thaw: () => program.child.kill('SIGCONT'),
  };
}
