import BottomSheet from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { TextButton } from '../../components/button';
import { Icon } from '../../components/icon';
import { useTabBarReach } from '../../components/screen';
import { Tappable } from '../../components/tappable';
import { Text } from '../../components/text';
import { radius, space, themedStyles } from '../../core/theme';
import { useAndroidBack } from '../../core/use-android-back';
import { useHeaderReach } from './map-header';

const HEADER_HEIGHT = 60;
const MAP_LEFT_SHOWING = 64;
const MAX_TITLE_SCALE = 1.4;

/** How far the collapsed sheet reaches up from the bottom of the screen. */
export function useHereSheetReach(): number {
  return useTabBarReach() + HEADER_HEIGHT;
}

export interface Summary {
  title: string;
  action?: { label: string; onPress: () => void };
}

/** One line above the tabs, which opens into `children` only when it is pulled or tapped. */
export function HereSheet({
  title,
  action,
  children,
}: Summary & { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const topInset = useHeaderReach() + MAP_LEFT_SHOWING;
  const reach = useHereSheetReach();
  const snapPoints = useMemo(() => [reach, '100%'], [reach]);
  const [isOpen, setIsOpen] = useState(false);
  const [isLifted, setIsLifted] = useState(false);
  const openness = useSharedValue(0);

  useAndroidBack(useIsFocused() && isOpen, () => setIsOpen(false));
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
