/** @import { GiftTypeId } from '../../../common/rules' */
import { useEffect, useEffectEvent, useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { burstParts, ENTRANCE } from './burst';
import { DRAWINGS } from './drawings';
import { GiftArt } from './GiftArt';
import { Layer } from './Layer';
import { Stage } from './Stage';
import { useClock } from './useClock';

const BURST_MS = 2200;

/** @param {{ giftTypeId: GiftTypeId, size: number }} props */
function Bursting({ giftTypeId, size }) {
  const clock = useClock(BURST_MS, { loop: false });
  const parts = useMemo(() => burstParts(DRAWINGS[giftTypeId]), [giftTypeId]);
  return (
    <Stage size={size}>
      {parts.map((part, index) => (
        <Layer key={index} part={part} clock={clock} size={size} />
      ))}
      <Layer part={ENTRANCE} clock={clock} size={size}>
        <GiftArt giftTypeId={giftTypeId} size={size} playing />
      </Layer>
    </Stage>
  );
}

/**
 * The moment of sending. It plays on mount, calls `onDone` once, and leaves the gift in view.
 * `size` is the gift's; particles fly past it, to a circle about 1.7 times as wide.
 * @param {{ giftTypeId: GiftTypeId, size: number, onDone?: () => void }} props
 */
export function GiftBurst({ giftTypeId, size, onDone }) {
  const reducedMotion = useReducedMotion();
  const finish = useEffectEvent(() => onDone?.());

  useEffect(() => {
    const timer = setTimeout(() => finish(), BURST_MS);
    return () => clearTimeout(timer);
  }, [giftTypeId]);

  const Moment = reducedMotion ? GiftArt : Bursting;
  return <Moment key={giftTypeId} giftTypeId={giftTypeId} size={size} />;
}
