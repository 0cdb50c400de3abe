import { api } from '@hereabouts/contract';
import type { Feature } from '../../core/feature';
import { route } from '../../core/route';
import { socketEvent } from '../../core/sockets';
import { listConversations, readConversation } from './conversation-view';
import { deleteOwnMessage } from './erase-message';
import { readMessages } from './history';
import { markRead, openConversation } from './read-markers';
import { sendMessage } from './send-message';

export const chat: Feature = {
  routes: [
    route(api.getConversations, async (ctx, { viewer }) => ({
      conversations: await listConversations(ctx, viewer.id),
    })),
    route(api.getConversation, (ctx, { viewer, params }) =>
      readConversation(ctx, viewer.id, params.id),
    ),
    route(api.getMessages, (ctx, { viewer, params, query }) =>
      readMessages(ctx, viewer.id, params.id, query),
    ),
    route(api.deleteMessage, (ctx, { viewer, params }) =>
      deleteOwnMessage(ctx, viewer.id, params.id),
    ),
  ],
  socketEvents: [
    socketEvent('conversation:join', (ctx, { viewer, socket, payload }) =>
      openConversation(ctx, viewer, socket, payload.conversationId),
    ),
    socketEvent('message:send', async (ctx, { viewer, payload }) => ({
      message: await sendMessage(ctx, viewer, payload),
    })),
    socketEvent('message:read', async (ctx, { viewer, payload }) => {
      await markRead(ctx, viewer.id, payload);
      return {};
    }),
  ],
};
