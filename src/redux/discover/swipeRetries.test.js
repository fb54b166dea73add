import { createSwipeRetries } from './swipeRetries';

test('a failing swipe holds back only those on the same person, and is given up in minutes', () => {
  const now = jest.spyOn(Date, 'now').mockReturnValue(0);
  const retries = createSwipeRetries();
  const [pass, undo, other] = [{ targetId: 'ada' }, { targetId: 'ada' }, { targetId: 'bea' }];
  while (retries.postpone(pass)) {
    expect(retries.nextDue([pass, undo, other])).toBe(other);
    while (retries.nextDue([pass, undo]) !== pass) now.mockReturnValue(Date.now() + 1000);
  }
  expect(Date.now() / 60_000).toBeCloseTo(6.35);
  now.mockRestore();
});
