import type { ErrorKinds, Routes } from './route';

export const peopleRoutes = {} as const satisfies Routes;

export const peopleErrors = {} as const satisfies ErrorKinds;
