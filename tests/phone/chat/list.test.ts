import { api } from '@hereabouts/contract';
import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { chatBetween, chatsOf, sendNumbered, threeInAChat } from '../../support/chat';
import { fill, openTab, setUpPhone, tap } from '../support';
import * as room from './room';

const { world, phone } = setUpPhone();
let maya, leo, event, chat;

beforeEach(async () => {
  ({ maya, leo, event, chat } = await threeInAChat(world));
  await phone.launchAs(leo);
  await openTab('Chats');
});

function tabBadge() {
  if (Platform.OS === 'android') {
    return screen.getByRole('tab', { name: /^Chats/ }).props.accessibilityLabel.match(/\d+/)?.[0];
  }
  return screen.root.find(({ props }) => props.screenKey?.startsWith('Chats-')).props.badgeValue;
}

async function visitChatUntilSaved() {
  await room.openChat(phone, chat);
  await room.waitUntilStored(api.getMessages.path);
  await tap('Back');
}

function waitUntilServerCountsUnread(unreadCount) {
  return waitFor(async () => expect(await chatsOf(leo)).toMatchObject([{ unreadCount }]));
}

test('the chat with the newest message moves to the top, with its unread count', async () => {
  await maya.send(await chatBetween(maya, leo), 'Coming tonight?');
  await screen.findByText('Coming tonight?');

  await sendNumbered(maya, chat, 1, 2);

  await screen.findByText('Maya: Message 2');
  const [top, below] = screen.getAllByLabelText(/unread/);
  expect(top).toHaveAccessibleName(/^Tacos by the river, 2 unread/);
  expect(below).toHaveAccessibleName(/^Maya, 1 unread/);
});

test('reading clears the count and the tab’s badge', async () => {
  await sendNumbered(maya, chat, 1, 2);
  await waitFor(() => expect(tabBadge()).toBe('1'));

  await tap(/^Tacos by the river, 2 unread/);
  await waitUntilServerCountsUnread(0);
  await tap('Back');

  expect(screen.queryByLabelText(/unread/)).toBeNull();
  expect(tabBadge()).toBeUndefined();
});

test('reading offline counts once the phone is back', async () => {
  await visitChatUntilSaved();
  await maya.send(chat, 'Table is booked');
  await screen.findByText('Maya: Table is booked');
  phone.setAirplaneMode(true);
  await room.openChat(phone, chat);
  await waitFor(() =>
    expect(screen.queryAllByLabelText(/unread/, { hidden: true }).length).toBe(0),
  );
  await tap('Back');

  phone.setAirplaneMode(false);

  await waitUntilServerCountsUnread(0);
});

test('a chat shows its draft', async () => {
  await room.openChat(phone, chat);
  await fill('Message', 'I’ll bring');

  await tap('Back');

  expect(await screen.findByText('Draft: I’ll bring')).toBeOnTheScreen();
});

test('the list and an opened chat are there after a cold start without a network', async () => {
  await sendNumbered(maya, chat, 1, 2);
  await visitChatUntilSaved();
  phone.setAirplaneMode(true);

  await phone.launch();
  await openTab('Chats');
  await tap(/Maya: Message 2/);

  expect(await screen.findByText('Message 1')).toBeOnTheScreen();
  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

test('a removal while the phone was off takes the chat out of its storage', async () => {
  await sendNumbered(maya, chat, 1, 2);
  await visitChatUntilSaved();
  phone.setAirplaneMode(true);
  await maya.remove(event, leo);
  await phone.launch();

  phone.setAirplaneMode(false);

  await room.waitUntilErased('Message 1');
  await openTab('Chats');
  expect(await screen.findByText('No chats yet')).toBeOnTheScreen();
});

test('offline, a message to a chat that was never opened shows with its clock', async () => {
  await screen.findByText('No messages yet');
  phone.setAirplaneMode(true);
  await tap(/No messages yet/);

  await room.write('On my way');

  expect(await screen.findByLabelText('You. On my way. Waiting to send')).toBeOnTheScreen();
});
