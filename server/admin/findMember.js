import { cleanEmail } from '../../src/common/rules/index.js';
import { emailIdentity } from '../features/auth/accounts.js';
import { SetupError } from '../platform/errors.js';
import { UUID_PATTERN } from '../platform/http/schemas.js';

export const MEMBER_HELP = "the account's e-mail address or id";

/**
 * The one account that the operator means.
 * @param {import('../platform/context.js').Scope} scope
 * @param {string} text an e-mail address or an id
 */
export async function findMember({ db }, text) {
  const name = cleanEmail(text);
  const column = new RegExp(`^${UUID_PATTERN}$`).test(name) ? 'id' : 'email';
  const found = await db
    .selectFrom('users')
    .select(['id', 'authSubject', 'role', 'status'])
    // A review account signs in with an address, but has none for mail.
    .where((eb) => eb.or({ [column]: name, authSubject: emailIdentity(name).subject }))
    .execute();
  if (found.length === 1) return found[0];
  if (!found.length) throw new SetupError(`No account has the ${column} ${name}.`);
  const choices = found.map(({ id, authSubject }) => `${id} (${authSubject?.split(':')[0]})`);
  throw new SetupError([`Several accounts use ${name}. Give one's id:`, ...choices].join('\n- '));
}
