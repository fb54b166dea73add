import { isBlurred, verdictsOf } from './marks';

test('a held or blurred photo is never kept by default', () => {
  const explicit = { id: 'explicit', isLikelyExplicit: true };
  const items = [{ id: 'plain' }, { id: 'held', isHeld: true }, explicit];
  expect(isBlurred(explicit)).toBe(true);
  expect(verdictsOf(items, {})).toEqual({
    keep: ['plain'],
    remove: [],
    skip: ['held', 'explicit'],
  });

  const marks = {
    plain: { verdict: { rule: 'fake' } },
    held: { verdict: 'keep' },
    explicit: { revealed: true },
  };
  expect(verdictsOf(items, marks)).toEqual({
    keep: ['held', 'explicit'],
    remove: [{ id: 'plain', rule: 'fake' }],
    skip: [],
  });
});
