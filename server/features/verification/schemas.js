import { Type } from 'typebox';
import { Time } from '../../platform/http/schemas.js';

export const Pose = Type.Object({
  posePrompt: Type.String(),
  expiresAt: Time,
  secondsLeft: Type.Integer({ description: 'For a device whose clock is wrong' }),
});
