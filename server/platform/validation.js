import { Ajv } from 'ajv';
import { invalid } from './errors.js';

/** @import { ErrorObject, ValidateFunction } from 'ajv' */
/** @import { Static, TSchema } from 'typebox' */

const options = {
  useDefaults: true,
  removeAdditional: /** @type {const} */ ('all'),
  strict: false,
};
const exact = new Ajv({ ...options, strictNumbers: true, validateFormats: false });
const fromText = new Ajv({ ...options, strictNumbers: true, coerceTypes: true });
const thorough = new Ajv({ ...options, coerceTypes: true, allErrors: true });

/**
 * A function that returns its input if it fits the schema, and otherwise refuses it by field name.
 * Unknown fields are dropped. The schema is compiled on first use, to keep start-up quick.
 * @template {TSchema} Schema
 * @param {Schema} schema
 * @param {{ coerce?: boolean }} [options] `coerce` is for URLs, where every value is text
 * @returns {(input: unknown) => Static<Schema>}
 */
export function parserFor(schema, { coerce = false } = {}) {
  /** @type {ValidateFunction | undefined} */
  let fits;
  return (input) => {
    fits ??= (coerce ? fromText : exact).compile(schema);
    if (!fits(input)) {
      const [field, problem] = describe(/** @type {ErrorObject[]} */ (fits.errors)[0]);
      throw invalid({ [field]: `${problem}.` });
    }
    for (const [field, value] of Object.entries(/** @type {object} */ (input))) {
      // Ajv reads the text "Infinity" as a number, and then checks no limit on it.
      if (value === Infinity || value === -Infinity) {
        throw invalid({ [field]: `${field} must be a finite number.` });
      }
      if (!isStorable(value)) throw invalid({ [field]: `${field} holds unreadable characters.` });
    }
    return /** @type {Static<Schema>} */ (input);
  };
}

/**
 * What is wrong with each field of the operator's own input, where every value is text. It fills
 * in defaults and converts values in place.
 * @param {TSchema} schema
 * @param {object} input
 * @returns {Record<string, string>}
 */
export function findProblems(schema, input) {
  thorough.validate(schema, input);
  return Object.fromEntries((thorough.errors ?? []).map(describe).reverse());
}

/**
 * @param {ErrorObject} error
 * @returns {[field: string, problem: string]}
 */
function describe({ instancePath, keyword, message, params }) {
  const field = instancePath.split('/')[1] ?? params.missingProperty ?? 'body';
  /** @type {Record<string, string | undefined>} */
  const plainer = {
    required: instancePath ? undefined : 'is required',
    pattern: 'is not valid',
    enum: `must be one of: ${params.allowedValues?.join(', ')}`,
  };
  return [field, `${field} ${plainer[keyword] ?? message}`];
}

/**
 * PostgreSQL cannot store a NUL or half of a surrogate pair.
 * @param {unknown} value
 * @returns {boolean}
 */
function isStorable(value) {
  if (typeof value === 'string') return value.isWellFormed() && !value.includes('\0');
  return typeof value !== 'object' || value === null || Object.values(value).every(isStorable);
}
