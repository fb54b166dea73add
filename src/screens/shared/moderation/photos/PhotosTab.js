import { useEffect } from 'react';
import { moderationStrings } from '../../../../common/strings/moderation';
import { photoReviewStrings } from '../../../../common/strings/photoReview';
import { SkeletonRows } from '../../../../components/feedback/Skeleton';
import { EmptyState, ErrorState } from '../../../../components/feedback/StateViews';
import { UntilIdle } from '../UntilIdle';
import { PhotoDesk } from './PhotoDesk';
import { usePhotoGrid } from './usePhotoGrid';

/** @param {{ takesKeys: boolean }} props */
export function PhotosTab({ takesKeys }) {
  return (
    <UntilIdle>{(onShown) => <ClaimedPhotos takesKeys={takesKeys} onShown={onShown} />}</UntilIdle>
  );
}

/** @param {{ takesKeys: boolean, onShown: (id: string | undefined) => void }} props */
function ClaimedPhotos({ takesKeys, onShown }) {
  const { grid, error, reload, takeBackSkipped, decide } = usePhotoGrid();
  const firstId = grid?.items[0]?.id;
  useEffect(() => onShown(firstId), [firstId, onShown]);

  if (grid?.items.length) return <PhotoDesk {...grid} takesKeys={takesKeys} onDecide={decide} />;
  if (error) return <ErrorState error={error} onRetry={reload} />;
  if (!grid) return <SkeletonRows />;
  return grid.waiting ? (
    <EmptyState
      icon="checkmark-done"
      title={moderationStrings.noneForYou}
      message={moderationStrings.withOthers}
      action={{ label: moderationStrings.takeBack, onPress: takeBackSkipped }}
    />
  ) : (
    <EmptyState
      icon="checkmark-done"
      title={photoReviewStrings.empty}
      message={moderationStrings.emptyMessage}
    />
  );
}
