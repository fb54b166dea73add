import { FlashList } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { chatStrings } from '../../common/strings/chat';
import { commonStrings } from '../../common/strings/common';
import { makeStyles } from '../../common/theme';
import { Button } from '../../components/buttons/Button';
import { IconButton } from '../../components/buttons/IconButton';
import { ListCell } from '../../components/lists/ListCell';
import { Banner } from '../../components/feedback/Banner';
import { selectUnsent } from '../../redux/chat/outbox';
import { useAppSelector } from '../../redux/hooks';
import { toFailure } from '../../utils/network/errors';
import { Beginning } from './Beginning';
import { ChatSkeleton } from './ChatSkeleton';
import { MessageBubble } from './MessageBubble';
import { Openers } from './Openers';
import { toRows } from './rows';
import { useHistory } from './useHistory';
import { useMarkRead } from './useMarkRead';
import { useSpokenArrivals } from './useSpokenArrivals';

/** @import { FlashListRef } from '@shopify/flash-list' */
/** @import { NativeScrollEvent } from 'react-native' */
/** @import { Row } from './rows' */

/** Within this share of a screen from the end, the list follows new messages. */
const NEAR_END = 0.3;

const STAY_AT_END = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: NEAR_END,
  animateAutoScrollToBottom: false,
};

/** @param {NativeScrollEvent} scroll */
const isNearEnd = ({ contentOffset, contentSize, layoutMeasurement: { height } }) =>
  contentSize.height - contentOffset.y - height <= height * NEAR_END;

/** @param {{ match: import('../../common/rules').Match, onOpener: (text: string) => void }} props */
export function MessageList({ match, onOpener }) {
  const styles = useStyles();
  const list = useRef(/** @type {FlashListRef<Row> | null} */ (null));
  const [atEnd, setAtEnd] = useState(true);
  const history = useHistory(match);
  const unsent = useAppSelector((state) => selectUnsent(state, match.id));
  const { userId, displayName } = match.profile;
  const rows = useMemo(
    () => toRows(history.messages, unsent, userId),
    [history.messages, unsent, userId],
  );
  const hasUnread = useMarkRead(match, history.messages, atEnd && !history.isLoading);
  useSpokenArrivals(match, history.messages);

  const justWritten = unsent.at(-1)?.clientId;
  useEffect(() => {
    if (justWritten) list.current?.scrollToEnd({ animated: false });
  }, [justWritten]);

  if (history.isLoading) return <ChatSkeleton />;

  /** @param {{ item: Row }} row */
  function renderRow({ item }) {
    if (item.type === 'bubble') return <MessageBubble bubble={item} theirName={displayName} />;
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
        ref={list}
        role="region"
        aria-label={chatStrings.messages}
        tabIndex={0}
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={renderRow}
        CellRendererComponent={ListCell}
        maintainVisibleContentPosition={STAY_AT_END}
        keyboardShouldPersistTaps="handled"
        onScroll={({ nativeEvent }) => setAtEnd(isNearEnd(nativeEvent))}
        onStartReachedThreshold={1}
        onStartReached={history.loadEarlier}
        ListHeaderComponent={
          history.hasEarlier ? (
            <Button
              variant="quiet"
              compact
              label={chatStrings.earlier}
              busy={history.isFetching}
              onPress={history.loadEarlier}
            />
          ) : null
        }
      />
      {!atEnd && (
        <View style={styles.toLatest}>
          <IconButton
            variant={hasUnread ? 'primary' : 'raised'}
            icon="chevron-down"
            label={chatStrings.toLatest}
            onPress={() => list.current?.scrollToEnd({ animated: false })}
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
