import type { EventView } from '@hereabouts/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CategoryMark } from '../../components/category';
import { Icon } from '../../components/icon';
import { AvatarStack } from '../../components/members/avatar';
import { Chevron, rowStyles } from '../../components/row';
import { Loaded } from '../../components/states/loaded';
import { Bone, Skeleton } from '../../components/states/skeleton';
import { Tappable } from '../../components/tappable';
import { Text } from '../../components/text';
import { useEvent } from '../../core/cache/events';
import { goTo } from '../../core/routing/navigate';
import { size, space } from '../../core/theme';
import { describeStart } from '../../core/time/event-times';
import { HAPPENING_NOW, isHappening } from '../../core/time/happening';
import { useNow } from '../../core/time/use-now';
import { counted, dotted } from '../../core/words';
import { MainAction } from './main-action';
import { SeatMeter } from './seat-meter';
import { standingOf } from './standing';
import { StandingLabel } from './standing-label';
import { describeCount, describeSeatsLeft, describeWhere, isNearlyFull, speakSeats } from './words';

const MARK_SIZE = 56;
const CROWD_HEIGHT = 36;
const FACES_SHOWN = 3;

function Heading({ event }: { event: EventView }): ReactNode {
  const now = useNow();
  const when = isHappening(event, now) ? HAPPENING_NOW : describeStart(event, now);

  return (
    <View style={rowStyles.row}>
      <CategoryMark category={event.category} size={MARK_SIZE} />
      <View style={rowStyles.words}>
        <View style={styles.titleLine}>
          <Text variant="lead" numberOfLines={2} style={styles.title}>
            {event.title}
          </Text>
          {event.visibility === 'private' && <Icon name="lock-closed" size={15} tone="muted" />}
        </View>
        <Text variant="small" tone="muted" numberOfLines={2}>
          {dotted(when, describeWhere(event))}
        </Text>
      </View>
      <Chevron />
    </View>
  );
}

/** The member's standing shows in this line, so joining moves nothing under their thumb. */
function Crowd({ event }: { event: EventView }): ReactNode {
  const { participants, friendsGoing } = event;
  const faces = event.detailsHidden ? [event.host] : participants.slice(0, FACES_SHOWN);
  const standing = standingOf(event);

  return (
    <View style={styles.crowd}>
      <AvatarStack members={faces} size={28} />
      <View style={rowStyles.words}>
        {standing && <StandingLabel standing={standing} variant="label" />}
        {!standing && isNearlyFull(event) && (
          <Text variant="label" tone="waiting">
            {describeSeatsLeft(event)}
          </Text>
        )}
        <Text variant="small" tone="muted" numberOfLines={1}>
          {friendsGoing.length > 0
            ? `${counted(friendsGoing.length, 'friend')} going`
            : `Hosted by ${event.host.displayName}`}
        </Text>
      </View>
      <View style={styles.seats}>
        <Text variant="label" aria-label={speakSeats(event)} centered>
          {describeCount(event)}
        </Text>
        <SeatMeter event={event} />
      </View>
    </View>
  );
}

function PreviewSkeleton(): ReactNode {
  return (
    <Skeleton style={styles.stack}>
      <View style={rowStyles.row}>
        <Bone width={MARK_SIZE} height={MARK_SIZE} />
        <View style={[rowStyles.words, styles.stack]}>
          <Bone width="60%" height={16} />
          <Bone width="85%" height={10} />
        </View>
      </View>
      <Bone width="55%" height={CROWD_HEIGHT} round />
      <Bone width="100%" height={size.mainButton} />
    </Skeleton>
  );
}

/** The whole content of the map's preview card, padding included. */
export function EventPreview({ eventId }: { eventId: string }): ReactNode {
  const query = useEvent(eventId);

  return (
    // The key keeps one pin's failed join or unsent note off the next pin's card.
    <View key={eventId} style={[styles.stack, styles.card]}>
      <Loaded query={query} skeleton={<PreviewSkeleton />}>
        {(event) => (
          <>
            <Tappable style={styles.stack} onPress={() => goTo('Event', { eventId })}>
              <Heading event={event} />
              <Crowd event={event} />
            </Tappable>
            <MainAction event={event} />
          </>
        )}
      </Loaded>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.gutter },
  stack: { gap: space.md },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexShrink: 1 },
  crowd: { minHeight: CROWD_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  seats: { minWidth: 44, gap: space.xs },
});
