import { accessSync, constants, statSync } from 'node:fs';
import { string } from 'yup';
import { Refusal } from '../../platform/errors.js';
import { requiredWith, urlSetting } from '../../platform/settingTypes.js';
import { diskStorage } from './disk.js';
import { s3Storage } from './s3.js';

/** @import { Storage } from '../types.js' */

const S3 = ['S3_ENDPOINT', 'S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'];

/** @param {string} path */
function isWritableFolder(path) {
  try {
    accessSync(path, constants.W_OK);
    return statSync(path).isDirectory();
  } catch {
    return false;
  }
}

/** The folder is never created here: a missing one is usually a volume that was not mounted. */
export const STORAGE_SETTINGS = {
  MEDIA_DIR: string()
    .test(
      'one place',
      'Set either MEDIA_DIR or the S3_ settings',
      (folder, { parent }) => Boolean(folder) !== S3.some((name) => parent[name]),
    )
    .test(
      'folder',
      '${path} must be an existing folder that this user can write to',
      (folder) => !folder || isWritableFolder(folder),
    ),
  S3_ENDPOINT: urlSetting(['https:', 'http:']).test(requiredWith(S3)),
  S3_BUCKET: string().test(requiredWith(S3)),
  S3_REGION: string().default('us-east-1'),
  S3_ACCESS_KEY_ID: string().test(requiredWith(S3)),
  S3_SECRET_ACCESS_KEY: string().test(requiredWith(S3)),
};

/**
 * The storage that the settings name. Any failure of it reaches a member as "try again".
 * @param {Partial<Record<keyof typeof STORAGE_SETTINGS, string>>} settings
 * @returns {Storage}
 */
export function openStorage(settings) {
  const storage = settings.MEDIA_DIR
    ? diskStorage(settings.MEDIA_DIR)
    : s3Storage({
        endpoint: String(settings.S3_ENDPOINT),
        bucket: String(settings.S3_BUCKET),
        region: String(settings.S3_REGION),
        accessKeyId: String(settings.S3_ACCESS_KEY_ID),
        secretAccessKey: String(settings.S3_SECRET_ACCESS_KEY),
      });

  /** @type {(cause: unknown) => never} */
  const unavailable = (cause) => {
    const message = 'Photos and videos are briefly unavailable. Try again in a moment.';
    throw new Refusal('unavailable', { message }, { cause });
  };
  return {
    put: (key, contents) => storage.put(key, contents).catch(unavailable),
    putFile: (key, filePath) => storage.putFile(key, filePath).catch(unavailable),
    size: (key) => storage.size(key).catch(unavailable),
    read: (key, range) => storage.read(key, range).catch(unavailable),
    remove: (key) => storage.remove(key).catch(unavailable),
  };
}
