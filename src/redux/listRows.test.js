import { configureStore } from '@reduxjs/toolkit';
import { api } from './api';
import { listRows } from './listRows';
import { itemsOf, paged } from './paging';

const PAGE_SIZE = 3;
const REQUEST = { url: '/rows' };
const { getRows } = api.injectEndpoints({
  endpoints: (build) => ({ getRows: build.infiniteQuery(paged(() => REQUEST)) }),
}).endpoints;
const rows = listRows(getRows, REQUEST);

/** Two loaded pages of a list whose ids count down, as its cursors do. */
async function loadList() {
  const server = { ids: [9, 8, 7, 6, 5, 4, 3, 2, 1], requests: 0 };
  async function request({ params }) {
    server.requests += 1;
    const rest = server.ids.filter((id) => id < (params?.cursor ?? Infinity));
    const items = rest.slice(0, PAGE_SIZE).map((id) => ({ id: String(id) }));
    return { items, nextCursor: rest.length > PAGE_SIZE ? items.at(-1).id : null };
  }
  const { dispatch, getState } = configureStore({
    reducer: { api: api.reducer },
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument: { network: { request }, readGate: {} } } }).concat(
        api.middleware,
      ),
  });
  const loadMore = () => dispatch(getRows.initiate(undefined, { direction: 'forward' }));
  await dispatch(getRows.initiate());
  await loadMore();
  const shown = () => itemsOf(getRows.select()(getState()).data).map(({ id }) => Number(id));
  return { server, dispatch, loadMore, shown };
}

test('rows are added, moved and removed with no request', async () => {
  const { server, dispatch, shown } = await loadList();
  await dispatch(rows.add({ id: '10' }));
  await dispatch(rows.add({ id: '10' }));
  await dispatch(rows.update('5', () => 'first'));
  await dispatch(rows.remove(({ id }) => id === '8'));
  expect(shown()).toEqual([5, 10, 9, 7, 6, 4]);
  expect(server.requests).toBe(2);
});

test.each([
  ['a new row', [10, 9, 8, 7, 6, 5, 4, 3, 2, 1]],
  ['a new row and one gone', [10, 9, 7, 6, 5, 4, 3, 2, 1]],
  ['the whole first page gone', [6, 5, 4, 3, 2, 1]],
  ['more new rows than a page holds', [13, 12, 11, 10, 9, 8]],
  ['a list that is now one page', [5]],
])('after %s, one request refreshes the top and paging goes on', async (_change, ids) => {
  const { server, dispatch, loadMore, shown } = await loadList();
  server.ids = ids;
  await dispatch(rows.refreshFirstPage());
  expect(server.requests).toBe(3);
  await loadMore();
  expect(shown()).toEqual(ids);
});

test('a change outlasts a page that was already being fetched', async () => {
  const { dispatch, loadMore, shown } = await loadList();
  loadMore();
  await dispatch(rows.remove(({ id }) => id === '9' || id === '2'));
  expect(shown()).toEqual([8, 7, 6, 5, 4, 3, 1]);
});
