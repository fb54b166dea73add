import { Type } from 'typebox';
import { isVersion } from '../../src/common/rules/index.js';
import { SIGN_IN_AND_PUSH_SETTINGS } from '../adapters/signInAndPush.js';
import { POOL_SETTINGS } from './database/connect.js';
import { SetupError } from './errors.js';
import { countSetting, flagSetting, mustBe, urlSetting } from './settingTypes.js';
import { findProblems } from './validation.js';

/** @import { Static, TObject, TProperties } from 'typebox' */
/** @import { SettingOptions } from './settingTypes.js' */

/** @typedef {ReturnType<typeof loadConfig>} Config */

/** Every setting, by its name in the environment. */
export const SETTINGS = {
  HOST: Type.String({ default: '127.0.0.1' }),
  PORT: countSetting(4000, { minimum: 0, maximum: 65535 }),
  PUBLIC_URL: Type.Optional(Type.String()),
  TRUST_PROXY: Type.Optional(Type.String()),
  LOG_LEVEL: Type.Enum(['debug', 'info', 'warn', 'error', 'silent'], { default: 'info' }),
  APP_SECRET: Type.String({ minLength: 32 }),
  CLASSIFY_PHOTOS: flagSetting(true),
  FFMPEG_PATH: Type.String({ default: 'ffmpeg' }),

  TERMS_URL: Type.String(),
  PRIVACY_URL: Type.String(),
  COMMUNITY_RULES_URL: Type.String(),
  CHILD_SAFETY_URL: Type.String(),
  SUPPORT_URL: Type.String(),

  MINIMUM_APP_VERSION: Type.String({
    default: '1.0.0',
    checks: [mustBe(isVersion, 'a version such as 1.1.0')],
  }),
  APP_STORE_URL: Type.Optional(urlSetting(['https:'])),
  PLAY_STORE_URL: Type.Optional(urlSetting(['https:'])),

  MEMBER_REQUESTS_PER_MINUTE: countSetting(600),
  ADDRESS_REQUESTS_PER_MINUTE: countSetting(300),
  ADDRESS_CODES_PER_HOUR: countSetting(100),
  REFRESHES_PER_HOUR: countSetting(120),
  MESSAGES_PER_MINUTE: countSetting(300),
  UPLOADS_PER_HOUR: countSetting(60),
  DISCOVER_CARDS_PER_DAY: countSetting(3000),
  LIKES_PER_DAY: countSetting(300),
  REPORTS_PER_DAY: countSetting(30),
  POSES_PER_DAY: countSetting(10),
  SANDBOX_CREDITS_PER_ACCOUNT: countSetting(1000, { minimum: 0 }),

  MIN_FREE_DISK_MB: countSetting(1000, { minimum: 0 }),
  METRICS_PORT: Type.Optional(Type.Integer({ minimum: 0, maximum: 65535 })),
  METRICS_HOST: Type.String({ default: '127.0.0.1' }),

  ...POOL_SETTINGS,
  ...SIGN_IN_AND_PUSH_SETTINGS,
};

/**
 * Reads settings, or names every one that is missing or wrong. An empty one counts as unset.
 * @template {TProperties} Fields
 * @param {Fields} fields
 * @param {Record<string, string | undefined>} env
 * @param {string[]} [otherProblems] found elsewhere, to be named with these
 * @returns {Static<TObject<Fields>>}
 */
export function readSettings(fields, env, otherProblems = []) {
  const options = Object.entries(/** @type {Record<string, SettingOptions>} */ (fields));
  /** @type {Record<string, unknown>} */
  const settings = {};
  for (const [name, { clean = String }] of options) {
    if (env[name]) settings[name] = clean(env[name]);
  }

  const problems = findProblems(Type.Object(fields), settings);
  for (const [name, { checks = [] }] of options) {
    const problem = checks.map((check) => check(settings[name], settings)).find(Boolean);
    if (problem) problems[name] ??= `${name} ${problem}`;
  }

  const all = [...otherProblems, ...Object.values(problems)];
  if (all.length) throw new SetupError(['Check these settings:', ...all.sort()].join('\n- '));
  return /** @type {Static<TObject<Fields>>} */ (settings);
}

/** For a command that serves no requests, and so needs none of the required settings. */
export const defaultConfig = () =>
  /** @type {Config} */ (readSettings(Type.Partial(Type.Object(SETTINGS)).properties, {}));

/** @param {Record<string, string | undefined>} env */
export function loadConfig(env) {
  return readSettings(SETTINGS, env);
}
