import { createTransport } from 'nodemailer';
import type { Mailer } from './mailer';

// Shorter than the app's 15 s, so that the user hears of a mail fault and not of being offline.
const TIMEOUT_MS = 6000;

export function createSmtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send(mail) {
      await transport.sendMail({ from, ...mail });
    },
  };
}
