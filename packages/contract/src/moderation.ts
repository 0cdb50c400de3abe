import type { ErrorKinds, Routes } from './route';

export const moderationRoutes = {} as const satisfies Routes;

export const moderationErrors = {} as const satisfies ErrorKinds;
