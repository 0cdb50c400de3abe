import { readdir } from 'node:fs/promises';
import { api } from '@hereabouts/contract';
import { chatsOf } from '../../support/chat';

export async function idsInPeople(viewer) {
  const { people } = await viewer.call(api.getPeople, { query: {} });
  return people.map(({ id }) => id);
}

export async function pinsSeenBy(viewer) {
  return (await viewer.call(api.getMapEvents, { query: { bbox: '-88,41,-87,42' } })).events;
}

export async function directChatOf(member) {
  return (await chatsOf(member)).find(({ type }) => type === 'direct');
}

export async function photoFilesIn(world) {
  await world.finishJobs();
  const paths = await readdir(world.server.ctx.settings.MEDIA_DIR, { recursive: true });
  return paths.filter((path) => path.endsWith('.jpg'));
}
