import { outside } from '@hereabouts/mobile/src/core/outside';
import axios from 'axios';
import { type ReactNode, useEffect, useState } from 'react';
import type { ReceivedMail } from '../protocol';
import { Note, Section } from './controls';

const MAILS_SHOWN = 5;

export function MailboxSection(): ReactNode {
  const [mails, setMails] = useState<ReceivedMail[]>([]);
  useEffect(() => {
    void axios
      .get<ReceivedMail[]>(`${outside().serverUrl}/dev/mail`)
      .then(({ data }) => setMails(data.slice(-MAILS_SHOWN).reverse()));
  }, []);

  return (
    <Section title="Mailbox, newest first">
      {mails.length === 0 && <Note>No mail yet.</Note>}
      {mails.map(({ to, subject }, index) => (
        <Note key={index}>
          {to}: {subject}
        </Note>
      ))}
    </Section>
  );
}
