import { MINUTE } from '../../platform/clock.js';
import { largestCities } from './cities.js';
import { dailyActivity } from './days.js';
import { REVIEW_QUEUES, oldestInQueues } from './oldestInQueues.js';

export const OVERVIEW_DAYS = 30;

/**
 * How the service is doing, in totals only.
 * @param {import('../../platform/context.js').Context} context
 * @param {import('../../platform/context.js').Scope} scope
 * @returns {Promise<import('../../../src/common/rules/index.js').Overview>}
 */
export async function readOverview(context, scope, dayCount = OVERVIEW_DAYS) {
  const [oldest] = Object.entries(await oldestInQueues(scope, REVIEW_QUEUES))
    .flatMap(([queue, since]) => (since ? [{ queue, since }] : []))
    .sort((a, b) => +a.since - +b.since);
  return {
    days: await dailyActivity(scope, dayCount),
    cities: await largestCities(context),
    oldestWaiting: oldest
      ? {
          queue: oldest.queue,
          since: oldest.since.toISOString(),
          minutes: Math.max(0, Math.floor((+scope.now - +oldest.since) / MINUTE)),
        }
      : null,
  };
}
