// What the dev server's own routes exchange with the dev panel and the tests.

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
}

export const TEST_LOGINS = [
  { email: 'sam@hereabouts.test', label: 'Sam, a free member' },
  { email: 'maya@hereabouts.test', label: 'Maya, a premium member' },
  { email: 'morgan@hereabouts.test', label: 'Morgan, a moderator' },
] as const;

/** The demo city: its id in the bundled table, and a corner of the Loop. */
export const CHICAGO = {
  cityId: '4887398',
  centre: { latitude: 41.8837, longitude: -87.6325 },
} as const;

/** Where the stand-ins look in the phone's storage. A journey sets these before the app starts. */
export const STORAGE_KEYS = { token: 'stand-in-token', journey: 'journey' } as const;
