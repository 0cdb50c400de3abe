import { api } from '@hereabouts/contract';
import type { Feature } from '../../core/feature';
import { route } from '../../core/route';
import { socketEvent } from '../../core/sockets';
import { watchArea } from './areas';
import { readViewport } from './viewport';

export const map: Feature = {
  routes: [route(api.getMapEvents, (ctx, { viewer, query }) => readViewport(ctx, viewer, query))],
  socketEvents: [
    socketEvent('map:watch', async (_, { socket, payload }) => {
      await watchArea(socket, payload.bbox);
      return {};
    }),
  ],
};
