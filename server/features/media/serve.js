import { extname } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import parseRange from 'range-parser';
import { PHOTO_WIDTHS } from '../../../src/common/rules/index.js';
import { MINUTE } from '../../platform/clock.js';
import { PREPARED, builtOnce } from '../../platform/database/prepared.js';
import { Refusal } from '../../platform/errors.js';
import { FILES, storageKey } from './library.js';
import { IS_PINNED } from './pins.js';
import { isValidSignature } from './urls.js';

/** @import { FastifyReply } from 'fastify' */
/** @import { RawBuilder } from 'kysely' */
/** @import { Context } from '../../platform/context.js' */
/** @import { Signature } from './urls.js' */

/** @typedef {{ path: string, file: string, width?: number, range?: string, signed: Signature }} Wanted */

/** @type {Record<string, string>} */
const CONTENT_TYPES = {
  '.jpg': 'image/jpeg',
  '.webp': 'image/webp',
  '.png': 'image/png',
  '.mp4': 'video/mp4',
};
const CACHE = { maxSize: 64 * 2 ** 20, ttl: 10 * MINUTE, ttlAutopurge: true };

/** @type {(condition: RawBuilder<unknown>) => RawBuilder<boolean>} */
const whether = (condition) => sql`(${condition})`;

const IS_LIVE = sql`state <> 'removed' and coalesce(users.status, 'active') = 'active'`;

const findAccess = builtOnce((db) =>
  db
    .selectFrom('media')
    .leftJoin('users', 'users.id', 'ownerId')
    .select([
      'kind',
      whether(sql`process_after is null`).as('isProcessed'),
      whether(IS_LIVE).as('owner'),
      whether(sql`${IS_LIVE} and hold is null`).as('member'),
      whether(sql`state <> 'removed' and hold is null and users.status <> 'blocked'`).as(
        'reporter',
      ),
      whether(sql`state <> 'removed' or ${IS_PINNED}`).as('moderator'),
    ])
    .where('path', '=', 'the upload')
    .modifyEnd(PREPARED),
);

/**
 * Answers requests for media. A signature outlives a removal, so every request asks the database
 * whether the media may still be shown. Only the bytes of pictures are kept in memory.
 * @param {Context} context
 */
export function createMediaServer({ db, scope, adapters: { storage } }) {
  /** @type {LRUCache<string, Buffer>} */
  const pictures = new LRUCache({
    ...CACHE,
    sizeCalculation: (contents) => contents.length || 1,
    ignoreFetchAbort: true,
    fetchMethod: async (key) => buffer(await storage.read(key)),
  });

  /**
   * @param {string} key
   * @param {string | undefined} rangeHeader
   * @param {FastifyReply} reply
   */
  async function stream(key, rangeHeader, reply) {
    const size = await storage.size(key);
    if (size === null) throw new Refusal('not_found');
    const ranges = parseRange(size, rangeHeader ?? '', { combine: true });
    if (ranges === -1) return void reply.code(416).header('content-range', `bytes */${size}`);
    const range = Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;
    const contents = await storage.read(key, range);
    if (range) reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${size}`);
    reply.header('content-length', range ? range.end - range.start + 1 : size);
    return contents;
  }

  /**
   * @param {Wanted} wanted
   * @param {FastifyReply} reply
   */
  return async function serve({ path, file, width, range, signed }, reply) {
    const current = scope();
    if (!isValidSignature(current, path, signed)) throw new Refusal('not_found');
    const [access] = await findAccess(db, path);
    const { audience } = signed;
    const files = audience === 'reporter' ? ['thumbnail.jpg'] : FILES[access?.kind];
    if (!access?.[audience] || !files.includes(file)) throw new Refusal('not_found');

    const served = file === 'card.jpg' && width && access.isProcessed ? webpFor(width) : file;
    const key = storageKey(path, served);
    const isStreamed = range || served === 'video.mp4';
    const contents = await (isStreamed ? stream(key, range, reply) : pictures.fetch(key));
    if (!contents) return reply.send();
    const secondsLeft = Math.floor(signed.expires - +current.realNow / 1000);
    return reply
      .headers({
        'accept-ranges': 'bytes',
        'cache-control': audience === 'moderator' ? 'no-store' : `private, max-age=${secondsLeft}`,
        'content-type': CONTENT_TYPES[extname(served)],
      })
      .send(contents);
  };
}

/** @param {number} width in pixels */
const webpFor = (width) =>
  `${PHOTO_WIDTHS.find((stored) => stored >= width) ?? PHOTO_WIDTHS.at(-1)}.webp`;
