import type { Notice } from '@hereabouts/contract';

export interface PushTarget {
  token: string;
  platform: 'ios' | 'android';
}

export interface PushSender {
  send: (targets: PushTarget[], notice: Notice) => Promise<void>;
}
