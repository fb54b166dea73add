import { swipeOf } from './swipeOf';

test.each([
  ['a slow drag far to the right', 120, 0, 'like'],
  ['a slow drag far to the left', -120, 0, 'pass'],
  ['a short flick', 50, 900, 'like'],
  ['a short slow drag', 80, 0, null],
  ['a twitch, however fast', 20, 3000, null],
  ['a card thrown back toward its place', 150, -800, null],
  ['a card thrown back past its place', 150, -4000, null],
])('%s', (_name, distance, velocity, expected) => {
  expect(swipeOf(distance, velocity)).toBe(expected);
});
