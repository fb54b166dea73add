import { sql } from 'kysely';
import { renderLogo } from '../media/images/render.js';
import { setMediaState, storeImage } from '../media/library.js';
import { logoUrl } from '../media/urls.js';

/** @import { CauseId } from '../../../src/common/rules/index.js' */
/** @import { Context, Scope } from '../../platform/context.js' */

/** @typedef {{ name: string, cause: CauseId, description: string, logo: string | Buffer }} CharityDetails */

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
 * @param {Context} context
 * @param {CharityDetails} charity
 */
export async function addCharity(context, { logo, ...details }) {
  const logoPath = await storeImage(context, 'logo', null, await renderLogo(logo));
  return context.transact(async (tx) => {
    await setMediaState(tx, [logoPath], 'in_use');
    return tx.db
      .insertInto('charities')
      .values({ ...details, logoPath })
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}

/**
 * Changes what is given. Gifts and the tally stay with a charity whatever changes.
 * @param {Context} context
 * @param {string} id
 * @param {Partial<CharityDetails & { active: boolean }>} changes
 */
export async function editCharity(context, id, { logo, ...details }) {
  const logoPath = logo && (await storeImage(context, 'logo', null, await renderLogo(logo)));
  return context.transact(async (tx) => {
    const old = await tx.db
      .selectFrom('charities')
      .select('logoPath')
      .where('id', '=', id)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow();
    if (logoPath) {
      await setMediaState(tx, [logoPath], 'in_use');
      await setMediaState(tx, [old.logoPath], 'removed');
    }
    return tx.db
      .updateTable('charities')
      .set({ ...details, logoPath })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}
