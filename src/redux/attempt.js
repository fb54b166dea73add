import { reportError } from '../utils/device/crashReports';
import { ApiError, toFailure } from '../utils/network/errors';

/** @import { Failure } from '../utils/network/errors' */
/** @import { Services } from './api' */

/**
 * A mutation that takes several steps and has no result to keep.
 * @template Arg
 * @param {(arg: Arg, tools: Services & { dispatch: import('./types').AppDispatch }) => Promise<void>} steps
 */
export function attempt(steps) {
  return {
    /** @type {(arg: Arg, api: { dispatch: unknown, extra: unknown }) => Promise<{ data: null } | { error: Failure }>} */
    async queryFn(arg, { dispatch, extra }) {
      const tools = { .../** @type {Services} */ (extra), dispatch };
      try {
        await steps(arg, /** @type {Parameters<typeof steps>[1]} */ (tools));
        return { data: null };
      } catch (error) {
        if (!(error instanceof ApiError)) reportError(error);
        return { error: toFailure(error) };
      }
    },
  };
}
