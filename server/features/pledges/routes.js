import { memberOf } from '../../platform/http/access.js';
import { creditsOf } from '../credits/ledger.js';
import { currentPledge } from './pledges.js';
import { PledgeTerms } from './schemas.js';

/** @type {import('../index.js').Routes} */
export function pledgeRoutes(api, { scope }) {
  api.get('/pledge', {
    schema: {
      summary: 'What the operator gives to a charity for the credits that I spend',
      response: { 200: PledgeTerms },
    },
    handler: async (request) => ({
      perCredit: await currentPledge(scope()),
      testCredits: (await creditsOf(scope(), memberOf(request).id)).testBalance,
    }),
  });
}
