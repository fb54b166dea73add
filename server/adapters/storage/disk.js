import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdir, open, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

/**
 * @param {string} root
 * @returns {import('../types.js').Storage}
 */
export function diskStorage(root) {
  const drafts = join(root, 'drafts');
  const draftPrefix = (/** @type {string} */ key) => `${encodeURIComponent(key)}+`;

  /**
   * @param {string} key
   * @param {Buffer | import('node:stream').Readable} contents
   */
  async function put(key, contents) {
    const target = join(root, key);
    const draft = join(drafts, draftPrefix(key) + randomUUID());
    await mkdir(drafts, { recursive: true });
    await mkdir(dirname(target), { recursive: true });
    try {
      await writeFile(draft, contents, { flush: true, mode: 0o600 });
      await rename(draft, target);
    } finally {
      await rm(draft, { force: true });
    }
  }

  /**
   * A process that was killed in the middle of a write leaves a draft, which must go too.
   * @param {string} key
   */
  async function remove(key) {
    await mkdir(drafts, { recursive: true });
    const left = (await readdir(drafts)).filter((name) => name.startsWith(draftPrefix(key)));
    const files = [join(root, key), ...left.map((name) => join(drafts, name))];
    await Promise.all(files.map((file) => rm(file, { force: true })));
  }

  return {
    folder: root,
    put,
    putFile: (key, filePath) => put(key, createReadStream(filePath)),
    size: (key) =>
      stat(join(root, key)).then(
        ({ size }) => size,
        (error) => (error.code === 'ENOENT' ? null : Promise.reject(error)),
      ),
    read: async (key, range) => (await open(join(root, key))).createReadStream(range),
    remove,
  };
}
