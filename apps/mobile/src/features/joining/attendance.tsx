import type { EventView } from '@hereabouts/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, SectionTitle } from '../../components/card';
import { AvatarStack } from '../../components/members/avatar';
import { Chevron, rowStyles } from '../../components/row';
import { Text } from '../../components/text';
import { goTo } from '../../core/routing/navigate';
import { space } from '../../core/theme';
import { NoteBubble } from './note-bubble';
import { SeatMeter, SeatSummary } from './seat-meter';
import {
  describeCount,
  describeFriendsGoing,
  describeSeatsLeft,
  isNearlyFull,
  speakSeats,
} from './words';

function GuestsCard({ event }: { event: EventView }): ReactNode {
  const caption = describeFriendsGoing(event) ?? 'See the guest list';

  return (
    <Card
      aria-label={`${speakSeats(event)}. ${caption}`}
      onPress={() => goTo('Guests', { eventId: event.id })}
    >
      <View style={styles.line}>
        <AvatarStack members={event.participants} size={32} />
        <View style={styles.seats}>
          <Text variant="strong">{describeCount(event)}</Text>
          {isNearlyFull(event) && (
            <Text variant="label" tone="waiting">
              {describeSeatsLeft(event)}
            </Text>
          )}
        </View>
      </View>
      <SeatMeter event={event} />
      <View style={styles.line}>
        <Text variant="small" tone="muted" style={rowStyles.words}>
          {caption}
        </Text>
        <Chevron />
      </View>
    </Card>
  );
}

/** Who is going. An outsider to a private event gets only the seats, and their own note. */
export function Attendance({ event }: { event: EventView }): ReactNode {
  if (!event.detailsHidden) return <GuestsCard event={event} />;

  return (
    <>
      <Card>
        <SeatSummary event={event} />
      </Card>
      {event.requestNote && (
        <Card>
          <SectionTitle>Your note</SectionTitle>
          <NoteBubble note={event.requestNote} />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  seats: { flex: 1, alignItems: 'flex-end' },
});
