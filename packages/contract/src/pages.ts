import type { Routes } from './route';

export const pageRoutes = {} as const satisfies Routes;
