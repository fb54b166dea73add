import { sql } from 'kysely';
import { renderLogo } from '../media/images/render.js';
import { setMediaState, storeImage } from '../media/library.js';
import { logoUrl } from '../media/urls.js';

/** @import { CauseId } from '../../../src/common/rules/index.js' */
/** @import { Context, Scope, Tx } from '../../platform/context.js' */

/**
 * @typedef {object} CharityFields
 * @property {string} name
 * @property {CauseId} cause
 * @property {string} description
 * @property {string} [website] empty for none
 * @property {string} [registrationNumber] empty for none
 */

/** @typedef {CharityFields & { logo: string | Buffer }} NewCharity `logo` is a file's path or contents */

/**
 * Charities with their tallies, oldest first.
 * @param {Pick<Scope, 'db'>} scope
 */
export function selectCharities({ db }) {
  const tally = /** @type {import('kysely').RawBuilder<number>} */ (
    sql`(select coalesce(sum(credits), 0)::bigint from tally_parts where charity_id = charities.id)`
  );
  return db.selectFrom('charities').selectAll().select(tally.as('tally')).orderBy('seq');
}

/**
 * @template {{ logoPath: string }} Row
 * @param {Scope} scope
 * @param {Row} row
 */
export function withLogoUrl(scope, row) {
  return { ...row, logoUrl: logoUrl(scope, row.logoPath) };
}

/**
 * @template {Partial<CharityFields>} Fields
 * @param {Fields} fields
 */
const emptyAsNull = (fields) => ({
  ...fields,
  ...(fields.website === '' && { website: null }),
  ...(fields.registrationNumber === '' && { registrationNumber: null }),
});

/**
 * Stores a logo, which is swept away unless a charity takes it up.
 * @param {Context} context
 * @param {string | Buffer} logo
 */
export const storeLogo = async (context, logo) =>
  storeImage(context, 'logo', null, await renderLogo(logo));

/**
 * @param {Tx} tx
 * @param {CharityFields & { logoPath: string }} charity
 */
export async function insertCharity(tx, charity) {
  await setMediaState(tx, [charity.logoPath], 'in_use');
  return tx.db
    .insertInto('charities')
    .values(emptyAsNull(charity))
    .returningAll()
    .executeTakeFirstOrThrow();
}

/**
 * Changes what is given. Gifts and the tally stay with a charity whatever changes.
 * @param {Tx} tx
 * @param {string} id
 * @param {Partial<CharityFields & { active: boolean, logoPath: string }>} changes
 */
export async function updateCharity(tx, id, changes) {
  const old = await tx.db
    .selectFrom('charities')
    .select('logoPath')
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  if (changes.logoPath) {
    await setMediaState(tx, [changes.logoPath], 'in_use');
    await setMediaState(tx, [old.logoPath], 'removed');
  }
  return tx.db
    .updateTable('charities')
    .set(emptyAsNull(changes))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/**
 * @param {Context} context
 * @param {NewCharity} charity
 */
export async function addCharity(context, { logo, ...fields }) {
  const logoPath = await storeLogo(context, logo);
  return context.transact((tx) => insertCharity(tx, { ...fields, logoPath }));
}

/**
 * @param {Context} context
 * @param {string} id
 * @param {Partial<NewCharity & { active: boolean }>} changes
 */
export async function editCharity(context, id, { logo, ...changes }) {
  const logoPath = logo && (await storeLogo(context, logo));
  return context.transact((tx) => updateCharity(tx, id, { ...changes, logoPath }));
}
