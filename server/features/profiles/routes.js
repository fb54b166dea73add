import { Type } from 'typebox';
import { PROFILE_CHECKS } from '../../../src/common/rules/index.js';
import { assertValid } from '../../platform/errors.js';
import { memberOf } from '../../platform/http/access.js';
import { NoContent } from '../../platform/http/schemas.js';
import { changeProfile, putProfile } from './saveProfile.js';
import { OwnProfile, ProfileChanges, ProfileDetails, WholeProfile } from './schemas.js';
import { flagIfUnderage } from './underage.js';

/** @type {import('../index.js').Routes} */
export function profileRoutes(api, context) {
  const { clock, transact } = context;

  api.put('/me/profile', {
    schema: {
      summary: 'Make or replace my profile',
      description:
        'The place is `lat` and `lng`, a `cityId` from the city search, or a `city` name.',
      body: WholeProfile,
      response: { 200: OwnProfile },
    },
    async handler(request) {
      const { id } = memberOf(request);
      await flagIfUnderage(context, id, request.body.birthDate);
      return transact((tx) => putProfile(tx, id, request.body));
    },
  });

  api.patch('/me/profile', {
    schema: {
      summary: 'Change some of my profile',
      body: ProfileChanges,
      response: { 200: OwnProfile },
    },
    async handler(request) {
      const { id } = memberOf(request);
      await flagIfUnderage(context, id, request.body.birthDate);
      return transact((tx) => changeProfile(tx, id, request.body));
    },
  });

  api.post('/me/age-check', {
    schema: {
      summary: 'Check a birth date without saving it. One under 18 flags the account',
      body: Type.Pick(ProfileDetails, ['birthDate']),
      response: { 204: NoContent },
    },
    async handler(request, reply) {
      const birthDate = request.body.birthDate.trim();
      await flagIfUnderage(context, memberOf(request).id, birthDate);
      assertValid({ birthDate: PROFILE_CHECKS.birthDate(birthDate, clock.now()) });
      return reply.code(204).send(null);
    },
  });
}
