import { Type } from 'typebox';
import { SECOND } from '../../platform/clock.js';
import { memberOf } from '../../platform/http/access.js';
import { Id } from '../../platform/http/schemas.js';
import { lockActiveUser } from '../auth/accounts.js';
import { UPLOAD } from '../media/receiveUpload.js';
import { receiveVideo } from '../media/receiveVideo.js';
import { queueConversion, waitIfBrief } from '../videos/conversion/queue.js';
import { issuePose, requirePose } from './poses.js';
import { assertVerifiable, submitRequest } from './requests.js';
import { Pose } from './schemas.js';

/** @type {import('../index.js').Routes} */
export function verificationRoutes(api, context) {
  const { scope, transact } = context;

  api.post('/me/verification/pose', {
    schema: {
      summary: 'The random pose for my selfie video, which stays the same for some minutes',
      response: { 200: Pose },
    },
    async handler(request) {
      const { id } = memberOf(request);
      await assertVerifiable(scope(), id);
      const { prompt, expiresAt } = await issuePose(context, id);
      const secondsLeft = Math.floor((+expiresAt - +scope().now) / SECOND);
      return { posePrompt: prompt, expiresAt: expiresAt.toISOString(), secondsLeft };
    },
  });

  api.post('/me/verification', {
    schema: {
      summary: 'Upload a selfie video of the pose, for a moderator to compare with my photos',
      ...UPLOAD,
      querystring: Type.Object({
        posePrompt: Type.Optional(Type.String({ description: 'The pose that was filmed' })),
      }),
      response: { 200: Type.Object({ id: Id, status: Type.String() }) },
    },
    async handler(request) {
      const { id } = memberOf(request);
      await assertVerifiable(scope(), id);
      // Asked before the upload, so that a slow connection does not use up the pose's time.
      const posePrompt = await requirePose(scope(), id, request.query.posePrompt);
      const selfie = await receiveVideo(context, request, 'selfie');
      const submitted = await transact(async (tx) => {
        await lockActiveUser(tx, id);
        await queueConversion(tx, selfie);
        return submitRequest(tx, id, {
          posePrompt,
          selfieVideoPath: selfie.path,
          status: 'converting',
        });
      });
      await waitIfBrief(context, selfie);
      return { id: submitted.id, status: 'pending' };
    },
  });
}
