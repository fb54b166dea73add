import { memberOf } from '../../platform/http/access.js';
import { saveProfile } from './saveProfile.js';
import { ProfileChanges, SavedProfile, WholeProfile } from './schemas.js';

/** @type {import('../index.js').Routes} */
export function profileRoutes(api, { transact }) {
  api.put('/me/profile', {
    schema: {
      summary: 'Make or replace my profile',
      description:
        'The place is `lat` and `lng`, a `cityId` from the city search, or a `city` name.',
      body: WholeProfile,
      response: { 200: SavedProfile },
    },
    handler: (request) =>
      transact((tx) => saveProfile(tx, memberOf(request).id, request.body, { mayCreate: true })),
  });

  api.patch('/me/profile', {
    schema: {
      summary: 'Change some of my profile',
      body: ProfileChanges,
      response: { 200: SavedProfile },
    },
    handler: (request) =>
      transact((tx) => saveProfile(tx, memberOf(request).id, request.body, { mayCreate: false })),
  });
}
