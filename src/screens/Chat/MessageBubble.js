import { View } from 'react-native';
import { chatStrings } from '../../common/strings/chat';
import { commonStrings } from '../../common/strings/common';
import { makeStyles } from '../../common/theme';
import { Button } from '../../components/buttons/Button';
import { Text } from '../../components/basics/Text';
import { messageDiscarded, messageRetried } from '../../redux/chat/outbox';
import { useAppDispatch } from '../../redux/hooks';
import { formatDay, formatTime } from '../../utils/format';
import { Balloon } from './Balloon';
import { ReceivedMessage } from './ReceivedMessage';

/** @param {{ bubble: import('./rows').Bubble, them: import('../../common/rules').Card, now: Date }} props */
export function MessageBubble({ bubble, them, now }) {
  const styles = useStyles();
  const { time, mine, startsDay, endsRun, status, failure } = bubble;
  const showsTime = endsRun && status !== 'sending';
  const remarks = [showsTime && formatTime(time), status && chatStrings.status[status]];
  const remark = remarks.filter(Boolean).join(' · ');

  return (
    <View style={[styles.row, mine && styles.myRow, endsRun && styles.lastOfRun]}>
      {startsDay && (
        <Text variant="caption" color="textMuted" align="center" heading={2} style={styles.day}>
          {formatDay(time, now)}
        </Text>
      )}
      {mine ? (
        <Balloon bubble={bubble} author={chatStrings.me} />
      ) : (
        <ReceivedMessage bubble={bubble} them={them} />
      )}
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

const useStyles = makeStyles(({ space }) => ({
  row: { alignItems: 'flex-start', paddingHorizontal: space.lg, paddingBottom: space.xs },
  myRow: { alignItems: 'flex-end' },
  lastOfRun: { paddingBottom: space.md },
  day: { alignSelf: 'stretch', paddingVertical: space.md },
  remark: { paddingTop: space.xs, paddingHorizontal: space.xs },
  actions: { flexDirection: 'row' },
}));
