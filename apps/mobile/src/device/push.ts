import type { Notice, PushTarget } from '@hereabouts/contract';

export interface Push {
  /** The token that the server needs to reach this phone. It may differ from one call to the next. */
  register: () => Promise<PushTarget>;
  /** The app decides whether to show what arrives here, so the service must not show it too. */
  onReceive: (listener: (notice: Notice) => void) => () => void;
}
