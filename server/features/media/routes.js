import { extname } from 'node:path';
import parseRange from 'range-parser';
import { Type } from 'typebox';
import { Refusal } from '../../platform/errors.js';
import { ANYONE, UNMETERED } from '../../platform/http/access.js';
import { Id, OneOf } from '../../platform/http/schemas.js';
import { FILES, storageKey } from './library.js';
import { IS_PINNED } from './pins.js';
import { receivePhoto } from './receivePhoto.js';
import { UPLOAD } from './receiveUpload.js';
import { OwnPhoto } from './schemas.js';
import { eraseRemovedMedia } from './sweep.js';
import { isValidSignature, newPhoto } from './urls.js';

/** @import { Scope } from '../../platform/context.js' */
/** @import { Audience } from './urls.js' */

/** @type {Record<string, string>} */
const CONTENT_TYPES = { '.jpg': 'image/jpeg', '.png': 'image/png', '.mp4': 'video/mp4' };

/** @type {import('../index.js').Routes} */
export function mediaRoutes(api, context) {
  const { storage } = context.adapters;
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
        file: OneOf([...new Set(Object.values(FILES).flat())]),
      }),
      querystring: Type.Object({
        expires: Type.Integer({ default: 0 }),
        audience: Type.String({ default: '' }),
        signature: Type.String({ default: '' }),
      }),
    },
    async handler({ params, query, headers }, reply) {
      const scope = context.scope();
      const path = `${params.folder}/${params.id}`;
      const signed = { ...query, audience: /** @type {Audience} */ (query.audience) };
      const key = storageKey(path, params.file);
      const allowed =
        isValidSignature(scope, path, signed) && (await isServed(scope, path, signed.audience));
      const size = allowed ? await storage.size(key) : null;
      if (size === null) throw new Refusal('not_found');

      const ranges = parseRange(size, headers.range ?? '', { combine: true });
      if (ranges === -1) return reply.code(416).header('content-range', `bytes */${size}`).send();
      const range = Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;
      const contents = await storage.read(key, range);
      if (range)
        reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${size}`);
      const secondsLeft = Math.floor(signed.expires - +scope.realNow / 1000);
      return reply
        .headers({
          'accept-ranges': 'bytes',
          'cache-control':
            signed.audience === 'moderator' ? 'no-store' : `private, max-age=${secondsLeft}`,
          'content-length': range ? range.end - range.start + 1 : size,
          'content-type': CONTENT_TYPES[extname(params.file)],
        })
        .send(contents);
    },
  });
}

/**
 * A signature outlives a takedown, so each request asks whether the media may still be shown.
 * @param {Scope} scope
 * @param {string} path
 * @param {Audience} audience
 */
async function isServed({ db }, path, audience) {
  const media = await db
    .selectFrom('media')
    .leftJoin('users', 'users.id', 'ownerId')
    .select(['state', 'status', IS_PINNED.as('isPinned')])
    .where('path', '=', path)
    .executeTakeFirst();
  if (!media) return false;
  if (audience === 'moderator') return media.state !== 'removed' || media.isPinned;
  return media.state !== 'removed' && (media.status ?? 'active') === 'active';
}
