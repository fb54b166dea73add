import { accessSync, constants, statSync } from 'node:fs';
import { Type } from 'typebox';
import { Refusal } from '../../platform/errors.js';
import { allOrNone, mustBe, textSetting, urlSetting } from '../../platform/settingTypes.js';
import { diskStorage } from './disk.js';
import { s3Storage } from './s3.js';

/** @import { Storage } from '../types.js' */

const S3_SETTINGS = allOrNone({
  S3_ENDPOINT: urlSetting(['https:', 'http:']),
  S3_BUCKET: Type.String(),
  S3_ACCESS_KEY_ID: Type.String(),
  S3_SECRET_ACCESS_KEY: Type.String(),
});

/** @type {import('../../platform/settingTypes.js').Check} */
const folderOrS3 = (folder, settings) =>
  Boolean(folder) === Object.keys(S3_SETTINGS).some((name) => settings[name]) &&
  'or the S3_ settings must be set, and not both';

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
  MEDIA_DIR: Type.Optional(
    textSetting(
      folderOrS3,
      mustBe(isWritableFolder, 'an existing folder that this user can write to'),
    ),
  ),
  ...S3_SETTINGS,
  S3_REGION: Type.String({ default: 'us-east-1' }),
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
    folder: storage.folder,
    put: (key, contents) => storage.put(key, contents).catch(unavailable),
    putFile: (key, filePath) => storage.putFile(key, filePath).catch(unavailable),
    size: (key) => storage.size(key).catch(unavailable),
    read: (key, range) => storage.read(key, range).catch(unavailable),
    remove: (key) => storage.remove(key).catch(unavailable),
  };
}
