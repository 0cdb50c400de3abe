import { appPaths } from '@hereabouts/contract';
import { screen, waitFor } from '@testing-library/react-native';
import { fill, setUpPhone, tap } from '../support';

const { world, phone } = setUpPhone();
const ADDRESS = '1140 Secret Street';
let host, me, event;

beforeEach(async () => {
  host = await world.member({ displayName: 'Noor' });
  me = await world.member();
  event = await host.createEvent({
    title: 'Secret records',
    placeName: ADDRESS,
    visibility: 'private',
  });
  await phone.launchAs(me);
  phone.openLink(appPaths.event(event.id));
  await tap('Request to join');
  await screen.findByText('Waiting for Noor');
});

async function getInAndReadTheChat() {
  await host.approve(event, me);
  await host.send(event.conversationId, 'Secret door code');
  await tap('Open chat');
  await screen.findByLabelText('Message');
  await waitFor(async () => expect(await phone.everythingStored()).toContain('Secret door code'));
  await waitFor(async () => expect(await phone.everythingStored()).toContain(ADDRESS));
  await tap('Back');
}

test('approval reveals the title and the address live', async () => {
  expect(screen.getByRole('heading', { name: 'Private event' })).toBeOnTheScreen();

  await host.approve(event, me);

  expect(await screen.findByRole('heading', { name: 'Secret records' })).toBeOnTheScreen();
  expect(screen.getByText(ADDRESS)).toBeOnTheScreen();
});

test('a note can follow the request', async () => {
  await tap('Add a note for the host');
  await fill('Note', 'I can bring records. ');
  await tap('Send note');

  await screen.findByRole('button', { name: 'Edit your note' });
  expect(await me.getEvent(event)).toMatchObject({ requestNote: 'I can bring records.' });
});

test('a note that is too long is explained, and stays in the field', async () => {
  await tap('Add a note for the host');
  await fill('Note', 'a'.repeat(201));
  await tap('Send note');

  expect(await screen.findByText('Use 200 characters or fewer')).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('a'.repeat(201));
});

test('Withdraw takes the request back', async () => {
  await tap('Withdraw');

  expect(await screen.findByRole('button', { name: 'Request to join' })).toBeEnabled();
});

test('a declined member reads Not accepted, and cannot ask again', async () => {
  await host.decline(event, me);

  expect(await screen.findByText('Not accepted')).toBeOnTheScreen();
  expect(screen.queryByText('Request to join')).not.toBeOnTheScreen();
});

test('leaving takes the details off the screen and off the phone', async () => {
  await getInAndReadTheChat();

  await tap('Leave');
  await tap('Leave event');

  expect(await screen.findByRole('heading', { name: 'Private event' })).toBeOnTheScreen();
  await waitFor(async () => expect(await phone.everythingStored()).not.toContain('Secret'));
});

test('a removal that the phone missed clears its saved copies at the next start', async () => {
  await getInAndReadTheChat();
  phone.setAirplaneMode(true);
  await host.remove(event, me);

  await phone.launch();
  phone.setAirplaneMode(false);

  await waitFor(async () => expect(await phone.everythingStored()).not.toContain('Secret'));
});
