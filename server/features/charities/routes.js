import { Type } from 'typebox';
import { CAUSES, MAX_PAGE_SIZE } from '../../../src/common/rules/index.js';
import { Refusal } from '../../platform/errors.js';
import { memberOf } from '../../platform/http/access.js';
import { PageOf, pageFields, pageOfList, toPage } from '../../platform/http/paging.js';
import { IdParams, OneOf } from '../../platform/http/schemas.js';
import { selectCharities, withLogoUrl } from './charities.js';
import { Charity, CharityShare } from './schemas.js';
import { listShares } from './shares.js';

/** @type {import('../index.js').Routes} */
export function charityRoutes(api, { scope }) {
  api.get('/causes', {
    schema: {
      summary: 'The causes that members match on',
      querystring: Type.Object(pageFields({ size: MAX_PAGE_SIZE })),
      response: { 200: PageOf(Type.Object({ id: Type.String(), name: Type.String() })) },
    },
    handler: async ({ query }) => pageOfList(CAUSES, query),
  });

  api.get('/charities', {
    schema: {
      summary: 'The charities that take gifts',
      querystring: Type.Object(pageFields({ size: MAX_PAGE_SIZE })),
      response: { 200: PageOf(Charity) },
    },
    async handler({ query: { cursor, limit } }) {
      const rows = await selectCharities(scope())
        .where('active', '=', true)
        .where('seq', '>', Number(cursor ?? 0))
        .limit(limit + 1)
        .execute();
      const moment = scope();
      return toPage(
        rows.map((row) => withLogoUrl(moment, row)),
        limit,
        (row) => row.seq,
      );
    },
  });

  api.get('/charities/:id', {
    schema: {
      summary: 'One charity, also if it no longer takes gifts',
      params: IdParams,
      response: { 200: Charity },
    },
    async handler({ params }) {
      const row = await selectCharities(scope())
        .where('id', '=', params.id)
        .executeTakeFirstOrThrow(() => new Refusal('not_found'));
      return withLogoUrl(scope(), row);
    },
  });

  api.get('/me/charities', {
    schema: {
      summary: 'What the gifts that I sent, or received, count toward, most credits first',
      querystring: Type.Object({
        box: Type.Optional(OneOf(['sent', 'received'])),
        ...pageFields({ size: MAX_PAGE_SIZE }),
      }),
      response: { 200: PageOf(CharityShare) },
    },
    handler: (request) => listShares(scope(), memberOf(request).id, request.query),
  });
}
