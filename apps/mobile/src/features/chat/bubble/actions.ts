import { api, type Message } from '@hereabouts/contract';
import { setStringAsync } from 'expo-clipboard';
import { confirm } from '../../../components/overlays/prompts';
import { outside } from '../../../core/outside';
import { goTo } from '../../../core/routing/navigate';
import { call } from '../../../core/server/http';
import { showDone, showError, showToast } from '../../../core/toast';
import { startReply } from '../composer/drafts';
import { removeFromOutbox } from '../outbox/outbox';
import { type AnyMessage, isSent } from '../outbox/outgoing';
import { receiveDeletion } from '../receiving';
import type { JumpToOriginal } from '../room/use-jumps';
import type { BubbleContent } from './content';

export type ReportMessage = (message: Message) => void;

/** What a bubble needs to know of the room around it. */
export interface Surroundings {
  isGroup: boolean;
  canReply: boolean;
  toOriginal?: JumpToOriginal;
  onReport?: ReportMessage;
}

export type ActionName = 'reply' | 'goToOriginal' | 'openPhoto' | 'copy' | 'delete' | 'report';

/** What can be done with one message. The rest is undefined. */
export type Actions = Partial<Record<ActionName, () => void>>;

async function copy(text: string): Promise<void> {
  await setStringAsync(text);
  showDone('Copied');
}

export function openLink(url: string): Promise<void> {
  return outside()
    .system.openUrl(url)
    .catch(() => showToast({ kind: 'problem', title: 'That link couldn’t be opened' }));
}

async function deleteMessage(message: AnyMessage): Promise<void> {
  const isConfirmed = await confirm({
    title: 'Delete this message?',
    body: isSent(message)
      ? 'It goes for everyone, and so do its quotes in replies.'
      : 'Hereabouts won’t try to send it again.',
    confirmLabel: 'Delete message',
  });
  if (!isConfirmed) return;
  if (!isSent(message)) return removeFromOutbox(message.clientId);

  const { id, conversationId } = message;
  await call(api.deleteMessage, { params: { id } });
  receiveDeletion({ conversationId, messageId: id, deletedAt: new Date().toISOString() });
}

export function actionsFor(
  message: AnyMessage,
  { author, text, quote, status }: BubbleContent,
  { canReply, toOriginal, onReport }: Surroundings,
): Actions {
  const actions: Actions = {};
  if (status === 'deleted') return actions;

  const original = quote?.original;
  if (text) actions.copy = () => copy(text);
  if (!author) actions.delete = () => deleteMessage(message).catch(showError);
  if (original && toOriginal) {
    actions.goToOriginal = () => toOriginal(original.seq, isSent(message) ? message.seq : null);
  }
  if (!isSent(message)) return actions;

  const { photoUrl } = message;
  if (canReply) actions.reply = () => startReply(message);
  if (photoUrl) actions.openPhoto = () => goTo('PhotoViewer', { url: photoUrl });
  if (author && onReport) actions.report = () => onReport(message);
  return actions;
}
