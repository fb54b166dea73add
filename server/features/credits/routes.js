import { Type } from 'typebox';
import { CREDIT_PACKS } from '../../../src/common/rules/index.js';
import { memberOf } from '../../platform/http/access.js';
import { PageOf, pageFields, pageOfList } from '../../platform/http/paging.js';
import { balanceOf, listEntries } from './ledger.js';
import { Balance, CreditPack, LedgerEntry } from './schemas.js';

const PACKS = Object.entries(CREDIT_PACKS).map(([id, credits]) => ({ id, productId: id, credits }));

/** @type {import('../index.js').Routes} */
export function creditRoutes(api, { scope }) {
  api.get('/credit-packs', {
    schema: {
      summary: 'The packs on sale; prices come from the stores',
      querystring: Type.Object(pageFields()),
      response: { 200: PageOf(CreditPack) },
    },
    handler: async ({ query }) => pageOfList(PACKS, query),
  });

  api.get('/credits', {
    schema: {
      summary: 'My balance and ledger, newest first',
      querystring: Type.Object(pageFields()),
      response: { 200: Type.Object({ ...Balance.properties, ...PageOf(LedgerEntry).properties }) },
    },
    async handler(request) {
      const { id } = memberOf(request);
      const [balance, page] = await Promise.all([
        balanceOf(scope(), id),
        listEntries(scope(), id, request.query),
      ]);
      return { balance, ...page };
    },
  });
}
