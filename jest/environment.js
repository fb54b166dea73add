// Jest loads this once for each worker, outside the tests' sandbox, so the host outlives each file.
const { fork } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');
const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

let host;

async function askDemoHost(command, env) {
  if (!host?.connected) {
    host = fork(path.join(__dirname, 'demoHost.mjs'), { execArgv: [] });
    host.on('exit', (code) => host.emit('message', { error: `The demo host ended with ${code}` }));
    host.unref();
  }
  host.channel.ref();
  host.send({ command, env });
  const [{ result, error }] = await once(host, 'message');
  host.channel?.unref();
  if (error) throw new Error(error);
  return result;
}

module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.askDemoHost = askDemoHost;
  }
};
