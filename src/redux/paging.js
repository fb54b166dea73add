/** @import { Page } from '../common/rules' */
/** @import { Request } from '../utils/network/http' */

/**
 * The part of an infinite query that follows the server's cursors.
 * @template {{ nextCursor: string | null }} Answer
 * @template [Arg=void]
 * @param {(arg: Arg) => Request} request for the first page
 */
export function paged(request) {
  return {
    infiniteQueryOptions: {
      initialPageParam: /** @type {string | null} */ (null),
      getNextPageParam: (/** @type {Answer} */ page) => page.nextCursor,
    },
    /** @param {{ queryArg: Arg, pageParam: string | null }} page */
    query({ queryArg, pageParam }) {
      const first = request(queryArg);
      return { ...first, params: { ...first.params, cursor: pageParam ?? undefined } };
    },
  };
}

/**
 * @template Item
 * @param {{ pages: Page<Item>[] } | undefined} data of an infinite query
 */
export function itemsOf(data) {
  return data?.pages.flatMap((page) => page.items) ?? [];
}
