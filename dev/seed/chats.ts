import type { Message } from '@hereabouts/contract';
import { markRead } from '@hereabouts/server/src/features/chat/read-markers';
import { sendMessage } from '@hereabouts/server/src/features/chat/send-message';
import type { Line } from './script';
import { drawSkyline } from './skyline';
import { minutesAgo, type Stage, upload } from './stage';

const MINUTES_BETWEEN_LINES = 4;

interface Chat {
  conversationId: string;
  /** Those who have read it all. Anyone else has read as far as they wrote. */
  readers: string[];
  lines: Line[];
}

/** The chat ends just before the stage's now. */
export async function holdChat(
  stage: Stage,
  { conversationId, readers, lines }: Chat,
): Promise<void> {
  const sent: Message[] = [];
  for (const [index, { from, text, photo, replyTo }] of lines.entries()) {
    const then = minutesAgo(stage, (lines.length - index) * MINUTES_BETWEEN_LINES);
    const sender = stage.member(from);
    const message = await sendMessage(then, sender, {
      conversationId,
      clientId: `demo-${index}`,
      text,
      photoUrl: photo && (await upload(then, sender, 'chat', drawSkyline(photo))),
      replyToId: replyTo === undefined ? undefined : sent[replyTo]?.id,
    });
    await markRead(then, sender.id, { conversationId, seq: message.seq });
    sent.push(message);
  }

  for (const name of readers) {
    await markRead(stage, stage.member(name).id, { conversationId, seq: sent.at(-1)?.seq ?? 0 });
  }
}
