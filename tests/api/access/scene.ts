import { api } from '@hereabouts/contract';
import { casesFor, report, resolveFirstCase } from '../../support/safety';

/** In the title, address, text, note and message of the scene's private event. */
export const SECRET = 'Hush-hush';

/** A host with a private event, one guest, one request, one message and one report against them. */
export async function setScene(world) {
  const [host, friend, asker, stranger, suspended] = await world.members(5);
  const moderator = await world.member({ role: 'moderator' });
  const newcomer = await world.member({ onboarded: false });
  await report(friend, 'user', suspended);
  await resolveFirstCase(moderator, 'suspend');

  const jpeg = await world.jpeg({ width: 8, height: 8 });
  const event = await host.createEvent({
    visibility: 'private',
    title: SECRET,
    description: SECRET,
    placeName: SECRET,
    coverUrl: await host.upload('cover', jpeg),
  });
  await Promise.all([friend.join(event), asker.join(event), friend.befriend(host)]);
  const [message] = await Promise.all([
    host.send(event.conversationId, SECRET),
    host.approve(event, friend),
    asker.call(api.setRequestNote, { params: { id: event.id }, body: { note: SECRET } }),
    asker.call(api.requestFriend, { body: { userId: host.id } }),
    report(friend, 'user', host, { note: SECRET }),
  ]);
  const [reportCase] = await casesFor(moderator);

  return {
    guest: world.guest,
    newcomer,
    suspended,
    stranger,
    host,
    friend,
    asker,
    event,
    message,
    reportCase,
  };
}
