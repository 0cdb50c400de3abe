import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { type SharedValue, withTiming } from 'react-native-reanimated';
import { useTabBarReach } from '../../components/layout/screen';
import { useAndroidBack } from '../../core/routing/use-android-back';
import { motionMs, radius, space, themedStyles } from '../../core/theme';

/** The map's logo, which its maker's terms keep in sight, lies between the card and the tabs. */
const LOGO_ROOM = 32;

interface Props {
  /** Is kept at the card's top edge, and sinks off the screen when the card is gone. */
  top: SharedValue<number>;
  onClose: () => void;
  children: ReactNode;
}

/** A card that floats above the tabs for as long as it is rendered. A swipe down closes it. */
export function PreviewSheet({ top, onClose, children }: Props): ReactNode {
  const styles = useStyles();
  const { height } = useWindowDimensions();

  useAndroidBack(true, onClose);
  useEffect(() => () => top.set(withTiming(height, { duration: motionMs.slow })), [top, height]);

  return (
    <BottomSheet
      accessible={false}
      detached
      enablePanDownToClose
      bottomInset={useTabBarReach() + LOGO_ROOM}
      animatedPosition={top}
      handleComponent={null}
      backgroundComponent={null}
      onClose={onClose}
    >
      <BottomSheetView>
        <View testID="preview-card" style={styles.card} onAccessibilityEscape={onClose}>
          {children}
        </View>
      </BottomSheetView>
    </BottomSheet>
  );
}

const useStyles = themedStyles(({ colors, shadow }) => ({
  card: {
    marginHorizontal: space.md,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    boxShadow: shadow,
  },
}));
