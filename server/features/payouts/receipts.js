import { Refusal } from '../../platform/errors.js';
import { openImage } from '../media/images/openImage.js';

/** @import { Selectable } from 'kysely' */
/** @import { Scope } from '../../platform/context.js' */
/** @import { PayoutReceipts } from '../../platform/database/tables.js' */

/** @typedef {Omit<Selectable<PayoutReceipts>, 'payoutId'>} Receipt */

const NOT_A_RECEIPT = 'The receipt must be a whole PDF, JPEG, PNG, WebP, AVIF or HEIC file.';
const MAX_PDF_MB = 5;
/** Enough to read a page of small print. */
const LONGEST_SIDE = 2400;

/**
 * A receipt as it is published, judged by its contents. A picture is redrawn, which drops its
 * metadata. A PDF is kept as it is, since changing it would break its signature.
 * @param {Buffer} file
 * @returns {Promise<Receipt>}
 */
export async function prepareReceipt(file) {
  if (!file.length) throw new Refusal('invalid', { message: NOT_A_RECEIPT });
  if (file.subarray(0, 1024).includes('%PDF-') && file.includes('%%EOF')) {
    if (file.length <= MAX_PDF_MB * 2 ** 20)
      return { contentType: 'application/pdf', contents: file };
    throw new Refusal('too_large', { message: `A PDF receipt can be at most ${MAX_PDF_MB} MB.` });
  }
  const contents = await openImage(file, LONGEST_SIDE, (image) =>
    image
      .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 85 })
      .toBuffer(),
  ).catch((error) => {
    if (!(error instanceof Refusal) || error.body.code !== 'invalid_photo') throw error;
    throw new Refusal('invalid', { message: NOT_A_RECEIPT });
  });
  return { contentType: 'image/jpeg', contents };
}

/**
 * A voided payout's receipt is kept, but no longer served.
 * @param {Scope} scope
 * @param {string} payoutId
 */
export function findReceipt({ db }, payoutId) {
  return db
    .selectFrom('payoutReceipts')
    .innerJoin('payouts', 'payouts.id', 'payoutId')
    .select(['contentType', 'contents', 'paidOn'])
    .where('payoutId', '=', payoutId)
    .where('payoutId', 'not in', db.selectFrom('payoutVoids').select('payoutVoids.payoutId'))
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
}
