import { Type } from 'typebox';
import { DECLINE_REASON_IDS, GIFT_COSTS } from '../../../src/common/rules/index.js';
import { memberOf } from '../../platform/http/access.js';
import { PageOf, pageFields, pageOfList } from '../../platform/http/paging.js';
import { ClientId, IdParams, OneOf, UserParams } from '../../platform/http/schemas.js';
import { Gift } from '../giftRecords/schemas.js';
import { Match } from '../matches/schemas.js';
import { acceptGift, declineGift } from './answer.js';
import { checkGift } from './eligibility.js';
import { findGift, listGifts, listGiftsToward } from './list.js';
import { createRecipientQueue } from './recipientQueue.js';
import { sendGift } from './send.js';
import { GiftCheck, GiftOrder, ListedGift } from './schemas.js';

const GIFT_TYPES = Object.entries(GIFT_COSTS).map(([id, creditCost]) => ({
  id,
  creditCost,
  animationKey: id,
}));

const GiftType = Type.Object({
  id: Type.String(),
  creditCost: Type.Integer(),
  animationKey: Type.String(),
});

/** @type {import('../index.js').Routes} */
export function giftRoutes(api, { scope, transact }) {
  const queueFor = createRecipientQueue();

  api.get('/gift-types', {
    schema: {
      summary: 'The five gifts and their costs',
      querystring: Type.Object(pageFields()),
      response: { 200: PageOf(GiftType) },
    },
    handler: async ({ query }) => pageOfList(GIFT_TYPES, query),
  });

  api.get('/gift-checks/:userId', {
    schema: {
      summary: 'Whether I could send this person a gift now, and if not, why',
      params: UserParams,
      response: { 200: GiftCheck },
    },
    handler: (request) => checkGift(scope(), memberOf(request).id, request.params.userId),
  });

  api.post('/gifts', {
    schema: {
      summary: 'Send a gift; repeating a clientId gives the first gift again',
      body: GiftOrder,
      response: { 200: Gift },
    },
    handler: (request) =>
      queueFor(request.body.recipientId, () =>
        transact((tx) => sendGift(tx, memberOf(request).id, request.body)),
      ),
  });

  api.get('/gifts', {
    schema: {
      summary: 'Gifts that I received or sent, by default newest first',
      querystring: Type.Object({
        box: OneOf(['received', 'sent']),
        status: Type.Optional(OneOf(['sent'])),
        clientId: Type.Optional(ClientId),
        order: Type.Optional(OneOf(['newest', 'oldest'])),
        ...pageFields(),
      }),
      response: { 200: PageOf(ListedGift) },
    },
    handler: (request) => listGifts(scope(), memberOf(request).id, request.query),
  });

  api.get('/charities/:id/gifts', {
    schema: {
      summary: 'My gifts, sent and received, that count toward a charity, newest first',
      params: IdParams,
      querystring: Type.Object(pageFields()),
      response: { 200: PageOf(ListedGift) },
    },
    handler: (request) =>
      listGiftsToward(scope(), memberOf(request).id, request.params.id, request.query),
  });

  api.get('/gifts/:id', {
    schema: {
      summary: 'One gift that I sent or received',
      params: IdParams,
      response: { 200: ListedGift },
    },
    handler: (request) => findGift(scope(), memberOf(request).id, request.params.id),
  });

  api.post('/gifts/:id/accept', {
    schema: {
      summary: 'Accept a gift, which opens a chat',
      params: IdParams,
      response: { 200: Type.Object({ match: Match }) },
    },
    handler: async (request) => ({
      match: await transact((tx) => acceptGift(tx, memberOf(request).id, request.params.id)),
    }),
  });

  api.post('/gifts/:id/decline', {
    schema: {
      summary: 'Decline a gift, with one of the fixed sentences or with none',
      params: IdParams,
      body: Type.Object({ reason: Type.Optional(OneOf(DECLINE_REASON_IDS)) }),
      response: { 200: Gift },
    },
    handler: (request) =>
      transact((tx) =>
        declineGift(tx, memberOf(request).id, request.params.id, request.body.reason),
      ),
  });
}
