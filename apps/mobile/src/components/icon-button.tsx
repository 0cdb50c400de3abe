import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, size, themedStyles } from '../core/theme';
import { Glass } from './glass';
import { Icon, type IconName } from './icon';
import { Tappable, type TappableProps } from './tappable';

interface Props extends TappableProps {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  /** `floating` is for a button over a map or a picture. */
  kind?: 'plain' | 'outlined' | 'raised' | 'floating' | 'primary';
  diameter?: number;
}

export function IconButton(props: Props): ReactNode {
  const { icon, label, kind = 'plain', diameter = size.touch, style, ...rest } = props;
  const styles = useStyles();
  const look = kind === 'primary' && rest.disabled ? 'raised' : kind;
  const glyph = (
    <View style={rest.disabled && styles.disabled}>
      <Icon name={icon} size={22} tone={look === 'primary' ? 'onFill' : 'text'} />
    </View>
  );

  return (
    <Tappable
      aria-label={label}
      style={[styles.disc, styles[look], { width: diameter, height: diameter }, style]}
      {...rest}
    >
      {kind === 'floating' ? (
        <Glass style={[StyleSheet.absoluteFill, styles.disc]}>{glyph}</Glass>
      ) : (
        glyph
      )}
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors, shadow }) => ({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  plain: {},
  outlined: { borderWidth: 1, borderColor: colors.outline },
  raised: { backgroundColor: colors.raised },
  floating: { boxShadow: shadow },
  primary: { backgroundColor: colors.fill },
  disabled: { opacity: 0.4 },
}));
