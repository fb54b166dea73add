/** @import { Schema } from 'yup' */

/**
 * Holds a yup field to a check of the rule book, so the form and the server refuse alike.
 * @template {Schema} Field
 * @param {Field} field
 * @param {(value: NonNullable<Field['__outputType']>) => string | undefined} check
 * @returns {Field}
 */
export function checked(field, check) {
  return field.test((value, context) => {
    const problem = value == null ? undefined : check(value);
    // As a function, the message is taken as it is and not as a template.
    return problem ? context.createError({ message: () => problem }) : true;
  });
}
