import { MODERATORS } from '../../platform/http/access.js';
import { readOverview } from './overview.js';
import { Overview } from './schemas.js';

/** @type {import('../index.js').Routes} */
export function figureRoutes(api, context) {
  api.get('/moderation/overview', {
    schema: {
      summary: 'Thirty days of totals, who seeks whom in the largest cities, and the longest wait',
      security: MODERATORS,
      response: { 200: Overview },
    },
    handler: () => readOverview(context, context.scope()),
  });
}
