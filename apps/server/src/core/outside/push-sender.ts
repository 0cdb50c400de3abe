import type { Notice, PushTarget } from '@hereabouts/contract';

export interface PushSender {
  send: (targets: PushTarget[], notice: Notice) => Promise<void>;
}
