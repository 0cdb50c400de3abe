export const APP_SCHEME = 'hereabouts';

/**
 * The screens that links and notices can open. A shared or emailed link is the server's address
 * followed by one of these, so none of them may be a path of the API.
 */
export const appPaths = {
  event: (eventId: string): string => `/e/${eventId}`,
  requests: (eventId: string): string => `/e/${eventId}/requests`,
  chat: (conversationId: string): string => `/chats/${conversationId}`,
  member: (userId: string): string => `/members/${userId}`,
  plans: '/my/plans',
  friends: '/my/friends',
  verification: '/my/verification',
} as const;

/** The server's own pages, which the app links to. */
export const pagePaths = { terms: '/terms', privacy: '/privacy', support: '/support' } as const;
