import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdir, open, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

/**
 * @param {string} root
 * @returns {import('../types.js').Storage}
 */
export function diskStorage(root) {
  /**
   * @param {string} key
   * @param {Buffer | import('node:stream').Readable} contents
   */
  async function put(key, contents) {
    const target = join(root, key);
    const draft = `${target}.${randomUUID()}.part`;
    await mkdir(dirname(target), { recursive: true });
    try {
      await writeFile(draft, contents, { flush: true, mode: 0o600 });
      await rename(draft, target);
    } finally {
      await rm(draft, { force: true });
    }
  }

  return {
    put,
    putFile: (key, filePath) => put(key, createReadStream(filePath)),
    size: (key) =>
      stat(join(root, key)).then(
        ({ size }) => size,
        (error) => (error.code === 'ENOENT' ? null : Promise.reject(error)),
      ),
    read: async (key, range) => (await open(join(root, key))).createReadStream(range),
    remove: (key) => rm(join(root, key), { force: true }),
  };
}
