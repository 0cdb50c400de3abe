import type { ErrorKinds, Routes } from './route';

export const premiumRoutes = {} as const satisfies Routes;

export const premiumErrors = {} as const satisfies ErrorKinds;
