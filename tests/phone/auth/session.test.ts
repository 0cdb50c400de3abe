import { api, appPaths } from '@hereabouts/contract';
import { queryClient } from '@hereabouts/mobile/src/core/cache/queries';
import { screen, waitFor } from '@testing-library/react-native';
import { holdBackAnswerTo, setUpPhone, signOut, tap } from '../support';

const { world, phone } = setUpPhone();
let member;

beforeEach(async () => {
  member = await world.member();
  await phone.launchAs(member);
});

function expectSessionToEnd() {
  return waitFor(() =>
    expect(member.call(api.getMe)).rejects.toMatchObject({ code: 'signed_out' }),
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
  const answer = holdBackAnswerTo(`/events/${event.id}/leave`);
  await tap('Leave');
  const deliverAnswer = await answer;
  await member.call(api.signOut);
  await screen.findByText('Continue with email');

  await deliverAnswer();

  await screen.findByText('Please sign in again.');
  expect(JSON.stringify(queryClient.getQueriesData({}))).not.toContain('Sunrise swim');
});
