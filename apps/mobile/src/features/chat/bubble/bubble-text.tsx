import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '../../../components/icon';
import { MAX_TEXT_SCALE, Text } from '../../../components/text';
import { space } from '../../../core/theme';
import { DELETED, directionOf, isRightToLeft } from '../words';
import { openLink } from './actions';
import type { BubbleContent } from './content';
import { splitAtLinks } from './links';
import { Stamp } from './stamp';

const STAMP_CHARACTER_WIDTH = 6.4;

interface Props {
  content: BubbleContent;
  onLongPress: () => void;
}

export function BubbleText({ content, onLongPress }: Props): ReactNode {
  const { text, author, status, clock } = content;
  const scale = Math.min(useWindowDimensions().fontScale, MAX_TEXT_SCALE);
  const quietTone = author ? 'muted' : 'onFill';

  if (status === 'deleted') {
    return (
      <View style={styles.deleted}>
        <Icon name="ban" size={14} tone={quietTone} />
        <Text variant="small" tone={quietTone}>
          {DELETED}
        </Text>
      </View>
    );
  }
  if (!text) return null;

  // The stamp shares the last line when the gap fits there. Right-to-left text fills that corner.
  const sharesLine = !isRightToLeft(text);
  const gap = { width: space.sm + clock.length * STAMP_CHARACTER_WIDTH * scale, height: 1 };

  return (
    <View>
      <Text tone={author ? 'text' : 'onFill'} style={directionOf(text)}>
        {splitAtLinks(text).map(({ text: words, url }, index) =>
          url ? (
            <Text
              key={index}
              role="link"
              tone={author ? 'accent' : 'onFill'}
              style={styles.link}
              onPress={() => openLink(url)}
              onLongPress={onLongPress}
            >
              {words}
            </Text>
          ) : (
            words
          ),
        )}
        {sharesLine && <View style={gap} />}
      </Text>
      <View style={sharesLine ? styles.inCorner : styles.below}>
        <Stamp content={content} tone={quietTone} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  deleted: { minHeight: 24, flexDirection: 'row', alignItems: 'center', gap: 6 },
  link: { textDecorationLine: 'underline' },
  inCorner: { position: 'absolute', right: 0, bottom: 2 },
  below: { alignSelf: 'flex-end' },
});
