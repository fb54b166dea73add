import { useEffect } from 'react';
import { moderationStrings } from '../../common/strings/moderation';
import { Button } from '../../components/buttons/Button';
import { SkeletonRows } from '../../components/feedback/Skeleton';
import { EmptyState, ErrorState } from '../../components/feedback/StateViews';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { KEEP_FRESH, release, useClaimItemsQuery } from '../../redux/moderation/moderationApi';
import { deskOpened, selectDesk } from '../../redux/moderation/slice';
import { UntilIdle } from '../shared/moderation/UntilIdle';
import { Desk } from './Desk';

/** @import { ModerationQueue } from '../../common/rules' */

/**
 * @typedef {object} QueueTabProps
 * @property {ModerationQueue} queue
 * @property {number} count how many of its items wait, whoever has them
 * @property {boolean} takesKeys
 * @property {{ label: string, onPress: () => void }} [goOn] to a queue that has work
 */

/** @param {QueueTabProps} props */
export function QueueTab(props) {
  return <UntilIdle>{(onShown) => <ClaimedItems {...props} onShown={onShown} />}</UntilIdle>;
}

/** @param {QueueTabProps & { onShown: (id: string | undefined) => void }} props */
function ClaimedItems({ queue, count, takesKeys, goOn, onShown }) {
  const dispatch = useAppDispatch();
  const desk = useAppSelector(selectDesk);
  useEffect(() => {
    dispatch(deskOpened(queue));
    return () => {
      dispatch(deskOpened(null));
      dispatch(release(queue));
    };
  }, [dispatch, queue]);
  const shownId = desk.items[0]?.id;
  useEffect(() => onShown(shownId), [shownId, onShown]);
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
