import { setTimeout } from 'node:timers/promises';
import { CHICAGO } from '@hereabouts/dev/protocol';
import { queryClient } from '@hereabouts/mobile/src/core/cache/queries';
import { screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { openTab, setUpPhone, tap } from '../support';

const { world, phone } = setUpPhone();

const BERLIN = { latitude: 52.52, longitude: 13.405 };
const CHESS_PIN = 'Chess, Food & Drink';
const POETRY_PIN = 'Poetry, Food & Drink';
const SLOW_ANSWER_MS = 500;

function kmNorth(km) {
  return { ...CHICAGO.centre, latitude: CHICAGO.centre.latitude + km / 111 };
}

/** Runs `onReply` for each viewport that the server answers, before the app gets the answer. */
function interceptViewports(onReply = () => undefined) {
  const intercepted = jest.fn(onReply);
  axios.interceptors.response.use(async (reply) => {
    if (reply.config.params?.bbox) await intercepted();
    return reply;
  });
  return intercepted;
}

const stopIntercepting = () => axios.interceptors.response.clear();
const nothingIsLoading = () => waitFor(() => expect(queryClient.isFetching()).toBe(0));

afterEach(stopIntercepting);

async function launchWithChessOnMap() {
  const [host, viewer] = await world.members(2);
  await host.createEvent({ title: 'Chess' });
  await phone.launchAs(viewer);
  await screen.findByLabelText(CHESS_PIN);
  await nothingIsLoading();
  return { host, viewer };
}

test('a small pan fetches nothing', async () => {
  await launchWithChessOnMap();
  const viewports = interceptViewports();

  phone.outside.maps.drag(kmNorth(1));

  await nothingIsLoading();
  expect(viewports).not.toHaveBeenCalled();
});

test('a pan renders only the markers that it brings into view', async () => {
  const { host } = await launchWithChessOnMap();
  await host.createEvent({ title: 'Poetry', location: kmNorth(8) });
  const { drag, drawMarker } = phone.outside.maps;
  drawMarker.mockClear();

  drag(kmNorth(4));

  await screen.findByLabelText(POETRY_PIN);
  expect(drawMarker.mock.calls).toEqual([[POETRY_PIN]]);
});

test('pins stay while the next viewport loads', async () => {
  await launchWithChessOnMap();
  const viewports = interceptViewports(() => new Promise(() => undefined));

  phone.outside.maps.drag(kmNorth(3));

  await waitFor(() => expect(viewports).toHaveBeenCalled());
  expect(screen.getByLabelText(CHESS_PIN)).toBeOnTheScreen();
});

test('a late reply does not undo a newer one', async () => {
  const { host } = await launchWithChessOnMap();
  let deliverLateReply;
  interceptViewports(() => new Promise((resolve) => (deliverLateReply = resolve)));
  phone.outside.maps.drag(kmNorth(3));
  await waitFor(() => expect(deliverLateReply).toBeDefined());
  stopIntercepting();
  await host.createEvent({ title: 'Poetry', location: kmNorth(2) });
  phone.outside.maps.drag(CHICAGO.centre);
  await screen.findByLabelText(POETRY_PIN);

  deliverLateReply();

  await nothingIsLoading();
  expect(screen.getByLabelText(POETRY_PIN)).toBeOnTheScreen();
});

test('pins arrive though each slow answer is overtaken by another change', async () => {
  const { host } = await launchWithChessOnMap();
  const busy = await host.createEvent();
  const answers = interceptViewports(async () => {
    await host.updateEvent(busy, { title: `Take ${answers.mock.calls.length}` });
    await setTimeout(SLOW_ANSWER_MS);
  });

  await host.createEvent({ title: 'Poetry', location: kmNorth(2) });

  expect(await screen.findByLabelText(POETRY_PIN)).toBeOnTheScreen();
});

test('a viewport that fails to load offers Retry', async () => {
  const { host } = await launchWithChessOnMap();
  await host.createEvent({ title: 'Poetry', location: BERLIN });
  const serverError = { isAxiosError: true, response: { data: { code: 'server_error' } } };
  interceptViewports(() => Promise.reject(serverError));
  phone.outside.maps.drag(BERLIN);
  await screen.findByText('Events didn’t load');
  stopIntercepting();

  await tap('Retry');

  expect(await screen.findByLabelText(POETRY_PIN)).toBeOnTheScreen();
});

test.each([
  ['no network', () => phone.setAirplaneMode(true)],
  ['the server down', () => phone.link.cut()],
])('a cold start with %s shows the last pins under the Offline banner', async (_, disconnect) => {
  await launchWithChessOnMap();
  disconnect();

  await phone.launch();

  expect(await screen.findByText('Offline')).toBeOnTheScreen();
  expect(await screen.findByLabelText(CHESS_PIN)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New event' })).toBeDisabled();
});

test('the map catches up by itself when the network returns', async () => {
  const { host } = await launchWithChessOnMap();
  phone.setAirplaneMode(true);
  await phone.launch();
  await host.createEvent({ title: 'Poetry', location: kmNorth(2) });

  phone.setAirplaneMode(false);

  expect(await screen.findByLabelText(POETRY_PIN)).toBeOnTheScreen();
});

test('a block also removes the saved pins of areas that are off screen', async () => {
  const { host, viewer } = await launchWithChessOnMap();
  await host.createEvent({ title: 'Poetry', location: BERLIN });
  phone.outside.maps.drag(BERLIN);
  await screen.findByLabelText(POETRY_PIN);

  await host.block(viewer);
  await screen.findByText('No events here');

  phone.setAirplaneMode(true);
  phone.outside.maps.drag(CHICAGO.centre);
  expect(screen.queryByLabelText(CHESS_PIN)).toBeNull();
});

test('a block while another tab is open removes the saved pins of the last area', async () => {
  const { host, viewer } = await launchWithChessOnMap();
  await openTab('Plans');

  await host.block(viewer);

  await waitFor(async () => expect(await phone.everythingStored()).not.toContain('Chess'));
});

test('a removal that the phone missed takes a private event’s saved pin too', async () => {
  const { host, viewer } = await launchWithChessOnMap();
  const event = await host.createEvent({
    title: 'Poetry',
    location: BERLIN,
    visibility: 'private',
  });
  await viewer.join(event);
  await host.approve(event, viewer);
  await phone.launchAs(viewer);
  await screen.findByLabelText(CHESS_PIN);
  phone.outside.maps.drag(BERLIN);
  await screen.findByLabelText(`${POETRY_PIN}, going`);
  phone.outside.maps.drag(CHICAGO.centre);
  await nothingIsLoading();

  phone.setAirplaneMode(true);
  await host.remove(event, viewer);
  phone.setAirplaneMode(false);

  await waitFor(async () => expect(await phone.everythingStored()).not.toContain('Poetry'));
});
