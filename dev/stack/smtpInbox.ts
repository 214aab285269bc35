import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { LOOPBACK_HOST } from './http';
import { waitUntil } from './waitUntil';

export interface ReceivedMail {
  recipient: string;
  subject: string;
  text: string;
  signInCode: string | null;
}

export interface SmtpInbox {
  /** The value for `SMTP_URL`. */
  url: string;
  messages: readonly ReceivedMail[];
  /** Waits for a message to `email` that no earlier call took, and returns its code. */
  takeSignInCode(email: string): Promise<string>;
  close(): Promise<void>;
}

export async function startSmtpInbox(onMail?: (mail: ReceivedMail) => void): Promise<SmtpInbox> {
  const messages: ReceivedMail[] = [];
  const takenMessages = new Set<ReceivedMail>();

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    // Milliseconds that `close` waits for the sender's pooled connections.
    closeTimeout: 1,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const signInCode = /\b\d{6}\b/.exec(text)?.[0] ?? null;
        for (const { address } of envelope.rcptTo) {
          const mail = { recipient: address, subject, text, signInCode };
          messages.push(mail);
          onMail?.(mail);
        }
        callback();
      }, callback);
    },
  });
  // A sender that is killed resets its connection, which smtp-server reports as a server error.
  server.on('error', () => {});
  const listener = server.listen(0, LOOPBACK_HOST);
  await once(listener, 'listening');

  return {
    url: `smtp://${LOOPBACK_HOST}:${(listener.address() as AddressInfo).port}`,
    messages,
    async takeSignInCode(email) {
      const mail = await waitUntil(`a message to ${email}`, () =>
        messages.find(
          (message) => message.recipient === email.toLowerCase() && !takenMessages.has(message),
        ),
      );
      takenMessages.add(mail);
      if (!mail.signInCode) throw new Error(`the message to ${email} holds no code: ${mail.text}`);
      return mail.signInCode;
    },
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
