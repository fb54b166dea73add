import { Type } from 'typebox';
import { memberOf } from '../../platform/http/access.js';
import { Id, Nullable, OneOf } from '../../platform/http/schemas.js';
import { User } from '../auth/tokenReply.js';
import { OwnProfile } from '../profiles/schemas.js';
import { loadBadges } from './badges.js';
import { loadMe } from './me.js';

const Me = Type.Object({
  user: Type.Object({ ...User.properties, email: Nullable(Type.String()) }),
  profile: Nullable(OwnProfile),
  balance: Type.Integer(),
  video: Nullable(Type.Object({ id: Id })),
  verification: Type.Object({
    status: OneOf(['none', 'pending', 'verified', 'rejected']),
    reason: Nullable(Type.String()),
  }),
});

/** @type {import('../index.js').Routes} */
export function accountRoutes(api, { scope }) {
  api.get('/me', {
    schema: { summary: 'My account, profile and balance', response: { 200: Me } },
    handler: (request) => loadMe(scope(), memberOf(request).id),
  });

  api.get('/me/badges', {
    schema: {
      summary: 'What is waiting for me',
      response: { 200: Type.Object({ giftsWaiting: Type.Integer(), unreadChats: Type.Integer() }) },
    },
    handler: (request) => loadBadges(scope(), memberOf(request).id),
  });
}
