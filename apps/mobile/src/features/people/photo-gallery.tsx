import type { MemberProfile } from '@hereabouts/contract';
import { type ReactNode, useState } from 'react';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import { Avatar } from '../../components/members/avatar';
import { Photo } from '../../components/photo';
import { goTo } from '../../core/routing/navigate';
import { motionMs, radius, space, themedStyles } from '../../core/theme';

/** Leaves the name in sight on a small phone. */
const MAX_SHARE_OF_SCREEN = 0.42;

export function PhotoGallery({ member }: { member: MemberProfile }): ReactNode {
  const { photoUrls } = member;
  const styles = useStyles();
  const screen = useWindowDimensions();
  const [shown, setShown] = useState(0);
  const width = screen.width - 2 * space.gutter;
  const height = Math.min(width, screen.height * MAX_SHARE_OF_SCREEN);

  if (photoUrls.length === 0) {
    return (
      <View style={[styles.frame, styles.blank]}>
        <Avatar member={member} size={104} />
      </View>
    );
  }

  return (
    <View style={styles.frame}>
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => setShown(Math.round(nativeEvent.contentOffset.x / width))}
      >
        {photoUrls.map((url, index) => (
          <Pressable
            key={url}
            role="button"
            aria-label={`Photo ${index + 1} of ${photoUrls.length}`}
            onPress={() => goTo('PhotoViewer', { url })}
          >
            <Photo url={url} transition={motionMs.normal} style={{ width, height }} />
          </Pressable>
        ))}
      </ScrollView>
      {photoUrls.length > 1 && (
        <View aria-hidden style={styles.dots}>
          {photoUrls.map((url, index) => (
            <View key={url} style={[styles.dot, index === shown && styles.shownDot]} />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  frame: { overflow: 'hidden', borderRadius: radius.sheet, backgroundColor: colors.tint },
  blank: { alignItems: 'center', padding: space.xxl },
  dots: {
    position: 'absolute',
    bottom: space.md,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: 6,
    padding: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  dot: { width: 6, height: 6, borderRadius: radius.pill, backgroundColor: colors.muted },
  shownDot: { width: 18, backgroundColor: colors.accent },
}));
