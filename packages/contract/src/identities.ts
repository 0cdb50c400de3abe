import type { ErrorKinds, Routes } from './route';

export const identityRoutes = {} as const satisfies Routes;

export const identityErrors = {} as const satisfies ErrorKinds;
