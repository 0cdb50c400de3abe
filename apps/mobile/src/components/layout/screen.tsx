import { createContext, type ReactNode, useContext } from 'react';
import { Platform, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space, themedStyles } from '../../core/theme';
import { OfflineBanner } from '../states/banner';
import { Text } from '../text';

export const CAPSULE_HEIGHT = 68;
// From iOS 26 the bar floats as high on an iPhone with a home button as on one without.
const IOS_TAB_BAR_REACH = 90;

/** How far the tab bar reaches up from the bottom of the screen. */
export function useTabBarReach(): number {
  const { bottom } = useSafeAreaInsets();
  return Platform.OS === 'ios' ? IOS_TAB_BAR_REACH : Math.max(bottom, space.md) + CAPSULE_HEIGHT;
}

const BottomClearance = createContext(0);

/** What scrolling content must leave free at its end, for the tab bar or the home indicator. */
export function useBottomClearance(): number {
  return useContext(BottomClearance);
}

interface ScreenProps {
  /** Usually a `Header`. Without one, the content starts under the status bar. */
  header?: ReactNode;
  /** Stays at the bottom, and rides up with the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({ header, footer, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();

  return (
    <View style={styles.page}>
      {header && (
        <View style={{ paddingTop: top }}>
          {header}
          <OfflineBanner />
        </View>
      )}
      <BottomClearance value={footer ? 0 : bottom}>
        <View style={styles.content}>{children}</View>
      </BottomClearance>
      {footer && (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <View style={[styles.footer, { paddingBottom: bottom + space.md }]}>{footer}</View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

interface TabScreenProps {
  title?: string;
  /** A control across from the title. */
  action?: ReactNode;
  children: ReactNode;
}

export function TabScreen({ title, action, children }: TabScreenProps): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();

  return (
    <View style={[styles.page, { paddingTop: top }]}>
      {title && (
        <View style={styles.tabTitle}>
          <Text variant="title">{title}</Text>
          {action}
        </View>
      )}
      <OfflineBanner />
      <BottomClearance value={useTabBarReach()}>{children}</BottomClearance>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  content: { flex: 1 },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  tabTitle: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: space.md,
    paddingHorizontal: space.gutter,
  },
}));
