import { Platform, View } from 'react-native';
import { chatStrings } from '../../common/strings/chat';
import { commonStrings } from '../../common/strings/common';
import { makeStyles } from '../../common/theme';
import { Button } from '../../components/buttons/Button';
import { Text } from '../../components/basics/Text';
import { messageDiscarded, messageRetried } from '../../redux/chat/outbox';
import { useAppDispatch } from '../../redux/hooks';
import { formatDay, formatTime } from '../../utils/format';

/** @import { Bubble } from './rows' */

/** @param {{ bubble: Bubble, theirName: string }} props */
export function MessageBubble({ bubble, theirName }) {
  const styles = useStyles();
  const { body, time, mine, startsDay, endsRun, status, failure } = bubble;
  const isStored = status !== 'sending';
  const look = mine ? (isStored ? styles.mine : styles.unsent) : styles.theirs;
  const remarks = [endsRun && isStored && formatTime(time), status && chatStrings.status[status]];
  const remark = remarks.filter(Boolean).join(' · ');

  return (
    <View style={[styles.row, mine && styles.myRow, endsRun && styles.lastOfRun]}>
      {startsDay && (
        <Text variant="caption" color="textMuted" align="center" heading={2} style={styles.day}>
          {formatDay(time)}
        </Text>
      )}
      <View
        role="article"
        aria-label={mine ? chatStrings.me : theirName}
        style={[styles.bubble, look, endsRun && (mine ? styles.myTail : styles.theirTail)]}
      >
        <Text
          selectable
          color={mine && isStored ? 'onAccent' : 'text'}
          {...spokenOnPhones(mine ? chatStrings.me : theirName, body)}
        >
          {body}
        </Text>
      </View>
      {failure ? (
        <Failed clientId={bubble.clientId} reason={failure} />
      ) : (
        remark !== '' && (
          <Text variant="caption" color="textMuted" style={styles.remark}>
            {remark}
          </Text>
        )
      )}
    </View>
  );
}

/**
 * A phone's screen reader skips the bubble's label, so the text says who wrote it.
 * @type {(name: string, body: string) => { accessibilityLabel?: string }}
 */
const spokenOnPhones = (name, body) =>
  Platform.OS === 'web' ? {} : { accessibilityLabel: chatStrings.said(name, body) };

/** @param {{ clientId: string, reason: string }} props */
function Failed({ clientId, reason }) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  return (
    <>
      <Text role="alert" variant="caption" color="danger" align="right" style={styles.remark}>
        {chatStrings.notSent(reason)}
      </Text>
      <View style={styles.actions}>
        <Button
          variant="quiet"
          compact
          label={chatStrings.discard}
          onPress={() => dispatch(messageDiscarded(clientId))}
        />
        <Button
          variant="quiet"
          compact
          label={commonStrings.retry}
          onPress={() => dispatch(messageRetried(clientId))}
        />
      </View>
    </>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  row: { alignItems: 'flex-start', paddingHorizontal: space.lg, paddingBottom: space.xs },
  myRow: { alignItems: 'flex-end' },
  lastOfRun: { paddingBottom: space.md },
  day: { alignSelf: 'stretch', paddingVertical: space.md },
  bubble: {
    maxWidth: '82%',
    paddingHorizontal: space.md + space.xxs,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: radius.lg,
  },
  mine: { backgroundColor: colors.accent, borderColor: colors.accent },
  unsent: { backgroundColor: colors.accentSoft, borderColor: colors.accentSoft },
  theirs: { backgroundColor: colors.surface, borderColor: colors.border },
  myTail: { borderBottomRightRadius: space.xs },
  theirTail: { borderBottomLeftRadius: space.xs },
  remark: { paddingTop: space.xs, paddingHorizontal: space.xs },
  actions: { flexDirection: 'row' },
}));
