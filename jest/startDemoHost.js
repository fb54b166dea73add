const { fork } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');

/** Jest's global setup. The host ends with Jest, and serves every run of its watch mode. */
module.exports = async () => {
  if (process.env.DEMO_HOST_URL) return;
  const host = fork(path.join(__dirname, 'demoHost.mjs'), { execArgv: [] });
  const ended = once(host, 'exit').then(() => Promise.reject(new Error('The demo host ended')));
  [process.env.DEMO_HOST_URL] = await Promise.race([once(host, 'message'), ended]);
  host.unref();
  host.channel.unref();
};
