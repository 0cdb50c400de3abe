import { api } from '@hereabouts/contract';
import type { Feature } from '../../core/feature';
import { route } from '../../core/route';
import { socketEvent } from '../../core/sockets';
import { watchEvents } from './announce';
import { cancelEvent } from './close-events';
import { createEvent } from './create-event';
import { readEvent } from './event-view';
import { recordEndings } from './record-endings';
import { updateEvent } from './update-event';

export const events: Feature = {
  routes: [
    route(api.createEvent, (ctx, { viewer, body }) => createEvent(ctx, viewer, body)),
    route(api.getEvent, (ctx, { viewer, params }) => readEvent(ctx, viewer, params.id)),
    route(api.updateEvent, (ctx, { viewer, params, body }) =>
      updateEvent(ctx, viewer, params.id, body),
    ),
    route(api.cancelEvent, (ctx, { viewer, params }) => cancelEvent(ctx, viewer, params.id)),
  ],
  socketEvents: [
    socketEvent('event:watch', async (_, { socket, payload }) => {
      await watchEvents(socket, payload.eventIds);
      return {};
    }),
  ],
  jobs: [recordEndings],
};
