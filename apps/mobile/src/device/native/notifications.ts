import type { Notifications } from '../notifications';

export const notifications: Notifications = {};
