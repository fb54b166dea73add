import { act, render } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { GIFT_TYPE_IDS } from '../../../common/rules';
import { GiftArt, GiftBurst } from './';
import { DRAWINGS } from './drawings';
import { Layer } from './Layer';
import { valueAt } from './valueAt';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

const advance = (ms) => act(() => jest.advanceTimersByTime(ms));
const movingLayers = (view) => view.UNSAFE_queryAllByType(Layer);
const allParts = (parts = []) => parts.flatMap((part) => [part, ...allParts(part.parts)]);

beforeEach(() => {
  jest.useFakeTimers();
  useReducedMotion.mockReturnValue(false);
});
afterEach(() => jest.useRealTimers());

test('a track eases between its keyframes and holds the last', () => {
  const track = { 0: 0, 20: 10, 100: 2 };
  expect([0, 10, 20, 60, 100].map((at) => valueAt(track, at, 1))).toEqual([0, 5, 10, 6, 2]);
  expect(valueAt(undefined, 50, 1)).toBe(1);
});

test.each(GIFT_TYPE_IDS)('the %s starts playing from its still pose', (id) => {
  const resting = { x: 0, y: 0, rotate: 0, scale: 1, scaleY: 1 };
  for (const { motion = {} } of allParts(DRAWINGS[id].parts)) {
    for (const [name, value] of Object.entries(resting)) {
      expect(valueAt(motion[name], 0, value)).toBe(value);
    }
  }
});

test.each(GIFT_TYPE_IDS)('the %s has moving layers only while playing', (id) => {
  const view = render(<GiftArt giftTypeId={id} size={64} />);
  expect(view.toJSON().props['aria-hidden']).toBe(true);
  expect(movingLayers(view)).toHaveLength(0);
  view.rerender(<GiftArt giftTypeId={id} size={64} playing />);
  expect(movingLayers(view).length).toBeGreaterThan(1);
});

test('a burst calls the latest onDone once, and a new render does not restart it', () => {
  const [first, latest] = [jest.fn(), jest.fn()];
  const view = render(<GiftBurst giftTypeId="rose" size={160} onDone={first} />);
  advance(2000);
  view.rerender(<GiftBurst giftTypeId="rose" size={160} onDone={latest} />);
  advance(300);
  expect(first).not.toHaveBeenCalled();
  expect(latest).toHaveBeenCalledTimes(1);
});

test('a burst that is closed early never calls onDone', () => {
  const onDone = jest.fn();
  render(<GiftBurst giftTypeId="kitten" size={160} onDone={onDone} />).unmount();
  advance(3000);
  expect(onDone).not.toHaveBeenCalled();
});

test('under reduced motion nothing moves and the gift stays as long, so that its words can be read', () => {
  useReducedMotion.mockReturnValue(true);
  const onDone = jest.fn();
  expect(movingLayers(render(<GiftArt giftTypeId="puppy" size={64} playing />))).toHaveLength(0);
  expect(
    movingLayers(render(<GiftBurst giftTypeId="puppy" size={64} onDone={onDone} />)),
  ).toHaveLength(0);
  advance(2000);
  expect(onDone).not.toHaveBeenCalled();
  advance(200);
  expect(onDone).toHaveBeenCalledTimes(1);
});
