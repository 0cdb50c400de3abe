import { appPaths, type Notice } from '@hereabouts/contract';
import { outside } from '@hereabouts/mobile/src/core/outside';
import axios from 'axios';
import { format } from 'date-fns';
import type { ReactNode } from 'react';
import { tapNotification, useTray } from '../stand-ins/notifications';
import { Control, Note, Section } from './controls';

async function sendTestPush(): Promise<void> {
  const { push, serverUrl } = outside();
  const target = await push?.register();
  const notice: Notice = {
    kind: 'event_changed',
    title: 'A test notification',
    body: `Sent at ${format(new Date(), 'pp')}. It opens Plans.`,
    path: appPaths.plans,
  };
  await axios.post(`${serverUrl}/dev/push/${target?.token}`, notice);
}

/** The preview lists its notifications here. A phone shows them itself. */
export function PushSection(): ReactNode {
  const { shown, reminders } = useTray();

  return (
    <Section title="Notifications">
      <Control label="Send a test push" onPress={sendTestPush} />
      {shown.map((notification, index) => (
        <Control
          key={index}
          label={`${notification.title}\n${notification.body}`}
          onPress={() => tapNotification(notification)}
        />
      ))}
      {reminders.map(({ at, title, path }) => (
        <Note key={path}>
          Reminder on {format(at, 'MMM d, p')}: {title}
        </Note>
      ))}
    </Section>
  );
}
