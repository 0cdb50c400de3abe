import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { impactAsync } from 'expo-haptics';
import { TextInput } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { deleteMessage, historyOf, readUpTo, sendNumbered, threeInAChat } from '../../support/chat';
import { fill, setUpPhone, tap, waitUntilGone } from '../support';
import * as room from './room';

const { world, phone } = setUpPhone();
let maya, leo, priya, event, chat;

beforeEach(async () => {
  ({ maya, leo, priya, event, chat } = await threeInAChat(world));
});

async function openAsLeo() {
  await phone.launchAs(leo);
  await room.openChat(phone, chat);
}

function menuChoices() {
  return ['Reply', 'Copy', 'Delete', 'Report'].filter((name) =>
    screen.queryByRole('button', { name }),
  );
}

describe('with a question from Priya', () => {
  const QUESTION = 'North or south bank?';
  const QUOTE = `Quote of Priya: ${QUESTION}`;
  let question;

  beforeEach(async () => {
    question = await priya.send(chat, QUESTION);
    await openAsLeo();
  });

  test('acceptance 5: a reply shows the quoted preview, and tapping it goes to the original', async () => {
    await room.replyTo(QUESTION);
    await room.write('South side');
    await room.waitUntilSent();

    await tap(QUOTE);

    await room.waitForHighlightOn(QUESTION);
    expect((await historyOf(maya, chat)).at(-1)).toMatchObject({ replyPreview: QUESTION });
  });

  test('a long press gives a haptic, and Reply, Copy and Report', async () => {
    await room.longPress(QUESTION);

    expect(impactAsync).toHaveBeenCalled();
    expect(menuChoices()).toEqual(['Reply', 'Copy', 'Report']);
  });

  test('Copy takes the message’s text', async () => {
    await room.longPress(QUESTION);

    await tap('Copy');

    await screen.findByText('Copied');
    expect(setStringAsync).toHaveBeenCalledWith(QUESTION);
  });

  test('a swipe replies: the keyboard opens, and what was typed stays', async () => {
    await fill('Message', 'South');

    fireGestureHandler(getByGestureTestId('swipe-to-reply'), [{ translationX: -70 }]);

    await screen.findByText('Replying to Priya');
    await waitFor(() => expect(TextInput.prototype.focus).toHaveBeenCalled());
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('South');
  });

  test('a cancelled reply goes as a plain message', async () => {
    await room.replyTo(QUESTION);

    await tap('Cancel reply');
    await room.write('Hello');

    await room.waitUntilSent();
    expect((await historyOf(maya, chat)).at(-1)).toMatchObject({ text: 'Hello', replyToId: null });
  });

  test('draft, quote and photo survive Android ending the app while its picker is open', async () => {
    const { photos } = phone.outside;
    photos.recoverPicked.mockResolvedValueOnce(await photos.pick());
    photos.pick.mockReturnValueOnce(new Promise(() => undefined));
    await room.replyTo(QUESTION);
    await fill('Message', 'This side');
    await tap('Add a photo');
    await tap('Take a photo');

    await openAsLeo();
    await screen.findByText('Photo ready to send');
    await tap('Send');

    await room.waitUntilSent();
    expect((await historyOf(maya, chat)).at(-1)).toMatchObject({
      text: 'This side',
      photoUrl: expect.any(String),
      replyToId: question.id,
    });
  });

  test('a reply whose original is deleted mid-draft still sends', async () => {
    await room.replyTo(QUESTION);
    await deleteMessage(priya, question);
    await waitUntilGone(QUESTION);

    await room.write('South side');

    await room.waitUntilSent();
    expect(
      screen.getByLabelText(/^You. Replying to Message unavailable. South side/),
    ).toBeOnTheScreen();
  });

  test('deleting one’s own message makes its quotes unavailable', async () => {
    const regretted = await leo.send(chat, 'Wrong chat');
    await maya.send(chat, { text: 'What?', replyToId: regretted.id });
    await screen.findByLabelText('Quote of You: Wrong chat');

    fireEvent(screen.getByLabelText(/^You. Wrong chat/), 'longPress');
    await tap('Delete');
    await tap('Delete message');

    expect(await screen.findByText('Message unavailable')).toBeOnTheScreen();
    expect(screen.queryByText('Wrong chat')).toBeNull();
  });

  test('a phone that was offline loses a deleted original, though its chat stays closed', async () => {
    await maya.send(chat, { text: 'South', replyToId: question.id });
    await screen.findByLabelText(QUOTE);
    await room.waitUntilStored('South');
    await tap('Back');
    phone.setAirplaneMode(true);
    await deleteMessage(priya, question);

    phone.setAirplaneMode(false);

    await room.waitUntilErased(QUESTION);
  });

  test('a screen reader reads the quote, and can go to the original', async () => {
    await maya.send(chat, { text: 'South', replyToId: question.id });
    const bubble = await screen.findByLabelText(/^Maya. Replying to Priya: North or south bank/);

    fireEvent(bubble, 'accessibilityAction', { nativeEvent: { actionName: 'Go to original' } });

    await room.waitForHighlightOn(QUESTION);
    const offered = bubble.props.accessibilityActions.map(({ label }) => label);
    expect(offered).toEqual(['Reply', 'Go to original', 'Copy', 'Report']);
  });

  test('a read-only chat says why and offers no Reply, but its quotes still jump', async () => {
    await maya.send(chat, { text: 'South', replyToId: question.id });
    await maya.cancelEvent(event);
    await screen.findByText('This event was cancelled, so its chat is read-only.');

    await tap(QUOTE);
    await room.waitForHighlightOn(QUESTION);
    await room.longPress('South');

    expect(menuChoices()).toEqual(['Copy', 'Report']);
  });
});

describe('with 300 messages, of which the last quotes number 5', () => {
  let texts;

  beforeEach(async () => {
    const earlier = await sendNumbered(maya, chat, 1, 299);
    const last = await priya.send(chat, { text: 'Message 300', replyToId: earlier[4].id });
    texts = [...earlier, last].map(({ text }) => text);
    await readUpTo(leo, last);
    await openAsLeo();
  });

  test('the quote lands on number 5, and scrolling down shows 6 to 300 once each, in order', async () => {
    expect(room.bubbleTexts()).toEqual(texts.slice(-30));

    await tap('Quote of Maya: Message 5');
    await room.waitForHighlightOn('Message 5');
    await room.scrollDownTo('Message 300');

    expect(room.bubbleTexts()).toEqual(texts);
  });

  test('offline, the quote explains why it cannot go there', async () => {
    phone.setAirplaneMode(true);

    await tap('Quote of Maya: Message 5');

    expect(
      await screen.findByText('Connect to the internet to go to that message'),
    ).toBeOnTheScreen();
  });
});
