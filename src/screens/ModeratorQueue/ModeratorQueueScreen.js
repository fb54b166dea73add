import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MODERATION_QUEUES } from '../../common/rules';
import { moderationStrings } from '../../common/strings/moderation';
import { navigationStrings } from '../../common/strings/navigation';
import { size, space } from '../../common/theme';
import { IconButton } from '../../components/buttons/IconButton';
import { Screen } from '../../components/layout/Screen';
import { SegmentedTabs } from '../../components/buttons/SegmentedTabs';
import { SkeletonRows } from '../../components/feedback/Skeleton';
import { EmptyState, ErrorState } from '../../components/feedback/StateViews';
import { useShortcuts } from '../../components/browser/useShortcuts';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectProfile } from '../../redux/me/slice';
import { useGetQueueCountsQuery, useGetQueueQuery } from '../../redux/moderation/moderationApi';
import { queueClosed, selectModeration } from '../../redux/moderation/slice';
import { Desk } from './Desk';
import { KEYS } from './keyMap';
import { useLayout } from './layout';

/** @import { ModerationQueue } from '../../common/rules' */

const KEEP_FRESH = { pollingInterval: 10_000, refetchOnMountOrArgChange: true };

/** @param {import('../../common/routes').ScreenProps<'ModeratorQueue'>} props */
export function ModeratorQueueScreen({ navigation }) {
  const dispatch = useAppDispatch();
  const { wide } = useLayout();
  const hasProfile = Boolean(useAppSelector(selectProfile));
  const { queues, counts } = useAppSelector(selectModeration);
  const [queue, setQueue] = useState(/** @type {ModerationQueue} */ ('verifications'));
  const [asking, setAsking] = useState(/** @type {import('./Desk').Asking} */ (null));
  const takesKeys = useIsFocused() && !asking;

  useGetQueueCountsQuery(undefined, KEEP_FRESH);
  // All three are kept in hand, so that changing tabs never waits.
  const { error, data, refetch } = {
    verifications: useGetQueueQuery('verifications', KEEP_FRESH),
    videos: useGetQueueQuery('videos', KEEP_FRESH),
    reports: useGetQueueQuery('reports', KEEP_FRESH),
  }[queue];
  useEffect(() => () => void dispatch(queueClosed()), [dispatch]);

  const following =
    MODERATION_QUEUES[(MODERATION_QUEUES.indexOf(queue) + 1) % MODERATION_QUEUES.length];
  useShortcuts({ [KEYS.nextQueue]: () => setQueue(following) }, takesKeys);

  function content() {
    if (queues[queue].length > 0) {
      return (
        <Desk key={queue} queue={queue} asking={asking} onAsk={setAsking} takesKeys={takesKeys} />
      );
    }
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    if (!data || (data.items.length > 0 && counts[queue] > 0)) return <SkeletonRows />;
    const busy = MODERATION_QUEUES.find((other) => queues[other].length > 0);
    return (
      <EmptyState
        icon="checkmark-done"
        title={moderationStrings.empty[queue]}
        message={moderationStrings.emptyMessage}
        action={
          busy && {
            label: moderationStrings.goTo(moderationStrings.queues[busy]),
            onPress: () => setQueue(busy),
          }
        }
      />
    );
  }

  const actions = !hasProfile && (
    <>
      <IconButton
        icon="person-add-outline"
        label={moderationStrings.createProfile}
        onPress={() => navigation.navigate('Onboarding')}
      />
      <IconButton
        icon="settings-outline"
        label={navigationStrings.titles.Settings}
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );

  return (
    <Screen
      wide
      scroll={false}
      padded={false}
      title={wide || hasProfile ? navigationStrings.titles.ModeratorQueue : moderationStrings.title}
      actions={actions}
    >
      <View style={styles.tabs}>
        <SegmentedTabs
          value={queue}
          onChange={setQueue}
          tabs={MODERATION_QUEUES.map((value) => ({
            value,
            label: moderationStrings.queues[value],
            count: Math.max(counts[value], queues[value].length),
          }))}
        />
      </View>
      {content()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { maxWidth: size.column, paddingHorizontal: space.lg, paddingBottom: space.sm },
});
