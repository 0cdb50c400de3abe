import { appPaths } from '@hereabouts/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { fill, tap } from '../support';

// The sizes that FlashList's own Jest setup gives every list.
const LIST_HEIGHT = 900;
const ROW_HEIGHT = 100;

function messageList() {
  return screen.UNSAFE_root.find(({ props }) => props['aria-label'] === 'Messages' && props.data);
}

function scrollEventFor(y) {
  const height = messageList().props.data.length * ROW_HEIGHT;
  return {
    nativeEvent: {
      contentOffset: { x: 0, y: Math.max(0, Math.min(y, height - LIST_HEIGHT)) },
      contentSize: { height },
      layoutMeasurement: { height: LIST_HEIGHT },
    },
  };
}

/** Jest's scroll view ignores what it is told. A phone's moves, and reports where it got to. */
function obeyScrollCommands() {
  function scrollTo({ y = Infinity }) {
    if (this.props['aria-label'] === 'Messages') this.props.onScroll(scrollEventFor(y));
  }
  ScrollView.prototype.scrollTo.mockImplementation(scrollTo);
  ScrollView.prototype.scrollToEnd.mockImplementation(scrollTo);
}

/** Scrolls as a finger would, until the row at `index` is on top. */
export function scrollToRow(index) {
  fireEvent.scroll(screen.getByLabelText('Messages'), scrollEventFor(index * ROW_HEIGHT));
}

/** Keeps scrolling down until the message with this text is drawn. */
export function scrollDownTo(text) {
  return waitFor(() => {
    scrollToRow(Infinity);
    screen.getByText(text);
  });
}

/** The texts of all the bubbles that the list holds, drawn or not, from top to bottom. */
export function bubbleTexts() {
  return messageList().props.data.flatMap(({ message }) => (message ? [message.text] : []));
}

export function clocks() {
  return screen.queryAllByTestId('clock');
}

export function waitUntilSent() {
  return waitFor(() => expect(clocks().length).toBe(0));
}

/** Waits until the bubble with this text is highlighted. */
export function waitForHighlightOn(text) {
  return waitFor(() => {
    const row = screen.UNSAFE_root.find(({ props }) => props.isHighlighted);
    expect(row.props.message.text).toBe(text);
    screen.getByTestId('highlight');
  });
}

export async function openChat(phone, chat) {
  obeyScrollCommands();
  phone.openLink(appPaths.chat(chat));
  await waitFor(() => screen.queryByText('No messages yet') ?? screen.getByLabelText('Messages'));
}

export async function write(text) {
  await fill('Message', text);
  await tap('Send');
}

export async function attachPhoto() {
  await tap('Add a photo');
  await tap('Choose from library');
  await screen.findByText('Photo ready to send');
}

export async function longPress(text) {
  fireEvent(await screen.findByText(text), 'longPress');
}

export async function replyTo(text) {
  await longPress(text);
  await tap('Reply');
}

/** Everything that the app has written to the phone's storage. */
async function storedOnPhone() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

export function waitUntilStored(text) {
  return waitFor(async () => expect(await storedOnPhone()).toContain(text));
}

export function waitUntilErased(text) {
  return waitFor(async () => expect(await storedOnPhone()).not.toContain(text));
}
