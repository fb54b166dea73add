/** @import { RawBuilder } from 'kysely' */
/** @import { Static, TObject, TProperties } from 'typebox' */
/** @import { NotificationSwitch } from '../../../src/common/rules/index.js' */

/**
 * `title`, `body` and `mailText` never name a member, since others can read a lock screen or an inbox.
 * @template Details
 * @typedef {object} KindRules
 * @property {NotificationSwitch | null} setting Its switch. With null it is essential: it is mailed
 *   at once, even if it was seen, mail is switched off or the account is blocked.
 * @property {string} title
 * @property {string} body
 * @property {(details: Details) => string} path The screen that it opens, as a browser's address.
 * @property {(details: Details) => string} [mailText] Takes the place of `title` in a mail.
 * @property {number} [mailAfter] Milliseconds, in place of the usual wait.
 * @property {(now: Date) => RawBuilder<unknown>} [isCurrent] A condition on its row in `notices`.
 *   Once false, it stays in the list but is not announced, pushed or mailed.
 * @property {boolean} [outlivesPerson] When the member that it is about has left, blocked or
 *   unmatched, it stays without their name. Otherwise it disappears with them.
 * @property {boolean} [outlivesMatch] It stays, with their name, after an unmatch alone.
 */

/**
 * Declares a kind of notice. `details` is the schema of what it stores and the API gives.
 * @template {TProperties} Fields
 * @param {{ details: Fields } & KindRules<Static<TObject<Fields>>>} kind
 * @returns {{ details: TProperties } & KindRules<any>}
 */
export const noticeKind = (kind) => kind;
