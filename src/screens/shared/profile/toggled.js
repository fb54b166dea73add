/**
 * The list without the item if it was there, and with it if it was not.
 * @template Item
 * @param {Item[]} list
 * @param {Item} item
 */
export const toggled = (list, item) =>
  list.includes(item) ? list.filter((other) => other !== item) : [...list, item];
