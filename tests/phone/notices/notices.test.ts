import { api, appPaths } from '@hereabouts/contract';
import { tapNotification, useTray } from '@hereabouts/dev/stand-ins/notifications';
import { cleanupAsync, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { subHours } from 'date-fns';
import { HOUR } from '../../support/time';
import { setUpPhone, tap } from '../support';

const { world, phone } = setUpPhone();
const tray = useTray.getState;
let host, guest, picnic;

beforeEach(async () => {
  host = await world.member({ displayName: 'Maya' });
  guest = await world.member();
  picnic = await host.createEvent({ title: 'Picnic', description: 'Bring a blanket' });
});

function expectBanners(bodies) {
  return waitFor(() => expect(tray().shown.map(({ body }) => body)).toEqual(bodies));
}

function expectRemindersFor(events) {
  const reminders = events.map(({ title, startAt }) => ({ title, at: subHours(startAt, 1) }));
  return waitFor(() => expect(tray().reminders).toMatchObject(reminders));
}

describe('permission', () => {
  test('is asked for after the first join, and not before', async () => {
    await phone.launchAs(guest);
    phone.openLink(appPaths.event(picnic.id));
    await screen.findByText('Bring a blanket');
    expect(tray().promptCount).toBe(0);

    await tap('Join');

    await waitFor(() => expect(tray().promptCount).toBe(1));
  });

  test('is not asked for again at the next launch', async () => {
    await guest.join(picnic);
    await phone.launchAs(guest);
    await expectRemindersFor([picnic]);
    const walk = await guest.createEvent({ title: 'Walk', startAt: world.timeIn(5 * HOUR) });

    await phone.launch();

    await expectRemindersFor([picnic, walk]);
    expect(tray().promptCount).toBe(1);
  });
});

test('the app registers for push by itself', async () => {
  await guest.join(picnic);

  await phone.launchAs(guest);

  await waitFor(
    async () => {
      await host.send(picnic.conversationId, 'Are you there?');
      expect(tray().shown[0]).toMatchObject({ title: 'Picnic', body: 'Maya: Are you there?' });
    },
    { interval: 500 },
  );
});

test('a notification that starts the app opens its screen', async () => {
  tapNotification({ path: appPaths.event(picnic.id) });

  await phone.launchAs(guest);

  expect(await screen.findByText('Bring a blanket')).toBeOnTheScreen();
});

describe('a notice', () => {
  beforeEach(async () => {
    await guest.join(picnic);
    // The app does this too, but nothing on screen tells when it has.
    await guest.call(api.registerPushToken, { body: await phone.outside.push.register() });
    await phone.launchAs(guest);
  });

  test('is a toast in the open app, and a tap on it opens its screen', async () => {
    await host.updateEvent(picnic, { placeName: 'The rose garden' });

    fireEvent.press(await screen.findByText('Picnic has a new place'));

    expect(await screen.findByText('Bring a blanket')).toBeOnTheScreen();
  });

  test('that was a toast is not a banner too', async () => {
    await host.updateEvent(picnic, { placeName: 'The rose garden' });
    await screen.findByText('Picnic has a new place');
    await world.finishJobs();

    await host.send(picnic.conversationId, 'A later push');

    await expectBanners(['Maya: A later push']);
  });

  test('is a banner, and no toast, while the app is in the background', async () => {
    phone.setAppState('background');

    await host.updateEvent(picnic, { placeName: 'The rose garden' });

    await expectBanners([expect.stringContaining('The rose garden')]);
    expect(screen.queryByText('Picnic has a new place')).toBeNull();
  });

  test('is not shown for the room that is open', async () => {
    const walk = await guest.join(await host.createEvent({ title: 'Walk' }));
    phone.openLink(appPaths.chat(picnic.conversationId));
    await screen.findByLabelText('Message');

    await host.send(picnic.conversationId, 'In this room');
    await world.finishJobs();
    await host.send(walk.conversationId, 'In another room');

    await expectBanners(['Maya: In another room']);
  });

  test('is shown for a room that was left open in the background', async () => {
    phone.openLink(appPaths.chat(picnic.conversationId));
    await screen.findByLabelText('Message');
    phone.setAppState('background');

    await host.send(picnic.conversationId, 'Still coming?');

    await expectBanners(['Maya: Still coming?']);
  });
});

describe('the reminder of a joined event', () => {
  beforeEach(async () => {
    await guest.join(picnic);
    await phone.launchAs(guest);
    await expectRemindersFor([picnic]);
  });

  test('moves with the event’s start', async () => {
    const moved = await host.updateEvent(picnic, { startAt: world.timeIn(5 * HOUR) });

    await expectRemindersFor([moved]);
  });

  test.each([
    ['the member leaves', () => guest.leave(picnic)],
    ['the host cancels', () => host.cancelEvent(picnic)],
    ['the session ends', () => guest.call(api.signOut)],
  ])('goes when %s', async (_, happen) => {
    await happen();

    await expectRemindersFor([]);
  });

  test('stays when the app is closed', async () => {
    await cleanupAsync();

    expect(tray().reminders).toHaveLength(1);
  });
});
