import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { ReceivedMail } from '../protocol';

export interface Mailbox {
  smtpUrl: string;
  /** Oldest first. */
  received: ReceivedMail[];
  addRoutes: (app: FastifyInstance) => void;
  close: () => Promise<void>;
}

/** A real SMTP server on this machine that keeps what it is sent. */
export async function openMailbox(port = 0): Promise<Mailbox> {
  const received: ReceivedMail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of envelope.rcptTo) received.push({ to: address, subject, text });
        done();
      }, done);
    },
  });
  const listener = smtp.listen(port, '127.0.0.1');
  await once(listener, 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    received,
    addRoutes: (app) => app.get('/dev/mail', () => received),
    close: () => new Promise((resolve) => smtp.close(() => resolve())),
  };
}
