import { api } from '@hereabouts/contract';
import { CHICAGO } from '@hereabouts/dev/protocol';

const KM_PER_DEGREE = 111.195;

/** A position `km` north of where test members stand by default. */
export function kmAway(km) {
  return { ...CHICAGO.centre, latitude: CHICAGO.centre.latitude + km / KM_PER_DEGREE };
}

export function birthDateAged(age) {
  return `${new Date().getUTCFullYear() - age}-01-01`;
}

export function getPeople(viewer, query = {}) {
  return viewer.call(api.getPeople, { query });
}

export async function namesInPeople(viewer, query) {
  const { people } = await getPeople(viewer, query);
  return people.map(({ displayName }) => displayName);
}

export function openProfile(viewer, { id }) {
  return viewer.call(api.getMember, { params: { id } });
}

export function getVisitors(member, query = {}) {
  return member.call(api.getVisitors, { query });
}

export function askToBeFriends(member, { id }) {
  return member.call(api.requestFriend, { body: { userId: id } });
}

export async function friendsOf(member) {
  return (await member.call(api.getFriends)).friends;
}

export async function friendRequestsOf(member, direction) {
  return (await member.call(api.getFriendRequests, { query: { direction } })).requests;
}

/** Sets columns that only moderation would. For tests whose server runs in their own process. */
export function setUserColumns(world, { id }, columns) {
  return world.server.ctx.db.updateTable('users').set(columns).where('id', '=', id).execute();
}
