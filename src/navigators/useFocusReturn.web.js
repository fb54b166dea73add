import { useEffect, useRef } from 'react';

/** @type {typeof import('./useFocusReturn').useFocusReturn} */
export const useFocusReturn = (covered) => {
  const last = useRef(/** @type {HTMLElement | null} */ (null));
  useEffect(() => {
    const isLost = document.activeElement?.matches('body, [inert] *');
    if (!covered && isLost) last.current?.focus({ preventScroll: true });
  }, [covered]);

  return {
    /** @param {import('react').FocusEvent<HTMLElement>} event */
    onFocus({ currentTarget, target }) {
      // A dialog's events arrive here too, though it lies elsewhere in the page.
      if (currentTarget.contains(target)) last.current = target;
    },
  };
};
