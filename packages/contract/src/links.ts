export const APP_SCHEME = 'hereabouts';

/** The screens that links and notices can open. */
export const appPaths = {
  event: (eventId: string): string => `/e/${eventId}`,
  requests: (eventId: string): string => `/e/${eventId}/requests`,
  chat: (conversationId: string): string => `/chats/${conversationId}`,
  member: (userId: string): string => `/members/${userId}`,
  plans: '/plans',
  friends: '/friends',
  verification: '/verification',
} as const;

/** The server's own pages, which the app links to. */
export const pagePaths = { terms: '/terms', privacy: '/privacy', support: '/support' } as const;
