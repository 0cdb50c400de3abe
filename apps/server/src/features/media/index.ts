import { api } from '@hereabouts/contract';
import type { Feature } from '../../core/feature';
import { Refusal } from '../../core/refusal';
import { route } from '../../core/route';
import { canSeePhoto } from './photo-access';
import { readPhotoFile, removePhotoFiles } from './photo-files';
import { forgetUnattachedPhotos, storePhoto } from './photos';
import { readUpload } from './upload';

export const media: Feature = {
  routes: [
    route(api.uploadPhoto, async (ctx, { session, query, request }) =>
      storePhoto(ctx, await readUpload(request), {
        accountId: session.accountId,
        purpose: query.purpose,
      }),
    ),
    route(api.getPhoto, async (ctx, { session, params, query, reply }) => {
      if (!(await canSeePhoto(ctx, session, params.id))) throw new Refusal('not_found');
      const file = await readPhotoFile(ctx, params.id, query.size);
      reply.headers({ 'cache-control': 'private, max-age=86400', vary: 'Authorization' });
      return file;
    }),
  ],
  jobs: [removePhotoFiles, forgetUnattachedPhotos],
};
