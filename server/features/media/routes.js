import { Type } from 'typebox';
import { ANYONE, UNMETERED } from '../../platform/http/access.js';
import { Id, OneOf } from '../../platform/http/schemas.js';
import { receivePhoto } from './receivePhoto.js';
import { UPLOAD } from './receiveUpload.js';
import { OwnPhoto } from './schemas.js';
import { createMediaServer } from './serve.js';
import { eraseRemovedMedia } from './sweep.js';
import { newPhoto } from './urls.js';

/** @import { Audience } from './urls.js' */

/** @type {import('../index.js').Routes} */
export function mediaRoutes(api, context) {
  const serve = createMediaServer(context);
  context.events.on('mediaRemoved', (only) => eraseRemovedMedia(context, only));

  api.post('/me/photos', {
    schema: { summary: 'Upload a photo for the profile', ...UPLOAD, response: { 200: OwnPhoto } },
    async handler(request) {
      const path = await receivePhoto(context, request);
      return newPhoto(context.scope(), path);
    },
  });

  api.get('/media/:folder/:id/:file', {
    config: UNMETERED,
    schema: {
      summary: 'A photo, logo or video, by the signed URL that another answer gave',
      security: ANYONE,
      params: Type.Object({
        folder: Type.String(),
        id: Id,
        file: OneOf(['card.jpg', 'thumbnail.jpg', 'logo.png', 'video.mp4']),
      }),
      querystring: Type.Object({
        expires: Type.Integer({ default: 0 }),
        audience: Type.String({ default: '' }),
        signature: Type.String({ default: '' }),
        width: Type.Optional(
          Type.Integer({
            minimum: 1,
            description:
              'For `card.jpg`: a WebP of at least this many pixels across, or the largest',
          }),
        ),
      }),
    },
    handler({ params, query: { width, ...query }, headers: { range } }, reply) {
      const path = `${params.folder}/${params.id}`;
      const signed = { ...query, audience: /** @type {Audience} */ (query.audience) };
      return serve({ path, file: params.file, width, range, signed }, reply);
    },
  });
}
