import { ValidationError, number, object, string } from 'yup';
import { SIGN_IN_AND_PUSH_SETTINGS } from '../adapters/signInAndPush.js';
import { SetupError } from './errors.js';

/** @typedef {ReturnType<typeof loadConfig>} Config */

const MIN_SECRET_LENGTH = 32;

const count = (/** @type {number} */ fallback) =>
  number().typeError('${path} must be a number').integer().min(1).default(fallback);

const link = () => string().required();

/** Every setting, by its name in the environment. */
export const SETTINGS = object({
  HOST: string().default('127.0.0.1'),
  PORT: count(4000).min(0).max(65535),
  PUBLIC_URL: string(),
  TRUST_PROXY: string(),
  LOG_LEVEL: string().oneOf(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  APP_SECRET: string().required().min(MIN_SECRET_LENGTH),
  FFMPEG_PATH: string().default('ffmpeg'),

  TERMS_URL: link(),
  PRIVACY_URL: link(),
  COMMUNITY_RULES_URL: link(),
  CHILD_SAFETY_URL: link(),
  SUPPORT_URL: link(),

  MEMBER_REQUESTS_PER_MINUTE: count(600),
  ADDRESS_REQUESTS_PER_MINUTE: count(300),
  MESSAGES_PER_MINUTE: count(300),
  UPLOADS_PER_HOUR: count(60),
  REPORTS_PER_DAY: count(30),
  POSES_PER_DAY: count(10),
  SANDBOX_CREDITS_PER_ACCOUNT: count(1000).min(0),

  ...SIGN_IN_AND_PUSH_SETTINGS,
});

/**
 * Reads settings, or names every one that is missing or wrong. An empty one counts as unset.
 * @template {import('yup').AnyObjectSchema} Schema
 * @param {Schema} schema
 * @param {Record<string, string | undefined>} env
 * @param {string[]} [otherProblems] found elsewhere, to be named with these
 * @returns {import('yup').InferType<Schema>}
 */
export function readSettings(schema, env, otherProblems = []) {
  const given = Object.entries(env).filter(([, value]) => value);
  const problems = [...otherProblems];
  try {
    const settings = schema.validateSync(Object.fromEntries(given), {
      abortEarly: false,
      stripUnknown: true,
    });
    if (!problems.length) return settings;
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
    problems.push(...error.errors);
  }
  throw new SetupError(['Check these settings:', ...problems.sort()].join('\n- '));
}

/** @param {Record<string, string | undefined>} env */
export function loadConfig(env) {
  return readSettings(SETTINGS, env);
}
