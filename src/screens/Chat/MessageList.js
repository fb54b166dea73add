import { FlashList } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { View } from 'react-native';
import { chatStrings } from '../../common/strings/chat';
import { commonStrings } from '../../common/strings/common';
import { makeStyles } from '../../common/theme';
import { IconButton } from '../../components/buttons/IconButton';
import { ListCell } from '../../components/lists/ListCell';
import { Banner } from '../../components/feedback/Banner';
import { selectUnsent } from '../../redux/chat/outbox';
import { useAppSelector } from '../../redux/hooks';
import { toFailure } from '../../utils/network/errors';
import { useNow } from '../../utils/useNow';
import { Beginning } from './Beginning';
import { ChatSkeleton } from './ChatSkeleton';
import { EarlierMessages } from './EarlierMessages';
import { MessageBubble } from './MessageBubble';
import { Openers } from './Openers';
import { toRows } from './rows';
import { useFollowEnd } from './useFollowEnd';
import { useHistory } from './useHistory';
import { useMarkRead } from './useMarkRead';
import { useSpokenArrivals } from './useSpokenArrivals';

const START_AT_END = { startRenderingFromBottom: true };

/** @param {{ match: import('../../common/rules').Match, onOpener: (text: string) => void }} props */
export function MessageList({ match, onOpener }) {
  const styles = useStyles();
  const now = useNow();
  const { isFollowing, goToEnd, listProps } = useFollowEnd();
  const history = useHistory(match);
  const unsent = useAppSelector((state) => selectUnsent(state, match.id));
  const { profile } = match;
  const rows = useMemo(
    () => toRows(history.messages, unsent, profile.userId),
    [history.messages, unsent, profile.userId],
  );
  const hasUnread = useMarkRead(match, history.messages, isFollowing && !history.isLoading);
  useSpokenArrivals(match, history.messages);

  const justWritten = unsent.at(-1)?.clientId;
  const showOwnMessage = useEffectEvent(goToEnd);
  useEffect(() => {
    if (justWritten) showOwnMessage();
  }, [justWritten]);

  if (history.isLoading) return <ChatSkeleton />;

  /** @param {{ item: import('./rows').Row }} row */
  function renderRow({ item }) {
    if (item.type === 'bubble') return <MessageBubble bubble={item} them={profile} now={now} />;
    return item.type === 'beginning' ? (
      <Beginning match={match} />
    ) : (
      <Openers match={match} onChoose={onOpener} />
    );
  }

  const failure = history.error ? toFailure(history.error) : null;
  return (
    <View style={styles.fill}>
      {failure && failure.code !== 'offline' && (
        <View style={styles.inset}>
          <Banner
            tone="error"
            message={failure.message}
            action={{ label: commonStrings.retry, onPress: history.retry }}
          />
        </View>
      )}
      <FlashList
        {...listProps}
        role="region"
        aria-label={chatStrings.messages}
        tabIndex={0}
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={renderRow}
        CellRendererComponent={ListCell}
        maintainVisibleContentPosition={START_AT_END}
        keyboardShouldPersistTaps="handled"
        onStartReachedThreshold={1}
        onStartReached={() => !history.earlierError && history.loadEarlier()}
        ListHeaderComponent={history.hasEarlier ? <EarlierMessages history={history} /> : null}
      />
      {!isFollowing && (
        <View style={styles.toLatest}>
          <IconButton
            variant={hasUnread ? 'primary' : 'raised'}
            icon="chevron-down"
            label={chatStrings.toLatest}
            onPress={goToEnd}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  fill: { flex: 1, borderTopWidth: 1, borderColor: colors.border },
  inset: { paddingHorizontal: space.lg },
  toLatest: { position: 'absolute', end: space.lg, bottom: space.sm },
}));
