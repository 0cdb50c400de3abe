import { signOut } from '@hereabouts/mobile/src/core/session/session';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanupAsync, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Socket } from 'socket.io-client';
import { historyOf, textsSeenBy, threeInAChat } from '../../support/chat';
import { fill, openTab, setUpPhone, tap } from '../support';
import * as room from './room';

const { world, phone } = setUpPhone();
let maya, leo, priya, event, chat;

beforeEach(async () => {
  ({ maya, leo, priya, event, chat } = await threeInAChat(world));
  await openAs(leo);
});

async function openAs(member) {
  await phone.launchAs(member);
  await room.openChat(phone, chat);
}

async function switchTo(conversationId) {
  await tap('Back');
  await room.openChat(phone, conversationId);
}

function waitUntilMayaSees(texts, conversationId = chat) {
  return waitFor(async () => expect(await textsSeenBy(maya, conversationId)).toEqual(texts));
}

/** The next message vanishes on a link that looks alive, and its ack times out without the wait. */
function timeOutNextSend() {
  const { emit } = Socket.prototype;
  return new Promise((onLost) => {
    const spy = jest.spyOn(Socket.prototype, 'emit').mockImplementation(function (name, ...rest) {
      if (name !== 'message:send') return emit.call(this, name, ...rest);
      spy.mockRestore();
      jest.spyOn(this.io.engine, 'write').mockImplementation(() => undefined);
      onLost(rest[0].text);
      return this.timeout(50).emit(name, ...rest);
    });
  });
}

test('acceptance 6: offline a text shows a clock, and on reconnect it is delivered', async () => {
  phone.setAirplaneMode(true);

  await room.write('On my way');
  await waitFor(() => expect(room.clocks()).toHaveLength(1));
  phone.setAirplaneMode(false);

  await room.waitUntilSent();
  expect(await textsSeenBy(maya, chat)).toEqual(['On my way']);
});

test('"1", "2", "3" are written offline and "1" times out once: everyone sees 1, 2, 3', async () => {
  phone.setAirplaneMode(true);
  for (const text of ['1', '2', '3']) await room.write(text);
  const lost = timeOutNextSend();

  phone.setAirplaneMode(false);

  expect(await lost).toBe('1');
  await room.waitUntilSent();
  expect(room.bubbleTexts()).toEqual(['1', '2', '3']);
  expect(await textsSeenBy(maya, chat)).toEqual(['1', '2', '3']);
});

test('the ack is lost and both sides restart: one row, one bubble, no clock', async () => {
  phone.link.swallow('replies');
  await room.write('Only once');
  await waitUntilMayaSees(['Only once']);

  await cleanupAsync();
  phone.link.restore();
  await world.restartServer();
  await openAs(leo);
  // The outbox goes in order, so this one is sent only after the first was sent again.
  await room.write('And the next');

  await room.waitUntilSent();
  expect(room.bubbleTexts()).toEqual(['Only once', 'And the next']);
  expect(await textsSeenBy(maya, chat)).toEqual(['Only once', 'And the next']);
});

test('a reply written offline keeps its quote through a restart, and goes with no chat open', async () => {
  const question = await maya.send(chat, 'Who has cards?');
  await room.replyTo('Who has cards?');
  phone.setAirplaneMode(true);
  await room.write('I do');

  await phone.launch();
  phone.setAirplaneMode(false);

  await waitUntilMayaSees(['Who has cards?', 'I do']);
  expect((await historyOf(maya, chat)).at(-1).replyToId).toBe(question.id);
});

test('an outbox that was stored as version 1 is still sent', async () => {
  const stored = {
    clientId: 'stored-earlier',
    conversationId: chat,
    text: 'From before the update',
    photo: null,
    photoUrl: null,
    quote: null,
    createdAt: world.timeIn(0),
    problem: null,
  };
  await cleanupAsync();
  await AsyncStorage.setItem(
    'outbox',
    JSON.stringify({ version: 1, state: { messages: [stored] } }),
  );

  await phone.launch();

  await waitUntilMayaSees(['From before the update']);
});

test('a message queued before signing out is neither sent nor shown to the next member', async () => {
  phone.setAirplaneMode(true);
  await room.write('From Leo');
  await signOut();
  phone.setAirplaneMode(false);

  await tap('Continue with email');
  await fill('Email', priya.email);
  await tap('Send code');
  await screen.findByText('Check your inbox');
  await fill('Code', await world.signInCodeOf(priya.email));
  await room.openChat(phone, chat);
  await room.write('From Priya');

  await waitUntilMayaSees(['From Priya']);
  expect(room.bubbleTexts()).toEqual(['From Priya']);
  await room.waitUntilErased('From Leo');
});

test('a message to a chat that has closed says why, and offers Copy', async () => {
  phone.setAirplaneMode(true);
  await room.write('I’ll bring cards');
  await maya.cancelEvent(event);

  phone.setAirplaneMode(false);

  await screen.findByText('Not sent. This event was cancelled, so its chat is read-only.');
  await tap('Copy');
  expect(setStringAsync).toHaveBeenCalledWith('I’ll bring cards');
});

test('a removed member’s message holds up no other, and can be reached from the list', async () => {
  const { conversationId: otherChat } = await leo.join(await maya.createEvent());
  await switchTo(otherChat);
  phone.setAirplaneMode(true);
  await switchTo(chat);
  await room.write('Too late');
  await switchTo(otherChat);
  await room.write('Still welcome');
  await tap('Back');
  await maya.remove(event, leo);

  phone.setAirplaneMode(false);

  await waitUntilMayaSees(['Still welcome'], otherChat);
  await openTab('Chats');
  await tap('Show');
  expect(await screen.findByLabelText('You. Too late. Not sent')).toBeOnTheScreen();
});

test('a failed photo lets the next message pass, and goes on Retry', async () => {
  jest.spyOn(phone.outside.photos, 'toFormData').mockRejectedValueOnce(new Error('Unreadable'));
  await room.attachPhoto();
  await room.write('The menu');
  await room.write('Pick one');
  await waitUntilMayaSees(['Pick one']);

  await tap('Retry');

  await waitUntilMayaSees(['Pick one', 'The menu']);
  expect(await maya.canLoad((await historyOf(maya, chat)).at(-1).photoUrl)).toBe(true);
});

test('a reply that is refused for good keeps none of the words that it quoted', async () => {
  await maya.send(chat, 'The door code is 4711');
  await room.replyTo('The door code is 4711');
  phone.setAirplaneMode(true);
  await room.write('Thanks');
  await maya.remove(event, leo);

  phone.setAirplaneMode(false);

  expect(await screen.findByLabelText('You. Thanks. Not sent')).toBeOnTheScreen();
  await room.waitUntilErased('door code');
});

test('a reply that waits for Retry loses the words of a member who blocks its writer', async () => {
  await priya.send(chat, 'Send me the menu');
  await room.replyTo('Send me the menu');
  jest.spyOn(phone.outside.photos, 'toFormData').mockRejectedValueOnce(new Error('Unreadable'));
  await room.attachPhoto();
  await room.write('Here it is');
  await screen.findByText(/^Not sent/);

  await priya.block(leo);

  expect(await screen.findByText('Message unavailable')).toBeOnTheScreen();
  await room.waitUntilErased('Send me the menu');
});

test('text past the limit is kept and flagged, and cannot be sent', async () => {
  await fill('Message', '🌮'.repeat(2003));

  expect(screen.getByText('3 characters too long')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});
