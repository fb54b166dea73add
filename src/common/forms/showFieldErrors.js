/** @import { FieldValues, Path, UseFormReturn } from 'react-hook-form' */

/**
 * Puts a refusal on the form: a 422's `fields` beside their inputs, and anything that has no
 * input of its own in `errors.root`.
 * @template {FieldValues} Values
 * @param {Pick<UseFormReturn<Values>, 'getValues' | 'setError'>} form
 * @param {{ message: string, fields?: Record<string, string> }} failure
 */
export function showFieldErrors(form, { message, fields = {} }) {
  const problems = Object.entries(fields);
  if (problems.length === 0) form.setError('root', { message });
  problems.forEach(([name, problem], index) => {
    const path = /** @type {Path<Values>} */ (name);
    const place = form.getValues(path) === undefined ? 'root' : path;
    form.setError(place, { message: problem }, { shouldFocus: index === 0 });
  });
}
