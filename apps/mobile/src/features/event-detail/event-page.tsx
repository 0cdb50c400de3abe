import type { EventView } from '@hereabouts/contract';
import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EventCover } from '../../components/events/event-cover';
import { type Refresh, Scroll } from '../../components/layout/scroll';
import { OfflineBanner } from '../../components/states/banner';
import { goTo } from '../../core/routing/navigate';
import { space } from '../../core/theme';
import { shareEvent } from './share';
import { TOP_BAR_HEIGHT, TopBar } from './top-bar';

/** Below the status bar, which the cover also reaches under. */
function useCoverHeight(): number {
  return Math.round(useWindowDimensions().height / 5);
}

/** Keeps the white status bar readable over any photo. */
const SHADE = ['#00000066', '#00000000'] as const;

function Cover({ event: { category, coverUrl } }: { event: EventView }): ReactNode {
  const { top } = useSafeAreaInsets();
  const height = top + useCoverHeight();

  return (
    <View>
      <EventCover category={category} coverUrl={coverUrl} style={{ height }} />
      <LinearGradient colors={SHADE} style={[StyleSheet.absoluteFill, { height: 2 * top }]} />
      {coverUrl && (
        <Pressable
          role="button"
          aria-label="View cover photo"
          style={StyleSheet.absoluteFill}
          onPress={() => goTo('PhotoViewer', { url: coverUrl })}
        />
      )}
    </View>
  );
}

interface Props {
  event: EventView;
  onRefresh: Refresh;
  onMore: () => void;
  children: ReactNode;
}

/** The detail's frame: the cover with its floating buttons, and the content that scrolls with it. */
export function EventPage({ event, onRefresh, onMore, children }: Props): ReactNode {
  const isFocused = useIsFocused();
  const coverHeight = useCoverHeight();
  const [showsCover, setShowsCover] = useState(true);

  return (
    <>
      {isFocused && showsCover && <StatusBar style="light" />}
      <TopBar
        title={showsCover ? null : event.title}
        onShare={() => shareEvent(event)}
        onMore={onMore}
      />
      <Scroll
        contentContainerStyle={styles.page}
        onRefresh={onRefresh}
        onScroll={({ nativeEvent }) =>
          setShowsCover(nativeEvent.contentOffset.y < coverHeight - TOP_BAR_HEIGHT)
        }
      >
        <Cover event={event} />
        <OfflineBanner />
        <View style={styles.content}>{children}</View>
      </Scroll>
    </>
  );
}

const styles = StyleSheet.create({
  page: { gap: 0, padding: 0 },
  content: { gap: space.md, paddingHorizontal: space.gutter, paddingTop: space.md },
});
