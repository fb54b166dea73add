import { hasGap, withMessages, withPage, withReceipt } from './history';
import { recentChats } from './slice';

const message = (seq, fields) => ({ seq, senderId: 'me', readAt: null, ...fields });
const range = (first, last, fields) =>
  Array.from({ length: last - first + 1 }, (_, index) => message(first + index, fields));
const seqs = (messages) => messages.map(({ seq }) => seq);

test('repeats and late arrivals end up once each, in order', () => {
  const held = withMessages([message(1), message(3)], [message(3), message(2)]);
  expect(seqs(held)).toEqual([1, 2, 3]);
});

test('an older copy does not make a read message unread', () => {
  const [held] = withMessages([message(1, { readAt: 'noon' })], [message(1)]);
  expect(held.readAt).toBe('noon');
});

test('a page keeps the older messages that join up with it, and anything newer', () => {
  const held = withPage([...range(1, 3), message(7)], range(4, 6).reverse());
  expect(seqs(held)).toEqual([1, 2, 3, 4, 5, 6, 7]);
  expect(hasGap(held)).toBe(false);
});

test('a page drops older messages beyond a gap', () => {
  const before = [...range(1, 3), message(9)];
  expect(hasGap(before)).toBe(true);
  expect(seqs(withPage(before, range(7, 9).reverse()))).toEqual([7, 8, 9]);
});

test('a receipt covers only what the reader was sent, up to its place', () => {
  const held = [message(1), message(2, { senderId: 'them' }), message(3)];
  const after = withReceipt(held, { readerId: 'them', throughSeq: 2, readAt: 'noon' });
  expect(after.map(({ readAt }) => readAt)).toEqual(['noon', null, null]);
});

test('only the last page of the ten latest chats is saved', () => {
  const chats = Object.fromEntries(
    range(1, 12).map(({ seq: day }) => [
      `chat ${day}`,
      range(1, 200, { sentAt: new Date(2027, 0, day).toISOString() }),
    ]),
  );
  const saved = recentChats(chats);
  expect(Object.keys(saved)).toEqual(seqs(range(3, 12).reverse()).map((day) => `chat ${day}`));
  expect(seqs(saved['chat 12'])).toEqual(seqs(range(151, 200)));
});
