import { isBlank, type Message } from '@hereabouts/contract';
import { createSavedMemberStore } from '../../../core/session/member-stores';
import { addToOutbox } from '../outbox/outbox';
import type { UnsentPhoto } from '../outbox/outgoing';
import { type Quote, quoteOf, withoutOriginal } from '../quote';

export interface Draft {
  text: string;
  quote: Quote | null;
  photo: UnsentPhoto | null;
  /** The photo picker was opened from this chat, and has not answered. */
  isPicking: boolean;
}

const BLANK: Draft = { text: '', quote: null, photo: null, isPicking: false };

export const useDrafts = createSavedMemberStore<Record<string, Draft>>(
  {},
  { name: 'chat-drafts', version: 1 },
);

function draftOf(conversationId: string): Draft {
  return useDrafts.getState()[conversationId] ?? BLANK;
}

export function useDraft(conversationId: string): Draft {
  return useDrafts((drafts) => drafts[conversationId] ?? BLANK);
}

export function hasContent({ text, photo }: Draft): boolean {
  return !isBlank(text) || photo !== null;
}

export function changeDraft(conversationId: string, changes: Partial<Draft>): void {
  useDrafts.setState({ [conversationId]: { ...draftOf(conversationId), ...changes } });
}

export function clearDraft(conversationId: string): void {
  useDrafts.setState(({ [conversationId]: cleared, ...others }) => others, true);
}

export function startReply(original: Message): void {
  changeDraft(original.conversationId, { quote: quoteOf(original) });
}

export function dropOriginalFromDraft(conversationId: string, messageId: string): void {
  const draft = draftOf(conversationId);
  if (draft.quote) changeDraft(conversationId, withoutOriginal(draft, messageId));
}

export function sendDraft(conversationId: string): void {
  const draft = draftOf(conversationId);
  // The second tap of a double tap finds it empty.
  if (!hasContent(draft)) return;

  const text = isBlank(draft.text) ? null : draft.text.trim();
  addToOutbox({ conversationId, text, photo: draft.photo, quote: draft.quote });
  clearDraft(conversationId);
}
