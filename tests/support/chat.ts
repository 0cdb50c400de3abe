import { api } from '@hereabouts/contract';
import { openProfile } from './people';

/** An event that the first member hosts and the others have joined. */
export async function eventWith(host, ...guests) {
  const event = await host.createEvent();
  for (const guest of guests) await guest.join(event);
  return event;
}

export function range(first, last) {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

/** Sends "Message 1", "Message 2" and so on, and returns them. */
export function sendNumbered(member, chat, first, last) {
  return Promise.all(range(first, last).map((number) => member.send(chat, `Message ${number}`)));
}

export function pageOf(member, chat, query = {}) {
  return member.call(api.getMessages, { params: { id: chat }, query });
}

export async function historyOf(member, chat) {
  return (await pageOf(member, chat)).messages;
}

export async function textsSeenBy(member, chat) {
  return (await historyOf(member, chat)).map(({ text }) => text);
}

export async function chatsOf(member) {
  return (await member.call(api.getConversations)).conversations;
}

export function deleteMessage(member, { id }) {
  return member.call(api.deleteMessage, { params: { id } });
}

export async function readUpTo(member, { conversationId, seq }) {
  await (await member.connect()).ask('message:read', { conversationId, seq });
}

/** Makes the two friends, and returns the id of their direct chat. */
export async function chatBetween(member, other) {
  await member.befriend(other);
  return (await openProfile(member, other)).conversationId;
}

/** Maya hosts an event that Leo and Priya have joined. */
export async function threeInAChat(world) {
  const [maya, leo, priya] = await Promise.all(
    ['Maya', 'Leo', 'Priya'].map((displayName) => world.member({ displayName })),
  );
  const event = await eventWith(maya, leo, priya);
  return { maya, leo, priya, event, chat: event.conversationId };
}
