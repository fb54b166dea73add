import { Type } from 'typebox';

/**
 * Says what is wrong with a setting, in words that follow its name. It also runs for an unset one.
 * @typedef {(value: any, settings: Record<string, unknown>) => string | false | undefined} Check
 */

/**
 * What a setting's schema may hold beyond JSON Schema. `clean` tidies the text before all checks.
 * @typedef {{ checks?: Check[], clean?: (text: string) => string }} SettingOptions
 */

/**
 * A check of a setting's value, once it has one.
 * @param {(value: any) => unknown} isFine
 * @param {string} what it must be otherwise
 * @returns {Check}
 */
export const mustBe = (isFine, what) => (value) =>
  value !== undefined && !isFine(value) && `must be ${what}`;

/**
 * A check for a setting that is needed as soon as any of these is set.
 * @param {string[]} names
 * @returns {Check}
 */
export const requiredWith = (names) => (value, settings) => {
  const given = names.find((name) => settings[name] !== undefined);
  return given && value === undefined && `is required with ${given}`;
};

/** @param {Check[]} checks */
export const textSetting = (...checks) => Type.String({ checks });

/**
 * @param {number} fallback
 * @param {{ minimum?: number, maximum?: number }} [range] from 1 unless it says otherwise
 */
export const countSetting = (fallback, range) =>
  Type.Integer({
    default: fallback,
    minimum: 1,
    ...range,
    checks: [mustBe(Number.isFinite, 'a whole number')],
  });

/** @param {boolean} fallback */
export const flagSetting = (fallback) =>
  Type.Boolean({
    default: fallback,
    clean: (/** @type {string} */ text) => ({ 0: 'false', 1: 'true' })[text] ?? text.toLowerCase(),
  });

/** @param {string[]} protocols */
export const urlSetting = (protocols) =>
  textSetting(
    mustBe(
      (url) => URL.canParse(url) && protocols.includes(new URL(url).protocol),
      `a URL that starts with ${protocols.join(' or ')}`,
    ),
  );

/**
 * The path of a file, which is read now so that a wrong one stops the start.
 * @param {string} what the file must hold
 * @param {(path: string) => unknown} read throws if it does not
 */
export function fileSetting(what, read) {
  /** @param {string} path */
  function isReadable(path) {
    try {
      return read(path);
    } catch {
      return false;
    }
  }
  return textSetting(mustBe(isReadable, `the path of a readable file with ${what}`));
}

/**
 * The settings of a service that is off without any of them, and needs them all otherwise.
 * @template {Record<string, import('typebox').TString>} Fields
 * @param {Fields} fields
 */
export function allOrNone(fields) {
  const together = requiredWith(Object.keys(fields));
  const entries = Object.entries(fields).map(([name, field]) => {
    const { checks = [], clean = String } = /** @type {SettingOptions} */ (field);
    const trimmed = (/** @type {string} */ text) => clean(text.trim());
    return [name, Type.Optional(Type.String({ checks: [together, ...checks], clean: trimmed }))];
  });
  return /** @type {{ [Name in keyof Fields]: import('typebox').TOptional<Fields[Name]> }} */ (
    Object.fromEntries(entries)
  );
}

/** @param {string} host */
export const isLoopback = (host) => /^(localhost|127(\.\d+){3}|\[?::1\]?)$/.test(host);
