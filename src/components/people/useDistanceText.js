import { createContext, use } from 'react';
import { formatDistance } from '../../utils/format';

export const DistanceUnitContext = createContext(
  /** @type {'km' | 'mi' | undefined} */ (undefined),
);

/** Gives the function that writes whole kilometres in the member's own unit. */
export function useDistanceText() {
  const unit = use(DistanceUnitContext);
  return (/** @type {number} */ km) => formatDistance(km, unit);
}
