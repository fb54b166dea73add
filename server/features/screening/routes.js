import { CLAIM_MINUTES, PHOTOS_PER_GRID } from '../../../src/common/rules/index.js';
import { MODERATORS, memberOf } from '../../platform/http/access.js';
import { DECISION } from '../moderation/ruling.js';
import { claimPhotos, photoClaimsOf } from './grid/claims.js';
import { decidePhotos } from './grid/decide.js';
import { countPhotos, describePhotos, findPhotoOutcomes } from './grid/items.js';
import { ClaimedPhotos, DecidedPhotos, PhotoClaim, PhotoVerdicts } from './schemas.js';

/** @type {import('../index.js').Routes} */
export function photoReviewRoutes(api, { scope, transact }) {
  api.post('/moderation/photos/claim', {
    schema: {
      summary: `Take ${PHOTOS_PER_GRID} new photos, held ones first, that are mine alone for ${CLAIM_MINUTES} minutes`,
      security: MODERATORS,
      body: PhotoClaim,
      response: { 200: ClaimedPhotos },
    },
    async handler(request) {
      const { id } = memberOf(request);
      const { holding } = request.body;
      const claimed = await transact((tx) => claimPhotos(tx, id, holding));
      const items = await describePhotos(scope(), claimed);
      const lost = holding.filter((path) => !items.some(({ photo }) => photo.path === path));
      const gone = await findPhotoOutcomes(scope(), lost);
      return { items, gone, waiting: await countPhotos(scope(), id) };
    },
  });

  api.post('/moderation/photos/decide', {
    schema: {
      summary: 'Keep, remove or give back the photos of a grid',
      security: MODERATORS,
      body: PhotoVerdicts,
      response: { 200: DecidedPhotos },
    },
    handler: (request) => transact((tx) => decidePhotos(tx, memberOf(request).id, request.body)),
  });

  api.post('/moderation/photos/release', {
    schema: { summary: 'Give back the photos that I hold, and forget what I skipped', ...DECISION },
    async handler(request, reply) {
      await scope()
        .db.deleteFrom('claims')
        .where(photoClaimsOf(memberOf(request).id))
        .execute();
      return reply.code(204).send(null);
    },
  });
}
