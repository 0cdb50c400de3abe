import type { Feature } from '../../core/feature';
import { emailNotice } from './email';
import { pushNotice } from './push';

export const notices: Feature = {
  routes: [],
  jobs: [emailNotice, pushNotice],
};
