import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { RefreshControl, type RefreshControlProps, type ScrollViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useOnTabReselected } from '../../core/routing/use-on-tab-reselected';
import { useIsOnline } from '../../core/server/online';
import { space, useTheme } from '../../core/theme';
import { useBottomClearance } from './screen';

// Room for the screen's footer, and for the line under the field that says what is wrong.
const SPACE_ABOVE_KEYBOARD = 140;

export type Refresh = () => Promise<unknown>;

/** The spinner shows for a pull only, not for the refetches that happen by themselves. */
export function usePullToRefresh(
  onRefresh?: Refresh,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isPulled, setIsPulled] = useState(false);
  if (!onRefresh) return undefined;

  return (
    <RefreshControl
      refreshing={isPulled && isOnline}
      tintColor={colors.muted}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
      onRefresh={() => {
        setIsPulled(true);
        void onRefresh().finally(() => setIsPulled(false));
      }}
    />
  );
}

/** A screen's scrolling content, with its gutters. It keeps the focused field above the keyboard. */
export function Scroll(props: ScrollViewProps & { onRefresh?: Refresh }): ReactNode {
  const { onRefresh, contentContainerStyle, ...rest } = props;
  const paddingBottom = useBottomClearance() + space.gutter;
  const scroll = useRef<KeyboardAwareScrollViewRef>(null);
  useOnTabReselected(() => scroll.current?.scrollTo({ y: 0 }));

  return (
    <KeyboardAwareScrollView
      ref={scroll}
      bottomOffset={SPACE_ABOVE_KEYBOARD}
      keyboardShouldPersistTaps="handled"
      refreshControl={usePullToRefresh(onRefresh)}
      contentContainerStyle={[
        { flexGrow: 1, gap: space.md, padding: space.gutter, paddingBottom },
        contentContainerStyle,
      ]}
      {...rest}
    />
  );
}
