import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/icon-button';
import { rowStyles } from '../../components/row';
import { Text } from '../../components/text';
import { goBack } from '../../core/routing/navigate';
import { motionMs, size, space, themedStyles } from '../../core/theme';

export const TOP_BAR_HEIGHT = size.touch + 2 * space.sm;

interface Props {
  /** Given once the cover has scrolled away. The bar then turns solid and shows it. */
  title: string | null;
  onShare: () => void;
  onMore: () => void;
}

export function TopBar({ title, onShare, onMore }: Props): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const kind = title ? 'plain' : 'floating';

  return (
    <View style={[styles.bar, { paddingTop: top + space.sm }]}>
      {title && (
        <Animated.View
          entering={FadeIn.duration(motionMs.quick)}
          exiting={FadeOut.duration(motionMs.quick)}
          style={[StyleSheet.absoluteFill, styles.ground]}
        />
      )}
      <IconButton kind={kind} icon="chevron-back" label="Back" onPress={goBack} />
      <Text aria-hidden variant="strong" numberOfLines={1} style={rowStyles.words}>
        {title}
      </Text>
      <IconButton kind={kind} icon="share-outline" label="Share" onPress={onShare} />
      <IconButton kind={kind} icon="ellipsis-horizontal" label="More" onPress={onMore} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingBottom: space.sm,
  },
  ground: { borderBottomWidth: 1, borderColor: colors.outline, backgroundColor: colors.page },
}));
