import { createWriteStream } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { Refusal, invalid } from '../../platform/errors.js';
import { countRequest, memberOf } from '../../platform/http/access.js';
import { withScratchFolder } from './scratch.js';
import { withUploadLimit } from './uploadLimit.js';

/** @import { FastifyRequest } from 'fastify' */
/** @import { Context } from '../../platform/context.js' */

/** @typedef {Pick<FastifyRequest, 'id' | 'headers' | 'file' | 'isMultipart'>} UploadRequest */

/** Room for the multipart boundaries and headers around the file. */
const ENVELOPE_BYTES = 16 * 1024;

/** The part of a route's schema that describes an upload. */
export const UPLOAD = {
  consumes: ['multipart/form-data'],
  description: 'Takes one multipart part, `file`.',
};

/**
 * Streams the request's file to a scratch folder, hands it to `use`, and removes the folder.
 * @template Result
 * @param {Context} context
 * @param {UploadRequest} request
 * @param {{ what: string, maxBytes: number, atOnce: number }} limit
 * @param {(filePath: string) => Promise<Result>} use
 */
export async function receiveUpload({ limits }, request, limit, use) {
  const { what, maxBytes } = limit;
  const { id } = memberOf(request);
  const tooLarge = () =>
    new Refusal('too_large', { message: `A ${what} can be at most ${maxBytes / 2 ** 20} MB.` });
  if (Number(request.headers['content-length']) > maxBytes + ENVELOPE_BYTES) throw tooLarge();

  return withUploadLimit(id, limit, async (enqueue) => {
    await countRequest(request, limits.uploads, id);
    return withScratchFolder(async (folder) => {
      const filePath = join(folder, 'upload');
      await saveFile(request, filePath, maxBytes, tooLarge);
      return enqueue(() => use(filePath));
    });
  });
}

/**
 * @param {UploadRequest} request
 * @param {string} filePath
 * @param {number} fileSize
 * @param {() => Refusal} tooLarge
 */
async function saveFile(request, filePath, fileSize, tooLarge) {
  const noFile = invalid({ file: 'Send the file as a multipart part named "file".' });
  if (!request.isMultipart()) throw noFile;
  try {
    const part = await request.file({ limits: { fileSize, files: 1, fields: 5, fieldSize: 1024 } });
    if (!part) throw noFile;
    part.file.once('limit', () => part.file.destroy(tooLarge()));
    await pipeline(part.file, createWriteStream(filePath));
  } catch (error) {
    const isOurs = error instanceof Refusal || (error instanceof Error && 'syscall' in error);
    throw isOurs ? error : new Refusal('bad_request', { message: 'The upload was cut short.' });
  }
}
