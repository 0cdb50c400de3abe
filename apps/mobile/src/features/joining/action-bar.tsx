import type { EventView } from '@hereabouts/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, TextButton } from '../../components/button';
import { rowStyles } from '../../components/row';
import { goTo, goToTab } from '../../core/routing/navigate';
import { space } from '../../core/theme';
import { LeaveButton } from './leave-button';
import { MainAction } from './main-action';
import { mainActionOf, standingOf } from './standing';
import { StandingLabel } from './standing-label';

interface Props {
  event: EventView;
  onCancel: () => void;
}

/** The foot of the detail: where the member stands, the lesser actions, and the large button. */
export function ActionBar({ event, onCancel }: Props): ReactNode {
  const standing = standingOf(event);

  return (
    <>
      {standing && (
        <View style={[rowStyles.row, styles.standing]}>
          <View style={rowStyles.words}>
            <StandingLabel standing={standing} variant="strong" />
          </View>
          {event.isHost && event.status === 'scheduled' && (
            <>
              <TextButton label="Edit" onPress={() => goTo('EditEvent', { eventId: event.id })} />
              <TextButton label="Cancel event" tone="muted" onPress={onCancel} />
            </>
          )}
          <LeaveButton event={event} />
        </View>
      )}
      <MainAction event={event} />
      {!mainActionOf(event) && (
        <Button kind="secondary" label="Find another event" onPress={() => goToTab('Map')} />
      )}
    </>
  );
}

// The line is as tall as its touch targets, which already leaves room above and below its words.
const styles = StyleSheet.create({ standing: { marginVertical: -space.sm } });
