import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
}

export const signInCodeIn = (mail?: { text: string }) => mail?.text.match(/\b\d{6}\b/)?.[0];

/** An SMTP server on loopback that keeps what it is sent. */
export async function startInbox(onMail?: (mail: ReceivedMail) => void) {
  const mails: ReceivedMail[] = [];
  let down = false;

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (_session, answer) => answer(down ? new Error('Service not available') : null),
    async onData(stream, session, answer) {
      const whole = await buffer(stream).catch(answer);
      if (!whole) return;
      const { subject = '', text = '' } = await PostalMime.parse(whole);
      for (const { address } of session.envelope.rcptTo) {
        const mail = { to: address.toLowerCase(), subject, text };
        mails.push(mail);
        onMail?.(mail);
      }
      answer();
    },
  });
  // A client that is killed in mid-mail resets its connection, which is no fault of the inbox.
  smtp.on('error', () => undefined);
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    mails,
    newestFor: (to: string) => mails.findLast((mail) => mail.to === to.trim().toLowerCase()),
    setDown(isDown: boolean) {
      down = isDown;
    },
    stop: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}
