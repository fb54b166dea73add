// Starts and stops demo servers for one Jest worker. They share this process, so the server's code
// is loaded once, but each has its own database, clock and inbox.
import { startDemo } from '../server/demo/startDemo.js';
import { createEmptyDatabase, reuseDatabases } from '../server/testing/database.js';

const OPTIONS = { port: 0, host: '127.0.0.1', data: ':memory:', empty: true };
let stop = async () => {};

const COMMANDS = {
  async start(env) {
    const { db, close } = await createEmptyDatabase();
    const demo = await startDemo({ ...OPTIONS, db }, { ...process.env, ...env });
    stop = () => demo.close().then(close);
    return `http://127.0.0.1:${demo.port}`;
  },
  stop: () => stop(),
};

reuseDatabases();
process.on('message', async ({ command, env }) => {
  await COMMANDS[command](env).then(
    (result) => process.send({ result }),
    (error) => process.send({ error: error.stack }),
  );
});
process.on('disconnect', () => process.exit());
