import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Photo } from '../../../components/photo';
import { Tappable } from '../../../components/tappable';
import { Text } from '../../../components/text';
import { useMe } from '../../../core/session/session-state';
import { radius, themedStyles, useTheme } from '../../../core/theme';
import { useMemberColor } from '../member-color';
import type { Quote } from '../quote';
import { directionOf, excerptOf, nameOf, UNAVAILABLE } from '../words';
import { describeQuote } from './content';

interface Props {
  quote: Quote;
  /** On one's own violet bubble a member's colour could not be read, so the quote is white. */
  isOnFill: boolean;
  onPress?: () => void;
  onLongPress: () => void;
}

export function QuoteBlock({ quote, isOnFill, onPress, onLongPress }: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const myId = useMe().id;
  const { original } = quote;
  const authorColor = useMemberColor(original?.sender.id);
  const color = isOnFill ? colors.onFill : authorColor;
  const excerpt = original ? excerptOf(original.text) : UNAVAILABLE;

  return (
    <Tappable
      aria-label={`Quote of ${describeQuote(quote, myId)}`}
      disabled={!onPress}
      onPress={onPress}
      onLongPress={onLongPress}
      style={[styles.quote, isOnFill ? styles.onFill : styles.onSurface]}
    >
      <View style={[styles.bar, { backgroundColor: color }]} />
      <View style={styles.words}>
        {original && (
          <Text variant="label" numberOfLines={1} style={{ color }}>
            {nameOf(original.sender, myId)}
          </Text>
        )}
        <Text
          variant="small"
          tone={isOnFill ? 'onFill' : 'text'}
          numberOfLines={2}
          style={[directionOf(excerpt), !original && { color }]}
        >
          {excerpt}
        </Text>
      </View>
      {original?.photoUrl && (
        <Photo url={original.photoUrl} size="thumbnail" style={styles.thumbnail} />
      )}
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors, scheme }) => ({
  quote: {
    flexDirection: 'row',
    overflow: 'hidden',
    marginHorizontal: -4,
    marginVertical: 2,
    borderRadius: radius.sm,
  },
  onFill: { backgroundColor: '#00000038' },
  // On the light theme's grey, some of the names' colours would fall short of 4.5:1.
  onSurface: { backgroundColor: scheme === 'dark' ? colors.raised : `${colors.raised}80` },
  bar: { width: 3 },
  words: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 10, paddingVertical: 6 },
  thumbnail: { width: 48 },
}));
