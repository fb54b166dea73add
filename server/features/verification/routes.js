import { Type } from 'typebox';
import { memberOf } from '../../platform/http/access.js';
import { Id, Time } from '../../platform/http/schemas.js';
import { lockActiveUser } from '../auth/accounts.js';
import { UPLOAD } from '../media/receiveUpload.js';
import { receiveVideo } from '../media/receiveVideo.js';
import { issuePose, requirePose } from './poses.js';
import { assertVerifiable, submitRequest } from './requests.js';

/** @type {import('../index.js').Routes} */
export function verificationRoutes(api, context) {
  const { scope, transact } = context;

  api.post('/me/verification/pose', {
    schema: {
      summary: 'A random pose for my selfie video',
      response: { 200: Type.Object({ posePrompt: Type.String(), expiresAt: Time }) },
    },
    async handler(request) {
      const { id } = memberOf(request);
      await assertVerifiable(scope(), id);
      const { prompt, expiresAt } = await issuePose(context, id);
      return { posePrompt: prompt, expiresAt: expiresAt.toISOString() };
    },
  });

  api.post('/me/verification', {
    schema: {
      summary: 'Upload a selfie video of the pose, for a moderator to compare with my photos',
      ...UPLOAD,
      response: { 200: Type.Object({ id: Id, status: Type.String() }) },
    },
    async handler(request) {
      const { id } = memberOf(request);
      await assertVerifiable(scope(), id);
      // Asked before the upload, so that a slow connection does not use up the pose's time.
      const posePrompt = await requirePose(scope(), id);
      const { path } = await receiveVideo(context, request, 'selfie');
      return transact(async (tx) => {
        await lockActiveUser(tx, id);
        return submitRequest(tx, id, { posePrompt, selfieVideoPath: path });
      });
    },
  });
}
