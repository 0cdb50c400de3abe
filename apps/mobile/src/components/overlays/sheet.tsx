import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { type ReactNode, useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOnLinkOpened } from '../../core/routing/links';
import { useAndroidBack } from '../../core/routing/use-android-back';
import { motionMs, radius, space, themedStyles } from '../../core/theme';
import { useKeyboardLift } from '../layout/use-keyboard-lift';
import { Text } from '../text';
import { useCoverScreens } from './sheet-host';

const DRAG_SLACK: [number, number] = [-8, 8];

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Close"
      accessibilityHint=""
    />
  );
}

interface Props {
  title?: string;
  /** A fixed, tall sheet, for content such as search results whose height keeps changing. */
  tall?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** Open for as long as it is rendered: `{isOpen && <Sheet onClose={…}>…</Sheet>}`. */
export function Sheet({ title, tall, onClose, children }: Props): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  // The content grows by the keyboard. A frame that shrank below its content would strand the sheet.
  const paddingBottom = Math.max(useKeyboardLift(), bottom) + space.gutter;

  useCoverScreens();
  useAndroidBack(true, onClose);
  useOnLinkOpened(onClose);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <Animated.View
        role="dialog"
        onAccessibilityEscape={onClose}
        exiting={FadeOut.duration(motionMs.quick)}
        style={StyleSheet.absoluteFill}
      >
        <BottomSheet
          // Otherwise iOS reads the whole sheet as one element and hides what is in it.
          accessible={false}
          enablePanDownToClose
          // A sideways drag is left to a slider inside, which Android's sheet would take from it.
          activeOffsetY={DRAG_SLACK}
          failOffsetX={DRAG_SLACK}
          enableDynamicSizing={!tall}
          snapPoints={tall ? ['100%'] : undefined}
          topInset={top + space.xl}
          backdropComponent={Backdrop}
          backgroundStyle={styles.ground}
          handleIndicatorStyle={styles.handle}
          onClose={onClose}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View testID="sheet-content" style={[styles.content, { paddingBottom }]}>
              {title && <Text variant="heading">{title}</Text>}
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </Animated.View>
    </Portal>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  ground: {
    borderRadius: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  handle: { width: 36, backgroundColor: colors.outline },
  content: { gap: space.md, paddingHorizontal: space.gutter, paddingTop: space.xs },
}));
