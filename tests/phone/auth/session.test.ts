import { api, appPaths } from '@hereabouts/contract';
import { queryClient } from '@hereabouts/mobile/src/core/queries';
import { screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { setUpPhone, signOut, tap } from '../support';

const { world, phone } = setUpPhone();
let member;

beforeEach(async () => {
  member = await world.member();
  await phone.launchAs(member);
});
afterEach(() => axios.interceptors.response.clear());

function expectSessionToEnd() {
  return waitFor(() =>
    expect(member.call(api.getMe)).rejects.toMatchObject({ code: 'signed_out' }),
  );
}

/** Resolves once the server has answered, with the function that hands the answer to the app. */
function holdBackAnswerTo(pathEnd) {
  return new Promise((onAnswered) =>
    axios.interceptors.response.use(async (reply) => {
      if (reply.config.url.endsWith(pathEnd)) await new Promise(onAnswered);
      return reply;
    }),
  );
}

test('signing out ends the session on the server', async () => {
  await signOut();

  await expectSessionToEnd();
});

test('a sign-out made offline reaches the server when the network returns', async () => {
  phone.setAirplaneMode(true);
  await signOut();

  phone.setAirplaneMode(false);

  await expectSessionToEnd();
});

test('a sign-out that the server missed reaches it at the next start', async () => {
  phone.link.cut();
  await signOut();

  phone.link.restore();
  await phone.launch();

  await expectSessionToEnd();
});

test('a reply that arrives after its session has ended is not kept', async () => {
  const event = await (await world.member()).createEvent({ title: 'Sunrise swim' });
  await member.join(event);
  phone.openLink(appPaths.event(event.id));
  const [deliverAnswer] = await Promise.all([holdBackAnswerTo('/leave'), tap('Leave')]);
  await member.call(api.signOut);
  await screen.findByText('Continue with email');

  deliverAnswer();

  await screen.findByText('Please sign in again.');
  expect(JSON.stringify(queryClient.getQueriesData({}))).not.toContain('Sunrise swim');
});
