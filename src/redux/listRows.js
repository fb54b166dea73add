// Changes a paged list in place. Invalidating its tag instead would refetch every loaded page.
import { api } from './api';

/** @import { Page } from '../common/rules' */
/** @import { Request } from '../utils/network/http' */
/** @import { Thunk } from './types' */

/**
 * @template Item
 * @typedef {{ pages: Page<Item>[], pageParams: unknown[] }} Loaded
 */

/** RTK Query's own types cannot follow an endpoint whose name is a variable. */
const cache = /** @type {{
  updateQueryData: (name: string, arg: unknown, change: (loaded: any) => void) => Thunk,
  getRunningQueryThunk: (name: string, arg: unknown) => Thunk<Promise<unknown> | undefined>,
}} */ (/** @type {unknown} */ (api.util));

/**
 * Puts a fresh first page over the loaded ones. The rows that it pushed down stay, and so do the
 * cursors, so nothing moves for someone who has scrolled on.
 * @template {{ id: string }} Item
 * @param {Loaded<Item>} loaded
 * @param {Page<Item>} fresh
 */
function mergeFirstPage(loaded, fresh) {
  const freshIds = new Set(fresh.items.map(({ id }) => id));
  const before = loaded.pages.flatMap((page) => page.items);
  const joinAt = before.findIndex(({ id }) => id === fresh.items.at(-1)?.id);
  if (fresh.nextCursor === null || joinAt < 0) {
    loaded.pages = [fresh];
    loaded.pageParams = [null];
    return;
  }
  const replaced = new Set(before.slice(0, joinAt).map(({ id }) => id));
  for (const page of loaded.pages) {
    page.items = page.items.filter(({ id }) => !freshIds.has(id) && !replaced.has(id));
  }
  const [first] = loaded.pages;
  loaded.pages[0] = {
    ...fresh,
    items: [...fresh.items, ...first.items],
    nextCursor: first.nextCursor,
  };
}

/**
 * Thunks that change one list. Each does nothing until the list is loaded, and must be safe to
 * apply twice: it is repeated after a fetch that was under way, whose answer may be older.
 * @template {{ id: string }} Item
 * @param {{ name: string, select: (arg: any) => (state: any) => { data?: { pages: Page<Item>[] } } }} endpoint an infinite query
 * @param {Request} firstPage the request for its first page
 * @param {unknown} [arg]
 */
export function listRows(endpoint, firstPage, arg) {
  const selectList = endpoint.select(arg);

  /** @type {(change: (loaded: Loaded<Item>) => void) => Thunk<Promise<void>>} */
  const apply = (change) => async (dispatch) => {
    const fetching = dispatch(cache.getRunningQueryThunk(endpoint.name, arg));
    dispatch(cache.updateQueryData(endpoint.name, arg, change));
    if (!fetching) return;
    await fetching;
    dispatch(cache.updateQueryData(endpoint.name, arg, change));
  };

  /** @type {(loaded: Loaded<Item>, isGone: (row: Item) => boolean) => void} */
  const removeFrom = ({ pages }, isGone) =>
    pages.forEach((page) => (page.items = page.items.filter((row) => !isGone(row))));

  /** @type {(loaded: Pick<Loaded<Item>, 'pages'> | undefined, id: string) => Item | undefined} */
  const findIn = (loaded, id) =>
    loaded?.pages.flatMap((page) => page.items).find((row) => row.id === id);

  return {
    /** @type {(state: import('./types').RootState, id: string) => Item | undefined} */
    select: (state, id) => findIn(selectList(state).data, id),

    /**
     * `edit` changes the row as a reducer would, and returns 'first' to move it to the top.
     * @type {(id: string, edit: (row: Item) => 'first' | void) => Thunk<Promise<void>>}
     */
    update: (id, edit) =>
      apply((loaded) => {
        const row = findIn(loaded, id);
        if (!row || edit(row) !== 'first') return;
        removeFrom(loaded, (other) => other.id === id);
        loaded.pages[0].items.unshift(row);
      }),

    /** @type {(row: Item) => Thunk<Promise<void>>} */
    add: (row) =>
      apply((loaded) => void (findIn(loaded, row.id) ?? loaded.pages[0].items.unshift(row))),

    /**
     * For a list whose new rows come last. Until its last page is loaded, scrolling finds them.
     * @type {(row: Item) => Thunk<Promise<void>>}
     */
    append: (row) =>
      apply((loaded) => {
        const last = loaded.pages[loaded.pages.length - 1];
        if (last.nextCursor === null && !findIn(loaded, row.id)) last.items.push(row);
      }),

    /** @type {(isGone: (row: Item) => boolean) => Thunk<Promise<void>>} */
    remove: (isGone) => apply((loaded) => removeFrom(loaded, isGone)),

    /**
     * For a new row that its event does not describe in full. It costs one request, and a failed
     * one is made up for by the refetch on reconnecting.
     * @type {() => Thunk<Promise<void>>}
     */
    refreshFirstPage:
      () =>
      async (dispatch, getState, { network }) => {
        await dispatch(cache.getRunningQueryThunk(endpoint.name, arg));
        if (!selectList(getState()).data) return;
        const fresh = await network.request(firstPage).catch(() => undefined);
        if (fresh)
          await dispatch(
            apply((loaded) => mergeFirstPage(loaded, /** @type {Page<Item>} */ (fresh))),
          );
      },
  };
}
