import { Type } from 'typebox';
import { lockUsers } from '../../platform/database/locks.js';
import { memberOf } from '../../platform/http/access.js';
import { Id, NoContent, Nullable, OneOf } from '../../platform/http/schemas.js';
import { assertActive } from '../auth/accounts.js';
import { UPLOAD } from '../media/receiveUpload.js';
import { receiveVideo } from '../media/receiveVideo.js';
import { requireProfile } from '../profiles/ownProfile.js';
import { deleteVideo, submitVideo } from './videos.js';

export const OwnVideo = Type.Object({
  id: Id,
  storagePath: Type.String(),
  status: OneOf(['in_review', 'approved', 'rejected']),
  durationSec: Type.Integer(),
  rejectReason: Nullable(Type.String()),
  url: Nullable(Type.String()),
});

/** @type {import('../index.js').Routes} */
export function videoRoutes(api, context) {
  api.post('/me/video', {
    schema: {
      summary: 'Upload my video for review, in place of any earlier one',
      ...UPLOAD,
      response: { 200: OwnVideo },
    },
    async handler(request) {
      const { id } = memberOf(request);
      await requireProfile(context.scope(), id);
      const video = await receiveVideo(context, request, 'video');
      return context.transact(async (tx) => {
        const [user] = await lockUsers(tx, [id]);
        assertActive(user.status);
        return submitVideo(tx, id, video);
      });
    },
  });

  api.delete('/me/video', {
    schema: { summary: 'Delete my video', response: { 204: NoContent } },
    async handler(request, reply) {
      const { id } = memberOf(request);
      await context.transact(async (tx) => {
        await lockUsers(tx, [id]);
        await deleteVideo(tx, id);
      });
      return reply.code(204).send(null);
    },
  });
}
