import { Type } from 'typebox';
import { ANYONE } from '../../platform/http/access.js';
import { pageFields } from '../../platform/http/paging.js';
import { IdParams } from '../../platform/http/schemas.js';
import { loadCharityImpact, loadImpact } from './impact.js';
import { CharityImpact, Impact } from './schemas.js';

const PAYOUTS_PER_PAGE = 500;

/** @type {import('../index.js').Routes} */
export function impactRoutes(api, { scope }) {
  api.get('/impact', {
    schema: {
      summary: 'What every charity is owed and was paid, over finished months',
      security: ANYONE,
      querystring: Type.Object({ cursor: pageFields().cursor }),
      response: { 200: Impact },
    },
    handler: ({ query }) => loadImpact(scope(), { ...query, limit: PAYOUTS_PER_PAGE }),
  });

  api.get('/impact/:id', {
    schema: {
      summary: "One charity's details, months and payouts",
      security: ANYONE,
      params: IdParams,
      response: { 200: CharityImpact },
    },
    handler: ({ params }) => loadCharityImpact(scope(), params.id),
  });
}
