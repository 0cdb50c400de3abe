import type { Notifications } from '@hereabouts/mobile/src/device/notifications';

export function createStandInNotifications(): Notifications {
  return {};
}
