import { Readable } from 'node:stream';
import { createTransport } from 'nodemailer';
import { CODE_MINUTES } from '../../src/common/rules/index.js';
import {
  flagSetting,
  isLoopback,
  mustBe,
  textSetting,
  urlSetting,
} from '../platform/settingTypes.js';

const TIMEOUT_MS = 8000;

/** The mail server was handed a mail and then fell silent, so the mail may well arrive. */
export class UnconfirmedMail extends Error {}

export const MAIL_SETTINGS = {
  SMTP_URL: urlSetting(['smtp:', 'smtps:']),
  SMTP_ALLOW_CLEAR_TEXT: flagSetting(false),
  MAIL_FROM: textSetting(
    mustBe((from) => /\S@\S/.test(from), 'an address, such as "Name <hello@example.com>"'),
  ),
};

/**
 * A code is as good as a password, so mail leaves this machine only encrypted, unless the operator
 * says otherwise.
 * @param {{ SMTP_URL: string, SMTP_ALLOW_CLEAR_TEXT: boolean }} settings
 */
export function smtpOptions({ SMTP_URL, SMTP_ALLOW_CLEAR_TEXT }) {
  const { protocol, hostname, port, username, password } = new URL(SMTP_URL);
  const isLocal = isLoopback(hostname);
  return {
    host: hostname.replace(/^\[|\]$/g, ''),
    port: Number(port) || (protocol === 'smtps:' ? 465 : 587),
    secure: protocol === 'smtps:',
    requireTLS: !isLocal && !SMTP_ALLOW_CLEAR_TEXT,
    // A local relay rarely has a certificate for "localhost".
    ignoreTLS: isLocal,
    ...(username && {
      auth: { user: decodeURIComponent(username), pass: decodeURIComponent(password) },
    }),
    dnsTimeout: TIMEOUT_MS,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  };
}

/**
 * @param {Parameters<typeof smtpOptions>[0] & { MAIL_FROM: string }} settings
 * @returns {import('./types.js').Mail & { check: () => Promise<unknown> }}
 */
export function smtpMail(settings) {
  const transport = createTransport(smtpOptions(settings));

  /** @param {import('./types.js').PlainMail} mail */
  async function send({ to, subject, text, unsubscribeUrl }) {
    // Nodemailer reads a stream only once it has connected and logged in.
    const body = Readable.from([text], { objectMode: false });
    const mail = {
      from: settings.MAIL_FROM,
      to: { name: '', address: to },
      subject,
      text: body,
      textEncoding: /** @type {const} */ ('quoted-printable'),
      // RFC 8058's one-click unsubscribe.
      ...(unsubscribeUrl && {
        list: { unsubscribe: unsubscribeUrl },
        headers: { 'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click' },
      }),
    };
    await transport.sendMail(mail).catch(({ code: kind, command, responseCode = '' }) => {
      // A mail server's own words may quote the address or the subject, and errors are logged.
      const message = `SMTP failed at ${command}: ${kind} ${responseCode}`.trim();
      throw body.readableDidRead && !responseCode
        ? new UnconfirmedMail(message)
        : new Error(message);
    });
  }

  /** @type {(what: string) => (to: string, code: string) => Promise<void>} */
  const sendCode = (what) => (to, code) =>
    send({
      to,
      subject: `${code} is your Gift Based Dating code`,
      text: [
        `Your ${what} is ${code}. It works once, for ${CODE_MINUTES} minutes.`,
        'If you did not ask for it, you can ignore this message.',
      ].join('\n\n'),
    });

  return {
    check: () => transport.verify(),
    send,
    sendSignInCode: sendCode('sign-in code'),
    sendEmailChangeCode: sendCode('code to move your account to this address'),
  };
}
