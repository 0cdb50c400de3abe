import type { Conversation } from '@hereabouts/contract';
import type { IconName } from '../../../components/icon';
import type { Tone } from '../../../core/theme';
import { type Draft, hasContent } from '../composer/drafts';
import type { Outgoing } from '../outbox/outgoing';
import { DELETED, excerptOf, nameOf } from '../words';

interface LastLine {
  words: string;
  tone: Tone;
  icon?: IconName;
}

function describeLastMessage(
  { type, lastMessage, unreadCount }: Conversation,
  myId: string,
): LastLine {
  if (!lastMessage) return { words: 'No messages yet', tone: 'muted' };
  const { sender, text, photoUrl, deletedAt } = lastMessage;
  if (deletedAt) return { words: DELETED, tone: 'muted', icon: 'ban' };

  const isNamed = type === 'event' || sender.id === myId;
  return {
    words: isNamed ? `${nameOf(sender, myId)}: ${excerptOf(text)}` : excerptOf(text),
    tone: unreadCount > 0 ? 'text' : 'muted',
    icon: photoUrl ? 'image' : undefined,
  };
}

/** The line under a chat's name. What the member has not got out yet comes before what was said. */
export function lastLineOf(
  conversation: Conversation,
  unsent: { draft: Draft; outgoing: Outgoing[] },
  myId: string,
): LastLine {
  const { draft, outgoing } = unsent;
  const waiting = outgoing.findLast(({ problem }) => !problem);
  const showsDraft = hasContent(draft) && !conversation.readOnlyReason && !conversation.unreadCount;

  if (showsDraft) return { words: `Draft: ${excerptOf(draft.text)}`, tone: 'accent' };
  if (waiting)
    return { words: `You: ${excerptOf(waiting.text)}`, tone: 'muted', icon: 'time-outline' };
  return describeLastMessage(conversation, myId);
}
