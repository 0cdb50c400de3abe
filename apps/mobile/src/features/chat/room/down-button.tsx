import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shortCount } from '../../../components/count-badge';
import { Icon } from '../../../components/icon';
import { Tappable } from '../../../components/tappable';
import { Text } from '../../../components/text';
import { radius, size, space, themedStyles, useTheme } from '../../../core/theme';
import { counted } from '../../../core/words';

interface Props {
  newCount: number;
  isBusy: boolean;
  onPress: () => void;
}

/** Floats above the composer, and grows into a pill that counts what is unread below. */
export function DownButton({ newCount, isBusy, onPress }: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const hasNew = newCount > 0;
  const tone = hasNew ? 'onFill' : 'text';

  return (
    <KeyboardStickyView offset={{ opened: bottom }} style={styles.corner}>
      <Tappable
        aria-label={hasNew ? `Go down, ${counted(newCount, 'new message')}` : 'Go down'}
        aria-busy={isBusy}
        disabled={isBusy}
        style={[styles.button, hasNew && styles.counting]}
        onPress={onPress}
      >
        {hasNew && <Text variant="label" tone={tone}>{`${shortCount(newCount)} new`}</Text>}
        {isBusy ? (
          <ActivityIndicator color={colors[tone]} />
        ) : (
          <Icon name="chevron-down" size={22} tone={tone} />
        )}
      </Tappable>
    </KeyboardStickyView>
  );
}

const useStyles = themedStyles(({ colors, shadow }) => ({
  corner: { position: 'absolute', right: space.gutter, bottom: space.md },
  button: {
    minWidth: size.touch,
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.raised,
    boxShadow: shadow,
  },
  counting: {
    paddingLeft: space.gutter,
    paddingRight: space.md,
    borderColor: colors.page,
    backgroundColor: colors.fill,
  },
}));
