import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { radius, size, space, themedStyles, type Tone, useTheme } from '../core/theme';
import { Icon, type IconName } from './icon';
import { shieldFromSecondTap } from './overlays/tap-shield';
import { Tappable, type TappableProps } from './tappable';
import { Text } from './text';

const LABEL_TONES = {
  primary: 'onFill',
  secondary: 'text',
  danger: 'danger',
  disabled: 'muted',
} as const satisfies Record<string, Tone>;

/** Takes a double tap as one. */
function TappableOnce({ onPress, ...rest }: TappableProps): ReactNode {
  return (
    <Tappable
      onPress={(event) => {
        shieldFromSecondTap(event);
        onPress?.(event);
      }}
      {...rest}
    />
  );
}

interface ButtonProps extends TappableProps {
  label: string;
  kind?: 'primary' | 'secondary' | 'danger';
  icon?: IconName;
  /** The smaller height, for a button inside a card. */
  compact?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
}

export function Button(props: ButtonProps): ReactNode {
  const { label, kind = 'primary', icon, compact, busy, disabled, style, ...rest } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const look = disabled ? 'disabled' : kind;
  const tone = LABEL_TONES[look];

  return (
    <TappableOnce
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, styles[look], compact && styles.compact, style]}
      {...rest}
    >
      {busy && <ActivityIndicator color={colors[tone]} />}
      {icon && !busy && <Icon name={icon} tone={tone} />}
      <Text variant="strong" tone={tone} centered style={styles.label}>
        {label}
      </Text>
    </TappableOnce>
  );
}

interface TextButtonProps extends TappableProps {
  label: string;
  tone?: Tone;
}

/** A lesser action: words alone, with a full-size touch target around them. */
export function TextButton({ label, tone = 'accent', style, ...rest }: TextButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <TappableOnce style={[styles.textButton, style]} {...rest}>
      <Text variant="label" tone={rest.disabled ? 'muted' : tone}>
        {label}
      </Text>
    </TappableOnce>
  );
}

const useStyles = themedStyles(({ colors, scheme }) => {
  const quiet = { backgroundColor: scheme === 'dark' ? colors.raised : colors.surface };
  return {
    button: {
      minHeight: size.mainButton,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: space.sm,
      paddingHorizontal: space.lg,
      paddingVertical: space.sm,
      borderRadius: radius.control,
      borderWidth: 1,
      borderColor: colors.outline,
    },
    compact: { minHeight: size.control, paddingHorizontal: space.gutter },
    primary: { backgroundColor: colors.fill, borderColor: colors.fill },
    secondary: quiet,
    danger: quiet,
    disabled: { backgroundColor: colors.raised },
    label: { flexShrink: 1 },
    textButton: {
      minHeight: size.touch,
      minWidth: size.touch,
      alignItems: 'center',
      justifyContent: 'center',
    },
  };
});
