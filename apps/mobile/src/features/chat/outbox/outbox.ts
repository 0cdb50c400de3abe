import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { createMemberStore, createSavedMemberStore } from '../../../core/session/member-stores';
import { withoutOriginal } from '../quote';
import type { Outgoing } from './outgoing';

export const useOutbox = createSavedMemberStore<{ messages: Outgoing[] }>(
  { messages: [] },
  { name: 'outbox', version: 1 },
);

/** How much of each photo has gone up, from 0 to 1, by its message's `clientId`. */
export const useUploadProgress = createMemberStore<Record<string, number | undefined>>({});

function changeOutbox(change: (messages: Outgoing[]) => Outgoing[]): void {
  useOutbox.setState(({ messages }) => ({ messages: change(messages) }));
}

/** Writes the outbox to storage and waits. */
export async function saveOutbox(): Promise<void> {
  await useOutbox.setState(useOutbox.getState());
}

export function addToOutbox(
  content: Pick<Outgoing, 'conversationId' | 'text' | 'photo' | 'quote'>,
): void {
  const stamp = { clientId: randomUUID(), createdAt: new Date().toISOString() };
  changeOutbox((messages) => [
    ...messages,
    { ...content, ...stamp, photoUrl: null, problem: null },
  ]);
}

export function updateOutgoing(clientId: string, changes: Partial<Outgoing>): void {
  changeOutbox((messages) =>
    messages.map((message) =>
      message.clientId === clientId ? { ...message, ...changes } : message,
    ),
  );
}

export function removeFromOutbox(clientId: string): void {
  changeOutbox((messages) => messages.filter((message) => message.clientId !== clientId));
}

/** It goes to the back of the queue, which is where the others will see it. */
export function retryOutgoing(failed: Outgoing): void {
  changeOutbox((messages) => [
    ...messages.filter(({ clientId }) => clientId !== failed.clientId),
    { ...failed, photoUrl: null, problem: null },
  ]);
}

export function dropOriginalFromOutbox(messageId: string): void {
  changeOutbox((messages) => messages.map((message) => withoutOriginal(message, messageId)));
}

export function useOutgoing(conversationId: string): Outgoing[] {
  return useOutbox(
    useShallow(({ messages }) =>
      messages.filter((message) => message.conversationId === conversationId),
    ),
  );
}

/** Calls `listener` whenever the member sends in this chat. */
export function useOnQueued(conversationId: string, listener: () => void): void {
  const onQueued = useEffectEvent(listener);
  useEffect(
    () =>
      useOutbox.subscribe(({ messages }, before) => {
        const hasGrown = messages.length > before.messages.length;
        if (hasGrown && messages.at(-1)?.conversationId === conversationId) onQueued();
      }),
    [conversationId],
  );
}
