import { StyleSheet, View } from 'react-native';
import { giftsStrings } from '../../common/strings/gifts';
import { space } from '../../common/theme';
import { Button } from '../../components/buttons/Button';
import { selectIsOnline } from '../../redux/connection/slice';
import { useAppSelector } from '../../redux/hooks';

/**
 * @param {object} props
 * @param {string} props.name the sender's
 * @param {boolean} props.accepting
 * @param {boolean} [props.compact] for a list of several, where none is the screen's main action
 * @param {() => void} props.onAccept
 * @param {() => void} props.onDecline
 */
export function Answers({ name, accepting, compact, onAccept, onDecline }) {
  const isOnline = useAppSelector(selectIsOnline);
  return (
    <View style={styles.row}>
      <Button
        variant="secondary"
        compact={compact}
        label={giftsStrings.decline}
        spokenLabel={giftsStrings.declineFrom(name)}
        disabled={!isOnline || accepting}
        onPress={onDecline}
        style={styles.answer}
      />
      <Button
        variant={compact ? 'tinted' : 'primary'}
        compact={compact}
        label={giftsStrings.accept}
        spokenLabel={giftsStrings.acceptFrom(name)}
        busy={accepting}
        disabled={!isOnline}
        onPress={onAccept}
        style={styles.answer}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md },
  answer: { flex: 1, paddingHorizontal: space.sm },
});
