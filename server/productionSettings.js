import { isIP } from 'node:net';
import { object, string } from 'yup';
import { isFfmpegInstalled } from './adapters/ffmpeg.js';
import { MAIL_SETTINGS } from './adapters/mail.js';
import { STORAGE_SETTINGS } from './adapters/storage/index.js';
import { STORE_SETTINGS } from './adapters/stores.js';
import { SETTINGS, readSettings } from './platform/config.js';
import { isLoopback, urlSetting } from './platform/settingTypes.js';

const MIN_DISTINCT_CHARACTERS = 8;
const PLACEHOLDER = /change.?me|example|password|secret/i;
const NAMED_RANGES = ['loopback', 'linklocal', 'uniquelocal'];

const link = () => urlSetting(['https:', 'mailto:']).required();

const isHardToGuess = (secret = '') =>
  !secret || (new Set(secret).size >= MIN_DISTINCT_CHARACTERS && !PLACEHOLDER.test(secret));

function isPublicOrigin(text = '') {
  if (!URL.canParse(text)) return !text;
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
const PRODUCTION_SETTINGS = SETTINGS.concat(
  object({
    APP_SECRET: /** @type {import('yup').StringSchema<string>} */ (SETTINGS.fields.APP_SECRET).test(
      'strength',
      '${path} is easy to guess. Use: openssl rand -hex 32',
      isHardToGuess,
    ),
    PUBLIC_URL: string()
      .required()
      .test('origin', '${path} must be an https: address with no path', isPublicOrigin),
    // The server has no TLS of its own, so an https: address means a proxy in front of it.
    TRUST_PROXY: string()
      .test(
        'behind a proxy',
        '${path} must name the proxy that serves PUBLIC_URL, such as "loopback" or "10.0.0.0/8"',
        (ranges, { parent }) => Boolean(ranges) || !/^https:/i.test(parent.PUBLIC_URL),
      )
      .test(
        'ranges',
        '${path} must be addresses or CIDR ranges, separated by commas',
        (ranges) => !ranges || ranges.split(',').every((range) => isAddressRange(range.trim())),
      ),
    DATABASE_URL: string()
      .required()
      .matches(/^postgres(ql)?:\/\//, '${path} must be a URL that starts with postgres:'),
    REDIS_URL: urlSetting(['redis:', 'rediss:']),

    TERMS_URL: link(),
    PRIVACY_URL: link(),
    COMMUNITY_RULES_URL: link(),
    CHILD_SAFETY_URL: link(),
    SUPPORT_URL: link(),

    ...MAIL_SETTINGS,
    ...STORAGE_SETTINGS,
    ...STORE_SETTINGS,
  }),
);

/** @param {Record<string, string | undefined>} env */
export async function readProductionSettings(env) {
  const hasFfmpeg = await isFfmpegInstalled(env.FFMPEG_PATH || SETTINGS.getDefault().FFMPEG_PATH);
  const noFfmpeg = 'FFMPEG_PATH must be the ffmpeg program, unless that is on the PATH';
  return readSettings(PRODUCTION_SETTINGS, env, hasFfmpeg ? [] : [noFfmpeg]);
}
