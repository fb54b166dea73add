import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useRef } from 'react';
import { recordReplacement } from './repeatedInput';

/**
 * Ignores taps and keys for a moment after what they would decide on is replaced unprompted, such
 * as a card whose member has left. The finger was already on its way to the old one.
 * @param {string | undefined} id of what is on screen
 */
export function useReplacementGuard(id) {
  const focused = useIsFocused();
  const shown = useRef(id);
  useLayoutEffect(() => {
    if (focused && id && shown.current && id !== shown.current) recordReplacement();
    shown.current = id;
  }, [focused, id]);
}
