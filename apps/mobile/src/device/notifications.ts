import type { Notice } from '@hereabouts/contract';

export type Notification = Omit<Notice, 'kind'>;

export interface Reminder extends Notification {
  at: Date;
}

/** The phone's own notifications. Without permission, nothing is shown and nothing fails. */
export interface Notifications {
  /** Settles once the member has answered, or at once if the system will not ask. */
  requestPermission: () => Promise<void>;
  show: (notification: Notification) => Promise<void>;
  /** Replaces every reminder that was set before. */
  setReminders: (reminders: Reminder[]) => Promise<void>;
  /** Removes the reminders and whatever is on show. */
  clear: () => Promise<void>;
  /** Reports the path of the notification that started the app, and of each one tapped later. */
  onTap: (listener: (path: string) => void) => () => void;
}
