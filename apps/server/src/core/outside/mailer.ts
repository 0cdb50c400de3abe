import { createTransport } from 'nodemailer';
import type { Settings } from '../settings';

interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send: (mail: Mail) => Promise<void>;
}

// Well under the app's 15 s, so that sign-in can say that mail is down before the app gives up.
const SMTP_TIMEOUT_MS = 5000;

export function createSmtpMailer({ SMTP_URL, MAIL_FROM }: Settings): Mailer {
  const transport = createTransport({
    url: SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: 2 * SMTP_TIMEOUT_MS,
  });

  return {
    async send({ to, subject, text }) {
      await transport.sendMail({ from: MAIL_FROM, to: { name: '', address: to }, subject, text });
    },
  };
}
