import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useReplacementGuard } from '../../components/buttons/useReplacementGuard';

const COMPACT_FROM = 3;

/**
 * Which waiting gifts are shown whole: all of them while there are few, and otherwise those that
 * the member opens. Nothing closes while it is being looked at, whatever arrives.
 * @param {string[]} ids of the waiting gifts
 */
export function useOpenGifts(ids) {
  const isFocused = useIsFocused();
  const [openedIds, setOpenedIds] = useState(/** @type {string[]} */ ([]));
  const [shown, setShown] = useState({ ids, wholeIds: /** @type {string[]} */ ([]), removals: 0 });

  const keptWhole = isFocused ? shown.wholeIds : [];
  const wholeIds = ids.length < COMPACT_FROM ? ids : keptWhole;
  if (String(ids) !== String(shown.ids) || String(wholeIds) !== String(shown.wholeIds)) {
    const removals = shown.removals + Number(shown.ids.some((id) => !ids.includes(id)));
    setShown({ ids, wholeIds, removals });
  }
  // When a gift leaves, the next one moves up under the finger.
  useReplacementGuard(String(shown.removals));

  return {
    isOpen: (/** @type {string} */ id) => wholeIds.includes(id) || openedIds.includes(id),
    open: (/** @type {string} */ id) => setOpenedIds([...openedIds, id]),
  };
}
