import type { Member } from '@hereabouts/contract';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { Avatar } from '../../../components/members/avatar';
import { Tappable } from '../../../components/tappable';
import { Text } from '../../../components/text';
import { goTo } from '../../../core/routing/navigate';
import { useMe } from '../../../core/session/session-state';
import { motionMs, size, space, themedStyles } from '../../../core/theme';
import { isSent } from '../outbox/outgoing';
import type { BubbleRow } from '../room/rows';
import { actionsFor, type Surroundings } from './actions';
import { Bubble } from './bubble';
import { contentOf } from './content';
import { SendProblem } from './send-problem';
import { SwipeToReply } from './swipe-to-reply';

const AVATAR_SIZE = 28;

function AuthorFace({ author }: { author: Member }): ReactNode {
  return (
    <Tappable
      aria-label={`${author.displayName}’s profile`}
      disabled={author.deleted}
      hitSlop={(size.touch - AVATAR_SIZE) / 2}
      onPress={() => goTo('Member', { userId: author.id })}
    >
      <Avatar member={author} size={AVATAR_SIZE} />
    </Tappable>
  );
}

interface Props extends Omit<BubbleRow, 'kind' | 'key'> {
  isHighlighted: boolean;
  surroundings: Surroundings;
}

export const MessageRow = memo(function MessageRow(props: Props): ReactNode {
  const { message, startsGroup, endsGroup, seenBy, isHighlighted, surroundings } = props;
  const styles = useStyles();
  const content = contentOf(message, useMe().id);
  const actions = actionsFor(message, content, surroundings);
  const shownAuthor = surroundings.isGroup ? content.author : null;

  return (
    <View style={[styles.row, endsGroup && styles.groupEnd]}>
      {isHighlighted && (
        <Animated.View
          testID="highlight"
          entering={FadeIn.duration(motionMs.quick)}
          exiting={FadeOut.duration(motionMs.slow)}
          style={[StyleSheet.absoluteFill, styles.highlight]}
        />
      )}
      <SwipeToReply onReply={actions.reply}>
        <View style={[styles.line, !content.author && styles.ownLine]}>
          {shownAuthor && (
            <View style={styles.face}>{endsGroup && <AuthorFace author={shownAuthor} />}</View>
          )}
          <Bubble
            message={message}
            content={content}
            actions={actions}
            heading={startsGroup ? shownAuthor : null}
            continuesGroup={!startsGroup}
            isHighlighted={isHighlighted}
          />
        </View>
      </SwipeToReply>
      {!isSent(message) && <SendProblem message={message} actions={actions} />}
      {seenBy > 0 && (
        <Text variant="small" tone="muted" style={styles.seenBy}>{`Seen by ${seenBy}`}</Text>
      )}
    </View>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  row: { paddingVertical: 1.5, paddingHorizontal: space.md },
  groupEnd: { marginBottom: space.sm },
  highlight: { backgroundColor: colors.tint },
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  ownLine: { justifyContent: 'flex-end' },
  face: { width: AVATAR_SIZE },
  seenBy: { alignSelf: 'flex-end', marginTop: space.xs },
}));
