import { lockUsers } from '../../platform/database/locks.js';
import { memberOf } from '../../platform/http/access.js';
import { NoContent } from '../../platform/http/schemas.js';
import { lockActiveUser } from '../auth/accounts.js';
import { UPLOAD } from '../media/receiveUpload.js';
import { receiveVideo } from '../media/receiveVideo.js';
import { requireProfile } from '../profiles/ownProfile.js';
import { queueConversion, waitIfBrief } from './conversion/queue.js';
import { OwnVideo } from './schemas.js';
import { deleteVideo, findOwnVideo, submitVideo } from './videos.js';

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
      const submitted = await context.transact(async (tx) => {
        await lockActiveUser(tx, id);
        await queueConversion(tx, video);
        return submitVideo(tx, id, { ...video, status: 'converting' });
      });
      await waitIfBrief(context, video);
      const current = await findOwnVideo(context.scope(), id);
      return current?.id === submitted.id ? current : submitted;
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
