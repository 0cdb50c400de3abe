import type { EventView } from '@hereabouts/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/button';
import { shortCount } from '../../components/count-badge';
import { goTo } from '../../core/routing/navigate';
import { space } from '../../core/theme';
import { dotted } from '../../core/words';
import { JoinButton } from './join-button';
import { NoteButton } from './note-button';
import { mainActionOf } from './standing';
import { useChangeFeedback } from './use-change-feedback';

/** Open chat, and for the host Requests, which takes the lead while someone is waiting. */
function InsiderButtons({ event }: { event: EventView }): ReactNode {
  const { id: eventId, conversationId, pendingRequestCount } = event;
  const hasRequests = pendingRequestCount > 0;

  return (
    <View style={styles.buttons}>
      {event.isHost && event.status === 'scheduled' && (
        <Button
          kind={hasRequests ? 'primary' : 'secondary'}
          label={dotted('Requests', hasRequests && shortCount(pendingRequestCount))}
          style={styles.button}
          onPress={() => goTo('Requests', { eventId })}
        />
      )}
      {conversationId && (
        <Button
          kind={hasRequests ? 'secondary' : 'primary'}
          icon="chatbubble"
          label="Open chat"
          style={styles.button}
          onPress={() => goTo('Chat', { conversationId })}
        />
      )}
    </View>
  );
}

/** The large button, the same on the map's card and on the detail. */
export function MainAction({ event }: { event: EventView }): ReactNode {
  useChangeFeedback(event);

  switch (mainActionOf(event)) {
    case 'join':
      return <JoinButton event={event} />;
    case 'note':
      return <NoteButton event={event} />;
    case 'chat':
      return <InsiderButtons event={event} />;
    case null:
      return null;
  }
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1, paddingHorizontal: space.md },
});
