import { api, appPaths } from '@hereabouts/contract';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  liftSuspension,
  report,
  resolveFirstCase,
  reviewFirstSelfie,
  sendSelfie,
  suspend,
} from '../../support/safety';
import { openTab, setUpPhone, tap } from '../support';

const { world, phone } = setUpPhone();
let member, moderator;

beforeEach(async () => {
  member = await world.member({ displayName: 'Ana', hasFace: true });
  moderator = await world.member({ role: 'moderator' });
});

async function openVerification(who = member) {
  await phone.launchAs(who);
  phone.openLink(appPaths.verification);
}

async function openModeration() {
  await phone.switchTo(moderator);
  await openTab('Profile');
  await tap(/^Moderation/);
}

async function deleteForGood() {
  await tap('Delete my account');
  await tap('Delete for good');
  await screen.findByText('Continue with email');
}

describe('verification', () => {
  test('a selfie that a moderator approves earns the badge', async () => {
    await openVerification();
    await tap('Open camera');
    await tap('Take selfie');
    await tap('Send for review');
    await screen.findByText('Your selfie is in review');

    await openModeration();
    await tap('Selfies · 1', 'radio');
    await tap('Approve');
    await screen.findByText('No selfies are waiting');

    phone.openLink(appPaths.member(member.id));
    expect(await screen.findByLabelText('Verified')).toBeOnTheScreen();
  });

  test('Retake returns to the camera', async () => {
    await openVerification();
    await tap('Open camera');
    await tap('Take selfie');

    await tap('Retake');

    expect(await screen.findByRole('button', { name: 'Take selfie' })).toBeOnTheScreen();
  });

  test('a denied camera leads to the phone’s Settings', async () => {
    phone.outside.selfieCamera.requestAccess = async () => false;
    await openVerification();
    await tap('Open camera');
    await screen.findByText(/can’t use the camera/);

    await tap('Settings');

    expect(phone.outside.system.openSettings).toHaveBeenCalled();
  });

  test('a camera that fails can be tried again', async () => {
    await openVerification();
    await tap('Open camera');
    await screen.findByRole('button', { name: 'Take selfie', disabled: false });
    fireEvent(screen.root.findByType(phone.outside.selfieCamera.Viewfinder), 'fail');

    await tap('Retry');
    await tap('Take selfie');

    expect(await screen.findByLabelText('Your selfie')).toBeOnTheScreen();
  });

  test('a rejection shows at once, with another try', async () => {
    await sendSelfie(member);
    await openVerification();
    await screen.findByText('Your selfie is in review');

    await reviewFirstSelfie(moderator, 'rejected');

    expect(await screen.findByText(/^Your last selfie didn’t match/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open camera' })).toBeEnabled();
  });

  test('a member without a photo is asked for one first', async () => {
    await openVerification(await world.member());

    expect(await screen.findByText('Add a profile photo first')).toBeOnTheScreen();
  });
});

describe('moderation', () => {
  test('a case that a colleague has resolved says so, and leaves the queue', async () => {
    await report(await world.member(), 'user', member);
    await openModeration();
    await screen.findByText('1 report');
    await resolveFirstCase(await world.member({ role: 'moderator' }), 'dismiss');

    await tap('Dismiss');

    expect(await screen.findByText('This is no longer waiting for review.')).toBeOnTheScreen();
    expect(await screen.findByText('No reports are waiting')).toBeOnTheScreen();
  });

  test('a moderator lifts a suspension', async () => {
    await suspend(member);
    await openModeration();
    await tap('Suspended', 'radio');

    await tap('Lift the suspension of Ana');
    await tap('Lift suspension');

    expect(await screen.findByText('No one is suspended')).toBeOnTheScreen();
  });
});

describe('a member who is suspended with the app open', () => {
  beforeEach(async () => {
    await phone.launchAs(member);
    await suspend(member);
    await screen.findByText('Your account is suspended');
  });

  test('can write to the contact address', async () => {
    await tap(/support@hereabouts.test/);

    expect(phone.outside.system.openUrl).toHaveBeenCalledWith('mailto:support@hereabouts.test');
  });

  test('is let back in on returning to the app after it is lifted', async () => {
    phone.setAppState('background');
    await liftSuspension(moderator, member);

    phone.setAppState('active');

    expect(await screen.findByRole('button', { name: 'New event' })).toBeOnTheScreen();
  });

  test('can delete the account', async () => {
    await tap('Delete account');

    await deleteForGood();

    await expect(member.call(api.getMe)).rejects.toMatchObject({ code: 'signed_out' });
    expect(await moderator.call(api.getSuspensions)).toMatchObject({ total: 0 });
  });
});

test('deleting the account says so, and leaves nothing of it on the phone', async () => {
  await phone.launchAs(member);
  await openTab('Profile');
  await tap('Settings');
  await tap('Delete account');

  await deleteForGood();

  expect(await screen.findByText('Your account is deleted')).toBeOnTheScreen();
  expect(await phone.outside.tokenStore.read()).toBeNull();
  await waitFor(async () => expect(await phone.everythingStored()).not.toContain(member.email));
});
