import { useEffect, useState } from 'react';
import { moderationStrings } from '../../../common/strings/moderation';
import { EmptyState } from '../../../components/feedback/StateViews';

const IDLE_MS = 15 * 60_000;

/**
 * An open tab renews its claims, so one that is left on an item must stop.
 * @param {object} props
 * @param {(onShown: (itemId: string | undefined) => void) => import('react').ReactNode} props.children
 */
export function UntilIdle({ children }) {
  const [idle, setIdle] = useState(false);
  const [shownId, setShownId] = useState(/** @type {string | undefined} */ (undefined));
  useEffect(() => {
    const timer = shownId && !idle && setTimeout(() => setIdle(true), IDLE_MS);
    return () => void (timer && clearTimeout(timer));
  }, [shownId, idle]);

  if (!idle) return children(setShownId);
  return (
    <EmptyState
      icon="cafe-outline"
      title={moderationStrings.idleTitle}
      message={moderationStrings.idleMessage}
      action={{ label: moderationStrings.resume, onPress: () => setIdle(false) }}
    />
  );
}
