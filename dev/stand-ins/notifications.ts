import type {
  Notification,
  Notifications,
  Reminder,
} from '@hereabouts/mobile/src/device/notifications';
import { create } from 'zustand';

interface Tray {
  promptCount: number;
  shown: Notification[];
  reminders: Reminder[];
  /** Waits here until the app listens, as on a cold start. */
  tapped: Notification | null;
}

/** What a phone's notification centre would hold. */
export const useTray = create<Tray>(() => ({
  promptCount: 0,
  shown: [],
  reminders: [],
  tapped: null,
}));

export function tapNotification(tapped: Notification): void {
  useTray.setState(({ shown }) => ({ tapped, shown: shown.filter((other) => other !== tapped) }));
}

export function createStandInNotifications(): Notifications {
  useTray.setState(useTray.getInitialState());

  return {
    requestPermission: async () =>
      useTray.setState((tray) => ({ promptCount: tray.promptCount + 1 })),
    show: async (notification) =>
      useTray.setState((tray) => ({ shown: [...tray.shown, notification] })),
    setReminders: async (reminders) => useTray.setState({ reminders }),
    clear: async () => useTray.setState({ shown: [], reminders: [] }),
    onTap(listener) {
      function report({ tapped }: Tray): void {
        if (!tapped) return;
        useTray.setState({ tapped: null });
        listener(tapped.path);
      }
      report(useTray.getState());
      return useTray.subscribe(report);
    },
  };
}
