import { createTransport } from 'nodemailer';
import { CODE_MINUTES } from '../../src/common/rules/index.js';

const TIMEOUT_MS = 8000;

/**
 * @param {{ url: string, from: string }} settings
 * @returns {import('./types.js').Mail}
 */
export function smtpMail({ url, from }) {
  const transport = createTransport({
    url,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async sendSignInCode(email, code) {
      await transport.sendMail({
        from,
        to: { name: '', address: email },
        subject: `${code} is your Gift Dating code`,
        text: [
          `Your sign-in code is ${code}. It works once, for ${CODE_MINUTES} minutes.`,
          'If you did not ask for it, you can ignore this message.',
        ].join('\n\n'),
      });
    },
  };
}
