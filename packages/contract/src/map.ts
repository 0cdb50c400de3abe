import type { ClientEvents, Routes } from './route';

export const mapRoutes = {} as const satisfies Routes;

export const mapClientEvents = {} as const satisfies ClientEvents;
