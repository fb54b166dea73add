import { isBlurred, verdictsOf } from './marks';

test('a held, blurred or unloaded photo is never kept by default', () => {
  const explicit = { id: 'explicit', isLikelyExplicit: true };
  const items = [{ id: 'plain' }, { id: 'held', isHeld: true }, explicit];
  expect(isBlurred(explicit)).toBe(true);
  expect(verdictsOf(items, {}).keep).toEqual([]);
  const loaded = Object.fromEntries(items.map(({ id }) => [id, { loaded: true }]));
  expect(verdictsOf(items, loaded)).toEqual({
    keep: ['plain'],
    remove: [],
    skip: ['held', 'explicit'],
  });

  const marks = {
    plain: { verdict: { rule: 'fake' } },
    held: { verdict: 'keep' },
    explicit: { loaded: true, revealed: true },
  };
  expect(verdictsOf(items, marks)).toEqual({
    keep: ['held', 'explicit'],
    remove: [{ id: 'plain', rule: 'fake' }],
    skip: [],
  });
});
