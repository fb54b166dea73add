// How the saved state is laid out in rows. Android cannot read a row of over about 2 MB, and a
// browser allows 5 MB in all, so what is only a copy of the server's data is cut to a budget.
import { recentChats } from '../chat/slice';

/** @import { RootState } from '../types' */

/** @typedef {Partial<RootState> & Record<string, unknown>} Saved */

/** Budgets in characters of JSON, each of which takes up to three bytes. */
const CHAT_BUDGET = 60_000;
const LIST_BUDGET = 200_000;
export const LARGEST_ROW = 500_000;

/**
 * The first items, as many as fit, and always one.
 * @template Item
 * @param {Item[]} items
 * @param {number} budget
 */
function firstWithin(items, budget) {
  let left = budget;
  return items.filter((item, at) => (left -= JSON.stringify(item).length) >= 0 || at === 0);
}

/** @type {<Item>(items: Item[], budget: number) => Item[]} */
const lastWithin = (items, budget) => firstWithin([...items].reverse(), budget).reverse();

/** @type {(name: string, rows: object) => [string, unknown][]} */
const under = (name, rows) => Object.entries(rows).map(([id, row]) => [`${name}/${id}`, row]);

/** @type {{ [Name in keyof RootState]?: (slice: RootState[Name]) => [string, unknown][] }} */
const LAYOUTS = {
  chats: (chats) =>
    Object.entries(recentChats(chats)).map(([id, held]) => [
      `chats/${id}`,
      lastWithin(held, CHAT_BUDGET),
    ]),
  drafts: (drafts) => under('drafts', drafts),
  outbox: (outbox) => outbox.map((unsent) => [`outbox/${unsent.clientId}`, unsent]),
  deck(deck) {
    const cards = firstWithin(deck.cards, LIST_BUDGET);
    return [['deck', { ...deck, cards }]];
  },
  matches(matches) {
    const recent = firstWithin(matches.recent, LIST_BUDGET);
    return [['matches', { ...matches, recent }]];
  },
};

/**
 * A slice's rows, each as its name and its JSON.
 * @param {string} name
 * @param {unknown} slice
 * @returns {[string, string][]}
 */
export function toRows(name, slice) {
  const layOut = LAYOUTS[/** @type {keyof RootState} */ (name)];
  const rows = layOut?.(/** @type {never} */ (slice)) ?? [[name, slice]];
  return rows.map(([row, value]) => [row, JSON.stringify(value)]);
}

/**
 * @param {[string, string][]} rows in the order of their names
 * @returns {Saved}
 */
export function fromRows(rows) {
  /** @type {Record<string, any>} */
  const saved = {};
  for (const [row, json] of rows) {
    const [name, id] = row.split('/');
    // Client ids grow with time, so the order of the outbox's rows is the order of writing.
    if (name === 'outbox') (saved.outbox ??= []).push(JSON.parse(json));
    else if (id) (saved[name] ??= {})[id] = JSON.parse(json);
    else saved[name] = JSON.parse(json);
  }
  return saved;
}
