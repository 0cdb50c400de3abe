import type { EventView } from '@hereabouts/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextButton } from '../../components/button';
import { CategoryChip } from '../../components/category';
import { Chip, ChipCloud } from '../../components/chip';
import { Icon } from '../../components/icon';
import { MemberRow } from '../../components/members/member-row';
import { Row } from '../../components/row';
import { Text } from '../../components/text';
import { space } from '../../core/theme';
import { useNow } from '../../core/time/use-now';
import { describeDistance } from '../../core/words';
import { openDirections } from './directions';
import { describeProgress, describeSpan } from './schedule';

/** Past this many characters, a title at full size would push the facts off a small screen. */
const LONG_TITLE = 32;

function describeArea(distanceKm: number | null): string {
  if (distanceKm === null) return 'Near its pin on the map';
  return distanceKm < 1 ? 'Less than 1 km away' : `About ${describeDistance(distanceKm)} away`;
}

function Place({ event }: { event: EventView }): ReactNode {
  const { placeName, distanceKm, participation, status } = event;

  if (placeName === null) {
    const isShutOut =
      status !== 'scheduled' || participation === 'declined' || participation === 'removed';
    return (
      <Row
        icon="location"
        title={describeArea(distanceKm)}
        caption={isShutOut ? 'Only guests see the address' : 'Address shown once you’re approved'}
      />
    );
  }
  return (
    <Row
      icon="location"
      title={placeName}
      caption={distanceKm === null ? null : `${describeDistance(distanceKm)} away`}
      trailing={<TextButton label="Directions" onPress={() => openDirections(event.location)} />}
    />
  );
}

/** What, when, where and with whom. */
export function EventFacts({ event }: { event: EventView }): ReactNode {
  const now = useNow();
  const isInsideOfPrivate = event.visibility === 'private' && !event.detailsHidden;

  return (
    <View style={styles.facts}>
      <ChipCloud>
        <CategoryChip category={event.category} />
        {isInsideOfPrivate && <Chip icon="lock-closed" label="Private" />}
      </ChipCloud>
      <View style={styles.titleLine}>
        <Text variant={event.title.length > LONG_TITLE ? 'heading' : 'title'} style={styles.title}>
          {event.title}
        </Text>
        {event.detailsHidden && <Icon name="lock-closed" size={22} tone="muted" />}
      </View>
      <Row
        icon="calendar"
        title={describeSpan(event, now)}
        caption={describeProgress(event, now)}
      />
      <Place event={event} />
      <MemberRow member={event.host} caption="Host" avatarSize={40} />
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: 10 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  title: { flexShrink: 1 },
});
