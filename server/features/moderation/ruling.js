import { MODERATORS, memberOf } from '../../platform/http/access.js';
import { NoContent } from '../../platform/http/schemas.js';
import { readReason } from './log.js';

/** What the schema of every route that decides something has. */
export const DECISION = { security: MODERATORS, response: { 204: NoContent } };

/**
 * @param {{ id: string, body: { reason?: string | null } }} request
 * @param {{ required: boolean }} [rule]
 */
export const rulingOf = (request, rule = { required: true }) => ({
  moderatorId: memberOf(request).id,
  reason: readReason(request.body.reason, rule),
});
