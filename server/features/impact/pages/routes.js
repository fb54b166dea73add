import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { Refusal } from '../../../platform/errors.js';
import { ANYONE, UNMETERED } from '../../../platform/http/access.js';
import { UUID_PATTERN } from '../../../platform/http/schemas.js';
import { loadCharityImpact, loadImpact } from '../impact.js';
import { charityPage, unknownCharityPage } from './charity.js';
import { renderPage } from './layout.js';
import { overviewPage } from './overview.js';

/** @import { FastifyReply } from 'fastify' */

const LATEST_PAYOUTS = 12;
const CHARITY_ID = new RegExp(`^${UUID_PATTERN}$`);

const read = (/** @type {string} */ path) => readFile(new URL(path, import.meta.url));

/** @type {Record<string, [type: string, load: () => Promise<Buffer>]>} */
const FILES = {
  'page.css': ['text/css', () => read('page.css')],
  'lora.ttf': ['font/ttf', () => read('../../../../assets/fonts/Lora-SemiBold.ttf')],
  'preview.png': [
    'image/png',
    async () =>
      sharp(await read('preview.svg'))
        .png()
        .toBuffer(),
  ],
};

/**
 * The public pages under /impact. They need no sign-in and run no script.
 * @type {import('../../index.js').Routes}
 */
export function impactPageRoutes(api, { config, scope }) {
  const schema = { security: ANYONE };

  /** @type {(reply: FastifyReply, page: import('./layout.js').Page) => FastifyReply} */
  const send = (reply, page) =>
    reply
      .type('text/html; charset=utf-8')
      .send(renderPage(page, config.PUBLIC_URL ?? api.listeningOrigin));

  api.get('/', { schema }, async (_request, reply) =>
    send(reply, overviewPage(await loadImpact(scope(), { limit: LATEST_PAYOUTS }))),
  );

  api.get('/:id', { schema }, async ({ params }, reply) => {
    const { id } = /** @type {{ id: string }} */ (params);
    try {
      if (!CHARITY_ID.test(id)) throw new Refusal('not_found');
      return send(reply, charityPage(await loadCharityImpact(scope(), id)));
    } catch (error) {
      if (error instanceof Refusal) return send(reply.code(404), unknownCharityPage());
      throw error;
    }
  });

  for (const [name, [type, load]] of Object.entries(FILES)) {
    /** @type {Promise<Buffer> | undefined} */
    let contents;
    api.get(`/${name}`, { config: UNMETERED, schema }, async (_request, reply) =>
      reply
        .type(type)
        .header('cache-control', 'max-age=3600')
        // Other sites show the preview beside a link.
        .header('cross-origin-resource-policy', 'cross-origin')
        .send(await (contents ??= load())),
    );
  }
}
