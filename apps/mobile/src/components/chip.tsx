import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { ScrollView, View, type ViewProps } from 'react-native';
import { radius, size, space, themedStyles } from '../core/theme';
import { Icon, type IconName } from './icon';
import { Tappable } from './tappable';
import { Text } from './text';

// A chip is drawn smaller than a thumb, so its touch target reaches above and below it.
const REACH = (size.touch - size.chip) / 2;

export interface ChipProps {
  label: string;
  icon?: IconName;
  iconColor?: string;
  selected?: boolean;
  /** A `button` opens more choices, and shows a chevron. */
  role?: 'checkbox' | 'radio' | 'button';
  /** Without it, the chip is only a label. */
  onPress?: () => void;
}

export function Chip(props: ChipProps): ReactNode {
  const { label, icon, iconColor, selected = false, role = 'checkbox', onPress } = props;
  const styles = useStyles();
  const tone = selected ? 'onFill' : 'text';

  const pill = (
    <View style={[styles.pill, selected && styles.selected]}>
      {icon && <Icon name={icon} size={15} tone={tone} color={selected ? undefined : iconColor} />}
      <Text variant="label" tone={tone} numberOfLines={1}>
        {label}
      </Text>
      {role === 'button' && <Icon name="chevron-down" size={15} tone={tone} />}
    </View>
  );
  if (!onPress) return pill;

  return (
    <Tappable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={() => {
        void selectionAsync();
        onPress();
      }}
    >
      {pill}
    </Tappable>
  );
}

/** Chips on as many lines as they need. */
export function ChipCloud({ style, ...rest }: ViewProps): ReactNode {
  return <View style={[useStyles().cloud, style]} {...rest} />;
}

/** Chips on one line that scrolls from edge to edge. */
export function ChipStrip({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.strip}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  pill: {
    minHeight: size.chip,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginVertical: REACH,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.fill, backgroundColor: colors.fill },
  cloud: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  strip: { gap: space.sm, paddingHorizontal: space.gutter },
}));
