import BottomSheet from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import { type SharedValue, useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { TextButton } from '../../components/button';
import { Icon } from '../../components/icon';
import { useTabBarReach } from '../../components/layout/screen';
import { Tappable } from '../../components/tappable';
import { Text } from '../../components/text';
import { useAndroidBack } from '../../core/routing/use-android-back';
import { radius, space, themedStyles } from '../../core/theme';
import { useHeaderReach } from './map-header';

const HEADER_HEIGHT = 60;
const MAX_TITLE_SCALE = 1.4;

/** How far the collapsed sheet reaches up from the bottom of the screen. */
export function useHereSheetReach(): number {
  return useTabBarReach() + HEADER_HEIGHT;
}

export interface Summary {
  title: string;
  action?: { label: string; onPress: () => void };
}

interface Props extends Summary {
  /** Is kept at 0 while the sheet is one line, and at 1 once it is open. */
  openness: SharedValue<number>;
  children: ReactNode;
}

/** One line above the tabs, which opens into `children` only when it is pulled or tapped. */
export function HereSheet({ title, action, openness, children }: Props): ReactNode {
  const styles = useStyles();
  const topInset = useHeaderReach() + space.sm;
  const reach = useHereSheetReach();
  const snapPoints = useMemo(() => [reach, '100%'], [reach]);
  const [isOpen, setIsOpen] = useState(false);
  const [isLifted, setIsLifted] = useState(false);

  useAndroidBack(isOpen, () => setIsOpen(false));
  useEffect(() => () => openness.set(0), [openness]);
  useAnimatedReaction(
    () => openness.get() > 0.02,
    (lifted, before) => {
      if (lifted !== before) scheduleOnRN(setIsLifted, lifted);
    },
  );

  return (
    <BottomSheet
      accessible={false}
      index={isOpen ? 1 : 0}
      snapPoints={snapPoints}
      topInset={topInset}
      enableDynamicSizing={false}
      animatedIndex={openness}
      handleComponent={null}
      backgroundComponent={null}
      style={styles.ground}
      onChange={(index) => setIsOpen(index === 1)}
    >
      <View style={styles.header}>
        <Tappable aria-expanded={isOpen} style={styles.toggle} onPress={() => setIsOpen(!isOpen)}>
          <Text
            variant="strong"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_TITLE_SCALE}
            style={styles.title}
          >
            {title}
          </Text>
          {(isOpen || !action) && (
            <Icon name={isOpen ? 'chevron-down' : 'chevron-up'} tone="muted" />
          )}
        </Tappable>
        {action && !isOpen && <TextButton {...action} />}
      </View>
      <View style={styles.handle} />
      {(isOpen || isLifted) && children}
    </BottomSheet>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  ground: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.page,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.outline,
    marginHorizontal: -1,
  },
  handle: {
    position: 'absolute',
    top: space.sm,
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
    pointerEvents: 'none',
  },
  header: {
    height: HEADER_HEIGHT,
    flexDirection: 'row',
    paddingTop: space.sm,
    paddingHorizontal: space.lg,
  },
  toggle: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
}));
