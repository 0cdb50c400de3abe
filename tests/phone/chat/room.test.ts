import { api } from '@hereabouts/contract';
import * as content from '@hereabouts/mobile/src/features/chat/bubble/content';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { chatBetween, readUpTo, sendNumbered, threeInAChat } from '../../support/chat';
import { fill, setUpPhone, tap, waitUntilGone } from '../support';
import * as room from './room';

const { world, phone } = setUpPhone();
let maya, leo, priya, event, chat;

beforeEach(async () => {
  ({ maya, leo, priya, event, chat } = await threeInAChat(world));
});

async function openAs(member) {
  await phone.launchAs(member);
  await room.openChat(phone, chat);
}

/** Resolves once the server has answered a request for older messages, with a way to let it in. */
function holdBackOlderPage() {
  return new Promise((onHeld) => {
    const interceptor = axios.interceptors.response.use((response) => {
      if (!response.config.params?.before) return response;
      axios.interceptors.response.eject(interceptor);
      return new Promise((resolve) => onHeld(() => resolve(response)));
    });
  });
}

test('a chat opens at its first unread message, and counts those below', async () => {
  const sent = await sendNumbered(maya, chat, 1, 100);
  await readUpTo(leo, sent[19]);

  await openAs(leo);

  expect(await screen.findByText('New messages')).toBeOnTheScreen();
  expect(screen.getByText('Message 21')).toBeOnTheScreen();
  expect(await screen.findByLabelText(/^Go down, 7\d new messages/)).toBeOnTheScreen();
});

test('a message that arrives while an older page is loading stays', async () => {
  const sent = await sendNumbered(maya, chat, 1, 40);
  await readUpTo(leo, sent.at(-1));
  const held = holdBackOlderPage();
  await openAs(leo);
  room.scrollToRow(0);
  const letOlderPageIn = await held;

  const arrived = await priya.send(chat, 'Meanwhile');
  await waitFor(() => expect(room.bubbleTexts()).toContain('Meanwhile'));
  letOlderPageIn();

  const texts = [...sent, arrived].map(({ text }) => text);
  await waitFor(() => expect(room.bubbleTexts()).toEqual(texts));
});

test('a member has message 10, drops off and returns as 91 arrives: 11 to 90 are all there', async () => {
  const before = await sendNumbered(maya, chat, 1, 10);
  await openAs(leo);
  phone.setAirplaneMode(true);
  const missed = await sendNumbered(maya, chat, 11, 90);

  phone.setAirplaneMode(false);
  const onReturn = await maya.send(chat, 'Message 91');

  const texts = [...before, ...missed, onReturn].map(({ text }) => text);
  await waitFor(() => expect(room.bubbleTexts()).toEqual(texts));
});

test('typing re-renders no bubble', async () => {
  const drawBubble = jest.spyOn(content, 'contentOf');
  await maya.send(chat, 'Table is booked');
  await openAs(leo);
  await screen.findByText('Table is booked');
  expect(drawBubble).toHaveBeenCalled();
  drawBubble.mockClear();

  for (const typed of ['G', 'Go', 'Goo', 'Good']) await fill('Message', typed);

  expect(drawBubble).not.toHaveBeenCalled();
});

test('a new message re-renders no earlier bubble', async () => {
  const drawBubble = jest.spyOn(content, 'contentOf');
  await maya.send(chat, 'Table is booked');
  await openAs(leo);
  await screen.findByText('Table is booked');
  drawBubble.mockClear();

  await priya.send(chat, 'On my way');
  await screen.findByText('On my way');

  const drawnTexts = drawBubble.mock.results.map(({ value }) => value.text);
  expect(new Set(drawnTexts)).toEqual(new Set(['On my way']));
});

test('a link opens', async () => {
  await maya.send(chat, 'The menu is at https://example.com/tacos.');
  await openAs(leo);

  fireEvent.press(await screen.findByText('https://example.com/tacos'));

  expect(phone.outside.system.openUrl).toHaveBeenCalledWith('https://example.com/tacos');
});

test('a photo opens full screen', async () => {
  await maya.send(chat, { photoUrl: await maya.upload('chat') });
  await openAs(leo);

  await tap('Open photo');

  expect(await screen.findByLabelText('Photo, full screen')).toBeOnTheScreen();
});

test('the header leads to the event', async () => {
  await openAs(leo);

  await tap(/3 going/);

  expect(await screen.findByText('Riverwalk at Wells Street')).toBeOnTheScreen();
});

test('a block takes the other’s words out of the open room, its quotes and the draft', async () => {
  const rude = await priya.send(chat, 'Something rude');
  await openAs(leo);
  await room.replyTo('Something rude');
  await maya.send(chat, { text: 'Not here, please', replyToId: rude.id });
  await screen.findByText('Not here, please');

  await leo.block(priya);

  await waitUntilGone('Something rude');
  expect(room.bubbleTexts()).toEqual(['Not here, please']);
});

test('an open room that was lost by leaving comes back with the seat', async () => {
  await maya.send(chat, 'Table is booked');
  await openAs(leo);
  await leo.leave(event);
  await screen.findByText('This chat isn’t available');

  await leo.join(event);

  expect(await screen.findByText('Table is booked')).toBeOnTheScreen();
});

test('unfriending closes the open direct chat', async () => {
  chat = await chatBetween(maya, leo);
  await openAs(leo);

  await maya.call(api.unfriend, { params: { id: leo.id } });

  expect(await screen.findByText(/no longer friends/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

describe('acceptance 11: a premium member reads a message', () => {
  async function sendAndHaveItRead({ premium }) {
    const [sender, reader] = [
      await world.member({ premium }),
      await world.member({ premium: true }),
    ];
    await Promise.all([sender.join(event), reader.join(event)]);
    await openAs(sender);
    await room.write('Hello');
    await room.waitUntilSent();

    await readUpTo(reader, { conversationId: chat, seq: 1 });
    await reader.send(chat, 'Read it');
    await screen.findByText('Read it');
  }

  test('a premium sender sees "Seen by 1"', async () => {
    await sendAndHaveItRead({ premium: true });

    expect(await screen.findByText('Seen by 1')).toBeOnTheScreen();
  });

  test('a free sender sees nothing', async () => {
    await sendAndHaveItRead({ premium: false });

    expect(screen.queryByText(/Seen by/)).toBeNull();
  });
});
