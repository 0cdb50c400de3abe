import type { Job } from './jobs';
import type { AddRoute } from './route';
import type { SocketEvent } from './sockets';

/** Everything that one subject adds to the server. */
export interface Feature {
  routes: AddRoute[];
  socketEvents?: SocketEvent[];
  jobs?: Job[];
}
