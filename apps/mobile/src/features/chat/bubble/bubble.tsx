import type { Member } from '@hereabouts/contract';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import { Icon } from '../../../components/icon';
import { Text } from '../../../components/text';
import { useMe } from '../../../core/session/session-state';
import { radius, space, themedStyles } from '../../../core/theme';
import { useMemberColor } from '../member-color';
import type { AnyMessage } from '../outbox/outgoing';
import type { Actions } from './actions';
import { BubblePhoto } from './bubble-photo';
import { BubbleText } from './bubble-text';
import { type BubbleContent, describeBubble } from './content';
import { showMessageMenu, spokenActions } from './menu';
import { QuoteBlock } from './quote-block';

const JOINED_RADIUS = 6;

function AuthorName({ author }: { author: Member }): ReactNode {
  const styles = useStyles();
  const color = useMemberColor(author.id);
  return (
    <View style={styles.author}>
      <Text variant="label" numberOfLines={1} style={[styles.name, { color }]}>
        {author.displayName}
      </Text>
      {author.verified && <Icon name="checkmark-circle" size={14} tone="accent" />}
    </View>
  );
}

interface Props {
  message: AnyMessage;
  content: BubbleContent;
  actions: Actions;
  /** Whose name goes on top. */
  heading: Member | null;
  continuesGroup: boolean;
  isHighlighted: boolean;
}

export function Bubble(props: Props): ReactNode {
  const { message, content, actions, heading, continuesGroup, isHighlighted } = props;
  const styles = useStyles();
  const isOwn = !content.author;
  const label = describeBubble(content, useMe().id);
  const spoken = spokenActions(actions, content.text);
  const showMenu = (): void => showMessageMenu(actions, content);

  // A highlight tells a screen reader nothing, so the message that a jump reached is read out.
  useEffect(() => {
    if (isHighlighted) AccessibilityInfo.announceForAccessibility(label);
  }, [isHighlighted, label]);

  return (
    <Pressable
      aria-label={label}
      accessibilityActions={spoken.map(({ title }) => ({ name: title, label: title }))}
      onAccessibilityAction={({ nativeEvent }) =>
        spoken.find(({ title }) => title === nativeEvent.actionName)?.run()
      }
      onLongPress={showMenu}
      style={({ pressed }) => [
        styles.bubble,
        isOwn ? styles.own : styles.theirs,
        continuesGroup && (isOwn ? styles.ownContinued : styles.theirsContinued),
        content.hasPhoto && styles.withPhoto,
        pressed && styles.pressed,
      ]}
    >
      {heading && <AuthorName author={heading} />}
      {content.quote && (
        <QuoteBlock
          quote={content.quote}
          isOnFill={isOwn}
          onPress={actions.goToOriginal}
          onLongPress={showMenu}
        />
      )}
      {content.hasPhoto && (
        <BubblePhoto
          // The list reuses its rows, and one photo's failure must not pass to the next.
          key={message.clientId}
          message={message}
          content={content}
          isFirst={!heading && !content.quote}
          onPress={actions.openPhoto}
          onLongPress={showMenu}
        />
      )}
      <BubbleText content={content} onLongPress={showMenu} />
    </Pressable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bubble: {
    maxWidth: '80%',
    gap: 2,
    paddingHorizontal: 13,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  own: {
    borderBottomRightRadius: JOINED_RADIUS,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  theirs: {
    borderBottomLeftRadius: JOINED_RADIUS,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  ownContinued: { borderTopRightRadius: JOINED_RADIUS },
  theirsContinued: { borderTopLeftRadius: JOINED_RADIUS },
  withPhoto: { width: 260 },
  pressed: { opacity: 0.85 },
  author: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  name: { flexShrink: 1 },
}));
