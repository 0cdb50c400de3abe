import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { size, space, useTheme } from '../core/theme';
import { Card } from './card';
import { Icon, type IconName, IconTile } from './icon';
import { Tappable } from './tappable';
import { Text } from './text';

interface RowWords {
  icon?: IconName;
  title: string;
  caption?: string | null;
}

interface RowProps extends RowWords {
  danger?: boolean;
  /** Shown at the end, before the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
}

/** A tinted icon, a title and a caption. With `onPress` it is a button and ends in a chevron. */
export function Row({ icon, title, caption, danger, trailing, onPress }: RowProps): ReactNode {
  const content = (
    <>
      {icon && <IconTile name={icon} tone={danger ? 'danger' : 'accent'} />}
      <View style={rowStyles.words}>
        <Text variant="strong" tone={danger ? 'danger' : 'text'}>
          {title}
        </Text>
        {!!caption && (
          <Text variant="small" tone="muted">
            {caption}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View style={rowStyles.row}>{content}</View>;

  return (
    <Tappable onPress={onPress} style={rowStyles.row}>
      {content}
      <Chevron />
    </Tappable>
  );
}

export function Chevron(): ReactNode {
  return <Icon name="chevron-forward" size={18} tone="muted" />;
}

interface SwitchRowProps extends RowWords {
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, disabled, onChange, ...words }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  const control = (
    <Switch
      accessibilityLabel={words.title}
      value={value}
      disabled={disabled}
      onValueChange={onChange}
      trackColor={{ false: colors.outline, true: colors.fill }}
      thumbColor={colors.onFill}
    />
  );
  return <Row {...words} trailing={control} />;
}

interface ChoiceCardProps extends RowWords {
  selected: boolean;
  onPress: () => void;
}

/** One of a few options, of which exactly one is chosen. */
export function ChoiceCard({ selected, onPress, ...words }: ChoiceCardProps): ReactNode {
  const mark = selected ? (
    <Icon name="checkmark-circle" size={24} tone="accent" />
  ) : (
    <Icon name="ellipse-outline" size={24} tone="muted" />
  );
  return (
    <Card role="radio" aria-checked={selected} selected={selected} onPress={onPress}>
      <Row {...words} trailing={mark} />
    </Card>
  );
}

/** The layout that every kind of row shares. */
export const rowStyles = StyleSheet.create({
  row: { minHeight: size.control, flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
