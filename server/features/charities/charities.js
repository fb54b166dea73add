import { renderLogo } from '../media/images.js';
import { setMediaState, storeImage } from '../media/library.js';
import { logoUrl } from '../media/urls.js';

/** @import { CauseId } from '../../../src/common/rules/index.js' */
/** @import { Context, Scope } from '../../platform/context.js' */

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
 * @param {{ name: string, cause: CauseId, description: string, logo: string | Buffer }} charity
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
