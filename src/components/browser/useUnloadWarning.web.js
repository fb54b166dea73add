import { useEffect } from 'react';

/** @param {boolean} active */
export function useUnloadWarning(active) {
  useEffect(() => {
    if (!active) return undefined;
    const ask = (/** @type {Event} */ event) => event.preventDefault();
    addEventListener('beforeunload', ask);
    return () => removeEventListener('beforeunload', ask);
  }, [active]);
}
