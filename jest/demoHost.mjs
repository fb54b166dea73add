// Starts and stops a demo server for each test file. They share this process, so the server's code
// is loaded and compiled once, but each has its own database, clock and inbox.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Fastify from 'fastify';
import { providerKeys } from '../e2e/providerKeys.mjs';
import { startDemo } from '../server/demo/startDemo.js';
import { createTestDatabase, reuseDatabases } from '../server/testing/database.js';

/** By port. */
const servers = new Map();

const COMMANDS = {
  /** With the `port` of a stopped server, it starts that one again with its data. */
  async start({ port = 0, env, minutesAhead = 0, providerKey }) {
    if (providerKey) providerKeys.push(providerKey);
    const { database, data } = servers.get(port) ?? {
      database: await createTestDatabase({ purpose: 'demo' }),
      data: await mkdtemp(join(tmpdir(), 'gift-dating-server-')),
    };
    const options = { port, host: '127.0.0.1', data, empty: true, db: database.db };
    const demo = await startDemo(options, { ...process.env, ...env });
    demo.app.context.clock.realNow = () => new Date(Date.now() + minutesAhead * 60_000);
    servers.set(demo.port, { database, data, demo });
    return { port: demo.port };
  },

  async stop({ port }) {
    const server = servers.get(port);
    await server.demo?.close();
    delete server.demo;
    return {};
  },

  async remove({ port }) {
    const { database, data } = servers.get(port);
    await COMMANDS.stop({ port });
    servers.delete(port);
    await Promise.all([database.close(), rm(data, { recursive: true })]);
    return {};
  },
};

reuseDatabases();
const host = Fastify().post('/:command', ({ params, body }) => COMMANDS[params.command](body));
process.on('disconnect', () => process.exit());
process.send(await host.listen({ host: '127.0.0.1', port: 0 }));
