/** @import { Drawing, Part, Shape } from './shapes' */
import { useReducedMotion } from 'react-native-reanimated';
import { DRAWINGS } from './drawings';
import { Layer } from './Layer';
import { Picture } from './Picture';
import { Stage } from './Stage';
import { useClock } from './useClock';

/** A still gift is one picture, which keeps long lists light. @type {(parts: Part[]) => Shape[]} */
const restingShapes = (parts) =>
  parts
    .filter(({ motion }) => motion?.opacity?.[0] !== 0)
    .flatMap((part) => [...(part.shapes ?? []), ...restingShapes(part.parts ?? [])]);

/** @param {{ drawing: Drawing, size: number }} props */
function Playing({ drawing, size }) {
  const clock = useClock(drawing.loopMs, { loop: true });
  return drawing.parts.map((part, index) => (
    <Layer key={index} part={part} clock={clock} size={size} />
  ));
}

/**
 * A gift's illustration. It is hidden from screen readers, so label whatever holds it.
 * @param {{ giftTypeId: import('../../../common/rules').GiftTypeId, size: number, playing?: boolean }} props
 */
export function GiftArt({ giftTypeId, size, playing = false }) {
  const reducedMotion = useReducedMotion();
  const drawing = DRAWINGS[giftTypeId];
  return (
    <Stage size={size}>
      {playing && !reducedMotion ? (
        <Playing key={giftTypeId} drawing={drawing} size={size} />
      ) : (
        <Picture shapes={restingShapes(drawing.parts)} size={size} />
      )}
    </Stage>
  );
}
