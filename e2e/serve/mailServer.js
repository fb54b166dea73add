import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { freePort } from '../../scripts/services/freePort.mjs';

/** A real SMTP server on loopback that wants a password and keeps each address's latest code. */
export async function startMailServer() {
  const port = await freePort();
  const password = 'p@ss/word';
  const codes = new Map();
  let server;

  async function start() {
    server = new SMTPServer({
      allowInsecureAuth: true,
      disabledCommands: ['STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 1,
      onAuth: (given, _session, done) =>
        given.password === password ? done(null, { user: 'app' }) : done(new Error('Refused')),
      async onData(stream, { envelope }, done) {
        const [code] = /^\d{6,}/.exec((await simpleParser(stream)).subject) ?? [];
        if (code) codes.set(envelope.rcptTo[0].address, code);
        done();
      },
    });
    // A killed client resets its connection.
    server.on('error', () => {});
    await once(server.listen(port, '127.0.0.1'), 'listening');
  }

  await start();
  return {
    url: `smtp://app:${encodeURIComponent(password)}@127.0.0.1:${port}`,
    codes,
    start,
    crash: () => new Promise((resolve) => server.close(resolve)),
  };
}
