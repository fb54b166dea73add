import assert from 'node:assert/strict';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { createTransport } from 'nodemailer';
import { SMTPServer } from 'smtp-server';
import { UnconfirmedMail, smtpMail, smtpOptions } from './mail.js';

const received = [];
const server = new SMTPServer({
  authOptional: true,
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  closeTimeout: 1,
  onRcptTo: ({ address }, _session, done) =>
    done(address.startsWith('gone') ? new Error(`No mailbox ${address}`) : null),
  async onData(stream, { envelope }, done) {
    const mail = await text(stream);
    if (envelope.rcptTo[0].address.startsWith('slow')) return;
    received.push(mail);
    done();
  },
});
await once(server.listen(0, '127.0.0.1'), 'listening');
after(() => server.close());
const { port } = server.server.address();
const mail = smtpMail({ SMTP_URL: `smtp://127.0.0.1:${port}`, MAIL_FROM: 'hello@dating.example' });

test('a code is mailed through a relay on this machine', async () => {
  await mail.sendSignInCode('ada@example.com', '123456');
  assert.match(received.pop(), /To: ada@example.com[^]*Your sign-in code is 123456/);
});

test('a mail with an unsubscribe address has the one-click headers', async () => {
  const unsubscribeUrl = 'https://dating.example/unsubscribe?token=abc';
  await mail.send({ to: 'ada@example.com', subject: 'News', text: 'Hello', unsubscribeUrl });
  const sent = received.pop();
  assert.ok(sent.includes(`List-Unsubscribe: <${unsubscribeUrl}>`), sent);
  assert.ok(sent.includes('List-Unsubscribe-Post: List-Unsubscribe=One-Click'), sent);
});

test('a remote host that offers no TLS gets no mail, unless that is allowed', async () => {
  const sendAsIfRemote = (SMTP_ALLOW_CLEAR_TEXT) => {
    const options = smtpOptions({ SMTP_URL: `smtp://mail.example:${port}`, SMTP_ALLOW_CLEAR_TEXT });
    const letter = { from: 'a@example.com', to: 'b@example.com', text: 'Hello' };
    return createTransport({ ...options, host: '127.0.0.1' }).sendMail(letter);
  };
  await assert.rejects(sendAsIfRemote(false), { code: 'ETLS' });
  assert.equal(received.length, 0);
  await sendAsIfRemote(true);
  assert.equal(received.length, 1);
});

test("a refusal's error does not quote the address", async () => {
  await assert.rejects(mail.sendSignInCode('gone@example.com', '123456'), {
    message: 'SMTP failed at RCPT TO: EENVELOPE 550',
  });
});

test('a mail that was taken but not acknowledged in time is told from one that never left', async () => {
  await assert.rejects(mail.sendSignInCode('slow@example.com', '123456'), UnconfirmedMail);
  await new Promise((resolve) => server.close(resolve));
  await assert.rejects(
    mail.sendSignInCode('ada@example.com', '123456'),
    (error) => !(error instanceof UnconfirmedMail),
  );
});
