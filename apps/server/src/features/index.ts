import type { Feature } from '../core/feature';
import { account } from './account';
import { auth } from './auth';
import { chat } from './chat';
import { events } from './events';
import { friends } from './friends';
import { health } from './health';
import { identities } from './identities';
import { joining } from './joining';
import { map } from './map';
import { media } from './media';
import { moderation } from './moderation';
import { notices } from './notices';
import { pages } from './pages';
import { people } from './people';
import { places } from './places';
import { premium } from './premium';
import { profile } from './profile';
import { safety } from './safety';
import { verification } from './verification';

export const features: Feature[] = [
  health,
  auth,
  identities,
  profile,
  account,
  media,
  notices,
  places,
  map,
  events,
  joining,
  chat,
  people,
  friends,
  premium,
  safety,
  verification,
  moderation,
  pages,
];
