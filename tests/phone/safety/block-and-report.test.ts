import { api, appPaths } from '@hereabouts/contract';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { eventWith } from '../../support/chat';
import { casesFor } from '../../support/safety';
import { fill, holdBackAnswerTo, openTab, setUpPhone, tap, waitUntilGone } from '../support';

const { world, phone } = setUpPhone();
let ana, ben;

beforeEach(async () => {
  ana = await world.member({ displayName: 'Ana' });
  ben = await world.member({ displayName: 'Ben' });
});

async function chooseOnProfile(member, action) {
  phone.openLink(appPaths.member(member.id));
  await screen.findByRole('button', { name: 'Add friend' });
  await tap('More');
  await tap(action);
}

async function blockFromProfile(member) {
  await chooseOnProfile(member, 'Block');
  await screen.findByText(`Block ${member.displayName}?`);
  await tap('Block');
  await screen.findByText(`${member.displayName} is blocked`);
}

async function writeReport(note) {
  await chooseOnProfile(ben, 'Report');
  await tap(/^Harassment/);
  await fill('Note (optional)', note);
}

function waitUntilNoButton(name) {
  return waitFor(() => expect(screen.queryAllByRole('button', { name }).length).toBe(0));
}

describe('blocking', () => {
  test('acceptance 10: a blocked member’s profile, events and messages vanish', async () => {
    await ben.createEvent({ title: 'Ben’s barbecue' });
    const shared = await ana.createEvent({ location: { latitude: 48.85, longitude: 2.35 } });
    await ben.join(shared);
    await ben.send(shared.conversationId, 'See you there');
    await phone.launchAs(ana);
    await screen.findByRole('button', { name: /^Ben’s barbecue/ });
    await openTab('People');
    await screen.findByText('Ben');
    phone.openLink(appPaths.chat(shared.conversationId));
    await screen.findByText(/^See you there/);

    await blockFromProfile(ben);

    await screen.findByLabelText('Message');
    await waitUntilGone(/See you there/);
    await tap('Back');
    await screen.findByRole('heading', { name: 'People' });
    await waitUntilGone('Ben');
    await openTab('Map');
    await screen.findByRole('button', { name: 'New event' });
    await waitUntilNoButton(/^Ben’s barbecue/);
  });

  test('acceptance 10: a blocked member cannot find the blocker', async () => {
    await phone.launchAs(ben);
    await openTab('People');
    await screen.findByText('Ana');

    await ana.block(ben);

    await waitUntilGone('Ana');
    phone.openLink(appPaths.member(ana.id));
    expect(await screen.findByText('This profile isn’t available.')).toBeOnTheScreen();
  });

  test('a quote of a blocked member loses their words in the open chat', async () => {
    const cleo = await world.member({ displayName: 'Cleo' });
    const { conversationId } = await eventWith(cleo, ana, ben);
    const original = await ben.send(conversationId, 'North bank?');
    await cleo.send(conversationId, { text: 'South', replyToId: original.id });
    await phone.launchAs(ana);
    phone.openLink(appPaths.chat(conversationId));
    await screen.findAllByText(/^North bank/);

    await blockFromProfile(ben);

    expect(await screen.findByText('Message unavailable')).toBeOnTheScreen();
    expect(screen.queryByText(/North bank/)).toBeNull();
  });

  test('a blocked member’s unread messages stop counting', async () => {
    const { conversationId } = await eventWith(await world.member(), ana, ben);
    await ben.send(conversationId, 'Hello');
    await phone.launchAs(ana);
    await openTab('Chats');
    await screen.findByRole('button', { name: /1 unread/ });

    await ana.block(ben);

    await waitUntilNoButton(/unread/);
  });

  test('a slow block does not close the screen that the member has gone on to', async () => {
    await phone.launchAs(ana);
    await chooseOnProfile(ben, 'Block');
    await screen.findByText('Block Ben?');
    const answer = holdBackAnswerTo(api.blockMember.path);
    await tap('Block');
    const deliverAnswer = await answer;
    phone.openLink(appPaths.friends);

    await deliverAnswer();

    await screen.findByText('Ben is blocked');
    expect(screen.getByRole('heading', { name: 'Friends' })).toBeOnTheScreen();
  });

  test('Unblock takes a member off the list', async () => {
    await ana.block(ben);
    await phone.launchAs(ana);
    await openTab('Profile');
    await tap('Settings');
    await tap('Blocked users');

    await tap('Unblock Ben');
    await screen.findByText('Unblock Ben?');
    await tap('Unblock');

    expect(await screen.findByText('You haven’t blocked anyone')).toBeOnTheScreen();
  });
});

describe('reporting', () => {
  test('a reported message leads to its sender’s suspension', async () => {
    const { conversationId } = await eventWith(ana, ben);
    await ben.send(conversationId, 'Send me money');
    await phone.launchAs(ana);
    phone.openLink(appPaths.chat(conversationId));
    fireEvent(await screen.findByText(/^Send me money/), 'longPress');
    await tap('Report');
    await tap(/^Spam/);
    await fill('Note (optional)', 'He asks everyone');
    await tap('Send report');
    await screen.findByText('Thanks for telling us');

    await phone.switchTo(await world.member({ role: 'moderator' }));
    await openTab('Profile');
    await tap(/^Moderation/);
    await screen.findByText('Send me money');
    await screen.findByText('He asks everyone');
    await tap('Take action');
    await tap(/^Suspend member/);
    await screen.findByText('No reports are waiting');

    await expect(ben.call(api.getMe)).rejects.toMatchObject({ code: 'suspended', status: 403 });
  });

  test('a sent report offers to block', async () => {
    await phone.launchAs(ana);
    await writeReport('');
    await tap('Send report');

    await tap('Block');

    await screen.findByText('Ben is blocked');
    expect(await screen.findByText('This profile isn’t available.')).toBeOnTheScreen();
  });

  test('a note that is too long is explained, and cannot be sent', async () => {
    await phone.launchAs(ana);

    await writeReport('a'.repeat(501));

    expect(await screen.findByText('Use 500 characters or fewer')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
  });

  test('a note is still there after the sheet was dismissed', async () => {
    await phone.launchAs(ana);
    await writeReport('He followed me');
    fireEvent(screen.getByText('Report Ben'), 'accessibilityEscape');
    await waitUntilGone('Report Ben');

    await chooseOnProfile(ben, 'Report');

    expect(await screen.findByLabelText('Note (optional)')).toHaveDisplayValue('He followed me');
  });

  test('a report that was written offline can be sent on reconnecting', async () => {
    await phone.launchAs(ana);
    await writeReport('He followed me');
    phone.setAirplaneMode(true);
    await screen.findByText(/^You’re offline. Send this/);

    phone.setAirplaneMode(false);
    await tap('Send report');

    await screen.findByText('Thanks for telling us');
    const moderator = await world.member({ role: 'moderator' });
    expect(await casesFor(moderator)).toMatchObject([{ reports: [{ note: 'He followed me' }] }]);
  });
});
