import { useEffect, useState } from 'react';
import { moderationStrings } from '../../common/strings/moderation';
import { Button } from '../../components/buttons/Button';
import { SkeletonRows } from '../../components/feedback/Skeleton';
import { EmptyState, ErrorState } from '../../components/feedback/StateViews';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { KEEP_FRESH, release, useClaimItemsQuery } from '../../redux/moderation/moderationApi';
import { deskOpened, selectDesk } from '../../redux/moderation/slice';
import { Desk } from './Desk';

/** @import { ModerationQueue } from '../../common/rules' */

/** An open tab renews its claims, so one that is left on an item must stop. */
const IDLE_MS = 15 * 60_000;

/**
 * @typedef {object} QueueTabProps
 * @property {ModerationQueue} queue
 * @property {number} count how many of its items wait, whoever has them
 * @property {boolean} takesKeys
 * @property {{ label: string, onPress: () => void }} [goOn] to a queue that has work
 */

/** @param {QueueTabProps} props */
export function QueueTab(props) {
  const [idle, setIdle] = useState(false);
  const shownId = useAppSelector((state) => selectDesk(state).items[0]?.id);
  useEffect(() => {
    const timer = shownId && setTimeout(() => setIdle(true), IDLE_MS);
    return () => void (timer && clearTimeout(timer));
  }, [shownId]);

  if (!idle) return <ClaimedItems {...props} />;
  return (
    <EmptyState
      icon="cafe-outline"
      title={moderationStrings.idleTitle}
      message={moderationStrings.idleMessage}
      action={{ label: moderationStrings.resume, onPress: () => setIdle(false) }}
    />
  );
}

/** @param {QueueTabProps} props */
function ClaimedItems({ queue, count, takesKeys, goOn }) {
  const dispatch = useAppDispatch();
  const desk = useAppSelector(selectDesk);
  useEffect(() => {
    dispatch(deskOpened(queue));
    return () => {
      dispatch(deskOpened(null));
      dispatch(release(queue));
    };
  }, [dispatch, queue]);
  const isOpen = desk.queue === queue;
  const { error, refetch } = useClaimItemsQuery(queue, { ...KEEP_FRESH, skip: !isOpen });

  if (isOpen && desk.items.length > 0) return <Desk queue={queue} takesKeys={takesKeys} />;
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (!isOpen || !desk.isCurrent) return <SkeletonRows />;
  return (
    <EmptyState
      icon="checkmark-done"
      title={count ? moderationStrings.noneForYou : moderationStrings.empty[queue]}
      message={count ? moderationStrings.withOthers : moderationStrings.emptyMessage}
      action={goOn}
    >
      {count > 0 && desk.hasSkipped && (
        <Button
          variant="secondary"
          label={moderationStrings.takeBack}
          onPress={() => dispatch(release(queue))}
        />
      )}
    </EmptyState>
  );
}
