import type { ReactNode } from 'react';
import { View } from 'react-native';
import { goBack } from '../../core/routing/navigate';
import { space, themedStyles } from '../../core/theme';
import { IconButton } from '../icon-button';
import { rowStyles } from '../row';
import { Tappable } from '../tappable';
import { Text } from '../text';

interface Props {
  title: string;
  subtitle?: string;
  /** A face or a category mark before the title. */
  picture?: ReactNode;
  /** Shows a cross for a screen that rose from the bottom. */
  closes?: boolean;
  action?: ReactNode;
  onTitlePress?: () => void;
}

export function Header({
  title,
  subtitle,
  picture,
  closes,
  action,
  onTitlePress,
}: Props): ReactNode {
  const styles = useStyles();
  const TitleBlock = onTitlePress ? Tappable : View;

  return (
    <View style={styles.header}>
      <IconButton
        icon={closes ? 'close' : 'chevron-back'}
        label={closes ? 'Close' : 'Back'}
        onPress={goBack}
      />
      <TitleBlock onPress={onTitlePress} style={[rowStyles.row, rowStyles.words]}>
        {picture}
        <View style={rowStyles.words}>
          <Text role="heading" variant="strong" numberOfLines={1}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="small" tone="muted" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </View>
      </TitleBlock>
      {action}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    padding: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.outline,
  },
}));
