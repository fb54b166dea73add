import { isIP } from 'node:net';
import { Type } from 'typebox';
import { isFfmpegInstalled } from './adapters/ffmpeg.js';
import { MAIL_SETTINGS } from './adapters/mail.js';
import { STORAGE_SETTINGS } from './adapters/storage/index.js';
import { STORE_SETTINGS } from './adapters/stores.js';
import { SETTINGS, defaultConfig, readSettings } from './platform/config.js';
import { isLoopback, mustBe, textSetting, urlSetting } from './platform/settingTypes.js';

/** @import { Check } from './platform/settingTypes.js' */

const MIN_DISTINCT_CHARACTERS = 8;
const PLACEHOLDER = /change.?me|example|password|secret/i;
const NAMED_RANGES = ['loopback', 'linklocal', 'uniquelocal'];

const link = () => urlSetting(['https:', 'mailto:']);

/** @type {Check} */
const hardToGuess = (secret = '') =>
  (new Set(secret).size < MIN_DISTINCT_CHARACTERS || PLACEHOLDER.test(secret)) &&
  'is easy to guess. Use: openssl rand -hex 32';

/**
 * The server has no TLS of its own, so an https: address means a proxy in front of it.
 * @type {Check}
 */
const requiredWithHttps = (ranges, { PUBLIC_URL }) =>
  !ranges &&
  /^https:/i.test(String(PUBLIC_URL)) &&
  'must name the proxy that serves PUBLIC_URL, such as "loopback" or "10.0.0.0/8"';

/** @param {string} text */
function isPublicOrigin(text) {
  if (!URL.canParse(text)) return false;
  const { protocol, hostname, origin, href } = new URL(text);
  const isSafe = protocol === 'https:' || (protocol === 'http:' && isLoopback(hostname));
  return isSafe && href === `${origin}/`;
}

/** @param {string} text a range of every address is refused: anyone could then claim to be anyone */
function isAddressRange(text) {
  const [, address = '', bits = 1] = /^([^/]+)(?:\/(\d+))?$/.exec(text) ?? [];
  const maxBits = { 4: 32, 6: 128 }[isIP(address)] ?? 0;
  return NAMED_RANGES.includes(text) || (Number(bits) >= 1 && Number(bits) <= maxBits);
}

/** What `serve` asks for beyond, or more strictly than, the demo. */
const PRODUCTION_SETTINGS = {
  ...SETTINGS,
  APP_SECRET: Type.String({ ...SETTINGS.APP_SECRET, checks: [hardToGuess] }),
  PUBLIC_URL: textSetting(mustBe(isPublicOrigin, 'an https: address with no path')),
  TRUST_PROXY: Type.Optional(
    textSetting(
      requiredWithHttps,
      mustBe(
        (/** @type {string} */ ranges) =>
          ranges.split(',').every((range) => isAddressRange(range.trim())),
        'addresses or CIDR ranges, separated by commas',
      ),
    ),
  ),
  DATABASE_URL: textSetting(
    mustBe((url) => /^postgres(ql)?:\/\//.test(url), 'a URL that starts with postgres:'),
  ),
  REDIS_URL: Type.Optional(urlSetting(['redis:', 'rediss:'])),

  TERMS_URL: link(),
  PRIVACY_URL: link(),
  COMMUNITY_RULES_URL: link(),
  CHILD_SAFETY_URL: link(),
  SUPPORT_URL: link(),

  ...MAIL_SETTINGS,
  ...STORAGE_SETTINGS,
  ...STORE_SETTINGS,
};

/** @param {Record<string, string | undefined>} env */
export async function readProductionSettings(env) {
  const hasFfmpeg = await isFfmpegInstalled(env.FFMPEG_PATH || defaultConfig().FFMPEG_PATH);
  const noFfmpeg = 'FFMPEG_PATH must be the ffmpeg program, unless that is on the PATH';
  return readSettings(PRODUCTION_SETTINGS, env, hasFfmpeg ? [] : [noFfmpeg]);
}
