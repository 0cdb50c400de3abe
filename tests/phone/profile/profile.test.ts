import { api } from '@hereabouts/contract';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { sendSelfie } from '../../support/safety';
import {
  fill,
  holdBackAnswerTo,
  openTab,
  setUpPhone,
  signOut,
  tap,
  waitUntilGone,
} from '../support';

const { world, phone } = setUpPhone();
let sam;

beforeEach(async () => {
  sam = await world.member({ displayName: 'Samira' });
});

async function openFromProfile(row) {
  await phone.launchAs(sam);
  await openTab('Profile');
  await tap(row);
}

async function saveProfile() {
  await tap('Save');
  await screen.findByText('Profile saved');
  return sam.call(api.getMe);
}

async function flip(label, value) {
  fireEvent(await screen.findByLabelText(label), 'valueChange', value);
}

test('the name, bio, gender and interests can be edited', async () => {
  await openFromProfile('Edit profile');

  await fill('Name', ' Zoë ');
  await fill('About you', 'Here for the tacos 🌮');
  await tap('Woman', 'radio');
  await tap('Nightlife', 'checkbox');

  expect(await saveProfile()).toMatchObject({
    displayName: 'Zoë',
    bio: 'Here for the tacos 🌮',
    gender: 'woman',
    interests: ['nightlife'],
  });
});

test('an added photo can be made the main one', async () => {
  const old = await sam.upload('profile');
  await sam.updateMe({ photoUrls: [old] });
  await openFromProfile('Edit profile');

  await tap('Add a photo');
  await tap('Choose from library');
  await tap('Photo 2');
  await tap('Make main photo');

  expect((await saveProfile()).photoUrls).toEqual([expect.any(String), old]);
});

test('changing the main photo warns a member who has sent a selfie', async () => {
  await sam.updateMe({ photoUrls: [await sam.upload('profile')] });
  await sendSelfie(sam);
  await openFromProfile('Edit profile');

  await tap('Main photo');
  await tap('Remove photo');
  await tap('Save');

  expect(await screen.findByText('Change your main photo?')).toBeOnTheScreen();
  expect(await sam.call(api.getMe)).toMatchObject({ verification: 'pending' });
});

test('Save repeats a problem, whose field may be out of sight', async () => {
  await openFromProfile('Edit profile');
  await fill('Name', ' ');

  await tap('Save');

  expect(await screen.findByText('Not saved yet')).toBeOnTheScreen();
});

test('a late answer does not put an older profile back', async () => {
  await phone.launchAs(sam);
  await openTab('Profile');
  const olderAnswer = holdBackAnswerTo(api.getMe.path);
  await sam.updateMe({ displayName: 'Older' });
  const deliverOlderAnswer = await olderAnswer;
  await sam.updateMe({ displayName: 'Newer' });
  await screen.findByText(/^Newer, /);

  await deliverOlderAnswer();

  expect(screen.getByText(/^Newer, /)).toBeOnTheScreen();
});

test('leaving with unsaved changes asks first', async () => {
  await openFromProfile('Edit profile');
  await fill('About you', 'Half a thought');

  await tap('Back');
  await tap('Keep editing');

  expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
});

test('the distance can be hidden', async () => {
  await openFromProfile(/^Privacy/);

  await flip('Hide my distance', true);

  await waitFor(async () => expect((await sam.call(api.getMe)).hideDistance).toBe(true));
});

test('sleep mode shows a reminder that can turn it off', async () => {
  await openFromProfile(/^Privacy/);
  await flip('Sleep mode', true);
  await tap('Back');
  await screen.findByText(/Sleep mode on$/);

  await tap('Turn off');

  await waitUntilGone(/Sleep mode/);
  expect(await sam.call(api.getMe)).toMatchObject({ sleepMode: false });
});

test('email notices can be turned off', async () => {
  await openFromProfile('Settings');

  await flip('Email notices', false);

  await waitFor(async () => expect((await sam.call(api.getMe)).emailNotices).toBe(false));
});

test('the chosen theme reaches the system’s own controls', async () => {
  await openFromProfile('Settings');

  await tap('Light', 'radio');

  await waitFor(() => expect(phone.outside.system.setAppearance).toHaveBeenLastCalledWith('light'));
});

test('signing out wipes what the phone had saved', async () => {
  await world.member({ displayName: 'Maya' });
  await phone.launchAs(sam);
  await openTab('People');
  await waitFor(async () => expect(await phone.everythingStored()).toContain('Maya'));

  await signOut();

  await waitFor(async () => expect(await phone.everythingStored()).not.toMatch(/Maya|Samira/));
  await waitFor(async () => expect(await phone.everythingStored()).not.toContain(sam.token));
});
