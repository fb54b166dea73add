import { ANYONE } from '../../platform/http/access.js';
import { IdParams } from '../../platform/http/schemas.js';
import { findReceipt } from './receipts.js';

/** @type {import('../index.js').Routes} */
export function payoutRoutes(api, { scope }) {
  api.get('/receipts/:id', {
    schema: {
      summary: "A payout's receipt, as a JPEG or a PDF",
      security: ANYONE,
      params: IdParams,
    },
    async handler({ params }, reply) {
      const { contentType, contents, paidOn } = await findReceipt(scope(), params.id);
      // A PDF can hold script, so it is downloaded and never shown within this site.
      const [disposition, extension] =
        contentType === 'application/pdf' ? ['attachment', 'pdf'] : ['inline', 'jpg'];
      return reply
        .headers({
          'content-type': contentType,
          'content-disposition': `${disposition}; filename="receipt-${paidOn}.${extension}"`,
          'content-security-policy': "default-src 'none'; style-src 'unsafe-inline'; sandbox",
        })
        .send(Buffer.from(contents));
    },
  });
}
