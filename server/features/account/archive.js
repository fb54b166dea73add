import { extname } from 'node:path';
import { Readable } from 'node:stream';
import { ZipFile } from 'yazl';
import { FILES, storageKey } from '../media/library.js';
import { downloadData } from './download.js';

/** @import { Storage } from '../../adapters/types.js' */
/** @import { Scope } from '../../platform/context.js' */

/**
 * A member's data and media as a ZIP. One file is read at a time, as fast as the caller takes it.
 * @param {Scope} scope
 * @param {Storage} storage
 * @param {string} userId
 */
export async function archiveData(scope, storage, userId) {
  const files = await listFiles(scope, storage, userId);
  const zip = new ZipFile();
  const archive = /** @type {Readable} */ (zip.outputStream);
  // A failure breaks the download off, so that it cannot pass for a whole one.
  const fail = (/** @type {Error} */ error) => archive.destroy(error);
  zip.on('error', fail);

  /** @type {(name: string, compress: boolean, open: () => Promise<Readable>) => void} */
  const add = (name, compress, open) =>
    zip.addReadStreamLazy(name, { compress, mtime: scope.now }, (opened) =>
      open().then((contents) => {
        if (archive.destroyed) return contents.destroy();
        archive.once('close', () => contents.destroy());
        return opened(null, contents.on('error', fail));
      }, fail),
    );

  const names = new Map(files.map(({ path, name }) => [path, name]));
  archive.setMaxListeners(0);
  add('data.json', true, async () =>
    Readable.from(downloadData(scope, userId, withFileNames(names)), { objectMode: false }),
  );
  for (const { name, key } of files) add(name, false, () => storage.read(key));
  zip.end();
  return archive;
}

/**
 * The largest file of each of a member's uploads.
 * @param {Scope} scope
 * @param {Storage} storage
 * @param {string} userId
 */
async function listFiles({ db }, storage, userId) {
  const media = await db
    .selectFrom('media')
    .select(['path', 'kind'])
    .where('ownerId', '=', userId)
    .where('state', '=', 'in_use')
    .execute();
  const files = media.map(({ path, kind }) => {
    const [file] = FILES[kind];
    return { path, key: storageKey(path, file), name: path + extname(file) };
  });
  const sizes = await Promise.all(files.map(({ key }) => storage.size(key)));
  return files.filter((_file, index) => sizes[index] !== null);
}

/**
 * Links would die with the account, so each photo and video names its file in the archive instead.
 * @param {Map<string, string>} names by the upload's path
 * @returns {(key: string, value: unknown) => unknown} a replacer for `JSON.stringify`
 */
const withFileNames = (names) => (key, value) => {
  if (/url$/i.test(key)) return undefined;
  const { path, storagePath } = Object(value);
  const file = names.get(path ?? storagePath);
  return file ? { file, ...Object(value) } : value;
};
